import { minutesInDay } from 'date-fns/constants';

import { type DateRange, listDates, type LocalDate } from '../../shared/time/localDate';
import { countMinutesBetween, joinDateAndTime, MIDNIGHT } from '../../shared/time/localDateTime';
import type { DoseLog } from '../doses/doseLogSchema';
import { getOccurrenceId, isWithinRange, type Occurrence } from '../events/occurrences';
import { isInAllDayRow } from './allDayLayout';
import { type DoseSlot, groupIntoSlots } from './doseSlots';
import type { Interval } from './lanes';
import { type BlockFrame, layOutOverlaps } from './overlapLayout';

type GridItem = Interval & { id: string } & ({ occurrence: Occurrence } | DoseSlot);

export type GridBlock = GridItem & BlockFrame;

export type GridDay = { date: LocalDate; blocks: GridBlock[] };

/** One line of text. */
const MIN_WEEK_BLOCK_MINUTES = 30;
/** A full touch target. */
const MIN_DAY_BLOCK_MINUTES = 45;

const listEventItems = (occurrences: Occurrence[], date: LocalDate): GridItem[] => {
  const midnight = joinDateAndTime(date, MIDNIGHT);
  return occurrences
    .filter(occurrence => isWithinRange(occurrence, { from: date, to: date }))
    .filter(occurrence => !isInAllDayRow(occurrence))
    .map(occurrence => ({
      id: getOccurrenceId(occurrence),
      start: Math.max(countMinutesBetween(midnight, occurrence.start), 0),
      end: Math.min(countMinutesBetween(midnight, occurrence.end), minutesInDay),
      occurrence,
    }));
};

export const layOutWeek = (range: DateRange, occurrences: Occurrence[]): GridDay[] =>
  listDates(range).map(date => ({
    date,
    blocks: layOutOverlaps(listEventItems(occurrences, date), MIN_WEEK_BLOCK_MINUTES),
  }));

export const layOutDay = (
  date: LocalDate,
  occurrences: Occurrence[],
  doses: DoseLog[],
): GridDay => {
  const doseItems = groupIntoSlots(doses, MIN_DAY_BLOCK_MINUTES).map(slot => ({
    ...slot,
    id: `doses@${slot.start}`,
    end: slot.start,
  }));
  const items = [...listEventItems(occurrences, date), ...doseItems];
  return { date, blocks: layOutOverlaps(items, MIN_DAY_BLOCK_MINUTES) };
};
