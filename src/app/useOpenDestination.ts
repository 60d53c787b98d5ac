import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { destinationOpened, selectDestination } from '../features/navigation/destinationSlice';
import type { RootStackParamList } from '../features/navigation/routes';
import { useAppDispatch, useAppSelector } from '../features/store/hooks';

const createPushAction = <Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) => StackActions.push(name, params);

/**
 * Opens the screen that a notification asked for, on top of any form that is being filled in.
 * `navigate` would reuse a detail screen, and apply its open prompt to the other record.
 */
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
    Keyboard.dismiss();
    if (destination.type === 'event') {
      const { eventId, occurrenceDate } = destination;
      navigation.dispatch(createPushAction('EventDetail', { eventId, occurrenceDate }));
    } else {
      const { medicineId, type } = destination;
      navigation.dispatch(
        createPushAction('MedicineDetail', { medicineId, isPickupOpen: type === 'pickup' }),
      );
    }
    dispatch(destinationOpened());
  }, [destination, dispatch, isReady, navigation]);
};
