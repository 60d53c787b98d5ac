import { createAction } from '@reduxjs/toolkit';

import type { DoseLog } from '../doses/doseLogSchema';
import type { CalendarEvent } from '../events/eventSchema';
import type { ScheduledNotification } from '../notifications/notificationSchema';
import type { Medicine } from './medicineSchema';

/** Stock, the dose log and the low-stock alert change together, in one action and one write. */
export type MedicineChange = {
  medicines: Medicine[];
  savedDoses: DoseLog[];
  removedDoses: DoseLog[];
  lowStockAlerts: ScheduledNotification[];
};

export const medicinesChanged = createAction<MedicineChange>('medicines/medicinesChanged');

export const pickupStatusChanged = createAction<MedicineChange & { pickup: CalendarEvent }>(
  'medicines/pickupStatusChanged',
);

/** `eventIds` are the medicine's open pickups. */
export const medicineDeleted = createAction<{ medicineId: string; eventIds: string[] }>(
  'medicines/medicineDeleted',
);
