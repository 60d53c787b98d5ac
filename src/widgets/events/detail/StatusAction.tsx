import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setOccurrenceStatus } from '../../../features/events/eventThunks';
import { getOccurrenceKey, type Occurrence } from '../../../features/events/occurrences';
import { selectCanManageFamily } from '../../../features/members/memberSelectors';
import { useAppDispatch, useAppSelector } from '../../../features/store/hooks';
import { useDelayedValue } from '../../../shared/lib/useDelayedValue';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { DOUBLE_TAP_MS } from '../../doses/tapTiming';

type StatusActionProps = { occurrence: Occurrence };

const BUTTONS = {
  scheduled: { labelKey: 'detail.markDone', icon: Check, variant: 'primary', newStatus: 'done' },
  done: {
    labelKey: 'detail.markNotDone',
    icon: Undo2,
    variant: 'secondary',
    newStatus: 'scheduled',
  },
} as const;

/** Mark done or its reversal, or the reason that neither is offered. */
export const StatusAction = ({ occurrence }: StatusActionProps): ReactElement => {
  const { t } = useTranslation('events');
  const dispatch = useAppDispatch();
  const canManage = useAppSelector(selectCanManageFamily);
  const { status } = occurrence;
  // The second tap of a double tap would reverse the first, and with it a pickup's stock.
  const hasJustChanged = useDelayedValue(status, DOUBLE_TAP_MS) !== status;

  if (status === 'cancelled' || !canManage) {
    return (
      <Text variant="secondary" tone="secondary" isCentred>
        {t(status === 'cancelled' ? 'detail.cancelled' : 'detail.readOnly')}
      </Text>
    );
  }
  const { labelKey, newStatus, ...buttonProps } = BUTTONS[status];
  return (
    <Button
      {...buttonProps}
      label={t(labelKey)}
      isDisabled={hasJustChanged}
      onPress={() => dispatch(setOccurrenceStatus(getOccurrenceKey(occurrence), newStatus))}
    />
  );
};
