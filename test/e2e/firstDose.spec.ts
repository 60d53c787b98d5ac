import { expect, test } from './fixtures';

test('a first medicine is taken from its reminder, and stays taken after a restart', async ({
  app,
  page,
}) => {
  await app.open({ dataset: 'fresh', localTime: '2027-01-12T07:30' });
  await app.expectAccessible('Onboarding');
  await page.getByLabel('Your name').fill('Sam');
  await app.press('Get started');

  await app.openTab('Medicines');
  await app.press('Add medicine');
  await page.getByLabel('Name', { exact: true }).fill('Cetirizine');
  await page.getByLabel('Each dose', { exact: true }).fill('1');
  await page.getByLabel('Stock', { exact: true }).fill('10');
  await app.expectAccessible('the Medicine Editor');
  await app.press('Save medicine');
  await app.press('Turn on reminders');

  await app.advanceToNextReminder();
  expect(await app.listReminders('displayed')).toMatchObject([
    { title: 'Sam: Cetirizine', body: '1 tablet, due today at 08:00.' },
  ]);
  await app.pressReminder('Cetirizine', 'take');
  await app.restart();

  await app.openTab('Medicines');
  await app.press(/^Cetirizine.*Active/);
  await expect(page.getByTestId('stock')).toHaveText('9 tablets');
  await expect(page.getByRole('button', { name: /Taken 08:00 by Sam/ })).toBeVisible();
  expect(await app.listReminders('displayed')).toEqual([]);
});
