import type { DateTimePickerProps } from '../../src/shared/services/Services';
import { formatDate } from '../../src/shared/time/format';
import {
  addDaysToDate,
  addMonthsToDate,
  getMonth,
  getMonthRange,
  type LocalDate,
  padNumber,
} from '../../src/shared/time/localDate';
import {
  getDatePart,
  getTimePart,
  joinDateAndTime,
  type LocalDateTime,
} from '../../src/shared/time/localDateTime';

export type WheelColumn = {
  name: string;
  width: number;
  formatValue: (value: LocalDateTime) => string;
  /** Returns the value that lies `rowCount` rows further, or null beyond the end of the wheel. */
  moveValue: (value: LocalDateTime, rowCount: number) => LocalDateTime | null;
};

const wrapIndex = (index: number, count: number): number => ((index % count) + count) % count;

const getDay = (date: string): number => Number(date.slice(8, 10));
const getHour = (value: LocalDateTime): number => Number(value.slice(11, 13));
const getMinute = (value: LocalDateTime): number => Number(value.slice(14));

const replaceTime = (value: LocalDateTime, hour: number, minute: number): LocalDateTime =>
  joinDateAndTime(getDatePart(value), `${padNumber(hour)}:${padNumber(minute)}`);

const createDateColumn = (
  name: string,
  width: number,
  formatText: (date: LocalDate) => string,
  moveDate: (date: LocalDate, rowCount: number) => LocalDate,
): WheelColumn => ({
  name,
  width,
  formatValue: value => formatText(getDatePart(value)),
  moveValue: (value, rowCount) =>
    joinDateAndTime(moveDate(getDatePart(value), rowCount), getTimePart(value)),
});

const DATE_COLUMNS = [
  createDateColumn(
    'Day',
    56,
    date => String(getDay(date)),
    (date, rowCount) => {
      const { from, to } = getMonthRange(getMonth(date));
      return addDaysToDate(from, wrapIndex(getDay(date) - 1 + rowCount, getDay(to)));
    },
  ),
  createDateColumn('Month', 132, date => formatDate(date, 'month'), addMonthsToDate),
  createDateColumn(
    'Year',
    76,
    date => date.slice(0, 4),
    (date, rowCount) => addMonthsToDate(date, rowCount * 12),
  ),
];

const MINUTE_COLUMN: WheelColumn = {
  name: 'Minute',
  width: 52,
  formatValue: value => padNumber(getMinute(value)),
  moveValue: (value, rowCount) =>
    replaceTime(value, getHour(value), wrapIndex(getMinute(value) + rowCount, 60)),
};

const PERIOD_COLUMN: WheelColumn = {
  name: 'AM or PM',
  width: 52,
  formatValue: value => (getHour(value) < 12 ? 'am' : 'pm'),
  moveValue: (value, rowCount) => {
    const hour = getHour(value) + rowCount * 12;
    return hour >= 0 && hour < 24 ? replaceTime(value, hour, getMinute(value)) : null;
  },
};

const listTimeColumns = (uses24HourClock: boolean): WheelColumn[] => [
  {
    name: 'Hour',
    width: 52,
    formatValue: value =>
      uses24HourClock ? padNumber(getHour(value)) : String(getHour(value) % 12 || 12),
    moveValue: (value, rowCount) =>
      replaceTime(value, wrapIndex(getHour(value) + rowCount, 24), getMinute(value)),
  },
  MINUTE_COLUMN,
  ...(uses24HourClock ? [] : [PERIOD_COLUMN]),
];

export const listWheelColumns = (
  mode: DateTimePickerProps['mode'],
  today: LocalDate,
  uses24HourClock: boolean,
): WheelColumn[] => {
  const formatDay = (date: LocalDate) => (date === today ? 'Today' : formatDate(date, 'short'));
  const timeColumns = listTimeColumns(uses24HourClock);
  return {
    date: DATE_COLUMNS,
    time: timeColumns,
    datetime: [createDateColumn('Date', 132, formatDay, addDaysToDate), ...timeColumns],
  }[mode];
};
