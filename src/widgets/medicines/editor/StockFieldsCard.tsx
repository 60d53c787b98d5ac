import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { proposeThreshold } from '../../../features/medicines/medicineForm';
import { Card } from '../../../shared/ui/Card';
import { QuantityField } from '../QuantityField';
import { useMedicineFormContext } from './useMedicineFormContext';

export const StockFieldsCard = (): ReactElement => {
  const { t } = useTranslation('medicines');
  const { control } = useMedicineFormContext();
  const unit = useWatch({ control, name: 'doseUnit' }).trim();
  const proposedThreshold = useWatch({ control, compute: proposeThreshold });
  return (
    <Card>
      <QuantityField
        control={control}
        name="stock"
        label={t('editor.stock')}
        placeholder={t('editor.stockPlaceholder')}
        unit={unit}
      />
      <QuantityField
        control={control}
        name="lowStockThreshold"
        label={t('editor.threshold')}
        hint={t('editor.thresholdHint')}
        placeholder={proposedThreshold}
        unit={unit}
      />
    </Card>
  );
};
