import { millisecondsInMinute } from 'date-fns/constants';

import type { AppThunk } from '../../app/store';
import type { NotificationAction } from '../../shared/services/Notifier';
import { toInstant } from '../../shared/time/instant';
import type { DeferredAction } from '../device/deviceSchema';
import { deviceUpdated } from '../device/deviceSlice';
import { parseDoseId } from '../doses/doseLog';
import { answerDose } from '../doses/doseThunks';
import { setOccurrenceStatus } from '../events/eventThunks';
import { parseOccurrenceId } from '../events/occurrences';
import { i18n } from '../localisation/i18n';
import { requireEditableMedicine } from '../medicines/requireEditableMedicine';
import { type Destination, destinationRequested } from '../navigation/destinationSlice';
import { commitChange } from '../persistence/commitChange';
import {
  type ChangeThunk,
  runChange,
  runParentChange,
  waitUntilIdle,
} from '../persistence/runChange';
import { errorToastsDismissed } from '../toasts/toastsSlice';
import { CONFIRMATION_NOTICE_ID_PREFIX, displayNotice, FAILURE_NOTICE_ID_PREFIX } from './notices';
import { findUnresolvedSubject } from './reminderSubjects';
import { notificationRequested } from './scheduledNotificationsSlice';
import { createSnooze } from './storedRequests';

const t = i18n.getFixedT(null, 'notifications');

const getDestination = ({ kind, refId }: NotificationAction): Destination | undefined => {
  switch (kind) {
    case 'event':
      return { type: 'event', ...parseOccurrenceId(refId) };
    case 'dose':
      return { type: 'medicine', medicineId: parseDoseId(refId).medicineId };
    case 'lowstock':
      return { type: 'medicine', medicineId: refId };
    case 'notice':
      return undefined;
  }
};

const snoozeReminder = ({ kind, refId }: NotificationAction): ChangeThunk =>
  runChange(async (dispatch, getState) => {
    const { clock: now, settings } = getState();
    if (findUnresolvedSubject(getState(), { kind, refId })) {
      const fireAt = toInstant(now.instantMs + settings.snoozeMinutes * millisecondsInMinute);
      await dispatch(commitChange(notificationRequested(createSnooze(kind, refId, fireAt))));
    }
  });

const openPickupSheet = (medicineId: string): ChangeThunk =>
  runParentChange(async (dispatch, getState) => {
    requireEditableMedicine(getState(), medicineId);
    dispatch(destinationRequested({ type: 'pickup', medicineId }));
  });

const performAction = ({ actionId, refId, pressedAt }: DeferredAction): ChangeThunk<unknown> => {
  // A reminder says when the medicine was last taken, and is removed when that changes, so Take
  // does not ask again.
  const options = { isConfirmed: true, actedAtMs: Date.parse(pressedAt) };
  switch (actionId) {
    case 'take':
      return answerDose(refId, 'taken', options);
    case 'skip':
      return answerDose(refId, 'skipped', options);
    case 'markDone':
      return setOccurrenceStatus(parseOccurrenceId(refId), 'done');
    case 'bookPickup':
      return openPickupSheet(refId);
  }
};

const saveDeferredActions = (
  update: (actions: DeferredAction[]) => DeferredAction[],
): ChangeThunk =>
  runChange(async (dispatch, getState) => {
    const deferredActions = update(getState().device.deferredActions);
    await dispatch(commitChange(deviceUpdated({ deferredActions })));
  });

const omitAction = (actions: DeferredAction[], { refId }: DeferredAction): DeferredAction[] =>
  actions.filter(action => action.refId !== refId);

/** Performs the action, or stores it for a parent to confirm when the active member may not. */
const performOrDefer =
  (action: DeferredAction, isAppVisible: boolean): ChangeThunk<unknown> =>
  async dispatch => {
    const result = await dispatch(performAction(action));
    if (result.isOk || result.failure !== 'notPermitted') {
      return result;
    }
    // The request for a parent replaces the refusal.
    dispatch(errorToastsDismissed());
    const deferral = await dispatch(
      saveDeferredActions(actions => [...omitAction(actions, action), action]),
    );
    if (deferral.isOk && !isAppVisible) {
      const localId = `${CONFIRMATION_NOTICE_ID_PREFIX}${action.refId}`;
      await dispatch(displayNotice(localId, t('confirmation.title'), t('confirmation.body')));
    }
    return deferral;
  };

const handleButton =
  (
    action: NotificationAction,
    actionId: DeferredAction['actionId'] | 'snooze',
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { clock }) => {
    const { refId, isAppVisible } = action;
    const pressedAt = toInstant(clock.getCurrentTimeMs());
    const result = await dispatch(
      actionId === 'snooze'
        ? snoozeReminder(action)
        : performOrDefer({ actionId, refId, pressedAt }, isAppVisible),
    );
    if (!result.isOk && result.failure !== 'recordMissing' && !isAppVisible) {
      const body = t('failure.body', { reason: i18n.t(`errors:change.${result.failure}`) });
      const localId = `${FAILURE_NOTICE_ID_PREFIX}${refId}`;
      await dispatch(displayNotice(localId, t(`failure.title.${actionId}`), body));
    }
  };

/** Handles a press in the foreground, in the background or on a cold start, and then reconciles. */
export const handleNotificationAction =
  (action: NotificationAction): AppThunk<Promise<void>> =>
  async dispatch => {
    if (action.actionId !== 'open') {
      await dispatch(handleButton(action, action.actionId));
      await dispatch(waitUntilIdle());
      return;
    }
    const destination = getDestination(action);
    if (destination) {
      dispatch(destinationRequested(destination));
    }
  };

/** Completes the deferred actions, once a parent is active and has confirmed them. */
export const completeDeferredActions =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    for (const action of getState().device.deferredActions) {
      const result = await dispatch(performAction(action));
      const canRetry = !result.isOk && ['notPermitted', 'storageFailed'].includes(result.failure);
      if (!canRetry) {
        await dispatch(saveDeferredActions(actions => omitAction(actions, action)));
      }
    }
  };

/** For parents only: a deferred Take may be the only record that a dose was given. */
export const discardDeferredActions = (): ChangeThunk =>
  runParentChange(commitChange(deviceUpdated({ deferredActions: [] })));
