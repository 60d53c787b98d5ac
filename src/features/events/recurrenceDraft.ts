import { z } from 'zod';

import { parseQuantity } from '../../shared/lib/quantity';
import {
  addMonthsToDate,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '../../shared/time/localDate';
import { i18n } from '../localisation/i18n';
import { endsBeforeFirstDate } from './recurrence';
import { BY_DATE_RULE, createRecurrence, type MonthlyRule } from './recurrencePresets';
import { type Recurrence, recurrenceSchema } from './recurrenceSchema';
import { normaliseRecurrence } from './seriesEdits';

/** Holds a value for every frequency and ending, so that switching between them loses nothing. */
export type RecurrenceDraft = Pick<Recurrence, 'endType' | 'freq'> & {
  interval: string;
  weekdays: Weekday[];
  monthlyRule: MonthlyRule;
  until: LocalDate;
  count: string;
};

const DEFAULT_COUNT = 10;
const DEFAULT_MONTH_COUNT = 3;

export const createRecurrenceDraft = (
  recurrence: Recurrence | null,
  startDate: LocalDate,
): RecurrenceDraft => {
  const { freq, interval, weekdays, weekdayOrdinal, dayOfMonth, endType, until, count } =
    recurrence ?? createRecurrence('weekly', startDate);
  return {
    freq,
    interval: String(interval),
    weekdays: freq === 'weekly' ? weekdays : [getWeekday(startDate)],
    monthlyRule: freq === 'weekly' ? BY_DATE_RULE : { weekdays, weekdayOrdinal, dayOfMonth },
    endType,
    until: until ?? addMonthsToDate(startDate, DEFAULT_MONTH_COUNT),
    count: String(count ?? DEFAULT_COUNT),
  };
};

/** Unreadable text becomes 0, which `recurrenceSchema` refuses with the allowed range. */
const readNumber = (text: string): number => parseQuantity(text) ?? 0;

const convertDraft = (
  { interval, count, weekdays, monthlyRule, ...fields }: RecurrenceDraft,
  startDate: LocalDate,
): z.input<typeof recurrenceSchema> =>
  normaliseRecurrence(
    {
      ...fields,
      ...(fields.freq === 'weekly' ? { ...BY_DATE_RULE, weekdays } : monthlyRule),
      interval: readNumber(interval),
      count: readNumber(count),
    },
    startDate,
  );

export const createRecurrenceDraftSchema = (
  startDate: LocalDate,
): z.ZodType<Recurrence, RecurrenceDraft> =>
  z
    .transform((draft: RecurrenceDraft) => convertDraft(draft, startDate))
    .pipe(
      recurrenceSchema.refine(recurrence => !endsBeforeFirstDate(startDate, recurrence), {
        path: ['until'],
        error: i18n.t('errors:field.repeatEndsTooEarly'),
      }),
    );
