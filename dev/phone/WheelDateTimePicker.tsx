import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/shared/services/Services';
import { useServices } from '../../src/shared/services/ServicesContext';
import { useTheme } from '../../src/shared/theme/useTheme';
import { getDatePart, getTimePart, joinDateAndTime } from '../../src/shared/time/localDateTime';
import { readNow } from '../../src/shared/time/now';
import { Wheel } from './Wheel';
import { listWheelColumns } from './wheelColumns';

export const WheelDateTimePicker = ({
  mode,
  value,
  onChange,
  accessibilityLabel,
}: DateTimePickerProps): ReactElement => {
  const { clock, locale } = useServices();
  const { colours } = useTheme();
  const columns = listWheelColumns(mode, readNow(clock).date, locale.uses24HourClock());
  const [date, time] = [getDatePart(value), getTimePart(value)];
  const input = {
    date: { type: 'date', text: date, toValue: (text: string) => joinDateAndTime(text, time) },
    time: { type: 'time', text: time, toValue: (text: string) => joinDateAndTime(date, text) },
    datetime: { type: 'datetime-local', text: value, toValue: (text: string) => text },
  }[mode];

  return (
    <div
      className="wheel-picker"
      role="group"
      aria-label={accessibilityLabel}
      style={{ color: colours.textPrimary }}
    >
      <div className="wheel-selection" style={{ background: colours.inputBackground }} />
      {columns.map(column => (
        <Wheel key={column.name} column={column} value={value} onChange={onChange} />
      ))}
      {/* An invisible field, through which a test sets every wheel at once. */}
      <input
        data-testid="dateTimePicker"
        aria-hidden
        tabIndex={-1}
        type={input.type}
        value={input.text}
        onChange={({ target }) => target.value && onChange(input.toValue(target.value))}
      />
    </div>
  );
};
