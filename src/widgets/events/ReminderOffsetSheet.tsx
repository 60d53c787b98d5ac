import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createOffsetTextSchema,
  MINUTES_PER_UNIT,
  OFFSET_UNITS,
  type OffsetUnit,
  PRESET_OFFSETS_MINUTES,
} from '../../features/events/reminderOffsets';
import { formatReminderOffset } from '../../features/localisation/formatReminderOffset';
import { Button } from '../../shared/ui/Button';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { Divider } from '../../shared/ui/Divider';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { Sheet, type SheetProps } from '../../shared/ui/Sheet';
import { TextField } from '../../shared/ui/TextField';

type OffsetChoicesProps = {
  /** The presets leave these out. */
  usedOffsets: number[];
  maxOffsetMinutes: number;
  onSelect: (offsetMinutes: number) => void;
};

type ReminderOffsetSheetProps = OffsetChoicesProps &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'subtitle' | 'title'>;

const OffsetChoices = ({
  usedOffsets,
  maxOffsetMinutes,
  onSelect,
}: OffsetChoicesProps): ReactElement => {
  const { t } = useTranslation('events');
  const [text, setText] = useState('');
  const [unit, setUnit] = useState<OffsetUnit>('minutes');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const customOffset = createOffsetTextSchema(unit, maxOffsetMinutes).safeParse(text);
  const units = OFFSET_UNITS.filter(value => MINUTES_PER_UNIT[value] < maxOffsetMinutes);
  const presets = PRESET_OFFSETS_MINUTES.filter(
    offset => offset <= maxOffsetMinutes && !usedOffsets.includes(offset),
  );

  const submit = (): void => {
    setIsSubmitted(true);
    if (customOffset.success) {
      onSelect(customOffset.data);
    }
  };

  return (
    <>
      <ChipGroup>
        {presets.map(offset => (
          <Chip
            key={offset}
            label={formatReminderOffset(offset)}
            onPress={() => onSelect(offset)}
          />
        ))}
      </ChipGroup>
      <Divider />
      <TextField
        label={t('reminders.custom')}
        placeholder={t('reminders.customPlaceholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        inputMode="decimal"
        suffix={t(`reminders.suffixes.${unit}`)}
        error={isSubmitted ? customOffset.error?.issues[0]?.message : undefined}
      />
      {units.length > 1 && (
        <SegmentedControl
          label={t('reminders.unit')}
          options={units.map(value => ({ value, label: t(`reminders.units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      )}
      <Button label={t('reminders.confirm')} onPress={submit} />
    </>
  );
};

export const ReminderOffsetSheet = ({
  usedOffsets,
  maxOffsetMinutes,
  onSelect,
  ...sheetProps
}: ReminderOffsetSheetProps): ReactElement => (
  <Sheet {...sheetProps}>
    <OffsetChoices
      usedOffsets={usedOffsets}
      maxOffsetMinutes={maxOffsetMinutes}
      onSelect={offset => {
        sheetProps.onClose();
        onSelect(offset);
      }}
    />
  </Sheet>
);
