import { describeDosesOn, MEDICINE_ID } from '../../../test/fixtures/phoneQueries';
import { buildDose, buildEvent, buildMedicine } from '../../../test/fixtures/records';
import { TestPhone } from '../../../test/fixtures/TestPhone';
import { correctDose } from '../doses/correctDose';
import { loadDoseHistory } from '../doses/loadDoseHistory';
import { adjustStock, deleteMedicine } from '../medicines/medicineThunks';

const MEDICINE = buildMedicine({ generatedThrough: '2027-03-21' });
const CORRUPT_COPY_PREFIX = 'corrupt/2027-03-20T16:00:00.000Z/';

const buildMissedDose = (scheduledAt: string) =>
  buildDose(MEDICINE, scheduledAt, { state: 'missed' });

const createPhone = (entries: Record<string, string> = {}) => {
  const phone = new TestPhone({
    localTime: '2027-03-20T12:00',
    medicines: [MEDICINE],
    events: [buildEvent()],
    doseLogs: [
      buildMissedDose('2027-01-10T08:00'),
      buildMissedDose('2027-01-10T20:00'),
      buildMissedDose('2027-02-10T08:00'),
      buildMissedDose('2027-03-10T08:00'),
    ],
  });
  Object.entries(entries).forEach(([key, text]) => phone.services.storage.values.set(key, text));
  return phone;
};

const openPhone = async (entries?: Record<string, string>) => {
  const phone = createPhone(entries);
  await phone.open();
  return phone;
};

const listLoadedMonths = (phone: TestPhone) => Object.keys(phone.state.doseLogs.months).sort();

describe('a rejected read', () => {
  test('writes nothing, even for a change', async () => {
    const phone = createPhone();
    const { storage } = phone.services;
    const storedValues = new Map(storage.values);
    storage.shouldRejectReads = true;

    await phone.run(adjustStock(MEDICINE_ID, 1));

    expect(phone.state.storageStatus).toBe('unreadable');
    expect(storage.values).toEqual(storedValues);
  });

  test('of a dose-log month leaves the reminders in place', async () => {
    const phone = await openPhone();
    const { pending } = phone.notifier;
    jest.spyOn(phone.services.storage, 'getItem').mockRejectedValue(new Error('Device locked'));

    await phone.restart();

    expect(phone.notifier.pending).toBe(pending);
  });

  test('is recovered from by a retry', async () => {
    const phone = createPhone();
    phone.services.storage.shouldRejectReads = true;
    await phone.open();

    phone.services.storage.shouldRejectReads = false;
    await phone.open();

    expect(phone.state).toMatchObject({ storageStatus: 'ready', medicines: [MEDICINE] });
  });
});

describe('a corrupt value', () => {
  const USER_KEYS = [
    'members',
    'events',
    'eventExceptions',
    'medicines',
    'reminderTemplates',
    'settings',
    'device',
    'doseLogs/2027-03',
  ];

  test.each([...USER_KEYS, 'scheduledNotifications', 'index'])(
    'of %s is kept under a timestamped key',
    async key => {
      const phone = await openPhone({ [key]: '[{"id":' });

      expect(phone.services.storage.values.get(`${CORRUPT_COPY_PREFIX}${key}`)).toBe('[{"id":');
    },
  );

  test.each(USER_KEYS)('of %s is reported once, across restarts', async key => {
    const phone = await openPhone({ [key]: '[{"id":' });

    await phone.restart();

    expect(phone.state.device.recoveredKeys).toEqual([key]);
  });

  test.each(['', 'null', '{}', '[{"id":"a"}]'])('such as %j starts empty', async text => {
    const phone = await openPhone({ events: text });

    expect(phone.state).toMatchObject({ events: [], device: { recoveredKeys: ['events'] } });
  });

  test('of the members deletes no record of another collection', async () => {
    const phone = await openPhone({ members: '!' });

    await phone.restart();

    expect(phone.state).toMatchObject({ medicines: [MEDICINE], events: [buildEvent()] });
  });

  test('stays in place when its copy cannot be written', async () => {
    const phone = createPhone({ events: '!' });
    phone.services.storage.shouldRejectWrites = true;

    await phone.open();

    expect(phone.state.storageStatus).toBe('unreadable');
    expect(phone.services.storage.values.get('events')).toBe('!');
  });

  test('of this month restores the upcoming doses, but none that may have been taken', async () => {
    const phone = await openPhone({ 'doseLogs/2027-03': '!' });

    expect(describeDosesOn(phone, '2027-03-20')).toEqual(['20:00 pending']);
  });

  test('of the index is rebuilt from the keys, without a notice', async () => {
    const phone = await openPhone({ index: '!' });

    expect(listLoadedMonths(phone)).toEqual(['2027-01', '2027-02', '2027-03']);
    expect(phone.state.device.recoveredKeys).toEqual([]);
  });
});

test('data of a newer version is refused and left untouched', async () => {
  const phone = createPhone({ index: '{"formatVersion":2}', events: '{"newShape":true}' });
  const storedValues = new Map(phone.services.storage.values);

  await phone.open();

  expect(phone.state.storageStatus).toBe('newerVersion');
  expect(phone.services.storage.values).toEqual(storedValues);
});

describe('dose-log months', () => {
  test('that the index omits are ignored and removed', async () => {
    const text = JSON.stringify([buildMissedDose('2027-04-10T08:00')]);

    const phone = await openPhone({ 'doseLogs/2027-04': text });

    expect(listLoadedMonths(phone)).toEqual(['2027-03']);
    expect(phone.services.storage.values.has('doseLogs/2027-04')).toBe(false);
  });

  test('load at start-up only if they are recent', async () => {
    expect(listLoadedMonths(await openPhone())).toEqual(['2027-03']);
  });

  test('load at start-up, however old, if they hold a pending dose', async () => {
    const doseLogs = [buildDose(MEDICINE, '2027-01-10T08:00')];
    const phone = new TestPhone({ localTime: '2027-03-20T12:00', medicines: [MEDICINE], doseLogs });

    await phone.open();

    expect(describeDosesOn(phone, '2027-01-10')).toEqual(['08:00 missed']);
  });

  test('load on request, from the first month asked for', async () => {
    const phone = await openPhone();

    await phone.run(loadDoseHistory('2027-02'));

    expect(listLoadedMonths(phone)).toEqual(['2027-02', '2027-03']);
  });

  test('load before they are written, so that their other doses stay', async () => {
    const phone = await openPhone();
    const correction = { state: 'skipped', actedAt: '2027-01-10T08:00' } as const;

    await phone.run(correctDose(`${MEDICINE_ID}@2027-01-10T08:00`, correction));
    await phone.restart();
    await phone.run(loadDoseHistory());

    expect(describeDosesOn(phone, '2027-01-10')).toEqual(['08:00 skipped', '20:00 missed']);
  });

  test('lose the doses of a deleted medicine even if they were not loaded', async () => {
    const phone = await openPhone();

    await phone.run(deleteMedicine(MEDICINE_ID));

    expect(phone.services.storage.values.get('doseLogs/2027-01')).toBe('[]');
  });
});
