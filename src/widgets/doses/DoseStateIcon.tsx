import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';

import type { DoseState } from '../../features/doses/doseLogSchema';
import { Icon } from '../../shared/ui/Icon';

const STATE_ICONS = {
  pending: { icon: Clock, tone: 'secondary' },
  taken: { icon: CircleCheck, tone: 'success' },
  skipped: { icon: CircleMinus, tone: 'secondary' },
  missed: { icon: CircleX, tone: 'danger' },
} as const;

/** Memoised, because a recycled row of the dose log usually keeps its state. */
export const DoseStateIcon = memo(
  ({ state }: { state: DoseState }): ReactElement => <Icon {...STATE_ICONS[state]} size={26} />,
);
