import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { RowContent } from './RowContent';

type StepperProps = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** The value with its unit, such as "2 weeks". */
  valueText?: string;
};

/** A row with a whole number and buttons that decrease and increase it. */
export const Stepper = ({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  valueText = String(value),
}: StepperProps): ReactElement => {
  const { t } = useTranslation();
  const buttonProps = { accessibilityHint: valueText };
  return (
    <RowContent
      label={label}
      value={valueText}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon={Minus}
            label={t('decrease', { label })}
            isDisabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
            {...buttonProps}
          />
          <IconButton
            icon={Plus}
            label={t('increase', { label })}
            isDisabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
            {...buttonProps}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
