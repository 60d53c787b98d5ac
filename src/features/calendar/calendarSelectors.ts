import type { RootState } from '../../app/store';
import { findById } from '../../shared/lib/records';
import { addDaysToDate, type DateRange, type LocalDate } from '../../shared/time/localDate';
import { getDatePart, getTimePart, toMinuteOfDay } from '../../shared/time/localDateTime';
import { selectNowDateTime, selectToday } from '../clock/clockSlice';
import { selectDosesOnDate, selectTodayDoses } from '../doses/dayDoses';
import { isDoseOpen } from '../doses/doseLog';
import type { DoseLog } from '../doses/doseLogSchema';
import { selectEvents, selectOccurrences } from '../events/eventSelectors';
import type { Medicine } from '../medicines/medicineSchema';
import { selectMedicines } from '../medicines/medicineSelectors';
import { selectMembers } from '../members/memberSelectors';
import { createAppSelector } from '../store/createAppSelector';
import { layOutAllDayRow } from './allDayLayout';
import {
  type CalendarFilter,
  isEventShown,
  isFilterActive,
  isMedicineShown,
} from './calendarFilter';
import { listDaySummaries } from './daySummaries';
import { type GridDay, layOutDay, layOutWeek } from './gridLayout';
import { includesDate } from './periods';
import { getInitialHour } from './scrollPosition';

export type EmptyReason = 'noEvents' | 'noMatches';

const selectFrom = (_state: RootState, from: LocalDate): LocalDate => from;

const selectRange = createAppSelector(
  [selectFrom, (_state: RootState, _from: LocalDate, to: LocalDate) => to],
  (from, to): DateRange => ({ from, to }),
);

export const selectCalendarFilter = createAppSelector(
  [state => state.settings.filterMemberIds, state => state.settings.filterCategories],
  (filterMemberIds, filterCategories): CalendarFilter => ({ filterMemberIds, filterCategories }),
);

/** Takes `(state, from, to)`, as do the selectors that are built on it. */
export const selectShownOccurrences = createAppSelector(
  [selectOccurrences, selectCalendarFilter],
  (occurrences, filter) => occurrences.filter(occurrence => isEventShown(occurrence, filter)),
);

const filterDoses = (doses: DoseLog[], medicines: Medicine[], filter: CalendarFilter): DoseLog[] =>
  doses.filter(({ medicineId }) => {
    const medicine = findById(medicines, medicineId);
    return medicine && isMedicineShown(medicine, filter);
  });

const selectShownDoses = createAppSelector(
  [selectDosesOnDate, selectMedicines, selectCalendarFilter],
  filterDoses,
);

export const selectShownTodayDoses = createAppSelector(
  [selectTodayDoses, selectMedicines, selectCalendarFilter],
  filterDoses,
);

/** The ids of today's doses that accept Take and Skip. */
export const selectOpenDoseIds = createAppSelector(
  [selectTodayDoses, selectMedicines, selectNowDateTime],
  (doses, medicines, now) =>
    doses
      .filter(dose => {
        const medicine = findById(medicines, dose.medicineId);
        return medicine && isDoseOpen(dose, medicine, now);
      })
      .map(({ id }) => id),
);

const selectTomorrow = createAppSelector([selectToday], today => addDaysToDate(today, 1));

/** Leaves out the events that began earlier, which today's agenda already lists. */
export const selectTomorrowOccurrences = createAppSelector(
  [
    state => selectShownOccurrences(state, selectTomorrow(state), selectTomorrow(state)),
    selectTomorrow,
  ],
  (occurrences, tomorrow) => occurrences.filter(({ start }) => getDatePart(start) === tomorrow),
);

export const selectDaySummaries = createAppSelector(
  [selectRange, selectShownOccurrences, selectMembers],
  listDaySummaries,
);

export const selectAllDayLayout = createAppSelector(
  [selectShownOccurrences, selectRange],
  layOutAllDayRow,
);

const selectWeekGrid = createAppSelector([selectRange, selectShownOccurrences], layOutWeek);

const selectDayGrid = createAppSelector(
  [selectFrom, selectShownOccurrences, selectShownDoses],
  (date, occurrences, doses) => [layOutDay(date, occurrences, doses)],
);

/** The columns of a time grid. Only a single day, where `from` equals `to`, includes doses. */
export const selectGridDays = (state: RootState, from: LocalDate, to: LocalDate): GridDay[] =>
  from === to ? selectDayGrid(state, from, to) : selectWeekGrid(state, from, to);

/** The blocks that a grid scrolls to: its events or, when it has none, its doses. */
export const selectMainBlocks = createAppSelector([selectGridDays], days => {
  const blocks = days.flatMap(day => day.blocks);
  const eventBlocks = blocks.filter(block => 'occurrence' in block);
  return eventBlocks.length > 0 ? eventBlocks : blocks;
});

export const selectCurrentMinute = (state: RootState): number =>
  toMinuteOfDay(getTimePart(selectNowDateTime(state)));

export const selectInitialHour = (state: RootState, from: LocalDate, to: LocalDate): number =>
  getInitialHour(
    selectMainBlocks(state, from, to),
    includesDate({ from, to }, selectToday(state)) ? selectCurrentMinute(state) : null,
  );

/** Null when the range shows events, or when it is simply free. */
export const selectEmptyReason = (
  state: RootState,
  from: LocalDate,
  to: LocalDate,
): EmptyReason | null => {
  if (selectEvents(state).length === 0) {
    return 'noEvents';
  }
  const hasNoMatches =
    isFilterActive(selectCalendarFilter(state)) &&
    selectShownOccurrences(state, from, to).length === 0;
  return hasNoMatches ? 'noMatches' : null;
};
