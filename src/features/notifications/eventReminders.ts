import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { RootState } from '../../app/store';
import type { Clock } from '../../shared/services/Clock';
import { convertToInstant } from '../../shared/time/instant';
import { addDaysToDate, type LocalDate } from '../../shared/time/localDate';
import { getDatePart, getTimePart, joinDateAndTime } from '../../shared/time/localDateTime';
import { MAX_REMINDER_OFFSET_MINUTES } from '../events/eventSchema';
import { selectOccurrences } from '../events/eventSelectors';
import { getOccurrenceId, type Occurrence } from '../events/occurrences';
import type { Reminder } from './reminderSubjects';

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

/** Lists at least the reminders that fire up to `lastDate`, and those of yesterday's occurrences. */
export const listEventReminders = (
  state: RootState,
  clock: Clock,
  lastDate: LocalDate,
): Reminder[] => {
  const now = state.clock;
  const from = addDaysToDate(now.date, -1);
  const to = addDaysToDate(lastDate, MAX_REMINDER_OFFSET_MINUTES / minutesInDay);
  return selectOccurrences(state, from, to)
    .filter(({ status }) => status === 'scheduled')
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
