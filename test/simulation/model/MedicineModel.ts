import { DAY, formatDateTime, getDay, getWeekday, HOUR, type ModelClock } from './time';

export type DoseState = 'pending' | 'taken' | 'skipped' | 'missed';
export type Dose = { id: string; time: number; state: DoseState; amount: number; deducted: number };

export type MedicineFields = {
  /** Minutes of the day, ascending. */
  times: number[];
  /** Null for a medicine that is due every `intervalDays`. */
  weekdays: number[] | null;
  intervalDays: number;
  startDay: number;
  endDay: number;
  amount: number;
  stock: number;
  threshold: number;
};

const MISSED_AFTER = 12 * HOUR;

export const isAnswered = ({ state }: Dose) => state === 'taken' || state === 'skipped';

/** One medicine with its dose log. Quantities are multiples of 0.5, which add exactly. */
export class MedicineModel {
  id: string;
  fields: MedicineFields;
  status: 'active' | 'paused' | 'discontinued' = 'active';
  doses: Dose[] = [];
  /** The opening stock, plus every adjustment and pickup. */
  creditTotal: number;
  private clock: ModelClock;
  private addedAt: number;
  private lastGeneratedDay: number;

  constructor(id: string, fields: MedicineFields, clock: ModelClock) {
    this.id = id;
    this.fields = fields;
    this.clock = clock;
    this.creditTotal = fields.stock;
    this.addedAt = clock.wallTime;
    this.lastGeneratedDay = clock.today - 1;
  }

  get isActive() {
    return this.status === 'active';
  }

  get stock() {
    return this.doses.reduce((stock, { deducted }) => stock - deducted, this.creditTotal);
  }

  addStock(quantity: number) {
    this.creditTotal += Math.max(quantity, -this.stock);
  }

  setDoseState(dose: Dose, state: DoseState) {
    if (state !== dose.state) {
      dose.deducted = state === 'taken' ? Math.min(dose.amount, this.stock) : 0;
      dose.state = state;
    }
  }

  setAmount(amount: number) {
    this.fields.amount = amount;
    this.doses
      .filter(dose => dose.state === 'pending' || (!isAnswered(dose) && this.isAhead(dose)))
      .forEach(dose => (dose.amount = amount));
  }

  /** Take and Skip are accepted while a dose is pending, or missed and the next is not due. */
  isOpen(dose: Dose) {
    return (
      this.isActive &&
      (dose.state === 'pending' ||
        (dose.state === 'missed' && this.clock.wallTime < this.findNextTime(dose.time)))
    );
  }

  wasAddedBefore(dose: Dose) {
    return this.addedAt <= dose.time;
  }

  /** Lists the open doses from yesterday to `lastDay`, including those not generated yet. */
  listOpenDoses(lastDay: number) {
    const yesterday = this.clock.today - 1;
    const generated = this.doses.filter(dose => getDay(dose.time) >= yesterday);
    const projected = this.createDoses(Math.max(yesterday, this.lastGeneratedDay + 1), lastDay);
    return [...generated, ...(this.isActive ? projected : [])].filter(dose => this.isOpen(dose));
  }

  /** Generates the doses up to tomorrow, and settles the ones that nobody answered. */
  advanceDoses() {
    const tomorrow = this.clock.today + 1;
    if (this.isActive && this.lastGeneratedDay < tomorrow) {
      this.doses.push(...this.createDoses(this.lastGeneratedDay + 1, tomorrow));
      this.lastGeneratedDay = tomorrow;
    }
    this.doses = this.doses.filter(dose => dose.state !== 'pending' || !this.shouldDrop(dose));
    for (const dose of this.doses) {
      if (dose.state === 'pending' && this.isExpired(dose)) {
        dose.state = 'missed';
      } else if (
        dose.state === 'missed' &&
        this.isActive &&
        this.isAhead(dose) &&
        getDay(dose.time) <= tomorrow
      ) {
        // A dose that is offered again has the current amount.
        dose.state = 'pending';
        dose.amount = this.fields.amount;
      }
    }
  }

  /** Replaces the unanswered doses from today on, after new times or a resume. */
  rescheduleDoses() {
    const { today, wallTime } = this.clock;
    const isLogged = (dose: Dose) =>
      isAnswered(dose) || (dose.state === 'missed' && !this.isAhead(dose));
    const replacements = [today, today + 1].flatMap(day => {
      const dayDoses = this.doses.filter(dose => getDay(dose.time) === day);
      const unlogged = dayDoses.filter(dose => !isLogged(dose));
      const loggedTimes = dayDoses.filter(isLogged).map(({ time }) => time);
      const candidates = this.listTimes(day).filter(time => !loggedTimes.includes(time));
      const dueCount =
        candidates.filter(time => time >= wallTime).length +
        unlogged.filter(({ time }) => time < wallTime).length;
      const count = Math.min(
        this.fields.times.length - loggedTimes.length,
        Math.max(dueCount, unlogged.length),
      );
      return count > 0 ? candidates.slice(-count).map(time => this.createDose(time)) : [];
    });
    const kept = this.doses.filter(dose => isLogged(dose) || getDay(dose.time) < today);
    this.doses = [...kept, ...replacements];
    this.lastGeneratedDay = today + 1;
  }

  private isAhead(dose: Dose) {
    return dose.time > this.clock.wallTime;
  }

  private isExpired(dose: Dose) {
    return this.wasAddedBefore(dose) && (!this.isActive || this.isOld(dose));
  }

  private isOld(dose: Dose) {
    return this.clock.instant - this.clock.zone.toInstant(dose.time) > MISSED_AFTER;
  }

  private shouldDrop(dose: Dose) {
    if (!this.isActive) {
      return this.isAhead(dose) || !this.wasAddedBefore(dose);
    }
    const { today, wallTime } = this.clock;
    return (
      !this.wasAddedBefore(dose) &&
      this.isOld(dose) &&
      (getDay(dose.time) !== today || wallTime >= this.findNextTime(this.addedAt))
    );
  }

  private isDoseDay(day: number) {
    const { startDay, weekdays, intervalDays } = this.fields;
    return (
      day >= startDay &&
      (weekdays ? weekdays.includes(getWeekday(day)) : (day - startDay) % intervalDays === 0)
    );
  }

  private listTimes(day: number, endDay = this.fields.endDay) {
    return day <= endDay && this.isDoseDay(day) ? this.fields.times.map(t => day * DAY + t) : [];
  }

  private findNextTime(after: number) {
    for (let day = getDay(after); ; day++) {
      const nextTime = this.listTimes(day, Infinity).find(time => time > after);
      if (nextTime !== undefined) {
        return nextTime;
      }
    }
  }

  private createDose(time: number): Dose {
    const id = `${this.id}@${formatDateTime(time)}`;
    return { id, time, state: 'pending', amount: this.fields.amount, deducted: 0 };
  }

  private createDoses(firstDay: number, lastDay: number) {
    const existingTimes = this.doses.map(({ time }) => time).filter(time => time >= firstDay * DAY);
    const times: number[] = [];
    for (let day = firstDay; day <= lastDay; day++) {
      times.push(...this.listTimes(day));
    }
    return times.filter(time => !existingTimes.includes(time)).map(time => this.createDose(time));
  }
}
