import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { i18n } from './i18n';

/** Uses the largest unit that divides `offsetMinutes`: "1 day before", "90 minutes before". */
export const formatReminderOffset = (offsetMinutes: number): string => {
  if (offsetMinutes === 0) {
    return i18n.t('units:offset.none');
  }
  if (offsetMinutes % minutesInDay === 0) {
    return i18n.t('units:offset.days', { count: offsetMinutes / minutesInDay });
  }
  if (offsetMinutes % minutesInHour === 0) {
    return i18n.t('units:offset.hours', { count: offsetMinutes / minutesInHour });
  }
  return i18n.t('units:offset.minutes', { count: offsetMinutes });
};
