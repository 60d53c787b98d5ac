import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectNow } from '../../../features/clock/clockSlice';
import { selectEvents } from '../../../features/events/eventSelectors';
import { quantityTextSchema } from '../../../features/localisation/fieldSchemas';
import { formatDay } from '../../../features/localisation/formatDay';
import { selectOpenPickup } from '../../../features/medicines/medicineSelectors';
import { pickupInputSchema } from '../../../features/medicines/pickupSchema';
import { savePickup } from '../../../features/medicines/pickupThunks';
import { proposePickup } from '../../../features/medicines/proposePickup';
import { useAppDispatch, useAppSelector } from '../../../features/store/hooks';
import { showToast } from '../../../features/toasts/showToast';
import { formatQuantity } from '../../../shared/lib/quantity';
import { getDatePart, getTimePart } from '../../../shared/time/localDateTime';
import { useFormatTime } from '../../../shared/time/useFormatTime';
import { Button } from '../../../shared/ui/Button';
import { ControlledTextField } from '../../../shared/ui/ControlledTextField';
import { remountOnOpen } from '../../../shared/ui/remountOnOpen';
import { DateTimeField } from '../DateTimeField';
import { FieldPair } from '../FieldPair';
import { MedicineSheet, type MedicineSheetProps } from '../MedicineSheet';
import { QuantityField } from '../QuantityField';
import { BookedPickup } from './BookedPickup';
import { useDepletionText } from './useDepletionText';

type PickupSheetProps = MedicineSheetProps & {
  /** Opens a booked pickup on its form, for a screen that already shows its details. */
  shouldSkipSummary?: boolean;
};

const formSchema = pickupInputSchema.extend({
  quantity: quantityTextSchema.pipe(pickupInputSchema.shape.quantity),
});

const PickupForm = ({ shouldSkipSummary = false, ...props }: PickupSheetProps): ReactElement => {
  const { medicine, onClose } = props;
  const { t } = useTranslation('medicines');
  const dispatch = useAppDispatch();
  const formatTime = useFormatTime();
  const depletionText = useDepletionText(medicine);
  const now = useAppSelector(selectNow);
  const events = useAppSelector(selectEvents);
  // Read once: a save must not put "Mark collected" under the finger that pressed Save.
  const [pickup] = useState(useAppSelector(state => selectOpenPickup(state, medicine.id)));
  const [isChanging, setIsChanging] = useState(shouldSkipSummary);

  const [{ quantity, ...initialValues }] = useState(() =>
    pickup
      ? { pharmacy: pickup.location ?? '', start: pickup.start, quantity: pickup.pickupQty }
      : proposePickup(medicine, events, now),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initialValues, quantity: quantity ? formatQuantity(quantity) : '' },
  });
  const { isDirty, isSubmitting } = formState;
  const { field: start } = useController({ control, name: 'start' });

  const submitPickup = handleSubmit(async input => {
    const { isOk } = await dispatch(savePickup(medicine.id, input));
    if (isOk) {
      dispatch(showToast(t('pickup.saved')));
      onClose();
    }
  });

  if (pickup && !isChanging) {
    return (
      <MedicineSheet {...props} title={t('pickup.booked')} subtitle={depletionText}>
        <BookedPickup
          pickup={pickup}
          unit={medicine.doseUnit}
          onChange={() => setIsChanging(true)}
          onCollected={onClose}
        />
      </MedicineSheet>
    );
  }

  return (
    <MedicineSheet
      {...props}
      title={t(pickup ? 'pickup.change' : 'pickup.schedule')}
      subtitle={depletionText}
      hasChanges={isDirty}
      footer={
        <Button
          label={t(pickup ? 'pickup.save' : 'pickup.add')}
          isLoading={isSubmitting}
          onPress={submitPickup}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="pharmacy"
        label={t('pickup.pharmacy')}
        autoCapitalize="words"
      />
      <FieldPair>
        <DateTimeField
          label={t('pickup.date')}
          mode="date"
          value={start.value}
          text={formatDay(getDatePart(start.value), now.date)}
          onChange={start.onChange}
        />
        <DateTimeField
          label={t('pickup.time')}
          mode="time"
          value={start.value}
          text={formatTime(getTimePart(start.value))}
          onChange={start.onChange}
        />
      </FieldPair>
      <QuantityField
        control={control}
        name="quantity"
        label={t('pickup.quantity')}
        unit={medicine.doseUnit}
      />
    </MedicineSheet>
  );
};

export const PickupSheet = remountOnOpen(PickupForm);
