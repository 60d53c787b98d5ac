import { z } from 'zod';

import { toInstant } from '../../shared/time/instant';
import type { LocalMonth } from '../../shared/time/localDate';
import { COLLECTION_NAMES, type Collections } from './collections';

export const STORAGE_FORMAT_VERSION = 1;
export const INDEX_KEY = 'index';

const DOSE_MONTH_KEY_PREFIX = 'doseLogs/';

export const versionSchema = z.object({ formatVersion: z.int() });

export const indexSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  /** The number of pending doses in each stored month. */
  doseLogMonths: z.record(z.string().regex(/^\d{4}-\d{2}$/), z.int().nonnegative()),
});

export const getDoseMonthKey = (month: LocalMonth): string => `${DOSE_MONTH_KEY_PREFIX}${month}`;

export const listDoseMonths = (keys: string[]): LocalMonth[] =>
  keys
    .filter(key => key.startsWith(DOSE_MONTH_KEY_PREFIX))
    .map(key => key.slice(DOSE_MONTH_KEY_PREFIX.length));

export const getCorruptCopyKey = (key: string, nowMs: number): string =>
  `corrupt/${toInstant(nowMs)}/${key}`;

/** Returns undefined when `text` is not JSON or does not match `schema`. */
export const parseStoredValue = <T>(schema: z.ZodType<T>, text: string): T | undefined => {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
};

export const serialiseIndex = ({ doseLogs }: Collections): string =>
  JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, doseLogMonths: doseLogs.pendingCounts });

/** Returns the storage entries of the collections that differ by reference, with the index. */
export const serialiseChanges = (
  previous: Collections,
  next: Collections,
): Record<string, string> => {
  const entries: Record<string, string> = { [INDEX_KEY]: serialiseIndex(next) };
  COLLECTION_NAMES.filter(name => next[name] !== previous[name]).forEach(name => {
    entries[name] = JSON.stringify(next[name]);
  });
  Object.entries(next.doseLogs.months)
    .filter(([month, doses]) => doses !== previous.doseLogs.months[month])
    .forEach(([month, doses]) => {
      entries[getDoseMonthKey(month)] = JSON.stringify(doses);
    });
  return entries;
};
