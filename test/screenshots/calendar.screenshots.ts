import { PRIYA } from '../fixtures/datasets/createSeededFamily';
import { buildEvent, buildMember, LEO, MAYA, SAM } from '../fixtures/records';
import { test } from './fixtures';

const LONG_NAMED_CHILD = buildMember({ ...MAYA, name: 'Maya Alexandria Featherstonehaugh-Okafor' });

const buildTodayEvent = (title: string, memberId: string, from: string, to: string, fields = {}) =>
  buildEvent({
    id: title,
    title,
    memberIds: [memberId],
    start: `2027-01-12T${from}`,
    end: `2027-01-12T${to}`,
    ...fields,
  });

const buildAllDayEvent = (title: string, memberId: string, from: string, to: string) =>
  buildEvent({
    id: title,
    title,
    category: 'other',
    memberIds: [memberId],
    allDay: true,
    start: `2027-01-${from}T00:00`,
    end: `2027-01-${to}T00:00`,
  });

const BUSY_EVENTS = [
  buildAllDayEvent('Grandparents staying', SAM.id, '08', '14'),
  buildAllDayEvent('School ski trip', MAYA.id, '12', '20'),
  buildAllDayEvent('Non-uniform day', LEO.id, '12', '13'),
  buildAllDayEvent('Car service', PRIYA.id, '12', '13'),
  buildTodayEvent('Blood test', SAM.id, '08:15', '08:30', { category: 'health', status: 'done' }),
  buildTodayEvent('Tennis', PRIYA.id, '09:00', '10:00', { status: 'cancelled' }),
  buildTodayEvent(
    'Orthodontist follow-up to adjust the braces and take new impressions of the jaw',
    MAYA.id,
    '10:15',
    '11:45',
    {
      category: 'health',
      location: 'The Riverside Orthodontic and Dental Clinic, second floor',
      memberIds: [MAYA.id, SAM.id, PRIYA.id, LEO.id],
    },
  ),
  buildTodayEvent('Swim gala', LEO.id, '12:00', '15:00'),
  buildTodayEvent('Pickup', SAM.id, '12:30', '13:00', { category: 'pharmacy' }),
  buildTodayEvent('Physio', PRIYA.id, '12:45', '14:00', { category: 'health' }),
  buildTodayEvent('Piano', MAYA.id, '13:00', '13:45', { category: 'other' }),
  buildTodayEvent('Sleepover', LEO.id, '19:00', '19:00', { end: '2027-01-13T10:00' }),
];

test('the three views', async ({ app, capture }) => {
  await app.open();
  await capture('calendar-month');
  await app.press('Week', 'radio');
  await capture('calendar-week');
  await app.press('Day', 'radio');
  await capture('calendar-day');
  await app.press(/due|missed/);
  await capture('calendar-day-doses');
});

test('the month chooser', async ({ app, capture }) => {
  await app.open();
  await app.press(/go to another month/);
  await capture('calendar-jump');
});

test('a busy day with overlaps, all-day, done and cancelled events', async ({ app, capture }) => {
  const members = [SAM, PRIYA, LONG_NAMED_CHILD, LEO];
  await app.open({ dataset: 'fresh', data: { members, events: BUSY_EVENTS } });
  await capture('calendar-busy-month');
  await app.press('Week', 'radio');
  await capture('calendar-busy-week');
  await app.press('Day', 'radio');
  await capture('calendar-busy-day');
  await app.press(/more events on/);
  await capture('calendar-all-day-sheet');
});

test('no events yet', async ({ app, capture }) => {
  await app.open({ dataset: 'fresh', data: { members: [SAM] } });
  await capture('calendar-empty');
  await app.press('Week', 'radio');
  await capture('calendar-empty-week');
});

test('nothing matches the filter', async ({ app, capture }) => {
  await app.open();
  await app.press('Leo', 'checkbox');
  await app.press('Pharmacy', 'checkbox');
  await capture('calendar-no-matches');
});

test('the permission banner', async ({ app, capture }) => {
  await app.open({ reminderStatus: { permission: 'denied' } });
  await capture('calendar-permission');
  await app.press('Day', 'radio');
  await capture('calendar-permission-day');
});

test('a child’s view', async ({ app, capture }) => {
  await app.open();
  await app.press(/^Switch member/);
  await app.press(/^Maya/);
  await capture('calendar-child');
});
