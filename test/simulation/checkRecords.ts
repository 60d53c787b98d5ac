import assert from 'node:assert';

import type { RootState } from '../../src/app/store';
import type { FamilyModel } from './model/FamilyModel';

const assertSameLines = (name: string, actual: string[], expected: string[]) => {
  const actualLines = new Set(actual);
  const expectedLines = new Set(expected);
  const missing = expected.filter(line => !actualLines.has(line));
  const unexpected = actual.filter(line => !expectedLines.has(line));
  assert(
    missing.length + unexpected.length === 0 && actual.length === expected.length,
    `${name} differ from the model. Missing: [${missing}]. Unexpected: [${unexpected}]`,
  );
};

/** The model derives stock from its log, so equal stock and equal doses mean that they match. */
export const checkRecords = ({ medicines, doseLogs }: RootState, model: FamilyModel) => {
  assertSameLines(
    'Medicines',
    medicines.map(({ id, status, stock }) => `${id} ${status} stock ${stock}`),
    model.medicines.map(({ id, status, stock }) => `${id} ${status} stock ${stock}`),
  );

  const isLoaded = (month: string) =>
    month in doseLogs.months || !(month in doseLogs.pendingCounts);
  assertSameLines(
    'Doses',
    Object.values(doseLogs.months)
      .flat()
      .map(({ id, state, amount, stockDeducted }) => `${id} ${state} ${amount} ${stockDeducted}`),
    model.medicines
      .flatMap(({ doses }) => doses)
      .filter(({ id }) => isLoaded(id.slice(-16, -9)))
      .map(({ id, state, amount, deducted }) => `${id} ${state} ${amount} ${deducted}`),
  );
};
