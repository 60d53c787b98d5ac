import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCanManageFamily } from '../../features/members/memberSelectors';
import { TEMPLATE_CATEGORIES } from '../../features/settings/settingsSchema';
import { useAppSelector } from '../../features/store/hooks';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { Screen } from '../../shared/ui/Screen';
import { ScreenBody } from '../../shared/ui/ScreenBody';
import { SectionHeading } from '../../shared/ui/SectionHeading';
import { TabHeader } from '../../shared/ui/TabHeader';
import { MemberSwitcher } from '../../widgets/members/MemberSwitcher';
import { AboutFooter } from '../../widgets/settings/AboutFooter';
import { BackupCard } from '../../widgets/settings/BackupCard';
import { PreferencesCard } from '../../widgets/settings/PreferencesCard';
import { ReminderStatusCard } from '../../widgets/settings/ReminderStatusCard';
import { TemplateRow } from '../../widgets/settings/TemplateRow';

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation(['settings', 'common']);
  const isReadOnly = !useAppSelector(selectCanManageFamily);
  return (
    <Screen>
      <TabHeader title={t('common:tabs.Settings')} right={<MemberSwitcher />} />
      <ScreenBody>
        {isReadOnly && <Banner icon={Lock} hue="indigo" message={t('readOnly')} />}
        <ReminderStatusCard isReadOnly={isReadOnly} />
        <SectionHeading title={t('templates.title')} />
        <Card variant="divided">
          {TEMPLATE_CATEGORIES.map(category => (
            <TemplateRow key={category} category={category} isReadOnly={isReadOnly} />
          ))}
        </Card>
        <SectionHeading title={t('preferences.title')} />
        <PreferencesCard isReadOnly={isReadOnly} />
        {!isReadOnly && (
          <>
            <SectionHeading title={t('backup.title')} />
            <BackupCard />
          </>
        )}
        <AboutFooter />
      </ScreenBody>
    </Screen>
  );
};
