import type { z } from 'zod';

import { getDoseId } from '../doses/doseLog';
import { settingsSchema } from '../settings/settingsSchema';
import { BackupError, type RecordCause } from './BackupError';
import {
  type Backup,
  BACKUP_FORMAT_VERSION,
  type BackupLists,
  countRecords,
  exportDateSchema,
  formatVersionSchema,
  LIST_NAMES,
  type ListName,
  markerSchema,
  RECORD_SCHEMAS,
} from './backupFormat';
import { type ChunkRunner, createChunkRunner, type ProgressListener } from './createChunkRunner';

type RawLists = Record<ListName, unknown[]>;

type ListRules<Item> = {
  schema: z.ZodType<Item>;
  getKey: (record: Item) => string;
  /** Checks what the schema cannot: the record's references to earlier lists. */
  findCause?: (record: Item) => RecordCause | undefined;
};

const parseJson = (text: string): unknown => {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError({ cause: 'empty' });
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError({ cause: json.startsWith('{') ? 'cutOff' : 'notBackup' });
  }
};

const parseOrRefuse = <T>(
  schema: z.ZodType<T>,
  value: unknown,
  cause: 'notBackup' | 'damagedHeader' | 'damagedSettings',
): T => {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new BackupError({ cause });
  }
  return result.data;
};

const requireLists = (file: Record<string, unknown>): RawLists => {
  const listName = LIST_NAMES.find(name => !Array.isArray(file[name]));
  if (listName) {
    throw new BackupError({ cause: 'missingList', listName });
  }
  return file as RawLists;
};

/** Returns a check that gives `cause` when one of its ids is neither null nor in `records`. */
const createReferenceCheck = (records: { id: string }[], cause: RecordCause) => {
  const knownIds = new Set(records.map(({ id }) => id));
  return (ids: (string | null)[]): RecordCause | undefined =>
    ids.every(id => id === null || knownIds.has(id)) ? undefined : cause;
};

const getId = ({ id }: { id: string }): string => id;

const parseLists = async (rawLists: RawLists, mapInChunks: ChunkRunner): Promise<BackupLists> => {
  const parseList = <Item>(listName: ListName, { schema, getKey, findCause }: ListRules<Item>) => {
    const keys = new Set<string>();
    return mapInChunks(rawLists[listName], (record, index) => {
      const result = schema.safeParse(record);
      if (!result.success) {
        throw new BackupError({ cause: 'damagedRecord', listName, index, record });
      }
      const key = getKey(result.data);
      const cause = keys.has(key) ? 'duplicateRecord' : findCause?.(result.data);
      if (cause) {
        throw new BackupError({ cause, listName, index, record });
      }
      keys.add(key);
      return result.data;
    });
  };

  const members = await parseList('members', { schema: RECORD_SCHEMAS.members, getKey: getId });
  if (!members.some(({ role }) => role === 'parent')) {
    throw new BackupError({ cause: 'noParent' });
  }
  const checkMembers = createReferenceCheck(members, 'missingMember');

  const medicines = await parseList('medicines', {
    schema: RECORD_SCHEMAS.medicines,
    getKey: getId,
    findCause: ({ memberId }) => checkMembers([memberId]),
  });
  const checkMedicines = createReferenceCheck(medicines, 'missingMedicine');

  const events = await parseList('events', {
    schema: RECORD_SCHEMAS.events,
    getKey: getId,
    findCause: event => checkMembers(event.memberIds) ?? checkMedicines([event.medicineId]),
  });
  const checkEvents = createReferenceCheck(events, 'missingEvent');

  const eventExceptions = await parseList('eventExceptions', {
    schema: RECORD_SCHEMAS.eventExceptions,
    getKey: ({ eventId, occurrenceDate }) => `${eventId}@${occurrenceDate}`,
    findCause: ({ eventId, override }) =>
      checkEvents([eventId]) ?? checkMembers(override?.memberIds ?? []),
  });
  const reminderTemplates = await parseList('reminderTemplates', {
    schema: RECORD_SCHEMAS.reminderTemplates,
    getKey: ({ category }) => category,
  });
  const doseLogs = await parseList('doseLogs', {
    schema: RECORD_SCHEMAS.doseLogs,
    getKey: getId,
    findCause: dose =>
      dose.id === getDoseId(dose.medicineId, dose.scheduledAt)
        ? checkMedicines([dose.medicineId]) ?? checkMembers([dose.actedByMemberId])
        : 'damagedRecord',
  });
  return { members, medicines, events, eventExceptions, reminderTemplates, doseLogs };
};

/** Validates the text of a backup file in one pass. Rejects with the first `BackupError`. */
export const parseBackup = async (text: string, onProgress?: ProgressListener): Promise<Backup> => {
  const file = parseOrRefuse(markerSchema, parseJson(text), 'notBackup');
  const { formatVersion } = parseOrRefuse(formatVersionSchema, file, 'damagedHeader');
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError({ cause: 'newerVersion' });
  }
  const { exportedAt } = parseOrRefuse(exportDateSchema, file, 'damagedHeader');
  const settings = parseOrRefuse(settingsSchema, file.settings, 'damagedSettings');
  const rawLists = requireLists(file);
  const lists = await parseLists(rawLists, createChunkRunner(countRecords(rawLists), onProgress));

  const checkMembers = createReferenceCheck(lists.members, 'missingMember');
  if (checkMembers([settings.activeMemberId, ...settings.filterMemberIds])) {
    throw new BackupError({ cause: 'damagedSettings' });
  }
  return { exportedAt, settings, ...lists };
};
