import { FakeClock } from '../../../test/fakes/FakeClock';
import { buildEvent, buildMedicine } from '../../../test/fixtures/records';
import { readNow } from '../../shared/time/now';
import { proposePickup } from './proposePickup';

const MEDICINE = buildMedicine({ stock: 10 });
const MORNING = readNow(new FakeClock('2027-03-01T07:00'));

const buildPickup = (medicineId: string, location: string, start: string) =>
  buildEvent({ medicineId, location, start, pickupQty: 30, status: 'done' });

test('proposes two days before the stock runs out', () => {
  expect(proposePickup(MEDICINE, [], MORNING).start).toBe('2027-03-04T17:00');
});

test('never proposes a time that has passed', () => {
  const evening = readNow(new FakeClock('2027-03-01T18:20'));

  expect(proposePickup({ ...MEDICINE, stock: 0 }, [], evening).start).toBe('2027-03-01T19:00');
});

test('repeats the medicine’s last pharmacy and quantity', () => {
  const pickups = [
    buildPickup(MEDICINE.id, 'High Street', '2027-02-01T10:00'),
    buildPickup(MEDICINE.id, 'Old Town', '2027-01-01T10:00'),
    buildPickup('other', 'Riverside', '2027-02-20T10:00'),
  ];

  expect(proposePickup(MEDICINE, pickups, MORNING)).toMatchObject({
    pharmacy: 'High Street',
    quantity: 30,
  });
});

test('takes the pharmacy, but not the quantity, from another medicine', () => {
  const pickups = [buildPickup('other', 'Riverside', '2027-02-20T10:00')];

  expect(proposePickup(MEDICINE, pickups, MORNING)).toMatchObject({
    pharmacy: 'Riverside',
    quantity: null,
  });
});
