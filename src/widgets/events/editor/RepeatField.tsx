import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listRecurrencePresets } from '../../../features/events/recurrencePresets';
import type { Recurrence } from '../../../features/events/recurrenceSchema';
import { hasSameJson } from '../../../shared/lib/records';
import type { LocalDate } from '../../../shared/time/localDate';
import { RadioRow } from '../../../shared/ui/RadioRow';
import { Row } from '../../../shared/ui/Row';
import { Sheet } from '../../../shared/ui/Sheet';
import { formatShortMonthNote } from '../formatRecurrence';
import { useRecurrenceText } from '../useRecurrenceText';
import { CustomRepeatSheet } from './CustomRepeatSheet';

type RepeatFieldProps = {
  startDate: LocalDate;
  recurrence: Recurrence | null;
  onChange: (recurrence: Recurrence | null) => void;
  error?: string;
};

/** A preset applies with one press. Every other rule is in the custom sheet. */
export const RepeatField = ({
  startDate,
  recurrence,
  onChange,
  error,
}: RepeatFieldProps): ReactElement => {
  const { t } = useTranslation('events');
  const { formatRule, formatPreview } = useRecurrenceText(startDate);
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const presets = [null, ...listRecurrencePresets(startDate)];
  const isCustom = !presets.some(preset => hasSameJson(preset, recurrence));

  const formatChoice = (choice: Recurrence | null): string =>
    choice ? formatRule(choice) : t('repeat.none');
  const closeSheet = (): void => setOpenSheet(null);
  const applyChoice = (choice: Recurrence | null): void => {
    closeSheet();
    onChange(choice);
  };

  return (
    <>
      <Row
        icon={Repeat}
        label={t('fields.repeat')}
        value={formatChoice(recurrence)}
        description={recurrence ? formatPreview(recurrence) : undefined}
        error={error}
        onPress={() => setOpenSheet('presets')}
      />
      <Sheet isOpen={openSheet === 'presets'} onClose={closeSheet} title={t('repeat.title')}>
        <View role="radiogroup" aria-label={t('repeat.title')}>
          {presets.map(preset => (
            <RadioRow
              key={formatChoice(preset)}
              label={formatChoice(preset)}
              description={preset ? formatShortMonthNote(preset, startDate) : undefined}
              isSelected={hasSameJson(preset, recurrence)}
              onPress={() => applyChoice(preset)}
            />
          ))}
          <RadioRow
            label={t('repeat.custom')}
            description={isCustom ? formatChoice(recurrence) : t('repeat.customDescription')}
            isSelected={isCustom}
            onPress={() => setOpenSheet('custom')}
          />
        </View>
      </Sheet>
      <CustomRepeatSheet
        isOpen={openSheet === 'custom'}
        onClose={closeSheet}
        startDate={startDate}
        recurrence={recurrence}
        onConfirm={applyChoice}
      />
    </>
  );
};
