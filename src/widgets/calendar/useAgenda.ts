import { useMemo } from 'react';

import { type Agenda, buildAgenda } from '../../features/calendar/agenda';
import {
  selectOpenDoseIds,
  selectShownOccurrences,
  selectShownTodayDoses,
} from '../../features/calendar/calendarSelectors';
import { selectNowDateTime, selectToday } from '../../features/clock/clockSlice';
import type { DoseLog } from '../../features/doses/doseLogSchema';
import { useAppSelector } from '../../features/store/hooks';
import { useDelayedValue } from '../../shared/lib/useDelayedValue';
import { ANSWER_FEEDBACK_MS } from '../doses/tapTiming';

const ID_SEPARATOR = '\n';

/** An answered dose keeps its position for a moment, so that a double tap cannot take the next. */
export const useAgenda = (): Agenda => {
  const today = useAppSelector(selectToday);
  const now = useAppSelector(selectNowDateTime);
  const occurrences = useAppSelector(state => selectShownOccurrences(state, today, today));
  const doses = useAppSelector(selectShownTodayDoses);
  const openIds = useAppSelector(selectOpenDoseIds);
  const earlierOpenIds = useDelayedValue(openIds.join(ID_SEPARATOR), ANSWER_FEEDBACK_MS);

  return useMemo(() => {
    const ids = new Set([...openIds, ...earlierOpenIds.split(ID_SEPARATOR)]);
    const isOpen = ({ id }: DoseLog): boolean => ids.has(id);
    const closedDoses = doses.filter(dose => !isOpen(dose));
    return buildAgenda({ occurrences, openDoses: doses.filter(isOpen), closedDoses }, now);
  }, [doses, earlierOpenIds, now, occurrences, openIds]);
};
