import { formatTime } from '../../shared/time/format';
import { getMonth } from '../../shared/time/localDate';
import { selectToday } from '../clock/clockSlice';
import { getTrailingRange } from '../doses/adherence';
import { loadDoseHistory } from '../doses/loadDoseHistory';
import { i18n } from '../localisation/i18n';
import { requireRecord } from '../persistence/ChangeError';
import { type ChangeThunk, runParentChange } from '../persistence/runChange';
import { showToast } from '../toasts/showToast';
import { selectReport } from './reportSelectors';
import { formatReportText, formatReportTitle } from './reportText';

export const loadReportHistory =
  (dayCount: number): ChangeThunk =>
  (dispatch, getState) =>
    dispatch(loadDoseHistory(getMonth(getTrailingRange(selectToday(getState()), dayCount).from)));

/** Opens the share sheet outside the queue, so that doses can be logged while it is open. */
export const shareReport =
  (memberId: string, dayCount: number): ChangeThunk<unknown> =>
  async (dispatch, getState, { locale, textSharer }) => {
    const loading = await dispatch(loadReportHistory(dayCount));
    if (!loading.isOk) {
      return loading;
    }
    const result = await dispatch(
      runParentChange(async () => requireRecord(selectReport(getState(), memberId, dayCount))),
    );
    if (result.isOk) {
      const report = result.value;
      const text = formatReportText(report, time => formatTime(time, locale.uses24HourClock()));
      await textSharer
        .shareText(formatReportTitle(report.member), text)
        .catch(() => dispatch(showToast(i18n.t('report:shareFailed'), 'error')));
    }
    return result;
  };
