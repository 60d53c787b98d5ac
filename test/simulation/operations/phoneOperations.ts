import assert from 'node:assert';

import {
  saveReminderTemplate,
  updateFamilyPreferences,
} from '../../../src/features/settings/settingsThunks';
import { DAY, HOUR, parseMinutes, TIME_ZONES } from '../model/time';
import type { Operation, Simulation } from '../Simulation';
import { pressButton } from './doseOperations';

const getNextFireAt = ({ phone, clock }: Simulation) => {
  const next = phone.notifier.pending[0];
  return next ? Math.max(clock.instant, parseMinutes(next.fireAt)) : clock.instant + HOUR;
};

export const openApp: Operation = simulation => simulation.openApp();

export const waitForHours: Operation = async simulation => {
  simulation.advanceTo(simulation.clock.instant + simulation.random.nextInteger(1, 20 * HOUR));
};

export const waitForDays: Operation = async simulation => {
  simulation.logStep('leave the app unopened');
  simulation.advanceTo(simulation.clock.instant + simulation.random.nextInteger(2 * DAY, 12 * DAY));
};

/** Android wakes the app after a delivery, and iOS does not. */
export const answerNextReminder: Operation = async simulation => {
  const { random, phone, clock } = simulation;
  const fired = simulation.advanceTo(getNextFireAt(simulation));
  if (random.nextBoolean(0.3)) {
    await simulation.runApp('report the delivery', () => phone.notifier.reportDelivery());
  }
  simulation.advanceTo(clock.instant + random.nextInteger(0, 5));
  const request = phone.notifier.displayed.find(displayed => fired.includes(displayed));
  if (request) {
    await pressButton(simulation, request);
  }
};

export const delayNextReminder: Operation = async simulation => {
  simulation.setClock(getNextFireAt(simulation) + simulation.random.nextInteger(0, 15));
  await simulation.openApp('open the app while the system is late');
};

export const restartApp: Operation = simulation => {
  simulation.phone.terminate();
  return simulation.openApp('restart the app');
};

export const forceStopApp: Operation = simulation => {
  simulation.advanceTo(simulation.clock.instant);
  simulation.phone.notifier.pending = [];
  simulation.phone.notifier.displayed = [];
  simulation.phone.terminate();
  return simulation.openApp('open the app after a force stop');
};

export const restartWithUnreadableStorage: Operation = async simulation => {
  const { phone } = simulation;
  const { storage } = phone.services;
  const before = [new Map(storage.values), phone.notifier.pending];
  simulation.logStep('restart the app (storage rejects reads)');
  storage.shouldRejectReads = true;
  await phone.restart();
  storage.shouldRejectReads = false;
  assert.deepStrictEqual([storage.values, phone.notifier.pending], before);
  await simulation.openApp('retry');
};

export const travel: Operation = async simulation => {
  const zone = simulation.random.pickItem(TIME_ZONES);
  simulation.setClock(simulation.clock.instant, zone);
  simulation.logStep(`arrive in ${zone.name}`);
  if (simulation.random.nextBoolean(0.7)) {
    await simulation.openApp();
  }
};

export const setClockAheadAndBack: Operation = async simulation => {
  const { instant } = simulation.clock;
  simulation.advanceTo(instant + simulation.random.nextInteger(10, DAY));
  await simulation.openApp('open the app with the clock ahead');
  simulation.setClock(instant + 1);
  await simulation.openApp('open the app with the clock corrected');
};

export const denyPermission: Operation = async simulation => {
  simulation.logStep('deny permission');
  simulation.phone.notifier.status.permission = 'denied';
};

export const rejectScheduling: Operation = async simulation => {
  simulation.logStep('reject scheduling');
  simulation.phone.notifier.shouldRejectScheduling = true;
};

export const restoreNotifier: Operation = async simulation => {
  const { notifier } = simulation.phone;
  if (notifier.shouldRejectScheduling || notifier.status.permission !== 'granted') {
    notifier.status.permission = 'granted';
    notifier.shouldRejectScheduling = false;
    await simulation.openApp('open the app with permission and working scheduling');
  }
};

export const changePreferences: Operation = simulation => {
  const { random, model } = simulation;
  const minutes = {
    snoozeMinutes: random.pickItem([5, 10, 15, 30] as const),
    followUpMinutes: random.pickItem([0, 15, 30, 60] as const),
  };
  const thunk = updateFamilyPreferences({ ...minutes, hasPrivateReminders: random.nextBoolean() });
  return simulation.runChange(`set ${JSON.stringify(minutes)}`, thunk, () =>
    Object.assign(model.settings, minutes),
  );
};

export const changeDoseTemplate: Operation = simulation => {
  const offsets = simulation.random.pickSubset([0, 7, 53], 2);
  const thunk = saveReminderTemplate({ category: 'dose', offsets });
  return simulation.runChange(`set dose offsets to ${offsets}`, thunk, () => {
    simulation.model.settings.doseOffsets = offsets;
  });
};
