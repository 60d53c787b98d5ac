import { useTranslation } from 'react-i18next';

import { getDatePart, getTimePart, type LocalDateTime } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { selectToday } from '../clock/clockSlice';
import { useAppSelector } from '../store/hooks';
import { formatDay } from './formatDay';

type FormatDayAndTime = (dateTime: LocalDateTime, style?: 'standalone' | 'inline') => string;

/** Returns a formatter for "today at 08:04" and "Tue 12 Jan at 17:30". */
export const useFormatDayAndTime = (): FormatDayAndTime => {
  const { t } = useTranslation('notifications');
  const today = useAppSelector(selectToday);
  const formatTime = useFormatTime();
  return (dateTime, style = 'inline') =>
    t('dayAndTime', {
      day: formatDay(getDatePart(dateTime), today, style),
      time: formatTime(getTimePart(dateTime)),
    });
};
