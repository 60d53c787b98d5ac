import { buildDose, buildMedicine } from '../../../test/fixtures/records';
import { openTestPhone, TestPhone } from '../../../test/fixtures/TestPhone';
import { getDoseProgress, selectDosesOnDate, selectTodayDoses } from './dayDoses';
import { createDoseLogsState } from './doseLogsSlice';
import { answerDose } from './doseThunks';

const MEDICINE = buildMedicine();

const listTodayIds = (phone: TestPhone) => selectTodayDoses(phone.state).map(({ id }) => id);

describe('Today', () => {
  test('lists due doses, then open missed ones, then later ones, then completed ones', async () => {
    const medicines = [
      buildMedicine({ id: 'taken', times: ['06:00'] }),
      buildMedicine({ id: 'later', times: ['22:00'] }),
      buildMedicine({ id: 'missed', times: ['07:00'] }),
      buildMedicine({ id: 'due', times: ['20:00'] }),
    ];
    const phone = await openTestPhone({ medicines, localTime: '2027-03-01T20:30' });

    await phone.run(answerDose('taken@2027-03-01T06:00', 'taken'));

    expect(selectTodayDoses(phone.state).map(({ medicineId }) => medicineId)).toEqual([
      'due',
      'missed',
      'later',
      'taken',
    ]);
  });

  test('starts with yesterday’s dose while it is pending', async () => {
    const phone = await openTestPhone({ medicines: [MEDICINE], localTime: '2027-03-02T00:20' });

    expect(listTodayIds(phone)).toEqual([
      'cetirizine@2027-03-01T20:00',
      'cetirizine@2027-03-02T08:00',
      'cetirizine@2027-03-02T20:00',
    ]);
  });

  test('keeps yesterday’s dose when it is answered after midnight', async () => {
    const phone = await openTestPhone({ medicines: [MEDICINE], localTime: '2027-03-02T00:20' });

    await phone.run(answerDose('cetirizine@2027-03-01T20:00', 'taken'));

    expect(listTodayIds(phone).at(-1)).toBe('cetirizine@2027-03-01T20:00');
  });

  test('offers a weekly medicine’s missed dose on the following days', async () => {
    const weekly = buildMedicine({
      schedule: { type: 'weekdays', weekdays: [1] },
      times: ['08:00'],
    });
    const phone = await openTestPhone({ medicines: [weekly], localTime: '2027-03-04T12:00' });

    expect(listTodayIds(phone)).toEqual(['cetirizine@2027-03-01T08:00']);
  });

  test('keeps its identity over a clock tick that changes nothing', async () => {
    const phone = await openTestPhone({ medicines: [MEDICINE] });
    const doses = selectTodayDoses(phone.state);

    phone.advanceTo('2027-03-01T07:01');
    await phone.open();

    expect(selectTodayDoses(phone.state)).toBe(doses);
  });
});

describe('the doses on a date', () => {
  test('come from the schedule when they are not generated yet', async () => {
    const phone = await openTestPhone({ medicines: [MEDICINE] });

    expect(selectDosesOnDate(phone.state, '2027-04-10')).toEqual([
      buildDose(MEDICINE, '2027-04-10T08:00'),
      buildDose(MEDICINE, '2027-04-10T20:00'),
    ]);
  });

  test('are not projected for a paused medicine', async () => {
    const phone = await openTestPhone({ medicines: [{ ...MEDICINE, status: 'paused' }] });

    expect(selectDosesOnDate(phone.state, '2027-04-10')).toEqual([]);
  });

  test.each([
    ['a missing medicine', []],
    ['a paused medicine', [buildMedicine({ status: 'paused' })]],
  ])('leave out the pending dose of %s', (_name, medicines) => {
    const doseLogs = createDoseLogsState([buildDose(MEDICINE, '2027-03-01T08:00')]);

    expect(
      selectDosesOnDate({ ...new TestPhone().state, medicines, doseLogs }, '2027-03-01'),
    ).toEqual([]);
  });
});

test('progress leaves out as-needed doses', () => {
  const doses = [
    buildDose(MEDICINE, '2027-03-01T08:00'),
    buildDose(MEDICINE, '2027-03-01T09:00', { state: 'taken', isAsNeeded: true }),
  ];

  expect(getDoseProgress(doses, '2027-03-01T10:00')).toMatchObject({
    totalCount: 1,
    takenCount: 0,
  });
});
