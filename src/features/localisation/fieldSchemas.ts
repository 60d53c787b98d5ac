import { z } from 'zod';

import { readQuantity, roundQuantity } from '../../shared/lib/quantity';
import { i18n } from './i18n';

const MAX_QUANTITY = 100_000;

export const idSchema = z.string().min(1);

const createTextSchema = (max: number): z.ZodString =>
  z.string().trim().max(max, i18n.t('errors:field.tooLong', { max }));

export const createRequiredTextSchema = (max: number, emptyMessage: string): z.ZodString =>
  createTextSchema(max).min(1, emptyMessage);

/** Blank text becomes null. */
export const createOptionalTextSchema = (max: number): z.ZodType<string | null, string | null> =>
  createTextSchema(max)
    .nullable()
    .overwrite(text => text || null);

export const createWholeNumberSchema = (min: number, max: number): z.ZodInt => {
  const message = i18n.t('errors:field.wholeNumber', { min, max });
  return z.int(message).min(min, message).max(max, message);
};

/** Has no maximum, because pickups and adjustments add to a stored stock. */
export const storedQuantitySchema = z.number().nonnegative().overwrite(roundQuantity);

export const quantitySchema = storedQuantitySchema.max(
  MAX_QUANTITY,
  i18n.t('errors:quantity.tooLarge', { max: MAX_QUANTITY }),
);

export const positiveQuantitySchema = quantitySchema.positive(
  i18n.t('errors:quantity.notPositive'),
);

/** Reads the text of a quantity field. Pipe it into the schema of the value. */
export const quantityTextSchema = z.string().transform((text, context) => {
  const reading = readQuantity(text);
  if (typeof reading === 'number') {
    return reading;
  }
  context.addIssue(i18n.t(`errors:quantity.${reading}`, { text: text.trim() }));
  return z.NEVER;
});
