import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWeekStart } from '../../../features/settings/useWeekStart';
import { Card } from '../../../shared/ui/Card';
import { Chip } from '../../../shared/ui/Chip';
import { ChipGroup } from '../../../shared/ui/ChipGroup';
import { ControlledTextField } from '../../../shared/ui/ControlledTextField';
import { Field } from '../../../shared/ui/Field';
import { WeekdayPicker } from '../../../shared/ui/WeekdayPicker';
import { QuantityField } from '../QuantityField';
import { TimesField } from './TimesField';
import { useMedicineFormContext } from './useMedicineFormContext';

const SCHEDULE_TYPES = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;

export const ScheduleCard = (): ReactElement => {
  const { t } = useTranslation('medicines');
  const { control } = useMedicineFormContext();
  const { field: typeField } = useController({ control, name: 'schedule.type' });
  const weekStart = useWeekStart();

  return (
    <Card>
      <Field label={t('editor.scheduleType')}>
        <View role="radiogroup" aria-label={t('editor.scheduleType')}>
          <ChipGroup>
            {SCHEDULE_TYPES.map(type => (
              <Chip
                key={type}
                role="radio"
                label={t(`editor.scheduleTypes.${type}`)}
                isSelected={type === typeField.value}
                onPress={() => typeField.onChange(type)}
              />
            ))}
          </ChipGroup>
        </View>
      </Field>
      {typeField.value === 'weekdays' && (
        <Controller
          control={control}
          name="schedule.weekdays"
          render={({ field, fieldState }) => (
            <WeekdayPicker
              label={t('editor.weekdays')}
              value={field.value}
              onChange={field.onChange}
              weekStart={weekStart}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      {typeField.value === 'interval' && (
        <ControlledTextField
          control={control}
          name="schedule.intervalDays"
          label={t('editor.intervalDays')}
          hint={t('editor.intervalHint')}
          suffix={t('editor.days')}
          keyboardType="number-pad"
        />
      )}
      {typeField.value === 'asNeeded' ? (
        <>
          <QuantityField
            control={control}
            name="schedule.minimumIntervalHours"
            label={t('editor.minimumInterval')}
            unit={t('editor.hours')}
          />
          <ControlledTextField
            control={control}
            name="schedule.dailyMaximumCount"
            label={t('editor.dailyMaximum')}
            hint={t('editor.limitsHint')}
            suffix={t('editor.doses')}
            keyboardType="number-pad"
          />
        </>
      ) : (
        <TimesField />
      )}
    </Card>
  );
};
