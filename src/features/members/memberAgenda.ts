import type { RootState } from '../../app/store';
import { findById, sortBy } from '../../shared/lib/records';
import { getDatePart, joinDateAndTime } from '../../shared/time/localDateTime';
import { selectNowDateTime, selectToday } from '../clock/clockSlice';
import { selectTodayDoses } from '../doses/dayDoses';
import { listScheduledDoses } from '../doses/doseGeneration';
import type { DoseLog } from '../doses/doseLogSchema';
import { selectEventExceptions, selectEvents } from '../events/eventSelectors';
import { listUpcomingOccurrences } from '../events/occurrences';
import { sortMedicines } from '../medicines/medicinePhase';
import { selectMedicines } from '../medicines/medicineSelectors';
import { findNextDoseTime } from '../medicines/schedule';
import { createAppSelector } from '../store/createAppSelector';

const APPOINTMENT_COUNT = 5;
const LAST_MINUTE_OF_DAY = '23:59';

const selectMemberId = (_state: RootState, memberId: string): string => memberId;

export const selectNextAppointments = createAppSelector(
  [selectEvents, selectEventExceptions, selectNowDateTime, selectMemberId],
  (events, exceptions, after, memberId) =>
    listUpcomingOccurrences(events, exceptions, { memberId, after, count: APPOINTMENT_COUNT }),
);

export const selectMemberMedicines = createAppSelector(
  [selectMedicines, selectToday, selectMemberId],
  (medicines, today, memberId) =>
    sortMedicines(
      medicines.filter(medicine => medicine.memberId === memberId),
      today,
    ),
);

export const selectMemberTodayDoses = createAppSelector(
  [selectTodayDoses, selectMemberMedicines],
  (doses, medicines) => doses.filter(({ medicineId }) => findById(medicines, medicineId)),
);

/** Each active medicine's doses on its next day after today, so that a weekly one appears too. */
export const selectMemberUpcomingDoses = createAppSelector(
  [selectMemberMedicines, selectMemberTodayDoses, selectToday],
  (medicines, todayDoses, today): DoseLog[] => {
    const doses = medicines
      .filter(({ status }) => status === 'active')
      .flatMap(medicine => {
        const nextTime = findNextDoseTime(medicine, joinDateAndTime(today, LAST_MINUTE_OF_DAY));
        const date = nextTime && getDatePart(nextTime);
        return date ? listScheduledDoses(medicine, { from: date, to: date }) : [];
      })
      // A dose just after midnight can be answered today, from its reminder.
      .filter(({ id }) => !findById(todayDoses, id));
    return sortBy(doses, ({ scheduledAt }) => scheduledAt);
  },
);
