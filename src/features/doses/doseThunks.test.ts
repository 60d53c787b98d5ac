import {
  describeDosesOn,
  EVENING_DOSE_ID,
  findDose,
  getStock,
  getTestDoseId,
  listDoses,
  listPendingTimes,
  MEDICINE_ID,
  MORNING_DOSE_ID,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { LEO, MAYA, SAM } from '../../../test/fixtures/records';
import type { TestPhone } from '../../../test/fixtures/TestPhone';
import { updateMedicine } from '../medicines/medicineThunks';
import { answerDose, undoDose } from './doseThunks';

const takeMorningDose = (phone: TestPhone) => phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

const getUndo = (phone: TestPhone) => phone.state.toasts.find(({ undo }) => undo)!.undo!;

describe('Take', () => {
  test('records when, by whom and how much', async () => {
    const phone = await openPhoneWithMedicine({}, { localTime: '2027-03-01T08:04' });

    await takeMorningDose(phone);

    expect(findDose(phone, MORNING_DOSE_ID)).toMatchObject({
      state: 'taken',
      actedAt: '2027-03-01T13:04:00.000Z',
      actedByMemberId: SAM.id,
      amount: 1,
    });
  });

  test.each([
    [10, 1, 9],
    [0.3, 0.1, 0.2],
    [1, 2, 0],
    [0, 1, 0],
  ])('turns a stock of %d with a dose of %d into %d', async (stock, doseAmount, expected) => {
    const phone = await openPhoneWithMedicine({ stock, doseAmount });

    await takeMorningDose(phone);

    expect([findDose(phone, MORNING_DOSE_ID)?.state, getStock(phone)]).toEqual(['taken', expected]);
  });

  test('deducts once when it is repeated', async () => {
    const phone = await openPhoneWithMedicine();

    await takeMorningDose(phone);
    await takeMorningDose(phone);

    expect(getStock(phone)).toBe(9);
  });

  test('after midnight belongs to the day of the dose', async () => {
    const phone = await openPhoneWithMedicine({ times: ['22:30'] });
    phone.advanceTo('2027-03-03T00:20');

    await phone.run(answerDose(getTestDoseId('2027-03-02T22:30'), 'taken'));

    expect(describeDosesOn(phone, '2027-03-02')).toEqual(['22:30 taken']);
    expect(describeDosesOn(phone, '2027-03-03')).toEqual(['22:30 pending']);
    expect(listPendingTimes(phone)[0]).toBe('2027-03-03T22:30');
  });

  test.each([
    ['2027-03-02T07:59', { isOk: true, value: null }],
    ['2027-03-02T08:00', { isOk: false, failure: 'doseExpired' }],
  ])('of a missed dose lasts until the next is due: %s', async (localTime, expected) => {
    const phone = await openPhoneWithMedicine({ times: ['08:00'] });
    phone.advanceTo(localTime);

    expect(await takeMorningDose(phone)).toEqual(expected);
  });

  test.each([
    ['their own', MAYA, { isOk: true, value: null }],
    ['a sibling’s', LEO, { isOk: false, failure: 'notPermitted' }],
  ])('by a child, of %s dose', async (_name, child, expected) => {
    const phone = await openPhoneWithMedicine({}, { settings: { activeMemberId: child.id } });

    expect(await takeMorningDose(phone)).toEqual(expected);
  });
});

describe('Skip', () => {
  test('leaves the stock', async () => {
    const phone = await openPhoneWithMedicine();

    await phone.run(answerDose(MORNING_DOSE_ID, 'skipped'));

    expect([findDose(phone, MORNING_DOSE_ID)?.state, getStock(phone)]).toEqual(['skipped', 10]);
  });

  test('does not overwrite a taken dose', async () => {
    const phone = await openPhoneWithMedicine();
    await takeMorningDose(phone);

    const result = await phone.run(answerDose(MORNING_DOSE_ID, 'skipped'));

    expect(result).toEqual({ isOk: false, failure: 'doseAlreadyLogged' });
  });
});

describe('Undo', () => {
  test.each([10, 1])('of a dose of 2 returns a stock of %d exactly', async stock => {
    const phone = await openPhoneWithMedicine({ stock, doseAmount: 2 });
    await takeMorningDose(phone);

    await phone.run(undoDose(getUndo(phone)));

    expect([findDose(phone, MORNING_DOSE_ID)?.state, getStock(phone)]).toEqual(['pending', stock]);
  });

  test('restores the stock once when it is repeated', async () => {
    const phone = await openPhoneWithMedicine();
    await takeMorningDose(phone);

    await phone.run(undoDose(getUndo(phone)));
    await phone.run(undoDose(getUndo(phone)));

    expect(getStock(phone)).toBe(10);
  });

  test('brings back the reminder', async () => {
    const phone = await openPhoneWithMedicine();
    await takeMorningDose(phone);

    await phone.run(undoDose(getUndo(phone)));

    expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual(['2027-03-01T08:00']);
  });

  test.each([
    [10_000, 'pending'],
    [10_001, 'taken'],
  ])('after %i ms leaves the dose %s', async (elapsedMs, expected) => {
    const phone = await openPhoneWithMedicine();
    await takeMorningDose(phone);
    phone.services.clock.currentTimeMs += elapsedMs;

    await phone.run(undoDose(getUndo(phone)));

    expect(findDose(phone, MORNING_DOSE_ID)?.state).toBe(expected);
  });

  test('after a pause leaves no pending dose', async () => {
    const phone = await openPhoneWithMedicine();
    await takeMorningDose(phone);
    await phone.run(updateMedicine(MEDICINE_ID, { status: 'paused' }));

    await phone.run(undoDose(getUndo(phone)));

    expect(listDoses(phone)).toEqual([]);
  });
});

describe('the double-dose check, for doses 12 hours apart', () => {
  const takeLateMorningDose = async (nextLocalTime: string) => {
    const phone = await openPhoneWithMedicine({}, { localTime: '2027-03-01T15:00' });
    await takeMorningDose(phone);
    phone.advanceTo(nextLocalTime);
    return phone;
  };

  test('asks within 6 hours, naming when and by whom, and logs nothing yet', async () => {
    const phone = await takeLateMorningDose('2027-03-01T20:59');

    const result = await phone.run(answerDose(EVENING_DOSE_ID, 'taken'));

    expect(result).toMatchObject({
      value: { takenAtMs: Date.parse('2027-03-01T20:00Z'), dose: { actedByMemberId: SAM.id } },
    });
    expect(getStock(phone)).toBe(9);
  });

  test.each([
    ['after 6 hours', '2027-03-01T21:00', 'taken', false],
    ['once the user has confirmed', '2027-03-01T20:00', 'taken', true],
    ['for Skip', '2027-03-01T20:00', 'skipped', false],
  ] as const)('does not ask %s', async (_name, localTime, state, isConfirmed) => {
    const phone = await takeLateMorningDose(localTime);

    await phone.run(answerDose(EVENING_DOSE_ID, state, { isConfirmed }));

    expect(findDose(phone, EVENING_DOSE_ID)?.state).toBe(state);
  });
});
