import {
  createEvent,
  deleteEvent,
  setOccurrenceStatus,
  updateEvent,
} from '../../../src/features/events/eventThunks';
import { savePickup } from '../../../src/features/medicines/pickupThunks';
import { buildEvent, buildRecurrence } from '../../fixtures/records';
import { getOccurrenceId, type Occurrence } from '../model/FamilyModel';
import { DAY, formatDate, formatDateTime, getDay, getWeekday, HOUR } from '../model/time';
import type { Operation, Simulation } from '../Simulation';
import { withMedicine } from './medicineOperations';

const OFFSETS = [0, 30, 60, 1440, 1500, 10_080];
const PICKUP_DURATION = 30;
const PICKUP_OFFSETS = [60];

const pickStart = ({ random, clock }: Simulation) =>
  (clock.today + random.nextInteger(0, 6)) * DAY + random.nextInteger(0, 47) * 30;

const getKey = ({ eventId, day }: Occurrence) => ({ eventId, occurrenceDate: formatDate(day) });

const buildInput = (start: number, reminderOffsets: number[]) =>
  buildEvent({ start: formatDateTime(start), end: formatDateTime(start + HOUR), reminderOffsets });

/** Turns `operation` into one that acts on an occurrence within a week of now, if there is one. */
const withOccurrence =
  (operation: (simulation: Simulation, occurrence: Occurrence) => Promise<void>): Operation =>
  async simulation => {
    const { model, clock, random } = simulation;
    const occurrence = random.pickItem(
      model.occurrences.filter(({ start }) => Math.abs(start - clock.wallTime) < 7 * DAY),
    );
    if (occurrence) {
      await operation(simulation, occurrence);
    }
  };

export const addWeeklyEvent: Operation = simulation => {
  const { random, model } = simulation;
  const start = pickStart(simulation);
  const offsets = random.pickSubset(OFFSETS, 2);
  const count = random.nextInteger(1, 10);
  const weekdays = [getWeekday(getDay(start))] as [0];
  const recurrence = buildRecurrence({ weekdays, endType: 'count', count });
  const thunk = createEvent({ ...buildInput(start, offsets), recurrence });
  const description = `add ${count} weekly events from ${formatDateTime(
    start,
  )}, offsets ${offsets}`;
  return simulation.runChange(description, thunk, ({ eventId }) => {
    for (let index = 0; index < count; index++) {
      const weekStart = start + index * 7 * DAY;
      const day = getDay(weekStart);
      model.occurrences.push({
        eventId,
        day,
        start: weekStart,
        duration: HOUR,
        offsets,
        isDone: false,
      });
    }
  });
};

export const moveOccurrence = withOccurrence(async (simulation, occurrence) => {
  if (occurrence.pickup) {
    return;
  }
  const start = pickStart(simulation);
  const thunk = updateEvent(getKey(occurrence), 'this', buildInput(start, occurrence.offsets));
  const description = `move ${getOccurrenceId(occurrence)} to ${formatDateTime(start)}`;
  await simulation.runChange(description, thunk, () => (occurrence.start = start));
});

export const removeOccurrences = withOccurrence((simulation, occurrence) => {
  const { random, model } = simulation;
  const scope = random.pickItem(['this', 'following', 'all'] as const);
  const isInScope = {
    this: (day: number) => day === occurrence.day,
    following: (day: number) => day >= occurrence.day,
    all: () => true,
  }[scope];
  const thunk = deleteEvent(getKey(occurrence), scope);
  return simulation.runChange(`delete ${scope} ${getOccurrenceId(occurrence)}`, thunk, () => {
    model.occurrences = model.occurrences.filter(
      ({ eventId, day }) => eventId !== occurrence.eventId || !isInScope(day),
    );
  });
});

export const toggleDone = withOccurrence((simulation, occurrence) => {
  const status = occurrence.isDone ? 'scheduled' : 'done';
  const thunk = setOccurrenceStatus(getKey(occurrence), status);
  return simulation.runChange(`mark ${getOccurrenceId(occurrence)} ${status}`, thunk, () =>
    simulation.model.setOccurrenceDone(occurrence, status === 'done'),
  );
});

export const bookPickup = withMedicine(async (simulation, medicine) => {
  const { occurrences } = simulation.model;
  if (occurrences.some(({ pickup, isDone }) => pickup?.medicine === medicine && !isDone)) {
    return;
  }
  const start = pickStart(simulation);
  const quantity = simulation.random.nextInteger(1, 15);
  const input = { pharmacy: 'Corner Pharmacy', start: formatDateTime(start), quantity };
  const thunk = savePickup(medicine.id, input);
  await simulation.runChange(`book ${JSON.stringify(input)}`, thunk, ({ eventId }) =>
    occurrences.push({
      eventId,
      day: getDay(start),
      start,
      duration: PICKUP_DURATION,
      offsets: PICKUP_OFFSETS,
      isDone: false,
      pickup: { medicine, quantity },
    }),
  );
});
