import { useTranslation } from 'react-i18next';

import { selectNowDateTime, selectToday } from '../../features/clock/clockSlice';
import type { DoseLog } from '../../features/doses/doseLogSchema';
import { formatDay } from '../../features/localisation/formatDay';
import { useFormatDayAndTime } from '../../features/localisation/useFormatDayAndTime';
import { useMemberName } from '../../features/members/useMemberName';
import { useAppSelector } from '../../features/store/hooks';
import { useServices } from '../../shared/services/ServicesContext';
import type { Tone } from '../../shared/theme/tones';
import { convertToLocalDateTime } from '../../shared/time/instant';
import { getDatePart, getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';

type DoseStatus = { text: string; tone: Tone };

/** Returns the status line of a dose, such as "Due now" or "Taken 08:04 by Priya". */
export const useDoseStatus = (dose: DoseLog): DoseStatus => {
  const { t } = useTranslation('doses');
  const { clock } = useServices();
  const formatTime = useFormatTime();
  const formatDayAndTime = useFormatDayAndTime();
  const today = useAppSelector(selectToday);
  const isDue = useAppSelector(state => dose.scheduledAt <= selectNowDateTime(state));
  const name = useMemberName(dose.actedByMemberId);
  const date = getDatePart(dose.scheduledAt);

  if (dose.state === 'missed') {
    return { text: t('states.missed'), tone: 'danger' };
  }
  if (dose.state === 'pending') {
    if (!isDue) {
      return {
        text: t(date === today ? 'status.laterToday' : 'status.planned'),
        tone: 'secondary',
      };
    }
    const day = formatDay(date, today, 'inline');
    return {
      text: date === today ? t('status.due') : t('status.dueSince', { day }),
      tone: 'warning',
    };
  }

  const actedAt = dose.actedAt
    ? convertToLocalDateTime(Date.parse(dose.actedAt), clock)
    : dose.scheduledAt;
  const when =
    getDatePart(actedAt) === date ? formatTime(getTimePart(actedAt)) : formatDayAndTime(actedAt);
  const answer = t(`states.${dose.state}`);
  return {
    text: name
      ? t('status.answeredBy', { answer, when, name })
      : t('status.answered', { answer, when }),
    tone: dose.state === 'taken' ? 'success' : 'secondary',
  };
};
