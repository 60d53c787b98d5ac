import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { z } from 'zod';

import { roundQuantity } from '../../shared/lib/quantity';
import { quantityTextSchema } from '../localisation/fieldSchemas';
import { formatReminderOffset } from '../localisation/formatReminderOffset';
import { i18n } from '../localisation/i18n';

export const OFFSET_UNITS = ['minutes', 'hours', 'days'] as const;

export type OffsetUnit = (typeof OFFSET_UNITS)[number];

export const MINUTES_PER_UNIT: Record<OffsetUnit, number> = {
  minutes: 1,
  hours: minutesInHour,
  days: minutesInDay,
};

export const PRESET_OFFSETS_MINUTES = [0, 5, 10, 15, 30, 60, 120, 1440, 2880, 10_080];

/** Returns the offsets without duplicates, in the order in which their reminders fire. */
export const addOffset = (offsets: number[], offset: number): number[] =>
  [...new Set([...offsets, offset])].sort((first, second) => second - first);

/** Reads a typed amount of `unit`, such as 1.5 hours, as minutes. */
export const createOffsetTextSchema = (
  unit: OffsetUnit,
  maxOffsetMinutes: number,
): z.ZodType<number, string> =>
  quantityTextSchema
    .transform(amount => roundQuantity(amount * MINUTES_PER_UNIT[unit]))
    .pipe(
      z
        .number()
        .max(
          maxOffsetMinutes,
          i18n.t('events:reminders.outOfRange', { max: formatReminderOffset(maxOffsetMinutes) }),
        )
        .int(i18n.t('events:reminders.notWholeMinutes')),
    );
