import { useEffect } from 'react';

import { removeTemporaryFiles } from '../features/backup/removeTemporaryFiles';
import { useAppDispatch } from '../features/store/hooks';

/** Removes, on launch, the backup file that an earlier run shared. */
export const useTemporaryFileCleanup = (): void => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(removeTemporaryFiles());
  }, [dispatch]);
};
