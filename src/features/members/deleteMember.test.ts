import { protectMember } from '../../../test/fixtures/pins';
import {
  buildDose,
  buildEvent,
  buildMedicine,
  buildMember,
  buildRecurrence,
  LEO,
  MAYA,
  SAM,
} from '../../../test/fixtures/records';
import { openTestPhone, type PhoneOptions, type TestPhone } from '../../../test/fixtures/TestPhone';
import { loadDoseHistory } from '../doses/loadDoseHistory';
import { deleteMember } from './deleteMember';

const PRIYA = buildMember({ id: 'priya', name: 'Priya' });
const MAYA_MEDICINE = buildMedicine();
const LEO_MEDICINE = buildMedicine({ id: 'amoxicillin', memberId: LEO.id });
/** In a month that start-up does not load. */
const OLD_TIME = '2025-06-01T08:00';
const TAKEN_BY_MAYA = {
  state: 'taken',
  actedAt: '2025-06-01T12:00:00.000Z',
  actedByMemberId: MAYA.id,
} as const;

/** Returns the phone after a restart, so that its state is what was stored. */
const deleteMaya = async (options: PhoneOptions) => {
  const phone = await openTestPhone(options);
  await phone.run(deleteMember(MAYA.id));
  await phone.restart();
  return phone;
};

const loadOldDoses = async (phone: TestPhone) => {
  await phone.run(loadDoseHistory());
  return phone.state.doseLogs.months['2025-06'];
};

test('deletes the member with their medicines', async () => {
  const { state } = await deleteMaya({ medicines: [MAYA_MEDICINE, LEO_MEDICINE] });

  expect(state.members).toEqual([SAM, LEO]);
  expect(state.medicines).toMatchObject([{ id: LEO_MEDICINE.id }]);
});

test('cancels their reminders', async () => {
  const { notifier } = await deleteMaya({
    medicines: [MAYA_MEDICINE],
    events: [buildEvent({ memberIds: [MAYA.id] })],
  });

  expect(await notifier.listPending()).toEqual([]);
});

test('deletes their doses from a month that was not loaded', async () => {
  const leoDose = buildDose(LEO_MEDICINE, OLD_TIME, { state: 'missed' });
  const phone = await deleteMaya({
    medicines: [MAYA_MEDICINE, LEO_MEDICINE],
    doseLogs: [buildDose(MAYA_MEDICINE, OLD_TIME, TAKEN_BY_MAYA), leoDose],
  });

  expect(await loadOldDoses(phone)).toEqual([leoDose]);
});

test('keeps a dose that they logged for another member, without their id', async () => {
  const phone = await deleteMaya({
    medicines: [LEO_MEDICINE],
    doseLogs: [buildDose(LEO_MEDICINE, OLD_TIME, TAKEN_BY_MAYA)],
  });

  expect(await loadOldDoses(phone)).toMatchObject([{ state: 'taken', actedByMemberId: null }]);
});

test('deletes their own events and keeps shared ones', async () => {
  const { state } = await deleteMaya({
    events: [
      buildEvent({ id: 'own', memberIds: [MAYA.id] }),
      buildEvent({ id: 'shared', memberIds: [MAYA.id, LEO.id] }),
    ],
  });

  expect(state.events).toMatchObject([{ id: 'shared', memberIds: [LEO.id] }]);
});

test('deletes an occurrence that was theirs alone', async () => {
  const override = { memberIds: [MAYA.id] };
  const { state } = await deleteMaya({
    events: [buildEvent({ recurrence: buildRecurrence() })],
    eventExceptions: [
      { eventId: 'football', occurrenceDate: '2027-03-09', kind: 'modified', override },
    ],
  });

  expect(state.eventExceptions).toMatchObject([{ kind: 'deleted', override: null }]);
});

test('keeps only the completed pickup of their medicine, unlinked', async () => {
  const pickup = buildEvent({
    category: 'pharmacy',
    memberIds: [SAM.id],
    medicineId: MAYA_MEDICINE.id,
    pickupQty: 30,
  });
  const { state } = await deleteMaya({
    medicines: [MAYA_MEDICINE],
    events: [
      { ...pickup, id: 'open' },
      { ...pickup, id: 'completed', status: 'done' },
    ],
  });

  expect(state.events).toMatchObject([{ id: 'completed', medicineId: null }]);
});

test('clears them from the calendar filter', async () => {
  const { state } = await deleteMaya({ settings: { filterMemberIds: [MAYA.id, LEO.id] } });

  expect(state.settings.filterMemberIds).toEqual([LEO.id]);
});

test('refuses the last parent', async () => {
  const phone = await openTestPhone();

  expect(await phone.run(deleteMember(SAM.id))).toEqual({ isOk: false, failure: 'lastParent' });
});

test('deleting the active parent does not unlock a parent who has a PIN', async () => {
  const phone = await openTestPhone({
    members: [SAM, await protectMember(PRIYA), MAYA],
    settings: { activeMemberId: SAM.id },
  });

  await phone.run(deleteMember(SAM.id));

  expect(phone.state.settings.activeMemberId).toBe(MAYA.id);
});

test.each(['shouldRejectReads', 'shouldRejectWrites'] as const)(
  'deletes nothing when %s is set',
  async failureSwitch => {
    const phone = await openTestPhone({
      medicines: [MAYA_MEDICINE],
      doseLogs: [buildDose(MAYA_MEDICINE, OLD_TIME, TAKEN_BY_MAYA)],
    });
    const storedValues = new Map(phone.services.storage.values);
    phone.services.storage[failureSwitch] = true;

    await phone.run(deleteMember(MAYA.id));

    expect(phone.state.members).toEqual([SAM, MAYA, LEO]);
    expect(phone.services.storage.values).toEqual(storedValues);
  },
);
