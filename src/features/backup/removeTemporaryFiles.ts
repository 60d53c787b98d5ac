import type { AppThunk } from '../../app/store';

/**
 * Runs on launch, before an export and after a picked file is read. It never runs straight after
 * sharing, because on Android the receiving app reads the file later.
 */
export const removeTemporaryFiles =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { backupFiles }) =>
    // The files are in the app's private cache, and the next call tries again.
    backupFiles.removeTemporaryFiles().catch(() => undefined);
