import { minutesInHour } from 'date-fns/constants';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectGridDays } from '../../features/calendar/calendarSelectors';
import type { GridBlock } from '../../features/calendar/gridLayout';
import { selectToday } from '../../features/clock/clockSlice';
import { useAppSelector } from '../../features/store/hooks';
import { SPACING } from '../../shared/theme/tokens';
import type { DateRange, LocalDate } from '../../shared/time/localDate';
import { getDatePart, type LocalDateTime } from '../../shared/time/localDateTime';
import { CurrentTimeLine } from './CurrentTimeLine';
import { DoseBlock } from './DoseBlock';
import { EmptyHours } from './EmptyHours';
import { EventBlock } from './EventBlock';
import { GRID_END_PADDING, HOURS_PER_DAY, useGridMetrics } from './gridMetrics';

type GridPageProps = DateRange & {
  /** Absent for a member who cannot add events. */
  onHourPress?: (start: LocalDateTime) => void;
};

const BLOCK_GAP = 2;

/** The blocks of one week, or of one day when `from` equals `to`. */
export const GridPage = memo(({ from, to, onHourPress }: GridPageProps) => {
  const today = useAppSelector(selectToday);
  const days = useAppSelector(state => selectGridDays(state, from, to));
  const isDayView = from === to;
  const { hourHeight, daysWidth, textScale } = useGridMetrics(isDayView ? 'day' : 'week');
  const inset = isDayView ? SPACING.sm : 0;
  const blocksWidth = daysWidth / days.length - 2 * inset;

  const renderBlock = (block: GridBlock, date: LocalDate) => {
    const frame = {
      top: (block.start / minutesInHour) * hourHeight + BLOCK_GAP / 2,
      height: ((block.end - block.start) / minutesInHour) * hourHeight - BLOCK_GAP,
      left: inset + block.left * blocksWidth,
      width: block.width * blocksWidth - BLOCK_GAP,
    };
    return (
      <View key={block.id} style={[styles.block, frame]}>
        {'doses' in block ? (
          <DoseBlock doses={block.doses} width={frame.width} textScale={textScale} />
        ) : (
          <EventBlock
            occurrence={block.occurrence}
            width={frame.width}
            height={frame.height}
            textScale={textScale}
            isContinuation={getDatePart(block.occurrence.start) < date}
          />
        )}
      </View>
    );
  };

  return (
    <View style={[styles.page, { height: HOURS_PER_DAY * hourHeight }]}>
      {days.map(({ date, blocks }) => (
        <View key={date} style={styles.day}>
          {onHourPress && <EmptyHours date={date} hourHeight={hourHeight} onPress={onHourPress} />}
          {date === today && <CurrentTimeLine hourHeight={hourHeight} />}
          {blocks.map(block => renderBlock(block, date))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flexDirection: 'row', paddingRight: GRID_END_PADDING },
  day: { flex: 1 },
  block: { pointerEvents: 'box-none', position: 'absolute' },
});
