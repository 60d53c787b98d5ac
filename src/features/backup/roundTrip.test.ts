import fc from 'fast-check';

import { DEFAULT_LOCAL_TIME } from '../../../test/fakes/createFakeServices';
import { FakeClock } from '../../../test/fakes/FakeClock';
import {
  exportText,
  openFreshPhone,
  readFamilyData,
  restoreText,
} from '../../../test/fixtures/backups';
import { createSeededFamily, LARGE_SIZE } from '../../../test/fixtures/datasets/createSeededFamily';
import { familyArbitrary } from '../../../test/fixtures/familyArbitrary';
import { openTestPhone } from '../../../test/fixtures/TestPhone';

/** The source phone has loaded only its recent months when the export starts. */
const copyToFreshPhone = async family => {
  const source = await openTestPhone(family);
  const target = await openFreshPhone();
  await restoreText(target, await exportText(source));
  return { original: await readFamilyData(source), copy: await readFamilyData(target) };
};

test('export and import on a fresh install reproduce any family', async () => {
  await fc.assert(
    fc.asyncProperty(familyArbitrary, async family => {
      const { original, copy } = await copyToFreshPhone(family);

      expect(copy).toEqual(original);
      expect(copy.doseLogs).toEqual(expect.arrayContaining(family.doseLogs));
    }),
    { seed: 20270301, numRuns: 30 },
  );
});

test('export and import reproduce ten years of history', async () => {
  const family = createSeededFamily(LARGE_SIZE, new FakeClock(DEFAULT_LOCAL_TIME), 1);

  const { original, copy } = await copyToFreshPhone(family);

  expect(copy.doseLogs).toHaveLength(family.doseLogs.length);
  // A failed `toEqual` would print a diff of 44,000 doses.
  expect(JSON.stringify(copy) === JSON.stringify(original)).toBe(true);
});
