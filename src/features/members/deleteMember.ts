import type { RootState } from '../../app/store';
import { omitByIds } from '../../shared/lib/records';
import { loadDoseMonths } from '../doses/loadDoseMonths';
import { isOpenPickupOf } from '../medicines/pickups';
import { ChangeError, requireRecord } from '../persistence/ChangeError';
import { commitChange } from '../persistence/commitChange';
import { type ChangeThunk, runParentChange } from '../persistence/runChange';
import { memberDeleted, type MemberDeletion } from './memberActions';
import { findActiveMember, selectIsLastParent, selectMember } from './memberSelectors';

export const planMemberDeletion = (
  { medicines, events }: Pick<RootState, 'medicines' | 'events'>,
  memberId: string,
): MemberDeletion => {
  const medicineIds = medicines
    .filter(medicine => medicine.memberId === memberId)
    .map(({ id }) => id);
  const eventIds = events
    .filter(
      event => event.memberIds.every(id => id === memberId) || isOpenPickupOf(event, medicineIds),
    )
    .map(({ id }) => id);
  return { memberId, medicineIds, eventIds };
};

export const deleteMember = (memberId: string): ChangeThunk =>
  runParentChange(async (dispatch, getState) => {
    requireRecord(selectMember(getState(), memberId));
    if (selectIsLastParent(getState(), memberId)) {
      throw new ChangeError('lastParent');
    }
    await dispatch(loadDoseMonths());
    const state = getState();
    const remainingMembers = omitByIds(state.members, [memberId]);
    const activeMemberId =
      findActiveMember(remainingMembers, state.settings.activeMemberId)?.id ?? null;
    const deletion = planMemberDeletion(state, memberId);
    await dispatch(commitChange(memberDeleted({ ...deletion, activeMemberId })));
  });
