import backupV1 from '../../../test/fixtures/formats/backup-v1.json';
import { describeBackupProblem } from './BackupError';
import { parseBackup } from './parseBackup';

const TEXT = JSON.stringify(backupV1);

const editBackup = edit => {
  const file = JSON.parse(TEXT);
  edit(file);
  return JSON.stringify(file);
};

const mapObjects = mapEntries =>
  JSON.stringify(backupV1, (key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(mapEntries(Object.entries(value), key))
      : value,
  );

const describeRefusal = text =>
  parseBackup(text).then(
    () => 'Accepted',
    error => describeBackupProblem(error.problem),
  );

describe('a re-saved backup gives the same data', () => {
  test.each([
    ['with a byte order mark', `\ufeff${TEXT}`],
    ['re-indented with tabs', JSON.stringify(backupV1, null, '\t')],
    ['with CRLF line endings', `${JSON.stringify(backupV1, null, 2)}\n`.replace(/\n/g, '\r\n')],
    ['with its keys reordered', mapObjects(entries => entries.reverse())],
    ['with instants at a UTC offset', TEXT.replace(/T13:05:00.000Z/g, 'T18:35:00+05:30')],
    ['with unknown keys', mapObjects(entries => [...entries, ['comment', 'Checked']])],
    [
      'without its null fields',
      // In an override, null clears a field and absence inherits it.
      mapObjects((entries, key) =>
        entries.filter(([, value]) => value !== null || key === 'override'),
      ),
    ],
  ])('%s', async (_variant, text) => {
    expect(await parseBackup(text)).toEqual(await parseBackup(TEXT));
  });
});

describe('refuses', () => {
  test.each([
    ['an empty file', '', 'The file is empty.'],
    ['a file of white space', '\ufeff \r\n', 'The file is empty.'],
    ['a truncated file', TEXT.slice(0, -40), 'The file is cut off or damaged.'],
    ['a file that is not JSON', '%PDF-1.7', 'This isn’t a Kinday backup.'],
    ['another app’s JSON', '{"medicines":[]}', 'This isn’t a Kinday backup.'],
    ['JSON that is not an object', 'null', 'This isn’t a Kinday backup.'],
    [
      'a newer version, whatever it holds',
      '{"format":"kinday-backup","formatVersion":2}',
      'A newer version of Kinday made this backup.',
    ],
  ])('%s', async (_case, text, expected) => {
    expect(await describeRefusal(text)).toContain(expected);
  });

  test.each([
    [
      'a missing version',
      file => delete file.formatVersion,
      'The backup’s version or date is damaged.',
    ],
    ['a missing date', file => delete file.exportedAt, 'The backup’s version or date is damaged.'],
    [
      'an unreadable date',
      file => (file.exportedAt = 'Friday'),
      'The backup’s version or date is damaged.',
    ],
    ['a missing list', file => delete file.doseLogs, 'The backup’s list of doses is missing.'],
    [
      'invalid settings',
      file => (file.settings.snoozeMinutes = 7),
      'The backup’s settings are damaged.',
    ],
    [
      'a filter on an unknown member',
      file => file.settings.filterMemberIds.push('unknown'),
      'The backup’s settings are damaged.',
    ],
    [
      'a family without a parent',
      file => file.members.forEach(member => (member.role = 'child')),
      'The family in this backup has no parent.',
    ],
    [
      'a negative dose amount',
      file => (file.medicines[0].doseAmount = -2),
      'The medicine “Fluticasone” is damaged.',
    ],
    [
      'a date that does not exist',
      file => (file.events[1].start = '2026-02-30T10:00'),
      'The event “Physio” is damaged.',
    ],
    [
      'a record that is not an object',
      file => (file.events[2] = null),
      'The event at position 3 is damaged.',
    ],
    [
      'a dose whose id does not match its time',
      file => (file.doseLogs[0].scheduledAt = '2026-10-01T19:00'),
      'The dose at position 1 is damaged.',
    ],
    [
      'a repeated member id',
      file => (file.members[1].id = 'sam'),
      'The family member “Priya” is in the backup twice.',
    ],
    [
      'a repeated dose',
      file => file.doseLogs.unshift(file.doseLogs[0]),
      'The dose at position 2 is in the backup twice.',
    ],
    [
      'two exceptions for one occurrence',
      file => file.eventExceptions.push(file.eventExceptions[0]),
      'The change to a repeating event at position 4 is in the backup twice.',
    ],
    [
      'two templates for one category',
      file => file.reminderTemplates.push({ category: 'health', offsets: [] }),
      'The default reminder at position 4 is in the backup twice.',
    ],
    [
      'a medicine of an unknown member',
      file => (file.medicines[0].memberId = 'unknown'),
      'The medicine “Fluticasone” names someone who isn’t in the backup.',
    ],
    [
      'an event of an unknown member',
      file => file.events[1].memberIds.push('unknown'),
      'The event “Physio” names someone who isn’t in the backup.',
    ],
    [
      'an override with an unknown member',
      file => file.eventExceptions[2].override.memberIds.push('unknown'),
      'The change to a repeating event at position 3 names someone who isn’t in the backup.',
    ],
    [
      'a dose logged by an unknown member',
      file => (file.doseLogs[0].actedByMemberId = 'unknown'),
      'The dose at position 1 names someone who isn’t in the backup.',
    ],
    [
      'a pickup of an unknown medicine',
      file => file.medicines.shift(),
      'The event “Pick up Fluticasone” is for a medicine that isn’t in the backup.',
    ],
    [
      'a dose of an unknown medicine',
      file => file.medicines.pop(),
      'The dose at position 1 is for a medicine that isn’t in the backup.',
    ],
    [
      'an exception of an unknown event',
      file => file.events.shift(),
      'The change to a repeating event at position 1 is for an event that isn’t in the backup.',
    ],
  ])('%s', async (_case, edit, expected) => {
    expect(await describeRefusal(editBackup(edit))).toBe(expected);
  });
});

describe('a large backup', () => {
  const largeText = editBackup(file => {
    const [event] = file.events;
    file.events.push(...Array.from({ length: 1200 }, (_, index) => ({ ...event, id: `${index}` })));
  });

  test('reports rising progress', async () => {
    const onProgress = jest.fn();

    await parseBackup(largeText, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([expect.closeTo(0.4, 1), expect.closeTo(0.8, 1)]);
  });

  test('lets other work run before it finishes', async () => {
    const otherWork = jest.fn();
    setTimeout(otherWork, 0);

    await parseBackup(largeText);

    expect(otherWork).toHaveBeenCalled();
  });
});
