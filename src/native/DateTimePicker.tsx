import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';

import type { DateTimePickerProps } from '../shared/services/Services';
import { useServices } from '../shared/services/ServicesContext';
import { useTheme } from '../shared/theme/useTheme';
import { toInstant } from '../shared/time/instant';
import {
  getDatePart,
  getTimePart,
  joinDateAndTime,
  type LocalDateTime,
} from '../shared/time/localDateTime';

const toPickerDate = (value: LocalDateTime, offsetMinutes: number): Date =>
  new Date(Date.parse(`${value}:00Z`) - offsetMinutes * millisecondsInMinute);

const fromPickerDate = (date: Date, offsetMinutes: number): LocalDateTime =>
  toInstant(date.getTime() + offsetMinutes * millisecondsInMinute).slice(0, 16);

export const DateTimePicker = ({
  mode,
  value,
  onChange,
  accessibilityLabel,
}: DateTimePickerProps): ReactElement => {
  const { clock } = useServices();
  const { colours, scheme } = useTheme();
  // One fixed offset maps each wall-clock value to one `Date`, whatever zone Hermes has cached and
  // across daylight saving. It is the current offset so that the wheel labels the right day Today.
  const [offsetMinutes] = useState(() => clock.getUtcOffsetMinutes(clock.getCurrentTimeMs()));

  const handleDateChange = (date: Date) => {
    const picked = fromPickerDate(date, offsetMinutes);
    onChange(
      joinDateAndTime(
        getDatePart(mode === 'time' ? value : picked),
        getTimePart(mode === 'date' ? value : picked),
      ),
    );
  };

  return (
    <DatePicker
      accessibilityLabel={accessibilityLabel}
      date={toPickerDate(value, offsetMinutes)}
      dividerColor={colours.accent}
      is24hourSource="device"
      mode={mode}
      onDateChange={handleDateChange}
      style={styles.picker}
      theme={scheme}
      timeZoneOffsetInMinutes={offsetMinutes}
    />
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
