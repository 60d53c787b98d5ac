import {
  EVENING_DOSE_ID,
  getStock,
  listDeliveries,
  listDoses,
  MEDICINE_ID,
  MORNING_DOSE_ID,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { buildMedicine, MAYA } from '../../../test/fixtures/records';
import { openTestPhone, TestPhone } from '../../../test/fixtures/TestPhone';
import { formatQuantity } from '../../shared/lib/quantity';
import { answerDose } from '../doses/doseThunks';
import { quantityTextSchema } from '../localisation/fieldSchemas';
import { adjustStock, createMedicine, deleteMedicine, updateMedicine } from './medicineThunks';

const takeDose = (doseId: string) => answerDose(doseId, 'taken', { isConfirmed: true });

test.each([
  ['no times', { times: [] }],
  ['seven times', { times: ['01:00', '02:00', '03:00', '04:00', '05:00', '06:00', '07:00'] }],
  ['a repeated time', { times: ['08:00', '08:00'] }],
  ['a dose of zero', { doseAmount: 0 }],
  ['negative stock', { stock: -1 }],
  ['a blank name', { name: '  ' }],
  ['an end before the start', { endDate: '2026-12-31' }],
])('a medicine with %s is refused', async (_name, fields) => {
  const phone = await openTestPhone();

  const result = await phone.run(createMedicine(buildMedicine(fields)));

  expect(result).toEqual({ isOk: false, failure: 'invalidInput' });
});

test.each([
  ['12,5', '1,5'],
  ['12.5', '1.5'],
])('stock typed as %s, saved twice, is 11 after a dose of %s', async (stockText, doseText) => {
  const readFields = (stock: string, doseAmount: string) => ({
    stock: quantityTextSchema.parse(stock),
    doseAmount: quantityTextSchema.parse(doseAmount),
  });
  const phone = await openTestPhone();
  await phone.run(createMedicine(buildMedicine(readFields(stockText, doseText))));
  const { id, stock, doseAmount } = phone.state.medicines[0];
  await phone.run(
    updateMedicine(id, readFields(formatQuantity(stock), formatQuantity(doseAmount))),
  );
  const stockBefore = getStock(phone);

  await phone.run(takeDose(listDoses(phone)[0].id));

  expect([stockBefore, getStock(phone)]).toEqual([12.5, 11]);
});

test('an edit keeps the stock that a dose deducted meanwhile', async () => {
  const phone = await openPhoneWithMedicine();
  await phone.run(takeDose(MORNING_DOSE_ID));

  await phone.run(updateMedicine(MEDICINE_ID, { name: 'Zyrtec' }));

  expect(getStock(phone)).toBe(9);
});

test.each([
  [2.5, 12.5],
  [-3, 7],
  [-11, 0],
])('adjusting a stock of 10 by %d leaves %d', async (quantity, expected) => {
  const phone = await openPhoneWithMedicine();

  await phone.run(adjustStock(MEDICINE_ID, quantity));

  expect(getStock(phone)).toBe(expected);
});

test.each([
  ['an edit', updateMedicine(MEDICINE_ID, { status: 'active' })],
  ['a stock adjustment', adjustStock(MEDICINE_ID, 1)],
])('a discontinued medicine refuses %s', async (_name, thunk) => {
  const phone = await openPhoneWithMedicine({ status: 'discontinued' });

  expect(await phone.run(thunk)).toEqual({ isOk: false, failure: 'medicineDiscontinued' });
});

test.each([
  ['add', createMedicine(buildMedicine())],
  ['pause', updateMedicine(MEDICINE_ID, { status: 'paused' })],
  ['adjust', adjustStock(MEDICINE_ID, 1)],
  ['delete', deleteMedicine(MEDICINE_ID)],
])('a child cannot %s their own medicine', async (_name, thunk) => {
  const phone = await openPhoneWithMedicine({}, { settings: { activeMemberId: MAYA.id } });

  expect(await phone.run(thunk)).toEqual({ isOk: false, failure: 'notPermitted' });
});

test('deleting a medicine removes its doses and reminders', async () => {
  const phone = await openPhoneWithMedicine();

  await phone.run(deleteMedicine(MEDICINE_ID));

  expect([listDoses(phone), phone.notifier.pending]).toEqual([[], []]);
});

describe('the low-stock alert, with a threshold of 5 and a stock of 6', () => {
  const FIELDS = { stock: 6, lowStockThreshold: 5 };

  const countAlerts = (phone: TestPhone) =>
    phone.notifier.deliveries.filter(({ kind }) => kind === 'lowstock').length;

  const openPhoneWithAlert = async () => {
    const phone = await openPhoneWithMedicine(FIELDS);
    await phone.run(takeDose(MORNING_DOSE_ID));
    return phone;
  };

  test('is displayed when a dose reaches the threshold', async () => {
    const phone = await openPhoneWithAlert();

    expect(listDeliveries(phone, MEDICINE_ID)).toMatchObject([
      {
        title: 'Maya: Cetirizine is running low',
        body: '5 tablets left. Time to plan a refill.',
        actions: ['bookPickup'],
      },
    ]);
  });

  test('is not repeated by another dose or a restart', async () => {
    const phone = await openPhoneWithAlert();
    phone.notifier.displayed = [];

    await phone.run(takeDose(EVENING_DOSE_ID));
    await phone.restart();

    expect(countAlerts(phone)).toBe(1);
  });

  test('is removed when the stock rises above the threshold', async () => {
    const phone = await openPhoneWithAlert();

    await phone.run(adjustStock(MEDICINE_ID, 1));

    expect(phone.notifier.displayed).toEqual([]);
  });

  test('is displayed again when the stock has risen and falls again', async () => {
    const phone = await openPhoneWithAlert();

    await phone.run(adjustStock(MEDICINE_ID, 1));
    await phone.run(takeDose(EVENING_DOSE_ID));

    expect(countAlerts(phone)).toBe(2);
  });

  test('is displayed when the threshold is raised to the stock', async () => {
    const phone = await openPhoneWithMedicine(FIELDS);

    await phone.run(updateMedicine(MEDICINE_ID, { lowStockThreshold: 6 }));

    expect(countAlerts(phone)).toBe(1);
  });

  test('is displayed for a new medicine that is already low', async () => {
    const phone = await openTestPhone();

    await phone.run(createMedicine(buildMedicine({ ...FIELDS, stock: 5 })));

    expect(countAlerts(phone)).toBe(1);
  });

  test('waits until a paused medicine is resumed', async () => {
    const phone = await openPhoneWithMedicine({ ...FIELDS, status: 'paused' });
    await phone.run(adjustStock(MEDICINE_ID, -1));
    const countWhilePaused = countAlerts(phone);

    await phone.run(updateMedicine(MEDICINE_ID, { status: 'active' }));

    expect([countWhilePaused, countAlerts(phone)]).toEqual([0, 1]);
  });

  test('waits behind 60 overdue reminders', async () => {
    const medicines = Array.from({ length: 60 }, (_, index) => buildMedicine({ id: `id${index}` }));
    const phone = new TestPhone({ medicines: [buildMedicine(FIELDS), ...medicines] });
    phone.notifier.status.permission = 'denied';
    await phone.open();
    phone.advanceTo('2027-03-01T08:05');
    await phone.run(adjustStock(MEDICINE_ID, -1));

    phone.notifier.status.permission = 'granted';
    await phone.open();
    await phone.open();

    expect(countAlerts(phone)).toBe(1);
  });

  test('survives a restart when the system rejected it', async () => {
    const phone = await openPhoneWithMedicine(FIELDS);
    phone.notifier.shouldRejectScheduling = true;
    await phone.run(takeDose(MORNING_DOSE_ID));

    phone.notifier.shouldRejectScheduling = false;
    await phone.restart();

    expect(countAlerts(phone)).toBe(1);
  });
});
