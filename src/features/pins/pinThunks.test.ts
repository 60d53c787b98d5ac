import {
  CREDENTIALS,
  NEW_CREDENTIALS,
  protectMember,
  WRONG_PIN,
} from '../../../test/fixtures/pins';
import { buildMember, LEO, MAYA, SAM } from '../../../test/fixtures/records';
import { openTestPhone, type TestPhone } from '../../../test/fixtures/TestPhone';
import { getRemainingLockoutMs } from './pinLockout';
import { selectPinAttempts } from './pinSelectors';
import { checkRecoveryCode, resetPin, setPin, switchMember } from './pinThunks';

const PRIYA = buildMember({ id: 'priya', name: 'Priya' });
const WRONG_CODE = 'XXXXXXXXXXXX';
const ACCEPTED = { isOk: true, value: 'accepted' };
const REJECTED = { isOk: true, value: 'rejected' };
const LOCKED = { isOk: true, value: 'locked' };

/** Sam has a PIN and Priya has none. */
const openPhone = async (activeMemberId = MAYA.id) =>
  openTestPhone({
    members: [await protectMember(SAM), PRIYA, MAYA, LEO],
    settings: { activeMemberId },
  });

const enterWrongPins = async (phone: TestPhone, attemptCount: number) => {
  for (let index = 0; index < attemptCount; index++) {
    await phone.run(switchMember(SAM.id, WRONG_PIN));
  }
};

const getLockoutMinutes = ({ state, services }: TestPhone) =>
  getRemainingLockoutMs(selectPinAttempts(state, SAM.id), services.clock.currentTimeMs) / 60_000;

describe('switching', () => {
  test.each([
    ['a child', LEO.id],
    ['a parent without a PIN', PRIYA.id],
  ])('to %s needs no PIN', async (_description, memberId) => {
    const phone = await openPhone();

    await phone.run(switchMember(memberId));

    expect(phone.state.settings.activeMemberId).toBe(memberId);
  });

  test('with the right PIN lasts across a restart', async () => {
    const phone = await openPhone();

    await phone.run(switchMember(SAM.id, CREDENTIALS.pin));
    await phone.restart();

    expect(phone.state.settings.activeMemberId).toBe(SAM.id);
  });

  test.each([
    ['a wrong PIN', WRONG_PIN],
    ['no PIN', undefined],
    ['the recovery code as the PIN', CREDENTIALS.recoveryCode],
  ])('with %s keeps the child active', async (_description, pin) => {
    const phone = await openPhone();

    expect(await phone.run(switchMember(SAM.id, pin))).toEqual(REJECTED);
    expect(phone.state.settings.activeMemberId).toBe(MAYA.id);
  });

  test('from another parent needs the PIN too', async () => {
    const phone = await openPhone(PRIYA.id);

    expect(await phone.run(switchMember(SAM.id))).toEqual(REJECTED);
  });
});

describe('lockout', () => {
  test('the fifth attempt can still succeed', async () => {
    const phone = await openPhone();
    await enterWrongPins(phone, 4);

    expect(await phone.run(switchMember(SAM.id, CREDENTIALS.pin))).toEqual(ACCEPTED);
    expect(getLockoutMinutes(phone)).toBe(0);
  });

  test('refuses the right PIN after five wrong ones, across a restart', async () => {
    const phone = await openPhone();
    await enterWrongPins(phone, 5);

    await phone.restart();

    expect(await phone.run(switchMember(SAM.id, CREDENTIALS.pin))).toEqual(LOCKED);
  });

  test('ends after one minute', async () => {
    const phone = await openPhone();
    await enterWrongPins(phone, 5);

    phone.services.clock.advanceMinutes(1);

    expect(await phone.run(switchMember(SAM.id, CREDENTIALS.pin))).toEqual(ACCEPTED);
  });

  test('doubles with every five wrong PINs', async () => {
    const phone = await openPhone();
    const durations = [];

    for (let index = 0; index < 4; index++) {
      await enterWrongPins(phone, 5);
      durations.push(getLockoutMinutes(phone));
      phone.services.clock.advanceMinutes(getLockoutMinutes(phone));
    }

    expect(durations).toEqual([1, 2, 4, 8]);
  });

  test('is not extended by attempts during it', async () => {
    const phone = await openPhone();

    await enterWrongPins(phone, 10);

    expect(getLockoutMinutes(phone)).toBe(1);
  });

  test('counts from zero again after the right PIN', async () => {
    const phone = await openPhone();
    await enterWrongPins(phone, 3);
    await phone.run(switchMember(SAM.id, CREDENTIALS.pin));
    await phone.run(switchMember(MAYA.id));

    await enterWrongPins(phone, 4);

    expect(getLockoutMinutes(phone)).toBe(0);
  });

  test('does not last a year when the clock is corrected by a year', async () => {
    const phone = await openPhone();
    await enterWrongPins(phone, 5);

    phone.services.clock.setLocalTime('2026-03-01T07:00');

    expect(getLockoutMinutes(phone)).toBe(0);
  });

  test.each([WRONG_PIN, CREDENTIALS.pin])(
    'a failing write does not reveal whether %s is right',
    async pin => {
      const phone = await openPhone();
      phone.services.storage.shouldRejectWrites = true;

      const result = await phone.run(switchMember(SAM.id, pin));

      expect(result).toEqual({ isOk: false, failure: 'storageFailed' });
    },
  );
});

describe('setting a PIN', () => {
  test('another parent can replace a PIN that is locked out', async () => {
    const phone = await openPhone(PRIYA.id);
    await enterWrongPins(phone, 5);

    await phone.run(setPin(SAM.id, NEW_CREDENTIALS));

    expect(await phone.run(switchMember(SAM.id, NEW_CREDENTIALS.pin))).toEqual(ACCEPTED);
  });

  test('is refused for a child', async () => {
    const phone = await openPhone(SAM.id);

    const result = await phone.run(setPin(MAYA.id, NEW_CREDENTIALS));

    expect(result).toEqual({ isOk: false, failure: 'invalidInput' });
  });

  test.each(['123', '12345', '12a4', ''])('refuses "%s"', async pin => {
    const phone = await openPhone(SAM.id);

    const result = await phone.run(setPin(SAM.id, { ...NEW_CREDENTIALS, pin }));

    expect(result).toEqual({ isOk: false, failure: 'invalidInput' });
  });

  test('leaves neither the PIN nor the code in the store or the storage', async () => {
    const phone = await openPhone(SAM.id);

    await phone.run(setPin(SAM.id, NEW_CREDENTIALS));

    const contents = JSON.stringify(phone.state) + [...phone.services.storage.values.values()];
    expect(contents).not.toMatch(new RegExp(`\\b${NEW_CREDENTIALS.pin}\\b`));
    expect(contents).not.toContain(NEW_CREDENTIALS.recoveryCode);
  });
});

describe('the recovery code', () => {
  test('is accepted in lower case with spaces', async () => {
    const phone = await openPhone();

    expect(await phone.run(checkRecoveryCode(SAM.id, 'acde hjkm 3479'))).toEqual(ACCEPTED);
  });

  test('replaces the PIN', async () => {
    const phone = await openPhone();

    await phone.run(resetPin(SAM.id, CREDENTIALS.recoveryCode, NEW_CREDENTIALS));

    expect(await phone.run(switchMember(SAM.id, CREDENTIALS.pin))).toEqual(REJECTED);
    expect(await phone.run(switchMember(SAM.id, NEW_CREDENTIALS.pin))).toEqual(ACCEPTED);
  });

  test('resets a PIN only once', async () => {
    const phone = await openPhone();

    await phone.run(resetPin(SAM.id, CREDENTIALS.recoveryCode, NEW_CREDENTIALS));

    expect(await phone.run(checkRecoveryCode(SAM.id, CREDENTIALS.recoveryCode))).toEqual(REJECTED);
  });

  test.each([
    ['with a wrong code', SAM.id],
    ['of a parent who has no code', PRIYA.id],
  ])('resets no PIN %s', async (_description, memberId) => {
    const phone = await openPhone();
    const { members } = phone.state;

    await phone.run(resetPin(memberId, WRONG_CODE, NEW_CREDENTIALS));

    expect(phone.state.members).toEqual(members);
  });

  test('counts towards the lockout', async () => {
    const phone = await openPhone();
    await enterWrongPins(phone, 4);

    await phone.run(checkRecoveryCode(SAM.id, WRONG_CODE));

    expect(getLockoutMinutes(phone)).toBe(1);
  });

  test('is refused during a lockout', async () => {
    const phone = await openPhone();
    await enterWrongPins(phone, 5);

    expect(await phone.run(checkRecoveryCode(SAM.id, CREDENTIALS.recoveryCode))).toEqual(LOCKED);
  });
});
