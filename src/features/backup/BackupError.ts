import { z } from 'zod';

import { i18n } from '../localisation/i18n';
import { type ListName, MAX_BACKUP_MEGABYTES } from './backupFormat';

type FileCause =
  | 'readFailed'
  | 'tooLarge'
  | 'empty'
  | 'cutOff'
  | 'notBackup'
  | 'newerVersion'
  | 'damagedHeader'
  | 'damagedSettings'
  | 'noParent';

export type RecordCause =
  | 'damagedRecord'
  | 'duplicateRecord'
  | 'missingMember'
  | 'missingMedicine'
  | 'missingEvent';

export type BackupProblem =
  | { cause: FileCause }
  | { cause: 'missingList'; listName: ListName }
  | { cause: RecordCause; listName: ListName; index: number; record: unknown };

/** An expected reason to refuse a backup file. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Backup refused: ${problem.cause}`);
  }
}

const labelSchema = z.string().trim().min(1).max(80).optional().catch(undefined);
const labelsSchema = z.object({ name: labelSchema, title: labelSchema }).catch({});

/** Names a record as the user knows it, or by its position when it has no usable name. */
const describeRecord = (listName: ListName, index: number, record: unknown): string => {
  const { name, title } = labelsSchema.parse(record);
  const kind = i18n.t(`backup:record.${listName}`);
  const label = name ?? title;
  return label
    ? i18n.t('backup:namedRecord', { kind, label })
    : i18n.t('backup:numberedRecord', { kind, position: index + 1 });
};

/** Returns the line that follows "Backup file unreadable". */
export const describeBackupProblem = (problem: BackupProblem): string => {
  if (problem.cause === 'missingList') {
    return i18n.t('backup:problem.missingList', {
      list: i18n.t(`backup:list.${problem.listName}`),
    });
  }
  if ('record' in problem) {
    const record = describeRecord(problem.listName, problem.index, problem.record);
    return i18n.t(`backup:problem.${problem.cause}`, { record });
  }
  return i18n.t(`backup:problem.${problem.cause}`, { megabytes: MAX_BACKUP_MEGABYTES });
};
