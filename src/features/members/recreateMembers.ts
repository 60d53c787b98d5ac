import { z } from 'zod';

import { toInstant } from '../../shared/time/instant';
import { createOptionalTextSchema, idSchema } from '../localisation/fieldSchemas';
import { i18n } from '../localisation/i18n';
import { ChangeError, parseInput } from '../persistence/ChangeError';
import { commitCollections } from '../persistence/commitChange';
import { type ChangeThunk, runChange } from '../persistence/runChange';
import { selectHasLostMembers, selectReferencedMemberIds } from './lostMembers';
import { MAX_MEMBER_NAME_LENGTH, memberInputSchema } from './memberSchema';
import { createPlaceholderMember } from './placeholderMember';

const recreatedMemberSchema = z.object({
  memberId: idSchema,
  /** Blank for a member whom the user cannot identify yet, who keeps a placeholder name. */
  name: createOptionalTextSchema(MAX_MEMBER_NAME_LENGTH),
  role: memberInputSchema.shape.role,
});

export const recreatedFamilySchema = z
  .object({ members: z.array(recreatedMemberSchema) })
  .refine(({ members }) => members.some(({ role }) => role === 'parent'), {
    path: ['members'],
    error: i18n.t('errors:change.lastParent'),
  });

export type RecreatedFamily = z.infer<typeof recreatedFamilySchema>;

/** Rebuilds a lost member list under the ids that the other records hold. */
export const recreateMembers = (input: RecreatedFamily): ChangeThunk =>
  runChange(async (dispatch, getState) => {
    const state = getState();
    if (!selectHasLostMembers(state)) {
      throw new ChangeError('familyExists');
    }
    const createdAt = toInstant(state.clock.instantMs);
    const members = parseInput(recreatedFamilySchema, input).members.map(
      ({ memberId, name, role }, index) => {
        const placeholder = createPlaceholderMember(memberId, index, createdAt);
        return { ...placeholder, name: name ?? placeholder.name, role };
      },
    );
    if (!selectReferencedMemberIds(state).every(id => members.some(member => member.id === id))) {
      throw new ChangeError('invalidInput');
    }
    const activeMemberId = members.find(({ role }) => role === 'parent')?.id ?? null;
    const settings = { ...state.settings, activeMemberId, filterMemberIds: [] };
    const device = {
      ...state.device,
      // The PINs were lost with the members.
      shouldOfferPins: true,
      pinAttemptsByMemberId: {},
      recoveredKeys: state.device.recoveredKeys.filter(key => key !== 'members'),
    };
    await dispatch(commitCollections({ members, settings, device }));
  });
