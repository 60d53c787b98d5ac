import { minutesInHour } from 'date-fns/constants';

import { sortBy } from '../../shared/lib/records';
import { addDaysToDate, getLater } from '../../shared/time/localDate';
import {
  addMinutesToDateTime,
  joinDateAndTime,
  type LocalDateTime,
} from '../../shared/time/localDateTime';
import type { Now } from '../../shared/time/now';
import type { CalendarEvent } from '../events/eventSchema';
import type { Medicine } from './medicineSchema';
import { getSupply } from './stock';

type PickupProposal = { pharmacy: string; start: LocalDateTime; quantity: number | null };

const DAYS_BEFORE_DEPLETION = 2;
const PICKUP_TIME = '17:00';

const getNextFullHour = ({ dateTime }: Now): LocalDateTime =>
  addMinutesToDateTime(`${dateTime.slice(0, -2)}00`, minutesInHour);

/**
 * Proposes a time before the stock runs out, or tomorrow when that date is unknown. The pharmacy
 * is this medicine's last one, or else the family's; the quantity is only ever this medicine's.
 */
export const proposePickup = (
  medicine: Medicine,
  events: CalendarEvent[],
  now: Now,
): PickupProposal => {
  const pickups = sortBy(
    events.filter(({ pickupQty }) => pickupQty !== null),
    ({ start }) => start,
  );
  const lastOwnPickup = pickups.filter(({ medicineId }) => medicineId === medicine.id).at(-1);
  const depletionDate = getSupply(medicine, now.date)?.depletionDate;
  const date = depletionDate
    ? addDaysToDate(depletionDate, -DAYS_BEFORE_DEPLETION)
    : addDaysToDate(now.date, 1);
  return {
    pharmacy: (lastOwnPickup ?? pickups.at(-1))?.location ?? '',
    start: getLater(joinDateAndTime(getLater(date, now.date), PICKUP_TIME), getNextFullHour(now)),
    quantity: lastOwnPickup?.pickupQty ?? null,
  };
};
