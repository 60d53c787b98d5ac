import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildRecurrence, MAYA } from '../fixtures/records';
import { renderApp } from '../renderApp';

jest.useFakeTimers();

/** A Tuesday. */
const LOCAL_TIME = '2027-03-02T07:00';

/** Returns the day of the month of each Month cell that has dots. */
const listDaysWithEvents = () =>
  screen
    .queryAllByRole('button', { name: /, \d+ events? for / })
    .map(cell => Number(cell.props.accessibilityLabel.split(' ')[1]));

test('check 2: a weekly event with a count of 4 shows 4 occurrences', async () => {
  const { press, settle } = await renderApp({ localTime: LOCAL_TIME });
  const enterText = (label, text) =>
    settle(() => fireEvent.changeText(screen.getByLabelText(label), text));

  await press('Add an event');
  await enterText('Title', 'Football');
  await press('Sports', 'radio');
  await press(/^Repeats/);
  await press(/^Custom/, 'radio');
  await press('Weekly', 'radio');
  await press('After', 'radio');
  await enterText('Number of times', '4');
  await press('Done');
  await press('Save event');

  expect(listDaysWithEvents()).toEqual([2, 9, 16, 23]);
});

test('check 3: deleting the 2nd occurrence keeps the other 3 and their reminders', async () => {
  const events = [buildEvent({ recurrence: buildRecurrence({ endType: 'count', count: 4 }) })];
  const { phone, press, settle } = await renderApp({ localTime: LOCAL_TIME, events });

  await press(/^Tuesday 9 March/);
  await press(/^Football/);
  await press('Delete');
  await press(/^This event/);
  await settle(() => jest.advanceTimersByTime(500));
  await press('Month', 'radio');

  expect(listDaysWithEvents()).toEqual([2, 16, 23]);
  expect(phone.notifier.pending.map(({ refId }) => refId)).toEqual([
    'football@2027-03-02',
    'football@2027-03-16',
    'football@2027-03-23',
  ]);
});

test('check 4: a member filter shows only their events, also after a restart', async () => {
  const dentist = buildEvent({
    id: 'dentist',
    memberIds: [MAYA.id],
    start: '2027-03-10T10:00',
    end: '2027-03-10T11:00',
  });
  const { press, restart } = await renderApp({ events: [buildEvent(), dentist] });
  expect(listDaysWithEvents()).toEqual([2, 10]);

  await press('Maya', 'checkbox');
  expect(listDaysWithEvents()).toEqual([10]);

  await restart();
  expect(screen.getByRole('checkbox', { name: 'Maya' })).toBeChecked();
  expect(listDaysWithEvents()).toEqual([10]);
});
