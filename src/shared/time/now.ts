import type { Clock } from '../services/Clock';
import { convertToInstant, convertToLocalDateTime } from './instant';
import type { LocalDate } from './localDate';
import { getDatePart, joinDateAndTime, type LocalDateTime, MIDNIGHT } from './localDateTime';

/** One reading of the clock, in the forms that rules compare with. */
export type Now = {
  instantMs: number;
  dateTime: LocalDateTime;
  date: LocalDate;
  startOfDayMs: number;
};

export const readNow = (clock: Clock): Now => {
  const instantMs = clock.getCurrentTimeMs();
  const dateTime = convertToLocalDateTime(instantMs, clock);
  const date = getDatePart(dateTime);
  const startOfDayMs = convertToInstant(joinDateAndTime(date, MIDNIGHT), clock);
  return { instantMs, dateTime, date, startOfDayMs };
};
