import { useServices } from '../../shared/services/ServicesContext';
import type { Weekday } from '../../shared/time/localDate';
import { useAppSelector } from '../store/hooks';

export const useWeekStart = (): Weekday => {
  const { locale } = useServices();
  return useAppSelector(state => state.settings.weekStart) ?? locale.getWeekStart();
};
