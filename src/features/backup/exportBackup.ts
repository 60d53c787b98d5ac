import type { AppThunk } from '../../app/store';
import { loadDoseHistory } from '../doses/loadDoseHistory';
import { loadDoseMonths } from '../doses/loadDoseMonths';
import { i18n } from '../localisation/i18n';
import { commitChange } from '../persistence/commitChange';
import { type ChangeThunk, runChange, runParentChange } from '../persistence/runChange';
import { settingsUpdated } from '../settings/settingsSlice';
import { showToast } from '../toasts/showToast';
import { type Backup, MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from './backupFormat';
import { createBackup } from './createBackup';
import type { ProgressListener } from './createChunkRunner';
import { removeTemporaryFiles } from './removeTemporaryFiles';
import { serialiseBackup } from './serialiseBackup';

type ExportOutcome = 'shared' | 'cancelled' | 'failed' | 'tooLarge';

/** The part of the progress that loading takes. Serialising takes the rest. */
const LOADING_FRACTION = 0.7;

/** Loads each month in its own task, then reads all the data in one, so that it is consistent. */
const collectBackup =
  (onProgress: ProgressListener): ChangeThunk<Backup> =>
  async dispatch => {
    const months = await dispatch(
      runParentChange(async (_dispatch, getState) =>
        Object.keys(getState().doseLogs.pendingCounts),
      ),
    );
    if (!months.isOk) {
      return months;
    }
    for (const [index, month] of months.value.entries()) {
      const loading = await dispatch(loadDoseHistory(month, month));
      if (!loading.isOk) {
        return loading;
      }
      onProgress((index + 1) / months.value.length);
    }
    return dispatch(
      runParentChange(async (_dispatch, getState) => {
        await dispatch(loadDoseMonths());
        return createBackup(getState());
      }),
    );
  };

const shareBackupText =
  (text: string): AppThunk<Promise<ExportOutcome>> =>
  async (dispatch, getState, { backupFiles }) => {
    if (text.length > MAX_BACKUP_BYTES) {
      return 'tooLarge';
    }
    await dispatch(removeTemporaryFiles());
    try {
      const fileName = `kinday-backup-${getState().clock.date}.json`;
      return (await backupFiles.shareFile(fileName, text)) ? 'shared' : 'cancelled';
    } catch {
      return 'failed';
    }
  };

/** Opens the share sheet with a backup file, and tells the user the outcome. */
export const exportBackup =
  (onProgress?: ProgressListener): ChangeThunk<ExportOutcome> =>
  async dispatch => {
    const backup = await dispatch(
      collectBackup(progress => onProgress?.(progress * LOADING_FRACTION)),
    );
    if (!backup.isOk) {
      return backup;
    }
    const text = await serialiseBackup(backup.value, progress =>
      onProgress?.(LOADING_FRACTION + progress * (1 - LOADING_FRACTION)),
    );
    onProgress?.(1);

    const outcome = await dispatch(shareBackupText(text));
    if (outcome === 'shared') {
      const lastBackupAt = backup.value.exportedAt;
      await dispatch(runChange(commitChange(settingsUpdated({ lastBackupAt }))));
    }
    if (outcome !== 'cancelled') {
      const message = i18n.t(`backup:export.${outcome}`, { megabytes: MAX_BACKUP_MEGABYTES });
      dispatch(showToast(message, outcome === 'shared' ? 'success' : 'error'));
    }
    return { isOk: true, value: outcome };
  };
