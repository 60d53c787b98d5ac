import {
  getStock,
  listDeliveries,
  listPendingTimes,
  MEDICINE_ID,
  MORNING_DOSE_ID,
  openAppAt,
  openPhoneWithMedicine,
  pressButton,
} from '../../../test/fixtures/phoneQueries';
import { buildEvent, buildMedicine, LEO } from '../../../test/fixtures/records';
import { openTestPhone, type PhoneOptions } from '../../../test/fixtures/TestPhone';
import { answerDose } from '../doses/doseThunks';
import { updateMedicine } from '../medicines/medicineThunks';
import { updateFamilyPreferences } from '../settings/settingsThunks';

/** Snoozes the 08:00 reminder at 08:01. */
const snoozeMorningDose = async (options?: PhoneOptions) => {
  const phone = await openPhoneWithMedicine({}, options);
  phone.advanceTo('2027-03-01T08:01');
  await pressButton(phone, MORNING_DOSE_ID, 'snooze');
  return phone;
};

test('repeats the same reminder after the snooze length', async () => {
  const phone = await snoozeMorningDose({ settings: { snoozeMinutes: 15 } });
  const { title, body, actions } = phone.notifier.deliveries[0];

  expect(phone.notifier.pending[0]).toMatchObject({
    title,
    body,
    actions,
    fireAt: '2027-03-01T13:16:00.000Z',
  });
});

test('survives a force stop', async () => {
  const phone = await snoozeMorningDose();
  phone.notifier.pending = [];

  await phone.restart();

  expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual(['2027-03-01T08:11']);
});

test('keeps its instant in another time zone', async () => {
  const phone = await snoozeMorningDose();
  phone.services.clock.timeZone = 'America/Chicago';

  await phone.open();

  expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual(['2027-03-01T07:11']);
});

test('is allowed for a sibling', async () => {
  const phone = await snoozeMorningDose({ settings: { activeMemberId: LEO.id } });

  expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual(['2027-03-01T08:11']);
});

test('is replaced by a later press, even one with a shorter length', async () => {
  const phone = await snoozeMorningDose({ settings: { snoozeMinutes: 30 } });
  await phone.run(updateFamilyPreferences({ snoozeMinutes: 5 }));

  await pressButton(phone, MORNING_DOSE_ID, 'snooze');

  expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual(['2027-03-01T08:06']);
});

test('does not return days after it was replaced', async () => {
  const phone = await openTestPhone({ events: [buildEvent()] });
  const [{ refId }] = phone.advanceTo('2027-03-02T16:30');
  await pressButton(phone, refId, 'snooze');
  phone.advanceTo('2027-03-02T16:31');
  await pressButton(phone, refId, 'snooze');

  for (const localTime of ['2027-03-02T16:32', '2027-03-05T09:00', '2027-03-05T09:01']) {
    await openAppAt(phone, localTime);
  }

  expect(listDeliveries(phone, refId)).toHaveLength(2);
});

test('is cancelled by a pause, and stays so after a restart', async () => {
  const phone = await snoozeMorningDose();
  phone.advanceTo('2027-03-01T08:05');

  await phone.run(updateMedicine(MEDICINE_ID, { status: 'paused' }));
  await phone.restart();

  expect(phone.notifier.pending).toEqual([]);
});

test('does nothing for a dose that is already taken', async () => {
  const phone = await openPhoneWithMedicine();
  phone.advanceTo('2027-03-01T08:00');
  await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

  await pressButton(phone, MORNING_DOSE_ID, 'snooze');

  expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual([]);
});

describe('with two medicines snoozed to 08:10, and the first taken in the app at 08:04', () => {
  const OTHER_DOSE_ID = 'iron@2027-03-01T08:00';

  const takeFirstMedicine = async () => {
    const medicines = [buildMedicine(), buildMedicine({ id: 'iron' })];
    const phone = await openPhoneWithMedicine({}, { medicines });
    phone.advanceTo('2027-03-01T08:00');
    await pressButton(phone, MORNING_DOSE_ID, 'snooze');
    await pressButton(phone, OTHER_DOSE_ID, 'snooze');
    phone.advanceTo('2027-03-01T08:04');
    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));
    return phone;
  };

  test('only the second fires', async () => {
    const phone = await takeFirstMedicine();

    expect(phone.advanceTo('2027-03-01T08:10')).toMatchObject([{ refId: OTHER_DOSE_ID }]);
  });

  test('a late Take on the old notification deducts nothing more', async () => {
    const phone = await takeFirstMedicine();

    await pressButton(phone, MORNING_DOSE_ID, 'take');

    expect(getStock(phone)).toBe(9);
  });
});
