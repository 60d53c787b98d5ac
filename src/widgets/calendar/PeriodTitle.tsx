import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Period, shiftPeriod } from '../../features/calendar/periods';
import { formatPeriodTitle } from '../../features/calendar/periodTitle';
import { selectToday } from '../../features/clock/clockSlice';
import { useAppSelector } from '../../features/store/hooks';
import { SIZES, SPACING } from '../../shared/theme/tokens';
import {
  getMonth,
  getMonthRange,
  type LocalDate,
  type LocalMonth,
} from '../../shared/time/localDate';
import { Icon } from '../../shared/ui/Icon';
import { ScalePressable } from '../../shared/ui/ScalePressable';
import { Text } from '../../shared/ui/Text';
import { useIsNarrowWindow } from '../../shared/ui/useIsNarrowWindow';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';
import { MonthSheet } from './MonthSheet';

type PeriodTitleProps = {
  period: Period;
  onPeriodChange: (period: Period) => void;
  onDateChange: (date: LocalDate) => void;
};

/** Opens the month chooser. Its accessibility actions are the equivalent of the swipes. */
export const PeriodTitle = ({
  period,
  onPeriodChange,
  onDateChange,
}: PeriodTitleProps): ReactElement => {
  const { t } = useTranslation('calendar');
  const today = useAppSelector(selectToday);
  const isNarrow = useIsNarrowWindow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = formatPeriodTitle(period, today);

  const showMonth = (month: LocalMonth): void => {
    onDateChange(month === getMonth(today) ? today : getMonthRange(month).from);
    setIsSheetOpen(false);
  };

  return (
    <>
      <ScalePressable
        aria-label={t('title.label', { title })}
        accessibilityActions={[
          { name: 'previous', label: t(`previous.${period.view}`) },
          { name: 'next', label: t(`next.${period.view}`) },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onPeriodChange(shiftPeriod(period, nativeEvent.actionName === 'next' ? 1 : -1))
        }
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Text
          variant={isNarrow ? 'heading' : 'title'}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Icon icon={ChevronDown} tone="secondary" size={20} />
      </ScalePressable>
      <MonthSheet
        isOpen={isSheetOpen}
        selectedMonth={getMonth(period.to)}
        onSelect={showMonth}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
  },
});
