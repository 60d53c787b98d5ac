import type { AppThunk, RootState } from '../../app/store';
import { createId } from '../../shared/lib/records';
import { toInstant } from '../../shared/time/instant';
import { ChangeError, parseInput, requireRecord } from '../persistence/ChangeError';
import { commitChange, commitCollections } from '../persistence/commitChange';
import { type ChangeThunk, runChange, runParentChange } from '../persistence/runChange';
import { hashCredentials, type PinCredentials } from '../pins/pinCredentials';
import { memberAdded } from './memberActions';
import { createMemberInputSchema, type Member, type MemberInput } from './memberSchema';
import { selectIsLastParent, selectMember } from './memberSelectors';
import { memberSaved } from './membersSlice';

const parseMemberInput = (state: RootState, input: MemberInput): MemberInput =>
  parseInput(createMemberInputSchema(state.clock.date), input);

const buildMember =
  (input: MemberInput, credentials: PinCredentials | null): AppThunk<Promise<Member>> =>
  async (_dispatch, getState, { pinHasher }) => ({
    id: createId(),
    ...parseMemberInput(getState(), input),
    ...(await hashCredentials(input.role === 'parent' ? credentials : null, pinHasher)),
    createdAt: toInstant(getState().clock.instantMs),
  });

/** Starts the family, with its first parent as the active member. */
export const createFirstParent = (
  input: Pick<MemberInput, 'colour' | 'name'>,
  credentials: PinCredentials | null = null,
): ChangeThunk =>
  runChange(async (dispatch, getState) => {
    if (getState().members.length > 0) {
      throw new ChangeError('familyExists');
    }
    const parent = await dispatch(
      buildMember({ ...input, role: 'parent', birthYear: null }, credentials),
    );
    const settings = { ...getState().settings, activeMemberId: parent.id };
    await dispatch(commitCollections({ members: [parent], settings }));
  });

export const createMember = (
  input: MemberInput,
  credentials: PinCredentials | null = null,
): ChangeThunk =>
  runParentChange(async (dispatch, getState) => {
    const member = await dispatch(buildMember(input, credentials));
    const shouldOfferPins =
      member.role === 'child' &&
      getState().members.some(({ role, pinHash }) => role === 'parent' && pinHash === null);
    await dispatch(commitChange(memberAdded({ member, shouldOfferPins })));
  });

/** `credentials` replace the PIN, null removes it and undefined keeps it. A child has none. */
export const updateMember = (
  memberId: string,
  input: MemberInput,
  credentials?: PinCredentials | null,
): ChangeThunk =>
  runParentChange(async (dispatch, getState, { pinHasher }) => {
    const member = requireRecord(selectMember(getState(), memberId));
    const fields = parseMemberInput(getState(), input);
    if (fields.role === 'child' && selectIsLastParent(getState(), memberId)) {
      throw new ChangeError('lastParent');
    }
    const newCredentials = fields.role === 'child' ? null : credentials;
    const hashes =
      newCredentials === undefined ? {} : await hashCredentials(newCredentials, pinHasher);
    await dispatch(commitChange(memberSaved({ ...member, ...fields, ...hashes })));
  });
