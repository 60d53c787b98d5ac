import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import {
  DAYS_PER_WEEK,
  getWeekday,
  type LocalDate,
  parseLocalDate,
} from '../../shared/time/localDate';
import { FREQUENCIES, LAST_WEEKDAY_ORDINAL, type Recurrence } from './recurrenceSchema';

/** The fields that choose the day of a monthly series. */
export type MonthlyRule = Pick<Recurrence, 'dayOfMonth' | 'weekdayOrdinal' | 'weekdays'>;

const COUNTED_ORDINALS = [1, 2, 3, 4] as const;

export const BY_DATE_RULE: MonthlyRule = { weekdays: [], weekdayOrdinal: null, dayOfMonth: null };

/** Lists the rules by weekday that `date` satisfies: a fourth Tuesday can also be the last. */
export const listWeekdayRules = (date: LocalDate): MonthlyRule[] => {
  const day = parseLocalDate(date);
  const countedOrdinals = COUNTED_ORDINALS.filter(
    ordinal => ordinal === Math.ceil(day.getDate() / DAYS_PER_WEEK),
  );
  const isLast = day.getDate() + DAYS_PER_WEEK > getDaysInMonth(day);
  const ordinals = isLast ? ([...countedOrdinals, LAST_WEEKDAY_ORDINAL] as const) : countedOrdinals;
  return ordinals.map(weekdayOrdinal => ({
    weekdays: [getWeekday(date)],
    weekdayOrdinal,
    dayOfMonth: null,
  }));
};

/** Returns a series without an ending that first occurs on `startDate`. */
export const createRecurrence = (freq: Recurrence['freq'], startDate: LocalDate): Recurrence => ({
  freq,
  interval: 1,
  weekdays: freq === 'weekly' ? [getWeekday(startDate)] : [],
  weekdayOrdinal: null,
  dayOfMonth: null,
  endType: 'never',
  until: null,
  count: null,
});

export const listRecurrencePresets = (startDate: LocalDate): Recurrence[] =>
  FREQUENCIES.flatMap(freq => {
    const preset = createRecurrence(freq, startDate);
    const weekdayRules = freq === 'monthly' ? listWeekdayRules(startDate) : [];
    return [preset, ...weekdayRules.map(rule => ({ ...preset, ...rule }))];
  });

/** Updates the parts of `recurrence` that derive from the start. Other weekdays stay as chosen. */
export const moveRecurrence = (
  recurrence: Recurrence,
  from: LocalDate,
  to: LocalDate,
): Recurrence => {
  const { freq, weekdays, weekdayOrdinal } = recurrence;
  if (from === to) {
    return recurrence;
  }
  if (freq === 'weekly') {
    const isOnStartWeekday = weekdays.length === 1 && weekdays[0] === getWeekday(from);
    return isOnStartWeekday ? { ...recurrence, weekdays: [getWeekday(to)] } : recurrence;
  }
  if (weekdayOrdinal === null) {
    return { ...recurrence, dayOfMonth: null };
  }
  const rules = listWeekdayRules(to);
  return {
    ...recurrence,
    ...(rules.find(rule => rule.weekdayOrdinal === weekdayOrdinal) ?? rules[0]),
  };
};
