import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getMonthRange,
  getStartOfWeek,
  listDates,
} from './localDate';
import { addMinutesToDateTime, countMinutesBetween } from './localDateTime';
import { localDateSchema, localDateTimeSchema } from './schemas';

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDaysToDate moves %s by %i to %s', (date, dayCount, expected) => {
  expect(addDaysToDate(date, dayCount)).toBe(expected);
});

test('addMonthsToDate uses the last day of a shorter month', () => {
  expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28');
});

test('countDaysBetween is negative for an earlier date', () => {
  expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
});

test.each([
  [0, '2027-03-07'],
  [1, '2027-03-01'],
  [6, '2027-03-06'],
] as const)('getStartOfWeek of a Sunday, for weeks that start on day %i', (weekStart, expected) => {
  expect(getStartOfWeek('2027-03-07', weekStart)).toBe(expected);
});

test('getMonthRange includes a leap day', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('listDates includes both bounds', () => {
  expect(listDates({ from: '2027-02-28', to: '2027-03-01' })).toEqual(['2027-02-28', '2027-03-01']);
});

test.each([
  ['2027-12-31T23:45', 30, '2028-01-01T00:15'],
  ['2027-03-01T00:10', -20, '2027-02-28T23:50'],
])('addMinutesToDateTime moves %s by %i across midnight', (dateTime, minuteCount, expected) => {
  expect(addMinutesToDateTime(dateTime, minuteCount)).toBe(expected);
});

test('countMinutesBetween gives a daylight saving day 24 hours', () => {
  expect(countMinutesBetween('2027-03-13T08:00', '2027-03-14T08:00')).toBe(1440);
});

test.each(['2027-02-29', '2027-13-01', '0027-03-01', '2027-3-1'])(
  'localDateSchema refuses %s',
  date => {
    expect(localDateSchema.safeParse(date).success).toBe(false);
  },
);

test.each(['2027-03-01T24:00', '2027-03-01T08:00Z'])('localDateTimeSchema refuses %s', dateTime => {
  expect(localDateTimeSchema.safeParse(dateTime).success).toBe(false);
});
