import { formatAmount } from './formatAmount';
import { formatDay } from './formatDay';
import { formatReminderOffset } from './formatReminderOffset';

test.each([
  [2, 'puff', '2 puffs'],
  [1, 'Tablets', '1 tablet'],
  [0.5, 'tablet', '0.5 tablet'],
  [0, 'patch', '0 patches'],
  [5, 'mL', '5 mL'],
])('formatAmount writes %d of %j as %j', (quantity, unit, expected) => {
  expect(formatAmount(quantity, unit)).toBe(expected);
});

test.each([
  ['2027-02-28', 'Yesterday'],
  ['2027-03-01', 'Today'],
  ['2027-03-02', 'Tomorrow'],
  ['2027-03-03', 'Wed 3 Mar'],
])('formatDay writes %s as %j on 1 March', (date, expected) => {
  expect(formatDay(date, '2027-03-01')).toBe(expected);
});

test.each([
  [0, 'On time'],
  [90, '90 minutes before'],
  [60, '1 hour before'],
  [10_080, '7 days before'],
])('formatReminderOffset writes %i as %j', (offsetMinutes, expected) => {
  expect(formatReminderOffset(offsetMinutes)).toBe(expected);
});
