import {
  describeDosesOn,
  getStock,
  getTestDoseId,
  listDoses,
  MEDICINE_ID,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { updateMedicine } from '../medicines/medicineThunks';
import { correctDose } from './correctDose';
import { logAsNeededDose, undoDose } from './doseThunks';

type Limits = { minimumIntervalHours?: number; dailyMaximumCount?: number };

const logDose = (takenAt: string, isConfirmed = false) =>
  logAsNeededDose(MEDICINE_ID, { amount: 2.5, takenAt }, { isConfirmed });

/** The time is 12:00 on 2 March, and the stock before `takenTimes` is 10. */
const openPhone = async (limits: Limits, takenTimes: string[]) => {
  const schedule = { minimumIntervalHours: null, dailyMaximumCount: null, ...limits };
  const phone = await openPhoneWithMedicine(
    { schedule: { type: 'asNeeded', ...schedule }, times: [] },
    { localTime: '2027-03-02T12:00' },
  );
  for (const takenAt of takenTimes) {
    await phone.run(logDose(takenAt, true));
  }
  return phone;
};

test('a logged dose deducts the amount that was entered', async () => {
  expect(getStock(await openPhone({}, ['2027-03-02T11:00']))).toBe(7.5);
});

test('an as-needed medicine has no reminders', async () => {
  const phone = await openPhone({}, ['2027-03-02T11:00']);

  expect(phone.notifier.pending).toEqual([]);
});

test('a double tap logs one dose', async () => {
  const phone = await openPhone({}, ['2027-03-02T12:00', '2027-03-02T12:00']);

  expect(getStock(phone)).toBe(7.5);
});

test('a paused medicine refuses a dose', async () => {
  const phone = await openPhone({}, []);
  await phone.run(updateMedicine(MEDICINE_ID, { status: 'paused' }));

  const result = await phone.run(logDose('2027-03-02T12:00'));

  expect(result).toEqual({ isOk: false, failure: 'medicinePaused' });
});

test('Undo removes the dose and restores the stock', async () => {
  const phone = await openPhone({}, ['2027-03-02T12:00']);

  await phone.run(undoDose(phone.state.toasts[0].undo!));

  expect([listDoses(phone), getStock(phone)]).toEqual([[], 10]);
});

test('a corrected time moves the dose, to another month too, without a second deduction', async () => {
  const phone = await openPhone({}, ['2027-03-02T11:00']);
  const correction = { state: 'taken', actedAt: '2027-02-28T23:00' } as const;

  await phone.run(correctDose(getTestDoseId('2027-03-02T11:00'), correction));

  expect(listDoses(phone)).toMatchObject([{ scheduledAt: '2027-02-28T23:00' }]);
  expect(getStock(phone)).toBe(7.5);
});

describe('a dose at 11:00', () => {
  const INTERVAL = { minimumIntervalHours: 4 };
  const MAXIMUM = { dailyMaximumCount: 2 };

  test.each([
    ['within the minimum interval', INTERVAL, ['2027-03-02T07:01'], '2027-03-02T11:01'],
    ['shortly before a later dose', INTERVAL, ['2027-03-02T11:30'], '2027-03-02T15:30'],
    [
      'over the maximum for 24 hours',
      MAXIMUM,
      ['2027-03-01T13:00', '2027-03-01T23:00'],
      '2027-03-02T13:00',
    ],
  ])('asks first when it is %s', async (_name, limits, takenTimes, nextAllowedAt) => {
    const phone = await openPhone(limits, takenTimes);

    const result = await phone.run(logDose('2027-03-02T11:00'));

    const nextAllowedAtMs = Date.parse(`${nextAllowedAt}-05:00`);
    expect(result).toMatchObject({ value: { nextAllowedAtMs } });
    expect(listDoses(phone)).toHaveLength(takenTimes.length);
  });

  test.each([
    ['no limit is entered', {}, ['2027-03-02T10:59']],
    ['the minimum interval has just passed', INTERVAL, ['2027-03-02T07:00']],
    ['an earlier dose is 24 hours old', MAXIMUM, ['2027-03-01T11:00', '2027-03-01T23:00']],
  ])('is logged at once when %s', async (_name, limits, takenTimes) => {
    const phone = await openPhone(limits, takenTimes);

    await phone.run(logDose('2027-03-02T11:00'));

    expect(describeDosesOn(phone, '2027-03-02')).toContain('11:00 taken');
  });

  test('is logged despite a limit once the user confirms', async () => {
    const phone = await openPhone(INTERVAL, ['2027-03-02T10:00']);

    await phone.run(logDose('2027-03-02T11:00', true));

    expect(describeDosesOn(phone, '2027-03-02')).toEqual(['10:00 taken', '11:00 taken']);
  });
});

test('logs a dose whose wall-clock minute occurs again after travel west', async () => {
  const phone = await openPhone({}, ['2027-03-02T12:00']);
  phone.services.clock.timeZone = 'America/Los_Angeles';
  phone.advanceTo('2027-03-02T12:00');

  await phone.run(logDose('2027-03-02T12:00'));

  expect(getStock(phone)).toBe(5);
});
