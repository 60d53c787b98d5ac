import type { CalendarEvent } from '../events/eventSchema';

export const isOpenPickupOf = (event: CalendarEvent, medicineIds: string[]): boolean =>
  event.medicineId !== null &&
  event.status === 'scheduled' &&
  medicineIds.includes(event.medicineId);
