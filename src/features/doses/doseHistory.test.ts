import { buildDose, buildMedicine } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { listLoggedDoses, selectLatestUnloadedMonth, selectMonthHistories } from './doseHistory';
import { answerDose } from './doseThunks';
import { loadDoseHistory } from './loadDoseHistory';

const MEDICINE = buildMedicine();

const openPhoneWithHistory = () =>
  openTestPhone({
    medicines: [MEDICINE],
    doseLogs: ['2026-11-05T08:00', '2027-01-05T08:00', '2027-01-05T20:00'].map(scheduledAt =>
      buildDose(MEDICINE, scheduledAt, { state: 'missed' }),
    ),
  });

test('names the latest month that is still to load', async () => {
  const phone = await openPhoneWithHistory();

  expect(selectLatestUnloadedMonth(phone.state)).toBe('2027-01');
});

test('a Take recomputes only its own month', async () => {
  const phone = await openPhoneWithHistory();
  await phone.run(loadDoseHistory());
  const before = selectMonthHistories(phone.state, MEDICINE.id, '');

  await phone.run(answerDose('cetirizine@2027-03-01T08:00', 'taken'));

  const after = selectMonthHistories(phone.state, MEDICINE.id, '');
  expect(after.map((month, index) => month === before[index])).toEqual([true, true, false]);
});

test('the log is newest first, without pending doses or future days', async () => {
  const phone = await openPhoneWithHistory();
  await phone.run(loadDoseHistory());
  await phone.run(answerDose('cetirizine@2027-03-02T08:00', 'skipped'));

  const doses = listLoggedDoses(selectMonthHistories(phone.state, MEDICINE.id, ''), '2027-03-01');

  expect(doses.map(({ scheduledAt }) => scheduledAt)).toEqual([
    '2027-01-05T20:00',
    '2027-01-05T08:00',
    '2026-11-05T08:00',
  ]);
});
