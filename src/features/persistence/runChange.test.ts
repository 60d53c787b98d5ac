import {
  EVENING_DOSE_ID,
  findDose,
  getStock,
  listPendingTimes,
  MEDICINE_ID,
  MORNING_DOSE_ID,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { buildEvent } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { answerDose } from '../doses/doseThunks';
import { createEvent } from '../events/eventThunks';
import { adjustStock, updateMedicine } from '../medicines/medicineThunks';
import { refreshStore, runChange } from './runChange';

describe('a saved change', () => {
  test('writes the collections that it touches, and no others, in one call', async () => {
    const phone = await openPhoneWithMedicine();
    const setMany = jest.spyOn(phone.services.storage, 'setMany');

    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    const keys = Object.keys(setMany.mock.calls[0][0]);
    expect(keys.sort()).toEqual(['doseLogs/2027-03', 'index', 'medicines']);
  });

  test('survives a restart', async () => {
    const phone = await openPhoneWithMedicine();

    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));
    await phone.restart();

    expect([findDose(phone, MORNING_DOSE_ID)?.state, getStock(phone)]).toEqual(['taken', 9]);
  });
});

test('a refresh that changes nothing writes nothing', async () => {
  const phone = await openPhoneWithMedicine();
  const setMany = jest.spyOn(phone.services.storage, 'setMany');

  await phone.open();

  expect(setMany).not.toHaveBeenCalled();
});

describe('a rejected write', () => {
  const openFailingPhone = async () => {
    const phone = await openPhoneWithMedicine();
    phone.services.storage.shouldRejectWrites = true;
    return phone;
  };

  test('rolls back every collection', async () => {
    const phone = await openFailingPhone();

    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    expect([findDose(phone, MORNING_DOSE_ID)?.state, getStock(phone)]).toEqual(['pending', 10]);
  });

  test('shows only the error toast', async () => {
    const phone = await openFailingPhone();

    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    expect(phone.state.toasts).toMatchObject([
      { tone: 'error', message: 'That wasn’t saved. Please try again.' },
    ]);
  });

  test('leaves the reminders in place', async () => {
    const phone = await openFailingPhone();

    await phone.run(updateMedicine(MEDICINE_ID, { status: 'paused' }));

    expect(listPendingTimes(phone, MORNING_DOSE_ID)).toEqual(['2027-03-01T08:00']);
  });
});

describe('changes that start together', () => {
  test('each see the result of the one before', async () => {
    const phone = await openPhoneWithMedicine();

    await Promise.all([
      phone.run(answerDose(MORNING_DOSE_ID, 'taken')),
      phone.run(adjustStock(MEDICINE_ID, 5)),
      phone.run(answerDose(MORNING_DOSE_ID, 'taken')),
    ]);

    expect(getStock(phone)).toBe(14);
  });

  test('are not undone by the rollback of another', async () => {
    const phone = await openPhoneWithMedicine();
    jest.spyOn(phone.services.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

    await Promise.all([
      phone.run(adjustStock(MEDICINE_ID, 5)),
      phone.run(answerDose(EVENING_DOSE_ID, 'taken')),
    ]);
    await phone.restart();

    expect(getStock(phone)).toBe(9);
  });
});

test('an unexpected error does not block later changes', async () => {
  const phone = await openTestPhone();
  const change = runChange(() => Promise.reject(new TypeError('Unexpected')));
  await expect(phone.run(change)).rejects.toThrow(TypeError);

  expect(await phone.run(refreshStore())).toMatchObject({ isOk: true });
});

test.each([
  ['ASCII', 'x', 900],
  ['three-byte', '薬', 340],
])('a collection over 2 MB of %s text is refused', async (_name, character, eventCount) => {
  const notes = character.repeat(2000);
  const phone = await openTestPhone({
    events: Array.from({ length: eventCount }, (_, index) =>
      buildEvent({ id: `event${index}`, notes, reminderOffsets: [] }),
    ),
  });

  const result = await phone.run(createEvent(buildEvent()));

  expect(result).toEqual({ isOk: false, failure: 'storageFull' });
  expect(phone.state.events).toHaveLength(eventCount);
});
