import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectMemberMedicines } from '../../features/members/memberAgenda';
import { selectCanManageFamily, selectMember } from '../../features/members/memberSelectors';
import type { RootScreenProps } from '../../features/navigation/routes';
import { useAppSelector } from '../../features/store/hooks';
import { IconButton } from '../../shared/ui/IconButton';
import { Screen } from '../../shared/ui/Screen';
import { ScreenBody } from '../../shared/ui/ScreenBody';
import { SectionHeading } from '../../shared/ui/SectionHeading';
import { StackHeader } from '../../shared/ui/StackHeader';
import { MedicineCard } from '../../widgets/medicines/MedicineCard';
import { MemberAgenda } from '../../widgets/members/MemberAgenda';
import { MissingMember } from '../../widgets/members/MissingMember';
import { ProfileHeading } from '../../widgets/members/ProfileHeading';
import { ProfileShortcuts } from '../../widgets/members/ProfileShortcuts';

export const MemberProfileScreen = ({
  navigation,
  route,
}: RootScreenProps<'MemberProfile'>): ReactElement => {
  const { memberId } = route.params;
  const { t } = useTranslation('family');
  const member = useAppSelector(state => selectMember(state, memberId));
  const medicines = useAppSelector(state => selectMemberMedicines(state, memberId));
  const canManageFamily = useAppSelector(selectCanManageFamily);

  if (!member) {
    return <MissingMember />;
  }

  const editButton = (
    <IconButton
      icon={SquarePen}
      label={t('profile.edit', { name: member.name })}
      onPress={() => navigation.navigate('MemberEditor', { mode: 'edit', memberId })}
    />
  );
  return (
    <Screen>
      <StackHeader right={canManageFamily && editButton} />
      <ScreenBody>
        <ProfileHeading member={member} />
        {canManageFamily && <ProfileShortcuts memberId={memberId} />}
        <MemberAgenda member={member} />
        {medicines.length > 0 && <SectionHeading title={t('profile.medicines')} />}
        {medicines.map(medicine => (
          <MedicineCard key={medicine.id} medicine={medicine} />
        ))}
      </ScreenBody>
    </Screen>
  );
};
