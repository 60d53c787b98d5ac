import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { selectBannerProblem } from '../../features/notifications/reminderStatusSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { ReminderProblemBanner } from './ReminderProblemBanner';

type ReminderBannerProps = { style?: StyleProp<ViewStyle> };

/** Shows the most serious reason that reminders may not arrive, if there is one. */
export const ReminderBanner = ({ style }: ReminderBannerProps): ReactElement | null => {
  const problem = useAppSelector(selectBannerProblem);
  return problem ? <ReminderProblemBanner problem={problem} style={style} /> : null;
};
