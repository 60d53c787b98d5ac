import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectToday } from '../../features/clock/clockSlice';
import { createMemberFormSchema, getMemberFormValues } from '../../features/members/memberForm';
import type { Member } from '../../features/members/memberSchema';
import {
  selectActiveMember,
  selectIsLastParent,
  selectMembers,
} from '../../features/members/memberSelectors';
import { createMember, updateMember } from '../../features/members/memberThunks';
import { selectShouldOfferPins } from '../../features/pins/pinSelectors';
import { useAppDispatch, useAppSelector, useAppStore } from '../../features/store/hooks';
import { showToast } from '../../features/toasts/showToast';
import { Button } from '../../shared/ui/Button';
import { FormScreen } from '../../shared/ui/FormScreen';
import { useDiscardPrompt } from '../../shared/ui/useDiscardPrompt';
import { DeleteMemberButton } from './DeleteMemberButton';
import { MemberFields } from './MemberFields';
import { type PinChange, PinField } from './PinField';

type MemberFormProps = {
  /** Undefined for a new member. */
  member: Member | undefined;
  onSaved: () => void;
  onDeleted: () => void;
};

export const MemberForm = ({ member, onSaved, onDeleted }: MemberFormProps): ReactElement => {
  const { t } = useTranslation('family');
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  const members = useAppSelector(selectMembers);
  const isActiveMember = useAppSelector(selectActiveMember)?.id === member?.id;
  const isLastParent = useAppSelector(state => selectIsLastParent(state, member?.id ?? ''));
  const [pinChange, setPinChange] = useState<PinChange>();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createMemberFormSchema(today)),
    defaultValues: getMemberFormValues(member, members),
  });
  const [name, role] = useWatch({ control, name: ['name', 'role'] });
  const { discardDialog, allowLeaving } = useDiscardPrompt(
    formState.isDirty || pinChange !== undefined,
  );

  const saveMember = handleSubmit(async input => {
    const { isOk } = await dispatch(
      member ? updateMember(member.id, input, pinChange) : createMember(input, pinChange),
    );
    if (!isOk) {
      return;
    }
    // A toast would cover the sheet that offers PINs.
    if (!selectShouldOfferPins(store.getState())) {
      dispatch(showToast(t(member ? 'editor.saved' : 'editor.created', { name: input.name })));
    }
    allowLeaving();
    onSaved();
  });

  return (
    <FormScreen
      title={t(member ? 'editor.editTitle' : 'editor.createTitle')}
      footer={
        <Button label={t('editor.save')} isLoading={formState.isSubmitting} onPress={saveMember} />
      }
    >
      <MemberFields control={control} isLastParent={isLastParent} isActiveMember={isActiveMember} />
      {role === 'parent' && (
        <PinField
          hasStoredPin={Boolean(member?.pinHash)}
          memberName={name.trim() || t('editor.unnamed')}
          value={pinChange}
          onChange={setPinChange}
        />
      )}
      {member && !isLastParent && (
        <DeleteMemberButton
          member={member}
          onDeleted={() => {
            allowLeaving();
            onDeleted();
          }}
        />
      )}
      {discardDialog}
    </FormScreen>
  );
};
