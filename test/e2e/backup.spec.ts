import { readFile } from 'node:fs/promises';

import { pickFile } from './backupFiles';
import { expect, test } from './fixtures';

test('a backup moves a family and its reminders to a fresh install', async ({ app, page }) => {
  await app.open();
  const originalReminders = await app.listReminders('pending');
  await app.openTab('Settings');
  const downloadPromise = page.waitForEvent('download');
  await app.press('Export a backup');
  const text = await readFile(await (await downloadPromise).path(), 'utf8');
  await expect(page.getByText('Made today at 09:41')).toBeVisible();

  await app.open({ dataset: 'fresh', reminderStatus: { permission: 'undetermined' } });
  await pickFile(page, 'Restore from a backup', text);
  await app.press('Restore');
  await expect(page.getByText('Protect parents with a PIN')).toBeVisible();
  await app.press('Not now');
  await app.press('Turn on reminders');
  await app.restart();

  await app.openTab('Medicines');
  await expect(page.getByText(/Fluticasone/).first()).toBeVisible();
  expect(await app.listReminders('pending')).toEqual(originalReminders);
});
