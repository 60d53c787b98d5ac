import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isInAllDayRow } from '../../features/calendar/allDayLayout';
import { selectShownOccurrences } from '../../features/calendar/calendarSelectors';
import { getOccurrenceId, type Occurrence } from '../../features/events/occurrences';
import { useAppSelector } from '../../features/store/hooks';
import { RADIUS, SIZES, SPACING } from '../../shared/theme/tokens';
import { formatDate } from '../../shared/time/format';
import type { LocalDate } from '../../shared/time/localDate';
import { Chip } from '../../shared/ui/Chip';
import { Sheet } from '../../shared/ui/Sheet';
import { OccurrenceRow } from '../events/OccurrenceRow';
import { useEventMembers } from '../events/useEventMembers';
import { AvatarStack } from './AvatarStack';
import { EventIcon, EventSurface, EventTitle } from './EventSurface';
import { useIsHeaderCompact } from './useIsHeaderCompact';

const AVATARS_WIDTH = 72;

const AllDayRow = ({ occurrence }: { occurrence: Occurrence }) => {
  const { members, hue } = useEventMembers(occurrence.memberIds);
  return (
    <EventSurface occurrence={occurrence} style={styles.event}>
      <EventIcon occurrence={occurrence} tone={hue} size={SIZES.smallIcon} />
      <View style={styles.title}>
        <EventTitle status={occurrence.status} variant="label">
          {occurrence.title}
        </EventTitle>
      </View>
      <AvatarStack members={members} availableWidth={AVATARS_WIDTH} />
    </EventSurface>
  );
};

/** The first all-day and multi-day events of one date. A count opens all of them in a sheet. */
export const DayHeaderPage = memo(({ date }: { date: LocalDate }) => {
  const { t } = useTranslation(['calendar', 'events']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const occurrences = useAppSelector(state => selectShownOccurrences(state, date, date)).filter(
    isInAllDayRow,
  );
  const visibleOccurrences = occurrences.slice(0, useIsHeaderCompact() ? 1 : 2);
  const hiddenCount = occurrences.length - visibleOccurrences.length;

  return (
    <>
      {visibleOccurrences.map(occurrence => (
        <View key={getOccurrenceId(occurrence)} style={styles.row}>
          <AllDayRow occurrence={occurrence} />
          {hiddenCount > 0 && occurrence === visibleOccurrences.at(-1) && (
            <Chip
              variant="accent"
              label={t('hiddenCount', { count: hiddenCount })}
              aria-label={t('hiddenEvents', {
                count: hiddenCount,
                date: formatDate(date, 'short'),
              })}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </View>
      ))}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('events:allDay')}
        subtitle={formatDate(date, 'full')}
      >
        <View>
          {occurrences.map(occurrence => (
            <OccurrenceRow key={getOccurrenceId(occurrence)} occurrence={occurrence} />
          ))}
        </View>
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  event: {
    alignItems: 'center',
    borderRadius: RADIUS.cell,
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1 },
});
