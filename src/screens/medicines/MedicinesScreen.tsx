import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectMedicines } from '../../features/medicines/medicineSelectors';
import { selectCanManageFamily } from '../../features/members/memberSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FloatingAddButton } from '../../shared/ui/FloatingAddButton';
import { Screen } from '../../shared/ui/Screen';
import { ScreenBody } from '../../shared/ui/ScreenBody';
import { TabHeader } from '../../shared/ui/TabHeader';
import { MEDICINE_ILLUSTRATION } from '../../widgets/medicines/formIcons';
import { MedicinesOverview } from '../../widgets/medicines/MedicinesOverview';
import { MemberSwitcher } from '../../widgets/members/MemberSwitcher';
import { ReminderBanner } from '../../widgets/reminders/ReminderBanner';

export const MedicinesScreen = (): ReactElement => {
  const { t } = useTranslation(['medicines', 'common']);
  const navigation = useNavigation();
  const hasMedicines = useAppSelector(state => selectMedicines(state).length > 0);
  const canManageFamily = useAppSelector(selectCanManageFamily);
  const addAction = {
    label: t('add'),
    onPress: () => navigation.navigate('MedicineEditor', { mode: 'create' }),
  };

  if (hasMedicines) {
    return (
      <Screen>
        <MedicinesOverview />
        {canManageFamily && <FloatingAddButton {...addAction} />}
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title={t('common:tabs.Medicines')} right={<MemberSwitcher />} />
      <ScreenBody>
        <ReminderBanner />
        <EmptyState
          icons={MEDICINE_ILLUSTRATION}
          title={t('empty.title')}
          message={t(canManageFamily ? 'empty.message' : 'empty.childMessage')}
          action={canManageFamily ? { ...addAction, icon: Plus } : undefined}
        />
      </ScreenBody>
    </Screen>
  );
};
