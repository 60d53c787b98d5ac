import { getLastDate, type Occurrence } from '../../../features/events/occurrences';
import { i18n } from '../../../features/localisation/i18n';
import { formatDate, formatShortDate } from '../../../shared/time/format';
import type { LocalDate } from '../../../shared/time/localDate';
import { getDatePart, getTimePart, type LocalTime } from '../../../shared/time/localDateTime';

const t = i18n.getFixedT(null, 'events');

/** Returns the two lines that say when an occurrence takes place. */
export const formatEventTimes = (
  occurrence: Occurrence,
  today: LocalDate,
  formatTime: (time: LocalTime) => string,
): { label: string; description: string } => {
  const { start, end, allDay } = occurrence;
  const lastDate = getLastDate(occurrence);
  const startDay = formatShortDate(getDatePart(start), today);
  const startTime = formatTime(getTimePart(start));
  const endTime = formatTime(getTimePart(end));

  if (lastDate === getDatePart(start)) {
    const times = start === end ? startTime : t('range', { start: startTime, end: endTime });
    return { label: formatDate(lastDate, 'full'), description: allDay ? t('allDay') : times };
  }
  if (allDay) {
    return {
      label: t('range', { start: startDay, end: formatShortDate(lastDate, today) }),
      description: t('allDay'),
    };
  }
  return {
    label: t('dayAndTime', { day: startDay, time: startTime }),
    description: t('detail.until', {
      day: formatShortDate(getDatePart(end), today),
      time: endTime,
    }),
  };
};
