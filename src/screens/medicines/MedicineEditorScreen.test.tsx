import { fireEvent, screen } from '@testing-library/react-native';

import { buildMedicine, SAM } from '../../../test/fixtures/records';
import type { PhoneOptions } from '../../../test/fixtures/TestPhone';
import { renderApp } from '../../../test/renderApp';
import { answerDose } from '../../features/doses/doseThunks';

jest.useFakeTimers();

const fillFields = (texts: Record<string, string>) =>
  Object.entries(texts).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );

const REQUIRED_TEXTS = { Name: 'Cetirizine', 'Each dose': '1', Stock: '30' };

const openNewMedicine = async (options: PhoneOptions = { members: [SAM] }) => {
  const app = await renderApp(options);
  await app.openTab('Medicines');
  await app.press('Add medicine');
  return { ...app, getMedicine: () => app.phone.state.medicines[0] };
};

const openExistingMedicine = async () => {
  const app = await renderApp({ medicines: [buildMedicine()] });
  await app.openTab('Medicines');
  await app.press(/^Cetirizine.*Active/);
  await app.press('Edit medicine');
  return { ...app, getMedicine: () => app.phone.state.medicines[0] };
};

test('a twice-daily inhaler takes six taps from launch', async () => {
  const { phone, openTab, press } = await renderApp();

  await openTab('Medicines');
  await press('Add medicine');
  await press('Maya', 'radio');
  await press('Inhaler', 'radio');
  await press('Twice', 'radio');
  fillFields({ Name: 'Fluticasone', 'Each dose': '2', Stock: '120' });
  await press('Save medicine');

  expect(phone.state.medicines).toMatchObject([
    { memberId: 'maya', doseAmount: 2, doseUnit: 'puff', times: ['08:00', '20:00'], stock: 120 },
  ]);
});

test('a family must choose who takes the medicine', async () => {
  const { press, getMedicine } = await openNewMedicine({});
  fillFields(REQUIRED_TEXTS);

  await press('Save medicine');

  expect(screen.getByText('Choose who takes it.')).toBeOnTheScreen();
  expect(getMedicine()).toBeUndefined();
});

test.each([
  ['12,5', '1,5'],
  ['12.5', '1.5'],
])('a stock of "%s" and a dose of "%s" keep their values', async (stock, dose) => {
  const { press, getMedicine } = await openNewMedicine();
  fillFields({ ...REQUIRED_TEXTS, Stock: stock, 'Each dose': dose });
  await press('Save medicine');
  await press(/^Cetirizine.*Active/);
  await press('Edit medicine');
  await press('Save medicine');
  expect(getMedicine().stock).toBe(12.5);

  await press('Take Cetirizine, Sam, 08:00');

  expect(getMedicine().stock).toBe(11);
});

test('an ambiguous quantity is explained, and stays in its field', async () => {
  const { press } = await openNewMedicine();
  fillFields({ ...REQUIRED_TEXTS, Stock: '1,000' });

  await press('Save medicine');

  expect(screen.getByText(/“1,000” can be read in two ways/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Stock')).toHaveDisplayValue('1,000');
});

test('choosing a form keeps a unit that was typed', async () => {
  const { press } = await openNewMedicine();
  fillFields({ Unit: 'drop' });

  await press('Liquid', 'radio');

  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('drop');
});

test('a time that is already in the list is refused at once', async () => {
  const { press } = await openNewMedicine();

  await press('Add time');
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), '2027-03-01T08:00');
  await press('Done');

  expect(screen.getByText('Two doses have the same time.')).toBeOnTheScreen();
});

test('a seven-day course ends on its seventh day', async () => {
  const { press, getMedicine } = await openNewMedicine();
  fillFields(REQUIRED_TEXTS);

  await press('7 days', 'checkbox');
  await press('Save medicine');

  expect(getMedicine()).toMatchObject({ startDate: '2027-03-01', endDate: '2027-03-07' });
});

test('a seven-day course keeps its length when it starts later', async () => {
  const { press, getMedicine } = await openNewMedicine();
  fillFields(REQUIRED_TEXTS);
  await press('7 days', 'checkbox');

  await press('Starts, Today');
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), '2027-03-02T12:00');
  await press('Done');
  await press('Save medicine');

  expect(getMedicine()).toMatchObject({ startDate: '2027-03-02', endDate: '2027-03-08' });
});

test('a double tap on Save adds one medicine', async () => {
  const { phone, settle } = await openNewMedicine();
  fillFields(REQUIRED_TEXTS);
  const button = screen.getByRole('button', { name: 'Save medicine' });

  await settle(() => [fireEvent.press(button), fireEvent.press(button)]);

  expect(phone.state.medicines).toHaveLength(1);
});

test('a failed save keeps the form and its text', async () => {
  const { phone, press } = await openNewMedicine();
  fillFields(REQUIRED_TEXTS);
  phone.services.storage.shouldRejectWrites = true;

  await press('Save medicine');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cetirizine');
});

test('leaving with changes asks first', async () => {
  const { press } = await openNewMedicine();
  fillFields({ Name: 'Cetirizine' });

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit keeps the stock of a dose that was taken while the editor was open', async () => {
  const { phone, press, settle, getMedicine } = await openExistingMedicine();
  await settle(() => phone.run(answerDose('cetirizine@2027-03-01T08:00', 'taken')));

  fillFields({ 'Notes (optional)': 'With food' });
  await press('Save medicine');

  expect(getMedicine()).toMatchObject({ notes: 'With food', stock: 9 });
});

test('choosing another member warns that the dose history moves too', async () => {
  const { press } = await openExistingMedicine();

  await press('Leo', 'radio');

  expect(screen.getByText(/^Doses logged for Maya will move too/)).toBeOnTheScreen();
});

test('saving as discontinued needs a confirmation', async () => {
  const { press, getMedicine } = await openExistingMedicine();
  await press('Status, Active');
  await press(/^Discontinued/, 'radio');

  await press('Save medicine');
  expect(getMedicine().status).toBe('active');

  await press('Discontinue');
  expect(getMedicine().status).toBe('discontinued');
});
