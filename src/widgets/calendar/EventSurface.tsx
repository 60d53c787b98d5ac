import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getLastDate, getOccurrenceKey, type Occurrence } from '../../features/events/occurrences';
import { useTheme } from '../../shared/theme/useTheme';
import { formatDate } from '../../shared/time/format';
import { getDatePart } from '../../shared/time/localDateTime';
import { Icon } from '../../shared/ui/Icon';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Text } from '../../shared/ui/Text';
import { CATEGORY_ICONS } from '../events/categoryIcons';
import { useEventMembers } from '../events/useEventMembers';
import { useTimeRangeText } from './useTimeRangeText';

type EventSurfaceProps = {
  occurrence: Occurrence;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

type EventTitleProps = ComponentProps<typeof Text> & { status: Occurrence['status'] };

type EventIconProps = Omit<ComponentProps<typeof Icon>, 'icon'> & { occurrence: Occurrence };

/** The tinted button behind every block and bar. It names the event in full, and opens it. */
export const EventSurface = ({ occurrence, style, children }: EventSurfaceProps): ReactElement => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { colours, hues } = useTheme();
  const { members, hue } = useEventMembers(occurrence.memberIds);
  const timeRange = useTimeRangeText(occurrence);
  const { title, category, start, status } = occurrence;
  const firstDate = formatDate(getDatePart(start), 'short');
  const lastDate = formatDate(getLastDate(occurrence), 'short');
  const paint =
    status === 'cancelled'
      ? [styles.outline, { backgroundColor: colours.surface, borderColor: hues[hue].fill }]
      : { backgroundColor: hues[hue].tint };
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(
        title,
        firstDate === lastDate ? firstDate : t('range', { start: firstDate, end: lastDate }),
        timeRange,
        status === 'scheduled' ? t(`categories.${category}`) : t(`statuses.${status}`),
        ...members.map(({ name }) => name),
      )}
      onPress={() => navigation.navigate('EventDetail', getOccurrenceKey(occurrence))}
      style={({ pressed }) => [styles.surface, paint, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
};

/** One line, struck through for an event that is done or cancelled. */
export const EventTitle = ({ status, tone, ...textProps }: EventTitleProps): ReactElement => (
  <Text
    numberOfLines={1}
    tone={status === 'scheduled' ? tone : 'secondary'}
    style={status !== 'scheduled' && styles.struckThrough}
    {...textProps}
  />
);

export const EventIcon = ({ occurrence, ...iconProps }: EventIconProps): ReactElement => (
  <Icon
    icon={occurrence.status === 'done' ? Check : CATEGORY_ICONS[occurrence.category]}
    {...iconProps}
  />
);

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  outline: { borderStyle: 'dashed', borderWidth: 1 },
  pressed: { opacity: 0.7 },
  struckThrough: { textDecorationLine: 'line-through' },
});
