import { joinDetails } from '../../shared/lib/joinDetails';
import { formatQuantity } from '../../shared/lib/quantity';
import { formatWeekday } from '../../shared/time/format';
import { DAYS_PER_WEEK, listWeekdays, MONDAY } from '../../shared/time/localDate';
import type { LocalTime } from '../../shared/time/localDateTime';
import { formatAmount } from '../localisation/formatAmount';
import { i18n } from '../localisation/i18n';
import type { Medicine, Schedule } from './medicineSchema';

const t = i18n.getFixedT(null, 'medicines');

/** Returns "Fluticasone 50 mcg". */
export const formatMedicineName = ({ name, strength }: Medicine): string =>
  strength ? `${name} ${strength}` : name;

/** Returns "Every day", "Every Mon, Thu", "Every 3 days" or "As needed". */
const describeDays = (schedule: Schedule): string => {
  if (schedule.type === 'interval') {
    return t('schedule.interval', { count: schedule.intervalDays });
  }
  if (schedule.type === 'weekdays' && schedule.weekdays.length < DAYS_PER_WEEK) {
    const style = schedule.weekdays.length === 1 ? 'weekday' : 'shortWeekday';
    const weekdays = listWeekdays(MONDAY)
      .filter(weekday => schedule.weekdays.includes(weekday))
      .map(weekday => formatWeekday(weekday, style));
    return t('schedule.weekdays', { weekdays: weekdays.join(', ') });
  }
  return t(schedule.type === 'asNeeded' ? 'schedule.asNeeded' : 'schedule.daily');
};

/** Returns "2 puffs · Every day at 08:00, 20:00" or "5 ml · As needed". */
export const describeSchedule = (
  { doseAmount, doseUnit, schedule, times }: Medicine,
  formatTime: (time: LocalTime) => string,
): string => {
  const days = describeDays(schedule);
  const timing =
    times.length > 0
      ? t('schedule.daysAndTimes', { days, times: times.map(formatTime).join(', ') })
      : days;
  return joinDetails(formatAmount(doseAmount, doseUnit), timing);
};

/** Returns the limits that a parent entered for an as-needed medicine, or an empty string. */
export const describeLimits = (schedule: Schedule): string =>
  schedule.type === 'asNeeded'
    ? joinDetails(
        schedule.minimumIntervalHours !== null &&
          t('schedule.minimumInterval', {
            count: schedule.minimumIntervalHours,
            hours: formatQuantity(schedule.minimumIntervalHours),
          }),
        schedule.dailyMaximumCount !== null &&
          t('schedule.dailyMaximum', { count: schedule.dailyMaximumCount }),
      )
    : '';
