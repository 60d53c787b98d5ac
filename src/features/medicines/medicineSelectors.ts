import type { RootState } from '../../app/store';
import { findById } from '../../shared/lib/records';
import type { CalendarEvent } from '../events/eventSchema';
import type { Medicine } from './medicineSchema';
import { isOpenPickupOf } from './pickups';

export const selectMedicines = (state: RootState): Medicine[] => state.medicines;

export const selectMedicine = (state: RootState, medicineId: string | null): Medicine | undefined =>
  findById(state.medicines, medicineId);

export const selectOpenPickup = (state: RootState, medicineId: string): CalendarEvent | undefined =>
  state.events.find(event => isOpenPickupOf(event, [medicineId]));
