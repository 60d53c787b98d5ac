import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectNowDateTime } from '../../features/clock/clockSlice';
import { useFormatDayAndTime } from '../../features/localisation/useFormatDayAndTime';
import { useAppSelector } from '../../features/store/hooks';
import type { LocalDateTime } from '../../shared/time/localDateTime';
import { DateTimeField } from '../medicines/DateTimeField';

type DoseTimeFieldProps = {
  label: string;
  /** Null means now. */
  value: LocalDateTime | null;
  onChange: (value: LocalDateTime) => void;
};

/** When a dose was answered. The thunks refuse a future time, and this field says so beforehand. */
export const DoseTimeField = ({ label, value, onChange }: DoseTimeFieldProps): ReactElement => {
  const { t } = useTranslation(['doses', 'errors']);
  const formatDayAndTime = useFormatDayAndTime();
  const now = useAppSelector(selectNowDateTime);
  return (
    <DateTimeField
      label={label}
      mode="datetime"
      value={value ?? now}
      text={value ? formatDayAndTime(value, 'standalone') : t('asNeeded.now')}
      error={value && value > now ? t('errors:change.timeInFuture') : undefined}
      onChange={onChange}
    />
  );
};
