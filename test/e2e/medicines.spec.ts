import type { Page } from '@playwright/test';

import { addDaysToDate, listDates } from '../../src/shared/time/localDate';
import { MAYA, SAM } from '../fixtures/records';
import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

/** A Tuesday. */
const FIRST_DATE = '2027-01-12';
const TWO_WEEKS = listDates({ from: FIRST_DATE, to: addDaysToDate(FIRST_DATE, 13) });

type Prescription = {
  name: string;
  /** The radio buttons and checkboxes to press, in order. */
  choices: [name: string, role: 'radio' | 'checkbox'][];
  texts: Record<string, string>;
};

const addMedicine = async (app: AppDriver, page: Page, { name, choices, texts }: Prescription) => {
  const data = { members: [SAM, MAYA] };
  await app.open({ dataset: 'fresh', data, localTime: `${FIRST_DATE}T07:00` });
  await app.openTab('Medicines');
  await app.press('Add medicine');
  await app.press('Maya', 'radio');
  for (const choice of choices) {
    await app.press(...choice);
  }
  for (const [label, text] of Object.entries({ Name: name, ...texts })) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await app.press('Save medicine');
};

const SCHEDULED_PRESCRIPTIONS = [
  {
    title: 'a twice-daily inhaler',
    name: 'Fluticasone',
    choices: [
      ['Inhaler', 'radio'],
      ['Twice', 'radio'],
    ],
    texts: { 'Each dose': '2', Stock: '120' },
    dates: TWO_WEEKS,
    times: ['08:00', '20:00'],
    expectedStock: '64 puffs',
  },
  {
    title: 'a seven-day liquid antibiotic',
    name: 'Amoxicillin',
    choices: [
      ['Liquid', 'radio'],
      ['3 times', 'radio'],
      ['7 days', 'checkbox'],
    ],
    texts: { 'Each dose': '2,5', Stock: '100' },
    dates: TWO_WEEKS.slice(0, 7),
    times: ['08:00', '14:00', '20:00'],
    expectedStock: '47.5 ml',
  },
  {
    title: 'half a tablet daily',
    name: 'Cetirizine',
    choices: [],
    texts: { 'Each dose': '1/2', Stock: '30' },
    dates: TWO_WEEKS,
    times: ['08:00'],
    expectedStock: '23 tablets',
  },
  {
    title: 'a weekly tablet',
    name: 'Vitamin D',
    choices: [
      ['Set days', 'radio'],
      ['Friday', 'checkbox'],
    ],
    texts: { 'Each dose': '1', Stock: '4' },
    dates: ['2027-01-15', '2027-01-22'],
    times: ['08:00'],
    expectedStock: '2 tablets',
  },
];

for (const { title, dates, times, expectedStock, ...prescription } of SCHEDULED_PRESCRIPTIONS) {
  test(`${title} is set up and followed for two weeks`, async ({ app, page }) => {
    await addMedicine(app, page, prescription);

    for (const date of dates) {
      for (const time of times) {
        await app.setLocalTime(`${date}T${time}`);
        await page
          .getByRole('button', { name: `Take ${prescription.name}, Maya, ${time}` })
          .click();
      }
    }

    await app.setLocalTime('2027-01-26T07:00');
    await app.press(new RegExp(`^${prescription.name}.*(Active|Course finished)`));
    await expect(page.getByTestId('stock')).toHaveText(expectedStock);
    await expect(page.getByLabel(`Day streak, ${dates.length}`)).toBeVisible();
    await expect(page.getByLabel('Last 30 days, 100%')).toBeVisible();
  });
}

test('a fever medicine is logged as needed, and asks when a dose is early', async ({
  app,
  page,
}) => {
  await addMedicine(app, page, {
    name: 'Paracetamol',
    choices: [
      ['Liquid', 'radio'],
      ['As needed', 'radio'],
    ],
    texts: { 'Each dose': '5', Stock: '100', 'Time between doses (optional)': '4' },
  });

  await app.press('Log dose of Paracetamol for Maya');
  await page.getByLabel('Amount', { exact: true }).clear();
  await page.getByLabel('Amount', { exact: true }).pressSequentially('7,5');
  await app.press('Save dose');
  await expect(page.getByText('Next allowed today at 11:00')).toBeVisible();

  await app.setLocalTime(`${FIRST_DATE}T10:00`);
  await app.press('Log dose of Paracetamol for Maya');
  await app.press('Save dose');
  await app.press('Log anyway');
  await expect(page.getByText('2 doses in 24 hours')).toBeVisible();

  await app.setLocalTime('2027-01-26T07:00');
  await expect(page.getByText('No doses in 24 hours')).toBeVisible();
  await expect(page.getByText('87.5 ml left')).toBeVisible();
});

test('a double tap on Take logs one dose', async ({ app, page }) => {
  await app.open();
  await app.openTab('Medicines');

  await page
    .getByRole('button', { name: 'Take Fluticasone, Maya, 09:30' })
    .dblclick({ delay: 100 });

  await app.waitUntilSettled();
  await expect(page.getByRole('button', { name: 'Undo' })).toHaveCount(1);
});

test('a tap on a heatmap cell shows that day', async ({ app, page }) => {
  await app.open();
  await app.openTab('Medicines');
  await app.press(/^Fluticasone 50/);

  // The grid receives the touch on behalf of its cells.
  await page.getByTestId('heatmap.2027-01-06').click({ force: true });

  await expect(page.getByTestId('heatmap.selectedDay')).toHaveText('Wed 6 Jan2 taken');
});

test('scrolling the dose log reaches the first dose', async ({ app, page }) => {
  await app.open();
  await app.openTab('Medicines');
  await app.press(/^Fluticasone 50/);

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByTestId('doseLog.2026-10-20T09:30')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('a low-stock alert leads to a pickup that refills the stock', async ({ app, page }) => {
  const texts = { 'Each dose': '1', Stock: '6', 'Low-stock alert at': '5' };
  await addMedicine(app, page, { name: 'Cetirizine', choices: [], texts });
  await app.press('Take Cetirizine, Maya, 08:00');

  await app.pressReminder('running low', 'bookPickup');
  await page.getByRole('textbox', { name: 'Pharmacy' }).pressSequentially('High Street Pharmacy');
  await page.getByLabel('Quantity expected').pressSequentially('30');
  await app.press('Add to calendar');
  await app.press('Pickup Fri 15 Jan at 17:00');
  await expect(page.getByRole('dialog').getByText('High Street Pharmacy')).toBeVisible();
  await app.press('Mark collected');

  await expect(page.getByTestId('stock')).toHaveText('35 tablets');
});
