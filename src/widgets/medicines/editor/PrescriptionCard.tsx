import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDefaultUnit } from '../../../features/medicines/medicineForm';
import { MEDICINE_FORMS, type MedicineForm } from '../../../features/medicines/medicineSchema';
import { Card } from '../../../shared/ui/Card';
import { ControlledTextField } from '../../../shared/ui/ControlledTextField';
import { TilePicker } from '../../../shared/ui/TilePicker';
import { useIsNarrowWindow } from '../../../shared/ui/useIsNarrowWindow';
import { FieldPair } from '../FieldPair';
import { FORM_ICONS } from '../formIcons';
import { QuantityField } from '../QuantityField';
import { useMedicineFormContext } from './useMedicineFormContext';

/** What the medicine is, and how much of it makes a dose. */
export const PrescriptionCard = (): ReactElement => {
  const { t } = useTranslation('medicines');
  const { control, getValues, setValue } = useMedicineFormContext();
  const { field: formField } = useController({ control, name: 'form' });
  const isNarrowWindow = useIsNarrowWindow();

  const changeForm = (form: MedicineForm): void => {
    const hasOwnUnit = !['', getDefaultUnit(formField.value)].includes(getValues('doseUnit'));
    if (!hasOwnUnit) {
      setValue('doseUnit', getDefaultUnit(form), { shouldDirty: true, shouldValidate: true });
    }
    formField.onChange(form);
  };

  return (
    <Card>
      <ControlledTextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoCorrect={false}
      />
      <ControlledTextField
        control={control}
        name="strength"
        label={t('editor.strength')}
        placeholder={t('editor.strengthPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TilePicker
        label={t('editor.form')}
        options={MEDICINE_FORMS.map(value => ({
          value,
          label: t(`forms.${value}`),
          icon: FORM_ICONS[value],
        }))}
        value={formField.value}
        onChange={changeForm}
        columnCount={isNarrowWindow ? 3 : MEDICINE_FORMS.length}
      />
      <FieldPair>
        <QuantityField
          control={control}
          name="doseAmount"
          label={t('editor.doseAmount')}
          placeholder={t('editor.doseAmountPlaceholder')}
        />
        <ControlledTextField
          control={control}
          name="doseUnit"
          label={t('editor.doseUnit')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldPair>
    </Card>
  );
};
