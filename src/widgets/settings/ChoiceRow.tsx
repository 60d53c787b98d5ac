import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RadioRow } from '../../shared/ui/RadioRow';
import { Row } from '../../shared/ui/Row';
import { Sheet } from '../../shared/ui/Sheet';

type ChoiceRowProps<Value> = {
  icon: LucideIcon;
  label: string;
  /** Explains the setting, in the sheet. */
  note?: string;
  values: readonly Value[];
  value: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
  isReadOnly: boolean;
};

/** A setting whose row opens a sheet of its values. */
export const ChoiceRow = <Value extends number | null>({
  icon,
  label,
  note,
  values,
  value,
  formatValue,
  onChange,
  isReadOnly,
}: ChoiceRowProps<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        label={label}
        value={formatValue(value)}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label} subtitle={note}>
        <View role="radiogroup" aria-label={label}>
          {values.map(option => (
            <RadioRow
              key={String(option)}
              label={formatValue(option)}
              isSelected={option === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};
