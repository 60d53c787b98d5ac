import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pill from 'lucide-react-native/icons/pill';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from '../features/navigation/routes';
import { createThemedStyles } from '../shared/theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../shared/theme/tokens';
import { Icon } from '../shared/ui/Icon';
import { ScalePressable } from '../shared/ui/ScalePressable';
import { Text } from '../shared/ui/Text';

const TAB_ICONS = { Calendar: CalendarDays, Medicines: Pill, Family: Users, Settings };

/** Four labels must fit side by side on the narrowest phone. */
const MAX_LABEL_FONT_SCALE = 1.3;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'secondary';
        return (
          <ScalePressable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={TAB_ICONS[name]} tone={tone} />
            </View>
            <Text variant="small" tone={tone} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {t(`tabs.${name}`)}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colours, hues }) => ({
  bar: {
    backgroundColor: colours.surface,
    borderTopColor: colours.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
  },
  tab: { alignItems: 'center', flex: 1, gap: 2, height: SIZES.tabBar, justifyContent: 'center' },
  indicator: {
    alignItems: 'center',
    borderRadius: RADIUS.cell,
    height: 32,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 60,
  },
  selectedIndicator: { backgroundColor: hues.accent.tint },
}));
