import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { destinationOpened, selectDestination } from '../features/navigation/destinationSlice';
import type { RootStackParamList } from '../features/navigation/routes';
import { useAppDispatch, useAppSelector } from '../features/store/hooks';

/** Opens the screen that a notification asked for, on top of any form that is being filled in. */
export const useOpenDestination = (
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void => {
  const dispatch = useAppDispatch();
  const destination = useAppSelector(selectDestination);

  useEffect(() => {
    if (!isReady || !destination) {
      return;
    }
    if (destination.type === 'event') {
      const { eventId, occurrenceDate } = destination;
      navigation.navigate('EventDetail', { eventId, occurrenceDate });
    } else {
      const { medicineId, type } = destination;
      navigation.navigate('MedicineDetail', { medicineId, isPickupOpen: type === 'pickup' });
    }
    dispatch(destinationOpened());
  }, [destination, dispatch, isReady, navigation]);
};
