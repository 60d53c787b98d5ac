import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectOccurrence } from '../../features/events/eventSelectors';
import { deleteEvent } from '../../features/events/eventThunks';
import { getOccurrenceKey, type Occurrence } from '../../features/events/occurrences';
import type { EditScope } from '../../features/events/seriesEdits';
import { isPickup } from '../../features/medicines/pickups';
import { selectCanManageFamily } from '../../features/members/memberSelectors';
import type { RootScreenProps } from '../../features/navigation/routes';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { showToast } from '../../features/toasts/showToast';
import { FormScreen } from '../../shared/ui/FormScreen';
import { EventActions } from '../../widgets/events/detail/EventActions';
import { EventFields } from '../../widgets/events/detail/EventFields';
import { EventHeading } from '../../widgets/events/detail/EventHeading';
import { PickupCard } from '../../widgets/events/detail/PickupCard';
import { StatusAction } from '../../widgets/events/detail/StatusAction';
import { MissingEvent } from '../../widgets/events/MissingEvent';

export const EventDetailScreen = ({
  navigation,
  route: { params },
}: RootScreenProps<'EventDetail'>): ReactElement => {
  const { t } = useTranslation('events');
  const dispatch = useAppDispatch();
  const canManage = useAppSelector(selectCanManageFamily);
  // Stays on screen between its removal from the store and the end of the write.
  const [deletedOccurrence, setDeletedOccurrence] = useState<Occurrence>();
  const occurrence = useAppSelector(state => selectOccurrence(state, params)) ?? deletedOccurrence;

  if (!occurrence) {
    return <MissingEvent />;
  }
  const key = getOccurrenceKey(occurrence);

  const deleteOccurrence = async (scope: EditScope): Promise<void> => {
    setDeletedOccurrence(occurrence);
    const result = await dispatch(deleteEvent(key, scope));
    if (result.isOk) {
      dispatch(showToast(t(`detail.deleted.${occurrence.recurrence ? scope : 'this'}`)));
      navigation.goBack();
    } else {
      setDeletedOccurrence(undefined);
    }
  };

  return (
    <FormScreen
      right={
        canManage && (
          <EventActions
            occurrence={occurrence}
            onEdit={scope => navigation.navigate('EventEditor', { mode: 'edit', scope, ...key })}
            onDelete={deleteOccurrence}
          />
        )
      }
      footer={<StatusAction occurrence={occurrence} />}
    >
      <EventHeading occurrence={occurrence} />
      {isPickup(occurrence) && <PickupCard pickup={occurrence} />}
      <EventFields occurrence={occurrence} />
    </FormScreen>
  );
};
