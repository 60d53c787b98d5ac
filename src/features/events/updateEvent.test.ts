import {
  editEvent,
  getKey,
  listFieldValues,
  listReminderTimes,
  openWithEvent,
  WEEKLY_EVENT,
} from '../../../test/fixtures/eventPhone';
import { buildEvent, buildMedicine, buildRecurrence } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { deleteEvent, setOccurrenceStatus } from './eventThunks';

const atFive = (date: string) => ({ start: `${date}T17:00`, end: `${date}T18:00` });

const ON_WEDNESDAYS = {
  ...atFive('2027-03-03'),
  recurrence: buildRecurrence({ weekdays: [3], endType: 'count', count: 4 }),
};

describe('this event', () => {
  test('changes one occurrence', async () => {
    const phone = await openWithEvent();

    await editEvent(phone, '2027-03-09', 'this', { title: 'Match' });

    expect(listFieldValues(phone, 'title')).toEqual(['Football', 'Match', 'Football', 'Football']);
  });

  test('moves the reminder with an occurrence that moves past the end of the series', async () => {
    const phone = await openWithEvent({
      recurrence: buildRecurrence({ endType: 'until', until: '2027-03-09' }),
    });

    await editEvent(phone, '2027-03-09', 'this', atFive('2027-03-12'));

    expect(listReminderTimes(phone)).toEqual(['2027-03-02T16:30', '2027-03-12T16:30']);
  });

  test('keeps a completed occurrence completed', async () => {
    const phone = await openWithEvent();
    await phone.run(setOccurrenceStatus(getKey('2027-03-02'), 'done'));

    await editEvent(phone, '2027-03-02', 'this', { title: 'Match' });

    expect(listFieldValues(phone, 'status')[0]).toBe('done');
  });
});

describe('this and following', () => {
  test('ends the old series the day before, and carries the remaining count', async () => {
    const phone = await openWithEvent();

    await editEvent(phone, '2027-03-16', 'following', { title: 'Match' });

    expect(listFieldValues(phone, 'title')).toEqual(['Football', 'Football', 'Match', 'Match']);
    expect(phone.state.events.map(({ recurrence }) => recurrence)).toMatchObject([
      { endType: 'until', until: '2027-03-15' },
      { endType: 'count', count: 2 },
    ]);
  });

  test('replaces the series on its first occurrence', async () => {
    const phone = await openWithEvent();

    await editEvent(phone, '2027-03-02', 'following', { title: 'Match' });

    expect(phone.state.events).toMatchObject([{ id: WEEKLY_EVENT.id, title: 'Match' }]);
  });

  test('leaves no earlier series whose occurrences are all deleted', async () => {
    const phone = await openWithEvent();
    await phone.run(deleteEvent(getKey('2027-03-02'), 'this'));

    await editEvent(phone, '2027-03-09', 'following', { title: 'Match' });

    expect(phone.state.events).toMatchObject([{ title: 'Match' }]);
  });

  test('keeps the exceptions on both sides of the split', async () => {
    const phone = await openWithEvent();
    await phone.run(setOccurrenceStatus(getKey('2027-03-02'), 'done'));
    await phone.run(deleteEvent(getKey('2027-03-23'), 'this'));

    await editEvent(phone, '2027-03-16', 'following', { title: 'Match' });

    expect(listFieldValues(phone, 'status')).toEqual(['done', 'scheduled', 'scheduled']);
  });

  test('keeps the 30th of a series that is split in February', async () => {
    const recurrence = buildRecurrence({ freq: 'monthly', endType: 'count', count: 4 });
    const phone = await openWithEvent({ ...atFive('2027-01-30'), recurrence });

    await editEvent(phone, '2027-02-28', 'following', { title: 'Match' });

    expect(listFieldValues(phone, 'occurrenceDate')).toEqual([
      '2027-01-30',
      '2027-02-28',
      '2027-03-30',
      '2027-04-30',
    ]);
  });

  test('keeps the leap day of a series that is split in a common year', async () => {
    const recurrence = buildRecurrence({ freq: 'yearly', interval: 2, endType: 'count', count: 3 });
    const phone = await openWithEvent({ ...atFive('2028-02-29'), recurrence });

    await editEvent(phone, '2030-02-28', 'following', { title: 'Match' });

    expect(listFieldValues(phone, 'occurrenceDate')).toEqual([
      '2028-02-29',
      '2030-02-28',
      '2032-02-29',
    ]);
  });

  test('resolves to the first occurrence of a new series that starts earlier', async () => {
    const phone = await openWithEvent();
    const recurrence = buildRecurrence({ freq: 'daily', endType: 'count', count: 9 });

    const result = await editEvent(phone, '2027-03-16', 'following', {
      ...atFive('2027-03-14'),
      recurrence,
    });

    const eventId = phone.state.events[1]?.id;
    expect(result).toEqual({ isOk: true, value: { eventId, occurrenceDate: '2027-03-14' } });
  });

  test('leaves the series whole when the write fails', async () => {
    const phone = await openWithEvent();
    phone.services.storage.shouldRejectWrites = true;

    await editEvent(phone, '2027-03-16', 'following', { title: 'Match' });

    expect(phone.state.events).toEqual([WEEKLY_EVENT]);
  });
});

describe('all events', () => {
  test('reaches the fields that another occurrence did not override', async () => {
    const phone = await openWithEvent();
    await editEvent(phone, '2027-03-09', 'this', { title: 'Match' });

    await editEvent(phone, '2027-03-16', 'all', { title: 'Training', location: 'Park' });

    expect(listFieldValues(phone, 'title')).toEqual(['Training', 'Match', 'Training', 'Training']);
    expect(listFieldValues(phone, 'location')).toEqual(['Park', 'Park', 'Park', 'Park']);
  });

  test('replaces the override of the occurrence that was opened', async () => {
    const phone = await openWithEvent();
    await editEvent(phone, '2027-03-09', 'this', { title: 'Match' });

    await editEvent(phone, '2027-03-09', 'all', { title: 'Training' });

    expect(listFieldValues(phone, 'title')[1]).toBe('Training');
  });

  test('keeps a week deleted when the series moves to another weekday', async () => {
    const phone = await openWithEvent();
    await phone.run(deleteEvent(getKey('2027-03-09'), 'this'));

    await editEvent(phone, '2027-03-16', 'all', ON_WEDNESDAYS);

    expect(listFieldValues(phone, 'occurrenceDate')).toEqual([
      '2027-03-03',
      '2027-03-17',
      '2027-03-24',
    ]);
  });

  test('keeps a month completed when the series moves to another day of the month', async () => {
    const recurrence = buildRecurrence({ freq: 'monthly', endType: 'count', count: 3 });
    const phone = await openWithEvent({ ...atFive('2027-01-05'), recurrence });
    await phone.run(setOccurrenceStatus(getKey('2027-02-05'), 'done'));

    await editEvent(phone, '2027-03-05', 'all', atFive('2027-01-20'));

    expect(listFieldValues(phone, 'status')).toEqual(['scheduled', 'done', 'scheduled']);
  });

  test('moves an occurrence with its own time of day to the new weekday', async () => {
    const phone = await openWithEvent();
    await editEvent(phone, '2027-03-09', 'this', { start: '2027-03-09T16:00' });

    await editEvent(phone, '2027-03-16', 'all', ON_WEDNESDAYS);

    expect(listFieldValues(phone, 'start')[1]).toBe('2027-03-10T16:00');
  });

  test('leaves an occurrence on the date that it was moved to', async () => {
    const phone = await openWithEvent();
    await editEvent(phone, '2027-03-09', 'this', atFive('2027-03-13'));

    await editEvent(phone, '2027-03-16', 'all', ON_WEDNESDAYS);

    expect(listFieldValues(phone, 'start')[1]).toBe('2027-03-13T17:00');
  });

  test('resolves to the opened occurrence on its new weekday', async () => {
    const phone = await openWithEvent();

    const result = await editEvent(phone, '2027-03-16', 'all', ON_WEDNESDAYS);

    expect(result).toEqual({ isOk: true, value: getKey('2027-03-17') });
  });

  test('resolves to a remaining occurrence when the opened one is gone', async () => {
    const phone = await openWithEvent();
    await phone.run(deleteEvent(getKey('2027-03-02'), 'this'));

    const result = await editEvent(phone, '2027-03-23', 'all', {
      recurrence: buildRecurrence({ endType: 'count', count: 2 }),
    });

    expect(result).toEqual({ isOk: true, value: getKey('2027-03-09') });
  });

  test('keeps the remaining occurrence completed when the series stops repeating', async () => {
    const phone = await openWithEvent();
    await phone.run(setOccurrenceStatus(getKey('2027-03-02'), 'done'));

    await editEvent(phone, '2027-03-09', 'all', { recurrence: null });

    expect(listFieldValues(phone, 'status')).toEqual(['done']);
  });

  test('drops the exceptions of a series that stops repeating', async () => {
    const phone = await openWithEvent();
    await editEvent(phone, '2027-03-09', 'this', { title: 'Match' });

    await editEvent(phone, '2027-03-09', 'all', { recurrence: null });

    expect(phone.state.eventExceptions).toEqual([]);
  });
});

describe('an event that does not repeat', () => {
  test('stays completed on its first date alone when it starts to repeat', async () => {
    const phone = await openWithEvent({ recurrence: null, status: 'done' });

    await editEvent(phone, '2027-03-02', 'all', {
      recurrence: buildRecurrence({ endType: 'count', count: 2 }),
    });

    expect(listFieldValues(phone, 'status')).toEqual(['done', 'scheduled']);
  });

  test('neither repeats nor changes category when it is a pickup', async () => {
    const pickup = buildEvent({ category: 'pharmacy', medicineId: 'cetirizine', pickupQty: 30 });
    const phone = await openTestPhone({ events: [pickup], medicines: [buildMedicine()] });

    await editEvent(phone, '2027-03-02', 'all', {
      category: 'other',
      recurrence: buildRecurrence(),
    });

    expect(phone.state.events).toMatchObject([{ category: 'pharmacy', recurrence: null }]);
  });
});
