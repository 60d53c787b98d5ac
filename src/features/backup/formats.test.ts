import {
  FORMAT_FIXTURE_TIME,
  openFreshPhone,
  readFamilyData,
  restoreText,
} from '../../../test/fixtures/backups';
import backupV1 from '../../../test/fixtures/formats/backup-v1.json';
import storageV1 from '../../../test/fixtures/formats/storage-v1.json';
import { TestPhone } from '../../../test/fixtures/TestPhone';
import { sortBy } from '../../shared/lib/records';

// The fixtures are what version 1 wrote, and never change. A later release may add fields to them.

const sortById = records => sortBy(records, ({ id }) => id);

const openVersion1Storage = async () => {
  const phone = new TestPhone({ localTime: FORMAT_FIXTURE_TIME });
  phone.services.storage.values = new Map(
    Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await phone.open();
  return phone;
};

test('restores every field of a version 1 backup', async () => {
  const phone = await openFreshPhone(FORMAT_FIXTURE_TIME);

  await restoreText(phone, JSON.stringify(backupV1));

  expect(await readFamilyData(phone)).toMatchObject({
    members: backupV1.members,
    medicines: backupV1.medicines,
    events: backupV1.events,
    eventExceptions: backupV1.eventExceptions,
    reminderTemplates: backupV1.reminderTemplates,
    settings: backupV1.settings,
    doseLogs: sortById(backupV1.doseLogs),
  });
});

test('opens every field of the family’s data in version 1 storage', async () => {
  const phone = await openVersion1Storage();

  const months = Object.keys(storageV1.index.doseLogMonths);
  expect(await readFamilyData(phone)).toMatchObject({
    members: storageV1.members,
    medicines: storageV1.medicines,
    events: storageV1.events,
    eventExceptions: storageV1.eventExceptions,
    reminderTemplates: storageV1.reminderTemplates,
    settings: storageV1.settings,
    doseLogs: sortById(months.flatMap(month => storageV1[`doseLogs/${month}`])),
  });
});

test('opens the device state in version 1 storage', async () => {
  const phone = await openVersion1Storage();

  expect(phone.state.device).toMatchObject(storageV1.device);
});

test('schedules a snooze that version 1 stored', async () => {
  const phone = await openVersion1Storage();

  expect(phone.notifier.pending[0]).toMatchObject({
    refId: 'fluticasone@2027-01-08T08:00',
    fireAt: '2027-01-08T13:20:00.000Z',
  });
});

test('accepts a PIN that version 1 stored', async () => {
  const { services, state } = await openVersion1Storage();

  expect(await services.pinHasher.verifySecret('2468', state.members[0].pinHash)).toBe(true);
});
