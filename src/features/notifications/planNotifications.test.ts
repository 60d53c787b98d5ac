import {
  describeDosesOn,
  listDeliveries,
  listLocalFireTimes,
  listPendingTimes,
  MEDICINE_ID,
  MORNING_DOSE_ID,
  openAppAt,
  openPhoneWithMedicine,
  pressButton,
} from '../../../test/fixtures/phoneQueries';
import { buildEvent, buildRecurrence, LEO } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { answerDose } from '../doses/doseThunks';
import { deleteEvent, updateEvent } from '../events/eventThunks';

describe('dose reminders', () => {
  test('continue past the generated doses, to the end date', async () => {
    const phone = await openPhoneWithMedicine({ times: ['08:00'], endDate: '2027-03-04' });

    expect(listPendingTimes(phone)).toEqual([1, 2, 3, 4].map(day => `2027-03-0${day}T08:00`));
  });

  test('follow the dose template', async () => {
    const reminderTemplates = [{ category: 'dose', offsets: [15, 0] }];
    const phone = await openPhoneWithMedicine({}, { reminderTemplates });

    expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual([
      '2027-03-01T07:45',
      '2027-03-01T08:00',
    ]);
  });

  test('are not suppressed by filters or the active member', async () => {
    const settings = { activeMemberId: LEO.id, filterMemberIds: [LEO.id] };
    const phone = await openPhoneWithMedicine({}, { settings });

    expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual(['2027-03-01T08:00']);
  });

  test('stay at 08:00 across daylight saving, 23 hours apart', async () => {
    const phone = await openPhoneWithMedicine(
      { times: ['08:00'] },
      { localTime: '2027-03-13T07:00' },
    );

    expect(phone.notifier.pending.slice(0, 2).map(({ fireAt }) => fireAt)).toEqual([
      '2027-03-13T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
    ]);
  });

  test.each([
    ['2027-03-14', ['01:30-05:00', '03:30-04:00']],
    ['2027-11-07', ['01:30-04:00', '02:30-05:00']],
  ])('at 01:30 and 02:30 each fire once on %s', async (date, expectedTimes) => {
    const phone = await openPhoneWithMedicine(
      { times: ['01:30', '02:30'], startDate: date },
      { localTime: `${date}T00:00` },
    );

    for (let count = 0; count < 12; count++) {
      phone.services.clock.advanceMinutes(20);
      phone.notifier.fireDue();
      await phone.restart();
    }

    expect(describeDosesOn(phone, date)).toEqual(['01:30 pending', '02:30 pending']);
    expect(phone.notifier.deliveries.map(({ fireAt }) => new Date(fireAt))).toEqual(
      expectedTimes.map(time => new Date(`${date}T${time}`)),
    );
  });
});

describe('the follow-up reminder', () => {
  const openPhone = () => openPhoneWithMedicine({}, { settings: { followUpMinutes: 30 } });

  test('is planned for the next 24 hours only', async () => {
    expect(listPendingTimes(await openPhone()).slice(0, 6)).toEqual([
      '2027-03-01T08:00',
      '2027-03-01T08:30',
      '2027-03-01T20:00',
      '2027-03-01T20:30',
      '2027-03-02T08:00',
      '2027-03-02T20:00',
    ]);
  });

  test('fires once', async () => {
    const phone = await openPhone();

    for (const time of ['08:00', '08:30', '09:00', '12:00']) {
      await openAppAt(phone, `2027-03-01T${time}`);
    }

    expect(listDeliveries(phone, MORNING_DOSE_ID)).toHaveLength(2);
  });

  test('is cancelled by an answer', async () => {
    const phone = await openPhone();
    phone.advanceTo('2027-03-01T08:05');

    await phone.run(answerDose(MORNING_DOSE_ID, 'skipped'));

    expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual([]);
  });

  test('is replaced by a snooze, also after the snooze has fired', async () => {
    const phone = await openPhone();
    phone.advanceTo('2027-03-01T08:00');
    await pressButton(phone, MORNING_DOSE_ID, 'snooze');

    await openAppAt(phone, '2027-03-01T08:15');
    await openAppAt(phone, '2027-03-01T09:00');

    expect(listLocalFireTimes(phone, phone.notifier.deliveries)).toEqual([
      '2027-03-01T08:00',
      '2027-03-01T08:10',
    ]);
  });
});

describe('event reminders', () => {
  const WEEKLY_EVENT = buildEvent({ recurrence: buildRecurrence() });
  const FOUR_WEEKS = buildEvent({ recurrence: buildRecurrence({ endType: 'count', count: 4 }) });
  const LAST_THREE_REMINDERS = ['2027-03-09T16:30', '2027-03-16T16:30', '2027-03-23T16:30'];

  const getKey = (occurrenceDate: string) => ({ eventId: WEEKLY_EVENT.id, occurrenceDate });

  test.each([
    [
      'count from 09:00 for an all-day event',
      { allDay: true, start: '2027-03-05T00:00', end: '2027-03-06T00:00', reminderOffsets: [60] },
      ['2027-03-05T08:00'],
    ],
    [
      'keep the time of "1 day before" across daylight saving',
      { start: '2027-03-14T10:00', end: '2027-03-14T11:00', reminderOffsets: [1440] },
      ['2027-03-13T10:00'],
    ],
    ['leave out an offset that has passed', { reminderOffsets: [2880, 0] }, ['2027-03-02T17:00']],
    [
      'reach an event years away',
      { start: '2031-06-01T10:00', end: '2031-06-01T11:00' },
      ['2031-06-01T09:30'],
    ],
    ['do not exist for a cancelled event', { status: 'cancelled' }, []],
  ])('%s', async (_name, fields, expected) => {
    const phone = await openTestPhone({ events: [buildEvent(fields)] });

    expect(listPendingTimes(phone)).toEqual(expected);
  });

  test('exist for the one occurrence that has any', async () => {
    const phone = await openTestPhone({ events: [{ ...FOUR_WEEKS, reminderOffsets: [] }] });

    await phone.run(updateEvent(getKey('2027-03-02'), 'this', buildEvent()));

    expect(listPendingTimes(phone)).toEqual(['2027-03-02T16:30']);
  });

  test('end where "this and following" is deleted', async () => {
    const phone = await openTestPhone({ events: [WEEKLY_EVENT] });

    await phone.run(deleteEvent(getKey('2027-03-16'), 'following'));

    expect(listPendingTimes(phone)).toEqual(['2027-03-02T16:30', '2027-03-09T16:30']);
  });

  test('continue after one occurrence is deleted', async () => {
    const phone = await openTestPhone({ events: [FOUR_WEEKS] });

    await phone.run(deleteEvent(getKey('2027-03-02'), 'this'));

    expect(listPendingTimes(phone)).toEqual(LAST_THREE_REMINDERS);
  });

  test('continue after Mark done on a reminder, which writes an exception', async () => {
    const phone = await openTestPhone({ events: [FOUR_WEEKS] });
    const [{ refId }] = phone.advanceTo('2027-03-02T16:30');

    await pressButton(phone, refId, 'markDone');

    expect(listPendingTimes(phone)).toEqual(LAST_THREE_REMINDERS);
    expect(phone.state).toMatchObject({
      events: [{ status: 'scheduled' }],
      eventExceptions: [{ occurrenceDate: '2027-03-02', override: { status: 'done' } }],
    });
  });
});

describe('the budget', () => {
  const NOTICE_TITLE = 'Open Kinday to keep reminders coming';

  test('of 100 reminders holds the 60 earliest, a snooze included, and then a notice', async () => {
    const phone = await openPhoneWithMedicine({ endDate: '2027-04-19' });
    await openAppAt(phone, '2027-03-01T08:00');

    await pressButton(phone, MORNING_DOSE_ID, 'snooze');

    const times = listPendingTimes(phone, MEDICINE_ID);
    expect([times.length, times[0], times[59]]).toEqual([
      60,
      '2027-03-01T08:10',
      '2027-03-30T20:00',
    ]);
    expect(phone.notifier.pending.slice(60)).toMatchObject([{ title: NOTICE_TITLE }]);
  });

  test('adds no notice to exactly 60 reminders', async () => {
    const phone = await openPhoneWithMedicine({ endDate: '2027-03-30' });

    expect(phone.notifier.pending.map(({ kind }) => kind)).toEqual(Array(60).fill('dose'));
  });

  test('is topped up when Android reports a delivery', async () => {
    const phone = await openPhoneWithMedicine();
    phone.advanceTo('2027-03-01T08:00');
    phone.terminate();

    await phone.notifier.reportDelivery();

    expect(listPendingTimes(phone, MEDICINE_ID).at(-1)).toBe('2027-03-31T08:00');
  });

  test('removes its displayed notice once the app has run', async () => {
    const phone = await openPhoneWithMedicine();

    await openAppAt(phone, '2027-04-05T07:00');

    expect(phone.notifier.displayed.map(({ title }) => title)).not.toContain(NOTICE_TITLE);
  });
});

test('the last dose of a course raises no low-stock alert', async () => {
  const course = { times: ['08:00'], endDate: '2027-03-01', stock: 1, lowStockThreshold: 0 };
  const phone = await openPhoneWithMedicine(course);

  await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

  expect(phone.notifier.deliveries).toEqual([]);
});
