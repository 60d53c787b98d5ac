import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { EventCategory, EventInput } from '../../../features/events/eventSchema';
import { selectReminderOffsets } from '../../../features/settings/settingsSelectors';
import { useAppStore } from '../../../features/store/hooks';
import { hasSameJson } from '../../../shared/lib/records';

type TemplateReminders = {
  offsets: number[];
  changeOffsets: (offsets: number[]) => void;
  changeCategory: (category: EventCategory) => void;
};

/** The reminders follow the template of the category until the user edits them. */
export const useTemplateReminders = (form: UseFormReturn<EventInput>): TemplateReminders => {
  const { control, getValues, setValue } = form;
  const store = useAppStore();
  const getTemplate = (category: EventCategory): number[] =>
    selectReminderOffsets(store.getState(), category);
  const offsets = useWatch({ control, name: 'reminderOffsets' });
  const [isEdited, setIsEdited] = useState(
    () => !hasSameJson(offsets, getTemplate(getValues('category'))),
  );

  return {
    offsets,
    changeOffsets: newOffsets => {
      setIsEdited(true);
      setValue('reminderOffsets', newOffsets);
    },
    changeCategory: category => {
      setValue('category', category);
      if (!isEdited) {
        setValue('reminderOffsets', getTemplate(category));
      }
    },
  };
};
