import type { RootState } from '../../app/store';
import type { PinAttempts } from '../device/deviceSchema';
import type { Member } from '../members/memberSchema';
import { selectActiveMember, selectCanManageFamily } from '../members/memberSelectors';
import { NO_PIN_ATTEMPTS } from './pinLockout';

export const selectPinAttempts = (state: RootState, memberId: string): PinAttempts =>
  state.device.pinAttemptsByMemberId[memberId] ?? NO_PIN_ATTEMPTS;

/** Whether switching to `member` asks for their PIN. */
export const isPinRequired = (member: Member, activeMember: Member | undefined): boolean =>
  member.role === 'parent' && member.pinHash !== null && member.id !== activeMember?.id;

export const selectIsPinRequired = (state: RootState, member: Member): boolean =>
  isPinRequired(member, selectActiveMember(state));

export const selectShouldOfferPins = (state: RootState): boolean =>
  state.device.shouldOfferPins && selectCanManageFamily(state);
