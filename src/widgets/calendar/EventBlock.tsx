import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Occurrence } from '../../features/events/occurrences';
import { joinDetails } from '../../shared/lib/joinDetails';
import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';
import { useEventMembers } from '../events/useEventMembers';
import { AvatarStack } from './AvatarStack';
import { EventIcon, EventSurface, EventTitle } from './EventSurface';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';
import { useTimeRangeText } from './useTimeRangeText';

type EventBlockProps = {
  occurrence: Occurrence;
  width: number;
  height: number;
  textScale: number;
  /** The event began the day before. Its text goes at the end, as midnight is rarely in view. */
  isContinuation: boolean;
};

const COMPACT_PADDING = 3;
const MIN_TITLE_WIDTH = 30;
const MIN_ICON_WIDTH = 16;
/** Narrower blocks of Day view look like those of Week view. */
const MIN_DETAILED_WIDTH = 110;
/** The width of a detailed block that avatars may not take from its icon and text. */
const RESERVED_WIDTH = 124;
const MIN_LOCATION_WIDTH = 220;
const MIN_TWO_LINE_TITLE_HEIGHT = 76;

/** Each word is its own text, so that a narrow block cuts a long word instead of splitting it. */
const CompactBlock = ({
  occurrence,
  width,
  height,
  textScale,
  isContinuation,
}: EventBlockProps) => {
  const { hue } = useEventMembers(occurrence.memberIds);
  const lineHeight = TYPOGRAPHY.small.lineHeight * Math.min(textScale, MAX_GRID_FONT_SCALE);
  const lineCount = Math.max(1, Math.floor((height - 2 * COMPACT_PADDING) / lineHeight));
  const hasTitle = width >= MIN_TITLE_WIDTH;
  return (
    <EventSurface
      occurrence={occurrence}
      style={[styles.compactBlock, isContinuation && styles.compactContinuation]}
    >
      {hasTitle && (
        <View style={[styles.words, { maxHeight: lineCount * lineHeight }]}>
          {occurrence.title.split(' ').map((word, index) => (
            <EventTitle
              key={index}
              status={occurrence.status}
              variant="small"
              tone={hue}
              ellipsizeMode="clip"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            >
              {word}
            </EventTitle>
          ))}
        </View>
      )}
      {!hasTitle && width >= MIN_ICON_WIDTH && (
        <View style={styles.loneIcon}>
          <EventIcon occurrence={occurrence} tone={hue} size={12} />
        </View>
      )}
    </EventSurface>
  );
};

const DetailedBlock = ({
  occurrence,
  width,
  height,
  textScale,
  isContinuation,
}: EventBlockProps) => {
  const { members, hue } = useEventMembers(occurrence.memberIds);
  const timeRange = useTimeRangeText(occurrence);
  const isShort = height < SIZES.control * textScale;
  return (
    <EventSurface
      occurrence={occurrence}
      style={[
        styles.detailedBlock,
        isShort && styles.shortBlock,
        isContinuation && styles.detailedContinuation,
      ]}
    >
      <View style={styles.icon}>
        <EventIcon occurrence={occurrence} tone={hue} size={SIZES.smallIcon} />
      </View>
      <View style={styles.texts}>
        <EventTitle
          status={occurrence.status}
          variant="label"
          numberOfLines={height >= MIN_TWO_LINE_TITLE_HEIGHT * textScale ? 2 : 1}
        >
          {occurrence.title}
        </EventTitle>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {joinDetails(timeRange, width >= MIN_LOCATION_WIDTH * textScale && occurrence.location)}
        </Text>
      </View>
      <AvatarStack
        members={members}
        availableWidth={Math.min(width - RESERVED_WIDTH * textScale, width / 3)}
      />
    </EventSurface>
  );
};

/** Fills its parent, and shows as much of the event as `width` and `height` allow. */
export const EventBlock = (props: EventBlockProps): ReactElement =>
  props.width >= MIN_DETAILED_WIDTH ? <DetailedBlock {...props} /> : <CompactBlock {...props} />;

const styles = StyleSheet.create({
  compactBlock: {
    borderRadius: SPACING.sm,
    flex: 1,
    paddingLeft: COMPACT_PADDING,
    paddingVertical: COMPACT_PADDING,
  },
  compactContinuation: { justifyContent: 'flex-end' },
  words: { columnGap: 3, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  loneIcon: { alignItems: 'center', paddingRight: COMPACT_PADDING, paddingTop: 2 },
  detailedBlock: {
    alignItems: 'flex-start',
    borderRadius: RADIUS.cell,
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 10,
  },
  shortBlock: { paddingVertical: 5 },
  detailedContinuation: { flexWrap: 'wrap', alignContent: 'flex-end' },
  icon: { paddingTop: 2 },
  texts: { flex: 1 },
});
