import { buildEvent } from '../../../test/fixtures/records';
import { layOutAllDayRow } from './allDayLayout';

const WEEK = { from: '2027-03-01', to: '2027-03-07' };

const buildAllDayEvent = (firstDate, endDate) =>
  buildEvent({ allDay: true, start: `${firstDate}T00:00`, end: `${endDate}T00:00` });

const buildTuesdayEvents = count => Array(count).fill(buildAllDayEvent('2027-03-02', '2027-03-03'));

test('an event that outlasts the week is cut at both ends', () => {
  const { bars } = layOutAllDayRow([buildAllDayEvent('2027-02-20', '2027-03-20')], WEEK);

  expect(bars).toMatchObject([{ start: 0, end: 7, startsEarlier: true, endsLater: true }]);
});

test('events on different days share a lane', () => {
  const events = [
    buildAllDayEvent('2027-03-01', '2027-03-03'),
    buildAllDayEvent('2027-03-03', '2027-03-05'),
  ];

  expect(layOutAllDayRow(events, WEEK).bars).toMatchObject([{ lane: 0 }, { lane: 0 }]);
});

test('a timed event of 24 hours or more is a bar', () => {
  const trip = buildEvent({ start: '2027-03-02T17:00', end: '2027-03-04T09:00' });

  expect(layOutAllDayRow([trip], WEEK).bars).toMatchObject([{ start: 1, end: 4 }]);
});

test('an overnight event is not a bar', () => {
  const sleepover = buildEvent({ start: '2027-03-02T19:00', end: '2027-03-03T10:00' });

  expect(layOutAllDayRow([sleepover], WEEK).bars).toEqual([]);
});

test('three events on one day all show', () => {
  expect(layOutAllDayRow(buildTuesdayEvents(3), WEEK).bars).toHaveLength(3);
});

test('of four events on one day, two show and two are counted', () => {
  expect(layOutAllDayRow(buildTuesdayEvents(4), WEEK)).toMatchObject({
    bars: [{ lane: 0 }, { lane: 1 }],
    hiddenCounts: [0, 2, 0, 0, 0, 0, 0],
  });
});
