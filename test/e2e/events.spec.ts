import { LEO, SAM } from '../fixtures/records';
import { expect, test } from './fixtures';

test('a parent adds a weekly event, edits it, completes it and deletes it', async ({
  app,
  page,
}) => {
  await app.open({ dataset: 'fresh', data: { members: [SAM, LEO] } });
  const listReminderTitles = async () =>
    (await app.listReminders('pending')).map(({ title }) => title);

  await app.press('Add an event');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('Swim club');
  await app.press('Sports', 'radio');
  await app.press(/^Starts/);
  await app.setWheelPicker('2027-01-12T17:00');
  await app.press('Done');
  await app.press(/^Repeats/);
  await app.press(/^Custom/, 'radio');
  await app.press('After', 'radio');
  await page.getByRole('textbox', { name: 'Number of times' }).fill('2');
  await app.press('Done');
  await app.press('Save event');
  expect(await listReminderTitles()).toEqual(['Sam: Swim club', 'Sam: Swim club']);

  await app.restart();
  await app.press(/^Swim club/);
  await app.press('Edit');
  await app.press(/^This event/);
  await page.getByRole('textbox', { name: 'Title' }).fill('Swim gala');
  await app.press('Save event');
  await expect(page.getByRole('heading', { name: 'Swim gala' })).toBeVisible();

  await app.press('Mark done');
  expect(await listReminderTitles()).toEqual(['Sam: Swim club']);

  await app.press('Delete');
  await app.press(/^All events/);
  await expect(page.getByText('No events yet')).toBeVisible();
  expect(await listReminderTitles()).toEqual([]);
});

test('a full-height sheet that shrinks, as above a keyboard, keeps its focused field in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await app.open();
  await app.press('Add an event');
  await app.press(/^Repeats/);
  await app.press(/^Custom/, 'radio');
  await app.press('After', 'radio');
  const countField = page.getByRole('textbox', { name: 'Number of times' });
  await countField.focus();

  await page.setViewportSize({ width: 390, height: 400 });
  await app.waitUntilSettled();

  await expect(countField).toBeInViewport({ ratio: 1 });
});
