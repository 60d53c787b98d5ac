import { buildMedicine } from '../../../test/fixtures/records';
import { findNextDoseTime, getShortestIntervalMinutes, isCourseFinished } from './schedule';

const SATURDAY_AND_SUNDAY = { type: 'weekdays', weekdays: [0, 6] };

test.each([
  ['one daily time', { times: ['08:00'] }, 24],
  ['uneven times', { times: ['08:00', '12:00', '20:00'] }, 4],
  ['times either side of midnight', { times: ['01:00', '23:00'] }, 2],
  ['one weekday', { times: ['08:00'], schedule: { type: 'weekdays', weekdays: [1] } }, 168],
  ['weekdays either side of Sunday 00:00', { times: ['08:00'], schedule: SATURDAY_AND_SUNDAY }, 24],
  ['every third day', { times: ['08:00'], schedule: { type: 'interval', intervalDays: 3 } }, 72],
])('the shortest interval of %s', (_name, fields, expectedHours) => {
  expect(getShortestIntervalMinutes(buildMedicine(fields))).toBe(expectedHours * 60);
});

test.each([
  ['later that day', {}, '2027-03-01T08:00', '2027-03-01T20:00'],
  ['on the next day', {}, '2027-03-01T20:00', '2027-03-02T08:00'],
  [
    'on the next weekday',
    { schedule: SATURDAY_AND_SUNDAY },
    '2027-03-07T20:00',
    '2027-03-13T08:00',
  ],
])('findNextDoseTime finds a dose %s', (_name, fields, after, expected) => {
  expect(findNextDoseTime(buildMedicine(fields), after)).toBe(expected);
});

test.each([
  ['2027-03-05', false],
  ['2027-03-06', true],
])('a course that ends on 5 March is finished on %s: %s', (today, expected) => {
  expect(isCourseFinished(buildMedicine({ endDate: '2027-03-05' }), today)).toBe(expected);
});
