import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_REMINDER_COUNT, MAX_REMINDER_OFFSET_MINUTES } from '../../features/events/eventSchema';
import { addOffset } from '../../features/events/reminderOffsets';
import { formatReminderOffset } from '../../features/localisation/formatReminderOffset';
import { SPACING } from '../../shared/theme/tokens';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { Text } from '../../shared/ui/Text';
import { ReminderOffsetSheet } from './ReminderOffsetSheet';

type ReminderOffsetsFieldProps = {
  label: string;
  /** For a field below a heading of its own. The controls still announce `label`. */
  isLabelHidden?: boolean;
  /** Minutes before. */
  offsets: number[];
  onChange: (offsets: number[]) => void;
  maxOffsetMinutes?: number;
  /** The last reminder can then be changed, but not removed. */
  isRequired?: boolean;
  hint?: string;
};

export const ReminderOffsetsField = ({
  label,
  isLabelHidden = false,
  offsets,
  onChange,
  maxOffsetMinutes = MAX_REMINDER_OFFSET_MINUTES,
  isRequired = false,
  hint,
}: ReminderOffsetsFieldProps): ReactElement => {
  const { t } = useTranslation('events');
  const [sheetMode, setSheetMode] = useState<'add' | 'change' | null>(null);
  const canRemove = !isRequired || offsets.length > 1;

  return (
    <View role="group" aria-label={label} style={styles.field}>
      {!isLabelHidden && (
        <Text variant="secondary" tone="secondary">
          {label}
        </Text>
      )}
      <ChipGroup>
        {offsets.map(offset => (
          <Chip
            key={offset}
            label={formatReminderOffset(offset)}
            isRemovable={canRemove}
            onPress={() =>
              canRemove
                ? onChange(offsets.filter(other => other !== offset))
                : setSheetMode('change')
            }
          />
        ))}
        {offsets.length < MAX_REMINDER_COUNT && (
          <Chip
            variant="accent"
            icon={Plus}
            label={t('reminders.add')}
            aria-label={t('reminders.addTo', { label })}
            onPress={() => setSheetMode('add')}
          />
        )}
      </ChipGroup>
      {Boolean(hint) && (
        <Text variant="secondary" tone="secondary">
          {hint}
        </Text>
      )}
      <ReminderOffsetSheet
        isOpen={sheetMode !== null}
        onClose={() => setSheetMode(null)}
        title={t(sheetMode === 'change' ? 'reminders.changeTitle' : 'reminders.addTitle')}
        subtitle={hint}
        usedOffsets={offsets}
        maxOffsetMinutes={maxOffsetMinutes}
        onSelect={offset =>
          onChange(sheetMode === 'change' ? [offset] : addOffset(offsets, offset))
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
