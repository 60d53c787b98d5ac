import type { AppThunk } from '../../app/store';
import { BackupError, type BackupProblem } from './BackupError';
import { type Backup, MAX_BACKUP_BYTES } from './backupFormat';
import type { ProgressListener } from './createChunkRunner';
import { parseBackup } from './parseBackup';
import { removeTemporaryFiles } from './removeTemporaryFiles';

export type PickResult =
  | { status: 'cancelled' }
  | { status: 'refused'; problem: BackupProblem }
  | { status: 'valid'; backup: Backup };

const refuseUnreadFile = (): never => {
  throw new BackupError({ cause: 'readFailed' });
};

/** Lets the user choose a file, and validates it. Progress starts at 0 once a file is chosen. */
export const pickBackup =
  (onProgress?: ProgressListener): AppThunk<Promise<PickResult>> =>
  async (dispatch, _getState, { backupFiles }) => {
    try {
      const file = await backupFiles.pickFile().catch(refuseUnreadFile);
      if (!file) {
        return { status: 'cancelled' };
      }
      if (file.sizeBytes > MAX_BACKUP_BYTES) {
        throw new BackupError({ cause: 'tooLarge' });
      }
      onProgress?.(0);
      const text = await file.readText().catch(refuseUnreadFile);
      return { status: 'valid', backup: await parseBackup(text, onProgress) };
    } catch (error) {
      if (!(error instanceof BackupError)) {
        throw error;
      }
      return { status: 'refused', problem: error.problem };
    } finally {
      await dispatch(removeTemporaryFiles());
    }
  };
