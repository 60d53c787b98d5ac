import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PinCredentials } from '../../features/pins/pinCredentials';
import { createRecoveryCode } from '../../features/pins/recoveryCode';
import { useServices } from '../../shared/services/ServicesContext';
import { DigitPad } from './DigitPad';
import { PinDots } from './PinDots';
import { PinHeading } from './PinHeading';
import { PinOverlay } from './PinOverlay';
import { RecoveryCodeNotice } from './RecoveryCodeNotice';
import { usePinEntry } from './usePinEntry';

type PinSetupProps = {
  memberName: string;
  /** Called after the recovery code was shown, so that no PIN takes effect without it. */
  onComplete: (credentials: PinCredentials) => Promise<void> | void;
};

type PinSetupOverlayProps = PinSetupProps & { isOpen: boolean; onClose: () => void };

type SetupState =
  | { step: 'choose'; hasMismatch: boolean }
  | { step: 'confirm'; pin: string }
  | { step: 'code'; credentials: PinCredentials };

const STEP_ICONS = { choose: LockKeyhole, confirm: ShieldCheck };

/** Asks for a PIN twice, then shows its recovery code. */
export const PinSetup = ({ memberName, onComplete }: PinSetupProps): ReactElement => {
  const { t } = useTranslation('pins');
  const { pinHasher } = useServices();
  const [state, setState] = useState<SetupState>({ step: 'choose', hasMismatch: false });

  const { digitCount, addDigit, deleteDigit } = usePinEntry(pin => {
    if (state.step !== 'confirm') {
      setState({ step: 'confirm', pin });
    } else if (pin === state.pin) {
      setState({ step: 'code', credentials: { pin, recoveryCode: createRecoveryCode(pinHasher) } });
    } else {
      setState({ step: 'choose', hasMismatch: true });
    }
  });

  if (state.step === 'code') {
    const { credentials } = state;
    return (
      <RecoveryCodeNotice
        code={credentials.recoveryCode}
        onConfirm={() => onComplete(credentials)}
      />
    );
  }

  const hasError = state.step === 'choose' && state.hasMismatch && digitCount === 0;
  return (
    <>
      <PinHeading
        picture={{ icon: STEP_ICONS[state.step] }}
        title={t(`setup.${state.step}Title`)}
        message={t(`setup.${state.step}Message`, { name: memberName })}
      >
        <PinDots digitCount={digitCount} error={hasError ? t('setup.mismatch') : undefined} />
      </PinHeading>
      <DigitPad onDigit={addDigit} onDelete={deleteDigit} />
    </>
  );
};

export const PinSetupOverlay = ({
  isOpen,
  onClose,
  ...setupProps
}: PinSetupOverlayProps): ReactElement => {
  const { t } = useTranslation('pins');
  return (
    <PinOverlay isOpen={isOpen} onClose={onClose} label={t('setup.label')}>
      <PinSetup {...setupProps} />
    </PinOverlay>
  );
};
