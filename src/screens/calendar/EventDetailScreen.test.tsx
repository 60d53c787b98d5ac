import { screen } from '@testing-library/react-native';

import { listFieldValues, WEEKLY_EVENT } from '../../../test/fixtures/eventPhone';
import { buildEvent, LEO } from '../../../test/fixtures/records';
import { openDetail, PICKUP_DATA, queryButton } from '../../../test/renderEventApp';
import { DOUBLE_TAP_MS } from '../../widgets/doses/tapTiming';

jest.useFakeTimers();

test.each([
  ['This event', '2027-03-10T17:00'],
  ['This and following', '2027-03-10T17:00'],
  ['All events', '2027-03-03T17:00'],
])('shows the edited occurrence after "%s" moves by a day', async (scope, start) => {
  const { press, pickTime } = await openDetail({ events: [WEEKLY_EVENT] });
  await press('Edit');
  await press(new RegExp(`^${scope}`));

  await pickTime(/^Starts/, start);
  await press('Save event');

  expect(screen.getByText('Wednesday 10 March 2027')).toBeOnTheScreen();
});

test('deletes the chosen part of a series and goes back', async () => {
  const { phone, press } = await openDetail({ events: [WEEKLY_EVENT] });

  await press('Delete');
  await press(/^This and following/);

  expect(listFieldValues(phone, 'occurrenceDate')).toEqual(['2027-03-02']);
  expect(queryButton('Mark done')).toBeNull();
});

test('deletes a single event only after confirmation', async () => {
  const { phone, press } = await openDetail({ events: [buildEvent()] });

  await press('Delete');
  expect(phone.state.events).toHaveLength(1);
  await press('Delete event');

  expect(phone.state.events).toEqual([]);
});

test('moves the stock when a pickup is marked done and back', async () => {
  const { press, settle } = await openDetail(PICKUP_DATA);

  await press('Mark done');
  expect(screen.getByText('40 tablets in stock')).toBeOnTheScreen();
  await settle(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));
  await press('Mark not done');

  expect(screen.getByText('10 tablets in stock')).toBeOnTheScreen();
});

test('ignores the second tap of a double tap on Mark done', async () => {
  const { press } = await openDetail(PICKUP_DATA);

  await press('Mark done');
  await press('Mark not done');

  expect(screen.getByText('40 tablets in stock')).toBeOnTheScreen();
});

test('opens the pickup form from "Change pickup"', async () => {
  const { press } = await openDetail(PICKUP_DATA);

  await press('Change pickup');

  expect(screen.getByLabelText('Pharmacy')).toBeOnTheScreen();
});

test('offers a child no action', async () => {
  await openDetail({ ...PICKUP_DATA, settings: { activeMemberId: LEO.id } });

  expect(screen.getByText('Only a parent can change this event.')).toBeOnTheScreen();
  expect(queryButton(/^(Edit|Delete|Mark done|Change pickup)$/)).toBeNull();
});

test('shows a cancelled event without reminders or Mark done', async () => {
  await openDetail({ events: [buildEvent({ status: 'cancelled' })] });

  expect(screen.getByText('No reminders')).toBeOnTheScreen();
  expect(queryButton('Mark done')).toBeNull();
});

test('says that a deleted event is gone', async () => {
  await openDetail({ events: [] });

  expect(screen.getByText('This event is gone')).toBeOnTheScreen();
});
