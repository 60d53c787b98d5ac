import {
  EVENING_DOSE_ID,
  findDose,
  listDeliveries,
  listPendingTimes,
  MORNING_DOSE_ID,
  openAppAt,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import type { TestPhone } from '../../../test/fixtures/TestPhone';
import { answerDose } from '../doses/doseThunks';

describe('travel', () => {
  const arriveIn = (phone: TestPhone, timeZone: string) => {
    phone.services.clock.timeZone = timeZone;
    return phone.open();
  };

  test.each([
    ['Europe/London', '2027-03-01T20:00:00.000Z'],
    ['America/Los_Angeles', '2027-03-02T04:00:00.000Z'],
  ])('to %s keeps a dose at 20:00 local time', async (timeZone, expected) => {
    const phone = await openPhoneWithMedicine({ times: ['20:00'] });

    await arriveIn(phone, timeZone);

    expect(phone.notifier.pending[0]).toMatchObject({ refId: EVENING_DOSE_ID, fireAt: expected });
  });

  test('east reminds at once, and once only, of a dose that was jumped over', async () => {
    const phone = await openPhoneWithMedicine({}, { settings: { followUpMinutes: 30 } });

    await arriveIn(phone, 'Europe/London');
    phone.notifier.displayed = [];
    await phone.restart();

    expect(phone.notifier.deliveries).toMatchObject([{ refId: MORNING_DOSE_ID }]);
  });

  test('east does not repeat a reminder that iOS fired at its wall-clock time', async () => {
    const phone = await openPhoneWithMedicine();
    phone.notifier.fire(phone.notifier.pending[0].localId);

    await arriveIn(phone, 'Europe/London');

    expect(phone.notifier.deliveries).toHaveLength(1);
  });

  test('west does not repeat a reminder that was delivered', async () => {
    const phone = await openPhoneWithMedicine();
    phone.advanceTo('2027-03-01T08:30');

    await arriveIn(phone, 'America/Los_Angeles');

    expect(listPendingTimes(phone)[0]).toBe('2027-03-01T20:00');
  });

  test('west across the date line offers no dose twice', async () => {
    const phone = await openPhoneWithMedicine({}, { timeZone: 'Asia/Tokyo' });
    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    await arriveIn(phone, 'Pacific/Honolulu');
    await openAppAt(phone, '2027-03-01T09:00');

    expect(listDeliveries(phone, MORNING_DOSE_ID)).toEqual([]);
    expect(findDose(phone, MORNING_DOSE_ID)?.state).toBe('taken');
  });
});

test('reminders that fired while the clock was wrongly ahead are set again', async () => {
  const phone = await openPhoneWithMedicine();
  await openAppAt(phone, '2027-03-02T09:00');

  await openAppAt(phone, '2027-03-01T07:05');

  expect(listPendingTimes(phone).slice(0, 3)).toEqual([
    '2027-03-01T08:00',
    '2027-03-01T20:00',
    '2027-03-02T08:00',
  ]);
});

test('a reminder that fired while the clock was wrongly ahead leaves the tray', async () => {
  const phone = await openPhoneWithMedicine();
  await openAppAt(phone, '2027-03-01T09:00');
  phone.notifier.shouldRejectScheduling = true;

  await openAppAt(phone, '2027-03-01T07:05');

  expect(phone.notifier.displayed).toEqual([]);
});
