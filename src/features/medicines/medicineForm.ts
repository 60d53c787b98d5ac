import { z } from 'zod';

import { formatQuantity, parseQuantity } from '../../shared/lib/quantity';
import { hasSameJson } from '../../shared/lib/records';
import { DAYS_PER_WEEK, type LocalDate, type Weekday } from '../../shared/time/localDate';
import type { LocalTime } from '../../shared/time/localDateTime';
import { quantityTextSchema } from '../localisation/fieldSchemas';
import { i18n } from '../localisation/i18n';
import {
  checkMedicineFields,
  medicineFieldsSchema,
  type MedicineForm,
  type MedicineInput,
  type Schedule,
  scheduleSchema,
} from './medicineSchema';

type TextFieldName = 'doseAmount' | 'lowStockThreshold' | 'notes' | 'stock' | 'strength';

/** The editor's values. It keeps the fields of every schedule type, so that switching loses none. */
export type MedicineFormValues = Omit<MedicineInput, TextFieldName | 'schedule'> &
  Record<TextFieldName, string> & {
    /** The member whose dose history this is, or null for a new medicine. */
    savedMemberId: string | null;
    schedule: {
      type: Schedule['type'];
      weekdays: Weekday[];
      intervalDays: string;
      minimumIntervalHours: string;
      dailyMaximumCount: string;
    };
  };

export const PRESET_COUNTS = [1, 2, 3, 4] as const;

export const TIME_PRESETS: Record<(typeof PRESET_COUNTS)[number], LocalTime[]> = {
  1: ['08:00'],
  2: ['08:00', '20:00'],
  3: ['08:00', '14:00', '20:00'],
  4: ['08:00', '12:00', '16:00', '20:00'],
};

const EMPTY_SCHEDULE: MedicineFormValues['schedule'] = {
  type: 'daily',
  weekdays: [],
  intervalDays: '2',
  minimumIntervalHours: '',
  dailyMaximumCount: '',
};

export const getDefaultUnit = (form: MedicineForm): string =>
  i18n.t(`medicines:defaultUnits.${form}`);

/** The dose and the stock start empty, because a wrong default could be saved unnoticed. */
export const createEmptyFormValues = (memberId: string, today: LocalDate): MedicineFormValues => ({
  memberId,
  savedMemberId: null,
  name: '',
  strength: '',
  form: 'tablet',
  doseAmount: '',
  doseUnit: getDefaultUnit('tablet'),
  schedule: EMPTY_SCHEDULE,
  times: TIME_PRESETS[1],
  startDate: today,
  endDate: null,
  stock: '',
  lowStockThreshold: '',
  status: 'active',
  notes: '',
});

const formatOptionalQuantity = (quantity: number | null): string =>
  quantity === null ? '' : formatQuantity(quantity);

const toScheduleValues = (schedule: Schedule): MedicineFormValues['schedule'] => {
  switch (schedule.type) {
    case 'interval':
      return { ...EMPTY_SCHEDULE, type: 'interval', intervalDays: String(schedule.intervalDays) };
    case 'asNeeded':
      return {
        ...EMPTY_SCHEDULE,
        type: 'asNeeded',
        minimumIntervalHours: formatOptionalQuantity(schedule.minimumIntervalHours),
        dailyMaximumCount: formatOptionalQuantity(schedule.dailyMaximumCount),
      };
    default:
      return { ...EMPTY_SCHEDULE, ...schedule };
  }
};

export const toFormValues = (medicine: MedicineInput): MedicineFormValues => ({
  ...medicine,
  savedMemberId: medicine.memberId,
  strength: medicine.strength ?? '',
  doseAmount: formatQuantity(medicine.doseAmount),
  schedule: toScheduleValues(medicine.schedule),
  times: medicine.times.length > 0 ? medicine.times : TIME_PRESETS[1],
  stock: formatQuantity(medicine.stock),
  lowStockThreshold: formatQuantity(medicine.lowStockThreshold),
  notes: medicine.notes ?? '',
});

const countDosesPerWeek = ({ schedule, times }: MedicineFormValues): number => {
  const dayCounts = {
    daily: DAYS_PER_WEEK,
    weekdays: schedule.weekdays.length,
    interval: Math.ceil(DAYS_PER_WEEK / (parseQuantity(schedule.intervalDays) || 1)),
    asNeeded: 0,
  };
  return dayCounts[schedule.type] * times.length;
};

/**
 * The threshold that a blank field stands for: a week's doses, or two as-needed ones, but at most
 * half the stock, so that it never alerts at once. A course with an end date needs no early refill.
 */
export const proposeThreshold = (values: MedicineFormValues): string => {
  const doseCount = values.schedule.type === 'asNeeded' ? 2 : countDosesPerWeek(values);
  const reserve = values.endDate ? 0 : doseCount * (parseQuantity(values.doseAmount) ?? 0);
  return formatQuantity(Math.min(reserve, Math.floor((parseQuantity(values.stock) ?? 0) / 2)));
};

const applyDefaults = (values: MedicineFormValues): unknown => ({
  ...values,
  times: values.schedule.type === 'asNeeded' ? [] : values.times,
  lowStockThreshold: values.lowStockThreshold.trim() || proposeThreshold(values),
});

const optionalQuantityTextSchema = z
  .string()
  .transform(text => text.trim() || null)
  .pipe(quantityTextSchema.nullable());

const [dailySchema, weekdaysSchema, intervalSchema, asNeededSchema] = scheduleSchema.options;
const { doseAmount, stock, lowStockThreshold } = medicineFieldsSchema.shape;
const { minimumIntervalHours, dailyMaximumCount } = asNeededSchema.shape;

const textFieldsSchema = medicineFieldsSchema.extend({
  doseAmount: quantityTextSchema.pipe(doseAmount),
  schedule: z.discriminatedUnion('type', [
    dailySchema,
    weekdaysSchema,
    intervalSchema.extend({
      intervalDays: quantityTextSchema.pipe(intervalSchema.shape.intervalDays),
    }),
    asNeededSchema.extend({
      minimumIntervalHours: optionalQuantityTextSchema.pipe(minimumIntervalHours.unwrap()),
      dailyMaximumCount: optionalQuantityTextSchema.pipe(dailyMaximumCount.unwrap()),
    }),
  ]),
  stock: quantityTextSchema.pipe(stock),
  lowStockThreshold: quantityTextSchema.pipe(lowStockThreshold),
});

/** Reads the editor's text, and applies the medicine's own rules to each field. */
export const medicineFormSchema = z.preprocess(
  applyDefaults,
  textFieldsSchema.superRefine(checkMedicineFields),
);

/** Returns the fields of `input` that differ from `original`. */
export const pickChangedFields = (
  original: MedicineInput,
  input: MedicineInput,
): Partial<MedicineInput> =>
  Object.fromEntries(
    Object.entries(input).filter(
      ([name, value]) => !hasSameJson(value, original[name as keyof MedicineInput]),
    ),
  );
