import type { z } from 'zod';

import type { KeyValueStorage } from '../../shared/services/KeyValueStorage';
import type { DoseLogsState } from '../doses/doseLogsSlice';
import { ChangeError } from './ChangeError';
import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type Collections,
  EMPTY_COLLECTIONS,
} from './collections';
import {
  getCorruptCopyKey,
  INDEX_KEY,
  indexSchema,
  listDoseMonths,
  parseStoredValue,
  serialiseIndex,
  STORAGE_FORMAT_VERSION,
  versionSchema,
} from './storageFormat';

/** Losing these costs the user nothing, because the app rebuilds them. */
const REBUILT_KEYS = [INDEX_KEY, 'scheduledNotifications'];

/** The true counts are unknown, so each month counts as pending and is loaded to find out. */
const rebuildPendingCounts = async (
  storage: KeyValueStorage,
): Promise<DoseLogsState['pendingCounts']> =>
  Object.fromEntries(listDoseMonths(await storage.getAllKeys()).map(month => [month, 1]));

/**
 * Reads every collection except the dose-log months. A corrupt value is copied to another key and
 * replaced by an empty one. Rejects without writing when a read rejects or the format is newer.
 */
export const readCollections = async (
  storage: KeyValueStorage,
  nowMs: number,
): Promise<Collections> => {
  const texts = await storage.getMany([INDEX_KEY, ...COLLECTION_NAMES]);
  const storedVersion = parseStoredValue(versionSchema, texts[INDEX_KEY] ?? '')?.formatVersion;
  if (storedVersion !== undefined && storedVersion > STORAGE_FORMAT_VERSION) {
    throw new ChangeError('newerVersion');
  }

  const corruptTexts = new Map<string, string>();
  const readValue = <T>(key: string, schema: z.ZodType<T>): T | undefined => {
    const text = texts[key] ?? null;
    const value = text === null ? undefined : parseStoredValue(schema, text);
    if (text !== null && value === undefined) {
      corruptTexts.set(key, text);
    }
    return value;
  };

  const pendingCounts =
    readValue(INDEX_KEY, indexSchema)?.doseLogMonths ?? (await rebuildPendingCounts(storage));
  const values = COLLECTION_NAMES.map(name => [
    name,
    readValue<unknown>(name, COLLECTION_SCHEMAS[name]) ?? EMPTY_COLLECTIONS[name],
  ]);
  const collections: Collections = {
    ...Object.fromEntries(values),
    doseLogs: { pendingCounts, months: {} },
  };
  if (corruptTexts.size === 0) {
    return collections;
  }

  const lostKeys = [...corruptTexts.keys()].filter(key => !REBUILT_KEYS.includes(key));
  const recoveredKeys = [...collections.device.recoveredKeys, ...lostKeys];
  const repaired = { ...collections, device: { ...collections.device, recoveredKeys } };
  const repairedNames = COLLECTION_NAMES.filter(
    name => name === 'device' || corruptTexts.has(name),
  );
  await storage.setMany(
    Object.fromEntries([
      ...[...corruptTexts].map(([key, text]) => [getCorruptCopyKey(key, nowMs), text]),
      ...repairedNames.map(name => [name, JSON.stringify(repaired[name])]),
      [INDEX_KEY, serialiseIndex(repaired)],
    ]),
  );
  return repaired;
};
