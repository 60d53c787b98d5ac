import { buildMedicine } from '../../../test/fixtures/records';
import { describeLimits, describeSchedule } from './describeMedicine';
import type { Medicine } from './medicineSchema';

const LIMITS = { type: 'asNeeded', minimumIntervalHours: 4, dailyMaximumCount: 1 } as const;

test.each<[string, Partial<Medicine>]>([
  ['1 tablet · Every day at 08:00, 20:00', {}],
  [
    '1 tablet · Every Friday at 08:00',
    { schedule: { type: 'weekdays', weekdays: [5] }, times: ['08:00'] },
  ],
  [
    '1 tablet · Every Mon, Sun at 08:00',
    { schedule: { type: 'weekdays', weekdays: [0, 1] }, times: ['08:00'] },
  ],
  [
    '1 tablet · Every 3 days at 08:00',
    { schedule: { type: 'interval', intervalDays: 3 }, times: ['08:00'] },
  ],
  ['2 tablets · As needed', { schedule: LIMITS, times: [], doseAmount: 2 }],
])('describes a schedule as "%s"', (expected, fields) => {
  expect(describeSchedule(buildMedicine(fields), time => time)).toBe(expected);
});

test('describes the limits of an as-needed medicine', () => {
  expect(describeLimits(LIMITS)).toBe('At least 4 hours apart · Up to 1 dose in 24 hours');
});
