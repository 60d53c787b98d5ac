import { screen } from '@testing-library/react-native';

import {
  listFieldValues,
  listReminderTimes,
  WEEKLY_EVENT,
} from '../../../test/fixtures/eventPhone';
import { SAM } from '../../../test/fixtures/records';
import {
  openDetail,
  openEditor,
  PICKUP_DATA,
  queryButton,
  renderEventApp,
} from '../../../test/renderEventApp';

jest.useFakeTimers();

test('adds a weekly event with four taps from the Calendar', async () => {
  const { phone, press, enterText } = await renderEventApp({});

  await press('Add an event');
  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  await enterText('Title', 'Swim');
  await press(/^Repeats/);
  await press('Weekly on Tuesday', 'radio');
  await press('Save event');

  expect(phone.state.events).toMatchObject([
    { title: 'Swim', memberIds: [SAM.id], recurrence: { freq: 'weekly', weekdays: [2] } },
  ]);
  expect(queryButton('Save event')).toBeNull();
});

test('saves a custom repeat', async () => {
  const { phone, press, enterText } = await openEditor();
  await enterText('Title', 'Swim');

  await press(/^Repeats/);
  await press(/^Custom/, 'radio');
  await press('Monthly', 'radio');
  await press('On the first Tuesday', 'radio');
  await enterText('Every', '2');
  await press('After', 'radio');
  await enterText('Number of times', '2');
  await press('Done');
  await press('Save event');

  expect(listFieldValues(phone, 'occurrenceDate')).toEqual(['2027-03-02', '2027-05-04']);
});

test('keeps the custom repeat open on an interval out of range', async () => {
  const { press, enterText } = await openEditor();
  await press(/^Repeats/);
  await press(/^Custom/, 'radio');

  await enterText('Every', '100');
  await press('Done');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 99.');
  expect(screen.getByLabelText('Every')).toHaveDisplayValue('100');
});

test('shows every field error and keeps what was typed', async () => {
  const { press, enterText, pickTime } = await openEditor();
  await enterText('Notes', 'Bring goggles');
  await press('Sam', 'checkbox');
  await pickTime(/^Ends/, '2027-03-02T07:00');

  await press('Save event');

  expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
    'Give the event a title.',
    'Choose who this is for.',
    'The end can’t be before the start.',
  ]);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring goggles');
});

test('shows an error when the start moves past the end of the repeat', async () => {
  const { press, pickTime } = await openEditor();
  await press(/^Repeats/);
  await press(/^Custom/, 'radio');
  await press('On a date', 'radio');
  await press('Done');
  await pickTime(/^Starts/, '2027-12-07T08:00');

  expect(screen.getByRole('alert')).toHaveTextContent('The repeat ends before its first date.');
});

test('shows the last day of an all-day event and stores the midnight after it', async () => {
  const { phone, press, enterText, pickTime } = await openEditor();
  await enterText('Title', 'Camp');
  await press('All day', 'switch');

  await pickTime(/^Ends/, '2027-03-04T00:00');
  expect(queryButton('Ends, Thu 4 Mar')).toBeOnTheScreen();
  await press('Save event');

  expect(phone.state.events).toMatchObject([
    { allDay: true, start: '2027-03-02T00:00', end: '2027-03-05T00:00' },
  ]);
});

test('restores the times when "All day" is turned off again', async () => {
  const { press } = await openEditor();

  await press('All day', 'switch');
  await press('All day', 'switch');

  expect(queryButton('Starts, Tue 2 Mar, 08:00')).toBeOnTheScreen();
});

test('takes the reminders of a new category', async () => {
  const { press } = await openEditor({
    reminderTemplates: [{ category: 'sports', offsets: [15] }],
  });

  await press('Sports', 'radio');

  expect(queryButton(/^Remove/)).toHaveAccessibleName('Remove 15 minutes before');
});

test('keeps edited reminders when the category changes', async () => {
  const { press } = await openEditor();
  await press('Remove 1 day before');

  await press('Sports', 'radio');
  await press('Other', 'radio');

  expect(queryButton(/^Remove/)).toHaveAccessibleName('Remove 1 hour before');
});

test('schedules a custom reminder', async () => {
  const { phone, press, enterText } = await openEditor();
  await enterText('Title', 'Swim');

  await press('Add to Reminders');
  await enterText('Or choose your own', '25');
  await press('Set reminder');
  await press('Save event');

  expect(listReminderTimes(phone)).toEqual(['2027-03-02T07:35']);
});

test('warns of an overlap and still saves', async () => {
  const { phone, press, enterText, pickTime } = await openEditor({ events: [WEEKLY_EVENT] });
  await enterText('Title', 'Piano');
  await press('Leo', 'checkbox');

  await pickTime(/^Starts/, '2027-03-09T17:30');
  expect(screen.getByText('Leo has Football at 17:00 on 9 March.')).toBeOnTheScreen();
  await press('Save event');

  expect(phone.state.events).toHaveLength(2);
});

test('asks before leaving with changes', async () => {
  const { press } = await openEditor();
  await press('Sports', 'radio');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaves without a question when nothing changed', async () => {
  const { press } = await openEditor();

  await press('Back');

  expect(screen.queryByText('New event', { includeHiddenElements: true })).toBeNull();
});

test('keeps the form when the write of a split fails', async () => {
  const { phone, press, enterText } = await openDetail({ events: [WEEKLY_EVENT] });
  await press('Edit');
  await press(/^This and following/);
  await enterText('Title', 'Match');
  phone.services.storage.shouldRejectWrites = true;

  await press('Save event');

  expect(screen.getByText('That wasn’t saved. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Match');
});

test('offers a pickup neither a category nor a repeat', async () => {
  const { press } = await openDetail(PICKUP_DATA);

  await press('Edit');

  expect(screen.queryByRole('radio', { name: 'Sports' })).toBeNull();
  expect(queryButton(/^Repeats/)).toBeNull();
});
