import { formatDate, formatTime } from '../../src/shared/time/format';
import { getDatePart, getTimePart } from '../../src/shared/time/localDateTime';
import type { PreviewPhone } from '../phone/PreviewPhone';

/** Formats `instantMs`, by default the current time, in the phone's zone and clock style. */
export const formatPhoneTime = (phone: PreviewPhone, instantMs?: number): string => {
  const localTime = phone.getLocalTime(instantMs);
  const time = formatTime(getTimePart(localTime), phone.settings.uses24HourClock);
  return `${formatDate(getDatePart(localTime), 'short')}, ${time}`;
};
