import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { HeatmapLevel } from '../../features/doses/adherence';
import type { Theme } from '../../shared/theme/themes';
import { SPACING } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/useTheme';
import { formatDate } from '../../shared/time/format';
import { DAYS_PER_WEEK, getMonth, type LocalDate } from '../../shared/time/localDate';
import { Text } from '../../shared/ui/Text';

type HeatmapCell = { date: LocalDate; level: HeatmapLevel };

type HeatmapGridProps = {
  /** Consecutive days from the first day of a week. Each week is a column. */
  cells: HeatmapCell[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  /** The text equivalent of the whole grid. */
  label: string;
};

const ROW_HEIGHT = 21;
const GRID_HEIGHT = DAYS_PER_WEEK * ROW_HEIGHT;
const CELL_INSET = 1.5;
const CELL_RADIUS = 6;
const WEEKDAY_LABEL_WIDTH = 30;

export const getLevelColour = ({ colours, heatmapLevels }: Theme, level: HeatmapLevel): string => {
  if (typeof level === 'number') {
    return heatmapLevels[level];
  }
  return level === 'unscheduled' ? colours.border : colours.surface;
};

const AxisLabel = ({ text }: { text: string }): ReactElement => (
  <Text variant="small" tone="secondary" maxFontSizeMultiplier={1.2}>
    {text}
  </Text>
);

export const HeatmapGrid = ({
  cells,
  selectedDate,
  onSelect,
  label,
}: HeatmapGridProps): ReactElement => {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const weekStarts = cells.filter((_cell, index) => index % DAYS_PER_WEEK === 0);
  const columnWidth = width / weekStarts.length;

  const selectTouchedCell = ({ nativeEvent }: GestureResponderEvent): void => {
    const columnIndex = Math.floor(nativeEvent.locationX / columnWidth);
    const rowIndex = Math.floor(nativeEvent.locationY / ROW_HEIGHT);
    const cell = cells[columnIndex * DAYS_PER_WEEK + rowIndex];
    if (cell && rowIndex >= 0 && rowIndex < DAYS_PER_WEEK) {
      onSelect(cell.date);
    }
  };

  const getOutlineColour = ({ date, level }: HeatmapCell): string | undefined => {
    if (date === selectedDate) {
      return theme.colours.textPrimary;
    }
    return level === 'unfinished' ? theme.colours.iconDecorative : undefined;
  };

  return (
    <View accessible role="img" aria-label={label}>
      <View style={styles.months}>
        {weekStarts.map(({ date }, index) => {
          const previousDate = weekStarts[index - 1]?.date;
          const isNewMonth = previousDate && getMonth(previousDate) !== getMonth(date);
          return (
            isNewMonth && (
              <View key={date} style={[styles.month, { left: index * columnWidth + CELL_INSET }]}>
                <AxisLabel text={formatDate(date, 'shortMonth')} />
              </View>
            )
          );
        })}
      </View>
      <View style={styles.body}>
        <View style={styles.weekdays}>
          {cells.slice(0, DAYS_PER_WEEK).map(({ date }, index) => (
            <View key={date} style={styles.weekday}>
              {index % 2 === 0 && <AxisLabel text={formatDate(date, 'shortWeekday')} />}
            </View>
          ))}
        </View>
        <View
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={selectTouchedCell}
          style={styles.grid}
          testID="heatmap.grid"
        >
          {width > 0 && (
            <Svg width={width} height={GRID_HEIGHT}>
              {cells.map((cell, index) => (
                <Rect
                  key={cell.date}
                  x={Math.floor(index / DAYS_PER_WEEK) * columnWidth + CELL_INSET}
                  y={(index % DAYS_PER_WEEK) * ROW_HEIGHT + CELL_INSET}
                  width={columnWidth - 2 * CELL_INSET}
                  height={ROW_HEIGHT - 2 * CELL_INSET}
                  rx={CELL_RADIUS}
                  fill={getLevelColour(theme, cell.level)}
                  stroke={getOutlineColour(cell)}
                  strokeWidth={CELL_INSET}
                  testID={`heatmap.${cell.date}`}
                />
              ))}
            </Svg>
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  months: { height: SPACING.lg, marginLeft: WEEKDAY_LABEL_WIDTH },
  month: { position: 'absolute' },
  body: { flexDirection: 'row' },
  weekdays: { width: WEEKDAY_LABEL_WIDTH },
  weekday: { height: ROW_HEIGHT, justifyContent: 'center' },
  // The touch location is relative to the view that is hit, which must be the grid itself.
  grid: { flex: 1, height: GRID_HEIGHT, pointerEvents: 'box-only' },
});
