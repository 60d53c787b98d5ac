import {
  listPendingTimes,
  MEDICINE_ID,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { buildEvent } from '../../../test/fixtures/records';
import { updateMedicine } from '../medicines/medicineThunks';

const PICKUP = buildEvent({ category: 'pharmacy', medicineId: MEDICINE_ID, pickupQty: 30 });

test('pausing a medicine keeps the reminder of its pickup', async () => {
  const phone = await openPhoneWithMedicine({}, { events: [PICKUP] });

  await phone.run(updateMedicine(MEDICINE_ID, { status: 'paused' }));

  expect(listPendingTimes(phone)).toEqual(['2027-03-02T16:30']);
});

test('discontinuing a medicine cancels the reminder of its pickup', async () => {
  const phone = await openPhoneWithMedicine({}, { events: [PICKUP] });

  await phone.run(updateMedicine(MEDICINE_ID, { status: 'discontinued' }));

  expect(phone.notifier.pending).toEqual([]);
});
