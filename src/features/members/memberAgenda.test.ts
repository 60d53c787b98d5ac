import {
  buildEvent,
  buildMedicine,
  buildRecurrence,
  LEO,
  MAYA,
} from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import type { Medicine } from '../medicines/medicineSchema';
import {
  selectMemberTodayDoses,
  selectMemberUpcomingDoses,
  selectNextAppointments,
} from './memberAgenda';

const listUpcomingDoseIds = async (...medicines: Medicine[]) => {
  const { state } = await openTestPhone({ medicines });
  return selectMemberUpcomingDoses(state, MAYA.id).map(({ id }) => id);
};

test('lists the next five appointments, however far away', async () => {
  const recurrence = buildRecurrence({ freq: 'yearly', weekdays: [] });
  const { state } = await openTestPhone({ events: [buildEvent({ recurrence })] });

  const years = selectNextAppointments(state, LEO.id).map(({ start }) => start.slice(0, 4));

  expect(years).toEqual(['2027', '2028', '2029', '2030', '2031']);
});

test('today’s doses are the member’s own', async () => {
  const { state } = await openTestPhone({
    medicines: [buildMedicine(), buildMedicine({ id: 'iron', memberId: LEO.id, times: ['09:00'] })],
  });

  expect(selectMemberTodayDoses(state, LEO.id)).toMatchObject([{ id: 'iron@2027-03-01T09:00' }]);
});

test('upcoming doses include a weekly medicine beside a daily one', async () => {
  const schedule = { type: 'weekdays' as const, weekdays: [5 as const] };
  const weeklyMedicine = buildMedicine({ id: 'iron', schedule, times: ['09:00'] });

  expect(await listUpcomingDoseIds(weeklyMedicine, buildMedicine())).toEqual([
    'cetirizine@2027-03-02T08:00',
    'cetirizine@2027-03-02T20:00',
    'iron@2027-03-05T09:00',
  ]);
});

test.each<[string, Partial<Medicine>]>([
  ['is paused', { status: 'paused' }],
  ['ends today', { endDate: '2027-03-01' }],
])('a medicine that %s has no upcoming doses', async (_description, fields) => {
  expect(await listUpcomingDoseIds(buildMedicine(fields))).toEqual([]);
});
