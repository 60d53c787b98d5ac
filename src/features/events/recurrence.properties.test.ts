import fc from 'fast-check';
import { RRule } from 'rrule';

import { buildEvent } from '../../../test/fixtures/records';
import { addDaysToDate } from '../../shared/time/localDate';
import type { CalendarEvent } from './eventSchema';
import { listOccurrenceDates } from './recurrence';
import { END_TYPES, FREQUENCIES, type Recurrence } from './recurrenceSchema';
import { getSeriesBefore, getSeriesFrom, normaliseRecurrence } from './seriesEdits';

type Series = { startDate: string; recurrence: Recurrence };

const PARAMETERS = { seed: 2027, numRuns: 200 };
const MONTH_END_DATES = ['2027-01-29', '2027-01-30', '2027-01-31', '2027-08-31', '2028-02-29'];
const RANGE_DAYS = { daily: 90, weekly: 400, monthly: 2000, yearly: 9000 };
const RRULE_FREQUENCIES = {
  daily: RRule.DAILY,
  weekly: RRule.WEEKLY,
  monthly: RRule.MONTHLY,
  yearly: RRule.YEARLY,
};

const dateArbitrary = fc.nat(800).map(dayCount => addDaysToDate('2027-01-01', dayCount));

const seriesArbitrary = fc
  .record({
    startDate: fc.oneof(dateArbitrary, fc.constantFrom(...MONTH_END_DATES)),
    freq: fc.constantFrom(...FREQUENCIES),
    interval: fc.integer({ min: 1, max: 5 }),
    weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6] as const, { minLength: 1 }),
    weekdayOrdinal: fc.option(fc.constantFrom(1, 2, 3, 4, -1), { freq: 2 }),
    endType: fc.constantFrom(...END_TYPES),
    untilDays: fc.nat(3000),
    count: fc.integer({ min: 1, max: 30 }),
  })
  .map(({ startDate, untilDays, weekdays, ...fields }): Series => {
    const recurrence = {
      ...fields,
      weekdays: fields.freq === 'weekly' ? weekdays : weekdays.slice(0, 1),
      dayOfMonth: null,
      until: addDaysToDate(startDate, untilDays),
    };
    return { startDate, recurrence: normaliseRecurrence(recurrence, startDate) };
  });

const getRange = ({ startDate, recurrence }: Series) => ({
  from: addDaysToDate(startDate, -10),
  to: addDaysToDate(startDate, RANGE_DAYS[recurrence.freq]),
});

const toUtcDate = (date: string) => new Date(`${date}T00:00Z`);

const listRruleDates = (series: Series) => {
  const { freq, interval, weekdays, weekdayOrdinal, until, count } = series.recurrence;
  const { from, to } = getRange(series);
  const rruleWeekdays = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];
  const byweekday = weekdays
    .flatMap(weekday => rruleWeekdays[weekday] ?? [])
    .map(weekday => (weekdayOrdinal ? weekday.nth(weekdayOrdinal) : weekday));
  const rule = new RRule({
    freq: RRULE_FREQUENCIES[freq],
    dtstart: toUtcDate(series.startDate),
    wkst: RRule.MO,
    interval,
    count,
    until: until ? toUtcDate(until) : null,
    // rrule reads an empty list as every day.
    byweekday: byweekday.length > 0 ? byweekday : null,
  });
  return rule
    .between(toUtcDate(from), toUtcDate(to), true)
    .map(date => date.toISOString().slice(0, 10));
};

/** RFC 5545 skips a month that lacks the day, where this app uses the last day. */
const canFallOnMissingDay = ({ startDate, recurrence }: Series) =>
  ['monthly', 'yearly'].includes(recurrence.freq) &&
  recurrence.weekdayOrdinal === null &&
  Number(startDate.slice(8)) > 28;

test('splitting a series twice preserves its occurrences', () => {
  fc.assert(
    fc.property(seriesArbitrary, fc.nat(), fc.nat(), (series, firstSeed, secondSeed) => {
      const { startDate, recurrence } = series;
      const listDates = (part: CalendarEvent) =>
        listOccurrenceDates(
          part.start.slice(0, 10),
          part.recurrence ?? recurrence,
          getRange(series),
        );
      const splitSeries = (part: CalendarEvent, seed: number) => {
        const dates = listDates(part);
        const date = dates[seed % dates.length] ?? startDate;
        return [getSeriesBefore(part, date), getSeriesFrom(part, date)] as const;
      };
      const event = buildEvent({
        start: `${startDate}T17:00`,
        end: `${startDate}T18:00`,
        recurrence,
      });
      fc.pre(listDates(event).length > 0);

      const [firstPart, remainder] = splitSeries(event, firstSeed);
      const parts = [firstPart, ...splitSeries(remainder, secondSeed)];

      expect(parts.flatMap(listDates)).toEqual(listDates(event));
    }),
    PARAMETERS,
  );
});

test('adjacent ranges add up to their union', () => {
  fc.assert(
    fc.property(seriesArbitrary, fc.nat(), (series, seed) => {
      const { startDate, recurrence } = series;
      const { from, to } = getRange(series);
      const boundary = addDaysToDate(from, seed % RANGE_DAYS[recurrence.freq]);

      expect([
        ...listOccurrenceDates(startDate, recurrence, { from, to: boundary }),
        ...listOccurrenceDates(startDate, recurrence, { from: addDaysToDate(boundary, 1), to }),
      ]).toEqual(listOccurrenceDates(startDate, recurrence, { from, to }));
    }),
    PARAMETERS,
  );
});

test('agrees with rrule where the rules coincide', () => {
  fc.assert(
    fc.property(seriesArbitrary, series => {
      fc.pre(!canFallOnMissingDay(series));

      const dates = listOccurrenceDates(series.startDate, series.recurrence, getRange(series));

      expect(dates).toEqual(listRruleDates(series));
    }),
    PARAMETERS,
  );
});
