import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../features/members/memberSchema';
import { selectActiveMember } from '../../features/members/memberSelectors';
import type { ChangeThunk } from '../../features/persistence/runChange';
import type { PinCredentials } from '../../features/pins/pinCredentials';
import { isPinRequired } from '../../features/pins/pinSelectors';
import { resetPin, type Verification } from '../../features/pins/pinThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { PinChallenge } from './PinChallenge';
import { PinOverlay } from './PinOverlay';
import { PinSetup } from './PinSetup';
import { RecoveryCodeForm } from './RecoveryCodeForm';

type UnlockStepsProps = {
  member: Member;
  onSubmit: (pin: string) => Promise<Verification | undefined>;
};

type MemberUnlock = {
  /** Render it anywhere in the component. */
  unlockOverlay: ReactElement;
  unlockMember: (member: Member) => void;
  /** True while the PIN is being asked for, and while the change runs. */
  isUnlocking: boolean;
};

/** The PIN pad and, for a forgotten PIN, the recovery code followed by a new PIN. */
const UnlockSteps = ({ member, onSubmit }: UnlockStepsProps): ReactElement => {
  const dispatch = useAppDispatch();
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  const [acceptedCode, setAcceptedCode] = useState<string | null>(null);

  if (acceptedCode !== null) {
    const replacePin = async (credentials: PinCredentials): Promise<void> => {
      const result = await dispatch(resetPin(member.id, acceptedCode, credentials));
      if (result.isOk) {
        await onSubmit(credentials.pin);
      }
    };
    return <PinSetup memberName={member.name} onComplete={replacePin} />;
  }
  return isPinForgotten ? (
    <RecoveryCodeForm
      memberId={member.id}
      onAccepted={setAcceptedCode}
      onBack={() => setIsPinForgotten(false)}
    />
  ) : (
    <PinChallenge member={member} onSubmit={onSubmit} onForgot={() => setIsPinForgotten(true)} />
  );
};

/** Dispatches `createChange` for a member, after asking for their PIN if they need one. */
export const useMemberUnlock = (
  createChange: (memberId: string, pin?: string) => ChangeThunk<Verification>,
): MemberUnlock => {
  const { t } = useTranslation('pins');
  const dispatch = useAppDispatch();
  const activeMember = useAppSelector(selectActiveMember);
  const [lockedMember, setLockedMember] = useState<Member | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const closeOverlay = (): void => setLockedMember(null);

  const submitChange = async (
    memberId: string,
    pin?: string,
  ): Promise<Verification | undefined> => {
    setIsSubmitting(true);
    const result = await dispatch(createChange(memberId, pin));
    setIsSubmitting(false);
    const verification = result.isOk ? result.value : undefined;
    if (verification === 'accepted') {
      closeOverlay();
    }
    return verification;
  };

  return {
    unlockOverlay: (
      <PinOverlay isOpen={lockedMember !== null} onClose={closeOverlay} label={t('unlock.message')}>
        {lockedMember && (
          <UnlockSteps member={lockedMember} onSubmit={pin => submitChange(lockedMember.id, pin)} />
        )}
      </PinOverlay>
    ),
    unlockMember: member =>
      isPinRequired(member, activeMember) ? setLockedMember(member) : submitChange(member.id),
    isUnlocking: lockedMember !== null || isSubmitting,
  };
};
