import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Package from 'lucide-react-native/icons/package';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from '../../../features/events/occurrences';
import { formatAmount } from '../../../features/localisation/formatAmount';
import { selectMedicine, selectOpenPickup } from '../../../features/medicines/medicineSelectors';
import { selectCanManageFamily } from '../../../features/members/memberSelectors';
import { useAppSelector } from '../../../features/store/hooks';
import { formatQuantity } from '../../../shared/lib/quantity';
import { Card } from '../../../shared/ui/Card';
import { Row } from '../../../shared/ui/Row';
import { PickupSheet } from '../../medicines/detail/PickupSheet';
import { FORM_ICONS } from '../../medicines/formIcons';

type PickupCardProps = { pickup: Occurrence };

export const PickupCard = ({ pickup }: PickupCardProps): ReactElement => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const canManage = useAppSelector(selectCanManageFamily);
  const medicine = useAppSelector(state => selectMedicine(state, pickup.medicineId));
  const openPickup = useAppSelector(state => medicine && selectOpenPickup(state, medicine.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status } = pickup;
  const quantity = pickup.pickupQty ?? 0;
  const quantityLabel = t(status === 'done' ? 'pickup.collected' : 'pickup.expected');

  if (!medicine) {
    return (
      <Card variant="rows">
        <Row
          icon={Package}
          label={quantityLabel}
          value={formatQuantity(quantity)}
          description={t('pickup.medicineDeleted')}
        />
      </Card>
    );
  }

  const { id: medicineId, name, form, stock, doseUnit } = medicine;
  const canChange = canManage && openPickup?.id === pickup.id && medicine.status !== 'discontinued';
  return (
    <>
      <Card variant="divided">
        <Row
          icon={FORM_ICONS[form]}
          label={name}
          description={t('pickup.stock', { amount: formatAmount(stock, doseUnit) })}
          onPress={() => navigation.navigate('MedicineDetail', { medicineId })}
        />
        <Row
          icon={Package}
          label={quantityLabel}
          value={formatAmount(quantity, doseUnit)}
          description={
            canManage && status !== 'cancelled' ? t(`pickup.stockEffects.${status}`) : undefined
          }
        />
        {canChange && (
          <Row
            icon={CalendarClock}
            tone="accent"
            label={t('pickup.change')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Card>
      <PickupSheet
        medicine={medicine}
        shouldSkipSummary
        isOpen={isSheetOpen && canChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
