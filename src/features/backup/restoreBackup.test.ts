import {
  exportText,
  openFreshPhone,
  readFamilyData,
  restoreText,
} from '../../../test/fixtures/backups';
import { buildDose, buildMedicine, MAYA, SAM } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { DEFAULT_DEVICE } from '../device/deviceSchema';

const MEDICINE = buildMedicine();

const buildMedicines = (count, idPrefix) =>
  Array.from({ length: count }, (_, index) => buildMedicine({ id: `${idPrefix}-${index}` }));

const buildMissedDose = (medicine, scheduledAt) =>
  buildDose(medicine, scheduledAt, { state: 'missed' });

const createBackupText = async (family = {}) => exportText(await openTestPhone(family));

const editText = (text, edit) => {
  const file = JSON.parse(text);
  edit(file);
  return JSON.stringify(file);
};

describe('when the write of a restore rejects', () => {
  const failRestore = async () => {
    const text = await createBackupText({ medicines: buildMedicines(9, 'backup') });
    const medicines = buildMedicines(2, 'phone');
    const doseLogs = [buildMissedDose(medicines[0], '2026-06-01T08:00')];
    const phone = await openTestPhone({ medicines, doseLogs });
    const before = { data: await readFamilyData(phone), pending: phone.notifier.pending };
    phone.services.storage.shouldRejectWrites = true;
    await restoreText(phone, text);
    phone.services.storage.shouldRejectWrites = false;
    return { phone, before };
  };

  test('an error is shown', async () => {
    const { phone } = await failRestore();

    expect(phone.state.toasts).toMatchObject([{ tone: 'error' }]);
  });

  test('every collection is as before, after a restart', async () => {
    const { phone, before } = await failRestore();

    expect(await readFamilyData(phone)).toEqual(before.data);
  });

  test('the reminders stay', async () => {
    const { phone, before } = await failRestore();

    expect(phone.notifier.pending).toEqual(before.pending);
  });
});

test('a child cannot restore', async () => {
  const phone = await openTestPhone({ settings: { activeMemberId: MAYA.id } });

  const result = await restoreText(phone, await createBackupText({ members: [SAM] }));

  expect(result).toEqual({ isOk: false, failure: 'notPermitted' });
  expect(phone.state.members).toHaveLength(3);
});

test('removes the months that the backup does not hold', async () => {
  const doseLogs = [buildMissedDose(MEDICINE, '2026-06-01T08:00')];
  const phone = await openTestPhone({ medicines: [MEDICINE], doseLogs });

  await restoreText(phone, await createBackupText());

  expect(phone.services.storage.values.has('doseLogs/2026-06')).toBe(false);
});

test('leaves only recent months in memory', async () => {
  const doseLogs = [buildMissedDose(MEDICINE, '2026-06-01T08:00')];
  const phone = await openFreshPhone();

  await restoreText(phone, await createBackupText({ medicines: [MEDICINE], doseLogs }));

  expect(Object.keys(phone.state.doseLogs.months)).toEqual(['2027-03']);
});

test('generates today’s doses for an older backup', async () => {
  const phone = await openFreshPhone('2027-05-10T07:00');

  await restoreText(phone, await createBackupText({ medicines: [MEDICINE] }));

  expect(phone.state.doseLogs.months['2027-05']).toContainEqual(
    buildDose(MEDICINE, '2027-05-10T08:00'),
  );
});

test('replaces the phone’s reminders with those of the backup', async () => {
  const phone = await openTestPhone({ medicines: buildMedicines(1, 'phone') });

  await restoreText(phone, await createBackupText({ medicines: [MEDICINE] }));

  const doseReminders = phone.notifier.pending.filter(({ kind }) => kind === 'dose');
  expect(doseReminders.map(({ refId }) => refId.split('@')[0])).toEqual(
    Array(60).fill(MEDICINE.id),
  );
});

test('removes a displayed reminder, whose amount the backup may contradict', async () => {
  const text = await createBackupText({ medicines: [{ ...MEDICINE, doseAmount: 0.5 }] });
  const phone = await openTestPhone({ medicines: [MEDICINE] });
  phone.advanceTo('2027-03-01T08:00');

  await restoreText(phone, text);

  expect(phone.notifier.displayed).toEqual([]);
});

test('resets the device state, and offers to set PINs', async () => {
  const phone = await openTestPhone({
    device: { hasAskedPermission: true, recoveredKeys: ['events'] },
  });

  await restoreText(phone, await createBackupText());

  expect(phone.state.device).toEqual({ ...DEFAULT_DEVICE, shouldOfferPins: true });
});

test('ignores a PIN hash in the file', async () => {
  const text = editText(await createBackupText(), file => (file.members[0].pinHash = 'unknown'));
  const phone = await openFreshPhone();

  await restoreText(phone, text);

  expect(phone.state.members[0].pinHash).toBeNull();
});

test('makes a parent active when the file names a child', async () => {
  const text = editText(await createBackupText(), file => (file.settings.activeMemberId = MAYA.id));
  const phone = await openFreshPhone();

  await restoreText(phone, text);

  expect(phone.state.settings.activeMemberId).toBe(SAM.id);
});
