import { minutesInHour } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';

import { selectNowDateTime } from '../../../features/clock/clockSlice';
import { selectTodayDoses } from '../../../features/doses/dayDoses';
import { isDoseOpen } from '../../../features/doses/doseLog';
import type { Medicine } from '../../../features/medicines/medicineSchema';
import { useAppSelector } from '../../../features/store/hooks';
import { addMinutesToDateTime } from '../../../shared/time/localDateTime';
import { DoseList } from '../../doses/DoseList';

/**
 * The doses that a reminder may have opened this screen for: those due, or due within the hour.
 * One that is answered stays, so that the controls below do not move under the finger.
 */
export const DueDoses = ({ medicine }: { medicine: Medicine }): ReactElement | null => {
  const now = useAppSelector(selectNowDateTime);
  const todayDoses = useAppSelector(selectTodayDoses);
  const [shownIds, setShownIds] = useState<string[]>([]);

  const dueBy = addMinutesToDateTime(now, minutesInHour);
  const doses = todayDoses.filter(
    dose =>
      dose.medicineId === medicine.id &&
      (shownIds.includes(dose.id) ||
        (dose.scheduledAt <= dueBy && isDoseOpen(dose, medicine, now))),
  );
  if (doses.some(({ id }) => !shownIds.includes(id))) {
    setShownIds(doses.map(({ id }) => id));
  }

  return doses.length > 0 ? <DoseList doses={doses} areRowsPressable={false} /> : null;
};
