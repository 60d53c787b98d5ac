import type { ReactElement } from 'react';

import { selectBannerProblem } from '../../features/notifications/reminderStatusSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { ReminderProblemBanner } from './ReminderProblemBanner';

/** Shows the most serious reason that reminders may not arrive, if there is one. */
export const ReminderBanner = (): ReactElement | null => {
  const problem = useAppSelector(selectBannerProblem);
  const isLargeText = useIsLargeText();
  return problem ? <ReminderProblemBanner problem={problem} isBrief={isLargeText} /> : null;
};
