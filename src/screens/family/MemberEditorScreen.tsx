import { type ReactElement, useState } from 'react';

import { selectMembers } from '../../features/members/memberSelectors';
import type { RootScreenProps } from '../../features/navigation/routes';
import { useAppSelector } from '../../features/store/hooks';
import { findById } from '../../shared/lib/records';
import { MemberForm } from '../../widgets/members/MemberForm';
import { MissingMember } from '../../widgets/members/MissingMember';

export const MemberEditorScreen = ({
  navigation,
  route: { params },
}: RootScreenProps<'MemberEditor'>): ReactElement => {
  const members = useAppSelector(selectMembers);
  // Read once, so that the form outlives a deletion that is rolled back.
  const [member] = useState(() =>
    params.mode === 'edit' ? findById(members, params.memberId) : undefined,
  );

  if (params.mode === 'edit' && !member) {
    return <MissingMember />;
  }

  // When parents make themselves a child, the navigator has already removed this screen.
  const leaveScreen = (): void => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
  return (
    <MemberForm member={member} onSaved={leaveScreen} onDeleted={() => navigation.popToTop()} />
  );
};
