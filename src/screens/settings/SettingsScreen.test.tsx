import { screen } from '@testing-library/react-native';

import backupV1 from '../../../test/fixtures/formats/backup-v1.json';
import { buildMedicine, MAYA } from '../../../test/fixtures/records';
import { TestPhone } from '../../../test/fixtures/TestPhone';
import { renderApp } from '../../../test/renderApp';
import { selectReminderOffsets } from '../../features/settings/settingsSelectors';

jest.useFakeTimers();

const openSettings = async (family?) => {
  const app = await renderApp(family);
  await app.openTab('Settings');
  return app;
};

const pickBackupText = async text => {
  const app = await openSettings({ medicines: [buildMedicine()] });
  app.phone.services.backupFiles.setNextPickedText(text);
  await app.press('Restore from a backup');
  return app;
};

const listMemberNames = phone => phone.state.members.map(({ name }) => name);

test('saves a change to a template', async () => {
  const { phone, press } = await openSettings();

  await press(/^Health,/);
  await press('Remove 1 day before');

  expect(selectReminderOffsets(phone.state, 'health')).toEqual([60]);
});

test('saves the start of the week', async () => {
  const { phone, press } = await openSettings();

  await press('Week starts on, Region default (Monday)');
  await press('Saturday', 'radio');

  expect(phone.state.settings.weekStart).toBe(6);
});

test('shows the date that reminders are set until', async () => {
  await openSettings({ medicines: [buildMedicine()], settings: { followUpMinutes: 0 } });

  expect(screen.getByText(/^Set until Tue 30 Mar at 20:00/)).toBeOnTheScreen();
});

test('links to the battery settings while they can delay reminders', async () => {
  const phone = new TestPhone();
  phone.notifier.status.isBatteryRestricted = true;
  const { press } = await openSettings(phone);

  await press(/^Battery saving is on/);

  expect(phone.notifier.openedSettingsPages).toEqual(['battery']);
});

test('gives a child no control over settings or backups', async () => {
  await openSettings({ settings: { activeMemberId: MAYA.id } });

  expect(screen.getByText('1 day before, 1 hour before')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /before|Snooze|Week|backup|test/ })).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('shows when the last backup was made', async () => {
  const { press } = await openSettings();

  await press('Export a backup');

  expect(screen.getByText('Made today at 07:00')).toBeOnTheScreen();
});

test('names the cause below “Backup file unreadable”', async () => {
  await pickBackupText('');

  expect(screen.getByText('Backup file unreadable')).toBeOnTheScreen();
  expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
});

test('says what a restore replaces, and changes nothing on Cancel', async () => {
  const { phone, press } = await pickBackupText(JSON.stringify(backupV1));
  expect(screen.getByText(/^3 people, 1 medicine and 0 events will go/)).toBeOnTheScreen();

  await press('Cancel');

  expect(listMemberNames(phone)).toEqual(['Sam', 'Maya', 'Leo']);
});

test('restores a backup after confirmation', async () => {
  const { phone, press } = await pickBackupText(JSON.stringify(backupV1));

  await press('Replace and restore');

  expect(listMemberNames(phone)).toEqual(['Sam', 'Priya', 'Zoë', 'Leo']);
});
