import type { AppThunk, RootState } from '../../app/store';
import { findById } from '../../shared/lib/records';
import type { Notifier } from '../../shared/services/Notifier';
import { DEFAULT_DEVICE } from '../device/deviceSchema';
import { createDoseLogsState } from '../doses/doseLogsSlice';
import { selectRecentMonths } from '../doses/doseSelectors';
import { generateDoses } from '../doses/generateDoses';
import { i18n } from '../localisation/i18n';
import { selectCanManageFamily } from '../members/memberSelectors';
import { ChangeError } from '../persistence/ChangeError';
import { type Collections, collectionsReplaced } from '../persistence/collections';
import { commitChange } from '../persistence/commitChange';
import { removeUnlistedMonths } from '../persistence/removeUnlistedMonths';
import { type ChangeThunk, runChange } from '../persistence/runChange';
import { showToast } from '../toasts/showToast';
import type { Backup } from './backupFormat';

/** With no members there is no parent to ask. */
export const selectCanRestoreBackup = (state: RootState): boolean =>
  state.members.length === 0 || selectCanManageFamily(state);

const convertToCollections = (backup: Backup): Collections => {
  // A parent must be active, because the offer to set PINs follows.
  const parents = backup.members.filter(({ role }) => role === 'parent');
  const activeParent = findById(parents, backup.settings.activeMemberId) ?? parents[0];
  return {
    members: backup.members.map(member => ({ ...member, pinHash: null, recoveryCodeHash: null })),
    events: backup.events,
    eventExceptions: backup.eventExceptions,
    medicines: backup.medicines,
    reminderTemplates: backup.reminderTemplates,
    settings: { ...backup.settings, activeMemberId: activeParent?.id ?? null },
    scheduledNotifications: [],
    device: { ...DEFAULT_DEVICE, shouldOfferPins: true },
    doseLogs: createDoseLogsState(backup.doseLogs),
  };
};

/** Reconciliation alone would keep a snooze or a displayed reminder whose id the backup shares. */
const cancelAllNotifications = async (notifier: Notifier): Promise<void> => {
  const summaries = [...(await notifier.listPending()), ...(await notifier.listDisplayed())];
  for (const { localId } of summaries) {
    await notifier.cancel(localId);
  }
};

const unloadOlderMonths = (): AppThunk => (dispatch, getState) => {
  const { pendingCounts, months } = getState().doseLogs;
  const recentMonths = new Set(selectRecentMonths(getState()));
  const recentEntries = Object.entries(months).filter(([month]) => recentMonths.has(month));
  dispatch(
    collectionsReplaced({ doseLogs: { pendingCounts, months: Object.fromEntries(recentEntries) } }),
  );
};

/** Replaces all data with a backup that `parseBackup` returned, in one atomic write. */
export const restoreBackup = (backup: Backup): ChangeThunk =>
  runChange(async (dispatch, getState, { notifier }) => {
    if (!selectCanRestoreBackup(getState())) {
      throw new ChangeError('notPermitted');
    }
    await dispatch(commitChange(collectionsReplaced(convertToCollections(backup))));

    // The restore has succeeded. If one of these steps fails, the next refresh makes up for it.
    await dispatch(removeUnlistedMonths());
    await cancelAllNotifications(notifier).catch(() => undefined);
    await dispatch(generateDoses()).catch(() => undefined);
    dispatch(unloadOlderMonths());
    dispatch(showToast(i18n.t('backup:restore.done')));
  });
