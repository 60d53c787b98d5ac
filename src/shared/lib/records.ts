import uuid from 'react-native-uuid';

type Identified = { id: string };

export const createId = (): string => uuid.v4();

export const findById = <T extends Identified>(records: T[], id: string | null): T | undefined =>
  records.find(record => record.id === id);

export const omitByIds = <T extends Identified>(records: T[], ids: string[]): T[] => {
  const omittedIds = new Set(ids);
  return records.filter(record => !omittedIds.has(record.id));
};

/** Replaces the records that share an id with one of `savedRecords`, and appends the others. */
export const upsertById = <T extends Identified>(records: T[], savedRecords: T[]): T[] => {
  if (savedRecords.length === 0) {
    return records;
  }
  const recordsById = new Map<string, T>();
  [...records, ...savedRecords].forEach(record => recordsById.set(record.id, record));
  return [...recordsById.values()];
};

export const groupBy = <T>(items: T[], getKey: (item: T) => string): Map<string, T[]> => {
  const groups = new Map<string, T[]>();
  items.forEach(item => {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  });
  return groups;
};

/** Returns a copy in ascending order of `getKey`. */
export const sortBy = <T>(items: T[], getKey: (item: T) => string | number): T[] =>
  [...items].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    return Number(firstKey > secondKey) - Number(firstKey < secondKey);
  });

export const hasUniqueValues = (values: unknown[]): boolean =>
  new Set(values).size === values.length;

/** Compares values that come from one schema, whose keys are therefore in the same order. */
export const hasSameJson = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);
