import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildMedicine, MAYA } from '../../../test/fixtures/records';
import { renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

const DAY_VIEW = { calendarView: 'day' } as const;

const getTitle = () => screen.getByRole('button', { name: /go to another month$/ });

const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

const showNextPeriod = settle =>
  settle(() =>
    fireEvent(getTitle(), 'accessibilityAction', { nativeEvent: { actionName: 'next' } }),
  );

const passMidnight = async ({ phone, settle }) => {
  phone.advanceTo('2027-04-01T00:00');
  await settle(() => jest.advanceTimersByTime(60_000));
};

describe('moving around', () => {
  test('a tap on a day opens it in Day view', async () => {
    const { press } = await renderApp({ events: [buildEvent()] });

    await press('Tuesday 2 March 2027, 1 event for Leo');

    expect(queryButton('Football, Tue 2 Mar, 17:00–18:00, Sports, Leo')).toBeOnTheScreen();
  });

  test('the view is kept after a restart', async () => {
    const { press, restart } = await renderApp();

    await press('Week', 'radio');
    await restart();

    expect(getTitle()).toHaveTextContent('1–7 March');
  });

  test('an accessibility action shows the next period', async () => {
    const { settle } = await renderApp();

    await showNextPeriod(settle);

    expect(queryButton('Thursday 15 April 2027')).toBeOnTheScreen();
  });

  test('the month chooser reaches another year', async () => {
    const { press } = await renderApp();

    await press(/go to another month$/);
    await press('Next year');
    await press('August 2028', 'radio');

    expect(screen.getByText('August 2028')).toBeOnTheScreen();
  });

  test('a month chosen in Week view is kept when its first week starts earlier', async () => {
    const { press, settle } = await renderApp({ settings: { calendarView: 'week' } });
    await press(/go to another month$/);
    await press('April 2027', 'radio');
    await settle(() => jest.advanceTimersByTime(500));

    await press('Month', 'radio');

    expect(getTitle()).toHaveTextContent('April 2027');
  });

  test('Today returns to today', async () => {
    const { press, settle } = await renderApp({ settings: DAY_VIEW });
    await showNextPeriod(settle);

    await press('Today');

    expect(getTitle()).toHaveTextContent('Mon 1 March');
  });

  test('weeks start on the day that the settings name', async () => {
    await renderApp({ settings: { calendarView: 'week', weekStart: 0 } });

    expect(getTitle()).toHaveTextContent('28 Feb – 6 Mar');
  });

  test('the calendar follows today past midnight', async () => {
    await passMidnight(await renderApp({ localTime: '2027-03-31T23:59' }));

    expect(getTitle()).toHaveTextContent('April 2027');
  });

  test('a chosen day stays in view past midnight', async () => {
    const app = await renderApp({ localTime: '2027-03-31T23:59' });
    await app.press(/^Wednesday 10 March/);

    await passMidnight(app);

    expect(getTitle()).toHaveTextContent('Wed 10 March');
  });
});

describe('adding an event', () => {
  test('the add button starts on the date in view', async () => {
    const { press } = await renderApp();
    await press(/^Wednesday 10 March/);

    await press('Add an event');

    expect(queryButton(/^Starts.*10 Mar.*09:00/)).toBeOnTheScreen();
  });

  test('a child has neither add buttons nor tappable hours', async () => {
    await renderApp({ settings: { ...DAY_VIEW, activeMemberId: MAYA.id } });

    expect(queryButton(/^Add/)).toBeNull();
    expect(screen.queryByTestId('calendar.hours.2027-03-01')).toBeNull();
  });
});

describe('doses', () => {
  const DUE_DOSE = { localTime: '2027-03-01T08:05', medicines: [buildMedicine()] };

  const takeDose = async ({ press, settle }) => {
    await settle(() => jest.advanceTimersByTime(500));
    await press('Take Cetirizine, Maya, 08:00');
  };

  test('a due dose is taken in the agenda', async () => {
    const app = await renderApp(DUE_DOSE);

    await takeDose(app);

    expect(app.phone.state.medicines[0].stock).toBe(9);
  });

  test('a dose that is not due yet has no Take in the agenda', async () => {
    await renderApp(DUE_DOSE);

    expect(screen.getAllByRole('button', { name: /^Take / })).toEqual([
      queryButton('Take Cetirizine, Maya, 08:00'),
    ]);
  });

  test('a taken dose keeps its position for a moment', async () => {
    const app = await renderApp(DUE_DOSE);

    await takeDose(app);
    expect(screen.queryByText('Earlier today')).toBeNull();

    await app.settle(() => jest.advanceTimersByTime(1000));
    expect(screen.getByText('Earlier today')).toBeOnTheScreen();
  });

  test('the agenda does not call the day free while a filter hides a dose', async () => {
    const { press } = await renderApp({ ...DUE_DOSE, events: [buildEvent()] });

    await press('Sports', 'checkbox');

    expect(screen.getByText('Nothing left today matches your filters.')).toBeOnTheScreen();
  });

  test('a due dose is taken from its pill in Day view', async () => {
    const app = await renderApp({ ...DUE_DOSE, settings: DAY_VIEW });
    await app.press('Cetirizine, 1 tablet, 08:00, due, Maya');

    await takeDose(app);

    expect(app.phone.state.medicines[0].stock).toBe(9);
  });
});

test('Day view lists the all-day events that do not fit in a sheet', async () => {
  const span = { allDay: true, start: '2027-03-01T00:00', end: '2027-03-02T00:00' };
  const events = ['Trip', 'Fair', 'Visit'].map(title => buildEvent({ id: title, title, ...span }));
  const { press } = await renderApp({ events, settings: DAY_VIEW });

  await press(/more events? on Mon 1 Mar$/);

  expect(queryButton(/^Visit, All day/)).toBeOnTheScreen();
});

test('a filter that matches nothing can be cleared', async () => {
  const { press } = await renderApp({ events: [buildEvent()] });
  await press('Health', 'checkbox');

  await press('Clear filters');

  expect(queryButton('Tuesday 2 March 2027, 1 event for Leo')).toBeOnTheScreen();
});
