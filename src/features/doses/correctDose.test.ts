import {
  findDose,
  getStock,
  listPendingTimes,
  MEDICINE_ID,
  MORNING_DOSE_ID,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { buildDose, buildMedicine, MAYA, SAM } from '../../../test/fixtures/records';
import type { PhoneOptions } from '../../../test/fixtures/TestPhone';
import { updateMedicine } from '../medicines/medicineThunks';
import { correctDose } from './correctDose';
import type { DoseCorrection, DoseLog } from './doseLogSchema';
import { answerDose } from './doseThunks';

const TAKEN_BY_MAYA = {
  state: 'taken',
  actedAt: '2027-03-01T13:00:00.000Z',
  actedByMemberId: MAYA.id,
  stockDeducted: 1,
} as const;

const openPhoneWithDose = (fields: Partial<DoseLog>, options?: PhoneOptions) =>
  openPhoneWithMedicine(
    {},
    {
      localTime: '2027-03-03T07:00',
      doseLogs: [buildDose(buildMedicine(), '2027-03-01T08:00', fields)],
      ...options,
    },
  );

const correctMorningDose = (state: DoseCorrection['state'], actedAt = '2027-03-01T09:15') =>
  correctDose(MORNING_DOSE_ID, { state, actedAt });

test.each([
  ['missed', 'taken', 9, { state: 'missed' }],
  ['missed', 'skipped', 10, { state: 'missed' }],
  ['taken', 'skipped', 11, TAKEN_BY_MAYA],
  ['taken', 'missed', 11, TAKEN_BY_MAYA],
  ['taken', 'taken', 10, TAKEN_BY_MAYA],
  ['partly deducted', 'skipped', 10.25, { ...TAKEN_BY_MAYA, stockDeducted: 0.25 }],
] as const)('%s to %s moves a stock of 10 to %d', async (_name, state, expected, fields) => {
  const phone = await openPhoneWithDose(fields);

  await phone.run(correctMorningDose(state));

  expect([findDose(phone, MORNING_DOSE_ID)?.state, getStock(phone)]).toEqual([state, expected]);
});

test('deducts the amount that applied at the time', async () => {
  const phone = await openPhoneWithDose({ state: 'missed' });
  await phone.run(updateMedicine(MEDICINE_ID, { doseAmount: 3 }));

  await phone.run(correctMorningDose('taken'));

  expect(getStock(phone)).toBe(9);
});

test('a new time keeps who gave the dose', async () => {
  const phone = await openPhoneWithDose(TAKEN_BY_MAYA);

  await phone.run(correctMorningDose('taken'));

  expect(findDose(phone, MORNING_DOSE_ID)).toMatchObject({
    actedAt: '2027-03-01T14:15:00.000Z',
    actedByMemberId: MAYA.id,
  });
});

test('a new state records the parent', async () => {
  const phone = await openPhoneWithDose(TAKEN_BY_MAYA);

  await phone.run(correctMorningDose('skipped'));

  expect(findDose(phone, MORNING_DOSE_ID)?.actedByMemberId).toBe(SAM.id);
});

test('clearing a dose that was logged early brings back its reminder', async () => {
  const phone = await openPhoneWithMedicine();
  await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

  await phone.run(correctMorningDose('missed'));

  expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual(['2027-03-01T08:00']);
});

test('refuses a time in the future', async () => {
  const phone = await openPhoneWithDose({ state: 'missed' });

  const result = await phone.run(correctMorningDose('taken', '2027-03-03T07:01'));

  expect(result).toEqual({ isOk: false, failure: 'timeInFuture' });
});

test('refuses a child, even for their own dose', async () => {
  const phone = await openPhoneWithDose(TAKEN_BY_MAYA, { settings: { activeMemberId: MAYA.id } });

  const result = await phone.run(correctMorningDose('skipped'));

  expect(result).toEqual({ isOk: false, failure: 'notPermitted' });
});
