import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecurrenceDraft } from '../../../features/events/recurrenceDraft';
import { END_TYPES, type Recurrence } from '../../../features/events/recurrenceSchema';
import { formatDate } from '../../../shared/time/format';
import { getDatePart, joinDateAndTime, MIDNIGHT } from '../../../shared/time/localDateTime';
import { ControlledTextField } from '../../../shared/ui/ControlledTextField';
import { DateTimeSheet } from '../../../shared/ui/DateTimeSheet';
import { Field } from '../../../shared/ui/Field';
import { PickerField } from '../../../shared/ui/PickerField';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';

type RepeatEndingFieldsProps = { control: Control<RecurrenceDraft, unknown, Recurrence> };

export const RepeatEndingFields = ({ control }: RepeatEndingFieldsProps): ReactElement => {
  const { t } = useTranslation('events');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field: endType } = useController({ control, name: 'endType' });
  const until = useController({ control, name: 'until' });
  const count = useWatch({ control, name: 'count' });

  return (
    <>
      <Field label={t('repeat.ending')}>
        <SegmentedControl
          label={t('repeat.ending')}
          options={END_TYPES.map(value => ({ value, label: t(`repeat.endings.${value}`) }))}
          value={endType.value}
          onChange={endType.onChange}
        />
      </Field>
      {endType.value === 'until' && (
        <PickerField
          label={t('repeat.until')}
          isLabelHidden
          icon={CalendarDays}
          value={formatDate(until.field.value, 'shortWithYear')}
          error={until.fieldState.error?.message}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {endType.value === 'count' && (
        <ControlledTextField
          control={control}
          name="count"
          label={t('repeat.count')}
          isLabelHidden
          suffix={t('repeat.countUnit', { count: Number(count) })}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <DateTimeSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('repeat.until')}
        mode="date"
        value={joinDateAndTime(until.field.value, MIDNIGHT)}
        onConfirm={value => until.field.onChange(getDatePart(value))}
      />
    </>
  );
};
