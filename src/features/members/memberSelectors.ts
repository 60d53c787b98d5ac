import type { RootState } from '../../app/store';
import { findById } from '../../shared/lib/records';
import type { Member } from './memberSchema';
import { canLogDoses, canManageFamily } from './permissions';

/** When `activeMemberId` is not among `members`, prefers a member whom no PIN protects. */
export const findActiveMember = (
  members: Member[],
  activeMemberId: string | null,
): Member | undefined =>
  findById(members, activeMemberId) ??
  members.find(({ role, pinHash }) => role === 'child' || pinHash === null) ??
  members[0];

export const selectMembers = (state: RootState): Member[] => state.members;

export const selectMember = (state: RootState, memberId: string | null): Member | undefined =>
  findById(state.members, memberId);

export const selectActiveMember = (state: RootState): Member | undefined =>
  findActiveMember(state.members, state.settings.activeMemberId);

export const selectCanManageFamily = (state: RootState): boolean =>
  canManageFamily(selectActiveMember(state));

export const selectCanLogDoses = (state: RootState, medicine: { memberId: string }): boolean =>
  canLogDoses(selectActiveMember(state), medicine);

export const selectIsLastParent = (state: RootState, memberId: string): boolean =>
  state.members.every(({ id, role }) => (role === 'parent') === (id === memberId));
