import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { asNeededDoseInputSchema } from '../../features/doses/doseLogSchema';
import type { AsNeededSummary } from '../../features/doses/doseSpacing';
import { logAsNeededDose } from '../../features/doses/doseThunks';
import { quantityTextSchema } from '../../features/localisation/fieldSchemas';
import { useFormatInstant } from '../../features/localisation/useFormatInstant';
import { useAppDispatch } from '../../features/store/hooks';
import { formatQuantity } from '../../shared/lib/quantity';
import { useServices } from '../../shared/services/ServicesContext';
import { readNow } from '../../shared/time/now';
import { Button } from '../../shared/ui/Button';
import { remountOnOpen } from '../../shared/ui/remountOnOpen';
import { MedicineSheet, type MedicineSheetProps } from '../medicines/MedicineSheet';
import { QuantityField } from '../medicines/QuantityField';
import { DoseTimeField } from './DoseTimeField';
import { EarlyDoseDialog } from './EarlyDoseDialog';
import { useDescribeTakenDose } from './useDescribeTakenDose';

const formSchema = z.object({
  amount: quantityTextSchema.pipe(asNeededDoseInputSchema.shape.amount),
  /** Null means the moment of saving. */
  takenAt: asNeededDoseInputSchema.shape.takenAt.nullable(),
});

const LogDoseForm = (props: MedicineSheetProps): ReactElement => {
  const { medicine, onClose } = props;
  const { t } = useTranslation('doses');
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const describeTakenDose = useDescribeTakenDose();
  const formatInstant = useFormatInstant();
  const [exceededLimits, setExceededLimits] = useState<AsNeededSummary | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: formatQuantity(medicine.doseAmount), takenAt: null },
  });
  const { field: takenAtField } = useController({ control, name: 'takenAt' });

  const saveDose = (isConfirmed: boolean): Promise<void> =>
    handleSubmit(async ({ amount, takenAt }) => {
      const input = { amount, takenAt: takenAt ?? readNow(clock).dateTime };
      const result = await dispatch(logAsNeededDose(medicine.id, input, { isConfirmed }));
      if (result.isOk && result.value) {
        setExceededLimits(result.value);
      } else if (result.isOk) {
        onClose();
      }
    })();

  const describeLimits = (summary: AsNeededSummary | null): string | undefined =>
    summary?.lastDose && summary.nextAllowedAtMs
      ? t('asNeeded.early.message', {
          dose: describeTakenDose(summary.lastDose),
          when: formatInstant(summary.nextAllowedAtMs),
        })
      : undefined;

  return (
    <>
      <MedicineSheet
        {...props}
        title={t('asNeeded.log')}
        hasChanges={formState.isDirty}
        footer={
          <Button
            label={t('asNeeded.save')}
            isLoading={formState.isSubmitting}
            onPress={() => saveDose(false)}
          />
        }
      >
        <QuantityField
          control={control}
          name="amount"
          label={t('asNeeded.amount')}
          unit={medicine.doseUnit}
        />
        <DoseTimeField
          label={t('asNeeded.time')}
          value={takenAtField.value}
          onChange={takenAtField.onChange}
        />
      </MedicineSheet>
      <EarlyDoseDialog
        title={t('asNeeded.early.title')}
        message={describeLimits(exceededLimits)}
        confirmLabel={t('asNeeded.early.confirm')}
        onConfirm={() => saveDose(true)}
        onClose={() => setExceededLimits(null)}
      />
    </>
  );
};

export const LogDoseSheet = remountOnOpen(LogDoseForm);
