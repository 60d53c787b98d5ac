import type { UnknownAction } from '@reduxjs/toolkit';

import type { AppThunk } from '../../app/store';
import { ChangeError } from './ChangeError';
import { type Collections, collectionsReplaced, pickCollections } from './collections';
import { serialiseChanges } from './storageFormat';

/** Android accepts a value over about 2 MB, but can never read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const isTooLarge = (value: string): boolean => {
  if (value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) {
    return false;
  }
  const nonAsciiCount = value.match(/[^ -~]/g)?.length ?? 0;
  return value.length + nonAsciiCount * (MAX_UTF8_BYTES_PER_CODE_UNIT - 1) > MAX_VALUE_BYTES;
};

/**
 * Dispatches `action`, then writes the collections that it changed, and `extraEntries`, in one
 * atomic write. Restores the collections if the write fails. Call it from within a queued task.
 */
export const commitChange =
  (action: UnknownAction, extraEntries: Record<string, string> = {}): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const previous = pickCollections(getState());
    dispatch(action);
    try {
      const entries = serialiseChanges(previous, getState());
      if (Object.values(entries).some(isTooLarge)) {
        throw new ChangeError('storageFull');
      }
      await storage.setMany({ ...entries, ...extraEntries });
    } catch (error) {
      dispatch(collectionsReplaced(previous));
      throw error instanceof ChangeError ? error : new ChangeError('storageFailed');
    }
  };

/**
 * Writes `changes` first and shows them afterwards. Use it when showing them unmounts the form,
 * whose text a rollback could not bring back. Call it from within a queued task.
 */
export const commitCollections =
  (changes: Partial<Collections>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const previous = pickCollections(getState());
    await storage.setMany(serialiseChanges(previous, { ...previous, ...changes })).catch(() => {
      throw new ChangeError('storageFailed');
    });
    dispatch(collectionsReplaced(changes));
  };
