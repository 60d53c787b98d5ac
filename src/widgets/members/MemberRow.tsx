import type { ReactElement, ReactNode } from 'react';

import type { Member } from '../../features/members/memberSchema';
import { Avatar } from '../../shared/ui/Avatar';
import { Row } from '../../shared/ui/Row';

type MemberRowProps = {
  member: Member;
  /** Defaults to the member's name. */
  label?: string;
  description?: string;
  trailing?: ReactNode;
  onPress?: () => void;
};

export const MemberRow = ({ member, ...rowProps }: MemberRowProps): ReactElement => (
  <Row
    label={member.name}
    leading={<Avatar name={member.name} colour={member.colour} size={44} />}
    {...rowProps}
  />
);
