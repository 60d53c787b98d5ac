import { selectToday } from '../../features/clock/clockSlice';
import type { Recurrence } from '../../features/events/recurrenceSchema';
import { useWeekStart } from '../../features/settings/useWeekStart';
import { useAppSelector } from '../../features/store/hooks';
import type { LocalDate } from '../../shared/time/localDate';
import { formatNextDates, formatRecurrence, formatShortMonthNote } from './formatRecurrence';

type RecurrenceText = {
  formatRule: (recurrence: Recurrence) => string;
  /** The next dates and, on a second line, the note about shorter months. */
  formatPreview: (recurrence: Recurrence) => string;
};

/** Returns formatters for a series that starts on `startDate`. */
export const useRecurrenceText = (startDate: LocalDate): RecurrenceText => {
  const today = useAppSelector(selectToday);
  const weekStart = useWeekStart();
  return {
    formatRule: recurrence => formatRecurrence(recurrence, startDate, { today, weekStart }),
    formatPreview: recurrence =>
      [formatNextDates(recurrence, startDate, today), formatShortMonthNote(recurrence, startDate)]
        .filter(Boolean)
        .join('\n'),
  };
};
