import { buildRecurrence } from '../../../test/fixtures/records';
import { getNextFullHour, moveStart, toAllDaySpan, toTimedSpan } from './eventTimes';
import type { Recurrence } from './recurrenceSchema';

const TUESDAY = {
  allDay: false,
  start: '2027-03-02T17:00',
  end: '2027-03-02T18:30',
  recurrence: null,
};
const ALL_DAY_TUESDAY = { start: '2027-03-02T00:00', end: '2027-03-03T00:00' };

const moveSeries = (fields: Partial<Recurrence>, start: string) =>
  moveStart({ ...TUESDAY, recurrence: buildRecurrence(fields) }, start).recurrence;

test('the next full hour after 23:10 is on the next day', () => {
  expect(getNextFullHour('2027-03-02T23:10')).toBe('2027-03-03T00:00');
});

describe('moveStart', () => {
  test('keeps the duration', () => {
    expect(moveStart(TUESDAY, '2027-03-04T23:00').end).toBe('2027-03-05T00:30');
  });

  test('keeps an end that was before the start', () => {
    const schedule = { ...TUESDAY, end: '2027-03-02T10:00' };

    expect(moveStart(schedule, '2027-03-02T09:00').end).toBe('2027-03-02T10:00');
  });

  test('moves the weekday of the start along', () => {
    expect(moveSeries({ weekdays: [2] }, '2027-03-04T17:00')?.weekdays).toEqual([4]);
  });

  test('keeps weekdays that the user chose', () => {
    expect(moveSeries({ weekdays: [2, 5] }, '2027-03-04T17:00')?.weekdays).toEqual([2, 5]);
  });

  test('moves a monthly weekday to that of the new start', () => {
    const recurrence = moveSeries({ freq: 'monthly', weekdayOrdinal: 1 }, '2027-03-18T17:00');

    expect(recurrence).toMatchObject({ weekdays: [4], weekdayOrdinal: 3 });
  });

  test('keeps "last" for a weekday that is both the fourth and the last', () => {
    const recurrence = moveSeries({ freq: 'monthly', weekdayOrdinal: -1 }, '2027-03-25T17:00');

    expect(recurrence).toMatchObject({ weekdays: [4], weekdayOrdinal: -1 });
  });
});

describe('toAllDaySpan', () => {
  test('runs from midnight to the next midnight', () => {
    expect(toAllDaySpan(TUESDAY)).toEqual(ALL_DAY_TUESDAY);
  });

  test('adds no day for an end at midnight', () => {
    expect(toAllDaySpan({ ...TUESDAY, end: '2027-03-03T00:00' })).toEqual(ALL_DAY_TUESDAY);
  });
});

describe('toTimedSpan', () => {
  test('ends on the last day of the span', () => {
    const span = toTimedSpan(
      { ...ALL_DAY_TUESDAY, end: '2027-03-05T00:00' },
      { startTime: '17:00', endTime: '12:00' },
    );

    expect(span).toEqual({ start: '2027-03-02T17:00', end: '2027-03-04T12:00' });
  });

  test('restores an end at midnight', () => {
    const span = toTimedSpan(ALL_DAY_TUESDAY, { startTime: '21:00', endTime: '00:00' });

    expect(span.end).toBe('2027-03-03T00:00');
  });

  test('lasts an hour when the times do not fit the span', () => {
    const span = toTimedSpan(ALL_DAY_TUESDAY, { startTime: '17:00', endTime: '12:00' });

    expect(span.end).toBe('2027-03-02T18:00');
  });
});
