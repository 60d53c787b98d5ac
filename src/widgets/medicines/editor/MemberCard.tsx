import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectMembers } from '../../../features/members/memberSelectors';
import { useAppSelector } from '../../../features/store/hooks';
import { findById } from '../../../shared/lib/records';
import { AvatarPicker } from '../../../shared/ui/AvatarPicker';
import { Card } from '../../../shared/ui/Card';
import { Field } from '../../../shared/ui/Field';
import { useMedicineFormContext } from './useMedicineFormContext';

export const MemberCard = (): ReactElement => {
  const { t } = useTranslation('medicines');
  const { control, getValues } = useMedicineFormContext();
  const { field, fieldState } = useController({ control, name: 'memberId' });
  const members = useAppSelector(selectMembers);
  const savedMember = findById(members, getValues('savedMemberId'));
  const isReassigned = savedMember !== undefined && savedMember.id !== field.value;
  return (
    <Card>
      <Field
        label={t('editor.member')}
        hint={isReassigned ? t('editor.reassignHint', { name: savedMember.name }) : undefined}
        error={fieldState.error?.message}
      >
        <AvatarPicker
          label={t('editor.member')}
          people={members}
          selectedIds={[field.value]}
          onChange={([memberId]) => field.onChange(memberId)}
        />
      </Field>
    </Card>
  );
};
