import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { isInAllDayRow } from '../../features/calendar/allDayLayout';
import { selectShownOccurrences } from '../../features/calendar/calendarSelectors';
import { getOccurrenceId, type Occurrence } from '../../features/events/occurrences';
import { useAppSelector } from '../../features/store/hooks';
import { RADIUS, SIZES, SPACING } from '../../shared/theme/tokens';
import type { LocalDate } from '../../shared/time/localDate';
import { useEventMembers } from '../events/useEventMembers';
import { AvatarStack } from './AvatarStack';
import { EventIcon, EventSurface, EventTitle } from './EventSurface';

/** Half of a third row shows that the list scrolls. */
const MAX_HEIGHT = 2.5 * (SIZES.touchTarget + SPACING.xs);
const AVATARS_WIDTH = 72;

const AllDayRow = ({ occurrence }: { occurrence: Occurrence }) => {
  const { members, hue } = useEventMembers(occurrence.memberIds);
  return (
    <EventSurface occurrence={occurrence} style={styles.row}>
      <EventIcon occurrence={occurrence} tone={hue} size={SIZES.smallIcon} />
      <EventTitle status={occurrence.status} variant="label">
        {occurrence.title}
      </EventTitle>
      <AvatarStack members={members} availableWidth={AVATARS_WIDTH} />
    </EventSurface>
  );
};

/** The all-day and multi-day events of one date. */
export const DayHeaderPage = memo(({ date }: { date: LocalDate }) => {
  const occurrences = useAppSelector(state => selectShownOccurrences(state, date, date));
  const allDayOccurrences = occurrences.filter(isInAllDayRow);
  return allDayOccurrences.length === 0 ? null : (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={styles.rows}
    >
      {allDayOccurrences.map(occurrence => (
        <AllDayRow key={getOccurrenceId(occurrence)} occurrence={occurrence} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  list: { maxHeight: MAX_HEIGHT },
  rows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.cell,
    flexDirection: 'row',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
  },
});
