import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { RootState } from '../../app/store';
import type { DeferredAction } from '../../features/device/deviceSchema';
import { parseDoseId } from '../../features/doses/doseLog';
import { selectOccurrence } from '../../features/events/eventSelectors';
import { parseOccurrenceId } from '../../features/events/occurrences';
import { useFormatDayAndTime } from '../../features/localisation/useFormatDayAndTime';
import { selectMedicine } from '../../features/medicines/medicineSelectors';
import { useMemberName } from '../../features/members/useMemberName';
import { useAppSelector } from '../../features/store/hooks';
import { joinDetails } from '../../shared/lib/joinDetails';
import type { LocalDateTime } from '../../shared/time/localDateTime';
import { IconTile } from '../../shared/ui/IconTile';
import { Row } from '../../shared/ui/Row';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';

type DeferredActionRowProps = { action: DeferredAction };

type Subject = { name?: string; memberId?: string; time?: LocalDateTime };

/** The subject has no `name` once its record is deleted. */
const selectSubject = (state: RootState, { actionId, refId }: DeferredAction): Subject => {
  if (actionId === 'markDone') {
    const occurrence = selectOccurrence(state, parseOccurrenceId(refId));
    return { name: occurrence?.title, time: occurrence?.allDay ? undefined : occurrence?.start };
  }
  const dose = actionId === 'bookPickup' ? undefined : parseDoseId(refId);
  const medicine = selectMedicine(state, dose?.medicineId ?? refId);
  return { name: medicine?.name, memberId: medicine?.memberId, time: dose?.scheduledAt };
};

export const DeferredActionRow = ({ action }: DeferredActionRowProps): ReactElement => {
  const { t } = useTranslation(['family', 'notifications']);
  const formatDayAndTime = useFormatDayAndTime();
  const subject = useAppSelector(state => selectSubject(state, action), shallowEqual);
  const memberName = useMemberName(subject.memberId ?? null);
  const isLargeText = useIsLargeText();
  return (
    <Row
      leading={!isLargeText && <IconTile icon={BellRing} hue="warning" />}
      label={t(`notifications:actions.${action.actionId}`)}
      value={subject.name ?? t('deferred.missing')}
      description={joinDetails(
        memberName,
        subject.time && formatDayAndTime(subject.time, 'standalone'),
      )}
    />
  );
};
