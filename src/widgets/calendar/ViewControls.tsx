import Calendar1 from 'lucide-react-native/icons/calendar-1';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarView } from '../../features/calendar/periods';
import { CALENDAR_VIEWS } from '../../features/settings/settingsSchema';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { SPACING } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';

type ViewControlsProps = {
  view: CalendarView;
  onViewChange: (view: CalendarView) => void;
  onTodayPress: () => void;
};

export const ViewControls = memo(({ view, onViewChange, onTodayPress }: ViewControlsProps) => {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('view')}
        options={CALENDAR_VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={onViewChange}
        style={styles.views}
      />
      {isLargeText ? (
        <IconButton icon={Calendar1} label={t('today')} tone="accent" onPress={onTodayPress} />
      ) : (
        <Button
          label={t('today')}
          variant="text"
          isCompact
          onPress={onTodayPress}
          style={styles.todayButton}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  views: { flex: 1 },
  todayButton: { backgroundColor: colours.inputBackground },
}));
