import {
  EVENING_DOSE_ID,
  MEDICINE_ID,
  MORNING_DOSE_ID,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { buildEvent, buildMember, LEO, MAYA } from '../../../test/fixtures/records';
import { openTestPhone, type TestPhone } from '../../../test/fixtures/TestPhone';
import { answerDose } from '../doses/doseThunks';
import { adjustStock, updateMedicine } from '../medicines/medicineThunks';
import { updateFamilyPreferences } from '../settings/settingsThunks';

const findPending = (phone: TestPhone, refId: string) =>
  phone.notifier.pending.find(request => request.refId === refId);

describe('a dose reminder', () => {
  test('names the person, the medicine and the amount', async () => {
    const phone = await openPhoneWithMedicine({ strength: '10 mg', doseAmount: 2 });

    expect(findPending(phone, MORNING_DOSE_ID)).toMatchObject({
      title: 'Maya: Cetirizine 10 mg',
      body: '2 tablets, due today at 08:00.',
      actions: ['take', 'skip', 'snooze'],
    });
  });

  test('says "today" on the day that it will be read', async () => {
    const phone = await openPhoneWithMedicine();

    expect(phone.notifier.pending[10].body).toBe('1 tablet, due today at 08:00.');
  });

  test('states the new amount after an edit', async () => {
    const phone = await openPhoneWithMedicine();

    await phone.run(updateMedicine(MEDICINE_ID, { doseAmount: 0.5 }));

    expect(findPending(phone, MORNING_DOSE_ID)?.body).toBe('0.5 tablet, due today at 08:00.');
  });

  test.each([
    ['14:01', 'Last taken today at 14:01. 1 tablet, due today at 20:00.'],
    ['14:00', '1 tablet, due today at 20:00.'],
  ])('names a dose at %s only if that is within half the interval', async (time, expected) => {
    const phone = await openPhoneWithMedicine({}, { localTime: `2027-03-01T${time}` });

    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    expect(findPending(phone, EVENING_DOSE_ID)?.body).toBe(expected);
  });

  test('that follows up says that the dose is not logged', async () => {
    const phone = await openPhoneWithMedicine({}, { settings: { followUpMinutes: 15 } });

    expect(phone.notifier.pending[1].body).toBe('Not logged yet: 1 tablet, due today at 08:00.');
  });

  test('keeps markup and placeholders in names as text', async () => {
    const members = [buildMember({ id: MAYA.id, name: '{{name}} $&' })];
    const phone = await openPhoneWithMedicine(
      { name: '<b>A&D</b> $t(common:back)', doseUnit: '{{when}}' },
      { members },
    );

    expect(findPending(phone, MORNING_DOSE_ID)).toMatchObject({
      title: '{{name}} $&: <b>A&D</b> $t(common:back)',
      body: '1 {{when}}, due today at 08:00.',
    });
  });
});

test('an event reminder names the members, the title, the time and the location', async () => {
  const event = buildEvent({
    memberIds: [MAYA.id, LEO.id],
    location: 'Riverside Park',
    reminderOffsets: [1440],
  });
  const phone = await openTestPhone({ events: [event] });

  expect(phone.notifier.pending).toMatchObject([
    {
      title: 'Maya, Leo: Football',
      body: 'Tomorrow at 17:00 · Riverside Park',
      actions: ['snooze', 'markDone'],
    },
  ]);
});

test('private reminders hold no medicine name, strength, event title or location', async () => {
  const events = [buildEvent({ title: 'Therapy', location: 'Elm Clinic' })];
  const phone = await openPhoneWithMedicine({ strength: '10 mg' }, { events });

  await phone.run(updateFamilyPreferences({ hasPrivateReminders: true }));
  await phone.run(adjustStock(MEDICINE_ID, -9));

  const requests = [...phone.notifier.pending, ...phone.notifier.displayed];
  expect(new Set(requests.map(({ kind }) => kind))).toEqual(
    new Set(['dose', 'event', 'lowstock', 'notice']),
  );
  expect(requests.map(({ title, body }) => `${title} ${body}`).join()).not.toMatch(
    /Cetirizine|10 mg|Therapy|Elm Clinic/,
  );
});
