import { correctDose } from '../../../src/features/doses/correctDose';
import { answerDose, undoDose } from '../../../src/features/doses/doseThunks';
import type { NotificationRequest } from '../../../src/shared/services/Notifier';
import type { FamilyModel } from '../model/FamilyModel';
import { DAY, formatDateTime } from '../model/time';
import type { Operation, Simulation } from '../Simulation';
import { withMedicine } from './medicineOperations';

const RECENT_DELIVERY_COUNT = 8;

const answerInModel = (model: FamilyModel, doseId: string, state: 'taken' | 'skipped') => {
  const found = model.findDose(doseId);
  if (found?.medicine.isOpen(found.dose)) {
    found.medicine.setDoseState(found.dose, state);
  }
};

/** Takes or skips any dose within a day of now, open or not, and sometimes undoes that. */
export const answerInApp = withMedicine(async (simulation, medicine) => {
  const { random, phone, model, clock } = simulation;
  const dose = random.pickItem(
    medicine.doses.filter(({ time }) => Math.abs(time - clock.wallTime) < DAY),
  );
  if (!dose) {
    return;
  }
  const state = random.nextBoolean(0.8) ? 'taken' : 'skipped';
  const previousToast = phone.state.toasts.at(-1);
  let previousState = dose.state;
  await simulation.runApp(
    `answer ${dose.id} as ${state}`,
    () => phone.run(answerDose(dose.id, state, { isConfirmed: true })),
    () => {
      previousState = dose.state;
      answerInModel(model, dose.id, state);
    },
  );
  const toast = phone.state.toasts.at(-1);
  if (toast !== previousToast && toast?.undo && random.nextBoolean(0.4)) {
    await simulation.runChange('undo', undoDose(toast.undo), () =>
      medicine.setDoseState(dose, previousState),
    );
  }
});

export const correctLoggedDose = withMedicine(async (simulation, medicine) => {
  const { random, clock } = simulation;
  const dose = random.pickItem(medicine.doses.filter(({ state }) => state !== 'pending'));
  if (!dose) {
    return;
  }
  const state = random.pickItem(['taken', 'skipped', 'missed'] as const);
  const thunk = correctDose(dose.id, { state, actedAt: formatDateTime(clock.wallTime) });
  await simulation.runChange(`correct ${dose.id} to ${state}`, thunk, () =>
    medicine.setDoseState(
      dose,
      state === 'missed' && dose.time > clock.wallTime ? 'pending' : state,
    ),
  );
});

export const pressButton = async (simulation: Simulation, request: NotificationRequest) => {
  const { random, phone, model } = simulation;
  const { localId, refId, actions } = request;
  const actionId = random.pickItem(actions);
  if (!actionId) {
    return;
  }
  const markDone = () => {
    const occurrence = model.findOccurrence(refId);
    return occurrence && model.setOccurrenceDone(occurrence, true);
  };
  const modelUpdates = {
    take: () => answerInModel(model, refId, 'taken'),
    skip: () => answerInModel(model, refId, 'skipped'),
    snooze: () => model.snoozeReminder(refId),
    markDone,
    bookPickup: undefined,
  };
  await simulation.runApp(
    `press ${actionId} on ${localId}`,
    () => phone.notifier.tap(localId, actionId, random.nextBoolean()),
    modelUpdates[actionId],
  );
};

/** The notification may be long gone or already pressed, which makes a late or duplicate action. */
export const pressRecentNotification: Operation = async simulation => {
  const { deliveries } = simulation.phone.notifier;
  const request = simulation.random.pickItem(deliveries.slice(-RECENT_DELIVERY_COUNT));
  if (request) {
    await pressButton(simulation, request);
  }
};
