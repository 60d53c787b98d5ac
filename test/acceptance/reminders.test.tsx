import { screen } from '@testing-library/react-native';

import { buildMedicine, SAM } from '../fixtures/records';
import { TestPhone } from '../fixtures/TestPhone';
import { renderApp } from '../renderApp';

jest.useFakeTimers();

/** Saves a first event on a phone that has not asked for permission yet. */
const saveFirstEvent = async () => {
  const phone = new TestPhone({ members: [SAM] });
  phone.notifier.status.permission = 'undetermined';
  const app = await renderApp(phone);
  await app.press(/^Friday 5 March/);
  await app.press('Add an event');
  await app.user.paste(screen.getByLabelText('Title'), 'Dentist');
  await app.press('Save event');
  return app;
};

test('check 11: a dose reminder fires again 10 minutes after Snooze', async () => {
  const { phone, openTab, press, settle } = await renderApp({
    medicines: [buildMedicine()],
    settings: { snoozeMinutes: 30 },
  });
  await openTab('Settings');
  await press(/^Snooze length/);
  await press('10 minutes', 'radio');

  const [reminder] = phone.advanceTo('2027-03-01T08:00');
  await settle(() => phone.notifier.tap(reminder.localId, 'snooze'));

  expect(phone.advanceTo('2027-03-01T08:09')).toEqual([]);
  expect(phone.advanceTo('2027-03-01T08:10')).toMatchObject([
    { refId: reminder.refId, title: reminder.title },
  ]);
});

test('check 12: with permission denied, the banner shows and events still save', async () => {
  const phone = new TestPhone({ members: [SAM] });
  phone.notifier.status.permission = 'denied';
  const { user, openTab, press, restart } = await renderApp(phone);

  await press('Add an event');
  await user.paste(screen.getByLabelText('Title'), 'Dentist');
  await press('Save event');
  await restart();

  expect(screen.getByRole('button', { name: /Dentist/ })).toBeOnTheScreen();
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  await openTab('Medicines');
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
});

test('the first reminder asks for permission, and is scheduled once it is granted', async () => {
  const { phone, press } = await saveFirstEvent();

  await press('Turn on reminders');

  expect(phone.notifier.pending).toContainEqual(expect.objectContaining({ title: 'Sam: Dentist' }));
});

test('after Not now, the banner can still turn reminders on', async () => {
  const { press, settle } = await saveFirstEvent();
  await press('Not now');
  await settle(() => jest.advanceTimersByTime(500));

  await press('Turn on');

  expect(screen.queryByText('Reminders are off')).toBeNull();
});
