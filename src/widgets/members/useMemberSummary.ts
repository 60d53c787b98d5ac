import { selectNowDateTime, selectToday } from '../../features/clock/clockSlice';
import { type DoseProgress, getDoseProgress } from '../../features/doses/dayDoses';
import { i18n } from '../../features/localisation/i18n';
import { describeMember } from '../../features/members/describeMember';
import { selectMemberTodayDoses } from '../../features/members/memberAgenda';
import type { Member } from '../../features/members/memberSchema';
import { selectActiveMember } from '../../features/members/memberSelectors';
import { useAppSelector } from '../../features/store/hooks';
import type { ThemeHue } from '../../shared/theme/themes';

type DoseBadge = { label: string; hue: ThemeHue };

type MemberSummary = { description: string; doseBadge: DoseBadge | undefined };

const t = i18n.getFixedT(null, 'family');

/** Names the most urgent fact about today's doses. */
const getDoseBadge = (progress: DoseProgress): DoseBadge | undefined => {
  const { totalCount, takenCount, skippedCount, missedCount, dueCount } = progress;
  if (totalCount === 0) {
    return undefined;
  }
  if (dueCount > 0) {
    return { label: t('card.due', { count: dueCount }), hue: 'warning' };
  }
  if (missedCount > 0) {
    return { label: t('card.missed', { count: missedCount }), hue: 'danger' };
  }
  if (takenCount === totalCount) {
    return { label: t('card.allTaken'), hue: 'success' };
  }
  return takenCount + skippedCount === 0
    ? { label: t('card.planned', { count: totalCount }), hue: 'accent' }
    : { label: t('card.someTaken', { takenCount, totalCount }), hue: 'accent' };
};

export const useMemberSummary = (member: Member): MemberSummary => {
  const now = useAppSelector(selectNowDateTime);
  const today = useAppSelector(selectToday);
  const isActive = useAppSelector(selectActiveMember)?.id === member.id;
  const doses = useAppSelector(state => selectMemberTodayDoses(state, member.id));
  return {
    description: describeMember(member, today, isActive),
    doseBadge: getDoseBadge(getDoseProgress(doses, now)),
  };
};
