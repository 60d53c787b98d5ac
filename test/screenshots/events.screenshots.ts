import type { Page } from '@playwright/test';

import { destinationRequested } from '../../src/features/navigation/destinationSlice';
import type { AppDriver } from '../e2e/AppDriver';
import { buildEvent, buildMember, buildRecurrence, LEO, SAM } from '../fixtures/records';
import { test } from './fixtures';

const TODAY_AT_FIVE = { start: '2027-01-12T17:00', end: '2027-01-12T18:00' };

const pickTime = async (app: AppDriver, rowName: RegExp, value: string) => {
  await app.press(rowName);
  await app.setWheelPicker(value);
  await app.press('Done');
};

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('a new event', async ({ app, capture, page }) => {
  await app.open();
  await app.press('Add an event');
  await capture('event-editor-new');

  await getField(page, 'Title').fill('Tennis lesson');
  await app.press('Sports', 'radio');
  await app.press('Leo', 'checkbox');
  await app.press('Sam', 'checkbox');
  await app.press(/^Starts/);
  await app.setWheelPicker('2027-01-26T17:30');
  await capture('event-editor-start-sheet');
  await app.press('Done');
  await capture('event-editor-overlap');
});

test('the repeat sheets', async ({ app, capture, page }) => {
  await app.open();
  await app.press('Add an event');
  await app.press(/^Repeats/);
  await capture('event-editor-repeat-sheet');
  await app.press(/^Custom/, 'radio');
  await app.press('After', 'radio');
  await getField(page, 'Number of times').fill('4');
  await capture('event-editor-repeat-custom');
  await app.press('Done');
  await capture('event-editor-repeat');
});

test('adding a reminder, then leaving', async ({ app, capture }) => {
  await app.open();
  await app.press('Add an event');
  await app.press('Add to Reminders');
  await capture('event-editor-reminder-sheet');
  await app.press('2 hours before');
  await app.press('Back');
  await capture('event-editor-discard');
});

test('an all-day event at the end of the month', async ({ app, capture, page }) => {
  await app.open();
  await app.press('Add an event');
  await app.press('All day', 'switch');
  await pickTime(app, /^Starts/, '2027-01-31');
  await app.press(/^Repeats/);
  await app.press(/^Custom/, 'radio');
  await app.press('Monthly', 'radio');
  await app.press('On a date', 'radio');
  await capture('event-editor-repeat-monthly');
  await app.press('Done');
  await getField(page, 'Notes').fill('Order the repeat prescription.');
  await capture('event-editor-all-day');
});

test('field errors', async ({ app, capture, page }) => {
  await app.open();
  await app.press('Add an event');
  await app.press('Sam', 'checkbox');
  await pickTime(app, /^Ends/, '2027-01-11T09:00');
  await app.press('Save event');
  await capture('event-editor-errors');

  await app.press(/^Repeats/);
  await app.press(/^Custom/, 'radio');
  await getField(page, 'Every').fill('0');
  await app.press('Tuesday', 'checkbox');
  await app.press('After', 'radio');
  await getField(page, 'Number of times').fill('501');
  await app.press('Done');
  await capture('event-editor-repeat-errors');
});

test('a repeating event', async ({ app, capture }) => {
  await app.open();
  await app.press(/^Football practice/);
  await capture('event-detail');
  await app.press('Mark done');
  await capture('event-detail-done');
  await app.press('Delete');
  await capture('event-detail-delete-scope');
});

test('editing a series', async ({ app, capture }) => {
  await app.open();
  await app.press(/^Football practice/);
  await app.press('Edit');
  await capture('event-detail-edit-scope');
  await app.press(/^This and following/);
  await capture('event-editor-edit');
});

test('a pickup', async ({ app, capture }) => {
  await app.open();
  await app.press(/^Pick up Ramipril/);
  await capture('event-detail-pickup');
  await app.press('Edit');
  await capture('event-editor-pickup');
  await app.press('Back');
  await app.press('Mark done');
  await capture('event-detail-pickup-done');
  await app.press('Delete');
  await capture('event-detail-delete');
});

test('changing a pickup', async ({ app, capture }) => {
  await app.open();
  await app.press(/^Pick up Ramipril/);
  await app.press('Change pickup');
  await capture('event-detail-pickup-sheet');
});

test('a child’s view', async ({ app, capture }) => {
  await app.open({ data: { settings: { activeMemberId: LEO.id } } });
  await app.press(/^Dentist check-up/);
  await capture('event-detail-read-only');
});

test('a cancelled event of several days', async ({ app, capture }) => {
  const event = buildEvent({ ...TODAY_AT_FIVE, status: 'cancelled', end: '2027-01-14T12:00' });
  await app.open({ data: { events: [event] } });
  await app.press(/^Football/);
  await capture('event-detail-cancelled');
});

test('the longest texts', async ({ app, capture }) => {
  const member = buildMember({ ...LEO, name: 'Maximiliana Wolfeschlegelsteinhausen-Lee' });
  const event = buildEvent({
    ...TODAY_AT_FIVE,
    title: 'Football tournament for the under-elevens, with the prize-giving and a barbecue!',
    memberIds: [member.id, SAM.id],
    location: 'Northamptonshire County Recreation Ground, behind the old swimming baths',
    recurrence: buildRecurrence({ weekdays: [1, 2, 4, 6], endType: 'until', until: '2028-06-30' }),
    reminderOffsets: [10_080, 1440, 120, 45, 0],
  });
  await app.open({ dataset: 'fresh', data: { members: [SAM, member], events: [event] } });
  await app.press(/^Football/);
  await capture('event-detail-long-texts');
  await app.press('Edit');
  await app.press(/^All events/);
  await capture('event-editor-long-texts');
});

test('a deleted event that a reminder opens', async ({ app, capture, page }) => {
  await app.open();
  const action = destinationRequested({
    type: 'event',
    eventId: 'deleted',
    occurrenceDate: '2027-01-12',
  });
  await page.evaluate(value => window.phone?.store.dispatch(value), action);
  await capture('event-detail-missing');
});
