import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectNowDateTime } from '../../features/clock/clockSlice';
import { getDoseProgress } from '../../features/doses/dayDoses';
import type { DoseLog } from '../../features/doses/doseLogSchema';
import { useAppSelector } from '../../features/store/hooks';
import { joinDetails } from '../../shared/lib/joinDetails';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SCREEN_GUTTER, SPACING } from '../../shared/theme/tokens';
import { getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { Icon } from '../../shared/ui/Icon';
import { ProgressRing } from '../../shared/ui/ProgressRing';
import { Text } from '../../shared/ui/Text';

/** Keeps the first dose on the screen at the largest text size. */
const MAX_SUMMARY_FONT_SCALE = 1.5;

/** The translucent card on the gradient header of the Medicines tab. */
export const DoseProgressCard = ({ doses }: { doses: DoseLog[] }): ReactElement => {
  const { t } = useTranslation('doses');
  const styles = useStyles();
  const formatTime = useFormatTime();
  const now = useAppSelector(selectNowDateTime);
  const { totalCount, takenCount, skippedCount, missedCount, dueCount, nextDose } = getDoseProgress(
    doses,
    now,
  );
  const isAllTaken = takenCount === totalCount;

  const getTexts = (): [title: string, detail: string] => {
    if (totalCount === 0) {
      return [t('progress.none'), t('progress.noneDetail')];
    }
    if (isAllTaken) {
      return [t('progress.allTaken'), t('progress.done')];
    }
    return [
      t('progress.taken', { takenCount, count: totalCount }),
      joinDetails(
        dueCount > 0 && t('progress.due', { count: dueCount }),
        missedCount > 0 && t('counts.missed', { count: missedCount }),
        skippedCount > 0 && t('counts.skipped', { count: skippedCount }),
        nextDose && t('progress.next', { time: formatTime(getTimePart(nextDose.scheduledAt)) }),
      ),
    ];
  };
  const [title, detail] = getTexts();

  return (
    <View accessible style={styles.card}>
      <ProgressRing progress={totalCount > 0 ? takenCount / totalCount : 0} isOnGradient>
        {isAllTaken && <Icon icon={Check} tone="onGradient" />}
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="heading" tone="onGradient" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="secondary" tone="onGradient" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
          {detail}
        </Text>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  card: {
    alignItems: 'center',
    backgroundColor: colours.gradientShade,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.lg,
    marginHorizontal: SCREEN_GUTTER,
    padding: SPACING.lg,
  },
  texts: { flex: 1, gap: 2 },
}));
