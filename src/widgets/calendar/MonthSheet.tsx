import { monthsInYear } from 'date-fns/constants';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectToday } from '../../features/clock/clockSlice';
import { useAppSelector } from '../../features/store/hooks';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../shared/theme/tokens';
import { formatDate } from '../../shared/time/format';
import { getMonth, type LocalMonth, padNumber } from '../../shared/time/localDate';
import { IconButton } from '../../shared/ui/IconButton';
import { ScalePressable } from '../../shared/ui/ScalePressable';
import { Sheet } from '../../shared/ui/Sheet';
import { Text } from '../../shared/ui/Text';

type MonthChooserProps = { selectedMonth: LocalMonth; onSelect: (month: LocalMonth) => void };

type MonthSheetProps = MonthChooserProps & { isOpen: boolean; onClose: () => void };

const MonthChooser = ({ selectedMonth, onSelect }: MonthChooserProps) => {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const currentMonth = getMonth(useAppSelector(selectToday));
  const [year, setYear] = useState(Number(selectedMonth.slice(0, 4)));
  const months = Array.from(
    { length: monthsInYear },
    (_, index) => `${year}-${padNumber(index + 1)}`,
  );
  return (
    <>
      <View style={styles.yearRow}>
        <IconButton
          icon={ChevronLeft}
          label={t('jump.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="title" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('jump.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.months}>
        {months.map(month => (
          <ScalePressable
            key={month}
            role="radio"
            aria-checked={month === selectedMonth}
            aria-label={formatDate(`${month}-01`, 'monthAndYear')}
            onPress={() => onSelect(month)}
            style={[
              styles.month,
              month === currentMonth && styles.currentMonth,
              month === selectedMonth && styles.selectedMonth,
            ]}
          >
            <Text variant="rowTitle" tone={month === selectedMonth ? 'onAccent' : 'primary'}>
              {formatDate(`${month}-01`, 'shortMonth')}
            </Text>
          </ScalePressable>
        ))}
      </View>
    </>
  );
};

export const MonthSheet = ({ isOpen, onClose, ...chooserProps }: MonthSheetProps): ReactElement => {
  const { t } = useTranslation('calendar');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('jump.title')}>
      <MonthChooser {...chooserProps} />
    </Sheet>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  yearRow: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: {
    alignItems: 'center',
    backgroundColor: colours.inputBackground,
    borderColor: colours.inputBackground,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZES.control,
  },
  currentMonth: { borderColor: colours.accent },
  selectedMonth: { backgroundColor: colours.accent, borderColor: colours.accent },
}));
