import { createSlice, current, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { medicinesChanged, pickupStatusChanged } from '../medicines/medicineActions';
import type { ScheduledNotification } from './notificationSchema';

const addRequests = (
  notifications: ScheduledNotification[],
  requests: ScheduledNotification[],
): ScheduledNotification[] => {
  const requestIds = requests.map(({ localId }) => localId);
  return requests.length === 0
    ? notifications
    : [...notifications.filter(({ localId }) => !requestIds.includes(localId)), ...requests];
};

export const scheduledNotificationsSlice = createSlice({
  name: 'scheduledNotifications',
  initialState: [] as ScheduledNotification[],
  reducers: {
    notificationRequested: (notifications, action: PayloadAction<ScheduledNotification>) =>
      addRequests(current(notifications), [action.payload]),
    notificationsReconciled: (_notifications, action: PayloadAction<ScheduledNotification[]>) =>
      action.payload,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(medicinesChanged, pickupStatusChanged), (notifications, action) =>
      addRequests(current(notifications), action.payload.lowStockAlerts),
    ),
});

export const { notificationRequested, notificationsReconciled } =
  scheduledNotificationsSlice.actions;
