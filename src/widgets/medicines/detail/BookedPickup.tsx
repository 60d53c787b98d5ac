import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarEvent } from '../../../features/events/eventSchema';
import { setOccurrenceStatus } from '../../../features/events/eventThunks';
import { formatAmount } from '../../../features/localisation/formatAmount';
import { useFormatDayAndTime } from '../../../features/localisation/useFormatDayAndTime';
import { useAppDispatch } from '../../../features/store/hooks';
import { showToast } from '../../../features/toasts/showToast';
import { getDatePart } from '../../../shared/time/localDateTime';
import { Button } from '../../../shared/ui/Button';
import { Row } from '../../../shared/ui/Row';

type BookedPickupProps = {
  pickup: CalendarEvent;
  unit: string;
  onChange: () => void;
  onCollected: () => void;
};

/** The content of the Pickup sheet for a medicine that already has an open pickup. */
export const BookedPickup = ({
  pickup,
  unit,
  onChange,
  onCollected,
}: BookedPickupProps): ReactElement => {
  const { t } = useTranslation('medicines');
  const dispatch = useAppDispatch();
  const formatDayAndTime = useFormatDayAndTime();
  const amount = formatAmount(pickup.pickupQty ?? 0, unit);

  const markCollected = async (): Promise<void> => {
    const key = { eventId: pickup.id, occurrenceDate: getDatePart(pickup.start) };
    const { isOk } = await dispatch(setOccurrenceStatus(key, 'done'));
    if (isOk) {
      dispatch(showToast(t('pickup.collected', { amount })));
      onCollected();
    }
  };

  return (
    <>
      <View>
        {pickup.location && (
          <Row icon={MapPin} label={t('pickup.pharmacy')} value={pickup.location} />
        )}
        <Row
          icon={CalendarDays}
          label={t('pickup.when')}
          value={formatDayAndTime(pickup.start, 'standalone')}
        />
        <Row icon={Package} label={t('pickup.quantity')} value={amount} />
      </View>
      <Button label={t('pickup.collect')} icon={Check} onPress={markCollected} />
      <Button label={t('pickup.change')} variant="secondary" onPress={onChange} />
    </>
  );
};
