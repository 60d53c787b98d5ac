import { z } from 'zod';

import { hasUniqueValues } from '../../shared/lib/records';
import { localDateSchema, weekdaySchema } from '../../shared/time/schemas';
import { createWholeNumberSchema } from '../localisation/fieldSchemas';
import { i18n } from '../localisation/i18n';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export const END_TYPES = ['never', 'until', 'count'] as const;
export const LAST_WEEKDAY_ORDINAL = -1;
export const LEAP_DAY = 29;

export const recurrenceSchema = z
  .object({
    freq: z.enum(FREQUENCIES),
    interval: createWholeNumberSchema(1, 99),
    weekdays: z.array(weekdaySchema).refine(hasUniqueValues),
    /** Monthly only: the first to fourth, or last, `weekdays[0]` of the month. */
    weekdayOrdinal: z.literal([1, 2, 3, 4, LAST_WEEKDAY_ORDINAL]).nullable().default(null),
    /** The intended day of a series that starts in a shorter month: 31 for a start on 30 April. */
    dayOfMonth: z.int().min(29).max(31).nullable().default(null),
    endType: z.enum(END_TYPES),
    until: localDateSchema.nullable().default(null),
    count: createWholeNumberSchema(1, 500).nullable().default(null),
  })
  .refine(
    ({ freq, weekdays, weekdayOrdinal }) =>
      weekdays.length > 0 || (freq !== 'weekly' && weekdayOrdinal === null),
    { path: ['weekdays'], error: i18n.t('errors:field.weekdays') },
  )
  .refine(({ endType, until }) => endType !== 'until' || until !== null, { path: ['until'] })
  .refine(({ endType, count }) => endType !== 'count' || count !== null, { path: ['count'] });

export type Recurrence = z.infer<typeof recurrenceSchema>;
