import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { RootState } from '../../app/store';
import type { Clock } from '../../shared/services/Clock';
import { convertToInstant } from '../../shared/time/instant';
import { addDaysToDate, type LocalDate } from '../../shared/time/localDate';
import { getDatePart, getTimePart, joinDateAndTime } from '../../shared/time/localDateTime';
import { MAX_REMINDER_OFFSET_MINUTES } from '../events/eventSchema';
import { selectEventExceptions, selectEvents } from '../events/eventSelectors';
import { getOccurrenceId, listOccurrences, type Occurrence } from '../events/occurrences';
import { createAppSelector } from '../store/createAppSelector';
import { type Reminder, shouldRemindOf } from './reminderSubjects';

export const ALL_DAY_REMINDER_TIME = '09:00';

/** Includes the start, so that an occurrence that moves gets new reminders. */
export const getEventReminderIdPrefix = (occurrence: Occurrence): string =>
  `event:${getOccurrenceId(occurrence)}:${occurrence.start}:`;

/** Whole days count on the wall clock, so "1 day before" keeps its time across daylight saving. */
const getFireAtMs = (
  { start, allDay }: Occurrence,
  offsetMinutes: number,
  clock: Clock,
): number => {
  const date = addDaysToDate(getDatePart(start), -Math.floor(offsetMinutes / minutesInDay));
  const time = allDay ? ALL_DAY_REMINDER_TIME : getTimePart(start);
  return (
    convertToInstant(joinDateAndTime(date, time), clock) -
    (offsetMinutes % minutesInDay) * millisecondsInMinute
  );
};

/** Leaves out events without reminders, whose endless series a search would expand for decades. */
const selectRemindingOccurrences = createAppSelector(
  [
    selectEvents,
    selectEventExceptions,
    (_state: RootState, from: LocalDate) => from,
    (_state: RootState, _from: LocalDate, to: LocalDate) => to,
  ],
  (events, exceptions, from, to) => {
    const overriddenIds = new Set(
      exceptions
        .filter(({ override }) => override?.reminderOffsets?.length)
        .map(({ eventId }) => eventId),
    );
    const remindingEvents = events.filter(
      ({ id, reminderOffsets }) => reminderOffsets.length > 0 || overriddenIds.has(id),
    );
    return listOccurrences(remindingEvents, exceptions, { from, to });
  },
);

const canRemindBy = ({ start, reminderOffsets }: Occurrence, date: LocalDate): boolean =>
  getDatePart(start) <=
  addDaysToDate(date, Math.ceil(Math.max(0, ...reminderOffsets) / minutesInDay));

/** Lists at least the reminders that fire up to `lastDate`, and those of yesterday's occurrences. */
export const listEventReminders = (
  state: RootState,
  clock: Clock,
  lastDate: LocalDate,
): Reminder[] => {
  const now = state.clock;
  const from = addDaysToDate(now.date, -1);
  const to = addDaysToDate(lastDate, MAX_REMINDER_OFFSET_MINUTES / minutesInDay);
  return selectRemindingOccurrences(state, from, to)
    .filter(occurrence => canRemindBy(occurrence, lastDate) && shouldRemindOf(state, occurrence))
    .flatMap(occurrence =>
      occurrence.reminderOffsets.map(offset => ({
        localId: `${getEventReminderIdPrefix(occurrence)}${offset}`,
        refId: getOccurrenceId(occurrence),
        fireAtMs: getFireAtMs(occurrence, offset, clock),
        subject: { kind: 'event', occurrence },
        canDisplayLate: occurrence.end > now.dateTime,
      })),
    );
};
