import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectNowDateTime } from '../../features/clock/clockSlice';
import type { Occurrence } from '../../features/events/occurrences';
import { formatDay } from '../../features/localisation/formatDay';
import { selectNextAppointments } from '../../features/members/memberAgenda';
import type { Member } from '../../features/members/memberSchema';
import { useAppSelector } from '../../features/store/hooks';
import { joinDetails } from '../../shared/lib/joinDetails';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { getHue } from '../../shared/theme/memberColours';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import { getLater } from '../../shared/time/localDate';
import { getDatePart, getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { Avatar } from '../../shared/ui/Avatar';
import { Badge } from '../../shared/ui/Badge';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { joinLabels } from '../../shared/ui/joinLabels';
import { ScalePressable } from '../../shared/ui/ScalePressable';
import { Text } from '../../shared/ui/Text';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { CATEGORY_ICONS } from '../events/categoryIcons';
import { useMemberSummary } from './useMemberSummary';

type MemberCardProps = { member: Member };

/** A long name must not break in the middle of a word. */
const MAX_NAME_FONT_SCALE = 1.5;

/** Returns a formatter for "Physio · today 12:30". */
const useDescribeAppointment = (): ((appointment: Occurrence) => string) => {
  const { t } = useTranslation('family');
  const formatTime = useFormatTime();
  const now = useAppSelector(selectNowDateTime);
  return ({ title, start, allDay }) => {
    const day = formatDay(getDatePart(getLater(start, now)), getDatePart(now), 'inline');
    const timedText =
      start <= now ? t('card.now') : t('card.when', { day, time: formatTime(getTimePart(start)) });
    return joinDetails(title, allDay ? day : timedText);
  };
};

export const MemberCard = ({ member }: MemberCardProps): ReactElement => {
  const { t } = useTranslation('family');
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const describeAppointment = useDescribeAppointment();
  const { description, doseBadge } = useMemberSummary(member);
  const [appointment] = useAppSelector(state => selectNextAppointments(state, member.id));
  const appointmentText = appointment ? describeAppointment(appointment) : t('card.noAppointment');

  return (
    <ScalePressable
      aria-label={joinLabels(member.name, description, doseBadge?.label, appointmentText)}
      onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
    >
      <Card>
        <View style={isLargeText ? styles.column : styles.row}>
          <Avatar name={member.name} colour={member.colour} size={48} />
          <View style={styles.summary}>
            <View style={styles.names}>
              <Text variant="heading" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
                {member.name}
              </Text>
              <Text variant="secondary" tone="secondary">
                {description}
              </Text>
            </View>
            {doseBadge && <Badge {...doseBadge} />}
          </View>
        </View>
        <View style={styles.appointment}>
          <Icon
            icon={appointment ? CATEGORY_ICONS[appointment.category] : CalendarCheck}
            tone={appointment ? getHue(member.colour) : 'decorative'}
            size={18}
          />
          <Text tone={appointment ? 'primary' : 'secondary'}>{appointmentText}</Text>
        </View>
      </Card>
    </ScalePressable>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.sm },
  // The badge wraps below a long name.
  summary: {
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    justifyContent: 'space-between',
  },
  names: { maxWidth: '100%' },
  appointment: {
    alignItems: 'center',
    backgroundColor: colours.background,
    borderRadius: RADIUS.tile,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
  },
}));
