import { type DateRange, listDates, type LocalDate } from '../../shared/time/localDate';
import { getDatePart } from '../../shared/time/localDateTime';
import { getLastDate, type Occurrence } from '../events/occurrences';
import type { Member } from '../members/memberSchema';
import { includesDate } from './periods';

export type DaySummary = {
  date: LocalDate;
  eventCount: number;
  /** Each member who has an event on `date`, once, in the order of the family. One dot each. */
  members: Member[];
};

export const listDaySummaries = (
  range: DateRange,
  occurrences: Occurrence[],
  members: Member[],
): DaySummary[] => {
  const spans = occurrences.map(occurrence => ({
    from: getDatePart(occurrence.start),
    to: getLastDate(occurrence),
    memberIds: occurrence.memberIds,
  }));
  return listDates(range).map(date => {
    const daySpans = spans.filter(span => includesDate(span, date));
    return {
      date,
      eventCount: daySpans.length,
      members: members.filter(({ id }) => daySpans.some(({ memberIds }) => memberIds.includes(id))),
    };
  });
};
