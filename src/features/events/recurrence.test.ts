import { buildRecurrence } from '../../../test/fixtures/records';
import { listNextDates, listOccurrenceDates } from './recurrence';
import type { Recurrence } from './recurrenceSchema';

const ALL_DATES = { from: '2027-01-01', to: '2040-12-31' };

const listDates = (startDate: string, fields: Partial<Recurrence>, range = ALL_DATES) =>
  listOccurrenceDates(startDate, buildRecurrence(fields), range);

const listFirstDates = (startDate: string, count: number, fields: Partial<Recurrence>) =>
  listDates(startDate, { endType: 'count', count, ...fields });

describe('daily', () => {
  test('steps by the interval across the end of a month', () => {
    const dates = listFirstDates('2027-02-24', 3, { freq: 'daily', interval: 3 });

    expect(dates).toEqual(['2027-02-24', '2027-02-27', '2027-03-02']);
  });
});

describe('weekly', () => {
  test('lists the weekdays of each week from Monday to Sunday', () => {
    const dates = listFirstDates('2027-03-01', 4, { weekdays: [0, 1, 4] });

    expect(dates).toEqual(['2027-03-01', '2027-03-04', '2027-03-07', '2027-03-08']);
  });

  test('counts the interval in weeks that start on Monday', () => {
    const dates = listFirstDates('2027-03-07', 3, { interval: 2, weekdays: [0, 1] });

    expect(dates).toEqual(['2027-03-07', '2027-03-15', '2027-03-21']);
  });

  test('does not count a start on an unselected weekday', () => {
    const dates = listFirstDates('2027-03-03', 2, { weekdays: [2] });

    expect(dates).toEqual(['2027-03-09', '2027-03-16']);
  });
});

describe('monthly', () => {
  test('returns to the 30th after February', () => {
    const dates = listFirstDates('2027-01-30', 4, { freq: 'monthly' });

    expect(dates).toEqual(['2027-01-30', '2027-02-28', '2027-03-30', '2027-04-30']);
  });

  test('follows dayOfMonth when it starts in a shorter month', () => {
    const dates = listFirstDates('2027-04-30', 2, { freq: 'monthly', dayOfMonth: 31 });

    expect(dates).toEqual(['2027-04-30', '2027-05-31']);
  });

  test('falls on the second Tuesday', () => {
    const dates = listFirstDates('2027-03-09', 3, { freq: 'monthly', weekdayOrdinal: 2 });

    expect(dates).toEqual(['2027-03-09', '2027-04-13', '2027-05-11']);
  });

  test('falls on the last Tuesday, whether it is the fourth or the fifth', () => {
    const dates = listFirstDates('2027-02-23', 2, { freq: 'monthly', weekdayOrdinal: -1 });

    expect(dates).toEqual(['2027-02-23', '2027-03-30']);
  });

  test('skips the first month when its weekday is before the start', () => {
    const dates = listFirstDates('2027-03-20', 1, { freq: 'monthly', weekdayOrdinal: 1 });

    expect(dates).toEqual(['2027-04-06']);
  });
});

describe('yearly', () => {
  test('falls on 28 February between leap years', () => {
    const dates = listFirstDates('2028-02-29', 3, { freq: 'yearly', interval: 2 });

    expect(dates).toEqual(['2028-02-29', '2030-02-28', '2032-02-29']);
  });
});

describe('endings and ranges', () => {
  test('includes the until date', () => {
    const dates = listDates('2027-03-02', { endType: 'until', until: '2027-03-09' });

    expect(dates).toEqual(['2027-03-02', '2027-03-09']);
  });

  test('counts the occurrences before the range', () => {
    const range = { from: '2027-03-10', to: '2027-12-31' };

    expect(listDates('2027-03-02', { endType: 'count', count: 3 }, range)).toEqual(['2027-03-16']);
  });

  test('includes both bounds of the range', () => {
    const range = { from: '2027-03-09', to: '2027-03-16' };

    expect(listDates('2027-03-02', {}, range)).toEqual(['2027-03-09', '2027-03-16']);
  });

  test('lists nothing before the start', () => {
    expect(listDates('2027-03-02', {}, { from: '2027-02-01', to: '2027-03-01' })).toEqual([]);
  });
});

describe('listNextDates', () => {
  test('finds dates that are decades apart', () => {
    const recurrence = buildRecurrence({ freq: 'yearly', interval: 20 });

    const dates = listNextDates('2020-05-01', recurrence, '2027-03-01', 2);

    expect(dates).toEqual(['2040-05-01', '2060-05-01']);
  });

  test('stops at the ending', () => {
    const recurrence = buildRecurrence({ endType: 'count', count: 2 });

    expect(listNextDates('2027-03-02', recurrence, '2027-03-03', 5)).toEqual(['2027-03-09']);
  });
});
