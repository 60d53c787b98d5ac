import { buildMedicine, MAYA, SAM } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { recreateMembers } from './recreateMembers';

const PARENT = { memberId: SAM.id, name: 'Samuel', role: 'parent' };
const CHILD = { memberId: MAYA.id, name: 'May', role: 'child' };

const openWithLostMembers = () =>
  openTestPhone({
    members: [],
    medicines: [buildMedicine()],
    settings: { activeMemberId: MAYA.id },
    device: { recoveredKeys: ['members', 'events'] },
  });

const recreate = async members => {
  const phone = await openWithLostMembers();
  const result = await phone.run(recreateMembers({ members }));
  await phone.restart();
  return { state: phone.state, result };
};

test('recreates members under the ids that their records hold', async () => {
  const { state } = await recreate([CHILD, PARENT]);

  expect(state.members).toMatchObject([
    { id: MAYA.id, name: 'May', role: 'child' },
    { id: SAM.id, name: 'Samuel', role: 'parent' },
  ]);
});

test('gives a blank name a placeholder', async () => {
  const { state } = await recreate([PARENT, { ...CHILD, name: '  ' }]);

  expect(state.members[1].name).toBe('Person 2');
});

test('makes a parent active', async () => {
  const { state } = await recreate([CHILD, PARENT]);

  expect(state.settings.activeMemberId).toBe(SAM.id);
});

test('keeps the notice about other lost data', async () => {
  const { state } = await recreate([CHILD, PARENT]);

  expect(state.device.recoveredKeys).toEqual(['events']);
});

test.each([
  ['without a parent', [CHILD]],
  ['without a member who has a medicine', [PARENT]],
])('refuses a family %s', async (_case, members) => {
  const { result } = await recreate(members);

  expect(result).toEqual({ isOk: false, failure: 'invalidInput' });
});

test('refuses to replace a family that is not lost', async () => {
  const phone = await openTestPhone({ settings: { activeMemberId: MAYA.id } });

  const result = await phone.run(recreateMembers({ members: [{ ...CHILD, role: 'parent' }] }));

  expect(result).toEqual({ isOk: false, failure: 'familyExists' });
});
