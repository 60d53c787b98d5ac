import type { Clock } from '../../src/shared/services/Clock';
import { readNow } from '../../src/shared/time/now';
import { webCryptoPinHasher } from '../../test/fakes/webCryptoPinHasher';
import type { FamilyData } from '../../test/fixtures/createStorageEntries';
import { PRIYA } from '../../test/fixtures/datasets/createSeededFamily';
import { LEO, MAYA, SAM } from '../../test/fixtures/records';
import { DEMO_PIN } from './demoCredentials';
import { buildDemoEvents } from './demoEvents';
import { buildDemoMedicines } from './demoMedicines';

/** Builds the family that the preview opens on, dated relative to the clock's today. */
export const createDemoFamily = async (clock: Clock): Promise<FamilyData> => {
  const today = readNow(clock).date;
  const year = Number(today.slice(0, 4));
  return {
    members: [
      SAM,
      { ...PRIYA, pinHash: await webCryptoPinHasher.hashSecret(DEMO_PIN) },
      { ...MAYA, birthYear: year - 11 },
      { ...LEO, birthYear: year - 7 },
    ],
    events: buildDemoEvents(today),
    ...buildDemoMedicines(clock),
    settings: { activeMemberId: SAM.id },
    device: { hasAskedPermission: true },
  };
};
