import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { selectIsLastParent } from '../../features/members/memberSelectors';
import { recoveryCodeSchema } from '../../features/pins/pinCredentials';
import { checkRecoveryCode } from '../../features/pins/pinThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { ControlledTextField } from '../../shared/ui/ControlledTextField';
import { LockoutNotice } from './LockoutNotice';
import { PinHeading } from './PinHeading';
import { useLockoutSeconds } from './useLockoutSeconds';

type RecoveryCodeFormProps = {
  memberId: string;
  onAccepted: (code: string) => void;
  onBack: () => void;
};

const resolver = zodResolver(z.object({ code: recoveryCodeSchema }));

export const RecoveryCodeForm = ({
  memberId,
  onAccepted,
  onBack,
}: RecoveryCodeFormProps): ReactElement => {
  const { t } = useTranslation('pins');
  const dispatch = useAppDispatch();
  const isLastParent = useAppSelector(state => selectIsLastParent(state, memberId));
  const lockoutSeconds = useLockoutSeconds(memberId);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: { code: '' },
  });
  const isLocked = lockoutSeconds > 0 && !formState.isSubmitting;

  const submitCode = handleSubmit(async ({ code }) => {
    const result = await dispatch(checkRecoveryCode(memberId, code));
    if (result.isOk && result.value === 'accepted') {
      onAccepted(code);
    } else if (result.isOk && result.value === 'rejected') {
      setError('code', { message: t('recovery.wrongCode') });
    }
  });

  return (
    <>
      <PinHeading
        picture={{ icon: KeyRound }}
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <ControlledTextField
          control={control}
          name="code"
          label={t('recovery.field')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => submitCode()}
        />
        {isLocked ? (
          <LockoutNotice remainingSeconds={lockoutSeconds} />
        ) : (
          <Button label={t('continue')} isLoading={formState.isSubmitting} onPress={submitCode} />
        )}
      </PinHeading>
      {!isLastParent && (
        <Banner
          icon={Users}
          hue="accent"
          title={t('recovery.otherParentTitle')}
          message={t('recovery.otherParent')}
        />
      )}
      <Button variant="text" isCompact label={t('recovery.back')} onPress={onBack} />
    </>
  );
};
