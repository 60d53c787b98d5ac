import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Streaks } from '../../features/doses/adherence';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../shared/theme/tokens';
import type { Tone } from '../../shared/theme/tones';
import { useTheme } from '../../shared/theme/useTheme';
import { Icon } from '../../shared/ui/Icon';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Text } from '../../shared/ui/Text';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';

type AdherenceStatsProps = {
  /** A figure is undefined until the history that it needs is loaded. */
  streaks: Streaks | undefined;
  percent: number | null | undefined;
  isLoading: boolean;
};

type StatProps = {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  value?: string;
  isLoading: boolean;
};

const Stat = ({ icon, tone, label, value, isLoading }: StatProps): ReactElement => {
  const { t } = useTranslation(['doses', 'common']);
  const styles = useStyles();
  const { colours } = useTheme();
  const isValueLoading = value === undefined && isLoading;
  const text = value ?? t('noValue');
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabels(label, isValueLoading ? t('common:loading') : text)}
      style={styles.stat}
    >
      <View style={styles.value}>
        <Icon icon={icon} tone={tone} size={18} />
        {isValueLoading ? (
          <ActivityIndicator aria-hidden color={colours.iconDecorative} />
        ) : (
          <Text variant="title" style={styles.figure}>
            {text}
          </Text>
        )}
      </View>
      <Text variant="secondary" tone="secondary">
        {label}
      </Text>
    </View>
  );
};

export const AdherenceStats = ({
  streaks,
  percent,
  isLoading,
}: AdherenceStatsProps): ReactElement => {
  const { t } = useTranslation('doses');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const percentText = typeof percent === 'number' ? t('percent', { percent }) : undefined;
  return (
    <View style={[styles.stats, !isLargeText && styles.row]}>
      <Stat
        icon={Flame}
        tone="orange"
        label={t('stats.streak')}
        value={streaks?.current.toString()}
        isLoading={isLoading}
      />
      <Stat
        icon={Trophy}
        tone="gold"
        label={t('stats.bestStreak')}
        value={streaks?.best.toString()}
        isLoading={isLoading}
      />
      <Stat
        icon={ChartColumn}
        tone="blue"
        label={t('stats.adherence')}
        value={percentText}
        isLoading={isLoading && percent === undefined}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  stats: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  stat: {
    backgroundColor: colours.surface,
    borderRadius: RADIUS.control,
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    paddingVertical: 10,
  },
  value: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    minHeight: TYPOGRAPHY.title.lineHeight,
  },
  figure: { fontSize: 22 },
}));
