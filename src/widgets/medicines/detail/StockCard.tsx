import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectToday } from '../../../features/clock/clockSlice';
import { formatAmount } from '../../../features/localisation/formatAmount';
import { useFormatDayAndTime } from '../../../features/localisation/useFormatDayAndTime';
import type { Medicine } from '../../../features/medicines/medicineSchema';
import { selectOpenPickup } from '../../../features/medicines/medicineSelectors';
import { adjustStock } from '../../../features/medicines/medicineThunks';
import { isAsNeeded } from '../../../features/medicines/schedule';
import { isLowStock } from '../../../features/medicines/stock';
import { useSupply } from '../../../features/medicines/useSupply';
import { useAppDispatch, useAppSelector } from '../../../features/store/hooks';
import { SIZES, SPACING } from '../../../shared/theme/tokens';
import { Badge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { IconButton } from '../../../shared/ui/IconButton';
import { joinLabels } from '../../../shared/ui/joinLabels';
import { ScalePressable } from '../../../shared/ui/ScalePressable';
import { Text } from '../../../shared/ui/Text';
import { getStockBadge } from '../medicineBadges';
import { StockSheet } from './StockSheet';
import { useDepletionText } from './useDepletionText';

type StockCardProps = { medicine: Medicine; canEdit: boolean; onOpenPickup: () => void };

/** The figure is already large, and shares its row with two buttons. */
const MAX_STOCK_FONT_SCALE = 1.3;

export const StockCard = ({ medicine, canEdit, onOpenPickup }: StockCardProps): ReactElement => {
  const { t } = useTranslation('medicines');
  const dispatch = useAppDispatch();
  const formatDayAndTime = useFormatDayAndTime();
  const depletionText = useDepletionText(medicine);
  const badge = getStockBadge(medicine, useSupply(medicine), useAppSelector(selectToday));
  const pickup = useAppSelector(state => selectOpenPickup(state, medicine.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const stock = formatAmount(medicine.stock, medicine.doseUnit);
  const step = { amount: formatAmount(1, medicine.doseUnit) };
  const pickupText = pickup && t('pickup.bookedFor', { when: formatDayAndTime(pickup.start) });
  const figure = (
    <>
      <Text variant="secondary" tone="secondary">
        {t('stock.title')}
      </Text>
      <View style={styles.row}>
        <Text variant="title" maxFontSizeMultiplier={MAX_STOCK_FONT_SCALE} testID="stock">
          {stock}
        </Text>
        {canEdit && <Icon icon={Pencil} tone="secondary" size={SIZES.smallIcon} />}
      </View>
    </>
  );

  const isLow = badge !== undefined && isLowStock(medicine);
  // An as-needed medicine's badge would only repeat the figure, unless the stock is low.
  const supply = badge && (isLow || !isAsNeeded(medicine)) && (
    <View style={[styles.row, styles.supply]}>
      <Badge {...badge} />
      <Text variant="secondary" tone="secondary">
        {depletionText}
      </Text>
    </View>
  );

  if (!canEdit) {
    return (
      <Card>
        <View accessible>{figure}</View>
        {supply}
        {pickupText && <Badge label={pickupText} hue="accent" icon={ShoppingBag} />}
      </Card>
    );
  }

  return (
    <Card>
      <View style={styles.row}>
        <ScalePressable
          aria-label={joinLabels(t('stock.adjust'), stock)}
          onPress={() => setIsSheetOpen(true)}
          style={styles.figure}
        >
          {figure}
        </ScalePressable>
        <IconButton
          icon={Minus}
          label={t('stock.decrease', step)}
          isDisabled={medicine.stock === 0}
          onPress={() => dispatch(adjustStock(medicine.id, -1))}
        />
        <IconButton
          icon={Plus}
          label={t('stock.increase', step)}
          onPress={() => dispatch(adjustStock(medicine.id, 1))}
        />
      </View>
      {supply}
      <Button
        label={pickupText ?? t('pickup.schedule')}
        variant={isLow && !pickup ? 'primary' : 'secondary'}
        icon={ShoppingBag}
        onPress={onOpenPickup}
      />
      <StockSheet medicine={medicine} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  figure: { flex: 1 },
  supply: { flexWrap: 'wrap', marginTop: -SPACING.xs },
});
