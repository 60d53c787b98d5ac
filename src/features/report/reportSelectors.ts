import type { RootState } from '../../app/store';
import { getMonth } from '../../shared/time/localDate';
import { selectToday } from '../clock/clockSlice';
import { getTrailingRange } from '../doses/adherence';
import { selectDoseLogs } from '../doses/doseSelectors';
import { selectMedicines } from '../medicines/medicineSelectors';
import { selectMember } from '../members/memberSelectors';
import { createAppSelector } from '../store/createAppSelector';
import { buildReport, type Report } from './buildReport';

/** Undefined for a deleted member, and until every month of the range is loaded. */
export const selectReport = createAppSelector(
  [
    (state: RootState, memberId: string) => selectMember(state, memberId),
    selectMedicines,
    selectDoseLogs,
    selectToday,
    (_state: RootState, _memberId: string, dayCount: number) => dayCount,
  ],
  (member, medicines, { pendingCounts, months }, today, dayCount): Report | undefined => {
    const range = getTrailingRange(today, dayCount);
    const reportMonths = Object.keys(pendingCounts).filter(
      month => month >= getMonth(range.from) && month <= getMonth(range.to),
    );
    if (!member || reportMonths.some(month => !(month in months))) {
      return undefined;
    }
    const doses = reportMonths.flatMap(month => months[month] ?? []);
    return buildReport(member, medicines, doses, range);
  },
);
