import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectToday } from '../../../features/clock/clockSlice';
import { selectEvent } from '../../../features/events/eventSelectors';
import type { Occurrence } from '../../../features/events/occurrences';
import { useAppSelector } from '../../../features/store/hooks';
import { SPACING } from '../../../shared/theme/tokens';
import { getDatePart } from '../../../shared/time/localDateTime';
import { useFormatTime } from '../../../shared/time/useFormatTime';
import { Avatar } from '../../../shared/ui/Avatar';
import { Card } from '../../../shared/ui/Card';
import { Row } from '../../../shared/ui/Row';
import { Text } from '../../../shared/ui/Text';
import { formatShortMonthNote } from '../formatRecurrence';
import { formatReminderOffsets } from '../formatReminderOffsets';
import { useAllDayReminderHint } from '../useAllDayReminderHint';
import { useEventMembers } from '../useEventMembers';
import { useRecurrenceText } from '../useRecurrenceText';
import { formatEventTimes } from './formatEventTimes';

type EventFieldsProps = { occurrence: Occurrence };

const AVATAR_SIZE = 32;

export const EventFields = ({ occurrence }: EventFieldsProps): ReactElement => {
  const { t } = useTranslation('events');
  const { id, start, allDay, recurrence, location, notes, status } = occurrence;
  const today = useAppSelector(selectToday);
  const formatTime = useFormatTime();
  const { members } = useEventMembers(occurrence.memberIds);
  const seriesStart = useAppSelector(state => selectEvent(state, id)?.start ?? start);
  const seriesStartDate = getDatePart(seriesStart);
  const { formatRule } = useRecurrenceText(seriesStartDate);
  const offsets = status === 'cancelled' ? [] : occurrence.reminderOffsets;
  const reminderHint = useAllDayReminderHint(allDay && offsets.length > 0);

  return (
    <>
      <Card variant="divided">
        <Row icon={Clock} {...formatEventTimes(occurrence, today, formatTime)} />
        {recurrence && (
          <Row
            icon={Repeat}
            label={t('fields.repeat')}
            value={formatRule(recurrence)}
            description={formatShortMonthNote(recurrence, seriesStartDate)}
          />
        )}
        {location !== null && <Row icon={MapPin} label={t('fields.location')} value={location} />}
        <Row
          icon={Bell}
          label={t('reminders.label')}
          value={formatReminderOffsets(offsets)}
          description={reminderHint}
        />
      </Card>
      <Card style={styles.card}>
        <Text variant="secondary" tone="secondary">
          {t('fields.members')}
        </Text>
        <View style={styles.members}>
          {members.map(member => (
            <View key={member.id} style={styles.member}>
              <Avatar name={member.name} colour={member.colour} size={AVATAR_SIZE} />
              <Text variant="rowTitle">{member.name}</Text>
            </View>
          ))}
        </View>
      </Card>
      {notes !== null && (
        <Card style={styles.card}>
          <Text variant="secondary" tone="secondary">
            {t('fields.notes')}
          </Text>
          <Text variant="bodyLarge" selectable>
            {notes}
          </Text>
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  members: { columnGap: SPACING.lg, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  member: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, maxWidth: '100%' },
});
