import type { AppThunk } from '../../app/store';
import { toInstant } from '../../shared/time/instant';

export const CONFIRMATION_NOTICE_ID_PREFIX = 'confirmation:';
export const FAILURE_NOTICE_ID_PREFIX = 'failure:';

/** Displays a message at once. It bypasses the stored list, because storage may be failing. */
export const displayNotice =
  (localId: string, title: string, body: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { notifier, clock }) =>
    notifier
      .schedule({
        localId,
        kind: 'notice',
        refId: localId,
        fireAt: toInstant(clock.getCurrentTimeMs()),
        title,
        body,
        actions: [],
        requiresParent: false,
      })
      // With the system rejecting notifications too, there is no other way to tell the user.
      .catch(() => undefined);
