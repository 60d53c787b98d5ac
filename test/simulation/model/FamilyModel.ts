import { type MedicineFields, MedicineModel } from './MedicineModel';
import { DAY, formatDate, getDay, HOUR, type ModelClock } from './time';

/** Every repeating event is finite, so the model holds each occurrence as its own record. */
export type Occurrence = {
  eventId: string;
  /** The day that the series gives it, wherever it has moved. */
  day: number;
  start: number;
  duration: number;
  offsets: number[];
  isDone: boolean;
  pickup?: { medicine: MedicineModel; quantity: number };
};

export type Reminder = {
  /** Stays the same across time zones. Each key is delivered once. */
  key: string;
  type: 'dose' | 'event' | 'snooze' | 'alert';
  refId: string;
  fireAt: number;
  /** Whether travel past its time must display it at once. */
  isWorthDisplayingLate: boolean;
};

/** A snooze or a low-stock alert. */
type Request = Omit<Reminder, 'isWorthDisplayingLate'>;

export const getOccurrenceId = ({ eventId, day }: Occurrence) => `${eventId}@${formatDate(day)}`;

const isAwaited = ({ isDone, pickup }: Occurrence) =>
  !isDone && pickup?.medicine.status !== 'discontinued';

/** What the family has told the app, and the reminders that follow from it. Imports no app code. */
export class FamilyModel {
  clock: ModelClock;
  medicines: MedicineModel[] = [];
  occurrences: Occurrence[] = [];
  settings = { snoozeMinutes: 10, followUpMinutes: 30, doseOffsets: [0] };
  /** The instant for which each delivered reminder was set. */
  deliveredAtByKey = new Map<string, number>();
  private snoozesByRefId = new Map<string, Request>();
  private alertsByMedicineId = new Map<string, Request>();
  private requestCount = 0;

  constructor(clock: ModelClock) {
    this.clock = clock;
  }

  addMedicine(id: string, fields: MedicineFields) {
    this.medicines.push(new MedicineModel(id, fields, this.clock));
  }

  findDose(doseId: string) {
    const medicine = this.medicines.find(({ id }) => doseId.startsWith(id));
    const dose = medicine?.doses.find(({ id }) => id === doseId);
    return medicine && dose && { medicine, dose };
  }

  findOccurrence(refId: string) {
    return this.occurrences.find(
      occurrence => refId.startsWith(occurrence.eventId) && getOccurrenceId(occurrence) === refId,
    );
  }

  setOccurrenceDone(occurrence: Occurrence, isDone: boolean) {
    const { pickup } = occurrence;
    if (isDone !== occurrence.isDone) {
      pickup?.medicine.addStock(isDone ? pickup.quantity : -pickup.quantity);
      occurrence.isDone = isDone;
    }
  }

  snoozeReminder(refId: string) {
    if (this.isUnresolved(refId)) {
      const fireAt = this.clock.instant + this.settings.snoozeMinutes;
      this.snoozesByRefId.set(refId, this.createRequest('snooze', refId, fireAt));
    }
  }

  /** Applies the rules that follow from the time and the stock, as every saved change does. */
  advanceRecords() {
    for (const medicine of this.medicines) {
      medicine.advanceDoses();
      if (medicine.stock > medicine.fields.threshold) {
        this.alertsByMedicineId.delete(medicine.id);
      } else if (medicine.isActive && !this.alertsByMedicineId.has(medicine.id)) {
        const alert = this.createRequest('alert', medicine.id, this.clock.instant);
        this.alertsByMedicineId.set(medicine.id, alert);
      }
    }
  }

  /** A request that is withdrawn stays withdrawn, even if its record is reopened later. */
  withdrawResolvedRequests() {
    for (const { refId, key } of this.snoozesByRefId.values()) {
      if (!this.deliveredAtByKey.has(key) && !this.isUnresolved(refId)) {
        this.snoozesByRefId.delete(refId);
      }
    }
    for (const { refId, key } of this.alertsByMedicineId.values()) {
      if (!this.isUnresolved(refId)) {
        this.deliveredAtByKey.set(key, -Infinity);
      }
    }
  }

  /** A reminder that fired while the clock was wrongly ahead is due again at its true time. */
  forgetFutureDeliveries() {
    for (const [key, deliveredAt] of this.deliveredAtByKey) {
      if (deliveredAt > this.clock.instant && !key.startsWith('alert')) {
        this.deliveredAtByKey.delete(key);
      }
    }
  }

  isUnresolved(refId: string) {
    const medicine = this.medicines.find(({ id }) => refId.startsWith(id));
    if (!medicine) {
      const occurrence = this.findOccurrence(refId);
      return occurrence !== undefined && isAwaited(occurrence);
    }
    if (refId === medicine.id) {
      const hasDosesLeft =
        medicine.fields.endDay > this.clock.today ||
        medicine.doses.some(({ state }) => state === 'pending');
      return medicine.isActive && medicine.stock <= medicine.fields.threshold && hasDosesLeft;
    }
    const dose = this.findDose(refId)?.dose;
    return dose
      ? medicine.isOpen(dose)
      : medicine.listOpenDoses(this.clock.today + 1).some(({ id }) => id === refId);
  }

  /** Lists the undelivered reminders of unresolved records, from yesterday to at least `until`. */
  listReminders(until: number): Reminder[] {
    const lastDay = getDay(until) + 2;
    const requests = [...this.snoozesByRefId.values(), ...this.alertsByMedicineId.values()];
    return [
      ...requests
        .filter(({ refId }) => this.isUnresolved(refId))
        .map(request => ({ ...request, isWorthDisplayingLate: true })),
      ...this.medicines.flatMap(medicine => this.listDoseReminders(medicine, lastDay)),
      ...this.occurrences.flatMap(occurrence => this.listEventReminders(occurrence)),
    ].filter(({ key }) => !this.deliveredAtByKey.has(key));
  }

  private createRequest(type: Reminder['type'], refId: string, fireAt: number): Request {
    return { type, refId, fireAt, key: `${type} ${++this.requestCount} ${refId}` };
  }

  private listDoseReminders(medicine: MedicineModel, lastDay: number): Reminder[] {
    const { doseOffsets, followUpMinutes } = this.settings;
    return medicine.listOpenDoses(lastDay).flatMap(dose => {
      const dueAt = this.clock.zone.toInstant(dose.time);
      const hasFollowUp =
        followUpMinutes > 0 &&
        dose.state === 'pending' &&
        dueAt <= this.clock.instant + 24 * HOUR &&
        medicine.wasAddedBefore(dose) &&
        !this.snoozesByRefId.has(dose.id);
      const offsets = hasFollowUp ? [...doseOffsets, -followUpMinutes] : doseOffsets;
      return offsets.map(offset => ({
        key: `dose ${dose.id} ${offset < 0 ? 'follow-up' : offset}`,
        type: 'dose',
        refId: dose.id,
        fireAt: dueAt - offset,
        isWorthDisplayingLate: offset >= 0,
      }));
    });
  }

  private listEventReminders(occurrence: Occurrence): Reminder[] {
    const { start, duration, offsets } = occurrence;
    if (!isAwaited(occurrence) || getDay(start + duration - 1) < this.clock.today - 1) {
      return [];
    }
    const refId = getOccurrenceId(occurrence);
    return offsets.map(offset => ({
      key: `event ${refId} ${start} ${offset}`,
      type: 'event',
      refId,
      // Whole days count on the wall clock.
      fireAt: this.clock.zone.toInstant(start - getDay(offset) * DAY) - (offset % DAY),
      isWorthDisplayingLate: start + duration > this.clock.wallTime,
    }));
  }
}
