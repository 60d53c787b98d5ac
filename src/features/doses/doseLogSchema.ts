import { z } from 'zod';

import { instantSchema, localDateTimeSchema } from '../../shared/time/schemas';
import { idSchema, positiveQuantitySchema } from '../localisation/fieldSchemas';

export const doseLogSchema = z.object({
  /** `<medicineId>@<scheduledAt>` */
  id: idSchema,
  medicineId: idSchema,
  scheduledAt: localDateTimeSchema,
  state: z.enum(['pending', 'taken', 'skipped', 'missed']),
  /** Null unless the dose is taken or skipped. */
  actedAt: instantSchema.nullable().default(null),
  actedByMemberId: idSchema.nullable().default(null),
  /** The amount and unit at the time, so that editing the medicine does not rewrite history. */
  amount: z.number().positive(),
  unit: z.string(),
  /** Less than `amount` when the stock ran out. Undo restores exactly this. */
  stockDeducted: z.number().nonnegative(),
  isAsNeeded: z.boolean(),
});

export const asNeededDoseInputSchema = z.object({
  amount: positiveQuantitySchema,
  takenAt: localDateTimeSchema,
});

export const doseCorrectionSchema = z.object({
  state: z.enum(['taken', 'skipped', 'missed']),
  /** Ignored for `missed`. */
  actedAt: localDateTimeSchema,
});

export type DoseLog = z.infer<typeof doseLogSchema>;
export type DoseState = DoseLog['state'];
export type AsNeededDoseInput = z.infer<typeof asNeededDoseInputSchema>;
export type DoseCorrection = z.infer<typeof doseCorrectionSchema>;
