import fs from 'node:fs/promises';

import { DEMO_PIN } from '../../dev/demo/demoCredentials';
import { CREDENTIALS, NEW_CREDENTIALS, WRONG_PIN } from '../fixtures/pins';
import { buildMedicine, LEO } from '../fixtures/records';
import { expect, test } from './fixtures';
import { chooseMember, enterPin, setUpPin } from './pinSteps';

test('a parent who forgot their PIN gets back in with the recovery code', async ({ app, page }) => {
  await app.open({ dataset: 'fresh' });
  await page.getByLabel('Your name').fill('Sam');
  await app.press(/Protect with a PIN/, 'switch');
  await app.press('Get started');
  const recoveryCode = await setUpPin(app, page, CREDENTIALS.pin);

  await app.openTab('Family');
  await app.press('Add member');
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya');
  await app.press('Save member');
  await chooseMember(app, page, 'Maya');
  await app.restart();

  await app.openTab('Family');
  await chooseMember(app, page, 'Sam');
  await enterPin(app, WRONG_PIN);
  await expect(page.getByText('That’s not the right PIN. 4 tries left.')).toBeVisible();
  await app.press('Forgot your PIN?');
  await page.getByRole('textbox').fill(recoveryCode.toLowerCase().replaceAll('-', ' '));
  await app.press('Continue');
  await setUpPin(app, page, NEW_CREDENTIALS.pin);

  await expect(page.getByRole('button', { name: 'Switch member, now Sam' })).toBeVisible();
});

test('a parent confirms a sibling’s dose, and the phone returns to the child', async ({
  app,
  page,
}) => {
  const medicine = buildMedicine({ times: ['10:00'], generatedThrough: '2027-01-11' });
  await app.open({
    data: { medicines: [medicine], doseLogs: [], events: [], settings: { activeMemberId: LEO.id } },
  });
  await app.openTab('Family');
  await app.setLocalTime('2027-01-12T10:00');
  await app.pressReminder('Cetirizine', 'take');

  await app.press('Confirm as Priya');
  await enterPin(app, WRONG_PIN);
  await enterPin(app, DEMO_PIN);

  await expect(page.getByRole('button', { name: /^Maya,.*All doses taken/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Switch member, now Leo' })).toBeVisible();
});

test('a parent shares the report for the doctor', async ({ app, page }) => {
  await app.open();
  await app.openTab('Family');
  await app.press(/^Maya, Child/);
  await app.press('Doctor’s report');
  await app.press('90 days', 'radio');

  const download = page.waitForEvent('download');
  await app.press('Share as text');

  const text = await fs.readFile(await (await download).path(), 'utf8');
  expect(text).toContain('Medicine report for Maya · born 2016\n15 Oct 2026 to 12 Jan 2027');
});
