import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../features/members/memberSchema';
import { countRemainingAttempts } from '../../features/pins/pinLockout';
import { selectPinAttempts } from '../../features/pins/pinSelectors';
import type { Verification } from '../../features/pins/pinThunks';
import { useAppSelector } from '../../features/store/hooks';
import { Button } from '../../shared/ui/Button';
import { DigitPad } from './DigitPad';
import { LockoutNotice } from './LockoutNotice';
import { PinDots } from './PinDots';
import { PinHeading } from './PinHeading';
import { useLockoutSeconds } from './useLockoutSeconds';
import { usePinEntry } from './usePinEntry';

type PinChallengeProps = {
  member: Member;
  /** Resolves to undefined when the PIN could not be checked. */
  onSubmit: (pin: string) => Promise<Verification | undefined>;
  onForgot: () => void;
};

export const PinChallenge = ({ member, onSubmit, onForgot }: PinChallengeProps): ReactElement => {
  const { t } = useTranslation('pins');
  const attempts = useAppSelector(state => selectPinAttempts(state, member.id));
  const lockoutSeconds = useLockoutSeconds(member.id);
  const [isRejected, setIsRejected] = useState(false);
  const { digitCount, isSubmitting, addDigit, deleteDigit } = usePinEntry(async pin =>
    setIsRejected((await onSubmit(pin)) === 'rejected'),
  );

  // Every attempt is stored as a failure until it is verified, which must not flash a lockout.
  const isLocked = lockoutSeconds > 0 && !isSubmitting;
  const error =
    isRejected && digitCount === 0 && attempts.lockedUntil === null
      ? t('unlock.wrongPin', { count: countRemainingAttempts(attempts) })
      : undefined;

  return (
    <>
      <PinHeading
        picture={{ member }}
        title={t('unlock.title', { name: member.name })}
        message={t('unlock.message')}
      >
        {isLocked ? (
          <LockoutNotice remainingSeconds={lockoutSeconds} />
        ) : (
          <PinDots digitCount={digitCount} error={error} />
        )}
      </PinHeading>
      <DigitPad onDigit={addDigit} onDelete={deleteDigit} isDisabled={isLocked} />
      <Button variant="text" isCompact label={t('unlock.forgot')} onPress={onForgot} />
    </>
  );
};
