import { loadDoseHistory } from '../../src/features/doses/loadDoseHistory';
import { DAY } from './model/time';
import * as doses from './operations/doseOperations';
import * as events from './operations/eventOperations';
import * as medicines from './operations/medicineOperations';
import * as phone from './operations/phoneOperations';
import { type Operation, Simulation } from './Simulation';

export const MONTHS_PER_RUN = 2;
const DAYS_PER_MONTH = 31;
const REPORTED_STEP_COUNT = 25;
const WRITE_FAILURE_PROBABILITY = 0.06;

/** Each operation with its relative frequency. */
const WEIGHTED_OPERATIONS: [Operation, number][] = [
  [phone.waitForHours, 30],
  [phone.waitForDays, 2],
  [phone.answerNextReminder, 36],
  [phone.delayNextReminder, 4],
  [phone.openApp, 6],
  [phone.restartApp, 5],
  [phone.forceStopApp, 2],
  [phone.restartWithUnreadableStorage, 1],
  [phone.travel, 4],
  [phone.setClockAheadAndBack, 1],
  [phone.denyPermission, 1],
  [phone.rejectScheduling, 1],
  [phone.restoreNotifier, 16],
  [phone.changePreferences, 2],
  [phone.changeDoseTemplate, 1],
  [doses.answerInApp, 12],
  [doses.correctLoggedDose, 3],
  [doses.pressRecentNotification, 14],
  [medicines.addMedicine, 5],
  [medicines.changeTimes, 4],
  [medicines.changeAmount, 2],
  [medicines.changeStatus, 6],
  [medicines.changeStock, 3],
  [medicines.removeMedicine, 2],
  [events.addWeeklyEvent, 3],
  [events.moveOccurrence, 2],
  [events.removeOccurrences, 2],
  [events.toggleDone, 3],
  [events.bookPickup, 2],
];

const OPERATIONS = WEIGHTED_OPERATIONS.flatMap(([operation, weight]) =>
  Array<Operation>(weight).fill(operation),
);

const runOperations = async (simulation: Simulation) => {
  const { random, clock } = simulation;
  const { storage } = simulation.phone.services;
  const end = clock.instant + MONTHS_PER_RUN * DAYS_PER_MONTH * DAY;
  await medicines.addMedicine(simulation);
  while (clock.instant < end) {
    storage.shouldRejectWrites = random.nextBoolean(WRITE_FAILURE_PROBABILITY);
    await random.pickItem(OPERATIONS)(simulation);
  }
  storage.shouldRejectWrites = false;
  await simulation.runApp('restart the app and load the whole log', async () => {
    await simulation.phone.restart();
    await simulation.phone.run(loadDoseHistory());
  });
};

/** Rejects at the first violated invariant, with the seed and the steps that led to it. */
export const simulateFamily = async (seed: number) => {
  const simulation = new Simulation(seed);
  try {
    await runOperations(simulation);
  } catch (error) {
    const lines = [
      (error as Error).message,
      `Reproduce: SIMULATION_SEED=${seed} SIMULATION_RUNS=1 npm run test:simulation`,
      `Recent steps, ending in ${simulation.clock.zone.name}:`,
      ...simulation.steps.slice(-REPORTED_STEP_COUNT),
    ];
    throw new Error(lines.join('\n'), { cause: error });
  }
  return simulation.steps.length;
};
