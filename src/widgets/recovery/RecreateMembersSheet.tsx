import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectReferencedMemberIds } from '../../features/members/lostMembers';
import {
  type RecreatedFamily,
  recreatedFamilySchema,
  recreateMembers,
} from '../../features/members/recreateMembers';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { createId } from '../../shared/lib/records';
import { Button } from '../../shared/ui/Button';
import { Divider } from '../../shared/ui/Divider';
import { FieldError } from '../../shared/ui/FieldError';
import { Sheet } from '../../shared/ui/Sheet';
import { LostMemberFields } from './LostMemberFields';

type RecreateMembersSheetProps = { isOpen: boolean; onClose: () => void };

/** The form outlives the sheet, so closing it loses nothing that was typed. */
export const RecreateMembersSheet = ({
  isOpen,
  onClose,
}: RecreateMembersSheetProps): ReactElement => {
  const { t } = useTranslation('recovery', { keyPrefix: 'lostMembers' });
  const dispatch = useAppDispatch();
  const memberIds = useAppSelector(selectReferencedMemberIds);
  const { control, handleSubmit, formState } = useForm<RecreatedFamily>({
    resolver: zodResolver(recreatedFamilySchema),
    defaultValues: {
      members: memberIds.map((memberId, index) => ({
        memberId,
        name: '',
        role: index === 0 ? 'parent' : 'child',
      })),
    },
  });
  const { fields, append } = useFieldArray({ control, name: 'members' });
  const save = handleSubmit(family => dispatch(recreateMembers(family)));

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('formTitle')}
      subtitle={t('formNote')}
      footer={
        <>
          <FieldError message={formState.errors.members?.root?.message} />
          <Button label={t('save')} isLoading={formState.isSubmitting} onPress={save} />
          <Button
            label={t('add')}
            icon={Plus}
            variant="text"
            onPress={() => append({ memberId: createId(), name: '', role: 'parent' })}
          />
        </>
      }
    >
      {fields.map(({ id, memberId }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <LostMemberFields control={control} index={index} memberId={memberId} />
        </Fragment>
      ))}
    </Sheet>
  );
};
