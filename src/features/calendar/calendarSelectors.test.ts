import { buildEvent, buildMedicine, LEO, MAYA, SAM } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { refreshStore } from '../persistence/runChange';
import { updateCalendarPreferences } from '../settings/settingsThunks';
import {
  selectAllDayLayout,
  selectDaySummaries,
  selectEmptyReason,
  selectGridDays,
  selectInitialHour,
  selectShownOccurrences,
  selectShownTodayDoses,
  selectTomorrowOccurrences,
} from './calendarSelectors';

const WEEK = ['2027-03-01', '2027-03-07'];
const FOOTBALL = buildEvent();
const DENTIST = buildEvent({ id: 'dentist', category: 'health', memberIds: [MAYA.id, SAM.id] });

const openFiltered = async filter => {
  const phone = await openTestPhone({ events: [FOOTBALL, DENTIST], medicines: [buildMedicine()] });
  await phone.run(updateCalendarPreferences(filter));
  return phone.state;
};

const listDatesWithDots = (state, from, to) =>
  selectDaySummaries(state, from, to)
    .filter(({ members }) => members.length > 0)
    .map(({ date }) => date);

describe('filters', () => {
  test.each([
    [{}, ['football', 'dentist']],
    [{ filterMemberIds: [SAM.id] }, ['dentist']],
    [{ filterMemberIds: [SAM.id, LEO.id] }, ['football', 'dentist']],
    [{ filterCategories: ['sports'] }, ['football']],
    [{ filterMemberIds: [SAM.id], filterCategories: ['sports'] }, []],
  ])('%j shows the events %j', async (filter, expected) => {
    const state = await openFiltered(filter);

    expect(selectShownOccurrences(state, ...WEEK).map(({ id }) => id)).toEqual(expected);
  });

  test.each([
    [{ filterMemberIds: [MAYA.id] }, 2],
    [{ filterMemberIds: [LEO.id] }, 0],
    [{ filterCategories: ['health'] }, 2],
    [{ filterCategories: ['sports'] }, 0],
  ])('%j shows %i of Maya’s doses', async (filter, expected) => {
    expect(selectShownTodayDoses(await openFiltered(filter))).toHaveLength(expected);
  });

  test('a filter that hides every event is the reason for an empty range', async () => {
    const state = await openFiltered({ filterCategories: ['other'] });

    expect(selectEmptyReason(state, ...WEEK)).toBe('noMatches');
  });

  test('a free range without a filter needs no reason', async () => {
    expect(selectEmptyReason(await openFiltered({}), '2027-04-01', '2027-04-30')).toBeNull();
  });
});

describe('dots', () => {
  test('a day has one dot for each member with events, in the order of the family', async () => {
    const { state } = await openTestPhone({ events: [FOOTBALL, DENTIST, buildEvent({ id: 'b' })] });

    expect(selectDaySummaries(state, ...WEEK)[1]).toEqual({
      date: '2027-03-02',
      eventCount: 3,
      members: [SAM, MAYA, LEO],
    });
  });

  test('an event of several days marks each of them', async () => {
    const { state } = await openTestPhone({ events: [buildEvent({ end: '2027-03-04T09:00' })] });

    expect(listDatesWithDots(state, ...WEEK)).toEqual(['2027-03-02', '2027-03-03', '2027-03-04']);
  });

  test('a clock tick does not recompute them', async () => {
    const phone = await openTestPhone({ events: [FOOTBALL] });
    const summaries = selectDaySummaries(phone.state, ...WEEK);

    phone.advanceTo('2027-03-01T07:01');
    await phone.run(refreshStore());

    expect(selectDaySummaries(phone.state, ...WEEK)).toBe(summaries);
  });
});

describe('time grids', () => {
  test('an overnight event has a block on each of its days', async () => {
    const { state } = await openTestPhone({ events: [buildEvent({ end: '2027-03-03T09:00' })] });

    expect(selectGridDays(state, ...WEEK).slice(1, 3)).toMatchObject([
      { blocks: [{ start: 17 * 60, end: 24 * 60 }] },
      { blocks: [{ start: 0, end: 9 * 60 }] },
    ]);
  });

  test('another day opens on its first event, not on an earlier dose', async () => {
    const { state } = await openTestPhone({ events: [FOOTBALL], medicines: [buildMedicine()] });

    expect(selectInitialHour(state, '2027-03-02', '2027-03-02')).toBe(17);
  });

  test('a dose during an event is placed beside it', async () => {
    const medicines = [buildMedicine({ times: ['17:30'] })];
    const { state } = await openTestPhone({ events: [FOOTBALL], medicines });

    expect(selectGridDays(state, '2027-03-02', '2027-03-02')[0].blocks).toMatchObject([
      { occurrence: { id: 'football' }, left: 0, width: 0.5 },
      { doses: [{ scheduledAt: '2027-03-02T17:30' }], left: 0.5, width: 0.5 },
    ]);
  });
});

test('tomorrow’s list leaves out an event that began today', async () => {
  const trip = buildEvent({ id: 'trip', start: '2027-03-01T09:00' });
  const { state } = await openTestPhone({ events: [FOOTBALL, trip] });

  expect(selectTomorrowOccurrences(state)).toMatchObject([{ id: 'football' }]);
});

describe('events that end at 00:00', () => {
  const events = [
    buildEvent({ id: 'party', start: '2027-03-05T21:00', end: '2027-03-06T00:00' }),
    buildEvent({ id: 'holiday', allDay: true, start: '2027-03-05T00:00', end: '2027-03-06T00:00' }),
  ];

  test('have no dot on the next day', async () => {
    const { state } = await openTestPhone({ events });

    expect(listDatesWithDots(state, ...WEEK)).toEqual(['2027-03-05']);
  });

  test('have no block on the next day of the week', async () => {
    const { state } = await openTestPhone({ events });

    const blockCounts = selectGridDays(state, ...WEEK).map(({ blocks }) => blocks.length);

    expect(blockCounts).toEqual([0, 0, 0, 0, 1, 0, 0]);
  });

  test('have no bar over the next day of the week', async () => {
    const { state } = await openTestPhone({ events });

    expect(selectAllDayLayout(state, ...WEEK).bars).toMatchObject([{ start: 4, end: 5 }]);
  });

  test('are absent from the next day’s own view', async () => {
    const { state } = await openTestPhone({ events });

    expect(selectShownOccurrences(state, '2027-03-06', '2027-03-06')).toEqual([]);
  });
});

test.each(['America/Los_Angeles', 'Asia/Tokyo'])(
  'an all-day event from Berlin keeps its date in %s',
  async timeZone => {
    const events = [
      buildEvent({ allDay: true, start: '2027-06-15T00:00', end: '2027-06-16T00:00' }),
    ];
    const phone = await openTestPhone({ events, timeZone: 'Europe/Berlin' });

    phone.services.clock.timeZone = timeZone;
    await phone.restart();

    expect(listDatesWithDots(phone.state, '2027-06-01', '2027-06-30')).toEqual(['2027-06-15']);
  },
);
