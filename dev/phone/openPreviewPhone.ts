import { createStorageEntries, type FamilyData } from '../../test/fixtures/createStorageEntries';
import { createSeededFamily, LARGE_SIZE } from '../../test/fixtures/datasets/createSeededFamily';
import { createDemoFamily } from '../demo/createDemoFamily';
import { type DatasetName, decodeSetupHash, type PhoneSetup } from './phoneSetup';
import type { PreviewClock } from './PreviewClock';
import { PreviewPhone } from './PreviewPhone';
import { PreviewStorage } from './PreviewStorage';

const DATASET_FACTORIES: Record<DatasetName, (clock: PreviewClock) => Promise<FamilyData>> = {
  demo: createDemoFamily,
  fresh: async () => ({}),
  tenYears: async clock => createSeededFamily(LARGE_SIZE, clock, 1),
};

const applySetup = async (phone: PreviewPhone, setup: PhoneSetup): Promise<void> => {
  const { clock, notifier, storage } = phone;
  const {
    dataset = 'demo',
    data = {},
    storageEntries,
    localTime,
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    reminderStatus,
    permissionAnswer = 'granted',
    ...settings
  } = setup;

  clock.timeZone = timeZone;
  if (localTime) {
    clock.setLocalTime(localTime);
  } else {
    clock.currentTimeMs = clock.realTimeMs = Date.now();
  }

  const base = await DATASET_FACTORIES[dataset](clock);
  const family = {
    ...base,
    ...data,
    settings: { ...base.settings, ...data.settings },
    device: { ...base.device, ...data.device },
  };
  const isEmpty = !family.members;
  await storage.replaceEntries({
    ...(isEmpty ? {} : createStorageEntries(family)),
    ...storageEntries,
  });

  const permission = isEmpty ? 'undetermined' : 'granted';
  notifier.status = { ...notifier.status, permission, ...reminderStatus };
  notifier.permissionAnswer = permissionAnswer;
  phone.updateSettings(settings);
};

/** Applies the setup in the URL. Without one, restores the last phone, or opens the demo. */
export const openPreviewPhone = async (): Promise<PreviewPhone> => {
  const phone = new PreviewPhone(await PreviewStorage.open());
  const setup = decodeSetupHash(window.location.hash);
  if (setup || !phone.restoreSnapshot()) {
    await applySetup(phone, setup ?? {});
    window.history.replaceState(null, '', window.location.pathname + window.location.search);
  }
  phone.startTicking();
  return phone;
};
