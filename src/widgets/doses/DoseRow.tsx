import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectNowDateTime, selectToday } from '../../features/clock/clockSlice';
import { getDoseGroup } from '../../features/doses/dayDoses';
import type { DoseLog } from '../../features/doses/doseLogSchema';
import { formatAmount } from '../../features/localisation/formatAmount';
import { formatDay } from '../../features/localisation/formatDay';
import { joinDetails } from '../../features/medicines/describeMedicine';
import type { Medicine } from '../../features/medicines/medicineSchema';
import { selectMedicine } from '../../features/medicines/medicineSelectors';
import { selectCanLogDoses } from '../../features/members/memberSelectors';
import { useMemberName } from '../../features/members/useMemberName';
import { useAppSelector } from '../../features/store/hooks';
import { useDelayedValue } from '../../shared/lib/useDelayedValue';
import { getDatePart, getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { AgendaRow } from '../../shared/ui/AgendaRow';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { MedicineTile } from '../medicines/MedicineTile';
import { AnswerFeedback } from './AnswerFeedback';
import { DoseButtons } from './DoseButtons';
import { DoseStateIcon } from './DoseStateIcon';
import { ANSWER_FEEDBACK_MS } from './tapTiming';
import { useDoseStatus } from './useDoseStatus';

type DoseRowProps = {
  dose: DoseLog;
  /** Names the day of a dose that is not today's, for a list that mixes days. */
  shouldNameDay?: boolean;
  /** By default a press opens the medicine. */
  isPressable?: boolean;
};

/** Longer notes stay on the medicine's own screen. */
const MAX_NOTE_LENGTH = 48;

const getShortNote = ({ notes }: Medicine): string | undefined =>
  notes && notes.length <= MAX_NOTE_LENGTH && !notes.includes('\n') ? notes : undefined;

const MedicineDoseRow = ({
  dose,
  medicine,
  shouldNameDay = false,
  isPressable = true,
}: DoseRowProps & { medicine: Medicine }): ReactElement => {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const isLargeText = useIsLargeText();
  const status = useDoseStatus(dose);
  const memberName = useMemberName(medicine.memberId);
  const today = useAppSelector(selectToday);
  const now = useAppSelector(selectNowDateTime);
  const canLogDoses = useAppSelector(state => selectCanLogDoses(state, medicine));

  const date = getDatePart(dose.scheduledAt);
  const group = getDoseGroup(dose, medicine, now);
  const isOpen = group !== 'completed';
  const hasButtons = isOpen && canLogDoses && date <= today;
  const hadButtons = useDelayedValue(hasButtons, ANSWER_FEEDBACK_MS);

  const renderFooter = (): ReactNode => {
    if (hasButtons) {
      return <DoseButtons dose={dose} medicine={medicine} isDue={group !== 'later'} />;
    }
    const isJustAnswered = hadButtons && (dose.state === 'taken' || dose.state === 'skipped');
    return isJustAnswered && <AnswerFeedback state={dose.state} />;
  };

  const otherDay =
    shouldNameDay && date !== today && t('otherDay', { day: formatDay(date, today, 'inline') });
  // A row that has just been answered keeps its content, and so its height.
  const looksOpen = isOpen || hadButtons;
  const tile = !isLargeText && <MedicineTile medicine={medicine} />;

  return (
    <AgendaRow
      time={formatTime(getTimePart(dose.scheduledAt))}
      status={status.text}
      statusTone={status.tone}
      title={t('title', { medicine: medicine.name, amount: formatAmount(dose.amount, dose.unit) })}
      subtitle={joinDetails(
        memberName,
        dose.state !== 'pending' && otherDay,
        dose.isAsNeeded && t('asNeeded.tag'),
        looksOpen && getShortNote(medicine),
      )}
      trailing={looksOpen ? tile : <DoseStateIcon state={dose.state} />}
      footer={renderFooter()}
      onPress={
        isPressable
          ? () => navigation.navigate('MedicineDetail', { medicineId: medicine.id })
          : undefined
      }
      testID={`dose.${dose.id}`}
    />
  );
};

/** An agenda row for a dose, with Take and Skip while the active member may answer it. */
export const DoseRow = memo((props: DoseRowProps): ReactElement | null => {
  const medicine = useAppSelector(state => selectMedicine(state, props.dose.medicineId));
  return medicine ? <MedicineDoseRow {...props} medicine={medicine} /> : null;
});
