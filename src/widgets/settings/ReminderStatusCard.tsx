import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Send from 'lucide-react-native/icons/send';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatInstant } from '../../features/localisation/useFormatInstant';
import {
  selectIsBatteryRestricted,
  selectReminderCoverage,
  selectReminderProblems,
} from '../../features/notifications/reminderStatusSelectors';
import {
  openSystemSettings,
  sendTestReminder,
} from '../../features/notifications/reminderStatusThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { IconTile } from '../../shared/ui/IconTile';
import { Row } from '../../shared/ui/Row';
import { ReminderProblemBanner } from '../reminders/ReminderProblemBanner';

type ReminderStatusCardProps = { isReadOnly: boolean };

const EXTERNAL_LINK_ICON = <Icon icon={ExternalLink} tone="decorative" size={18} />;

const CoverageRow = ({ hasProblem }: { hasProblem: boolean }): ReactElement => {
  const { t } = useTranslation('settings', { keyPrefix: 'status' });
  const coverage = useAppSelector(selectReminderCoverage);
  const formatInstant = useFormatInstant();
  return (
    <Row
      leading={<IconTile icon={BellRing} hue={hasProblem ? 'indigo' : 'success'} />}
      label={t(hasProblem ? 'upcoming' : 'on')}
      description={
        coverage
          ? t(coverage.hasMore ? 'setUntil' : 'allSet', {
              when: formatInstant(Date.parse(coverage.lastFireAt)),
            })
          : t('noneSet')
      }
    />
  );
};

/** Each problem with its fix, then how far ahead reminders are set, and the ways to check them. */
export const ReminderStatusCard = ({ isReadOnly }: ReminderStatusCardProps): ReactElement => {
  const { t } = useTranslation('settings', { keyPrefix: 'status' });
  const dispatch = useAppDispatch();
  const problems = useAppSelector(selectReminderProblems);
  const isBatteryRestricted = useAppSelector(selectIsBatteryRestricted);
  const hasPermission = !problems.includes('permission');
  // After a failure, the stored list does not tell which reminders will arrive.
  const isCoverageKnown = hasPermission && !problems.includes('scheduling');

  return (
    <>
      {problems.map(problem => (
        <ReminderProblemBanner key={problem} problem={problem} />
      ))}
      {(isCoverageKnown || !isReadOnly) && (
        <Card variant="divided">
          {isCoverageKnown && <CoverageRow hasProblem={problems.length > 0} />}
          {hasPermission && !isReadOnly && (
            <Row
              icon={Send}
              label={t('test')}
              trailing={null}
              onPress={() => dispatch(sendTestReminder())}
            />
          )}
          {!isReadOnly && (
            <Row
              icon={SlidersHorizontal}
              label={t('systemSettings')}
              trailing={EXTERNAL_LINK_ICON}
              onPress={() => dispatch(openSystemSettings('notifications'))}
            />
          )}
          {isBatteryRestricted && !isReadOnly && (
            <Row
              icon={BatteryMedium}
              label={t('battery')}
              description={t('batteryNote')}
              trailing={EXTERNAL_LINK_ICON}
              onPress={() => dispatch(openSystemSettings('battery'))}
            />
          )}
        </Card>
      )}
    </>
  );
};
