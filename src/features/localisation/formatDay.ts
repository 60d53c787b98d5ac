import { formatShortDate } from '../../shared/time/format';
import { countDaysBetween, type LocalDate } from '../../shared/time/localDate';
import { i18n } from './i18n';

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Returns "Today", "Tomorrow", "Yesterday" or "Tue 12 Jan"; `inline` is for mid-sentence use. */
export const formatDay = (
  date: LocalDate,
  today: LocalDate,
  style: 'standalone' | 'inline' = 'standalone',
): string => {
  const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
  return key ? i18n.t(`units:day.${style}.${key}`) : formatShortDate(date, today);
};
