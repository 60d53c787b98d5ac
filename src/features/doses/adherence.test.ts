import { buildDose, buildMedicine } from '../../../test/fixtures/records';
import { openTestPhone, type TestPhone } from '../../../test/fixtures/TestPhone';
import { updateMedicine } from '../medicines/medicineThunks';
import {
  countDosesByDay,
  getAdherencePercent,
  getHeatmapLevel,
  getHeatmapStart,
  getStreaks,
  getTrailingRange,
  splitIntoWeeks,
  sumCounts,
} from './adherence';
import { selectRecentDoses } from './doseSelectors';
import { answerDose } from './doseThunks';

const TODAY = '2027-03-10';
const MEDICINE = buildMedicine();

const buildDay = (dayOfMonth: string, counts = {}) => ({
  date: `2027-03-${dayOfMonth}`,
  pending: 0,
  taken: 0,
  skipped: 0,
  missed: 0,
  ...counts,
});

const listCompleteDays = (...daysOfMonth: string[]) =>
  daysOfMonth.map(dayOfMonth => buildDay(dayOfMonth, { taken: 2 }));

const listStoredDays = (phone: TestPhone) =>
  countDosesByDay(selectRecentDoses(phone.state, MEDICINE.id));

describe('streaks', () => {
  test('today does not add to a streak, even when every dose is taken', () => {
    expect(getStreaks(listCompleteDays('08', '09', '10'), TODAY)).toEqual({ current: 2, best: 2 });
  });

  test.each(['skipped', 'missed'])('a dose %s today ends the current streak', state => {
    const days = [...listCompleteDays('08', '09'), buildDay('10', { [state]: 1, pending: 1 })];

    expect(getStreaks(days, TODAY)).toEqual({ current: 0, best: 2 });
  });

  test('days without a schedule do not break a streak', () => {
    expect(getStreaks(listCompleteDays('01', '08'), TODAY).current).toBe(2);
  });

  test('a past day with a pending dose neither adds nor breaks', () => {
    const days = [...listCompleteDays('07', '08'), buildDay('09', { taken: 1, pending: 1 })];

    expect(getStreaks(days, TODAY).current).toBe(2);
  });

  test('a streak that a skip ended does not return after midnight', () => {
    const days = [...listCompleteDays('07', '08'), buildDay('09', { skipped: 1, pending: 1 })];

    expect(getStreaks(days, TODAY).current).toBe(0);
  });

  test('the best streak is the longest run', () => {
    const days = [
      ...listCompleteDays('01', '02', '03'),
      buildDay('04', { taken: 1, missed: 1 }),
      ...listCompleteDays('05'),
    ];

    expect(getStreaks(days, TODAY)).toEqual({ current: 1, best: 3 });
  });

  test('a day after today does not count', () => {
    const days = [...listCompleteDays('09'), buildDay('11', { skipped: 1 })];

    expect(getStreaks(days, TODAY).current).toBe(1);
  });
});

describe('the heatmap', () => {
  test.each([
    [0, 0],
    [1, 1],
    [2, 1],
    [3, 2],
    [4, 2],
    [5, 3],
    [6, 4],
  ])('a past day with %i of 6 doses taken has level %i', (taken, level) => {
    expect(getHeatmapLevel(buildDay('09', { taken, missed: 6 - taken }), TODAY)).toBe(level);
  });

  test('a day without doses is unscheduled', () => {
    expect(getHeatmapLevel(undefined, TODAY)).toBe('unscheduled');
  });

  test('today is unfinished while none is taken', () => {
    expect(getHeatmapLevel(buildDay('10', { missed: 1, pending: 1 }), TODAY)).toBe('unfinished');
  });

  test('today has the lowest partial level once a dose is skipped', () => {
    expect(getHeatmapLevel(buildDay('10', { skipped: 1, pending: 1 }), TODAY)).toBe(1);
  });

  test('pending doses count as scheduled', () => {
    expect(getHeatmapLevel(buildDay('10', { taken: 1, pending: 1 }), TODAY)).toBe(2);
  });

  test('starts eleven weeks before the current week', () => {
    expect(getHeatmapStart(TODAY, 1)).toBe('2026-12-21');
  });
});

describe('the adherence percentage', () => {
  test('is the rounded share of logged doses that were taken', () => {
    expect(getAdherencePercent({ taken: 4, skipped: 1, missed: 1, pending: 9 })).toBe(67);
  });

  test('is null when no dose is logged', () => {
    expect(getAdherencePercent(buildDay('10', { pending: 2 }))).toBeNull();
  });

  test('covers today and the 29 days before it', () => {
    const days = ['2027-02-08', '2027-02-09', TODAY, '2027-03-11'].map(date => ({
      ...buildDay('01', { taken: 1 }),
      date,
    }));

    expect(sumCounts(days, getTrailingRange(TODAY, 30)).taken).toBe(2);
  });
});

test('as-needed logs never count', () => {
  const dose = buildDose(MEDICINE, '2027-03-09T10:00', { state: 'taken', isAsNeeded: true });

  expect(countDosesByDay([dose])).toEqual([]);
});

test('a range splits at the first day of each week', () => {
  expect(splitIntoWeeks({ from: '2027-03-06', to: TODAY }, 1)).toEqual([
    { from: '2027-03-06', to: '2027-03-07' },
    { from: '2027-03-08', to: TODAY },
  ]);
});

test('a dose taken after midnight counts for the day that it was scheduled on', async () => {
  const medicines = [buildMedicine({ times: ['22:30'], startDate: '2027-03-02' })];
  const phone = await openTestPhone({ medicines, localTime: '2027-03-03T00:20' });

  await phone.run(answerDose('cetirizine@2027-03-02T22:30', 'taken'));

  const days = listStoredDays(phone);
  expect(days.slice(0, 2)).toEqual([buildDay('02', { taken: 1 }), buildDay('03', { pending: 1 })]);
  expect(getStreaks(days, '2027-03-03').current).toBe(1);
});

test('changing the dose and the times leaves the streak and the heatmap as they were', async () => {
  const phone = await openTestPhone({ medicines: [MEDICINE] });
  for (const date of ['2027-03-01', '2027-03-02', '2027-03-03']) {
    for (const time of MEDICINE.times) {
      phone.advanceTo(`${date}T${time}`);
      await phone.run(answerDose(`cetirizine@${date}T${time}`, 'taken'));
    }
  }
  phone.advanceTo('2027-03-04T07:00');

  await phone.run(
    updateMedicine(MEDICINE.id, { doseAmount: 2, times: ['08:00', '14:00', '20:00'] }),
  );

  const days = listStoredDays(phone);
  expect(days.slice(0, 3)).toEqual(listCompleteDays('01', '02', '03'));
  expect(days.slice(0, 3).map(day => getHeatmapLevel(day, '2027-03-04'))).toEqual([4, 4, 4]);
  expect(getStreaks(days, '2027-03-04').best).toBe(3);
});
