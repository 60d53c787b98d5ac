import assert from 'node:assert';

import type { ChangeThunk } from '../../src/features/persistence/runChange';
import { TestPhone } from '../fixtures/TestPhone';
import { checkRecords } from './checkRecords';
import { FamilyModel } from './model/FamilyModel';
import {
  DAY,
  formatDateTime,
  ModelClock,
  MS_PER_MINUTE,
  parseMinutes,
  TIME_ZONES,
  type TimeZone,
} from './model/time';
import { Random } from './Random';
import { ReminderChecker } from './ReminderChecker';

const FIRST_START = parseMinutes('2027-01-01T00:00Z');

/** One family's phone and its model. Every run of the app is followed by every check. */
export class Simulation {
  random: Random;
  phone = new TestPhone();
  model: FamilyModel;
  steps: string[] = [];
  private checker: ReminderChecker;

  constructor(seed: number) {
    this.random = new Random(seed);
    const start = FIRST_START + this.random.nextInteger(0, 365 * DAY);
    this.model = new FamilyModel(new ModelClock(start, this.random.pickItem(TIME_ZONES)));
    this.checker = new ReminderChecker(this.model, this.phone.notifier);
    this.setClock(start);
  }

  get clock() {
    return this.model.clock;
  }

  logStep(description: string) {
    this.steps.push(`${formatDateTime(this.clock.wallTime)} ${description}`);
  }

  setClock(instant: number, zone: TimeZone = this.clock.zone) {
    Object.assign(this.clock, { instant, zone });
    this.phone.services.clock.currentTimeMs = instant * MS_PER_MINUTE;
    this.phone.services.clock.timeZone = zone.name;
  }

  /** Lets time pass without the app running, and returns the notifications that fired. */
  advanceTo(instant: number) {
    this.setClock(instant);
    const fired = this.phone.notifier.fireDue();
    this.checker.recordDeliveries(fired);
    return fired;
  }

  /** Runs the app. Unless storage rejects writes, `updateModel` applies the same change. */
  async runApp<T>(description: string, run: () => Promise<T>, updateModel?: (result: T) => void) {
    const { notifier, services } = this.phone;
    const isSaved = !services.storage.shouldRejectWrites;
    const deliveryCount = notifier.deliveries.length;
    this.logStep(isSaved ? description : `${description} (storage rejects writes)`);

    const result = await run();
    if (isSaved) {
      this.model.advanceRecords();
      updateModel?.(result);
      this.model.advanceRecords();
    }
    checkRecords(this.phone.state, this.model);
    this.checker.checkNotifications(notifier.deliveries.slice(deliveryCount));
  }

  openApp(description = 'open the app') {
    return this.runApp(description, () => this.phone.open());
  }

  /** Makes a change that the app must accept whenever storage accepts writes. */
  runChange<T>(description: string, thunk: ChangeThunk<T>, updateModel: (value: T) => void) {
    return this.runApp(
      description,
      () => this.phone.run(thunk),
      result => {
        assert(result.isOk, `The change failed: ${JSON.stringify(result)}`);
        updateModel(result.value);
      },
    );
  }
}

export type Operation = (simulation: Simulation) => Promise<void>;
