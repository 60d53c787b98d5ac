import type { LucideIcon } from 'lucide-react-native';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderProblem } from '../../features/notifications/reminderStatusSelectors';
import { fixReminderProblem } from '../../features/notifications/reminderStatusThunks';
import { useAppDispatch } from '../../features/store/hooks';
import type { ThemeHue } from '../../shared/theme/themes';
import { Banner } from '../../shared/ui/Banner';

type ReminderProblemBannerProps = {
  problem: ReminderProblem;
  /** Leaves out the explanation. */
  isBrief?: boolean;
};

const APPEARANCES: Record<ReminderProblem, { icon: LucideIcon; hue: ThemeHue }> = {
  permission: { icon: BellOff, hue: 'warning' },
  channel: { icon: BellOff, hue: 'warning' },
  scheduling: { icon: TriangleAlert, hue: 'danger' },
  exactAlarms: { icon: AlarmClockOff, hue: 'warning' },
};

export const ReminderProblemBanner = ({
  problem,
  isBrief = false,
}: ReminderProblemBannerProps): ReactElement => {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const title = t(`problem.${problem}.title`);
  return (
    <Banner
      {...APPEARANCES[problem]}
      title={isBrief ? undefined : title}
      message={isBrief ? title : t(`problem.${problem}.message`)}
      action={{
        label: t(`problem.${problem}.action`),
        onPress: () => dispatch(fixReminderProblem(problem)),
      }}
    />
  );
};
