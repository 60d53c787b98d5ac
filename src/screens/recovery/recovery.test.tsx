import { screen } from '@testing-library/react-native';

import { buildDose, buildMedicine, MAYA, SAM } from '../../../test/fixtures/records';
import { TestPhone } from '../../../test/fixtures/TestPhone';
import { renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

const NOTICE_TITLE = 'Some data couldn’t be read';

const renderWithValue = (key, text, family = {}) => {
  const phone = new TestPhone({ medicines: [buildMedicine()], ...family });
  phone.services.storage.values.set(key, text);
  return renderApp(phone);
};

test('Retry opens the app once storage can be read', async () => {
  const phone = new TestPhone();
  phone.services.storage.shouldRejectReads = true;
  const { press } = await renderApp(phone);
  phone.services.storage.shouldRejectReads = false;

  await press('Retry');

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
});

test('asks for an update when a newer version wrote the data', async () => {
  await renderWithValue('index', '{"formatVersion":2}');

  expect(screen.getByText('Update Kinday')).toBeOnTheScreen();
});

describe('lost members', () => {
  const openNamesForm = async () => {
    const app = await renderWithValue('members', '[', { settings: { activeMemberId: SAM.id } });
    await app.press('Enter the names again');
    return app;
  };

  test('are recreated with the names that the user enters', async () => {
    const { phone, press, user } = await openNamesForm();

    await user.paste(screen.getByLabelText('Name of person 2'), 'Maya');
    await press('Save family');

    expect(phone.state.members[1]).toMatchObject({ id: MAYA.id, name: 'Maya', role: 'child' });
  });

  test('need a parent', async () => {
    const { press, user } = await openNamesForm();

    await user.press(screen.getAllByRole('radio', { name: 'Child' })[0]);
    await press('Save family');

    expect(screen.getByText('Your family needs at least one parent.')).toBeOnTheScreen();
  });
});

describe('the notice', () => {
  test('names a lost month of the dose log, and warns before a dose is given', async () => {
    const doseLogs = [buildDose(buildMedicine(), '2027-02-28T20:00')];

    await renderWithValue('doseLogs/2027-02', '[', { doseLogs });

    expect(screen.getByText('The dose log for February 2027')).toBeOnTheScreen();
    expect(screen.getByText('Check before giving a dose')).toBeOnTheScreen();
  });

  test('ends when a parent continues', async () => {
    const { press, restart } = await renderWithValue('events', '[');

    await press('Continue');
    await restart();

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('returns after a child continues', async () => {
    const family = { settings: { activeMemberId: MAYA.id } };
    const { press, restart } = await renderWithValue('events', '[', family);

    await press('Continue');
    await restart();

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });
});
