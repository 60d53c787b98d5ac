import { listNextDates } from '../../features/events/recurrence';
import type { MonthlyRule } from '../../features/events/recurrencePresets';
import { LEAP_DAY, type Recurrence } from '../../features/events/recurrenceSchema';
import { i18n } from '../../features/localisation/i18n';
import { formatDate, formatShortDate, formatWeekday } from '../../shared/time/format';
import {
  listWeekdays,
  type LocalDate,
  parseLocalDate,
  type Weekday,
} from '../../shared/time/localDate';

const t = i18n.getFixedT(null, 'events', 'repeat');

const PREVIEW_DATE_COUNT = 3;
const FEBRUARY = 1;

const getIntendedDay = ({ dayOfMonth }: MonthlyRule, startDate: LocalDate): number =>
  dayOfMonth ?? parseLocalDate(startDate).getDate();

/** Returns "day 12" or "the second Tuesday". */
export const formatMonthlyRule = (rule: MonthlyRule, startDate: LocalDate): string =>
  rule.weekdayOrdinal
    ? t('weekdayOfMonth', {
        ordinal: t(`ordinals.${rule.weekdayOrdinal}`),
        weekday: formatWeekday(rule.weekdays[0] ?? 0, 'weekday'),
      })
    : t('dayOfMonth', { day: getIntendedDay(rule, startDate) });

const formatDays = (recurrence: Recurrence, startDate: LocalDate, weekStart: Weekday): string => {
  const { freq, weekdays } = recurrence;
  switch (freq) {
    case 'daily':
      return '';
    case 'weekly':
      return listWeekdays(weekStart)
        .filter(weekday => weekdays.includes(weekday))
        .map(weekday => formatWeekday(weekday, weekdays.length > 1 ? 'shortWeekday' : 'weekday'))
        .join(', ');
    case 'monthly':
      return formatMonthlyRule(recurrence, startDate);
    case 'yearly':
      return t('dayOfYear', {
        day: getIntendedDay(recurrence, startDate),
        month: formatDate(startDate, 'month'),
      });
  }
};

/** Returns, for example, "Weekly on Tuesday, 4 times". */
export const formatRecurrence = (
  recurrence: Recurrence,
  startDate: LocalDate,
  { today, weekStart }: { today: LocalDate; weekStart: Weekday },
): string => {
  const { freq, interval, endType, until, count } = recurrence;
  const frequency =
    interval === 1
      ? t(`frequencies.${freq}`)
      : t('everyInterval', { count: interval, unit: t(`units.${freq}`, { count: interval }) });
  const days = formatDays(recurrence, startDate, weekStart);
  const rule = days ? t('onDays', { frequency, days }) : frequency;
  if (endType === 'until' && until) {
    return t('withUntil', { rule, day: formatShortDate(until, today) });
  }
  return endType === 'count' && count ? t('withCount', { rule, count }) : rule;
};

/** Explains what happens in a month that lacks the day of the series. */
export const formatShortMonthNote = (
  recurrence: Recurrence,
  startDate: LocalDate,
): string | undefined => {
  if (recurrence.weekdayOrdinal || getIntendedDay(recurrence, startDate) < LEAP_DAY) {
    return undefined;
  }
  if (recurrence.freq === 'yearly' && parseLocalDate(startDate).getMonth() === FEBRUARY) {
    return t('leapDay');
  }
  return recurrence.freq === 'monthly' ? t('shorterMonths') : undefined;
};

/** Returns undefined for a series that has ended. */
export const formatNextDates = (
  recurrence: Recurrence,
  startDate: LocalDate,
  today: LocalDate,
): string | undefined => {
  const nextDates = listNextDates(startDate, recurrence, today, PREVIEW_DATE_COUNT + 1);
  const dates = nextDates
    .slice(0, PREVIEW_DATE_COUNT)
    .map(date => formatShortDate(date, today))
    .join(', ');
  const hasMore = nextDates.length > PREVIEW_DATE_COUNT;
  return dates ? t(hasMore ? 'nextDatesAndMore' : 'nextDates', { dates }) : undefined;
};
