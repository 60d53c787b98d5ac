import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectToday } from '../../features/clock/clockSlice';
import type { DoseLog } from '../../features/doses/doseLogSchema';
import { getOccurrenceId } from '../../features/events/occurrences';
import { formatDay } from '../../features/localisation/formatDay';
import {
  selectMemberTodayDoses,
  selectMemberUpcomingDoses,
  selectNextAppointments,
} from '../../features/members/memberAgenda';
import type { Member } from '../../features/members/memberSchema';
import { useAppSelector } from '../../features/store/hooks';
import { groupBy } from '../../shared/lib/records';
import { getDatePart } from '../../shared/time/localDateTime';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Row } from '../../shared/ui/Row';
import { SectionHeading } from '../../shared/ui/SectionHeading';
import { TitledCard } from '../../shared/ui/TitledCard';
import { DoseList } from '../doses/DoseList';
import { DoseRow } from '../doses/DoseRow';
import { OccurrenceRow } from '../events/OccurrenceRow';

type MemberAgendaProps = { member: Member };

const UpcomingDoses = ({ doses }: { doses: DoseLog[] }): ReactElement => {
  const { t } = useTranslation('family');
  const today = useAppSelector(selectToday);
  const dosesByDate = groupBy(doses, ({ scheduledAt }) => getDatePart(scheduledAt));
  return (
    <>
      <SectionHeading title={t('profile.upcomingDoses')} />
      {[...dosesByDate].map(([date, dayDoses]) => (
        <TitledCard key={date} title={formatDay(date, today)} variant="divided">
          {dayDoses.map(dose => (
            <DoseRow key={dose.id} dose={dose} />
          ))}
        </TitledCard>
      ))}
    </>
  );
};

/** Today's doses come first, because they are the only part that awaits an answer. */
export const MemberAgenda = ({ member }: MemberAgendaProps): ReactElement => {
  const { t } = useTranslation('family');
  const appointments = useAppSelector(state => selectNextAppointments(state, member.id));
  const todayDoses = useAppSelector(state => selectMemberTodayDoses(state, member.id));
  const upcomingDoses = useAppSelector(state => selectMemberUpcomingDoses(state, member.id));

  if (appointments.length + todayDoses.length + upcomingDoses.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icons={[Stethoscope, CalendarCheck, Pill]}
          title={t('profile.emptyTitle')}
          message={t('profile.emptyMessage', { name: member.name })}
        />
      </Card>
    );
  }

  return (
    <>
      {todayDoses.length > 0 && (
        <>
          <SectionHeading title={t('profile.todayDoses')} />
          <DoseList doses={todayDoses} />
        </>
      )}
      <SectionHeading title={t('profile.appointments')} />
      <Card variant="divided" testID="profile.appointments">
        {appointments.map(occurrence => (
          <OccurrenceRow key={getOccurrenceId(occurrence)} occurrence={occurrence} isDateShown />
        ))}
        {appointments.length === 0 && (
          <Row icon={CalendarCheck} label={t('card.noAppointment')} tone="secondary" />
        )}
      </Card>
      {upcomingDoses.length > 0 && <UpcomingDoses doses={upcomingDoses} />}
    </>
  );
};
