import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { getMonth, type LocalDate } from '../../shared/time/localDate';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { type MonthHistory, selectLatestUnloadedMonth, selectMonthHistories } from './doseHistory';
import { loadDoseHistory } from './loadDoseHistory';

export type DoseHistory = {
  /** Oldest first. */
  months: MonthHistory[];
  /** Whether every month from `recentFrom` on is in `months`. */
  hasRecentMonths: boolean;
  /** Only a `complete` history gives true streaks. */
  status: 'loading' | 'failed' | 'complete';
};

/**
 * Loads a medicine's whole history. The months before `recentFrom` appear together at the end, so
 * that ten years cause one more render and not one for each month.
 */
export const useDoseHistory = (
  medicineId: string,
  recentFrom: LocalDate,
): DoseHistory & { retryLoading: () => void } => {
  const dispatch = useAppDispatch();
  const firstRecentMonth = getMonth(recentFrom);
  const isComplete = useAppSelector(state => selectLatestUnloadedMonth(state) === '');
  const hasRecentMonths = useAppSelector(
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

  const incompleteStatus = hasFailed ? 'failed' : 'loading';
  return {
    months,
    hasRecentMonths,
    status: isComplete ? 'complete' : incompleteStatus,
    retryLoading: () => setHasFailed(false),
  };
};
