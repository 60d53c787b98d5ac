import { useCallback, useMemo, useState } from 'react';

import {
  type CalendarView,
  getPeriod,
  includesDate,
  type Period,
} from '../../features/calendar/periods';
import { selectToday } from '../../features/clock/clockSlice';
import { updateCalendarPreferences } from '../../features/settings/settingsThunks';
import { useWeekStart } from '../../features/settings/useWeekStart';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import type { LocalDate } from '../../shared/time/localDate';

type CalendarPeriod = {
  period: Period;
  /** The date that another view, or a new event, opens on. */
  focusedDate: LocalDate;
  showView: (view: CalendarView) => void;
  showPeriod: (period: Period) => void;
  /** Keeps the view. */
  showDate: (date: LocalDate) => void;
  /** Switches to Day view. */
  showDay: (date: LocalDate) => void;
};

export const useCalendarPeriod = (): CalendarPeriod => {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const view = useAppSelector(state => state.settings.calendarView);
  const weekStart = useWeekStart();
  // Null follows today, so that the calendar rolls over at midnight.
  const [pinnedDate, setPinnedDate] = useState<LocalDate | null>(null);
  const focusedDate = pinnedDate ?? today;
  const period = useMemo(
    () => getPeriod(view, focusedDate, weekStart),
    [focusedDate, view, weekStart],
  );

  const showView = useCallback(
    (calendarView: CalendarView) => dispatch(updateCalendarPreferences({ calendarView })),
    [dispatch],
  );
  const showPeriod = useCallback(
    (nextPeriod: Period) => setPinnedDate(includesDate(nextPeriod, today) ? null : nextPeriod.from),
    [today],
  );
  const showDate = useCallback(
    (date: LocalDate) => setPinnedDate(date === today ? null : date),
    [today],
  );
  const showDay = useCallback(
    (date: LocalDate) => {
      showDate(date);
      showView('day');
    },
    [showDate, showView],
  );

  return { period, focusedDate, showView, showPeriod, showDate, showDay };
};
