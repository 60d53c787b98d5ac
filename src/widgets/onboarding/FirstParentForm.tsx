import { zodResolver } from '@hookform/resolvers/zod';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { memberInputSchema } from '../../features/members/memberSchema';
import { createFirstParent } from '../../features/members/memberThunks';
import type { PinCredentials } from '../../features/pins/pinCredentials';
import { useAppDispatch } from '../../features/store/hooks';
import { HUE_FILLS } from '../../shared/theme/memberColours';
import { Button } from '../../shared/ui/Button';
import { ColourPicker } from '../../shared/ui/ColourPicker';
import { ControlledTextField } from '../../shared/ui/ControlledTextField';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { Text } from '../../shared/ui/Text';
import { PinSetupOverlay } from '../pins/PinSetup';

const resolver = zodResolver(memberInputSchema.pick({ name: true, colour: true }));

export const FirstParentForm = (): ReactElement => {
  const { t } = useTranslation('onboarding');
  const dispatch = useAppDispatch();
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver,
    defaultValues: { name: '', colour: HUE_FILLS.blue },
  });
  const { field: colour } = useController({ control, name: 'colour' });
  const [shouldSetPin, setShouldSetPin] = useState(false);
  const [isPinSetupOpen, setIsPinSetupOpen] = useState(false);

  const saveParent = async (credentials: PinCredentials | null): Promise<void> => {
    await dispatch(createFirstParent(getValues(), credentials));
  };
  const submitForm = handleSubmit(() =>
    shouldSetPin ? setIsPinSetupOpen(true) : saveParent(null),
  );

  return (
    <>
      <Text variant="heading" isHeader>
        {t('heading')}
      </Text>
      <ControlledTextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ColourPicker label={t('colour')} value={colour.value} onChange={colour.onChange} />
      <SwitchRow
        icon={LockKeyhole}
        label={t('optional')}
        value={t('protect')}
        isOn={shouldSetPin}
        onChange={setShouldSetPin}
      />
      <Button label={t('start')} isLoading={formState.isSubmitting} onPress={submitForm} />
      <PinSetupOverlay
        isOpen={isPinSetupOpen}
        onClose={() => setIsPinSetupOpen(false)}
        memberName={getValues('name').trim()}
        onComplete={saveParent}
      />
    </>
  );
};
