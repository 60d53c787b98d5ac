import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useWeekStart } from '../../../features/settings/useWeekStart';
import { Card } from '../../../shared/ui/Card';
import { ControlledTextField } from '../../../shared/ui/ControlledTextField';
import { Field } from '../../../shared/ui/Field';
import { TilePicker } from '../../../shared/ui/TilePicker';
import { useIsLargeText } from '../../../shared/ui/useIsLargeText';
import { useIsNarrowWindow } from '../../../shared/ui/useIsNarrowWindow';
import { WeekdayPicker } from '../../../shared/ui/WeekdayPicker';
import { QuantityField } from '../QuantityField';
import { TimesField } from './TimesField';
import { useMedicineFormContext } from './useMedicineFormContext';

const SCHEDULE_TYPES = [
  { value: 'daily', icon: Sun },
  { value: 'weekdays', icon: CalendarDays },
  { value: 'interval', icon: Repeat },
  { value: 'asNeeded', icon: Thermometer },
] as const;

export const ScheduleCard = (): ReactElement => {
  const { t } = useTranslation('medicines');
  const { control } = useMedicineFormContext();
  const { field: typeField } = useController({ control, name: 'schedule.type' });
  const weekStart = useWeekStart();
  const isLargeText = useIsLargeText();
  // `TilePicker` halves its column count by itself at large text sizes.
  const columnCount = useIsNarrowWindow() && !isLargeText ? 2 : SCHEDULE_TYPES.length;

  return (
    <Card>
      <Field label={t('editor.scheduleType')}>
        <TilePicker
          label={t('editor.scheduleType')}
          options={SCHEDULE_TYPES.map(option => ({
            ...option,
            label: t(`editor.scheduleTypes.${option.value}`),
          }))}
          value={typeField.value}
          onChange={typeField.onChange}
          columnCount={columnCount}
        />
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
