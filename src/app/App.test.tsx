import { screen } from '@testing-library/react-native';

import { buildEvent, buildMedicine } from '../../test/fixtures/records';
import { renderApp } from '../../test/renderApp';
import { answerDose } from '../features/doses/doseThunks';
import { destinationRequested } from '../features/navigation/destinationSlice';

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

describe('a reminder that is tapped', () => {
  const events = [buildEvent(), buildEvent({ id: 'dentist', title: 'Dentist' })];

  const openEvent = ({ phone, settle }, { id }) =>
    settle(() =>
      phone.store.dispatch(
        destinationRequested({ type: 'event', eventId: id, occurrenceDate: '2027-03-02' }),
      ),
    );

  test('hides the prompt that is open for another event', async () => {
    const app = await renderApp({ events });
    await openEvent(app, events[0]);
    await app.press('Delete');

    await openEvent(app, events[1]);

    expect(screen.queryByRole('button', { name: 'Delete event' })).toBeNull();
  });

  test('keeps the text that was typed in a sheet', async () => {
    const app = await renderApp({ events });
    await app.press('Add an event');
    await app.press('Add to Reminders');
    await app.user.type(screen.getByLabelText('Or choose your own'), '45');

    await openEvent(app, events[1]);
    await app.press('Back');

    expect(screen.getByDisplayValue('45')).toBeVisible();
  });
});
