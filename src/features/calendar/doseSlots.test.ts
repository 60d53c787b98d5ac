import { buildDose, buildMedicine } from '../../../test/fixtures/records';
import { groupIntoSlots, summariseDoses } from './doseSlots';

const buildDoseAt = (time, state = 'pending') =>
  buildDose(buildMedicine(), `2027-03-01T${time}`, { state });

test('a slot holds the doses within the window after its first', () => {
  const doses = ['08:45', '08:00', '08:30'].map(time => buildDoseAt(time));

  expect(groupIntoSlots(doses, 45)).toEqual([
    { start: 480, doses: [doses[1], doses[2]] },
    { start: 525, doses: [doses[0]] },
  ]);
});

test.each([
  [['taken', 'taken'], 'taken', 2],
  [['taken', 'skipped'], 'skipped', 1],
  [['taken', 'missed'], 'missed', 1],
  [['missed', 'pending'], 'due', 1],
])('past doses that are %j are summarised as %s', (states, status, count) => {
  const doses = states.map(state => buildDoseAt('08:00', state));

  expect(summariseDoses(doses, '2027-03-01T09:00')).toEqual({ status, count });
});

test('a pending dose is upcoming before its time', () => {
  expect(summariseDoses([buildDoseAt('08:00')], '2027-03-01T07:59').status).toBe('upcoming');
});
