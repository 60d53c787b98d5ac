import { useTranslation } from 'react-i18next';

import { ALL_DAY_REMINDER_TIME } from '../../features/notifications/eventReminders';
import { useFormatTime } from '../../shared/time/useFormatTime';

export const useAllDayReminderHint = (isAllDay: boolean): string | undefined => {
  const { t } = useTranslation('events');
  const time = useFormatTime()(ALL_DAY_REMINDER_TIME);
  return isAllDay ? t('reminders.allDayHint', { time }) : undefined;
};
