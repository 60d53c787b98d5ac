import type { Member } from '../../features/members/memberSchema';
import { selectMembers } from '../../features/members/memberSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { findById } from '../../shared/lib/records';
import { getHue, type Hue } from '../../shared/theme/memberColours';

/** Returns the members of an event, and the hue of the first, which colours the event. */
export const useEventMembers = (memberIds: string[]): { members: Member[]; hue: Hue } => {
  const family = useAppSelector(selectMembers);
  const members = memberIds.flatMap(id => findById(family, id) ?? []);
  return { members, hue: getHue(members[0]?.colour ?? '') };
};
