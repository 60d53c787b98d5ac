import { sortBy } from '../../shared/lib/records';
import type { LocalDateTime } from '../../shared/time/localDateTime';
import type { DoseLog } from '../doses/doseLogSchema';
import { getOccurrenceId, type Occurrence } from '../events/occurrences';

export type AgendaItem = { id: string; start: LocalDateTime } & (
  | { occurrence: Occurrence }
  | { dose: DoseLog }
);

export type Agenda = {
  /** Doses whose time has come, then everything else that is still ahead in order of time. */
  remainingItems: AgendaItem[];
  /** Ended, done and cancelled events, and doses that take no more answers, in order of time. */
  finishedItems: AgendaItem[];
  remainingEventCount: number;
  remainingDoseCount: number;
};

type AgendaSources = { occurrences: Occurrence[]; openDoses: DoseLog[]; closedDoses: DoseLog[] };

const listItems = (occurrences: Occurrence[], doses: DoseLog[]): AgendaItem[] =>
  sortBy<AgendaItem>(
    [
      ...doses.map(dose => ({ id: dose.id, start: dose.scheduledAt, dose })),
      ...occurrences.map(occurrence => ({
        id: getOccurrenceId(occurrence),
        start: occurrence.start,
        occurrence,
      })),
    ],
    ({ start }) => start,
  );

export const buildAgenda = (
  { occurrences, openDoses, closedDoses }: AgendaSources,
  now: LocalDateTime,
): Agenda => {
  const isRemaining = ({ status, end }: Occurrence): boolean =>
    status === 'scheduled' && end >= now;
  const remainingOccurrences = occurrences.filter(isRemaining);
  const finishedOccurrences = occurrences.filter(occurrence => !isRemaining(occurrence));
  const dueDoses = openDoses.filter(({ scheduledAt }) => scheduledAt <= now);
  const laterDoses = openDoses.filter(({ scheduledAt }) => scheduledAt > now);
  return {
    remainingItems: [...listItems([], dueDoses), ...listItems(remainingOccurrences, laterDoses)],
    finishedItems: listItems(finishedOccurrences, closedDoses),
    remainingEventCount: remainingOccurrences.length,
    remainingDoseCount: openDoses.length,
  };
};
