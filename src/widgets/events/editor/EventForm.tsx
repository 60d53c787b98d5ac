import { zodResolver } from '@hookform/resolvers/zod';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useRef } from 'react';
import { type FieldErrors, type Resolver, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { EditTarget } from '../../../features/events/editorValues';
import { type EventInput, eventInputSchema } from '../../../features/events/eventSchema';
import { selectEvent } from '../../../features/events/eventSelectors';
import { createEvent, updateEvent } from '../../../features/events/eventThunks';
import type { OccurrenceKey } from '../../../features/events/occurrences';
import { isPickup } from '../../../features/medicines/pickups';
import { useAppDispatch, useAppSelector } from '../../../features/store/hooks';
import { showToast } from '../../../features/toasts/showToast';
import { hasSameJson } from '../../../shared/lib/records';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { ControlledTextField } from '../../../shared/ui/ControlledTextField';
import { FormScreen } from '../../../shared/ui/FormScreen';
import { useDiscardPrompt } from '../../../shared/ui/useDiscardPrompt';
import { ReminderOffsetsField } from '../ReminderOffsetsField';
import { useAllDayReminderHint } from '../useAllDayReminderHint';
import { BasicsCard } from './BasicsCard';
import { OverlapBanner } from './OverlapBanner';
import { ScheduleCard } from './ScheduleCard';
import { useTemplateReminders } from './useTemplateReminders';

type EventFormProps = {
  initialValues: EventInput;
  /** Absent for a new event. */
  target?: EditTarget;
  onSaved: (key: OccurrenceKey) => void;
};

// The input type of the schema has optional fields, which the form always holds.
const resolver = zodResolver(eventInputSchema) as Resolver<EventInput>;

export const EventForm = ({ initialValues, target, onSaved }: EventFormProps): ReactElement => {
  const { t } = useTranslation('events');
  const dispatch = useAppDispatch();
  const storedEvent = useAppSelector(state => target && selectEvent(state, target.eventId));
  const form = useForm({ defaultValues: initialValues, resolver });
  const { control, formState, handleSubmit } = form;
  const hasChanges = useWatch({ control, compute: values => !hasSameJson(values, initialValues) });
  const { discardDialog, allowLeaving } = useDiscardPrompt(hasChanges);
  const reminders = useTemplateReminders(form);
  const reminderHint = useAllDayReminderHint(useWatch({ control, name: 'allDay' }));
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scheduleOffsetY = useRef(0);

  const seriesScope = storedEvent?.recurrence ? target?.scope : undefined;
  const isPickupEdit = storedEvent !== undefined && isPickup(storedEvent);

  const saveEvent = async (input: EventInput): Promise<void> => {
    const result = await dispatch(
      target
        ? updateEvent(
            { eventId: target.eventId, occurrenceDate: target.occurrenceDate },
            target.scope,
            input,
          )
        : createEvent(input),
    );
    if (result.isOk) {
      allowLeaving();
      dispatch(showToast(t(target ? 'editor.updated' : 'editor.created')));
      onSaved(result.value);
    }
  };

  /** A text field with an error receives the focus, which scrolls to it. */
  const scrollToError = ({ title, location, notes, memberIds }: FieldErrors<EventInput>): void => {
    if (!title && !location && !notes) {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: memberIds ? 0 : scheduleOffsetY.current });
    }
  };

  return (
    <FormScreen
      title={t(target ? 'editor.editTitle' : 'editor.createTitle')}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t('editor.save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(saveEvent, scrollToError)}
        />
      }
    >
      {seriesScope && (
        <Banner icon={Repeat} hue="accent" message={t(`editor.scopes.${seriesScope}`)} />
      )}
      <BasicsCard
        control={control}
        shouldFocusTitle={!target}
        canChangeCategory={!isPickupEdit}
        onCategoryChange={reminders.changeCategory}
      />
      <View onLayout={event => (scheduleOffsetY.current = event.nativeEvent.layout.y)}>
        <ScheduleCard form={form} canRepeat={!isPickupEdit && seriesScope !== 'this'} />
      </View>
      <OverlapBanner control={control} target={target} />
      <Card>
        <ReminderOffsetsField
          label={t('reminders.label')}
          offsets={reminders.offsets}
          onChange={reminders.changeOffsets}
          hint={reminderHint}
        />
      </Card>
      <Card>
        <ControlledTextField
          control={control}
          name="location"
          label={t('fields.location')}
          placeholder={t('editor.locationPlaceholder')}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <ControlledTextField
          control={control}
          name="notes"
          label={t('fields.notes')}
          placeholder={t('editor.notesPlaceholder')}
          multiline
        />
      </Card>
      {discardDialog}
    </FormScreen>
  );
};
