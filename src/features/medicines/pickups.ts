import type { CalendarEvent } from '../events/eventSchema';

export const isOpenPickupOf = (event: CalendarEvent, medicineIds: string[]): boolean =>
  event.medicineId !== null &&
  event.status === 'scheduled' &&
  medicineIds.includes(event.medicineId);

/** A completed pickup outlives its medicine, and then has only its quantity. */
export const isPickup = ({ medicineId, pickupQty }: CalendarEvent): boolean =>
  medicineId !== null || pickupQty !== null;
