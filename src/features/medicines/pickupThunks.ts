import type { AppThunk } from '../../app/store';
import { createId } from '../../shared/lib/records';
import { toInstant } from '../../shared/time/instant';
import {
  addMinutesToDateTime,
  countMinutesBetween,
  getDatePart,
} from '../../shared/time/localDateTime';
import { eventsSaved } from '../events/eventActions';
import type { CalendarEvent } from '../events/eventSchema';
import type { OccurrenceKey } from '../events/occurrences';
import { i18n } from '../localisation/i18n';
import { parseInput } from '../persistence/ChangeError';
import { commitChange } from '../persistence/commitChange';
import { type ChangeThunk, runParentChange } from '../persistence/runChange';
import { selectReminderOffsets } from '../settings/settingsSelectors';
import { pickupStatusChanged } from './medicineActions';
import { createMedicineChange } from './medicineChange';
import { selectMedicine, selectOpenPickup } from './medicineSelectors';
import { type PickupInput, pickupInputSchema } from './pickupSchema';
import { requireEditableMedicine } from './requireEditableMedicine';
import { addStock } from './stock';

const PICKUP_DURATION_MINUTES = 30;

/** Books a pickup, or changes the medicine's open one. Resolves to the key of its event. */
export const savePickup = (medicineId: string, input: PickupInput): ChangeThunk<OccurrenceKey> =>
  runParentChange(async (dispatch, getState) => {
    const state = getState();
    const medicine = requireEditableMedicine(state, medicineId);
    const { pharmacy, start, quantity } = parseInput(pickupInputSchema, input);
    const openPickup = selectOpenPickup(state, medicineId);
    const durationMinutes =
      openPickup && !openPickup.allDay
        ? countMinutesBetween(openPickup.start, openPickup.end)
        : PICKUP_DURATION_MINUTES;
    const pickup: CalendarEvent = {
      id: createId(),
      title: i18n.t('notifications:pickupTitle', { medicine: medicine.name }),
      category: 'pharmacy',
      memberIds: [medicine.memberId],
      notes: null,
      reminderOffsets: selectReminderOffsets(state, 'pharmacy'),
      recurrence: null,
      medicineId,
      status: 'scheduled',
      ...openPickup,
      start,
      end: addMinutesToDateTime(start, durationMinutes),
      allDay: false,
      location: pharmacy,
      pickupQty: quantity,
      updatedAt: toInstant(state.clock.instantMs),
    };
    await dispatch(commitChange(eventsSaved({ events: [pickup], exceptions: [] })));
    return { eventId: pickup.id, occurrenceDate: getDatePart(start) };
  });

const getCreditedQuantity = ({ status, pickupQty }: CalendarEvent): number =>
  status === 'done' ? pickupQty ?? 0 : 0;

/** Saves the new status of a pickup, and moves the stock by the difference that it makes. */
export const commitPickupStatus =
  (previous: CalendarEvent, pickup: CalendarEvent): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const medicine = selectMedicine(getState(), pickup.medicineId);
    const quantity = getCreditedQuantity(pickup) - getCreditedQuantity(previous);
    const updates = medicine
      ? [{ after: { medicine: addStock(medicine, quantity), doses: [] } }]
      : [];
    const change = createMedicineChange(updates, getState().clock.instantMs);
    await dispatch(commitChange(pickupStatusChanged({ ...change, pickup })));
  };
