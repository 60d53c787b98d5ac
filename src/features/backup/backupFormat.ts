import { z } from 'zod';

import { instantSchema } from '../../shared/time/schemas';
import { doseLogSchema } from '../doses/doseLogSchema';
import { eventExceptionSchema, eventSchema } from '../events/eventSchema';
import { medicineSchema } from '../medicines/medicineSchema';
import { memberSchema } from '../members/memberSchema';
import { reminderTemplateSchema, type Settings } from '../settings/settingsSchema';

export const BACKUP_FORMAT = 'kinday-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export const markerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT) });
export const formatVersionSchema = z.object({ formatVersion: z.int().positive() });
export const exportDateSchema = z.object({ exportedAt: instantSchema });

/** The schema of one record in each list of a backup. Parsing drops every other key. */
export const RECORD_SCHEMAS = {
  members: memberSchema.omit({ pinHash: true, recoveryCodeHash: true }),
  medicines: medicineSchema,
  events: eventSchema,
  eventExceptions: eventExceptionSchema,
  reminderTemplates: reminderTemplateSchema,
  // Ten years hold about 44,000.
  doseLogs: z.compile(doseLogSchema),
};

export type ListName = keyof typeof RECORD_SCHEMAS;

export const LIST_NAMES = Object.keys(RECORD_SCHEMAS) as ListName[];

export type BackupLists = { [Name in ListName]: z.infer<(typeof RECORD_SCHEMAS)[Name]>[] };

export type Backup = z.infer<typeof exportDateSchema> & { settings: Settings } & BackupLists;

export const countRecords = (lists: Record<ListName, unknown[]>): number =>
  LIST_NAMES.reduce((count, name) => count + lists[name].length, 0);
