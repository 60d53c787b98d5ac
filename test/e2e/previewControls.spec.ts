import { encodeSetupHash } from '../../dev/phone/phoneSetup';
import { DEFAULT_LOCAL_TIME } from './AppDriver';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the controls deliver a reminder, snooze it, and keep both across a reload', async ({
  page,
}) => {
  await page.goto(`/${encodeSetupHash({ localTime: DEFAULT_LOCAL_TIME })}`);
  const clock = page.getByRole('region', { name: 'Clock' });
  const reminder = page.getByRole('article', { name: 'Maya: Fluticasone' });
  await expect(clock).toContainText('Tue 12 Jan, 09:41', { timeout: 90_000 });

  await page.getByRole('button', { name: 'Advance to the next reminder' }).click();
  await expect(clock).toContainText('Tue 12 Jan, 10:00');
  await reminder.getByRole('button', { name: 'Snooze' }).click();
  await expect(reminder).toBeHidden();

  await page.reload();
  await page.getByRole('button', { name: '+10 min' }).click({ timeout: 90_000 });

  await expect(clock).toContainText('Tue 12 Jan, 10:10');
  await expect(reminder).toBeVisible();
});
