import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectToday } from '../../../features/clock/clockSlice';
import { useAppSelector } from '../../../features/store/hooks';
import { formatShortDate } from '../../../shared/time/format';
import { getDatePart, getTimePart, type LocalDateTime } from '../../../shared/time/localDateTime';
import { useFormatTime } from '../../../shared/time/useFormatTime';
import { DateTimeSheet } from '../../../shared/ui/DateTimeSheet';
import { Row } from '../../../shared/ui/Row';

type DateTimeRowProps = {
  label: string;
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
  isDateOnly: boolean;
  error?: string;
};

export const DateTimeRow = ({
  label,
  value,
  onChange,
  isDateOnly,
  error,
}: DateTimeRowProps): ReactElement => {
  const { t } = useTranslation('events');
  const formatTime = useFormatTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const day = formatShortDate(getDatePart(value), useAppSelector(selectToday));

  return (
    <>
      <Row
        icon={Clock}
        label={label}
        value={isDateOnly ? day : t('dayAndTime', { day, time: formatTime(getTimePart(value)) })}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimeSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={label}
        mode={isDateOnly ? 'date' : 'datetime'}
        value={value}
        onConfirm={onChange}
      />
    </>
  );
};
