import { buildEvent, buildMedicine } from '../../../test/fixtures/records';
import { TestPhone } from '../../../test/fixtures/TestPhone';
import {
  selectBannerProblem,
  selectReminderCoverage,
  selectShouldAskPermission,
} from './reminderStatusSelectors';
import {
  fixReminderProblem,
  recordPermissionAsked,
  sendTestReminder,
} from './reminderStatusThunks';

const WITH_REMINDER = { events: [buildEvent()] };

const openWithStatus = async (status, family = {}) => {
  const phone = new TestPhone(family);
  Object.assign(phone.notifier.status, status);
  await phone.open();
  return phone;
};

const openWithRejectedScheduling = async () => {
  const phone = new TestPhone(WITH_REMINDER);
  phone.notifier.shouldRejectScheduling = true;
  await phone.open();
  return phone;
};

describe('the banner', () => {
  test.each([
    ['permission is denied', { permission: 'denied' }, {}, 'permission'],
    [
      'a reminder exists before permission',
      { permission: 'undetermined' },
      WITH_REMINDER,
      'permission',
    ],
    ['a channel is blocked', { hasBlockedChannel: true }, {}, 'channel'],
    ['exact alarms are denied', { isExactAlarmDenied: true }, {}, 'exactAlarms'],
  ])('shows when %s', async (_case, status, family, expected) => {
    expect(selectBannerProblem((await openWithStatus(status, family)).state)).toBe(expected);
  });

  test('shows when scheduling fails', async () => {
    expect(selectBannerProblem((await openWithRejectedScheduling()).state)).toBe('scheduling');
  });

  test.each([
    ['nothing is blocked', {}],
    ['no reminder needs permission yet', { permission: 'undetermined' }],
    ['only battery optimisation is on', { isBatteryRestricted: true }],
  ])('is hidden when %s', async (_case, status) => {
    expect(selectBannerProblem((await openWithStatus(status)).state)).toBeUndefined();
  });
});

describe('the permission prompt', () => {
  test.each([
    ['is due once a reminder exists', WITH_REMINDER, true],
    ['waits for the first reminder', {}, false],
    [
      'waits for the offer to set PINs',
      { ...WITH_REMINDER, device: { shouldOfferPins: true } },
      false,
    ],
  ])('%s', async (_case, family, expected) => {
    const phone = await openWithStatus({ permission: 'undetermined' }, family);

    expect(selectShouldAskPermission(phone.state)).toBe(expected);
  });

  test('does not return after a restart', async () => {
    const phone = await openWithStatus({ permission: 'undetermined' }, WITH_REMINDER);

    await phone.run(recordPermissionAsked());
    await phone.restart();

    expect(selectShouldAskPermission(phone.state)).toBe(false);
  });
});

describe('a fix', () => {
  test('schedules the reminders once permission is granted', async () => {
    const phone = await openWithStatus({ permission: 'undetermined' }, WITH_REMINDER);

    await phone.run(fixReminderProblem('permission'));

    expect(phone.notifier.pending).toHaveLength(1);
  });

  test('accepts a refusal of the system’s prompt without opening its settings', async () => {
    const phone = await openWithStatus({ permission: 'undetermined' });
    phone.notifier.permissionAnswer = 'denied';

    await phone.run(fixReminderProblem('permission'));

    expect(phone.notifier.openedSettingsPages).toEqual([]);
  });

  test.each([
    ['permission', { permission: 'denied' }, 'notifications'],
    ['channel', { hasBlockedChannel: true }, 'notifications'],
    ['exactAlarms', { isExactAlarmDenied: true }, 'exactAlarms'],
  ])('for %s opens the system’s settings', async (problem, status, expectedPage) => {
    const phone = await openWithStatus(status);

    await phone.run(fixReminderProblem(problem));

    expect(phone.notifier.openedSettingsPages).toEqual([expectedPage]);
  });

  test('schedules again what the system rejected', async () => {
    const phone = await openWithRejectedScheduling();
    phone.notifier.shouldRejectScheduling = false;

    await phone.run(fixReminderProblem('scheduling'));

    expect(phone.notifier.pending).toHaveLength(1);
  });

  test('says so when scheduling fails again', async () => {
    const phone = await openWithRejectedScheduling();

    await phone.run(fixReminderProblem('scheduling'));

    expect(phone.state.toasts).toMatchObject([{ tone: 'error' }]);
  });
});

describe('coverage', () => {
  test('ends at the last reminder when all are scheduled', async () => {
    const phone = await openWithStatus({}, WITH_REMINDER);

    expect(selectReminderCoverage(phone.state)).toEqual({
      lastFireAt: '2027-03-02T21:30:00.000Z',
      hasMore: false,
    });
  });

  test('ends at the 60th reminder when there are more', async () => {
    const family = { medicines: [buildMedicine()], settings: { followUpMinutes: 0 } };
    const phone = await openWithStatus({}, family);

    expect(selectReminderCoverage(phone.state)).toEqual({
      lastFireAt: '2027-03-31T00:00:00.000Z',
      hasMore: true,
    });
  });

  test('excludes reminders that the system rejected', async () => {
    expect(selectReminderCoverage((await openWithRejectedScheduling()).state)).toBeNull();
  });
});

test('a test reminder arrives within a minute', async () => {
  const phone = await openWithStatus({});

  await phone.run(sendTestReminder());

  expect(phone.advanceTo('2027-03-01T07:01')).toMatchObject([{ title: 'Reminders are working' }]);
});
