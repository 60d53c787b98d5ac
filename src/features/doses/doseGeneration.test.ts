import {
  describeDosesOn,
  findDose,
  getStock,
  getTestDoseId,
  listDoses,
  listPendingTimes,
  MEDICINE_ID,
  MORNING_DOSE_ID,
  openAppAt,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { buildMedicine } from '../../../test/fixtures/records';
import { openTestPhone, type TestPhone } from '../../../test/fixtures/TestPhone';
import { createMedicine, updateMedicine } from '../medicines/medicineThunks';
import { answerDose } from './doseThunks';

const listDoseTimes = (phone: TestPhone) => listDoses(phone).map(dose => dose.scheduledAt);

describe('generation', () => {
  test('creates the doses of today and tomorrow, once however often it runs', async () => {
    const phone = await openPhoneWithMedicine();

    await phone.restart();

    expect(listDoseTimes(phone)).toEqual([
      '2027-03-01T08:00',
      '2027-03-01T20:00',
      '2027-03-02T08:00',
      '2027-03-02T20:00',
    ]);
  });

  test.each([
    ['the start date', { startDate: '2027-03-08' }, ['08', '09']],
    ['the end date, inclusive', { endDate: '2027-03-02' }, ['01', '02']],
    ['chosen weekdays', { schedule: { type: 'weekdays', weekdays: [0, 2] } }, ['02', '07', '09']],
    [
      'an interval from the start date',
      { schedule: { type: 'interval', intervalDays: 3 }, startDate: '2027-02-27' },
      ['02', '05', '08'],
    ],
    ['a pause', { status: 'paused' }, []],
    ['an as-needed schedule', { schedule: { type: 'asNeeded' }, times: [] }, []],
  ])('follows %s', async (_name, fields, expectedDays) => {
    const phone = await openPhoneWithMedicine(
      { times: ['08:00'], ...fields },
      { localTime: '2027-03-08T07:00' },
    );

    expect(listDoseTimes(phone)).toEqual(expectedDays.map(day => `2027-03-${day}T08:00`));
  });

  test.each([
    ['2027-03-01T20:00', 'pending'],
    ['2027-03-01T20:01', 'missed'],
  ])('at %s, the unanswered 08:00 dose is %s', async (localTime, expected) => {
    const phone = await openPhoneWithMedicine();

    await openAppAt(phone, localTime);

    expect(findDose(phone, MORNING_DOSE_ID)?.state).toBe(expected);
  });

  test('backfills unopened days as missed, across months', async () => {
    const phone = await openPhoneWithMedicine();

    await openAppAt(phone, '2027-05-01T09:00');

    expect(listDoses(phone).filter(({ state }) => state === 'missed')).toHaveLength(61 * 2);
  });
});

describe('a medicine that is added at 10:00', () => {
  const addMedicine = async () => {
    const phone = await openTestPhone({ localTime: '2027-03-01T10:00' });
    await phone.run(createMedicine(buildMedicine({ startDate: '2027-02-01' })));
    return phone;
  };

  test('has no doses before that day', async () => {
    expect(listDoseTimes(await addMedicine())[0]).toBe('2027-03-01T08:00');
  });

  test('offers the earlier dose of that day', async () => {
    const phone = await addMedicine();

    expect(describeDosesOn(phone, '2027-03-01')).toEqual(['08:00 pending', '20:00 pending']);
  });

  test('drops the earlier dose, and does not call it missed, if nobody acts', async () => {
    const phone = await addMedicine();

    await openAppAt(phone, '2027-03-02T09:00');

    expect(describeDosesOn(phone, '2027-03-01')).toEqual(['20:00 missed']);
  });
});

describe('an edit', () => {
  test.each([
    [
      ['09:00', '21:00'],
      ['08:00 taken', '21:00 pending'],
    ],
    [
      ['08:00', '14:00', '20:00'],
      ['08:00 taken', '14:00 pending', '20:00 pending'],
    ],
    [['21:00'], ['08:00 taken']],
  ])('to the times %j after the 08:00 dose leaves %j', async (times, expected) => {
    const phone = await openPhoneWithMedicine({}, { localTime: '2027-03-01T08:05' });
    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    await phone.run(updateMedicine(MEDICINE_ID, { times }));

    expect(describeDosesOn(phone, '2027-03-01')).toEqual(expected);
  });

  test('of the times moves the reminders from tomorrow on', async () => {
    const phone = await openPhoneWithMedicine({}, { localTime: '2027-03-01T22:00' });

    await phone.run(updateMedicine(MEDICINE_ID, { times: ['21:00', '09:00'] }));

    expect(listPendingTimes(phone).slice(0, 3)).toEqual([
      '2027-03-02T09:00',
      '2027-03-02T21:00',
      '2027-03-03T09:00',
    ]);
  });

  test('keeps an overdue dose on offer', async () => {
    const phone = await openPhoneWithMedicine({}, { localTime: '2027-03-01T10:00' });

    await phone.run(updateMedicine(MEDICINE_ID, { endDate: '2027-03-10' }));

    expect(describeDosesOn(phone, '2027-03-01')).toEqual(['08:00 pending', '20:00 pending']);
  });

  test('of the amount applies to the pending doses', async () => {
    const phone = await openPhoneWithMedicine();

    await phone.run(updateMedicine(MEDICINE_ID, { doseAmount: 2 }));
    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    expect(getStock(phone)).toBe(8);
  });

  test('of the amount and times leaves three complete days and the stock as they were', async () => {
    const phone = await openPhoneWithMedicine();
    for (const date of ['2027-03-01', '2027-03-02', '2027-03-03']) {
      for (const scheduledAt of [`${date}T08:00`, `${date}T20:00`]) {
        phone.advanceTo(scheduledAt);
        await phone.run(answerDose(getTestDoseId(scheduledAt), 'taken'));
      }
    }
    await openAppAt(phone, '2027-03-04T07:00');

    const times = ['08:00', '14:00', '20:00'];
    await phone.run(updateMedicine(MEDICINE_ID, { doseAmount: 2, times }));

    const history = listDoses(phone).filter(({ scheduledAt }) => scheduledAt < '2027-03-04');
    expect(history).toMatchObject(Array(6).fill({ state: 'taken', amount: 1 }));
    expect(getStock(phone)).toBe(4);
  });
});

describe('stopping a medicine', () => {
  test.each(['paused', 'discontinued'] as const)(
    'as %s marks overdue doses missed and deletes future ones',
    async status => {
      const phone = await openPhoneWithMedicine({}, { localTime: '2027-03-01T09:00' });

      await phone.run(updateMedicine(MEDICINE_ID, { status }));

      expect(listDoses(phone)).toMatchObject([{ id: MORNING_DOSE_ID, state: 'missed' }]);
    },
  );

  test('and resuming it starts from now, with no doses for the pause', async () => {
    const phone = await openPhoneWithMedicine();
    await phone.run(updateMedicine(MEDICINE_ID, { status: 'paused' }));
    phone.advanceTo('2027-03-05T12:00');

    await phone.run(updateMedicine(MEDICINE_ID, { status: 'active' }));

    expect(listDoseTimes(phone)[0]).toBe('2027-03-05T20:00');
    expect(listPendingTimes(phone)[0]).toBe('2027-03-05T20:00');
  });

  test('and resuming it after travel west offers a missed dose that is ahead again', async () => {
    const phone = await openPhoneWithMedicine({}, { localTime: '2027-03-01T09:00' });
    await phone.run(updateMedicine(MEDICINE_ID, { status: 'paused' }));
    phone.services.clock.timeZone = 'America/Los_Angeles';

    await phone.run(updateMedicine(MEDICINE_ID, { status: 'active' }));

    expect(describeDosesOn(phone, '2027-03-01')).toEqual(['08:00 pending', '20:00 pending']);
  });

  test('and resuming it does not offer again a dose that was taken early', async () => {
    const phone = await openPhoneWithMedicine();
    await phone.run(answerDose(MORNING_DOSE_ID, 'taken'));

    await phone.run(updateMedicine(MEDICINE_ID, { status: 'paused' }));
    await phone.run(updateMedicine(MEDICINE_ID, { status: 'active' }));

    expect(describeDosesOn(phone, '2027-03-01')).toEqual(['08:00 taken', '20:00 pending']);
  });
});

describe('after the clock was a week ahead and is corrected', () => {
  const correctClock = async () => {
    const phone = await openPhoneWithMedicine();
    await openAppAt(phone, '2027-03-08T07:00');
    await openAppAt(phone, '2027-03-01T07:05');
    return phone;
  };

  test('the doses that seemed missed are pending again', async () => {
    const phone = await correctClock();

    expect(describeDosesOn(phone, '2027-03-01')).toEqual(['08:00 pending', '20:00 pending']);
  });

  test('a new amount reaches the doses that seemed missed', async () => {
    const phone = await correctClock();

    await phone.run(updateMedicine(MEDICINE_ID, { doseAmount: 2 }));

    expect(findDose(phone, getTestDoseId('2027-03-05T08:00'))?.amount).toBe(2);
  });
});
