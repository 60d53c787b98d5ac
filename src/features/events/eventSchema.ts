import { z } from 'zod';

import { hasUniqueValues } from '../../shared/lib/records';
import { getDatePart } from '../../shared/time/localDateTime';
import { instantSchema, localDateSchema, localDateTimeSchema } from '../../shared/time/schemas';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createWholeNumberSchema,
  idSchema,
  positiveQuantitySchema,
} from '../localisation/fieldSchemas';
import { i18n } from '../localisation/i18n';
import { endsBeforeFirstDate } from './recurrence';
import { recurrenceSchema } from './recurrenceSchema';

export const EVENT_CATEGORIES = ['health', 'sports', 'pharmacy', 'other'] as const;
export const MAX_REMINDER_COUNT = 5;
export const MAX_REMINDER_OFFSET_MINUTES = 10_080;
export const MAX_LOCATION_LENGTH = 120;

export const eventCategorySchema = z.enum(EVENT_CATEGORIES);

const reminderOffsetSchema = createWholeNumberSchema(0, MAX_REMINDER_OFFSET_MINUTES);

export const reminderOffsetsSchema = z
  .array(reminderOffsetSchema)
  .max(MAX_REMINDER_COUNT, i18n.t('errors:field.tooManyReminders', { max: MAX_REMINDER_COUNT }))
  .refine(hasUniqueValues);

const statusSchema = z.enum(['scheduled', 'done', 'cancelled']);

/** The fields in which one occurrence can differ from its series. */
const occurrenceFieldsSchema = z.object({
  title: createRequiredTextSchema(80, i18n.t('errors:field.eventTitle')),
  category: eventCategorySchema,
  memberIds: z.array(idSchema).min(1, i18n.t('errors:field.eventMembers')),
  start: localDateTimeSchema,
  /** Exclusive. An all-day event runs from midnight to midnight. */
  end: localDateTimeSchema,
  allDay: z.boolean(),
  location: createOptionalTextSchema(MAX_LOCATION_LENGTH),
  notes: createOptionalTextSchema(2000),
  reminderOffsets: reminderOffsetsSchema,
});

export const OCCURRENCE_FIELDS = occurrenceFieldsSchema.keyof().options;

const hasOrderedTimes = ({ start, end }: { start?: string; end?: string }): boolean =>
  start === undefined || end === undefined ? start === end : start <= end;

const END_BEFORE_START_ISSUE = { path: ['end'], error: i18n.t('errors:field.endBeforeStart') };

export const eventInputSchema = z
  .object({ ...occurrenceFieldsSchema.shape, recurrence: recurrenceSchema.nullable() })
  .refine(hasOrderedTimes, END_BEFORE_START_ISSUE)
  .refine(({ allDay, start, end }) => !allDay || start !== end, END_BEFORE_START_ISSUE)
  .refine(
    ({ start, recurrence }) => !recurrence || !endsBeforeFirstDate(getDatePart(start), recurrence),
    { path: ['recurrence', 'until'], error: i18n.t('errors:field.repeatEndsTooEarly') },
  );

export const eventSchema = z
  .object({
    id: idSchema,
    ...occurrenceFieldsSchema.shape,
    location: occurrenceFieldsSchema.shape.location.default(null),
    notes: occurrenceFieldsSchema.shape.notes.default(null),
    recurrence: recurrenceSchema.nullable().default(null),
    medicineId: idSchema.nullable().default(null),
    pickupQty: positiveQuantitySchema.nullable().default(null),
    status: statusSchema,
    updatedAt: instantSchema,
  })
  .refine(hasOrderedTimes, END_BEFORE_START_ISSUE);

const overrideSchema = occurrenceFieldsSchema
  .extend({ status: statusSchema })
  .partial()
  .refine(hasOrderedTimes, END_BEFORE_START_ISSUE);

export const eventExceptionSchema = z.object({
  eventId: idSchema,
  /** The date that the recurrence gives the occurrence, wherever `override` moves it. */
  occurrenceDate: localDateSchema,
  kind: z.enum(['deleted', 'modified']),
  override: overrideSchema.nullable().default(null),
});

export type EventCategory = z.infer<typeof eventCategorySchema>;
export type EventInput = z.infer<typeof eventInputSchema>;
export type CalendarEvent = z.infer<typeof eventSchema>;
export type EventOverride = z.infer<typeof overrideSchema>;
export type EventException = z.infer<typeof eventExceptionSchema>;
