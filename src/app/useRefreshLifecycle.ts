import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshStore } from '../features/persistence/runChange';
import { useAppDispatch } from '../features/store/hooks';
import { useServices } from '../shared/services/ServicesContext';

/** Refreshes the store on launch, on each return to the foreground, and then on every minute. */
export const useRefreshLifecycle = (): void => {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    const refresh = (): void => {
      dispatch(refreshStore());
      const elapsedMs = clock.getCurrentTimeMs() % millisecondsInMinute;
      timeoutId = setTimeout(refresh, millisecondsInMinute - elapsedMs);
    };
    refresh();

    const subscription = AppState.addEventListener('change', appState => {
      clearTimeout(timeoutId);
      if (appState === 'active') {
        refresh();
      }
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock, dispatch]);
};
