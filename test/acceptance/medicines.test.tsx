import { fireEvent, screen, within } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { LIGHT_THEME } from '../../src/shared/theme/themes';
import { buildMedicine } from '../fixtures/records';
import { renderApp } from '../renderApp';

jest.useFakeTimers();

const CARD_NAME = /^Cetirizine, 1 tablet · /;

const openMedicines = async (fields = {}) => {
  const app = await renderApp({
    medicines: [buildMedicine(fields)],
    localTime: '2027-03-01T08:00',
  });
  await app.openTab('Medicines');

  /** Moves the clock to a dose's time, lets the list settle, and presses that dose's button. */
  const answerAt = async (localTime: string, label = 'Take') => {
    app.phone.advanceTo(localTime);
    await app.settle(() => app.phone.open());
    await app.settle(() => jest.advanceTimersByTime(1000));
    await app.settle(() => jest.advanceTimersByTime(1000));
    await app.press(`${label} Cetirizine, Maya, ${localTime.slice(11)}`);
  };
  const listLowStockAlerts = () =>
    app.phone.notifier.deliveries.filter(({ kind }) => kind === 'lowstock');
  return { ...app, answerAt, listLowStockAlerts };
};

test('check 5: taking a dose reduces stock', async () => {
  const { press } = await openMedicines({ stock: 10 });

  await press('Take Cetirizine, Maya, 08:00');

  await press(CARD_NAME);
  expect(screen.getByTestId('stock')).toHaveTextContent('9 tablets');
  expect(screen.getByTestId('doseLog.2027-03-01T08:00')).toHaveTextContent(/Taken 08:00 by Sam/);
});

test('check 6: low stock alerts once', async () => {
  const { answerAt, listLowStockAlerts } = await openMedicines({ stock: 6, lowStockThreshold: 5 });

  await answerAt('2027-03-01T08:00');
  expect(listLowStockAlerts()).toHaveLength(1);

  await answerAt('2027-03-01T20:00');
  expect(screen.getByText('Low stock · 2 days left')).toBeOnTheScreen();
  expect(listLowStockAlerts()).toHaveLength(1);
});

test('check 7: a pickup booked from the alert refills the stock when it is done', async () => {
  const app = await openMedicines({ stock: 6, lowStockThreshold: 5 });
  const { phone, press, settle, user } = app;
  await press('Take Cetirizine, Maya, 08:00');

  await settle(() => phone.notifier.tap(app.listLowStockAlerts()[0].localId, 'bookPickup'));
  await user.type(screen.getByLabelText('Pharmacy'), 'High Street');
  await user.type(screen.getByLabelText('Quantity expected'), '30');
  await press('Add to calendar');
  await press('Back');
  await app.openTab('Calendar');
  await press(/^Pick up Cetirizine/);
  await press(/^Mark (done|collected)/);

  await press('Back');
  await app.openTab('Medicines');
  expect(screen.queryByText(/^Low stock/)).not.toBeOnTheScreen();
  await press(CARD_NAME);
  expect(screen.getByTestId('stock')).toHaveTextContent('35 tablets');
});

test('check 8: pausing removes reminders and pending doses', async () => {
  const { phone, press } = await openMedicines();
  expect(phone.notifier.pending).not.toEqual([]);

  await press(CARD_NAME);
  await press('More actions');
  await press(/^Pause,/);
  await press('Pause');

  const doses = Object.values(phone.state.doseLogs.months).flat();
  expect(phone.notifier.pending).toEqual([]);
  expect(doses.filter(({ state }) => state === 'pending')).toEqual([]);
});

test('check 9: a skip ends the current streak and leaves the best', async () => {
  const { answerAt, press } = await openMedicines();
  for (const date of ['2027-03-01', '2027-03-02', '2027-03-03']) {
    await answerAt(`${date}T08:00`);
    await answerAt(`${date}T20:00`);
  }

  await answerAt('2027-03-04T08:00', 'Skip');

  await press(CARD_NAME);
  const grid = screen.getByTestId('heatmap.grid');
  fireEvent(grid, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.getByLabelText('Day streak, 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak, 3')).toBeOnTheScreen();
  expect(within(grid).getByTestId('heatmap.2027-03-04').props.fill.payload).toBe(
    processColor(LIGHT_THEME.heatmapLevels[1]),
  );
});
