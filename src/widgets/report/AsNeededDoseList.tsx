import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoseLog } from '../../features/doses/doseLogSchema';
import { formatAmount } from '../../features/localisation/formatAmount';
import { formatDoseTime } from '../../features/report/reportText';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { SPACING } from '../../shared/theme/tokens';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { Button } from '../../shared/ui/Button';
import { Text } from '../../shared/ui/Text';

type AsNeededDoseListProps = { doses: DoseLog[] };

const COLLAPSED_DOSE_COUNT = 5;

export const AsNeededDoseList = ({ doses }: AsNeededDoseListProps): ReactElement => {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const formatTime = useFormatTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDoses = isExpanded ? doses : doses.slice(0, COLLAPSED_DOSE_COUNT);

  if (doses.length === 0) {
    return <Text tone="secondary">{t('asNeededCount', { count: 0 })}</Text>;
  }
  return (
    <View>
      <Text variant="bodyStrong" style={styles.count}>
        {t('asNeededCount', { count: doses.length })}
      </Text>
      {visibleDoses.map(dose => (
        <View key={dose.id} style={styles.dose}>
          <Text tone="secondary">{formatDoseTime(dose, formatTime)}</Text>
          <Text variant="label">{formatAmount(dose.amount, dose.unit)}</Text>
        </View>
      ))}
      {visibleDoses.length < doses.length && (
        <Button
          variant="text"
          isCompact
          label={t('showAll', { count: doses.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  count: { paddingBottom: SPACING.sm },
  dose: {
    borderTopColor: colours.border,
    borderTopWidth: 1,
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
  },
}));
