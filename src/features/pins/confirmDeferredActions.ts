import type { DeferredAction } from '../device/deviceSchema';
import { i18n } from '../localisation/i18n';
import { selectActiveMember } from '../members/memberSelectors';
import { completeDeferredActions } from '../notifications/handleNotificationAction';
import type { ChangeThunk } from '../persistence/runChange';
import { showToast } from '../toasts/showToast';
import { switchMember, type Verification } from './pinThunks';

/** Book pickup opens a form, which the parent must stay active to fill in. */
export const shouldParentStayActive = (actions: DeferredAction[]): boolean =>
  actions.some(({ actionId }) => actionId === 'bookPickup');

/**
 * Completes the deferred actions as the parent, and then makes the previous member active again.
 * If the parent stays active instead, a toast says so.
 */
export const confirmDeferredActions =
  (parentId: string, pin?: string): ChangeThunk<Verification> =>
  async (dispatch, getState) => {
    const previousMember = selectActiveMember(getState());
    const shouldSwitchBack = !shouldParentStayActive(getState().device.deferredActions);
    const result = await dispatch(switchMember(parentId, pin));
    if (!result.isOk || result.value !== 'accepted') {
      return result;
    }

    await dispatch(completeDeferredActions());
    if (shouldSwitchBack && previousMember?.role === 'child') {
      await dispatch(switchMember(previousMember.id));
    }
    const activeMember = selectActiveMember(getState());
    if (activeMember?.id !== previousMember?.id) {
      dispatch(showToast(i18n.t('family:deferred.switched', { name: activeMember?.name })));
    }
    return result;
  };
