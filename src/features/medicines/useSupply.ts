import { selectToday } from '../clock/clockSlice';
import { selectLoggedTodayCount } from '../doses/doseSelectors';
import { useAppSelector } from '../store/hooks';
import type { Medicine } from './medicineSchema';
import { getSupply, type Supply } from './stock';

export const useSupply = (medicine: Medicine): Supply | null => {
  const today = useAppSelector(selectToday);
  const loggedTodayCount = useAppSelector(state => selectLoggedTodayCount(state, medicine.id));
  return getSupply(medicine, today, loggedTodayCount);
};
