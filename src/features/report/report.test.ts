import { buildDose, buildMedicine, LEO, MAYA, SAM } from '../../../test/fixtures/records';
import { openTestPhone, type PhoneOptions } from '../../../test/fixtures/TestPhone';
import type { DoseLog } from '../doses/doseLogSchema';
import type { Medicine } from '../medicines/medicineSchema';
import { buildReport } from './buildReport';
import { selectReport } from './reportSelectors';
import { shareReport } from './reportThunks';

const WEEK = { from: '2027-02-23', to: '2027-03-01' };
const TAKEN = { state: 'taken', actedAt: '2027-02-27T13:00:00.000Z' } as const;
const CETIRIZINE = buildMedicine({ strength: '10 mg' });
const IBUPROFEN = buildMedicine({
  id: 'ibuprofen',
  name: 'Ibuprofen',
  doseAmount: 5,
  doseUnit: 'ml',
  times: [],
  schedule: { type: 'asNeeded', minimumIntervalHours: 6, dailyMaximumCount: null },
});

const listEntries = (medicines: Medicine[], doses: DoseLog[] = []) =>
  buildReport(MAYA, medicines, doses, WEEK).medicines;

const shareText = async (dayCount: number, options: PhoneOptions) => {
  const phone = await openTestPhone(options);
  await phone.run(shareReport(MAYA.id, dayCount));
  return phone.services.textSharer.sharedTexts[0];
};

describe('buildReport', () => {
  test('counts the doses on both bounds of the range and none outside it', () => {
    const times = ['2027-02-22T23:59', '2027-02-23T00:00', '2027-03-01T23:59', '2027-03-02T00:00'];
    const doses = times.map(time => buildDose(CETIRIZINE, time, TAKEN));

    expect(listEntries([CETIRIZINE], doses)[0].counts.taken).toBe(2);
  });

  test('leaves out other members’ medicines', () => {
    expect(listEntries([buildMedicine({ memberId: LEO.id })])).toEqual([]);
  });

  test('includes a stopped medicine that has a dose within the range', () => {
    const medicine = buildMedicine({ status: 'discontinued' });

    const entries = listEntries([medicine], [buildDose(medicine, '2027-02-24T08:00', TAKEN)]);

    expect(entries).toMatchObject([{ phase: 'discontinued' }]);
  });

  test('leaves out a medicine that stopped before the range', () => {
    const medicine = buildMedicine({ endDate: '2027-02-10' });

    expect(listEntries([medicine], [buildDose(medicine, '2027-02-10T08:00', TAKEN)])).toEqual([]);
  });
});

describe('shareReport', () => {
  test('shares each medicine’s schedule, counts and as-needed doses', async () => {
    const text = await shareText(7, {
      members: [SAM, { ...MAYA, birthYear: 2016 }],
      medicines: [CETIRIZINE, IBUPROFEN],
      doseLogs: [
        buildDose(CETIRIZINE, '2027-02-27T08:00', TAKEN),
        buildDose(CETIRIZINE, '2027-02-27T20:00', TAKEN),
        buildDose(CETIRIZINE, '2027-02-28T08:00', { ...TAKEN, state: 'skipped' }),
        buildDose(CETIRIZINE, '2027-02-26T20:00', { state: 'missed' }),
        buildDose(IBUPROFEN, '2027-02-25T14:10', TAKEN),
        buildDose(IBUPROFEN, '2027-02-26T03:30', { ...TAKEN, amount: 7.5 }),
      ],
    });

    expect(text.split('\n')).toEqual([
      'Medicine report for Maya · born 2016',
      '23 Feb 2027 to 1 Mar 2027',
      '',
      'Cetirizine 10 mg · Active',
      '1 tablet · Every day at 08:00, 20:00',
      'From 1 Jan 2027',
      '2 taken, 1 skipped, 1 missed (50% taken)',
      '',
      'Ibuprofen · Active',
      '5 ml · As needed · At least 6 hours apart',
      'From 1 Jan 2027',
      'Taken 2 times, as needed',
      '- Fri 26 Feb, 03:30: 7.5 ml',
      '- Thu 25 Feb, 14:10: 5 ml',
      '',
      'From the doses that the family logged in Kinday.',
    ]);
  });

  test('names an earlier dose amount', async () => {
    const text = await shareText(7, {
      medicines: [CETIRIZINE],
      doseLogs: [buildDose(CETIRIZINE, '2027-02-27T08:00', { ...TAKEN, amount: 2 })],
    });

    expect(text).toContain('1 of the doses taken was 2 tablets.');
  });

  test('tells the user when the share sheet fails', async () => {
    const phone = await openTestPhone({ medicines: [CETIRIZINE] });
    jest.spyOn(phone.services.textSharer, 'shareText').mockRejectedValue(new Error('No activity'));

    await phone.run(shareReport(MAYA.id, 7));

    expect(phone.state.toasts).toMatchObject([{ tone: 'error' }]);
  });
});

describe('with a month that start-up does not load', () => {
  const options = {
    medicines: [CETIRIZINE],
    doseLogs: [buildDose(CETIRIZINE, '2027-01-05T08:00', TAKEN)],
  };

  test('no partial report is shown', async () => {
    const { state } = await openTestPhone(options);

    expect(selectReport(state, MAYA.id, 90)).toBeUndefined();
  });

  test('sharing loads it', async () => {
    expect(await shareText(90, options)).toContain('1 taken, 0 skipped, 0 missed');
  });

  test('nothing is shared when it cannot be read', async () => {
    const phone = await openTestPhone(options);
    phone.services.storage.shouldRejectReads = true;

    await phone.run(shareReport(MAYA.id, 90));

    expect(phone.services.textSharer.sharedTexts).toEqual([]);
  });
});
