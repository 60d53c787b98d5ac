import { useServices } from '../../shared/services/ServicesContext';
import { convertToLocalDateTime, type Instant } from '../../shared/time/instant';
import { getDatePart, getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { selectToday } from '../clock/clockSlice';
import { useAppSelector } from '../store/hooks';
import { formatDay } from './formatDay';

type InstantFormatter = (
  instant: Instant,
  dayStyle?: Parameters<typeof formatDay>[2],
) => { day: string; time: string };

/** Returns a formatter of an instant's local day and time, by default for mid-sentence use. */
export const useFormatInstant = (): InstantFormatter => {
  const { clock } = useServices();
  const today = useAppSelector(selectToday);
  const formatTime = useFormatTime();
  return (instant, dayStyle = 'inline') => {
    const dateTime = convertToLocalDateTime(Date.parse(instant), clock);
    return {
      day: formatDay(getDatePart(dateTime), today, dayStyle),
      time: formatTime(getTimePart(dateTime)),
    };
  };
};
