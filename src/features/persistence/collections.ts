import { createAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { DEFAULT_DEVICE, deviceSchema } from '../device/deviceSchema';
import type { DoseLogsState } from '../doses/doseLogsSlice';
import { eventExceptionSchema, eventSchema } from '../events/eventSchema';
import { medicineSchema } from '../medicines/medicineSchema';
import { memberSchema } from '../members/memberSchema';
import { scheduledNotificationSchema } from '../notifications/notificationSchema';
import {
  DEFAULT_SETTINGS,
  reminderTemplateSchema,
  settingsSchema,
} from '../settings/settingsSchema';

/** Each of these slices is stored whole, under a key of the same name. */
export const COLLECTION_SCHEMAS = {
  members: z.array(memberSchema),
  // Start-up validates every event, and years of use leave thousands.
  events: z.compile(z.array(eventSchema)),
  eventExceptions: z.array(eventExceptionSchema),
  medicines: z.array(medicineSchema),
  reminderTemplates: z.array(reminderTemplateSchema),
  settings: settingsSchema,
  scheduledNotifications: z.array(scheduledNotificationSchema),
  device: deviceSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

/** The persisted part of the store. */
export type Collections = {
  [Name in CollectionName]: z.infer<(typeof COLLECTION_SCHEMAS)[Name]>;
} & { doseLogs: DoseLogsState };

export const EMPTY_COLLECTIONS: Collections = {
  members: [],
  events: [],
  eventExceptions: [],
  medicines: [],
  reminderTemplates: [],
  settings: DEFAULT_SETTINGS,
  scheduledNotifications: [],
  device: DEFAULT_DEVICE,
  doseLogs: { pendingCounts: {}, months: {} },
};

/** Replaces whole slices: on start-up, on rollback and on import. The root reducer handles it. */
export const collectionsReplaced = createAction<Partial<Collections>>(
  'persistence/collectionsReplaced',
);

export const pickCollections = (state: Collections): Collections =>
  Object.fromEntries(
    [...COLLECTION_NAMES, 'doseLogs' as const].map(name => [name, state[name]]),
  ) as Collections;
