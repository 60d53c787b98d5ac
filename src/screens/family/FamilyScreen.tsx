import { useNavigation } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import Heart from 'lucide-react-native/icons/heart';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCanManageFamily, selectMembers } from '../../features/members/memberSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FloatingAddButton } from '../../shared/ui/FloatingAddButton';
import { Screen } from '../../shared/ui/Screen';
import { ScreenBody } from '../../shared/ui/ScreenBody';
import { TabHeader } from '../../shared/ui/TabHeader';
import { useIsShortWindow } from '../../shared/ui/useIsShortWindow';
import { MemberCard } from '../../widgets/members/MemberCard';
import { MemberSwitcher } from '../../widgets/members/MemberSwitcher';

export const FamilyScreen = (): ReactElement => {
  const { t } = useTranslation(['family', 'common']);
  const navigation = useNavigation();
  const members = useAppSelector(selectMembers);
  const canManageFamily = useAppSelector(selectCanManageFamily);
  const isShortWindow = useIsShortWindow();
  const hasOneMember = members.length === 1;
  const hasFloatingButton = canManageFamily && !hasOneMember;
  const addMember = (): void => navigation.navigate('MemberEditor', { mode: 'create' });

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Family')} right={<MemberSwitcher />} />
      <ScreenBody hasFloatingButton={hasFloatingButton} testID="family.members">
        {members.map(member => (
          <MemberCard key={member.id} member={member} />
        ))}
        {canManageFamily && hasOneMember && (
          <EmptyState
            isCompact={isShortWindow}
            icons={[Baby, Users, Heart]}
            title={t('invitation.title')}
            message={t('invitation.message')}
            action={{ label: t('add'), onPress: addMember }}
          />
        )}
      </ScreenBody>
      {hasFloatingButton && <FloatingAddButton label={t('add')} onPress={addMember} />}
    </Screen>
  );
};
