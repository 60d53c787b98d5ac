import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { selectToday } from '../../features/clock/clockSlice';
import type { DoseLog } from '../../features/doses/doseLogSchema';
import { formatAmount } from '../../features/localisation/formatAmount';
import { formatDay } from '../../features/localisation/formatDay';
import { useAppSelector } from '../../features/store/hooks';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { SPACING } from '../../shared/theme/tokens';
import { getDatePart, getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { AgendaRow } from '../../shared/ui/AgendaRow';
import { DoseStateIcon } from './DoseStateIcon';
import { useDoseStatus } from './useDoseStatus';

type DoseLogRowProps = { dose: DoseLog; onPress?: (dose: DoseLog) => void };

export const DoseLogRow = memo(({ dose, onPress }: DoseLogRowProps): ReactElement => {
  const styles = useStyles();
  const formatTime = useFormatTime();
  const status = useDoseStatus(dose);
  const today = useAppSelector(selectToday);
  return (
    <View style={styles.row}>
      <AgendaRow
        time={formatTime(getTimePart(dose.scheduledAt))}
        status={status.text}
        statusTone={status.tone}
        title={formatDay(getDatePart(dose.scheduledAt), today)}
        subtitle={formatAmount(dose.amount, dose.unit)}
        trailing={<DoseStateIcon state={dose.state} />}
        onPress={onPress && (() => onPress(dose))}
        testID={`doseLog.${dose.scheduledAt}`}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colours }) => ({
  row: { backgroundColor: colours.surface, paddingHorizontal: SPACING.lg },
}));
