import type { ReactElement } from 'react';

import { selectMedicine } from '../../features/medicines/medicineSelectors';
import type { RootScreenProps } from '../../features/navigation/routes';
import { useAppSelector } from '../../features/store/hooks';
import { MedicineDetail } from '../../widgets/medicines/detail/MedicineDetail';
import { MissingMedicine } from '../../widgets/medicines/MissingMedicine';

/** The route param is the Pickup sheet's only state, so a notification can open it at any time. */
export const MedicineDetailScreen = ({
  navigation,
  route: { params },
}: RootScreenProps<'MedicineDetail'>): ReactElement => {
  const medicine = useAppSelector(state => selectMedicine(state, params.medicineId));
  return medicine ? (
    <MedicineDetail
      key={medicine.id}
      medicine={medicine}
      isPickupOpen={params.isPickupOpen ?? false}
      onPickupOpenChange={isPickupOpen => navigation.setParams({ isPickupOpen })}
    />
  ) : (
    <MissingMedicine />
  );
};
