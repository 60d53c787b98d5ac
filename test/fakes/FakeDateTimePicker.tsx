import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/shared/services/Services';

/** A test sets the wheels with `fireEvent.changeText(picker, '2027-03-02T17:00')`. */
export const FakeDateTimePicker = ({
  value,
  onChange,
  accessibilityLabel,
}: DateTimePickerProps) => (
  <TextInput
    testID="dateTimePicker"
    accessibilityLabel={accessibilityLabel}
    value={value}
    onChangeText={onChange}
  />
);
