import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AgendaItem } from '../../features/calendar/agenda';
import { isFilterActive } from '../../features/calendar/calendarFilter';
import {
  selectCalendarFilter,
  selectTomorrowOccurrences,
} from '../../features/calendar/calendarSelectors';
import { getOccurrenceId } from '../../features/events/occurrences';
import { useAppSelector } from '../../features/store/hooks';
import { joinDetails } from '../../shared/lib/joinDetails';
import { SPACING } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';
import { TitledCard } from '../../shared/ui/TitledCard';
import { DoseRow } from '../doses/DoseRow';
import { OccurrenceRow } from '../events/OccurrenceRow';
import { useAgenda } from './useAgenda';

type TodayAgendaProps = { isHiddenWhenEmpty: boolean };

const renderItem = (item: AgendaItem): ReactElement =>
  'dose' in item ? (
    <DoseRow key={item.id} dose={item.dose} shouldNameDay canAnswerEarly={false} />
  ) : (
    <OccurrenceRow key={item.id} occurrence={item.occurrence} />
  );

/** What is left of today, then what is behind, then tomorrow's events. */
export const TodayAgenda = memo(({ isHiddenWhenEmpty }: TodayAgendaProps) => {
  const { t } = useTranslation(['calendar', 'units']);
  const { remainingItems, finishedItems, remainingEventCount, remainingDoseCount } = useAgenda();
  const tomorrowOccurrences = useAppSelector(selectTomorrowOccurrences);
  const isEmpty = remainingItems.length + finishedItems.length === 0;
  const isFiltered = isFilterActive(useAppSelector(selectCalendarFilter));
  const unfilteredMessageKey = isEmpty ? 'agenda.nothingPlanned' : 'agenda.nothingLeft';
  const counts = [
    remainingEventCount > 0 && t('eventCount', { count: remainingEventCount }),
    remainingDoseCount > 0 && t('agenda.dosesLeft', { count: remainingDoseCount }),
  ];

  return (
    <>
      {!(isEmpty && isHiddenWhenEmpty) && (
        <TitledCard title={t('today')} detail={joinDetails(...counts)}>
          {remainingItems.map(renderItem)}
          {remainingItems.length === 0 && (
            <Text tone="secondary" isCentred style={styles.message}>
              {t(isFiltered ? 'agenda.nothingMatches' : unfilteredMessageKey)}
            </Text>
          )}
        </TitledCard>
      )}
      {finishedItems.length > 0 && (
        <TitledCard title={t('agenda.earlier')}>{finishedItems.map(renderItem)}</TitledCard>
      )}
      {tomorrowOccurrences.length > 0 && (
        <TitledCard
          title={t('units:day.standalone.tomorrow')}
          detail={t('eventCount', { count: tomorrowOccurrences.length })}
        >
          {tomorrowOccurrences.map(occurrence => (
            <OccurrenceRow key={getOccurrenceId(occurrence)} occurrence={occurrence} />
          ))}
        </TitledCard>
      )}
    </>
  );
});

const styles = StyleSheet.create({ message: { paddingVertical: SPACING.lg } });
