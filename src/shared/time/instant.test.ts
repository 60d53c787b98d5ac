import { FakeClock } from '../../../test/fakes/FakeClock';
import { convertToInstant, convertToLocalDateTime } from './instant';
import { readNow } from './now';

const createClock = (timeZone: string) => new FakeClock('2027-01-01T12:00', timeZone);

describe('convertToInstant', () => {
  const expectInstant = (timeZone: string, localDateTime: string, expected: string) =>
    expect(new Date(convertToInstant(localDateTime, createClock(timeZone)))).toEqual(
      new Date(expected),
    );

  test.each([
    ['America/New_York', '2027-03-13T08:00', '2027-03-13T13:00Z'],
    ['America/New_York', '2027-03-14T01:59', '2027-03-14T06:59Z'],
    ['America/New_York', '2027-03-14T03:00', '2027-03-14T07:00Z'],
    ['America/New_York', '2027-11-07T02:00', '2027-11-07T07:00Z'],
    ['America/St_Johns', '2027-01-15T08:00', '2027-01-15T11:30Z'],
    ['Asia/Kathmandu', '2027-01-15T08:00', '2027-01-15T02:15Z'],
    ['Pacific/Kiritimati', '2027-01-01T08:00', '2026-12-31T18:00Z'],
  ])('uses the offset in force: %s %s', expectInstant);

  test.each([
    ['America/New_York', '2027-03-14T02:30', '2027-03-14T03:30-04:00'],
    ['Europe/Berlin', '2027-03-28T02:30', '2027-03-28T03:30+02:00'],
    ['Australia/Sydney', '2027-10-03T02:00', '2027-10-03T03:00+11:00'],
    ['Australia/Lord_Howe', '2027-10-03T02:15', '2027-10-03T02:45+11:00'],
    ['America/Santiago', '2027-09-05T00:00', '2027-09-05T01:00-03:00'],
  ])('moves a skipped time forward: %s %s', expectInstant);

  test.each([
    ['America/New_York', '2027-11-07T01:30', '2027-11-07T01:30-04:00'],
    ['Europe/Berlin', '2027-10-31T02:30', '2027-10-31T02:30+02:00'],
    ['Australia/Sydney', '2027-04-04T02:30', '2027-04-04T02:30+11:00'],
    ['Australia/Lord_Howe', '2027-04-04T01:45', '2027-04-04T01:45+11:00'],
    ['America/Santiago', '2027-04-03T23:30', '2027-04-03T23:30-03:00'],
  ])('takes the first of a repeated time: %s %s', expectInstant);
});

test.each([
  ['America/New_York', '2027-03-14T06:59Z', '2027-03-14T01:59'],
  ['America/New_York', '2027-03-14T07:00Z', '2027-03-14T03:00'],
  ['America/New_York', '2027-11-07T06:00Z', '2027-11-07T01:00'],
  ['Australia/Lord_Howe', '2027-10-02T15:29Z', '2027-10-03T01:59'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z', '2027-10-03T02:30'],
])('convertToLocalDateTime changes offset at the transition: %s %s', (zone, instant, expected) => {
  expect(convertToLocalDateTime(Date.parse(instant), createClock(zone))).toBe(expected);
});

test('readNow starts a day that has no midnight at 01:00', () => {
  const now = readNow(new FakeClock('2027-09-05T09:00', 'America/Santiago'));

  expect(now.startOfDayMs).toBe(Date.parse('2027-09-05T01:00-03:00'));
});
