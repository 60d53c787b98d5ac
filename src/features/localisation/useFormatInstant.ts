import { useServices } from '../../shared/services/ServicesContext';
import { convertToLocalDateTime } from '../../shared/time/instant';
import { useFormatDayAndTime } from './useFormatDayAndTime';

/** Returns a formatter from epoch milliseconds to "today at 08:04". */
export const useFormatInstant = (): ((instantMs: number) => string) => {
  const { clock } = useServices();
  const formatDayAndTime = useFormatDayAndTime();
  return instantMs => formatDayAndTime(convertToLocalDateTime(instantMs, clock));
};
