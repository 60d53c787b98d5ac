import type { DoseLog } from '../../src/features/doses/doseLogSchema';
import type { Medicine } from '../../src/features/medicines/medicineSchema';
import { addStock, updateLowStockFlag } from '../../src/features/medicines/stock';
import type { Clock } from '../../src/shared/services/Clock';
import { addDaysToDate, type LocalDate } from '../../src/shared/time/localDate';
import { readNow } from '../../src/shared/time/now';
import { createRandom } from '../../test/fixtures/datasets/createRandom';
import { buildDoseHistory, buildLoggedDose } from '../../test/fixtures/datasets/doseHistory';
import { buildMedicine } from '../../test/fixtures/records';

const HISTORY_DAY_COUNT = 84;

/** Each as-needed dose: the days from today, and the time. */
const AS_NEEDED_DOSES: [number, string][] = [
  [-71, '16:20'],
  [-45, '17:05'],
  [-44, '08:15'],
  [-19, '15:40'],
  [-5, '16:10'],
];

/** `stock` is the stock at the start of today. */
const listMedicines = (today: LocalDate): Medicine[] => {
  const getDate = (dayCount: number) => addDaysToDate(today, dayCount);
  const medicines: Partial<Medicine>[] = [
    {
      id: 'ramipril',
      memberId: 'sam',
      name: 'Ramipril',
      strength: '5 mg',
      times: ['08:00'],
      stock: 12,
      lowStockThreshold: 7,
    },
    {
      id: 'vitamin-d',
      memberId: 'sam',
      name: 'Vitamin D',
      strength: '1000 IU',
      schedule: { type: 'weekdays', weekdays: [1, 3, 5] },
      times: ['19:00'],
      stock: 54,
      lowStockThreshold: 6,
      notes: 'With dinner',
    },
    {
      id: 'iron',
      memberId: 'priya',
      name: 'Ferrous fumarate',
      strength: '210 mg',
      schedule: { type: 'interval', intervalDays: 2 },
      times: ['07:30'],
      startDate: getDate(-83),
      stock: 42,
      lowStockThreshold: 7,
    },
    {
      id: 'naproxen',
      memberId: 'priya',
      name: 'Naproxen',
      strength: '250 mg',
      startDate: getDate(-60),
      generatedThrough: getDate(-40),
      status: 'discontinued',
      stock: 14,
      lowStockThreshold: 4,
    },
    {
      id: 'fluticasone',
      memberId: 'maya',
      name: 'Fluticasone',
      strength: '50 mcg',
      form: 'inhaler',
      doseAmount: 2,
      doseUnit: 'puff',
      times: ['09:30', '20:00'],
      stock: 18,
      lowStockThreshold: 28,
      notes: 'Rinse mouth after',
    },
    {
      id: 'salbutamol',
      memberId: 'maya',
      name: 'Salbutamol',
      strength: '100 mcg',
      form: 'inhaler',
      doseAmount: 2,
      doseUnit: 'puff',
      schedule: { type: 'asNeeded', minimumIntervalHours: 4, dailyMaximumCount: 4 },
      times: [],
      stock: 190,
      lowStockThreshold: 20,
    },
    {
      id: 'amoxicillin',
      memberId: 'leo',
      name: 'Amoxicillin',
      strength: '250 mg/5 ml',
      form: 'liquid',
      doseAmount: 5,
      doseUnit: 'ml',
      times: ['08:00', '14:00', '20:00'],
      startDate: getDate(-3),
      endDate: getDate(3),
      stock: 105,
      lowStockThreshold: 15,
      notes: 'Keep in the fridge',
    },
    {
      id: 'cetirizine',
      memberId: 'leo',
      name: 'Cetirizine',
      strength: '5 mg',
      times: ['19:00'],
      generatedThrough: getDate(-20),
      status: 'paused',
      stock: 23,
      lowStockThreshold: 5,
    },
  ];
  return medicines.map(({ startDate = getDate(-HISTORY_DAY_COUNT), ...fields }) =>
    buildMedicine({
      startDate,
      addedAt: `${startDate}T00:00`,
      generatedThrough: getDate(1),
      ...fields,
    }),
  );
};

export const buildDemoMedicines = (
  clock: Clock,
): { medicines: Medicine[]; doseLogs: DoseLog[] } => {
  const today = readNow(clock).date;
  const context = { clock, random: createRandom(1), parentIds: ['sam', 'priya'] };
  const medicines = listMedicines(today);

  const doseLogs = medicines.flatMap(medicine =>
    medicine.schedule.type === 'asNeeded'
      ? AS_NEEDED_DOSES.map(([dayCount, time]) =>
          buildLoggedDose(medicine, `${addDaysToDate(today, dayCount)}T${time}`, 'taken', context),
        )
      : buildDoseHistory(medicine, context),
  );

  const deductTodaysDoses = (medicine: Medicine): Medicine =>
    doseLogs
      .filter(dose => dose.medicineId === medicine.id && dose.scheduledAt >= today)
      .reduce((updated, dose) => addStock(updated, -dose.stockDeducted), medicine);

  return { medicines: medicines.map(deductTodaysDoses).map(updateLowStockFlag), doseLogs };
};
