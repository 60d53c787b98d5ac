import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectNowDateTime } from '../../features/clock/clockSlice';
import { correctDose } from '../../features/doses/correctDose';
import { applyAnswer } from '../../features/doses/doseLog';
import {
  type DoseCorrection,
  doseCorrectionSchema,
  type DoseLog,
} from '../../features/doses/doseLogSchema';
import { formatAmount } from '../../features/localisation/formatAmount';
import { useFormatDayAndTime } from '../../features/localisation/useFormatDayAndTime';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { showToast } from '../../features/toasts/showToast';
import { hasSameJson } from '../../shared/lib/records';
import { useServices } from '../../shared/services/ServicesContext';
import { convertToLocalDateTime } from '../../shared/time/instant';
import { getEarlier } from '../../shared/time/localDate';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { remountOnOpen } from '../../shared/ui/remountOnOpen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { Text } from '../../shared/ui/Text';
import { MedicineSheet, type MedicineSheetProps } from '../medicines/MedicineSheet';
import { DoseTimeField } from './DoseTimeField';

type CorrectionSheetProps = MedicineSheetProps & { dose: DoseLog };

const CorrectionForm = ({ dose, ...sheetProps }: CorrectionSheetProps): ReactElement => {
  const { medicine, onClose } = sheetProps;
  const { t } = useTranslation(['doses', 'common']);
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const formatDayAndTime = useFormatDayAndTime();
  const now = useAppSelector(selectNowDateTime);
  const [original] = useState<DoseCorrection>({
    state: dose.state === 'pending' ? 'missed' : dose.state,
    actedAt: dose.actedAt
      ? convertToLocalDateTime(Date.parse(dose.actedAt), clock)
      : getEarlier(dose.scheduledAt, now),
  });
  const [correction, setCorrection] = useState(original);
  const [isSaving, setIsSaving] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);

  const { state, actedAt } = correction;
  const hasChanges = !hasSameJson(correction, original);
  const { stock } = applyAnswer(dose, medicine, { ...dose, state }).medicine;

  const saveCorrection = async (values: DoseCorrection, message: string): Promise<void> => {
    setIsSaving(true);
    const { isOk } = await dispatch(correctDose(dose.id, values));
    setIsSaving(false);
    if (isOk) {
      dispatch(showToast(message));
      onClose();
    }
  };

  const footer = (
    <>
      <Button
        label={t('correction.save')}
        isLoading={isSaving}
        onPress={hasChanges ? () => saveCorrection(correction, t('correction.saved')) : onClose}
      />
      {dose.isAsNeeded && (
        <Button
          label={t('correction.remove')}
          variant="danger"
          onPress={() => setIsRemoving(true)}
        />
      )}
    </>
  );

  return (
    <>
      <MedicineSheet
        {...sheetProps}
        title={t('correction.title')}
        subtitle={formatDayAndTime(dose.scheduledAt)}
        hasChanges={hasChanges}
        footer={footer}
      >
        {!dose.isAsNeeded && (
          <SegmentedControl
            label={t('correction.state')}
            options={doseCorrectionSchema.shape.state.options.map(value => ({
              value,
              label: t(`states.${value}`),
            }))}
            value={state}
            onChange={value => setCorrection({ state: value, actedAt })}
          />
        )}
        {state !== 'missed' && (
          <DoseTimeField
            label={t(`correction.time.${state}`)}
            value={actedAt}
            onChange={value => setCorrection({ state, actedAt: value })}
          />
        )}
        {stock !== medicine.stock && !isSaving && (
          <Text variant="secondary" tone="secondary" isCentred>
            {t('correction.stock', { amount: formatAmount(stock, medicine.doseUnit) })}
          </Text>
        )}
      </MedicineSheet>
      <Dialog
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={t('correction.removeTitle')}
        message={t('correction.removeMessage')}
        buttons={[
          {
            label: t('correction.removeConfirm'),
            variant: 'danger',
            onPress: () => saveCorrection({ state: 'missed', actedAt }, t('correction.removed')),
          },
          { label: t('common:cancel') },
        ]}
      />
    </>
  );
};

export const CorrectionSheet = remountOnOpen(CorrectionForm);
