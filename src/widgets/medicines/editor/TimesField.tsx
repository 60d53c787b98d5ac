import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectToday } from '../../../features/clock/clockSlice';
import { PRESET_COUNTS, TIME_PRESETS } from '../../../features/medicines/medicineForm';
import { MAX_TIMES_PER_DAY } from '../../../features/medicines/medicineSchema';
import { useAppSelector } from '../../../features/store/hooks';
import { getTimePart, joinDateAndTime, type LocalTime } from '../../../shared/time/localDateTime';
import { useFormatTime } from '../../../shared/time/useFormatTime';
import { Chip } from '../../../shared/ui/Chip';
import { ChipGroup } from '../../../shared/ui/ChipGroup';
import { DateTimeSheet } from '../../../shared/ui/DateTimeSheet';
import { Field } from '../../../shared/ui/Field';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { useMedicineFormContext } from './useMedicineFormContext';

const NEW_TIME: LocalTime = '12:00';

/** Presets for the number of daily doses, and a chip for each time. */
export const TimesField = (): ReactElement => {
  const { t } = useTranslation('medicines');
  const { control, trigger } = useMedicineFormContext();
  const { field, fieldState } = useController({ control, name: 'times' });
  const today = useAppSelector(selectToday);
  const formatTime = useFormatTime();
  // An index past the last time adds one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  const times = field.value;
  const editedTime = editedIndex === null ? undefined : times[editedIndex];
  const otherTimes = times.filter((_time, index) => index !== editedIndex);

  const changeTimes = (newTimes: LocalTime[]): void => {
    field.onChange([...newTimes].sort());
    trigger('times');
  };

  const applyPreset = (count: number): void => {
    const preset = PRESET_COUNTS.find(presetCount => presetCount === count);
    if (preset && preset !== times.length) {
      changeTimes(TIME_PRESETS[preset]);
    }
  };

  return (
    <Field label={t('editor.timesPerDay')} error={fieldState.error?.message}>
      <SegmentedControl<number>
        label={t('editor.timesPerDay')}
        options={PRESET_COUNTS.map(value => ({ value, label: t(`editor.presets.${value}`) }))}
        value={times.length}
        onChange={applyPreset}
      />
      <ChipGroup>
        {times.map((time, index) => (
          <Chip
            key={index}
            label={formatTime(time)}
            aria-label={t('editor.changeTime', { time: formatTime(time) })}
            icon={Clock}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {times.length < MAX_TIMES_PER_DAY && (
          <Chip
            label={t('editor.addTime')}
            variant="accent"
            icon={Plus}
            onPress={() => setEditedIndex(times.length)}
          />
        )}
      </ChipGroup>
      <DateTimeSheet
        isOpen={editedIndex !== null}
        onClose={() => setEditedIndex(null)}
        title={t('editor.doseTime')}
        mode="time"
        value={joinDateAndTime(today, editedTime ?? NEW_TIME)}
        onConfirm={dateTime => changeTimes([...otherTimes, getTimePart(dateTime)])}
        secondaryAction={
          editedTime && otherTimes.length > 0
            ? { label: t('editor.removeTime'), onPress: () => changeTimes(otherTimes) }
            : undefined
        }
      />
    </Field>
  );
};
