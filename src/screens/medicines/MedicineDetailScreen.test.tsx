import { fireEvent, screen } from '@testing-library/react-native';

import { buildDose, buildEvent, buildMedicine, LEO } from '../../../test/fixtures/records';
import { type PhoneOptions, TestPhone } from '../../../test/fixtures/TestPhone';
import { renderApp } from '../../../test/renderApp';
import { destinationRequested } from '../../features/navigation/destinationSlice';

jest.useFakeTimers();

const MEDICINE = buildMedicine();
const MISSED_DOSE = buildDose(MEDICINE, '2027-02-28T08:00', { state: 'missed' });
const PICKUP = buildEvent({ medicineId: MEDICINE.id, pickupQty: 30, location: 'High Street' });
const EDIT_CONTROLS = /^(Edit medicine|Adjust stock|Add 1|Schedule pickup|Yesterday, 08:00)/;

/** Opens the screen as a notification does, after `prepare` has run on the started phone. */
const openDetail = async (options: PhoneOptions = {}, prepare = (_phone: TestPhone) => {}) => {
  const app = await renderApp({ medicines: [MEDICINE], ...options });
  const request = (type: 'medicine' | 'pickup') =>
    app.settle(() =>
      app.phone.store.dispatch(destinationRequested({ type, medicineId: MEDICINE.id })),
    );
  prepare(app.phone);
  await request('medicine');
  return { ...app, request };
};

const getStock = () => screen.getByTestId('stock');

test('a new medicine has no history yet', async () => {
  await openDetail();

  expect(screen.getByText('No history yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last 30 days, —')).toBeOnTheScreen();
});

test('a due dose can be taken from the screen that its reminder opens', async () => {
  const { press } = await openDetail({ localTime: '2027-03-01T08:00' });

  await press('Take Cetirizine, Maya, 08:00');

  expect(getStock()).toHaveTextContent('9 tablets');
});

describe('stock', () => {
  test('shows the days left and the depletion date', async () => {
    await openDetail();

    expect(screen.getByText('5 days left')).toBeOnTheScreen();
    expect(screen.getByText('Runs out Sat 6 Mar')).toBeOnTheScreen();
  });

  test.each([
    ['Add 1 tablet to stock', '11 tablets'],
    ['Remove 1 tablet from stock', '9 tablets'],
  ])('"%s" leaves %s', async (label, expected) => {
    const { press } = await openDetail();

    await press(label);

    expect(getStock()).toHaveTextContent(expected);
  });

  test.each([
    ['Add', '12.5 tablets'],
    ['Remove', '7.5 tablets'],
    ['Recount', '2.5 tablets'],
  ])('%s with 2½ leaves %s', async (mode, expected) => {
    const { press } = await openDetail();

    await press(/^Adjust stock/);
    await press(mode, 'radio');
    fireEvent.changeText(screen.getByLabelText(/^Amount/), '2½');
    await press('Save stock');

    expect(getStock()).toHaveTextContent(expected);
  });
});

test('a tap on the heatmap shows that day', async () => {
  await openDetail({ doseLogs: [MISSED_DOSE] });
  const grid = screen.getByTestId('heatmap.grid');
  fireEvent(grid, 'layout', { nativeEvent: { layout: { width: 120 } } });

  fireEvent(grid, 'responderRelease', { nativeEvent: { locationX: 105, locationY: 140 } });

  expect(screen.getByTestId('heatmap.selectedDay')).toHaveTextContent('Yesterday1 missed');
});

test('correcting a missed dose to taken updates the log and the stock', async () => {
  const { press } = await openDetail({ doseLogs: [MISSED_DOSE] });

  await press(/^Yesterday, 08:00, Missed/);
  await press('Taken', 'radio');
  await press('Save correction');

  expect(screen.getByText('Taken 08:00 by Sam')).toBeOnTheScreen();
  expect(getStock()).toHaveTextContent('9 tablets');
});

test('history that fails to load shows no streak until Retry succeeds', async () => {
  const doseLogs = [buildDose(MEDICINE, '2026-06-01T08:00', { state: 'taken' }), MISSED_DOSE];
  const { phone, press } = await openDetail({ doseLogs }, ({ services }) => {
    services.storage.shouldRejectReads = true;
  });
  expect(screen.getByLabelText('Best streak, —')).toBeOnTheScreen();

  phone.services.storage.shouldRejectReads = false;
  await press('Retry');

  expect(screen.getByLabelText('Best streak, 1')).toBeOnTheScreen();
});

describe('the Pickup sheet', () => {
  test('opens each time that it is requested on a mounted screen', async () => {
    const { press, request } = await openDetail();
    await request('pickup');
    await press('Close');
    expect(screen.queryByRole('button', { name: 'Add to calendar' })).not.toBeOnTheScreen();

    await request('pickup');

    expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
  });

  test('names the fields that are missing', async () => {
    const { press } = await openDetail();

    await press('Schedule pickup');
    await press('Add to calendar');

    expect(screen.getByText('Enter the pharmacy’s name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
  });

  test('changes the booked pickup instead of adding another', async () => {
    const { phone, press } = await openDetail({ events: [PICKUP] });

    await press('Pickup tomorrow at 17:00');
    await press('Change pickup');
    fireEvent.changeText(screen.getByLabelText('Quantity expected'), '60');
    await press('Save pickup');

    expect(phone.state.events).toMatchObject([{ location: 'High Street', pickupQty: 60 }]);
  });

  test('adds a collected pickup to the stock', async () => {
    const { press } = await openDetail({ events: [PICKUP] });

    await press('Pickup tomorrow at 17:00');
    await press('Mark collected');

    expect(getStock()).toHaveTextContent('40 tablets');
  });
});

test('Resume makes a paused medicine active', async () => {
  const { phone, press } = await openDetail({ medicines: [{ ...MEDICINE, status: 'paused' }] });

  await press('Resume');

  expect(phone.state.medicines[0].status).toBe('active');
});

test('a discontinued medicine offers only Delete', async () => {
  const medicines = [buildMedicine({ status: 'discontinued' })];
  const { press } = await openDetail({ medicines, doseLogs: [MISSED_DOSE] });
  expect(screen.queryByRole('button', { name: EDIT_CONTROLS })).not.toBeOnTheScreen();

  await press('More actions');

  expect(
    screen.getAllByRole('button', { name: /^(Pause|Resume|Discontinue|Delete),/ }),
  ).toHaveLength(1);
});

test('Delete removes the medicine after a confirmation', async () => {
  const { phone, press } = await openDetail();

  await press('More actions');
  await press(/^Delete,/);
  await press('Delete');

  expect(phone.state.medicines).toEqual([]);
  expect(screen.getByRole('tab', { name: 'Medicines' })).toBeOnTheScreen();
});

test('a child sees no control on a sibling’s medicine', async () => {
  await openDetail({ doseLogs: [MISSED_DOSE], settings: { activeMemberId: LEO.id } });

  expect(screen.queryByRole('button', { name: EDIT_CONTROLS })).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(More actions|Take)/ })).not.toBeOnTheScreen();
});

test('a medicine that was deleted says so', async () => {
  await openDetail({ medicines: [] });

  expect(screen.getByText('This medicine is gone')).toBeOnTheScreen();
});
