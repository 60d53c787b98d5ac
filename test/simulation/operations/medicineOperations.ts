import type { Schedule } from '../../../src/features/medicines/medicineSchema';
import {
  adjustStock,
  createMedicine,
  deleteMedicine,
  updateMedicine,
} from '../../../src/features/medicines/medicineThunks';
import { buildMedicine } from '../../fixtures/records';
import type { MedicineFields, MedicineModel } from '../model/MedicineModel';
import { formatDate, formatTime } from '../model/time';
import type { Random } from '../Random';
import type { Operation, Simulation } from '../Simulation';

const MAX_MEDICINE_COUNT = 4;
/** Includes midnight and the times that daylight saving skips or repeats. */
const DOSE_TIMES = [0, 90, 135, 480, 540, 750, 840, 1200, 1350, 1410];
const DOSE_AMOUNTS = [0.5, 1, 2.5];

const pickTimes = (random: Random) => random.pickSubset(DOSE_TIMES, 3);

const toSchedule = ({ weekdays, intervalDays }: MedicineFields) => {
  if (weekdays) {
    return { type: 'weekdays', weekdays } as Schedule;
  }
  return (intervalDays === 1 ? { type: 'daily' } : { type: 'interval', intervalDays }) as Schedule;
};

/** Turns `operation` into one that acts on a medicine that is not discontinued, if there is one. */
export const withMedicine =
  (operation: (simulation: Simulation, medicine: MedicineModel) => Promise<void>): Operation =>
  async simulation => {
    const medicines = simulation.model.medicines.filter(({ status }) => status !== 'discontinued');
    if (medicines.length > 0) {
      await operation(simulation, simulation.random.pickItem(medicines));
    }
  };

export const addMedicine: Operation = async simulation => {
  const { random, model, clock } = simulation;
  if (model.medicines.length >= MAX_MEDICINE_COUNT) {
    return;
  }
  const startDay = clock.today + random.nextInteger(-3, 1);
  const fields: MedicineFields = {
    times: pickTimes(random),
    weekdays: random.nextBoolean(0.15) ? random.pickSubset([0, 1, 2, 3, 4, 5, 6], 3) : null,
    intervalDays: random.pickItem([1, 1, 1, 1, 2, 5]),
    startDay,
    endDay: random.nextBoolean(0.3) ? startDay + random.nextInteger(3, 20) : Infinity,
    amount: random.pickItem(DOSE_AMOUNTS),
    stock: random.nextInteger(0, 12),
    threshold: random.nextInteger(0, 6),
  };
  const input = buildMedicine({
    schedule: toSchedule(fields),
    times: fields.times.map(formatTime),
    startDate: formatDate(startDay),
    endDate: fields.endDay === Infinity ? null : formatDate(fields.endDay),
    doseAmount: fields.amount,
    stock: fields.stock,
    lowStockThreshold: fields.threshold,
  });
  await simulation.runChange(`add ${JSON.stringify(fields)}`, createMedicine(input), id =>
    model.addMedicine(id, fields),
  );
};

export const changeTimes = withMedicine((simulation, medicine) => {
  const times = pickTimes(simulation.random);
  const thunk = updateMedicine(medicine.id, { times: times.map(formatTime) });
  return simulation.runChange(`set times of ${medicine.id} to ${times}`, thunk, () => {
    const hasChanged = String(times) !== String(medicine.fields.times);
    medicine.fields.times = times;
    if (hasChanged && medicine.isActive) {
      medicine.rescheduleDoses();
    }
  });
});

export const changeAmount = withMedicine((simulation, medicine) => {
  const doseAmount = simulation.random.pickItem(DOSE_AMOUNTS);
  const thunk = updateMedicine(medicine.id, { doseAmount });
  return simulation.runChange(`set amount of ${medicine.id} to ${doseAmount}`, thunk, () =>
    medicine.setAmount(doseAmount),
  );
});

export const changeStatus = withMedicine((simulation, medicine) => {
  const stoppedStatus = simulation.random.nextBoolean(0.1) ? 'discontinued' : 'paused';
  const status = medicine.isActive ? stoppedStatus : 'active';
  const thunk = updateMedicine(medicine.id, { status });
  return simulation.runChange(`set status of ${medicine.id} to ${status}`, thunk, () => {
    medicine.status = status;
    if (medicine.isActive) {
      medicine.rescheduleDoses();
    }
  });
});

export const changeStock = withMedicine((simulation, medicine) => {
  const quantity = simulation.random.pickItem([-8, -1.5, 0.5, 6]);
  const thunk = adjustStock(medicine.id, quantity);
  return simulation.runChange(`adjust stock of ${medicine.id} by ${quantity}`, thunk, () =>
    medicine.addStock(quantity),
  );
});

export const removeMedicine: Operation = async simulation => {
  const { model, random } = simulation;
  const medicine = random.pickItem(model.medicines);
  if (medicine) {
    await simulation.runChange(`delete ${medicine.id}`, deleteMedicine(medicine.id), () => {
      model.medicines = model.medicines.filter(other => other !== medicine);
      model.occurrences = model.occurrences.filter(
        ({ pickup, isDone }) => isDone || pickup?.medicine !== medicine,
      );
    });
  }
};
