import { CREDENTIALS, NEW_CREDENTIALS, protectMember } from '../../../test/fixtures/pins';
import { buildMember, MAYA, SAM } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { HUE_FILLS } from '../../shared/theme/memberColours';
import { switchMember } from '../pins/pinThunks';
import type { MemberInput } from './memberSchema';
import { selectMember } from './memberSelectors';
import { createFirstParent, createMember, updateMember } from './memberThunks';

const NOOR: MemberInput = { name: 'Noor', role: 'child', colour: HUE_FILLS.red, birthYear: 2020 };
const PRIYA = buildMember({ id: 'priya', name: 'Priya' });
const NO_HASHES = { pinHash: null, recoveryCodeHash: null };

describe('createFirstParent', () => {
  const input = { name: ' Sam ', colour: HUE_FILLS.teal };

  test('stores the parent as the active member in one write', async () => {
    const phone = await openTestPhone({ members: [] });
    const setMany = jest.spyOn(phone.services.storage, 'setMany');

    await phone.run(createFirstParent(input));
    await phone.restart();

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(phone.state.members).toMatchObject([
      { id: phone.state.settings.activeMemberId, name: 'Sam', role: 'parent' },
    ]);
  });

  test('is refused when members exist', async () => {
    const phone = await openTestPhone();

    const result = await phone.run(createFirstParent(input));

    expect(result).toEqual({ isOk: false, failure: 'familyExists' });
  });

  test('creates one parent for a double tap', async () => {
    const phone = await openTestPhone({ members: [] });

    await Promise.all([phone.run(createFirstParent(input)), phone.run(createFirstParent(input))]);

    expect(phone.state.members).toHaveLength(1);
  });
});

describe('createMember', () => {
  test('stores the member', async () => {
    const phone = await openTestPhone({ members: [SAM] });

    await phone.run(createMember(NOOR));
    await phone.restart();

    expect(phone.state.members).toMatchObject([SAM, NOOR]);
  });

  test.each([
    ['a blank name', { name: '  ' }],
    ['a name of 41 characters', { name: 'N'.repeat(41) }],
    ['a birth year in the future', { birthYear: 2028 }],
  ])('refuses %s', async (_description, fields) => {
    const phone = await openTestPhone();

    const result = await phone.run(createMember({ ...NOOR, ...fields }));

    expect(result).toEqual({ isOk: false, failure: 'invalidInput' });
  });

  test('gives a child no PIN', async () => {
    const phone = await openTestPhone();

    await phone.run(createMember(NOOR, CREDENTIALS));

    expect(phone.state.members.at(-1)).toMatchObject(NO_HASHES);
  });

  test('offers PINs when a child is added while a parent has none', async () => {
    const phone = await openTestPhone({ members: [await protectMember(SAM), PRIYA] });

    await phone.run(createMember(NOOR));

    expect(phone.state.device.shouldOfferPins).toBe(true);
  });

  test('offers no PINs when every parent has one', async () => {
    const phone = await openTestPhone({ members: [await protectMember(SAM)] });

    await phone.run(createMember(NOOR));

    expect(phone.state.device.shouldOfferPins).toBe(false);
  });

  test('offers no PINs when a parent is added', async () => {
    const phone = await openTestPhone({ members: [SAM] });

    await phone.run(createMember({ ...NOOR, role: 'parent' }));

    expect(phone.state.device.shouldOfferPins).toBe(false);
  });
});

describe('updateMember', () => {
  /** Sam is active, and Priya has a PIN. */
  const openPhone = async () =>
    openTestPhone({
      members: [SAM, await protectMember(PRIYA), MAYA],
      settings: { activeMemberId: SAM.id },
    });

  test('keeps the PIN when other fields change', async () => {
    const phone = await openPhone();
    const before = selectMember(phone.state, PRIYA.id);

    await phone.run(updateMember(PRIYA.id, { ...PRIYA, name: 'Mum' }));

    expect(selectMember(phone.state, PRIYA.id)).toEqual({ ...before, name: 'Mum' });
  });

  test('replaces the PIN', async () => {
    const phone = await openPhone();

    await phone.run(updateMember(PRIYA.id, PRIYA, NEW_CREDENTIALS));

    const result = await phone.run(switchMember(PRIYA.id, NEW_CREDENTIALS.pin));
    expect(result).toEqual({ isOk: true, value: 'accepted' });
  });

  test('removes the recovery code with the PIN', async () => {
    const phone = await openPhone();

    await phone.run(updateMember(PRIYA.id, PRIYA, null));

    expect(selectMember(phone.state, PRIYA.id)).toMatchObject(NO_HASHES);
  });

  test('removes the PIN of a parent who becomes a child', async () => {
    const phone = await openPhone();

    await phone.run(updateMember(PRIYA.id, { ...PRIYA, role: 'child' }));

    expect(selectMember(phone.state, PRIYA.id)).toMatchObject({ role: 'child', ...NO_HASHES });
  });

  test('refuses to make the last parent a child', async () => {
    const phone = await openTestPhone();

    const result = await phone.run(updateMember(SAM.id, { ...SAM, role: 'child' }));

    expect(result).toEqual({ isOk: false, failure: 'lastParent' });
  });
});
