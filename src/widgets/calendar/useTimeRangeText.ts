import { useTranslation } from 'react-i18next';

import type { Occurrence } from '../../features/events/occurrences';
import { getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';

/** Returns "10:30–11:30", "10:30" for an event without a duration, or "All day". */
export const useTimeRangeText = ({ allDay, start, end }: Occurrence): string => {
  const { t } = useTranslation(['calendar', 'events']);
  const formatTime = useFormatTime();
  if (allDay) {
    return t('events:allDay');
  }
  const startText = formatTime(getTimePart(start));
  return start === end
    ? startText
    : t('timeRange', { start: startText, end: formatTime(getTimePart(end)) });
};
