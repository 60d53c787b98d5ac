import {
  getStock,
  listPendingTimes,
  MEDICINE_ID,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { buildEvent, buildRecurrence, MAYA } from '../../../test/fixtures/records';
import { setOccurrenceStatus, updateEvent } from '../events/eventThunks';
import { deleteMedicine } from './medicineThunks';
import { savePickup } from './pickupThunks';

const INPUT = { pharmacy: 'Corner Pharmacy', start: '2027-03-02T16:00', quantity: 30 };

/** The stock is 2, which is low. */
const bookPickup = async () => {
  const phone = await openPhoneWithMedicine({ stock: 2 });
  await phone.run(savePickup(MEDICINE_ID, INPUT));
  return { phone, key: { eventId: phone.state.events[0].id, occurrenceDate: '2027-03-02' } };
};

test('a pickup is a pharmacy event that is linked to the medicine', async () => {
  const { phone } = await bookPickup();

  expect(phone.state.events).toMatchObject([
    {
      category: 'pharmacy',
      memberIds: [MAYA.id],
      location: 'Corner Pharmacy',
      medicineId: MEDICINE_ID,
      pickupQty: 30,
    },
  ]);
});

test('a pickup reminds as the pharmacy template says', async () => {
  const { phone, key } = await bookPickup();

  expect(listPendingTimes(phone, key.eventId)).toEqual(['2027-03-02T15:00']);
});

test('changing a pickup keeps its duration', async () => {
  const events = [buildEvent({ medicineId: MEDICINE_ID, pickupQty: 30 })];
  const phone = await openPhoneWithMedicine({}, { events });

  await phone.run(savePickup(MEDICINE_ID, INPUT));

  expect(phone.state.events).toMatchObject([{ start: INPUT.start, end: '2027-03-02T17:00' }]);
});

test('booking again changes the open pickup', async () => {
  const { phone, key } = await bookPickup();

  await phone.run(savePickup(MEDICINE_ID, { ...INPUT, quantity: 60 }));

  expect(phone.state.events).toMatchObject([{ id: key.eventId, pickupQty: 60 }]);
});

test('Mark done adds the quantity once, and ends the low stock', async () => {
  const { phone, key } = await bookPickup();

  await phone.run(setOccurrenceStatus(key, 'done'));
  await phone.run(setOccurrenceStatus(key, 'done'));

  expect(phone.state.medicines).toMatchObject([{ stock: 32, lowStockNotified: false }]);
});

test('reversing Mark done removes the quantity', async () => {
  const { phone, key } = await bookPickup();
  await phone.run(setOccurrenceStatus(key, 'done'));

  await phone.run(setOccurrenceStatus(key, 'scheduled'));

  expect(getStock(phone)).toBe(2);
});

test('a failed write leaves the pickup open and the stock as it was', async () => {
  const { phone, key } = await bookPickup();
  phone.services.storage.shouldRejectWrites = true;

  await phone.run(setOccurrenceStatus(key, 'done'));

  expect([phone.state.events[0].status, getStock(phone)]).toEqual(['scheduled', 2]);
});

test('a pickup does not repeat', async () => {
  const { phone, key } = await bookPickup();

  await phone.run(updateEvent(key, 'all', buildEvent({ recurrence: buildRecurrence() })));

  expect(phone.state.events).toMatchObject([{ title: 'Football', recurrence: null }]);
});

test('deleting the medicine deletes an open pickup', async () => {
  const { phone } = await bookPickup();

  await phone.run(deleteMedicine(MEDICINE_ID));

  expect(phone.state.events).toEqual([]);
});

test('a completed pickup outlives its medicine', async () => {
  const { phone, key } = await bookPickup();
  await phone.run(setOccurrenceStatus(key, 'done'));

  await phone.run(deleteMedicine(MEDICINE_ID));

  expect(phone.state.events).toMatchObject([{ status: 'done', medicineId: null }]);
});
