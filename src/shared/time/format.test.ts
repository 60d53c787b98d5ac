import { formatShortDate, formatTime } from './format';

test.each([
  ['00:05', '12:05\u00a0am'],
  ['12:00', '12:00\u00a0pm'],
  ['20:30', '8:30\u00a0pm'],
])('formatTime writes %s as %s on a 12-hour clock', (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});

test.each([
  ['2027-03-02', 'Tue 2 Mar'],
  ['2028-03-02', 'Thu 2 Mar 2028'],
])('formatShortDate names the year of %s only if it is not this year', (date, expected) => {
  expect(formatShortDate(date, '2027-03-01')).toBe(expected);
});
