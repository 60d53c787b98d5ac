import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type FamilyPreferences,
  FOLLOW_UP_MINUTES,
  SNOOZE_MINUTES,
} from '../../features/settings/settingsSchema';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { updateFamilyPreferences } from '../../features/settings/settingsThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { useServices } from '../../shared/services/ServicesContext';
import { formatWeekday } from '../../shared/time/format';
import type { Weekday } from '../../shared/time/localDate';
import { Card } from '../../shared/ui/Card';
import { Row } from '../../shared/ui/Row';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { ChoiceRow } from './ChoiceRow';

type PreferencesCardProps = { isReadOnly: boolean };

/** The region's default, Monday, Sunday and Saturday. */
const WEEK_STARTS: (Weekday | null)[] = [null, 1, 0, 6];

export const PreferencesCard = ({ isReadOnly }: PreferencesCardProps): ReactElement => {
  const { t } = useTranslation('settings', { keyPrefix: 'preferences' });
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const settings = useAppSelector(selectSettings);

  const update = (changes: Partial<FamilyPreferences>): void => {
    dispatch(updateFamilyPreferences(changes));
  };

  const formatWeekStart = (weekStart: Weekday | null): string =>
    weekStart === null
      ? t('regionWeekStart', { weekday: formatWeekday(locale.getWeekStart(), 'weekday') })
      : formatWeekday(weekStart, 'weekday');

  return (
    <Card variant="divided">
      <ChoiceRow
        icon={AlarmClock}
        label={t('snooze')}
        note={t('snoozeNote')}
        values={SNOOZE_MINUTES}
        value={settings.snoozeMinutes}
        formatValue={minutes => t('minutes', { minutes })}
        onChange={snoozeMinutes => update({ snoozeMinutes })}
        isReadOnly={isReadOnly}
      />
      <ChoiceRow
        icon={BellPlus}
        label={t('followUp')}
        note={t('followUpNote')}
        values={FOLLOW_UP_MINUTES}
        value={settings.followUpMinutes}
        formatValue={minutes => (minutes === 0 ? t('off') : t('followUpAfter', { minutes }))}
        onChange={followUpMinutes => update({ followUpMinutes })}
        isReadOnly={isReadOnly}
      />
      {isReadOnly ? (
        <Row
          icon={EyeOff}
          label={t('private')}
          value={t(settings.hasPrivateReminders ? 'on' : 'off')}
        />
      ) : (
        <SwitchRow
          icon={EyeOff}
          label={t('private')}
          description={t('privateNote')}
          isOn={settings.hasPrivateReminders}
          onChange={hasPrivateReminders => update({ hasPrivateReminders })}
        />
      )}
      <ChoiceRow
        icon={CalendarDays}
        label={t('weekStart')}
        values={WEEK_STARTS}
        value={settings.weekStart}
        formatValue={formatWeekStart}
        onChange={weekStart => update({ weekStart })}
        isReadOnly={isReadOnly}
      />
    </Card>
  );
};
