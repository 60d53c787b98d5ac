import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoseSlot } from '../../features/calendar/doseSlots';
import { formatDate } from '../../shared/time/format';
import { getDatePart } from '../../shared/time/localDateTime';
import { Sheet } from '../../shared/ui/Sheet';
import { DoseRow } from '../doses/DoseRow';

type DoseSheetProps = { isOpen: boolean; doses: DoseSlot['doses']; onClose: () => void };

export const DoseSheet = ({ isOpen, doses, onClose }: DoseSheetProps): ReactElement => {
  const { t } = useTranslation('calendar');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('doses.sheetTitle', { count: doses.length })}
      subtitle={formatDate(getDatePart(doses[0].scheduledAt), 'full')}
    >
      <View>
        {doses.map(dose => (
          <DoseRow key={dose.id} dose={dose} isPressable={false} />
        ))}
      </View>
    </Sheet>
  );
};
