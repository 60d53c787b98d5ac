import { buildMedicine } from '../../../test/fixtures/records';
import {
  createEmptyFormValues,
  medicineFormSchema,
  pickChangedFields,
  toFormValues,
} from './medicineForm';
import type { Schedule } from './medicineSchema';

const VALUES = {
  ...createEmptyFormValues('maya', '2027-03-01'),
  name: 'Cetirizine',
  doseAmount: '1',
  stock: '30',
};

const parseValues = (fields = {}, schedule = {}) =>
  medicineFormSchema.safeParse({
    ...VALUES,
    ...fields,
    schedule: { ...VALUES.schedule, ...schedule },
  });

test.each<Schedule>([
  { type: 'daily' },
  { type: 'weekdays', weekdays: [1, 4] },
  { type: 'interval', intervalDays: 14 },
  { type: 'asNeeded', minimumIntervalHours: 4.5, dailyMaximumCount: null },
])('an untouched form with a $type schedule changes no field', schedule => {
  const times = schedule.type === 'asNeeded' ? [] : ['08:00'];
  const medicine = buildMedicine({ schedule, times, doseAmount: 1.125 });

  const input = medicineFormSchema.parse(toFormValues(medicine));

  expect(pickChangedFields(medicine, input)).toEqual({});
});

test('the stock must be entered', () => {
  expect(parseValues({ stock: '' }).error?.issues).toMatchObject([{ path: ['stock'] }]);
});

test('the fields of another schedule type are not validated', () => {
  const result = parseValues({ times: ['08:00', '08:00'] }, { type: 'asNeeded', intervalDays: '' });

  expect(result.success).toBe(true);
});

describe('a blank threshold', () => {
  test('stands for a week of doses', () => {
    expect(parseValues().data?.lowStockThreshold).toBe(7);
  });

  test('stays below a small stock', () => {
    expect(parseValues({ stock: '5' }).data?.lowStockThreshold).toBe(2);
  });

  test('is 0 for a course with an end date', () => {
    expect(parseValues({ endDate: '2027-03-07' }).data?.lowStockThreshold).toBe(0);
  });
});
