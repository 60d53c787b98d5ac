import { buildRecurrence } from '../../../test/fixtures/records';
import type { Recurrence } from '../../features/events/recurrenceSchema';
import { formatNextDates, formatRecurrence, formatShortMonthNote } from './formatRecurrence';

const TODAY = '2027-03-01';

test.each<[string, Partial<Recurrence>]>([
  ['Daily', { freq: 'daily' }],
  ['Every 3 days, once', { freq: 'daily', interval: 3, endType: 'count', count: 1 }],
  ['Weekly on Tuesday, 4 times', { endType: 'count', count: 4 }],
  ['Every 2 weeks on Tue, Sun', { interval: 2, weekdays: [0, 2] }],
  [
    'Monthly on day 2, until Sat 1 Jan 2028',
    { freq: 'monthly', endType: 'until', until: '2028-01-01' },
  ],
  ['Monthly on the last Tuesday', { freq: 'monthly', weekdayOrdinal: -1 }],
  ['Yearly on 2 March', { freq: 'yearly' }],
])('describes a series as "%s"', (expectedText, fields) => {
  const text = formatRecurrence(buildRecurrence(fields), '2027-03-02', {
    today: TODAY,
    weekStart: 1,
  });

  expect(text).toBe(expectedText);
});

test.each([
  ['monthly', '2027-03-28', undefined],
  ['monthly', '2027-03-29', 'In shorter months, it falls on the last day.'],
  ['yearly', '2027-03-31', undefined],
  ['yearly', '2028-02-29', 'Outside leap years, it falls on 28 February.'],
] as const)('a %s series from %s has the note %s', (freq, startDate, expectedNote) => {
  expect(formatShortMonthNote(buildRecurrence({ freq }), startDate)).toBe(expectedNote);
});

test('previews an older series from today', () => {
  expect(formatNextDates(buildRecurrence(), '2026-01-06', TODAY)).toBe(
    'Next: Tue 2 Mar, Tue 9 Mar, Tue 16 Mar, …',
  );
});
