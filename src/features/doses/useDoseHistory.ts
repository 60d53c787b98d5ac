import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { getMonth, type LocalDate } from '../../shared/time/localDate';
import { selectToday } from '../clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { DayCounts } from './adherence';
import { listLoggedDoses, selectLatestUnloadedMonth, selectMonthHistories } from './doseHistory';
import type { DoseLog } from './doseLogSchema';
import { loadDoseHistory } from './loadDoseHistory';

export type DoseHistory = {
  /** Newest first. */
  loggedDoses: DoseLog[];
  /** Oldest first. */
  days: DayCounts[];
  /** Whether every day from `recentFrom` on is in `days`. */
  hasRecentDays: boolean;
  /** Only a `complete` history gives true streaks. */
  status: 'loading' | 'failed' | 'complete';
  retry: () => void;
};

/**
 * Loads a medicine's whole history. The months before `recentFrom` appear together at the end, so
 * that ten years cause one more render and not one for each month.
 */
export const useDoseHistory = (medicineId: string, recentFrom: LocalDate): DoseHistory => {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const firstRecentMonth = getMonth(recentFrom);
  const isComplete = useAppSelector(state => selectLatestUnloadedMonth(state) === '');
  const hasRecentDays = useAppSelector(
    state => selectLatestUnloadedMonth(state) < firstRecentMonth,
  );
  const months = useAppSelector(
    state => selectMonthHistories(state, medicineId, isComplete ? '' : firstRecentMonth),
    shallowEqual,
  );
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isComplete && !hasFailed) {
      dispatch(loadDoseHistory()).then(({ isOk }) => setHasFailed(!isOk));
    }
  }, [dispatch, hasFailed, isComplete]);

  const unfinishedStatus = hasFailed ? 'failed' : 'loading';
  return {
    loggedDoses: useMemo(() => listLoggedDoses(months, today), [months, today]),
    days: useMemo(() => months.flatMap(month => month.days), [months]),
    hasRecentDays,
    status: isComplete ? 'complete' : unfinishedStatus,
    retry: useCallback(() => setHasFailed(false), []),
  };
};
