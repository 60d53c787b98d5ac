import { CREDENTIALS } from '../../../test/fixtures/pins';
import { buildEvent, buildMedicine, LEO, MAYA, SAM } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import type { RootState } from '../../app/store';
import { createBackup } from '../backup/createBackup';
import { exportBackup } from '../backup/exportBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { correctDose } from '../doses/correctDose';
import { answerDose, logAsNeededDose, undoDose } from '../doses/doseThunks';
import { createEvent, deleteEvent, setOccurrenceStatus, updateEvent } from '../events/eventThunks';
import {
  adjustStock,
  createMedicine,
  deleteMedicine,
  updateMedicine,
} from '../medicines/medicineThunks';
import { savePickup } from '../medicines/pickupThunks';
import { discardDeferredActions } from '../notifications/handleNotificationAction';
import { sendTestReminder } from '../notifications/reminderStatusThunks';
import { pickCollections } from '../persistence/collections';
import type { ChangeThunk } from '../persistence/runChange';
import { dismissPinOffer, setPin } from '../pins/pinThunks';
import { shareReport } from '../report/reportThunks';
import { saveReminderTemplate, updateFamilyPreferences } from '../settings/settingsThunks';
import { deleteMember } from './deleteMember';
import { createMember, updateMember } from './memberThunks';

const NOW = '2027-03-01T08:05';
const OWN_EVENT = buildEvent({ memberIds: [MAYA.id] });
const OWN_MEDICINE = buildMedicine();
const OWN_DOSE_ID = 'cetirizine@2027-03-01T08:00';
const OCCURRENCE = { eventId: OWN_EVENT.id, occurrenceDate: '2027-03-02' };
const SIBLING_MEDICINE = buildMedicine({ id: 'iron', memberId: LEO.id });
const SIBLING_DOSE_ID = 'iron@2027-03-01T08:00';
const SIBLING_AS_NEEDED_MEDICINE = buildMedicine({
  id: 'ibuprofen',
  memberId: LEO.id,
  times: [],
  schedule: { type: 'asNeeded', minimumIntervalHours: null, dailyMaximumCount: null },
});

/** Everything that Maya may not do, even to her own records. */
const PARENT_ONLY_THUNKS: Record<string, (state: RootState) => ChangeThunk<unknown>> = {
  createEvent: () => createEvent(OWN_EVENT),
  updateEvent: () => updateEvent(OCCURRENCE, 'all', { ...OWN_EVENT, title: 'Party' }),
  deleteEvent: () => deleteEvent(OCCURRENCE, 'all'),
  setOccurrenceStatus: () => setOccurrenceStatus(OCCURRENCE, 'done'),
  createMedicine: () => createMedicine(OWN_MEDICINE),
  updateMedicine: () => updateMedicine(OWN_MEDICINE.id, { status: 'paused' }),
  adjustStock: () => adjustStock(OWN_MEDICINE.id, 5),
  deleteMedicine: () => deleteMedicine(OWN_MEDICINE.id),
  savePickup: () =>
    savePickup(OWN_MEDICINE.id, { pharmacy: 'Elm', start: '2027-03-02T12:00', quantity: 30 }),
  correctDose: () => correctDose(OWN_DOSE_ID, { state: 'taken', actedAt: NOW }),
  'answerDose for a sibling': () => answerDose(SIBLING_DOSE_ID, 'taken'),
  'undoDose for a sibling': () =>
    undoDose({ doseId: SIBLING_DOSE_ID, previousState: 'pending', expiresAtMs: Infinity }),
  'logAsNeededDose for a sibling': () =>
    logAsNeededDose(SIBLING_AS_NEEDED_MEDICINE.id, { amount: 1, takenAt: NOW }),
  createMember: () => createMember(SAM),
  updateMember: () => updateMember(MAYA.id, { ...MAYA, role: 'parent' }),
  deleteMember: () => deleteMember(LEO.id),
  setPin: () => setPin(SAM.id, CREDENTIALS),
  discardDeferredActions: () => discardDeferredActions(),
  dismissPinOffer: () => dismissPinOffer(),
  updateFamilyPreferences: () => updateFamilyPreferences({ snoozeMinutes: 30 }),
  saveReminderTemplate: () => saveReminderTemplate({ category: 'sports', offsets: [5] }),
  sendTestReminder: () => sendTestReminder(),
  shareReport: () => shareReport(MAYA.id, 30),
  exportBackup: () => exportBackup(),
  restoreBackup: state => restoreBackup(createBackup(state)),
};

const openPhone = (activeMemberId: string) =>
  openTestPhone({
    localTime: NOW,
    events: [OWN_EVENT],
    medicines: [OWN_MEDICINE, SIBLING_MEDICINE, SIBLING_AS_NEEDED_MEDICINE],
    settings: { activeMemberId },
    device: { shouldOfferPins: true },
  });

describe.each(Object.entries(PARENT_ONLY_THUNKS))('%s', (_name, createThunk) => {
  test('refuses a child, and neither changes nor shares any data', async () => {
    const phone = await openPhone(MAYA.id);
    const { storage, backupFiles, textSharer } = phone.services;
    const collections = pickCollections(phone.state);
    const storedValues = new Map(storage.values);

    const result = await phone.run(createThunk(phone.state));

    expect(result).toEqual({ isOk: false, failure: 'notPermitted' });
    expect(pickCollections(phone.state)).toEqual(collections);
    expect(storage.values).toEqual(storedValues);
    expect([...backupFiles.sharedFiles, ...textSharer.sharedTexts]).toEqual([]);
  });

  test('accepts a parent', async () => {
    const phone = await openPhone(SAM.id);

    expect(await phone.run(createThunk(phone.state))).toMatchObject({ isOk: true });
  });
});

test('a child can take their own dose', async () => {
  const phone = await openPhone(MAYA.id);

  expect(await phone.run(answerDose(OWN_DOSE_ID, 'taken'))).toMatchObject({ isOk: true });
});
