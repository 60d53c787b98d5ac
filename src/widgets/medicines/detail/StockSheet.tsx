import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  positiveQuantitySchema,
  quantitySchema,
  quantityTextSchema,
} from '../../../features/localisation/fieldSchemas';
import { formatAmount } from '../../../features/localisation/formatAmount';
import { adjustStock, updateMedicine } from '../../../features/medicines/medicineThunks';
import { addStock } from '../../../features/medicines/stock';
import { useAppDispatch } from '../../../features/store/hooks';
import { showToast } from '../../../features/toasts/showToast';
import { parseQuantity } from '../../../shared/lib/quantity';
import { Button } from '../../../shared/ui/Button';
import { remountOnOpen } from '../../../shared/ui/remountOnOpen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { MedicineSheet, type MedicineSheetProps } from '../MedicineSheet';
import { QuantityField } from '../QuantityField';

const MODES = ['add', 'remove', 'count'] as const;

const adjustmentSchema = z.object({ quantity: quantityTextSchema.pipe(positiveQuantitySchema) });
const recountSchema = z.object({ quantity: quantityTextSchema.pipe(quantitySchema) });

const StockForm = (props: MedicineSheetProps): ReactElement => {
  const { medicine, onClose } = props;
  const { t } = useTranslation('medicines');
  const dispatch = useAppDispatch();
  const [mode, setMode] = useState<(typeof MODES)[number]>('add');
  const isRecount = mode === 'count';
  const sign = mode === 'remove' ? -1 : 1;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(isRecount ? recountSchema : adjustmentSchema),
    defaultValues: { quantity: '' },
  });

  const typedQuantity = parseQuantity(useWatch({ control, name: 'quantity' }));
  const describeResult = (quantity: number): string => {
    const stock = isRecount ? quantity : addStock(medicine, sign * quantity).stock;
    return t('stock.result', { amount: formatAmount(stock, medicine.doseUnit) });
  };
  const hint =
    typedQuantity === null || formState.isSubmitting
      ? t('stock.current', { amount: formatAmount(medicine.stock, medicine.doseUnit) })
      : describeResult(typedQuantity);

  const saveStock = handleSubmit(async ({ quantity }) => {
    const { isOk } = await dispatch(
      isRecount
        ? updateMedicine(medicine.id, { stock: quantity })
        : adjustStock(medicine.id, sign * quantity),
    );
    if (isOk) {
      dispatch(showToast(t('stock.saved')));
      onClose();
    }
  });

  return (
    <MedicineSheet
      {...props}
      title={t('stock.adjust')}
      hasChanges={formState.isDirty}
      footer={
        <Button label={t('stock.save')} isLoading={formState.isSubmitting} onPress={saveStock} />
      }
    >
      <SegmentedControl
        label={t('stock.adjust')}
        options={MODES.map(value => ({ value, label: t(`stock.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <QuantityField
        control={control}
        name="quantity"
        label={t(`stock.quantity.${mode}`)}
        hint={hint}
        unit={medicine.doseUnit}
      />
    </MedicineSheet>
  );
};

export const StockSheet = remountOnOpen(StockForm);
