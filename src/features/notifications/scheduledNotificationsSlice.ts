import { createSlice, current, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { medicinesChanged, pickupStatusChanged } from '../medicines/medicineActions';
import type { ScheduledNotification } from './notificationSchema';
import { isReplacedBy } from './storedRequests';

const addRequests = (
  notifications: ScheduledNotification[],
  requests: ScheduledNotification[],
): ScheduledNotification[] =>
  requests.length === 0
    ? notifications
    : [
        ...notifications.filter(stored => !requests.some(request => isReplacedBy(stored, request))),
        ...requests,
      ];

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
