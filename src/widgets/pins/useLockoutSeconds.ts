import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';

import { getRemainingLockoutMs } from '../../features/pins/pinLockout';
import { selectPinAttempts } from '../../features/pins/pinSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { useServices } from '../../shared/services/ServicesContext';

/** Counts a member's lockout down to 0. It reads `Clock`, because the store ticks once a minute. */
export const useLockoutSeconds = (memberId: string): number => {
  const { clock } = useServices();
  const attempts = useAppSelector(state => selectPinAttempts(state, memberId));
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = getRemainingLockoutMs(attempts, clock.getCurrentTimeMs());
  const isLocked = remainingMs > 0;

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    const intervalId = setInterval(requestRender, millisecondsInSecond);
    return () => clearInterval(intervalId);
  }, [isLocked]);

  return Math.ceil(remainingMs / millisecondsInSecond);
};
