import {
  findDose,
  getStock,
  getTestDoseId,
  listDoses,
  MEDICINE_ID,
  MORNING_DOSE_ID,
  openPhoneWithMedicine,
  pressButton,
} from '../../../test/fixtures/phoneQueries';
import { buildEvent, LEO, MAYA, SAM } from '../../../test/fixtures/records';
import type { PhoneOptions, TestPhone } from '../../../test/fixtures/TestPhone';
import { answerDose } from '../doses/doseThunks';
import { adjustStock, deleteMedicine } from '../medicines/medicineThunks';
import { commitChange } from '../persistence/commitChange';
import { runChange } from '../persistence/runChange';
import { settingsUpdated } from '../settings/settingsSlice';
import { completeDeferredActions, discardDeferredActions } from './handleNotificationAction';

/** The 08:00 reminder has just fired. */
const openPhoneWithReminder = async (options?: PhoneOptions) => {
  const phone = await openPhoneWithMedicine({}, options);
  phone.advanceTo('2027-03-01T08:00');
  return phone;
};

const listNoticeTitles = (phone: TestPhone) =>
  phone.notifier.displayed.filter(({ kind }) => kind === 'notice').map(({ title }) => title);

test.each([
  ['take', 'taken'],
  ['skip', 'skipped'],
] as const)('%s logs the dose as %s by the active member', async (actionId, state) => {
  const phone = await openPhoneWithReminder({ settings: { activeMemberId: MAYA.id } });

  await pressButton(phone, MORNING_DOSE_ID, actionId);

  expect(findDose(phone, MORNING_DOSE_ID)).toMatchObject({ state, actedByMemberId: MAYA.id });
});

describe('Take on a cold start, delivered twice', () => {
  const takeTwice = async () => {
    const phone = await openPhoneWithReminder({ events: [buildEvent()] });
    phone.terminate();
    await Promise.all([
      pressButton(phone, MORNING_DOSE_ID, 'take'),
      pressButton(phone, MORNING_DOSE_ID, 'take'),
    ]);
    await phone.restart();
    return phone;
  };

  test('stores one taken dose and one deduction', async () => {
    const phone = await takeTwice();

    expect(listDoses(phone).filter(({ state }) => state === 'taken')).toHaveLength(1);
    expect(getStock(phone)).toBe(9);
  });

  test('overwrites no other collection', async () => {
    const phone = await takeTwice();

    expect(phone.state).toMatchObject({ members: [SAM, MAYA, LEO], events: [buildEvent()] });
  });
});

test('Take on the third unopened day finds its dose', async () => {
  const phone = await openPhoneWithMedicine();
  const doseId = getTestDoseId('2027-03-04T08:00');
  phone.terminate();
  phone.advanceTo('2027-03-04T08:00');

  await pressButton(phone, doseId, 'take');

  expect(findDose(phone, doseId)?.state).toBe('taken');
});

test.each(['take', 'snooze'] as const)('%s for a deleted medicine changes nothing', async id => {
  const phone = await openPhoneWithReminder();
  await phone.run(deleteMedicine(MEDICINE_ID));
  const storedValues = new Map(phone.services.storage.values);

  await pressButton(phone, MORNING_DOSE_ID, id);

  expect(phone.services.storage.values).toEqual(storedValues);
  expect([...phone.notifier.pending, ...phone.notifier.displayed]).toEqual([]);
});

describe('navigation', () => {
  test.each([
    ['a dose', MORNING_DOSE_ID, { type: 'medicine', medicineId: MEDICINE_ID }],
    [
      'an event',
      'football@2027-03-02',
      { type: 'event', eventId: 'football', occurrenceDate: '2027-03-02' },
    ],
  ])('a tap on the reminder of %s opens its record', async (_name, refId, expected) => {
    const phone = await openPhoneWithMedicine({}, { events: [buildEvent()] });
    phone.advanceTo('2027-03-02T16:30');

    await pressButton(phone, refId, 'open', { isAppVisible: true });

    expect(phone.state.destination).toEqual(expected);
  });

  test('Book pickup opens the Pickup sheet', async () => {
    const phone = await openPhoneWithMedicine();
    await phone.run(adjustStock(MEDICINE_ID, -9));

    await pressButton(phone, MEDICINE_ID, 'bookPickup', { isAppVisible: true });

    expect(phone.state.destination).toEqual({ type: 'pickup', medicineId: MEDICINE_ID });
  });
});

describe('a Take that fails in the background', () => {
  test.each(['shouldRejectWrites', 'shouldRejectReads'] as const)(
    'posts a notification when storage has %s',
    async failure => {
      const phone = await openPhoneWithReminder();
      phone.terminate();
      phone.services.storage[failure] = true;

      await pressButton(phone, MORNING_DOSE_ID, 'take');

      expect(listNoticeTitles(phone)).toEqual(['The dose was not saved']);
    },
  );

  test('posts a notification when the dose has expired', async () => {
    const phone = await openPhoneWithReminder();
    phone.advanceTo('2027-03-01T21:00');

    await pressButton(phone, MORNING_DOSE_ID, 'take');

    expect(listNoticeTitles(phone)).toEqual(['The dose was not saved']);
  });

  test('withdraws the notification once the dose is logged', async () => {
    const phone = await openPhoneWithReminder();
    phone.services.storage.shouldRejectWrites = true;
    await pressButton(phone, MORNING_DOSE_ID, 'take');
    phone.services.storage.shouldRejectWrites = false;
    phone.advanceTo('2027-03-01T08:02');

    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    expect(listNoticeTitles(phone)).toEqual([]);
  });

  test('still finishes when the notification is rejected too', async () => {
    const phone = await openPhoneWithReminder();
    phone.services.storage.shouldRejectWrites = true;
    phone.notifier.shouldRejectScheduling = true;

    await expect(pressButton(phone, MORNING_DOSE_ID, 'take')).resolves.toBeUndefined();
  });
});

describe('Take while a sibling is active', () => {
  const pressAsSibling = async (isAppVisible = false) => {
    const phone = await openPhoneWithReminder({ settings: { activeMemberId: LEO.id } });
    await pressButton(phone, MORNING_DOSE_ID, 'take', { isAppVisible });
    return phone;
  };

  const confirmAsParent = async (phone: TestPhone) => {
    await phone.run(runChange(commitChange(settingsUpdated({ activeMemberId: SAM.id }))));
    await phone.run(completeDeferredActions());
  };

  test('is on a reminder whose buttons open the app', async () => {
    const phone = await pressAsSibling();

    expect(phone.notifier.deliveries[0].requiresParent).toBe(true);
  });

  test('waits for a parent, without an error', async () => {
    const phone = await pressAsSibling(true);

    expect(findDose(phone, MORNING_DOSE_ID)?.state).toBe('pending');
    expect(phone.state).toMatchObject({
      toasts: [],
      device: { deferredActions: [{ actionId: 'take', refId: MORNING_DOSE_ID }] },
    });
  });

  test('in the background says that it is not saved yet', async () => {
    expect(listNoticeTitles(await pressAsSibling())).toEqual(['Not saved yet']);
  });

  test.each(['2027-03-01T08:30', '2027-03-02T09:00'])(
    'is logged at the time of the press when a parent confirms at %s',
    async localTime => {
      const phone = await pressAsSibling();
      phone.terminate();
      phone.advanceTo(localTime);

      await confirmAsParent(phone);

      expect(findDose(phone, MORNING_DOSE_ID)).toMatchObject({
        state: 'taken',
        actedAt: '2027-03-01T13:00:00.000Z',
      });
    },
  );

  test('leaves no request or notice once it is confirmed', async () => {
    const phone = await pressAsSibling();

    await confirmAsParent(phone);

    expect([phone.state.device.deferredActions, listNoticeTitles(phone)]).toEqual([[], []]);
  });

  test('keeps waiting while the sibling is still active', async () => {
    const phone = await pressAsSibling();

    await phone.run(completeDeferredActions());

    expect(phone.state.device.deferredActions).toHaveLength(1);
  });

  test('cannot be discarded by the sibling', async () => {
    const phone = await pressAsSibling();

    await phone.run(discardDeferredActions());

    expect(phone.state.device.deferredActions).toHaveLength(1);
  });

  test('is mentioned by the follow-up, so that the dose is not given again', async () => {
    const phone = await openPhoneWithMedicine(
      {},
      { settings: { activeMemberId: LEO.id, followUpMinutes: 30 } },
    );
    phone.advanceTo('2027-03-01T08:00');
    await pressButton(phone, MORNING_DOSE_ID, 'take');

    const [followUp] = phone.advanceTo('2027-03-01T08:30');

    expect(followUp.body).toMatch(/^Marked as taken, and waiting for a parent/);
  });
});
