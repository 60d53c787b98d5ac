import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectToday } from '../../features/clock/clockSlice';
import { describeSchedule, formatMedicineName } from '../../features/medicines/describeMedicine';
import type { Medicine } from '../../features/medicines/medicineSchema';
import { useSupply } from '../../features/medicines/useSupply';
import { useAppSelector } from '../../features/store/hooks';
import { SPACING } from '../../shared/theme/tokens';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { Badge } from '../../shared/ui/Badge';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { joinLabels } from '../../shared/ui/joinLabels';
import { ScalePressable } from '../../shared/ui/ScalePressable';
import { Text } from '../../shared/ui/Text';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { useIsNarrowWindow } from '../../shared/ui/useIsNarrowWindow';
import { getStatusBadge, getStockBadge } from './medicineBadges';
import { MedicineTile } from './MedicineTile';

type MedicineCardProps = {
  medicine: Medicine;
  /** Shown below the summary, outside the area that opens the medicine. */
  children?: ReactNode;
};

export const MedicineCard = ({ medicine, children }: MedicineCardProps): ReactElement => {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const name = formatMedicineName(medicine);
  const schedule = describeSchedule(medicine, useFormatTime());
  const statusBadge = getStatusBadge(medicine, today);
  const stockBadge = getStockBadge(medicine, useSupply(medicine), today);

  return (
    <Card testID={`medicine.${medicine.id}`}>
      <ScalePressable
        aria-label={joinLabels(name, schedule, statusBadge.label, stockBadge?.label)}
        onPress={() => navigation.navigate('MedicineDetail', { medicineId: medicine.id })}
        style={styles.row}
      >
        {!isLargeText && <MedicineTile medicine={medicine} size={48} />}
        <View style={styles.texts}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary" tone="secondary">
            {schedule}
          </Text>
          <View style={styles.badges}>
            <Badge {...statusBadge} />
            {stockBadge && <Badge {...stockBadge} />}
          </View>
        </View>
        {!isNarrowWindow && <Icon icon={ChevronRight} tone="decorative" size={20} />}
      </ScalePressable>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
