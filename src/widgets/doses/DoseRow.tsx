import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectNowDateTime, selectToday } from '../../features/clock/clockSlice';
import { isAnswered, isDoseOpen } from '../../features/doses/doseLog';
import type { DoseLog } from '../../features/doses/doseLogSchema';
import { formatAmount } from '../../features/localisation/formatAmount';
import { formatDay } from '../../features/localisation/formatDay';
import type { Medicine } from '../../features/medicines/medicineSchema';
import { selectMedicine } from '../../features/medicines/medicineSelectors';
import { selectCanLogDoses } from '../../features/members/memberSelectors';
import { useMemberName } from '../../features/members/useMemberName';
import { useAppSelector } from '../../features/store/hooks';
import { joinDetails } from '../../shared/lib/joinDetails';
import { useDelayedValue } from '../../shared/lib/useDelayedValue';
import { SIZES, SPACING } from '../../shared/theme/tokens';
import { getDatePart, getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { AgendaRow } from '../../shared/ui/AgendaRow';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { useIsNarrowWindow } from '../../shared/ui/useIsNarrowWindow';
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
  /** By default, a dose that is due later today also has Take and Skip. */
  canAnswerEarly?: boolean;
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
  canAnswerEarly = true,
  isPressable = true,
}: DoseRowProps & { medicine: Medicine }): ReactElement => {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const status = useDoseStatus(dose);
  const memberName = useMemberName(medicine.memberId);
  const today = useAppSelector(selectToday);
  const now = useAppSelector(selectNowDateTime);
  const canLogDoses = useAppSelector(state => selectCanLogDoses(state, medicine));

  const date = getDatePart(dose.scheduledAt);
  const isDue = dose.scheduledAt <= now;
  const isOpen = isDoseOpen(dose, medicine, now);
  const hasButtons = isOpen && canLogDoses && (isDue || (canAnswerEarly && date === today));
  const hadButtons = useDelayedValue(hasButtons, ANSWER_FEEDBACK_MS);
  // A row that has just been answered keeps its content, and so its height.
  const isJustAnswered = hadButtons && isAnswered(dose);
  const isShownOpen = isOpen || isJustAnswered;
  // Without room, a tile or buttons beside the text would break a medicine's name mid-word.
  const hasRoomBeside = !isNarrowWindow && !isLargeText;
  const isCompact = (hasButtons || isJustAnswered) && !isDue && hasRoomBeside;

  const controls = hasButtons ? (
    <DoseButtons dose={dose} medicine={medicine} isDue={isDue} isCompact={isCompact} />
  ) : (
    isJustAnswered && <AnswerFeedback state={dose.state} isCompact={isCompact} />
  );
  const tile = hasRoomBeside && !isCompact && <MedicineTile medicine={medicine} />;
  const otherDay =
    shouldNameDay && date !== today && t('otherDay', { day: formatDay(date, today, 'inline') });

  return (
    <View style={styles.row} testID={`dose.${dose.id}`}>
      <View style={styles.summary}>
        <AgendaRow
          time={formatTime(getTimePart(dose.scheduledAt))}
          status={status.text}
          statusTone={status.tone}
          title={t('title', {
            medicine: medicine.name,
            amount: formatAmount(dose.amount, dose.unit),
          })}
          subtitle={joinDetails(
            memberName,
            dose.state !== 'pending' && otherDay,
            dose.isAsNeeded && t('asNeeded.tag'),
            isShownOpen && getShortNote(medicine),
          )}
          trailing={isShownOpen ? tile : <DoseStateIcon state={dose.state} />}
          footer={!isCompact && controls}
          onPress={
            isPressable
              ? () => navigation.navigate('MedicineDetail', { medicineId: medicine.id })
              : undefined
          }
        />
      </View>
      {isCompact && <View style={styles.compactControls}>{controls}</View>}
    </View>
  );
};

/** An agenda row for a dose, with Take and Skip while the active member may answer it. */
export const DoseRow = memo((props: DoseRowProps): ReactElement | null => {
  const medicine = useAppSelector(state => selectMedicine(state, props.dose.medicineId));
  return medicine ? <MedicineDoseRow {...props} medicine={medicine} /> : null;
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  summary: { flex: 1 },
  compactControls: {
    flexDirection: 'row',
    gap: SPACING.xs,
    width: 2 * SIZES.touchTarget + SPACING.xs,
  },
});
