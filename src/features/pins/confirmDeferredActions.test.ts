import { CREDENTIALS, protectMember, WRONG_PIN } from '../../../test/fixtures/pins';
import { buildMedicine, LEO, MAYA, SAM } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import type { DeferredAction } from '../device/deviceSchema';
import { selectDose } from '../doses/doseSelectors';
import { confirmDeferredActions } from './confirmDeferredActions';

const DOSE_ID = 'cetirizine@2027-03-01T08:00';
const pressedAt = '2027-03-01T13:00:00.000Z';
const TAKE: DeferredAction = { actionId: 'take', refId: DOSE_ID, pressedAt };
const BOOK_PICKUP: DeferredAction = { actionId: 'bookPickup', refId: 'cetirizine', pressedAt };

/** Leo is active, and pressed a button on a reminder for Maya's medicine. */
const openPhone = async (action: DeferredAction) =>
  openTestPhone({
    localTime: '2027-03-01T08:05',
    members: [await protectMember(SAM), MAYA, LEO],
    medicines: [buildMedicine()],
    settings: { activeMemberId: LEO.id },
    device: { deferredActions: [action] },
  });

test('logs the dose as the parent, at the time of the press', async () => {
  const phone = await openPhone(TAKE);

  await phone.run(confirmDeferredActions(SAM.id, CREDENTIALS.pin));

  expect(selectDose(phone.state, DOSE_ID)).toMatchObject({
    state: 'taken',
    actedAt: pressedAt,
    actedByMemberId: SAM.id,
  });
});

test('makes the child active again afterwards', async () => {
  const phone = await openPhone(TAKE);

  await phone.run(confirmDeferredActions(SAM.id, CREDENTIALS.pin));

  expect(phone.state.settings.activeMemberId).toBe(LEO.id);
});

test('keeps the action waiting after a wrong PIN', async () => {
  const phone = await openPhone(TAKE);

  await phone.run(confirmDeferredActions(SAM.id, WRONG_PIN));

  expect(phone.state.device.deferredActions).toEqual([TAKE]);
  expect(selectDose(phone.state, DOSE_ID)?.state).toBe('pending');
});

test('cannot be confirmed by a child', async () => {
  const phone = await openPhone(TAKE);

  await phone.run(confirmDeferredActions(LEO.id));

  expect(selectDose(phone.state, DOSE_ID)?.state).toBe('pending');
});

test('says that the parent stays active to book a pickup', async () => {
  const phone = await openPhone(BOOK_PICKUP);

  await phone.run(confirmDeferredActions(SAM.id, CREDENTIALS.pin));

  expect(phone.state.settings.activeMemberId).toBe(SAM.id);
  expect(phone.state.toasts).toMatchObject([{ message: 'Sam is now using Kinday' }]);
});
