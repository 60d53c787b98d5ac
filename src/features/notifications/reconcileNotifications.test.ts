import {
  findDose,
  getTestDoseId,
  listDeliveries,
  listPendingTimes,
  MEDICINE_ID,
  MORNING_DOSE_ID,
  openAppAt,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { buildEvent, buildMedicine } from '../../../test/fixtures/records';
import { openTestPhone, TestPhone } from '../../../test/fixtures/TestPhone';
import { answerDose } from '../doses/doseThunks';
import { updateEvent } from '../events/eventThunks';
import { updateMedicine } from '../medicines/medicineThunks';

const spyOnSchedule = (phone: TestPhone) => jest.spyOn(phone.notifier, 'schedule');

describe('scheduling', () => {
  test('makes no call when nothing has changed', async () => {
    const phone = await openPhoneWithMedicine();
    const calls = [spyOnSchedule(phone), jest.spyOn(phone.notifier, 'cancel')];

    await openAppAt(phone, '2027-03-01T07:30');

    expect(calls.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });

  test('does not repeat a reminder that was displayed a second before its time', async () => {
    const phone = await openPhoneWithMedicine();
    const [{ localId, fireAt }] = phone.notifier.pending;
    phone.services.clock.currentTimeMs = Date.parse(fireAt) - 1000;
    phone.notifier.fire(localId);

    await phone.open();

    expect(phone.notifier.pending).not.toContainEqual(expect.objectContaining({ localId }));
  });

  test('recreates every trigger on a cold start, although the system lists them', async () => {
    const phone = await openPhoneWithMedicine();
    const schedule = spyOnSchedule(phone);

    await phone.restart();

    expect(schedule).toHaveBeenCalledTimes(61);
  });

  test('recreates every trigger when exact alarms are allowed or denied', async () => {
    const phone = await openPhoneWithMedicine();
    const schedule = spyOnSchedule(phone);
    phone.notifier.status.isExactAlarmDenied = true;

    await phone.open();

    expect(schedule).toHaveBeenCalledTimes(61);
  });

  test('restores 20 reminders, once each, that a force stop removed', async () => {
    const phone = await openPhoneWithMedicine({ times: ['08:00'], endDate: '2027-03-21' });
    phone.notifier.pending = [];
    const schedule = spyOnSchedule(phone);
    phone.terminate();

    await openAppAt(phone, '2027-03-01T09:00');

    expect([schedule.mock.calls.length, phone.notifier.pending.length]).toEqual([20, 20]);
    expect(findDose(phone, MORNING_DOSE_ID)?.state).toBe('pending');
  });

  test('cancels a reminder that the stored list does not know', async () => {
    const phone = await openPhoneWithMedicine({ endDate: '2027-03-01' });
    phone.services.storage.values.set('scheduledNotifications', '!');
    phone.terminate();

    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    expect(listPendingTimes(phone)).toEqual(['2027-03-01T20:00']);
  });
});

describe('a failure', () => {
  test('to schedule one reminder does not stop the others', async () => {
    const phone = new TestPhone({ medicines: [buildMedicine()] });
    spyOnSchedule(phone).mockRejectedValueOnce(new Error('Scheduling rejected'));

    await phone.open();

    expect(phone.notifier.pending).toHaveLength(60);
    expect(phone.state.reminderStatus.hasFailure).toBe(true);
  });

  test('to schedule is retried, and a reminder that it held up is displayed late', async () => {
    const phone = new TestPhone({ medicines: [buildMedicine()] });
    phone.notifier.shouldRejectScheduling = true;
    await phone.open();
    phone.notifier.shouldRejectScheduling = false;

    await openAppAt(phone, '2027-03-01T09:00');

    expect(listDeliveries(phone, MORNING_DOSE_ID)).toHaveLength(1);
    expect(listPendingTimes(phone)[0]).toBe('2027-03-01T20:00');
  });

  test('to cancel is retried', async () => {
    const phone = await openPhoneWithMedicine();
    jest.spyOn(phone.notifier, 'cancel').mockRejectedValueOnce(new Error('Cancellation rejected'));
    await phone.run(updateMedicine(MEDICINE_ID, { status: 'paused' }));

    await phone.open();

    expect(phone.notifier.pending).toEqual([]);
  });

  test('to list the pending reminders does not fail the change', async () => {
    const phone = await openPhoneWithMedicine();
    jest.spyOn(phone.notifier, 'listPending').mockRejectedValue(new Error('Listing rejected'));

    const result = await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    expect([result.isOk, phone.state.reminderStatus.hasFailure]).toEqual([true, true]);
  });

  test('to save the list is retried, so that old times do not pass for deliveries', async () => {
    const phone = await openPhoneWithMedicine();
    phone.services.clock.timeZone = 'America/Los_Angeles';
    phone.services.storage.shouldRejectWrites = true;
    await phone.open();
    phone.services.storage.shouldRejectWrites = false;
    await phone.open();
    phone.notifier.pending = [];
    phone.terminate();

    await openAppAt(phone, '2027-03-01T07:00');

    expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual(['2027-03-01T08:00']);
  });

  test('to save a delivery does not let it count against the budget after a restart', async () => {
    const phone = await openPhoneWithMedicine();
    phone.services.clock.timeZone = 'Atlantic/Azores';
    phone.services.storage.shouldRejectWrites = true;
    await phone.open();

    await phone.restart();

    expect(phone.notifier.pending).toHaveLength(61);
  });

  test('to save the generated doses leaves their reminders displayed', async () => {
    const phone = await openPhoneWithMedicine();
    phone.services.storage.shouldRejectWrites = true;

    await openAppAt(phone, '2027-03-04T08:00');

    expect(phone.notifier.displayed.at(-1)?.refId).toBe(getTestDoseId('2027-03-04T08:00'));
  });
});

test('reminders are scheduled once a denied permission is granted', async () => {
  const phone = new TestPhone({ events: [buildEvent()] });
  phone.notifier.status.permission = 'denied';
  await phone.open();

  phone.notifier.status.permission = 'granted';
  await phone.open();

  expect(listPendingTimes(phone)).toEqual(['2027-03-02T16:30']);
});

describe('a reminder that the system is late with', () => {
  const openPhoneWithLateReminder = async () => {
    const phone = await openPhoneWithMedicine();
    phone.services.clock.setLocalTime('2027-03-01T08:10');
    return phone;
  };

  test('stays pending, even on a cold start', async () => {
    const phone = await openPhoneWithLateReminder();

    await phone.restart();

    expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual(['2027-03-01T08:00']);
  });

  test('is displayed at once when its text changes', async () => {
    const phone = await openPhoneWithLateReminder();

    await phone.run(updateMedicine(MEDICINE_ID, { name: 'Zyrtec' }));

    expect(phone.notifier.displayed).toMatchObject([{ title: 'Maya: Zyrtec' }]);
  });

  test('is not lost when it fires between the two listings and its text changes', async () => {
    const phone = await openPhoneWithLateReminder();
    jest.spyOn(phone.notifier, 'listPending').mockResolvedValueOnce(phone.notifier.pending);
    phone.notifier.fireDue();

    await phone.run(updateMedicine(MEDICINE_ID, { name: 'Zyrtec' }));

    expect(phone.notifier.displayed).toMatchObject([{ refId: MORNING_DOSE_ID }]);
  });

  test('is cancelled when its dose is taken', async () => {
    const phone = await openPhoneWithLateReminder();

    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    expect(phone.notifier.fireDue()).toEqual([]);
  });
});

describe('a displayed reminder', () => {
  test('stays while its dose is unanswered', async () => {
    const phone = await openPhoneWithMedicine();

    await openAppAt(phone, '2027-03-01T12:00');

    expect(phone.notifier.displayed).toMatchObject([{ refId: MORNING_DOSE_ID }]);
  });

  test.each([
    ['its dose is taken', answerDose(MORNING_DOSE_ID, 'taken')],
    ['its medicine is paused', updateMedicine(MEDICINE_ID, { status: 'paused' })],
  ])('is removed when %s', async (_name, thunk) => {
    const phone = await openPhoneWithMedicine();
    phone.advanceTo('2027-03-01T08:00');

    await phone.run(thunk);

    expect(phone.notifier.displayed).toEqual([]);
  });

  test('is removed when another dose of its medicine is taken afterwards', async () => {
    const phone = await openPhoneWithMedicine({ times: ['08:00', '14:00'] });
    phone.advanceTo('2027-03-01T14:00');

    await phone.run(answerDose(getTestDoseId('2027-03-01T14:00'), 'taken'));

    expect(phone.notifier.displayed).toEqual([]);
  });

  test('stays when it already mentions the last dose', async () => {
    const phone = await openPhoneWithMedicine();
    phone.advanceTo('2027-03-01T19:00');
    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    await openAppAt(phone, '2027-03-01T20:05');

    expect(phone.notifier.displayed).toMatchObject([
      { body: expect.stringMatching(/^Last taken/) },
    ]);
  });

  test.each([
    ['stays on the day after its event', '2027-03-03T20:00', 1],
    ['is removed two days after its event', '2027-03-04T07:00', 0],
  ])('%s', async (_name, localTime, displayedCount) => {
    const phone = await openTestPhone({ events: [buildEvent()] });

    await openAppAt(phone, localTime);

    expect(phone.notifier.displayed).toHaveLength(displayedCount);
  });

  test('is replaced by a new one when its event moves', async () => {
    const phone = await openTestPhone({ events: [buildEvent()] });
    phone.advanceTo('2027-03-02T16:30');
    const input = buildEvent({ start: '2027-03-02T19:00', end: '2027-03-02T20:00' });

    await phone.run(updateEvent({ eventId: input.id, occurrenceDate: '2027-03-02' }, 'all', input));

    expect([phone.notifier.displayed, listPendingTimes(phone)]).toEqual([[], ['2027-03-02T18:30']]);
  });
});
