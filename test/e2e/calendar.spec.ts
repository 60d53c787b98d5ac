import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const SWIPE_Y = 400;
const HOUR_HEIGHT = 64;

const getTitle = (page: Page) => page.getByRole('button', { name: /go to another month$/ });

const swipeToNextPeriod = async (page: Page) => {
  await page.mouse.move(280, SWIPE_Y);
  await page.mouse.down();
  await page.mouse.move(80, SWIPE_Y, { steps: 8 });
  await page.mouse.up();
};

test('a swipe turns the page in every view', async ({ app, page }) => {
  await app.open();

  await swipeToNextPeriod(page);
  await expect(getTitle(page)).toHaveText('February 2027');

  await app.press('Week', 'radio');
  await swipeToNextPeriod(page);
  await expect(getTitle(page)).toHaveText('8–14 February');

  await app.press('Day', 'radio');
  await swipeToNextPeriod(page);
  await expect(getTitle(page)).toHaveText('Tue 9 February');
});

test('another day opens on its first event', async ({ app, page }) => {
  await app.open();

  await app.press(/^Tuesday 19 January/);

  await expect(page.getByRole('button', { name: /^Football practice/ })).toBeInViewport();
});

test('a tap on an empty hour adds an event at that hour', async ({ app, page }) => {
  await app.open();
  await app.press(/^Wednesday 13 January/);

  await page
    .getByTestId('calendar.hours.2027-01-13')
    .click({ position: { x: 100, y: 11.5 * HOUR_HEIGHT } });
  await page.getByRole('textbox', { name: 'Title' }).fill('Haircut');
  await app.press('Save event');

  await expect(page.getByRole('button', { name: /^Haircut, Wed 13 Jan, 11:00/ })).toBeVisible();
});
