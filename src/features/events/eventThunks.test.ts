import {
  getKey,
  listFieldValues,
  listReminderTimes,
  openWithEvent,
  WEEKLY_EVENT,
} from '../../../test/fixtures/eventPhone';
import { buildEvent, buildRecurrence, LEO } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { createEvent, deleteEvent, setOccurrenceStatus, updateEvent } from './eventThunks';

const LATER_REMINDER_TIMES = ['2027-03-09T16:30', '2027-03-16T16:30', '2027-03-23T16:30'];

describe('createEvent', () => {
  test('stores the event across a restart', async () => {
    const phone = await openTestPhone();

    await phone.run(createEvent(buildEvent({ title: ' Swim ', location: ' ' })));
    await phone.restart();

    expect(phone.state.events).toMatchObject([{ title: 'Swim', location: null }]);
  });

  test('reminds of the occurrence on the end date', async () => {
    const phone = await openTestPhone();
    const recurrence = buildRecurrence({ endType: 'until', until: '2027-03-23' });

    await phone.run(createEvent(buildEvent({ recurrence })));

    expect(listReminderTimes(phone)).toEqual(['2027-03-02T16:30', ...LATER_REMINDER_TIMES]);
  });

  test.each([
    ['a blank title', { title: '  ' }],
    ['no member', { memberIds: [] }],
    ['an end before the start', { end: '2027-03-02T16:59' }],
    ['six reminders', { reminderOffsets: [0, 1, 2, 3, 4, 5] }],
    ['an interval of 100', { recurrence: buildRecurrence({ interval: 100 }) }],
    ['a count of 501', { recurrence: buildRecurrence({ endType: 'count', count: 501 }) }],
    ['no weekday', { recurrence: buildRecurrence({ weekdays: [] }) }],
    [
      'an ending before the first date',
      { recurrence: buildRecurrence({ weekdays: [5], endType: 'until', until: '2027-03-04' }) },
    ],
  ])('refuses %s', async (_description, fields) => {
    const phone = await openTestPhone();

    const result = await phone.run(createEvent(buildEvent(fields)));

    expect(result).toEqual({ isOk: false, failure: 'invalidInput' });
  });
});

describe('deleteEvent', () => {
  test('"this event" leaves the later occurrences with their reminders', async () => {
    const phone = await openWithEvent();

    await phone.run(deleteEvent(getKey('2027-03-02'), 'this'));

    expect(listFieldValues(phone, 'status')).toEqual(['scheduled', 'scheduled', 'scheduled']);
    expect(listReminderTimes(phone)).toEqual(LATER_REMINDER_TIMES);
  });

  test('"this and following" cancels the reminders of the deleted occurrences', async () => {
    const phone = await openWithEvent({ recurrence: buildRecurrence() });

    await phone.run(deleteEvent(getKey('2027-03-16'), 'following'));

    expect(listReminderTimes(phone)).toEqual(['2027-03-02T16:30', '2027-03-09T16:30']);
  });

  test('"this and following" on the first occurrence deletes the series', async () => {
    const phone = await openWithEvent();

    await phone.run(deleteEvent(getKey('2027-03-02'), 'following'));

    expect(phone.state.events).toEqual([]);
  });

  test('"all events" removes the series, its exceptions and its reminders', async () => {
    const phone = await openWithEvent();
    await phone.run(setOccurrenceStatus(getKey('2027-03-02'), 'done'));

    await phone.run(deleteEvent(getKey('2027-03-16'), 'all'));

    expect(phone.state).toMatchObject({ events: [], eventExceptions: [] });
    expect(listReminderTimes(phone)).toEqual([]);
  });

  test.each(['this', 'following'] as const)(
    'removes a series once scope "%s" deletes its last remaining occurrence',
    async scope => {
      const phone = await openWithEvent({
        recurrence: buildRecurrence({ endType: 'count', count: 2 }),
      });
      await phone.run(deleteEvent(getKey('2027-03-02'), 'this'));

      await phone.run(deleteEvent(getKey('2027-03-09'), scope));

      expect(phone.state).toMatchObject({ events: [], eventExceptions: [] });
    },
  );

  test('reports an occurrence that is already deleted', async () => {
    const phone = await openWithEvent();
    await phone.run(deleteEvent(getKey('2027-03-09'), 'this'));

    const result = await phone.run(deleteEvent(getKey('2027-03-09'), 'all'));

    expect(result).toEqual({ isOk: false, failure: 'recordMissing' });
  });
});

describe('setOccurrenceStatus', () => {
  test('Mark done on a reminder completes that occurrence alone', async () => {
    const phone = await openWithEvent();
    const [reminder] = phone.advanceTo('2027-03-02T16:30');

    await phone.notifier.tap(reminder?.localId ?? '', 'markDone');

    expect(listFieldValues(phone, 'status')).toEqual([
      'done',
      'scheduled',
      'scheduled',
      'scheduled',
    ]);
    expect(listReminderTimes(phone)).toEqual(LATER_REMINDER_TIMES);
  });

  test.each([
    ['a series', WEEKLY_EVENT.recurrence],
    ['a single event', null],
  ])('reversing Mark done restores the reminder of %s', async (_description, recurrence) => {
    const phone = await openWithEvent({ recurrence });
    await phone.run(setOccurrenceStatus(getKey('2027-03-02'), 'done'));

    await phone.run(setOccurrenceStatus(getKey('2027-03-02'), 'scheduled'));

    expect(listReminderTimes(phone)[0]).toBe('2027-03-02T16:30');
  });
});

test.each([
  ['create', createEvent(WEEKLY_EVENT)],
  ['edit', updateEvent(getKey('2027-03-02'), 'all', WEEKLY_EVENT)],
  ['delete', deleteEvent(getKey('2027-03-02'), 'all')],
  ['complete', setOccurrenceStatus(getKey('2027-03-02'), 'done')],
])('a child cannot %s an event', async (_action, thunk) => {
  const phone = await openTestPhone({
    events: [WEEKLY_EVENT],
    settings: { activeMemberId: LEO.id },
  });

  expect(await phone.run<unknown>(thunk)).toEqual({ isOk: false, failure: 'notPermitted' });
});
