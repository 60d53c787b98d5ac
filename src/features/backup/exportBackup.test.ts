import { exportText } from '../../../test/fixtures/backups';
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
import { openTestPhone, TestPhone } from '../../../test/fixtures/TestPhone';
import { recreateMembers } from '../members/recreateMembers';
import { collectionsReplaced } from '../persistence/collections';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { exportBackup } from './exportBackup';
import { parseBackup } from './parseBackup';

const MEDICINE = buildMedicine();
const OLD_DOSE = buildDose(MEDICINE, '2026-06-01T08:00', {
  state: 'taken',
  actedAt: '2026-06-01T12:00:00.000Z',
  actedByMemberId: 'priya',
});
const FAMILY = {
  members: [SAM, MAYA, LEO, buildMember({ id: 'priya', name: 'Priya' })],
  medicines: [MEDICINE],
  doseLogs: [OLD_DOSE],
  events: [
    buildEvent({ recurrence: buildRecurrence() }),
    buildEvent({ id: 'pickup', category: 'pharmacy', medicineId: MEDICINE.id, pickupQty: 30 }),
  ],
  eventExceptions: [
    { eventId: 'football', occurrenceDate: '2027-03-09', kind: 'deleted', override: null },
  ],
  settings: { activeMemberId: SAM.id, filterMemberIds: ['priya'] },
};

test('names the file after the day', async () => {
  const phone = await openTestPhone();

  await phone.run(exportBackup());

  expect(phone.services.backupFiles.sharedFiles[0].fileName).toBe('kinday-backup-2027-03-01.json');
});

test('leaves out PINs and recovery codes', async () => {
  const parent = buildMember({ pinHash: 'secret-pin', recoveryCodeHash: 'secret-code' });

  const text = await exportText(await openTestPhone({ members: [parent] }));

  expect(text).not.toMatch(/secret|Hash/);
});

test('leaves out scheduled notifications and the device state', async () => {
  const text = await exportText(await openTestPhone(FAMILY));

  expect(text).not.toMatch(/localId|hasAskedPermission/);
});

test('writes any name in ASCII', async () => {
  const text = await exportText(await openTestPhone({ members: [buildMember({ name: 'Zoë' })] }));

  expect(text).toContain('"Zo\\u00eb"');
});

test('records when the backup was made', async () => {
  const phone = await openTestPhone();

  await phone.run(exportBackup());
  await phone.restart();

  expect(phone.state.settings.lastBackupAt).toBe('2027-03-01T12:00:00.000Z');
});

test('cancelling the share sheet records no backup and shows no error', async () => {
  const phone = await openTestPhone();
  phone.services.backupFiles.shouldCancelSharing = true;

  await phone.run(exportBackup());

  expect(phone.state).toMatchObject({ settings: { lastBackupAt: null }, toasts: [] });
});

test('a file that cannot be written records no backup and shows an error', async () => {
  const phone = await openTestPhone();
  phone.services.backupFiles.shareFile = () => Promise.reject(new Error('ENOSPC'));

  await phone.run(exportBackup());

  expect(phone.state).toMatchObject({
    settings: { lastBackupAt: null },
    toasts: [{ tone: 'error' }],
  });
});

test('shares nothing when an older month cannot be read', async () => {
  const phone = await openTestPhone(FAMILY);
  phone.services.storage.shouldRejectReads = true;

  const result = await phone.run(exportBackup());

  expect(result).toEqual({ isOk: false, failure: 'storageUnreadable' });
  expect(phone.services.backupFiles.sharedFiles).toEqual([]);
});

test('refuses to share a file that would be too large to import', async () => {
  const phone = await openTestPhone();
  const notes = 'x'.repeat(MAX_BACKUP_BYTES);
  phone.store.dispatch(collectionsReplaced({ events: [buildEvent({ notes })] }));

  const result = await phone.run(exportBackup());

  expect(result).toEqual({ isOk: true, value: 'tooLarge' });
  expect(phone.services.backupFiles.sharedFiles).toEqual([]);
});

test('shares nothing for a child', async () => {
  const phone = await openTestPhone({ settings: { activeMemberId: MAYA.id } });

  const result = await phone.run(exportBackup());

  expect(result).toEqual({ isOk: false, failure: 'notPermitted' });
  expect(phone.services.backupFiles.sharedFiles).toEqual([]);
});

test('keeps only the latest file, which the receiving app may still be reading', async () => {
  const phone = await openTestPhone();

  await phone.run(exportBackup());
  await phone.run(exportBackup());

  expect(phone.services.backupFiles.temporaryFileCount).toBe(1);
});

describe('after a recovery, the file imports', () => {
  const openWithCorruptKey = async key => {
    const phone = new TestPhone(FAMILY);
    phone.services.storage.values.set(key, '{');
    await phone.open();
    return phone;
  };

  const exportAndParse = async phone => parseBackup(await exportText(phone));

  test('without the doses of lost medicines, and with their pickups unlinked', async () => {
    const backup = await exportAndParse(await openWithCorruptKey('medicines'));

    expect(backup).toMatchObject({
      doseLogs: [],
      events: [{}, { id: 'pickup', medicineId: null }],
    });
  });

  test('without the exceptions of lost events', async () => {
    const backup = await exportAndParse(await openWithCorruptKey('events'));

    expect(backup.eventExceptions).toEqual([]);
  });

  test('without a month that turns out to be corrupt during the export', async () => {
    const backup = await exportAndParse(await openWithCorruptKey('doseLogs/2026-06'));

    expect(backup.doseLogs.map(({ state }) => state)).toEqual(Array(4).fill('pending'));
  });

  test('with a dose that a lost member logged', async () => {
    const phone = await openWithCorruptKey('members');
    const members = [SAM, MAYA, LEO].map(({ id, name, role }) => ({ memberId: id, name, role }));
    await phone.run(recreateMembers({ members }));

    const backup = await exportAndParse(phone);

    expect(backup.doseLogs[0]).toEqual({ ...OLD_DOSE, actedByMemberId: null });
  });

  test('without a filter on a lost member', async () => {
    const phone = await openTestPhone({ ...FAMILY, members: [SAM, MAYA, LEO] });

    expect((await exportAndParse(phone)).settings.filterMemberIds).toEqual([]);
  });

  test('with a placeholder for a lost member who has a medicine', async () => {
    const phone = await openTestPhone({ ...FAMILY, members: [SAM, LEO] });

    expect((await exportAndParse(phone)).members[2]).toMatchObject({
      id: MAYA.id,
      name: 'Person 3',
    });
  });
});
