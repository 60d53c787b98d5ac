import { screen, within } from '@testing-library/react-native';

import { buildDose, buildMedicine, LEO, MAYA } from '../../../test/fixtures/records';
import type { PhoneOptions } from '../../../test/fixtures/TestPhone';
import { renderApp } from '../../../test/renderApp';
import { ANSWER_FEEDBACK_MS, DOUBLE_TAP_MS } from '../../widgets/doses/tapTiming';

jest.useFakeTimers();

const CETIRIZINE = buildMedicine();
const IRON = buildMedicine({ id: 'iron', name: 'Iron', memberId: LEO.id, times: ['08:00'] });
const IBUPROFEN = buildMedicine({
  id: 'ibuprofen',
  name: 'Ibuprofen',
  doseAmount: 5,
  doseUnit: 'ml',
  stock: 100,
  times: [],
  schedule: { type: 'asNeeded', minimumIntervalHours: 6, dailyMaximumCount: 3 },
});

const openMedicines = async (options: PhoneOptions) => {
  const app = await renderApp({ localTime: '2027-03-01T08:05', ...options });
  await app.openTab('Medicines');
  const advanceTimers = (durationMs: number) =>
    app.settle(() => jest.advanceTimersByTime(durationMs));
  return { ...app, advanceTimers, getStock: () => app.phone.state.medicines[0].stock };
};

const getFirstRow = () => within(screen.getByTestId('todayDoses')).getAllByTestId(/^dose\./)[0];

test('a family without medicines is invited to add one', async () => {
  await openMedicines({});

  expect(screen.getByText('No medicines yet')).toBeOnTheScreen();
});

test('a due dose takes one tap', async () => {
  const { press } = await openMedicines({ medicines: [CETIRIZINE] });

  await press('Take Cetirizine, Maya, 08:00');

  expect(screen.getByText('Taken 08:05 by Sam')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 doses taken')).toBeOnTheScreen();
});

test('Undo offers the dose again', async () => {
  const { press, getStock } = await openMedicines({ medicines: [CETIRIZINE] });
  await press('Take Cetirizine, Maya, 08:00');

  await press('Undo');

  expect(screen.getByRole('button', { name: 'Take Cetirizine, Maya, 08:00' })).toBeOnTheScreen();
  expect(getStock()).toBe(10);
});

test('a taken dose keeps its position until its check has been shown', async () => {
  const { press, advanceTimers } = await openMedicines({ medicines: [CETIRIZINE, IRON] });

  await press('Take Cetirizine, Maya, 08:00');
  expect(getFirstRow()).toHaveTextContent(/Cetirizine/);

  await advanceTimers(ANSWER_FEEDBACK_MS);
  expect(getFirstRow()).toHaveTextContent(/Iron/);
});

test('a row that has just moved ignores a press', async () => {
  const { press, advanceTimers } = await openMedicines({ medicines: [CETIRIZINE, IRON] });
  await press('Take Cetirizine, Maya, 08:00');
  await advanceTimers(ANSWER_FEEDBACK_MS);

  await press('Take Iron, Leo, 08:00');

  expect(getFirstRow()).toHaveTextContent(/Due now/);
});

describe('a second dose soon after the first', () => {
  const takeBothDoses = async () => {
    const app = await openMedicines({ medicines: [CETIRIZINE] });
    await app.press('Take Cetirizine, Maya, 08:00');
    await app.press('Take Cetirizine, Maya, 20:00');
    return app;
  };

  test('asks first, naming when and by whom', async () => {
    const { getStock } = await takeBothDoses();

    expect(screen.getByText(/1 tablet, today at 08:05, logged by Sam/)).toBeOnTheScreen();
    expect(getStock()).toBe(9);
  });

  test('cannot be confirmed by a double tap', async () => {
    await takeBothDoses();

    expect(screen.getByRole('button', { name: 'Take anyway' })).toBeDisabled();
  });

  test('is logged once confirmed', async () => {
    const { press, advanceTimers, getStock } = await takeBothDoses();
    await advanceTimers(DOUBLE_TAP_MS);

    await press('Take anyway');

    expect(getStock()).toBe(8);
  });
});

test('a child can answer only their own doses, and cannot add a medicine', async () => {
  await openMedicines({ medicines: [CETIRIZINE, IRON], settings: { activeMemberId: MAYA.id } });

  expect(screen.getByRole('button', { name: 'Take Cetirizine, Maya, 08:00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Iron, 1 tablet, 08:00/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Take Iron|Add medicine)/ })).not.toBeOnTheScreen();
});

test('a finished course says so, without a low-stock badge', async () => {
  await openMedicines({ medicines: [{ ...CETIRIZINE, endDate: '2027-02-27', stock: 1 }] });

  expect(screen.getByText('Course finished')).toBeOnTheScreen();
  expect(screen.queryByText(/Low stock/)).not.toBeOnTheScreen();
});

describe('an as-needed medicine', () => {
  test('shows the logged dose, the count and when the next is allowed', async () => {
    const { press, user } = await openMedicines({ medicines: [IBUPROFEN] });

    await press('Log dose of Ibuprofen for Maya');
    await user.paste(screen.getByLabelText('Amount'), '7,5');
    await press('Save dose');

    expect(screen.getByText('7.5 ml, today at 08:05, logged by Sam')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 in 24 hours')).toBeOnTheScreen();
    expect(screen.getByText('Next allowed today at 14:05')).toBeOnTheScreen();
  });

  test('logs an early dose only after a confirmation', async () => {
    const actedAt = '2027-03-01T11:00:00.000Z';
    const doseLogs = [buildDose(IBUPROFEN, '2027-03-01T06:00', { state: 'taken', actedAt })];
    const app = await openMedicines({ medicines: [IBUPROFEN], doseLogs });

    await app.press('Log dose of Ibuprofen for Maya');
    await app.press('Save dose');
    expect(app.getStock()).toBe(100);

    await app.advanceTimers(DOUBLE_TAP_MS);
    await app.press('Log anyway');
    expect(app.getStock()).toBe(95);
  });
});
