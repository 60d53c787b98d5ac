import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import { ScalePressable } from '../../shared/ui/ScalePressable';
import { Text } from '../../shared/ui/Text';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';

type ProfileShortcutsProps = { memberId: string };

export const ProfileShortcuts = ({ memberId }: ProfileShortcutsProps): ReactElement => {
  const { t } = useTranslation('family');
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const shortcuts = [
    {
      label: t('profile.shortcuts.event'),
      icon: CalendarPlus,
      onPress: () => navigation.navigate('EventEditor', { mode: 'create', memberId }),
    },
    {
      label: t('profile.shortcuts.medicine'),
      icon: Pill,
      onPress: () => navigation.navigate('MedicineEditor', { mode: 'create', memberId }),
    },
    {
      label: t('profile.shortcuts.report'),
      icon: FileText,
      onPress: () => navigation.navigate('Report', { memberId }),
    },
  ];

  return (
    <View style={[styles.shortcuts, !isLargeText && styles.row]}>
      {shortcuts.map(({ label, icon, onPress }) => (
        <ScalePressable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.shortcut, isLargeText ? styles.wide : styles.narrow]}
        >
          <Icon icon={icon} tone="accent" />
          <Text variant="captionStrong" isCentred={!isLargeText}>
            {label}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  shortcuts: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  shortcut: {
    alignItems: 'center',
    backgroundColor: colours.surface,
    borderRadius: RADIUS.control,
    paddingVertical: SPACING.md,
  },
  narrow: { flex: 1, gap: 6, paddingHorizontal: SPACING.xs },
  wide: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
