import { buildEvent, buildRecurrence, LEO, MAYA } from '../../../test/fixtures/records';
import type { CalendarEvent, EventException, EventOverride } from './eventSchema';
import { findOccurrence, listOccurrences, listUpcomingOccurrences } from './occurrences';

const WEEKLY = buildEvent({ recurrence: buildRecurrence({ endType: 'count', count: 3 }) });
const MOVED_TO_APRIL = { start: '2027-04-10T09:00', end: '2027-04-10T10:00' };

const buildException = (
  occurrenceDate: string,
  override: EventOverride | null,
): EventException => ({
  eventId: WEEKLY.id,
  occurrenceDate,
  kind: override ? 'modified' : 'deleted',
  override,
});

const listStarts = (event: CalendarEvent, exceptions: EventException[], from: string, to = from) =>
  listOccurrences([event], exceptions, { from, to }).map(({ start }) => start);

describe('listOccurrences', () => {
  test('orders the occurrences of several events by start', () => {
    const dentist = buildEvent({
      id: 'dentist',
      start: '2027-03-05T09:00',
      end: '2027-03-05T10:00',
    });

    const occurrences = listOccurrences([dentist, WEEKLY], [], {
      from: '2027-03-01',
      to: '2027-03-10',
    });

    expect(occurrences.map(({ id }) => id)).toEqual(['football', 'dentist', 'football']);
  });

  test('leaves an event that ends at midnight off the next day', () => {
    const event = buildEvent({ start: '2027-03-05T21:00', end: '2027-03-06T00:00' });

    expect(listStarts(event, [], '2027-03-06')).toEqual([]);
  });

  test('includes an event at midnight that has no duration', () => {
    const event = buildEvent({ start: '2027-03-06T00:00', end: '2027-03-06T00:00' });

    expect(listStarts(event, [], '2027-03-06')).toEqual(['2027-03-06T00:00']);
  });

  test('includes a multi-day occurrence that started before the range', () => {
    const event = { ...WEEKLY, end: '2027-03-04T12:00' };

    expect(listStarts(event, [], '2027-03-11')).toEqual(['2027-03-09T17:00']);
  });

  test('counts a deleted occurrence', () => {
    const starts = listStarts(
      WEEKLY,
      [buildException('2027-03-09', null)],
      '2027-03-01',
      '2027-03-31',
    );

    expect(starts).toEqual(['2027-03-02T17:00', '2027-03-16T17:00']);
  });

  test('applies an override to its occurrence alone', () => {
    const exceptions = [buildException('2027-03-09', { title: 'Match' })];

    const occurrences = listOccurrences([WEEKLY], exceptions, {
      from: '2027-03-01',
      to: '2027-03-31',
    });

    expect(occurrences.map(({ title }) => title)).toEqual(['Football', 'Match', 'Football']);
  });

  test('includes an occurrence that moved in from outside the range', () => {
    const exceptions = [buildException('2027-03-09', MOVED_TO_APRIL)];

    expect(listStarts(WEEKLY, exceptions, '2027-04-10')).toEqual([MOVED_TO_APRIL.start]);
  });

  test('leaves a moved occurrence off its original date', () => {
    const exceptions = [buildException('2027-03-09', MOVED_TO_APRIL)];

    expect(listStarts(WEEKLY, exceptions, '2027-03-09')).toEqual([]);
  });

  test('ignores an exception on a date that the series does not have', () => {
    const exceptions = [buildException('2027-03-10', MOVED_TO_APRIL)];

    expect(listStarts(WEEKLY, exceptions, '2027-04-10')).toEqual([]);
  });
});

describe('findOccurrence', () => {
  test('finds nothing after the series has ended', () => {
    expect(findOccurrence(WEEKLY, [], '2027-03-23')).toBeUndefined();
  });

  test('finds an event that does not repeat by an outdated date', () => {
    expect(findOccurrence(buildEvent(), [], '2027-02-01')?.occurrenceDate).toBe('2027-03-02');
  });
});

describe('listUpcomingOccurrences', () => {
  const listUpcomingDates = (exceptions: EventException[], memberId: string, after: string) =>
    listUpcomingOccurrences([WEEKLY], exceptions, { memberId, after, count: 2 }).map(
      ({ occurrenceDate }) => occurrenceDate,
    );

  test('includes an occurrence in progress', () => {
    expect(listUpcomingDates([], LEO.id, '2027-03-02T17:30')).toEqual(['2027-03-02', '2027-03-09']);
  });

  test('leaves out a completed occurrence', () => {
    const exceptions = [buildException('2027-03-09', { status: 'done' })];

    expect(listUpcomingDates(exceptions, LEO.id, '2027-03-03T00:00')).toEqual(['2027-03-16']);
  });

  test('includes an occurrence that the member joined', () => {
    const exceptions = [buildException('2027-03-09', { memberIds: [MAYA.id] })];

    expect(listUpcomingDates(exceptions, MAYA.id, '2027-03-01T00:00')).toEqual(['2027-03-09']);
  });
});
