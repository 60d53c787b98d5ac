import { useAppSelector } from '../store/hooks';
import { selectMember } from './memberSelectors';

/** Returns undefined for a member who has been deleted. */
export const useMemberName = (memberId: string | null): string | undefined =>
  useAppSelector(state => selectMember(state, memberId)?.name);
