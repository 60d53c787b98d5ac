import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../features/members/memberSchema';
import { selectActiveMember, selectMembers } from '../../features/members/memberSelectors';
import { isPinRequired } from '../../features/pins/pinSelectors';
import { switchMember } from '../../features/pins/pinThunks';
import { useAppSelector } from '../../features/store/hooks';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../shared/theme/tokens';
import { Avatar } from '../../shared/ui/Avatar';
import { Icon } from '../../shared/ui/Icon';
import { ScalePressable } from '../../shared/ui/ScalePressable';
import { Sheet } from '../../shared/ui/Sheet';
import { Text } from '../../shared/ui/Text';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { useIsNarrowWindow } from '../../shared/ui/useIsNarrowWindow';
import { useMemberUnlock } from '../pins/useMemberUnlock';
import { MemberRow } from './MemberRow';

type MemberSwitcherProps = { isOnGradient?: boolean };

type SwitcherRowProps = { member: Member; activeMember: Member; onPress: () => void };

const MAX_NAME_WIDTH = 72;

const SwitcherRow = ({ member, activeMember, onPress }: SwitcherRowProps): ReactElement => {
  const { t } = useTranslation('family');
  const role = t(`roles.${member.role}`);
  const rowProps = { member, onPress };
  if (member.id === activeMember.id) {
    const check = <Icon icon={CircleCheck} tone="accent" />;
    return (
      <MemberRow {...rowProps} description={t('switcher.current', { role })} trailing={check} />
    );
  }
  if (isPinRequired(member, activeMember)) {
    const lock = <Icon icon={LockKeyhole} tone="secondary" size={20} />;
    return (
      <MemberRow {...rowProps} description={t('switcher.needsPin', { role })} trailing={lock} />
    );
  }
  return <MemberRow {...rowProps} description={role} trailing={null} />;
};

export const MemberSwitcher = ({
  isOnGradient = false,
}: MemberSwitcherProps): ReactElement | null => {
  const { t } = useTranslation('family');
  const styles = useStyles();
  const members = useAppSelector(selectMembers);
  const activeMember = useAppSelector(selectActiveMember);
  const isLargeText = useIsLargeText();
  const isNameShown = !useIsNarrowWindow() && !isLargeText;
  const [isOpen, setIsOpen] = useState(false);
  const { unlockOverlay, unlockMember } = useMemberUnlock(switchMember);

  if (!activeMember) {
    return null;
  }

  const tone = isOnGradient ? 'onGradient' : 'primary';
  return (
    <>
      <ScalePressable
        aria-label={t('switcher.button', { name: activeMember.name })}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, isOnGradient && styles.onGradient]}
      >
        <Avatar name={activeMember.name} colour={activeMember.colour} size={32} />
        {isNameShown && (
          <Text variant="label" tone={tone} numberOfLines={1} style={styles.name}>
            {activeMember.name}
          </Text>
        )}
        <Icon icon={ChevronDown} tone={tone} size={18} />
      </ScalePressable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('switcher.title')}
        subtitle={t('switcher.subtitle')}
      >
        <View>
          {members.map(member => (
            <SwitcherRow
              key={member.id}
              member={member}
              activeMember={activeMember}
              onPress={() => {
                setIsOpen(false);
                unlockMember(member);
              }}
            />
          ))}
        </View>
      </Sheet>
      {unlockOverlay}
    </>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  pill: {
    alignItems: 'center',
    backgroundColor: colours.inputBackground,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingLeft: 6,
    paddingRight: SPACING.md,
  },
  onGradient: { backgroundColor: colours.gradientShade },
  name: { maxWidth: MAX_NAME_WIDTH },
}));
