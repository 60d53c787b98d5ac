import type { Page } from '@playwright/test';

import { buildDose, buildMedicine, buildMember, MAYA, SAM } from '../fixtures/records';
import { expect, test } from './fixtures';

const NEW_MEDICINE = buildMedicine({
  startDate: '2027-01-12',
  addedAt: '2027-01-12T07:00',
  generatedThrough: '2027-01-11',
});

const scrollToTop = (page: Page, text: string | RegExp) =>
  page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));

test('the tab: due, Undo, the double-dose question and the cards', async ({
  app,
  page,
  capture,
}) => {
  await app.open();
  await app.openTab('Medicines');
  await capture('medicines-due');
  await app.press('Take Fluticasone, Maya, 09:30');
  await capture('medicines-undo');
  await app.press('Take Fluticasone, Maya, 20:00');
  await expect(page.getByRole('button', { name: 'Take anyway' })).toBeEnabled();
  await capture('medicines-double-dose');
  await app.press('Cancel');
  await scrollToTop(page, 'Ferrous fumarate 210 mg');
  await capture('medicines-cards');
  await scrollToTop(page, 'Cetirizine 5 mg');
  await capture('medicines-cards-paused');
});

test('the tab: missed, then all done', async ({ app, page, capture }) => {
  const medicines = [{ ...NEW_MEDICINE, times: ['08:00'] }];
  const data = { members: [SAM, MAYA], medicines };
  await app.open({ dataset: 'fresh', data, localTime: '2027-01-12T21:00' });
  await app.openTab('Medicines');
  await capture('medicines-missed');
  await app.press(/^Take Cetirizine/);
  await expect(page.getByTestId('todayDoses').getByText('Taken', { exact: true })).toBeHidden();
  await capture('medicines-all-done');
});

test('the tab: no medicines, and the permission banner', async ({ app, capture }) => {
  const reminderStatus = { permission: 'denied' } as const;
  await app.open({ dataset: 'fresh', data: { members: [SAM] }, reminderStatus });
  await app.openTab('Medicines');
  await capture('medicines-empty');
  await app.open({ reminderStatus, uses24HourClock: false });
  await app.openTab('Medicines');
  await capture('medicines-permission');
});

test('a child’s view', async ({ app, capture }) => {
  await app.open({ data: { settings: { activeMemberId: MAYA.id } } });
  await app.openTab('Medicines');
  await capture('medicines-child');
  await app.press(/^Amoxicillin 250/);
  await capture('medicine-detail-child');
});

test('an as-needed medicine', async ({ app, page, capture }) => {
  await app.open();
  await app.openTab('Medicines');
  await app.press(/^Salbutamol 100/);
  await app.press(/^Log dose of/);
  await capture('medicine-log-dose');
  await app.press('Save dose');
  await app.setLocalTime('2027-01-12T10:30');
  await capture('medicine-detail-as-needed');
  await app.press(/^Log dose of/);
  await app.press('Save dose');
  await expect(page.getByRole('button', { name: 'Log anyway' })).toBeEnabled();
  await capture('medicine-log-dose-early');
});

test('the editor', async ({ app, page, capture }) => {
  await app.open();
  await app.openTab('Medicines');
  await app.press('Add medicine');
  await capture('medicine-editor-new');
  await page.getByLabel('Each dose').fill('1,000');
  await app.press('Save medicine');
  await capture('medicine-editor-errors');
  await app.press('3 times', 'radio');
  await app.press('7 days', 'checkbox');
  await scrollToTop(page, 'How often');
  await capture('medicine-editor-daily');
  await app.press('Set days', 'radio');
  await app.press('Monday', 'checkbox');
  await capture('medicine-editor-weekdays');
  await app.press('Interval', 'radio');
  await capture('medicine-editor-interval');
  await app.press('As needed', 'radio');
  await capture('medicine-editor-as-needed');
  await app.press(/^Status/);
  await capture('medicine-editor-status');
  await app.press(/^Paused/, 'radio');
  await app.press('Back');
  await capture('medicine-editor-discard');
});

test('the editor of an existing medicine', async ({ app, page, capture }) => {
  await app.open();
  await app.openTab('Medicines');
  await app.press(/^Amoxicillin 250/);
  await app.press('Edit medicine');
  await app.press('Maya', 'radio');
  await capture('medicine-editor-edit');
  await scrollToTop(page, 'Starts');
  await capture('medicine-editor-stock');
});

test('the detail: history, correction and stock', async ({ app, page, capture }) => {
  await app.open({ localTime: '2027-01-12T11:00' });
  await app.openTab('Medicines');
  await app.press(/^Fluticasone 50/);
  await capture('medicine-detail');
  await app.press(/^Adjust stock/);
  await page.getByLabel('Amount to add').pressSequentially('120');
  await capture('medicine-stock');
  await app.press('Save stock');
  await scrollToTop(page, 'Last 12 weeks');
  await capture('medicine-detail-adherence');
  await scrollToTop(page, /^Dose log/);
  await capture('medicine-detail-log');
  await app.press(/^Yesterday, 20:00/);
  await app.press('Skipped', 'radio');
  await capture('medicine-correction');
});

test('the detail: actions, paused and discontinued', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Medicines');
  await app.press(/^Cetirizine 5/);
  await capture('medicine-detail-paused');
  await app.press('More actions');
  await capture('medicine-actions');
  await app.press(/^Discontinue,/);
  await capture('medicine-discontinue');
  await app.press('Discontinue');
  await capture('medicine-detail-discontinued');
  await app.press('More actions');
  await app.press(/^Delete,/);
  await capture('medicine-delete');
});

test('the Pickup sheet', async ({ app, page, capture }) => {
  await app.open({ data: { events: [] } });
  await app.openTab('Medicines');
  await app.press(/^Fluticasone 50/);
  await app.press('Schedule pickup');
  await app.press('Add to calendar');
  await capture('pickup-errors');
  await page.getByRole('textbox', { name: 'Pharmacy' }).fill('High Street Pharmacy');
  await page.getByLabel('Quantity expected').fill('120');
  await capture('pickup-new');
  await app.press('Add to calendar');
  await app.setLocalTime('2027-01-12T09:42');
  await app.press(/^Pickup .* at/);
  await capture('pickup-booked');
});

test('the longest names, with no history yet', async ({ app, page, capture }) => {
  const member = buildMember({ ...MAYA, name: 'Maya Alexandria Featherstonehaugh-Okafor' });
  const medicine = {
    ...NEW_MEDICINE,
    name: 'Sulfamethoxazole and trimethoprim paediatric oral suspension',
    strength: '200 mg and 40 mg in each 5 ml spoonful',
    doseAmount: 2.5,
    doseUnit: 'measuring spoonfuls',
    times: ['07:00', '10:00', '13:00', '16:00', '19:00', '22:00'],
  };
  await app.open({ dataset: 'fresh', data: { members: [SAM, member], medicines: [medicine] } });
  await app.openTab('Medicines');
  await capture('medicines-long-names');
  await app.press(/^Sulfamethoxazole.*Active/);
  await capture('medicine-detail-long-names');
  await scrollToTop(page, 'No history yet');
  await capture('medicine-detail-no-history');
});

test('a finished course whose history cannot be read', async ({ app, capture }) => {
  const medicine = buildMedicine({
    startDate: '2026-09-01',
    endDate: '2026-09-01',
    generatedThrough: '2027-01-13',
  });
  const doseLogs = [buildDose(medicine, '2026-09-01T08:00', { state: 'missed' })];
  await app.open({
    dataset: 'fresh',
    data: { members: [SAM, MAYA], medicines: [medicine], doseLogs },
  });
  await app.openTab('Medicines');
  await capture('medicines-finished');
  await app.updateSettings({ shouldRejectReads: true });
  await app.press(/^Cetirizine/);
  await capture('medicine-detail-load-failed');
});

test('ten years of history', async ({ app, capture }) => {
  await app.open({ dataset: 'tenYears' });
  await app.openTab('Medicines');
  await app.press(/^Ramipril.*Active/);
  await capture('medicine-detail-long-history');
});
