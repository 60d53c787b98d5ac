import { formatDate } from '../../shared/time/format';
import { getMonth, type LocalDate } from '../../shared/time/localDate';
import { i18n } from '../localisation/i18n';
import type { Period } from './periods';

const getYear = (date: LocalDate): string => date.slice(0, 4);

const formatWeekTitle = ({ from, to }: Period, isThisYear: boolean): string => {
  const isOneMonth = getMonth(from) === getMonth(to);
  const days = isOneMonth
    ? i18n.t('calendar:title.weekInMonth', {
        firstDay: Number(from.slice(8)),
        lastDate: formatDate(to, isThisYear ? 'dayAndMonth' : 'dayAndShortMonth'),
      })
    : i18n.t('calendar:title.weekAcrossMonths', {
        firstDate: formatDate(from, 'dayAndShortMonth'),
        lastDate: formatDate(to, 'dayAndShortMonth'),
      });
  return isThisYear ? days : `${days} ${getYear(to)}`;
};

/** Returns "January 2027", "11–17 January" or "Tue 12 January", with the year when it differs. */
export const formatPeriodTitle = (period: Period, today: LocalDate): string => {
  const isThisYear = getYear(period.to) === getYear(today);
  switch (period.view) {
    case 'month':
      return formatDate(period.from, 'monthAndYear');
    case 'week':
      return formatWeekTitle(period, isThisYear);
    case 'day':
      return formatDate(period.from, isThisYear ? 'medium' : 'shortWithYear');
  }
};
