import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DayCounts, getHeatmapLevel, type HeatmapLevel } from '../../features/doses/adherence';
import { describeCounts } from '../../features/doses/describeCounts';
import { formatDay } from '../../features/localisation/formatDay';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/useTheme';
import {
  addDaysToDate,
  type DateRange,
  listDates,
  type LocalDate,
} from '../../shared/time/localDate';
import { Card } from '../../shared/ui/Card';
import { IconButton } from '../../shared/ui/IconButton';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Text } from '../../shared/ui/Text';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { getLevelColour, HeatmapGrid } from './HeatmapGrid';

type HeatmapCardProps = {
  days: DayCounts[];
  /** From the first day of a week to today. */
  range: DateRange;
};

const Swatch = ({ level }: { level: HeatmapLevel }): ReactElement => {
  const styles = useStyles();
  return <View style={[styles.swatch, { backgroundColor: getLevelColour(useTheme(), level) }]} />;
};

const Legend = (): ReactElement => {
  const { t } = useTranslation('doses');
  const styles = useStyles();
  const renderLabel = (label: string): ReactElement => (
    <Text variant="small" tone="secondary">
      {label}
    </Text>
  );
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.legendItem}>
        <Swatch level="unscheduled" />
        {renderLabel(t('heatmap.noDoses'))}
      </View>
      <View style={styles.legendItem}>
        {renderLabel(t('heatmap.none'))}
        {([0, 1, 2, 3, 4] as const).map(level => (
          <Swatch key={level} level={level} />
        ))}
        {renderLabel(t('heatmap.all'))}
      </View>
    </View>
  );
};

/** The heatmap, and the selected day in words. The arrows reach each day without a precise tap. */
export const HeatmapCard = ({ days, range }: HeatmapCardProps): ReactElement => {
  const { t } = useTranslation('doses');
  const styles = useStyles();
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const today = range.to;
  const selectedDate = chosenDate ?? today;

  const daysByDate = new Map(days.map(day => [day.date, day]));
  const cells = listDates(range).map(date => ({
    date,
    level: getHeatmapLevel(daysByDate.get(date), today),
  }));
  const countCells = (...levels: HeatmapLevel[]): number =>
    cells.filter(({ level }) => levels.includes(level)).length;
  const selectedDay = daysByDate.get(selectedDate);
  const dayText = formatDay(selectedDate, today);
  const countsText = selectedDay
    ? describeCounts(selectedDay, ['taken', 'skipped', 'missed', 'pending'])
    : t('heatmap.noDoses');
  useAnnouncement(chosenDate && joinLabels(dayText, countsText));

  return (
    <Card>
      <Text variant="rowTitle" isHeader>
        {t('heatmap.title')}
      </Text>
      <HeatmapGrid
        cells={cells}
        selectedDate={selectedDate}
        onSelect={setChosenDate}
        label={t('heatmap.label', {
          allCount: countCells(4),
          someCount: countCells(1, 2, 3),
          noneCount: countCells(0),
        })}
      />
      <Legend />
      <View style={styles.day}>
        <IconButton
          icon={ChevronLeft}
          label={t('heatmap.previousDay')}
          variant="plain"
          isDisabled={selectedDate <= range.from}
          onPress={() => setChosenDate(addDaysToDate(selectedDate, -1))}
        />
        <View accessible aria-live="polite" style={styles.dayTexts} testID="heatmap.selectedDay">
          <Text variant="bodyStrong" isCentred>
            {dayText}
          </Text>
          <Text variant="secondary" tone="secondary" isCentred>
            {countsText}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('heatmap.nextDay')}
          variant="plain"
          isDisabled={selectedDate >= today}
          onPress={() => setChosenDate(addDaysToDate(selectedDate, 1))}
        />
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    justifyContent: 'space-between',
  },
  legendItem: { alignItems: 'center', flexDirection: 'row', gap: 3 },
  swatch: { borderRadius: 4, height: 11, width: 14 },
  day: {
    alignItems: 'center',
    backgroundColor: colours.background,
    borderRadius: RADIUS.tile,
    flexDirection: 'row',
  },
  dayTexts: { flex: 1, paddingVertical: SPACING.sm },
}));
