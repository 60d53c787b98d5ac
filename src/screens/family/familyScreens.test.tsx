import { screen } from '@testing-library/react-native';

import { CREDENTIALS, protectMember, WRONG_PIN } from '../../../test/fixtures/pins';
import {
  buildDose,
  buildEvent,
  buildMedicine,
  buildMember,
  LEO,
  MAYA,
  SAM,
} from '../../../test/fixtures/records';
import type { PhoneOptions } from '../../../test/fixtures/TestPhone';
import { renderApp } from '../../../test/renderApp';
import { switchMember } from '../../features/pins/pinThunks';

jest.useFakeTimers();

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const PRIYA = buildMember({ id: 'priya', name: 'Priya' });

const openFamilyTab = async (options: PhoneOptions = {}) => {
  const app = await renderApp({
    settings: { activeMemberId: SAM.id },
    ...options,
    device: { hasAskedPermission: true, ...options.device },
  });
  await app.openTab('Family');
  return app;
};

const openEditor = async (name: string, options?: PhoneOptions) => {
  const app = await openFamilyTab(options);
  await app.press(new RegExp(`^${name},`));
  await app.press(`Edit ${name}`);
  return app;
};

const enterPin = async ({ press }: RenderedApp, pin: string) => {
  for (const digit of pin) {
    await press(digit);
  }
};

const setUpPin = async (app: RenderedApp) => {
  await enterPin(app, CREDENTIALS.pin);
  await enterPin(app, CREDENTIALS.pin);
  await app.press('I’ve written it down', 'switch');
  await app.press('Continue');
};

describe('Onboarding', () => {
  const startPinSetup = async () => {
    const app = await renderApp({ members: [] });
    await app.user.type(screen.getByLabelText('Your name'), 'Sam');
    await app.press(/Protect with a PIN/, 'switch');
    await app.press('Get started');
    await enterPin(app, CREDENTIALS.pin);
    return app;
  };

  test('asks for a missing name', async () => {
    const { press } = await renderApp({ members: [] });

    await press('Get started');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('keeps the name when the write fails', async () => {
    const { phone, press, user } = await renderApp({ members: [] });
    await user.type(screen.getByLabelText('Your name'), 'Sam');
    phone.services.storage.shouldRejectWrites = true;

    await press('Get started');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam');
  });

  test('starts the PIN again when its confirmation differs', async () => {
    const app = await startPinSetup();

    await enterPin(app, WRONG_PIN);

    expect(screen.getByText('Those didn’t match. Try again.')).toBeOnTheScreen();
  });

  test('shows the recovery code before it saves anything', async () => {
    const app = await startPinSetup();

    await enterPin(app, CREDENTIALS.pin);

    expect(screen.getByTestId('recoveryCode')).toHaveTextContent(/^\w{4}-\w{4}-\w{4}$/);
    expect(app.phone.state.members).toEqual([]);
  });

  test('a stray tap does not dismiss the recovery code', async () => {
    const app = await startPinSetup();
    await enterPin(app, CREDENTIALS.pin);

    await app.press('Continue');

    expect(screen.getByTestId('recoveryCode')).toBeOnTheScreen();
  });
});

describe('a member card', () => {
  test('gives the role, age, due doses and next appointment', async () => {
    await openFamilyTab({
      localTime: '2027-03-01T08:05',
      members: [SAM, { ...MAYA, birthYear: 2016 }],
      medicines: [buildMedicine()],
      events: [buildEvent({ memberIds: [MAYA.id] })],
    });

    const name = 'Maya, Child · 11, 1 dose due, Football · tomorrow 17:00';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('the Member Editor', () => {
  test('offers a PIN after a child is added', async () => {
    const app = await openFamilyTab({ members: [SAM] });
    await app.press('Add member');
    await app.user.type(screen.getByLabelText('Name'), 'Maya');
    await app.press('Save member');

    await app.press('Set PIN for Sam');
    await setUpPin(app);

    expect(app.phone.state.members[0].pinHash).not.toBeNull();
  });

  test('offers the last parent neither another role nor removal', async () => {
    await openEditor('Sam');

    expect(screen.getByRole('radio', { name: 'Child' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Remove from family' })).toBeNull();
  });

  test('says what goes with a member before removing them', async () => {
    const { press } = await openEditor('Maya', {
      medicines: [buildMedicine()],
      events: [
        buildEvent({ id: 'own', memberIds: [MAYA.id] }),
        buildEvent({ id: 'shared', memberIds: [MAYA.id, LEO.id] }),
      ],
    });

    await press('Remove from family');

    expect(screen.getByText('1 medicine and its dose history will be deleted')).toBeOnTheScreen();
    expect(screen.getByText('1 event will be deleted')).toBeOnTheScreen();
    expect(screen.getByText('1 shared event stays, without them')).toBeOnTheScreen();
  });

  test('returns to the Family tab after parents remove themselves', async () => {
    const { press } = await openEditor('Sam', { members: [SAM, MAYA, PRIYA] });

    await press('Remove from family');
    await press('Remove');

    expect(screen.getByRole('button', { name: 'Switch member, now Maya' })).toBeOnTheScreen();
  });

  test('returns to a read-only profile after parents make themselves a child', async () => {
    const { press } = await openEditor('Sam', { members: [SAM, PRIYA] });

    await press('Child', 'radio');
    await press('Save member');

    expect(screen.getByRole('heading', { name: 'Sam' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit Sam' })).toBeNull();
  });

  test('closes when a child becomes active', async () => {
    const { phone, settle, user } = await openEditor('Maya');
    await user.type(screen.getByLabelText('Name'), 'Unsaved');

    await settle(() => phone.run(switchMember(LEO.id)));

    expect(screen.queryByRole('button', { name: 'Save member' })).toBeNull();
  });
});

describe('the PIN pad', () => {
  const openLockedPinPad = async () => {
    const app = await openFamilyTab({
      members: [await protectMember(SAM), MAYA],
      settings: { activeMemberId: MAYA.id },
      device: { pinAttemptsByMemberId: { [SAM.id]: { failureCount: 4, lockedUntil: null } } },
    });
    await app.press('Switch member, now Maya');
    await app.press('Sam, Parent · needs a PIN');
    await enterPin(app, WRONG_PIN);
    return app;
  };

  const advanceSeconds = ({ phone, settle }: RenderedApp, secondCount: number) => {
    phone.services.clock.currentTimeMs += secondCount * 1000;
    return settle(() => jest.advanceTimersByTime(1000));
  };

  test('counts a lockout down', async () => {
    const app = await openLockedPinPad();

    await advanceSeconds(app, 15);

    expect(screen.getByText('Try again in 0:45')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  test('accepts the PIN once the lockout ends', async () => {
    const app = await openLockedPinPad();

    await advanceSeconds(app, 60);
    await enterPin(app, CREDENTIALS.pin);

    expect(app.phone.state.settings.activeMemberId).toBe(SAM.id);
  });
});

describe('the parent confirmation', () => {
  const refId = 'cetirizine@2027-03-01T08:00';
  const openPrompt = (activeMemberId = LEO.id) =>
    renderApp({
      medicines: [buildMedicine()],
      settings: { activeMemberId },
      device: {
        hasAskedPermission: true,
        deferredActions: [{ actionId: 'take', refId, pressedAt: '2027-03-01T12:00:00.000Z' }],
      },
    });

  test('offers a child no way to discard the action', async () => {
    await openPrompt();

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  test('lets a parent discard the action without performing it', async () => {
    const { phone, press } = await openPrompt(SAM.id);

    await press('Discard');

    expect(phone.state.device.deferredActions).toEqual([]);
    expect(phone.state.medicines[0].stock).toBe(10);
  });

  test('returns after a restart when it was postponed', async () => {
    const { press, restart } = await openPrompt();

    await press('Ask later');
    await restart();

    expect(screen.getByRole('button', { name: 'Confirm as Sam' })).toBeOnTheScreen();
  });
});

test('the report can retry a month that could not be read', async () => {
  const medicine = buildMedicine();
  const { phone, press } = await openFamilyTab({
    medicines: [medicine],
    doseLogs: [buildDose(medicine, '2026-12-10T08:00', { state: 'missed' })],
  });
  await press(/^Maya,/);
  await press('Doctor’s report');
  phone.services.storage.shouldRejectReads = true;
  await press('90 days', 'radio');
  phone.services.storage.shouldRejectReads = false;

  await press('Try again');

  expect(screen.getByLabelText('Missed, 1')).toBeOnTheScreen();
});
