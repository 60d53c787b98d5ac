import { extendToWeeks, getPeriod, getPeriodIndex, shiftPeriod } from './periods';
import { formatPeriodTitle } from './periodTitle';

const SUNDAY = 0;
const MONDAY = 1;

test.each([
  [MONDAY, '2027-01-11', '2027-01-17'],
  [SUNDAY, '2027-01-10', '2027-01-16'],
])('a week that starts on weekday %i runs from %s to %s', (weekStart, from, to) => {
  expect(getPeriod('week', '2027-01-12', weekStart)).toMatchObject({ from, to });
});

test('the month after 31 January is all of February', () => {
  const january = getPeriod('month', '2028-01-31', MONDAY);

  expect(shiftPeriod(january, 1)).toMatchObject({ from: '2028-02-01', to: '2028-02-29' });
});

test.each(['month', 'week', 'day'])('the index of a %s increases by 1 across a new year', view => {
  const period = getPeriod(view, '2026-12-31', SUNDAY);

  expect(getPeriodIndex(shiftPeriod(period, 1))).toBe(getPeriodIndex(period) + 1);
});

test('a month is extended with the days of its first and last weeks', () => {
  expect(extendToWeeks({ from: '2027-01-01', to: '2027-01-31' }, SUNDAY)).toEqual({
    from: '2026-12-27',
    to: '2027-02-06',
  });
});

test.each([
  ['month', '2027-01-12', 'January 2027'],
  ['week', '2027-01-12', '11–17 January'],
  ['week', '2027-01-01', '28 Dec – 3 Jan'],
  ['week', '2028-01-12', '10–16 Jan 2028'],
  ['day', '2027-01-12', 'Tue 12 January'],
  ['day', '2028-01-12', 'Wed 12 Jan 2028'],
])('in 2027, the %s of %s is titled "%s"', (view, date, expected) => {
  expect(formatPeriodTitle(getPeriod(view, date, MONDAY), '2027-01-12')).toBe(expected);
});
