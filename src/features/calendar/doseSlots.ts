import { sortBy } from '../../shared/lib/records';
import { getTimePart, type LocalDateTime, toMinuteOfDay } from '../../shared/time/localDateTime';
import type { DoseLog } from '../doses/doseLogSchema';

/** Doses that are close in time. `start` is the minute of the day of the first. */
export type DoseSlot = { start: number; doses: [DoseLog, ...DoseLog[]] };

/** In order of urgency. */
const SLOT_STATUSES = ['due', 'missed', 'upcoming', 'skipped', 'taken'] as const;

export type DoseSlotStatus = (typeof SLOT_STATUSES)[number];

/** A dose joins a slot when it is less than `windowMinutes` after the slot's first dose. */
export const groupIntoSlots = (doses: DoseLog[], windowMinutes: number): DoseSlot[] => {
  const slots: DoseSlot[] = [];
  sortBy(doses, ({ scheduledAt }) => scheduledAt).forEach(dose => {
    const start = toMinuteOfDay(getTimePart(dose.scheduledAt));
    const slot = slots.at(-1);
    if (slot && start < slot.start + windowMinutes) {
      slot.doses.push(dose);
    } else {
      slots.push({ start, doses: [dose] });
    }
  });
  return slots;
};

const getDoseStatus = ({ state, scheduledAt }: DoseLog, now: LocalDateTime): DoseSlotStatus => {
  if (state !== 'pending') {
    return state;
  }
  return scheduledAt <= now ? 'due' : 'upcoming';
};

/** Returns the most urgent status among `doses`, and the number of doses that have it. */
export const summariseDoses = (
  doses: DoseLog[],
  now: LocalDateTime,
): { status: DoseSlotStatus; count: number } => {
  const statuses = doses.map(dose => getDoseStatus(dose, now));
  const status = SLOT_STATUSES.find(candidate => statuses.includes(candidate)) ?? 'taken';
  return { status, count: statuses.filter(other => other === status).length };
};
