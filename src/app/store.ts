import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { clockSlice } from '../features/clock/clockSlice';
import { deviceSlice } from '../features/device/deviceSlice';
import { doseLogsSlice } from '../features/doses/doseLogsSlice';
import { eventExceptionsSlice } from '../features/events/eventExceptionsSlice';
import { eventsSlice } from '../features/events/eventsSlice';
import { medicinesSlice } from '../features/medicines/medicinesSlice';
import { membersSlice } from '../features/members/membersSlice';
import { destinationSlice } from '../features/navigation/destinationSlice';
import { reminderStatusSlice } from '../features/notifications/reminderStatusSlice';
import { scheduledNotificationsSlice } from '../features/notifications/scheduledNotificationsSlice';
import { collectionsReplaced } from '../features/persistence/collections';
import { storageStatusSlice } from '../features/persistence/storageStatusSlice';
import { reminderTemplatesSlice } from '../features/settings/reminderTemplatesSlice';
import { settingsSlice } from '../features/settings/settingsSlice';
import { toastsSlice } from '../features/toasts/toastsSlice';
import { SerialQueue } from '../shared/lib/SerialQueue';
import type { Services } from '../shared/services/Services';

const slicesReducer = combineSlices(
  clockSlice,
  destinationSlice,
  deviceSlice,
  doseLogsSlice,
  eventExceptionsSlice,
  eventsSlice,
  medicinesSlice,
  membersSlice,
  reminderStatusSlice,
  reminderTemplatesSlice,
  scheduledNotificationsSlice,
  settingsSlice,
  storageStatusSlice,
  toastsSlice,
);

export type RootState = ReturnType<typeof slicesReducer>;

type ThunkExtra = Services & { queue: SerialQueue };

export type AppThunk<T = void> = ThunkAction<T, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

const rootReducer = (state: RootState | undefined, action: UnknownAction): RootState =>
  state && collectionsReplaced.match(action)
    ? { ...state, ...action.payload }
    : slicesReducer(state, action);

export const createAppStore = (services: Services): AppStore =>
  configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, queue: new SerialQueue() } },
        // Both checks walk the whole state on every action, which takes seconds with years of doses.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
