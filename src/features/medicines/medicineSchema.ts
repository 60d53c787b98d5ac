import { z } from 'zod';

import { hasUniqueValues } from '../../shared/lib/records';
import {
  localDateSchema,
  localDateTimeSchema,
  localTimeSchema,
  weekdaySchema,
} from '../../shared/time/schemas';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createWholeNumberSchema,
  idSchema,
  positiveQuantitySchema,
  quantitySchema,
  storedQuantitySchema,
} from '../localisation/fieldSchemas';
import { i18n } from '../localisation/i18n';

export const MEDICINE_FORMS = ['tablet', 'liquid', 'inhaler', 'injection', 'other'] as const;
export const MEDICINE_STATUSES = ['active', 'paused', 'discontinued'] as const;
export const MAX_TIMES_PER_DAY = 6;

const MAX_MINIMUM_INTERVAL_HOURS = 168;

export const scheduleSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  z.object({
    type: z.literal('weekdays'),
    weekdays: z
      .array(weekdaySchema)
      .min(1, i18n.t('errors:field.weekdays'))
      .refine(hasUniqueValues),
  }),
  z.object({ type: z.literal('interval'), intervalDays: createWholeNumberSchema(2, 90) }),
  z.object({
    type: z.literal('asNeeded'),
    minimumIntervalHours: positiveQuantitySchema
      .max(
        MAX_MINIMUM_INTERVAL_HOURS,
        i18n.t('errors:field.minimumInterval', { max: MAX_MINIMUM_INTERVAL_HOURS }),
      )
      .nullable()
      .default(null),
    dailyMaximumCount: createWholeNumberSchema(1, 48).nullable().default(null),
  }),
]);

const TIME_COUNT_MESSAGE = i18n.t('errors:field.timeCount', { max: MAX_TIMES_PER_DAY });

export const medicineFieldsSchema = z.object({
  memberId: z.string().min(1, i18n.t('errors:field.medicineMember')),
  name: createRequiredTextSchema(60, i18n.t('errors:field.medicineName')),
  strength: createOptionalTextSchema(40).default(null),
  form: z.enum(MEDICINE_FORMS),
  doseAmount: positiveQuantitySchema,
  doseUnit: createRequiredTextSchema(20, i18n.t('errors:field.doseUnit')),
  schedule: scheduleSchema,
  /** Ascending. An as-needed medicine has none. */
  times: z
    .array(localTimeSchema)
    .max(MAX_TIMES_PER_DAY, TIME_COUNT_MESSAGE)
    .refine(hasUniqueValues, i18n.t('errors:field.duplicateTimes'))
    .overwrite(times => [...times].sort()),
  startDate: localDateSchema,
  /** Inclusive. */
  endDate: localDateSchema.nullable().default(null),
  stock: quantitySchema,
  lowStockThreshold: quantitySchema,
  status: z.enum(MEDICINE_STATUSES),
  notes: createOptionalTextSchema(2000).default(null),
});

export type MedicineInput = z.infer<typeof medicineFieldsSchema>;

/** The rules that span several fields. */
export const checkMedicineFields = (fields: MedicineInput, context: z.RefinementCtx): void => {
  if (fields.schedule.type !== 'asNeeded' && fields.times.length === 0) {
    context.addIssue({ code: 'custom', path: ['times'], message: TIME_COUNT_MESSAGE });
  }
  if (fields.endDate !== null && fields.endDate < fields.startDate) {
    const message = i18n.t('errors:field.endBeforeStart');
    context.addIssue({ code: 'custom', path: ['endDate'], message });
  }
};

export const medicineInputSchema = medicineFieldsSchema.superRefine(checkMedicineFields);

export const medicineSchema = z
  .object({
    id: idSchema,
    ...medicineFieldsSchema.shape,
    stock: storedQuantitySchema,
    lowStockNotified: z.boolean(),
    /** Doses scheduled before this time are offered, but never count as missed. */
    addedAt: localDateTimeSchema,
    /** The dose log holds every dose up to this date. Later doses come from the schedule. */
    generatedThrough: localDateSchema,
  })
  .superRefine(checkMedicineFields);

export type Medicine = z.infer<typeof medicineSchema>;
export type MedicineForm = Medicine['form'];
export type MedicineStatus = Medicine['status'];
export type Schedule = Medicine['schedule'];
