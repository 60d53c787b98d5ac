import fc from 'fast-check';

import {
  getStock,
  listDoses,
  MEDICINE_ID,
  openPhoneWithMedicine,
} from '../../../test/fixtures/phoneQueries';
import { buildMedicine } from '../../../test/fixtures/records';
import type { TestPhone } from '../../../test/fixtures/TestPhone';
import { correctDose } from '../doses/correctDose';
import { answerDose, undoDose } from '../doses/doseThunks';
import { setOccurrenceStatus } from '../events/eventThunks';
import { adjustStock } from './medicineThunks';
import { savePickup } from './pickupThunks';
import { getSupply } from './stock';

const MONDAY = '2027-03-01';

describe('getSupply', () => {
  test.each([
    ['rounds down', { stock: 11 }, 5, '2027-03-06'],
    ['is exact for decimals', { stock: 0.6, doseAmount: 0.1 }, 3, '2027-03-04'],
    ['ends today without stock', { stock: 0 }, 0, MONDAY],
    [
      'gives four weekly tablets 28 days',
      { stock: 4, times: ['08:00'], schedule: { type: 'weekdays', weekdays: [1] } },
      28,
      '2027-03-29',
    ],
    [
      'follows an interval',
      { stock: 6, startDate: MONDAY, schedule: { type: 'interval', intervalDays: 3 } },
      9,
      '2027-03-10',
    ],
    ['has no date when the course ends first', { stock: 10, endDate: '2027-03-05' }, 5, null],
  ])('%s', (_name, fields, daysLeft, depletionDate) => {
    expect(getSupply(buildMedicine(fields), MONDAY)).toEqual({ daysLeft, depletionDate });
  });

  test('covers the course when the doses already taken today are left out', () => {
    const medicine = buildMedicine({ stock: 9, endDate: '2027-03-05' });

    expect(getSupply(medicine, MONDAY, 1)?.depletionDate).toBeNull();
  });

  test('is unknown for an as-needed medicine', () => {
    const schedule = { type: 'asNeeded', minimumIntervalHours: null, dailyMaximumCount: null };

    expect(getSupply(buildMedicine({ schedule, times: [] }), MONDAY)).toBeNull();
  });
});

describe('after any sequence of changes', () => {
  const thousandths = fc.integer({ min: 1, max: 5000 });
  const stepArbitrary = fc.record({
    type: fc.constantFrom('answer', 'undo', 'correct', 'add', 'remove', 'pickup'),
    doseIndex: fc.nat(3),
    state: fc.constantFrom('taken', 'skipped', 'missed'),
    amount: thousandths,
  });
  type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  const toThousandths = (quantity: number) => Math.round(quantity * 1000);

  /** Resolves to the thousandths that the step credits. A removal takes at most what is there. */
  const runStep = async (phone: TestPhone, { type, doseIndex, state, amount }: Step) => {
    const doseId = listDoses(phone)[doseIndex].id;
    const undo = phone.state.toasts.at(-1)?.undo;
    const stock = toThousandths(getStock(phone));
    if (type === 'add' || type === 'remove') {
      const signedAmount = type === 'add' ? amount : -amount;
      await phone.run(adjustStock(MEDICINE_ID, signedAmount / 1000));
      return Math.max(signedAmount, -stock);
    }
    if (type === 'pickup') {
      const input = { pharmacy: 'Boots', start: `${MONDAY}T12:00`, quantity: amount / 1000 };
      await phone.run(savePickup(MEDICINE_ID, input));
      const key = { eventId: phone.state.events.at(-1)!.id, occurrenceDate: MONDAY };
      await phone.run(setOccurrenceStatus(key, 'done'));
      return amount;
    }
    if (type === 'correct') {
      await phone.run(correctDose(doseId, { state, actedAt: `${MONDAY}T06:00` }));
    } else if (type === 'undo' && undo) {
      await phone.run(undoDose(undo));
    } else {
      const answer = state === 'skipped' ? 'skipped' : 'taken';
      await phone.run(answerDose(doseId, answer, { isConfirmed: true }));
    }
    return 0;
  };

  test('stock is the opening stock plus credits less deductions, and not negative', async () => {
    const property = fc.asyncProperty(
      thousandths,
      thousandths,
      fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
      async (openingStock, doseAmount, steps) => {
        const phone = await openPhoneWithMedicine({
          stock: openingStock / 1000,
          doseAmount: doseAmount / 1000,
          endDate: '2027-03-02',
        });
        let credits = 0;
        for (const step of steps) {
          credits += await runStep(phone, step);

          const deductions = listDoses(phone)
            .filter(({ state }) => state === 'taken')
            .reduce((sum, { stockDeducted }) => sum + toThousandths(stockDeducted), 0);
          expect(getStock(phone)).toBe((openingStock + credits - deductions) / 1000);
          expect(getStock(phone)).toBeGreaterThanOrEqual(0);
        }
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
