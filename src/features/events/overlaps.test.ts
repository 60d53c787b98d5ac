import { buildEvent, buildRecurrence, LEO, MAYA } from '../../../test/fixtures/records';
import type { CalendarEvent, EventException } from './eventSchema';
import { findOverlap, type OverlapQuery } from './overlaps';

const WEEKLY = buildEvent({ recurrence: buildRecurrence() });
const PIANO = buildEvent({ id: 'piano', start: '2027-03-16T17:30', end: '2027-03-16T18:30' });

/** By default, checks Leo's hour from 17:00 on 2 March. */
const findOverlapDate = (
  events: CalendarEvent[],
  query: Partial<OverlapQuery> = {},
  exceptions: EventException[] = [],
) =>
  findOverlap(events, exceptions, { ...buildEvent(), now: '2027-03-01T07:00', ...query })
    ?.occurrence.occurrenceDate;

test('names the member whom both events share', () => {
  const query = { ...buildEvent({ memberIds: [MAYA.id, LEO.id] }), now: '2027-03-01T07:00' };

  expect(findOverlap([buildEvent()], [], query)?.memberId).toBe(LEO.id);
});

test('ignores an event of another member', () => {
  expect(findOverlapDate([buildEvent({ memberIds: [MAYA.id] })])).toBeUndefined();
});

test('ignores an event that starts as this one ends', () => {
  const event = buildEvent({ start: '2027-03-02T18:00', end: '2027-03-02T19:00' });

  expect(findOverlapDate([event])).toBeUndefined();
});

test('ignores a cancelled event', () => {
  expect(findOverlapDate([buildEvent({ status: 'cancelled' })])).toBeUndefined();
});

test('checks the later occurrences of a repeat', () => {
  expect(findOverlapDate([PIANO], { recurrence: WEEKLY.recurrence })).toBe('2027-03-16');
});

test('ignores the past occurrences of a repeat', () => {
  const query = { recurrence: WEEKLY.recurrence, now: '2027-03-17T07:00' };

  expect(findOverlapDate([PIANO], query)).toBeUndefined();
});

describe('while a series is edited', () => {
  const key = { eventId: WEEKLY.id, occurrenceDate: '2027-03-09' };

  test('ignores the series itself', () => {
    const query = { recurrence: WEEKLY.recurrence, target: { ...key, scope: 'all' as const } };

    expect(findOverlapDate([WEEKLY], query)).toBeUndefined();
  });

  test('ignores its deleted occurrences', () => {
    const query = { recurrence: WEEKLY.recurrence, target: { ...key, scope: 'all' as const } };
    const deletion = {
      ...key,
      occurrenceDate: '2027-03-16',
      kind: 'deleted' as const,
      override: null,
    };

    expect(findOverlapDate([WEEKLY, PIANO], query, [deletion])).toBeUndefined();
  });

  test('finds another of its occurrences when one moves onto it', () => {
    expect(findOverlapDate([WEEKLY], { target: { ...key, scope: 'this' } })).toBe('2027-03-02');
  });
});
