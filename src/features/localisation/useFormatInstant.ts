import { useServices } from '../../shared/services/ServicesContext';
import { convertToLocalDateTime, type Instant } from '../../shared/time/instant';
import { getDatePart, getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { selectToday } from '../clock/clockSlice';
import { useAppSelector } from '../store/hooks';
import { formatDay } from './formatDay';

/** Returns a formatter of an instant's local day and time, for use in the middle of a sentence. */
export const useFormatInstant = (): ((instant: Instant) => { day: string; time: string }) => {
  const { clock } = useServices();
  const today = useAppSelector(selectToday);
  const formatTime = useFormatTime();
  return instant => {
    const dateTime = convertToLocalDateTime(Date.parse(instant), clock);
    return {
      day: formatDay(getDatePart(dateTime), today, 'inline'),
      time: formatTime(getTimePart(dateTime)),
    };
  };
};
