import { handleNotificationAction } from '../features/notifications/handleNotificationAction';
import { refreshStore, waitUntilIdle } from '../features/persistence/runChange';
import type { Services } from '../shared/services/Services';
import { type AppStore, createAppStore } from './store';

/** Resolves once reminders are reconciled, so that a background task can then finish. */
export const refreshInBackground = async (store: AppStore): Promise<void> => {
  await store.dispatch(refreshStore());
  await store.dispatch(waitUntilIdle());
};

/** Creates the store that the screens and the background handlers share. It loads on first use. */
export const startApp = (services: Services): AppStore => {
  const store = createAppStore(services);
  services.notifier.onAction(action => store.dispatch(handleNotificationAction(action)));
  services.notifier.onDelivery(() => refreshInBackground(store));
  return store;
};
