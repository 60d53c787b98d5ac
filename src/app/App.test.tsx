import { screen } from '@testing-library/react-native';

import { buildMedicine } from '../../test/fixtures/records';
import { renderApp } from '../../test/renderApp';
import { answerDose } from '../features/doses/doseThunks';

jest.useFakeTimers();

test('opens on the Calendar tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('rolls over to the next day while it stays open', async () => {
  const { phone, settle } = await renderApp({ localTime: '2027-03-01T23:59' });

  phone.advanceTo('2027-03-02T00:00');
  await settle(() => jest.advanceTimersByTime(60_000));

  expect(phone.state.clock.date).toBe('2027-03-02');
});

test('shows an error toast when a write fails', async () => {
  const { phone, settle } = await renderApp({ medicines: [buildMedicine()] });
  phone.services.storage.shouldRejectWrites = true;

  await settle(() => phone.run(answerDose('cetirizine@2027-03-01T08:00', 'taken')));

  expect(screen.getByText('That wasn’t saved. Please try again.')).toBeOnTheScreen();
});
