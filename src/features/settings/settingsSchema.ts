import { z } from 'zod';

import { instantSchema, weekdaySchema } from '../../shared/time/schemas';
import {
  EVENT_CATEGORIES,
  eventCategorySchema,
  reminderOffsetsSchema,
} from '../events/eventSchema';
import { idSchema } from '../localisation/fieldSchemas';
import { i18n } from '../localisation/i18n';

export const SNOOZE_MINUTES = [5, 10, 15, 30] as const;
/** 0 turns the follow-up reminder off. */
export const FOLLOW_UP_MINUTES = [0, 15, 30, 60] as const;
export const CALENDAR_VIEWS = ['month', 'week', 'day'] as const;
export const TEMPLATE_CATEGORIES = [...EVENT_CATEGORIES, 'dose'] as const;
/** A dose reminder offers Take, so it must stay close to the time of the dose. */
export const MAX_DOSE_OFFSET_MINUTES = 60;

/** The settings that any member may change. */
export const calendarPreferencesSchema = z.object({
  calendarView: z.enum(CALENDAR_VIEWS),
  /** An empty filter shows everything. */
  filterMemberIds: z.array(idSchema),
  filterCategories: z.array(eventCategorySchema),
});

/** The settings that only a parent may change. */
export const familyPreferencesSchema = z.object({
  snoozeMinutes: z.literal(SNOOZE_MINUTES),
  followUpMinutes: z.literal(FOLLOW_UP_MINUTES),
  hasPrivateReminders: z.boolean(),
  /** Null follows the phone's region. */
  weekStart: weekdaySchema.nullable().default(null),
});

export const settingsSchema = z.object({
  ...calendarPreferencesSchema.shape,
  ...familyPreferencesSchema.shape,
  activeMemberId: idSchema.nullable().default(null),
  lastBackupAt: instantSchema.nullable().default(null),
});

export const reminderTemplateSchema = z
  .object({ category: z.enum(TEMPLATE_CATEGORIES), offsets: reminderOffsetsSchema })
  .refine(
    ({ category, offsets }) =>
      category !== 'dose' ||
      (offsets.length > 0 && Math.max(...offsets) <= MAX_DOSE_OFFSET_MINUTES),
    { path: ['offsets'], error: i18n.t('errors:field.doseReminders') },
  );

export type CalendarPreferences = z.infer<typeof calendarPreferencesSchema>;
export type FamilyPreferences = z.infer<typeof familyPreferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type ReminderTemplate = z.infer<typeof reminderTemplateSchema>;
export type TemplateCategory = ReminderTemplate['category'];

export const DEFAULT_SETTINGS: Settings = {
  calendarView: 'month',
  filterMemberIds: [],
  filterCategories: [],
  snoozeMinutes: 10,
  followUpMinutes: 30,
  hasPrivateReminders: false,
  weekStart: null,
  activeMemberId: null,
  lastBackupAt: null,
};

/** Applies to a category that has no stored template. */
export const DEFAULT_REMINDER_OFFSETS: Record<TemplateCategory, number[]> = {
  health: [1440, 60],
  sports: [60],
  pharmacy: [60],
  other: [30],
  dose: [0],
};
