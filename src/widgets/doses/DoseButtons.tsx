import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DoseLog } from '../../features/doses/doseLogSchema';
import type { TakenDose } from '../../features/doses/doseSpacing';
import { answerDose } from '../../features/doses/doseThunks';
import type { Medicine } from '../../features/medicines/medicineSchema';
import { useMemberName } from '../../features/members/useMemberName';
import { useAppDispatch } from '../../features/store/hooks';
import { getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { Button } from '../../shared/ui/Button';
import { AnswerTile } from './AnswerTile';
import { EarlyDoseDialog } from './EarlyDoseDialog';
import { useDescribeTakenDose } from './useDescribeTakenDose';

type DoseButtonsProps = {
  dose: DoseLog;
  medicine: Medicine;
  /** A dose that is not due has quieter buttons. */
  isDue: boolean;
  isCompact: boolean;
};

/** Skip and Take, with the question that Take asks when the medicine was taken recently. */
export const DoseButtons = ({
  dose,
  medicine,
  isDue,
  isCompact,
}: DoseButtonsProps): ReactElement => {
  const { t } = useTranslation('doses');
  const dispatch = useAppDispatch();
  const describeTakenDose = useDescribeTakenDose();
  const [recentDose, setRecentDose] = useState<TakenDose | null>(null);
  const subject = {
    medicine: medicine.name,
    member: useMemberName(medicine.memberId),
    time: useFormatTime()(getTimePart(dose.scheduledAt)),
  };

  const takeDose = async (): Promise<void> => {
    const result = await dispatch(answerDose(dose.id, 'taken'));
    if (result.isOk) {
      setRecentDose(result.value);
    }
  };

  const skipProps = {
    label: t('skip'),
    'aria-label': t('skipLabel', subject),
    onPress: () => dispatch(answerDose(dose.id, 'skipped')),
  };
  const takeProps = {
    label: t('take'),
    'aria-label': t('takeLabel', subject),
    icon: Check,
    onPress: takeDose,
  };

  return (
    <>
      {isCompact ? (
        <>
          <AnswerTile {...skipProps} icon={Minus} tone="secondary" />
          <AnswerTile {...takeProps} tone="accent" />
        </>
      ) : (
        <>
          <Button
            {...skipProps}
            variant={isDue ? 'secondary' : 'outlined'}
            isCompact
            style={styles.button}
          />
          <Button
            {...takeProps}
            variant={isDue ? 'primary' : 'outlined'}
            isCompact
            style={styles.button}
          />
        </>
      )}
      <EarlyDoseDialog
        title={t('doubleDose.title')}
        message={
          recentDose
            ? t('doubleDose.message', { ...subject, dose: describeTakenDose(recentDose) })
            : undefined
        }
        confirmLabel={t('doubleDose.confirm')}
        onConfirm={() => dispatch(answerDose(dose.id, 'taken', { isConfirmed: true }))}
        onClose={() => setRecentDose(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});
