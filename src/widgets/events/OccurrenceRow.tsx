import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectToday } from '../../features/clock/clockSlice';
import { getLastDate, getOccurrenceKey, type Occurrence } from '../../features/events/occurrences';
import { formatDay } from '../../features/localisation/formatDay';
import { useAppSelector } from '../../features/store/hooks';
import { joinDetails } from '../../shared/lib/joinDetails';
import { getDatePart, getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { AgendaRow } from '../../shared/ui/AgendaRow';
import { IconTile } from '../../shared/ui/IconTile';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { CATEGORY_ICONS } from './categoryIcons';
import { useEventMembers } from './useEventMembers';

type OccurrenceRowProps = {
  occurrence: Occurrence;
  /** For a list that covers several days. */
  isDateShown?: boolean;
};

/** An agenda row that opens the Event Detail. */
export const OccurrenceRow = memo(
  ({ occurrence, isDateShown = false }: OccurrenceRowProps): ReactElement => {
    const { t } = useTranslation('events');
    const navigation = useNavigation();
    const formatTime = useFormatTime();
    const isLargeText = useIsLargeText();
    const today = useAppSelector(selectToday);
    const { title, category, start, allDay, location, status } = occurrence;
    const { members, hue } = useEventMembers(occurrence.memberIds);
    const firstDate = getDatePart(start);
    const lastDate = getLastDate(occurrence);
    const isMultiDay = lastDate > firstDate;

    return (
      <AgendaRow
        time={allDay ? t('allDay') : formatTime(getTimePart(start))}
        status={joinDetails(
          status === 'scheduled' ? t(`categories.${category}`) : t(`statuses.${status}`),
          isMultiDay
            ? t('range', { start: formatDay(firstDate, today), end: formatDay(lastDate, today) })
            : isDateShown && formatDay(firstDate, today),
        )}
        statusTone={status === 'done' ? 'success' : 'secondary'}
        title={title}
        subtitle={joinDetails(members.map(({ name }) => name).join(', '), location)}
        isDone={status !== 'scheduled'}
        trailing={!isLargeText && <IconTile icon={CATEGORY_ICONS[category]} hue={hue} />}
        onPress={() => navigation.navigate('EventDetail', getOccurrenceKey(occurrence))}
      />
    );
  },
);
