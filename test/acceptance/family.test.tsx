import { screen, within } from '@testing-library/react-native';

import { buildMedicine, LEO } from '../fixtures/records';
import { renderApp } from '../renderApp';

jest.useFakeTimers();

const SIBLING_MEDICINE_CONTROLS = ['Edit medicine', 'More actions', 'Schedule pickup'];
const TEMPLATE_NAME = /^(Health|Sports|Pharmacy|Other|Doses), /;

test('check 1: a fresh install starts with an empty calendar and one parent', async () => {
  const { openTab, press, user } = await renderApp({ members: [] });

  await user.type(screen.getByLabelText('Your name'), 'Sam');
  await press('Get started');

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
  await openTab('Family');
  const members = within(screen.getByTestId('family.members'));
  expect(members.getAllByRole('button', { name: /Parent|Child/ })).toHaveLength(1);
  expect(members.getByRole('button', { name: /^Sam, Parent/ })).toBeOnTheScreen();
});

describe('check 10: the child role', () => {
  const renderFamily = async () => {
    const app = await renderApp({
      medicines: [buildMedicine({ name: 'Iron', memberId: LEO.id })],
      device: { hasAskedPermission: true },
    });
    const switchToMaya = async () => {
      await app.press('Switch member, now Sam');
      await app.press('Maya, Child');
    };
    return { ...app, switchToMaya };
  };

  const listMedicineControls = () =>
    SIBLING_MEDICINE_CONTROLS.filter(name => screen.queryByRole('button', { name }));

  test('there is no edit control on a sibling’s medicine', async () => {
    const { openTab, press, switchToMaya } = await renderFamily();
    await openTab('Medicines');
    await press(/^Iron, 1 tablet · Every day/);
    expect(listMedicineControls()).toEqual(SIBLING_MEDICINE_CONTROLS);
    await press('Back');

    await switchToMaya();
    await press(/^Iron, 1 tablet · Every day/);

    expect(screen.getByRole('heading', { name: 'Iron' })).toBeOnTheScreen();
    expect(listMedicineControls()).toEqual([]);
    expect(screen.queryAllByRole('button', { name: /^(Take|Skip) |stock/ })).toEqual([]);
  });

  test('Settings templates are read-only', async () => {
    const { openTab, switchToMaya } = await renderFamily();
    await openTab('Settings');
    expect(screen.getAllByRole('button', { name: TEMPLATE_NAME })).toHaveLength(5);

    await switchToMaya();

    expect(screen.getByText('Sports')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: TEMPLATE_NAME })).toEqual([]);
  });
});
