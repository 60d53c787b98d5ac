import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Occurrence } from '../../../features/events/occurrences';
import { SPACING } from '../../../shared/theme/tokens';
import { Badge } from '../../../shared/ui/Badge';
import { IconTile } from '../../../shared/ui/IconTile';
import { Text } from '../../../shared/ui/Text';
import { useIsLargeText } from '../../../shared/ui/useIsLargeText';
import { CATEGORY_ICONS } from '../categoryIcons';
import { useEventMembers } from '../useEventMembers';

type EventHeadingProps = { occurrence: Occurrence };

const TILE_SIZE = 64;

const STATUS_BADGES = {
  done: { hue: 'success', icon: Check },
  cancelled: { hue: 'danger', icon: Ban },
} as const;

export const EventHeading = ({ occurrence }: EventHeadingProps): ReactElement => {
  const { t } = useTranslation('events');
  const { title, category, status, memberIds } = occurrence;
  const { hue } = useEventMembers(memberIds);
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.heading, isLargeText && styles.stacked]}>
      <IconTile icon={CATEGORY_ICONS[category]} hue={hue} size={TILE_SIZE} />
      <View style={styles.texts}>
        <Text
          variant={isLargeText ? 'heading' : 'title'}
          isHeader
          style={status === 'cancelled' && styles.cancelledTitle}
        >
          {title}
        </Text>
        <View style={styles.details}>
          <Text tone="secondary">{t(`categories.${category}`)}</Text>
          {status !== 'scheduled' && (
            <Badge label={t(`statuses.${status}`)} {...STATUS_BADGES[status]} />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  stacked: { alignItems: 'flex-start', flexDirection: 'column' },
  texts: { flexShrink: 1, maxWidth: '100%' },
  cancelledTitle: { textDecorationLine: 'line-through' },
  // As tall as a badge, so that the heading keeps its height when the status changes.
  details: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: SPACING.xl,
  },
});
