import { type ReactElement, useState } from 'react';

import { findEditedValues, getNewEventValues } from '../../features/events/editorValues';
import type { RootScreenProps } from '../../features/navigation/routes';
import { useAppStore } from '../../features/store/hooks';
import { EventForm } from '../../widgets/events/editor/EventForm';
import { MissingEvent } from '../../widgets/events/MissingEvent';

export const EventEditorScreen = ({
  navigation,
  route: { params },
}: RootScreenProps<'EventEditor'>): ReactElement => {
  const store = useAppStore();
  // Read once: a save can replace the series, and the form must outlive that if the write fails.
  const [initialValues] = useState(() =>
    params.mode === 'edit'
      ? findEditedValues(store.getState(), params)
      : getNewEventValues(store.getState(), params),
  );

  if (!initialValues) {
    return <MissingEvent />;
  }
  const target = params.mode === 'edit' ? params : undefined;
  return (
    <EventForm
      initialValues={initialValues}
      target={target}
      onSaved={key => (target ? navigation.popTo('EventDetail', key) : navigation.goBack())}
    />
  );
};
