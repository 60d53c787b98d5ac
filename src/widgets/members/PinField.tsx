import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PinCredentials } from '../../features/pins/pinCredentials';
import { Card } from '../../shared/ui/Card';
import { Row } from '../../shared/ui/Row';
import { PinSetupOverlay } from '../pins/PinSetup';

/** New credentials, null to remove the stored PIN, or undefined to keep it. */
export type PinChange = PinCredentials | null | undefined;

type PinFieldProps = {
  hasStoredPin: boolean;
  memberName: string;
  value: PinChange;
  onChange: (change: PinChange) => void;
};

const getPinState = (
  hasStoredPin: boolean,
  change: PinChange,
): 'new' | 'none' | 'removed' | 'stored' => {
  if (change) {
    return 'new';
  }
  if (!hasStoredPin) {
    return 'none';
  }
  return change === null ? 'removed' : 'stored';
};

export const PinField = ({
  hasStoredPin,
  memberName,
  value,
  onChange,
}: PinFieldProps): ReactElement => {
  const { t } = useTranslation('family');
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const pinState = getPinState(hasStoredPin, value);
  const hasPin = pinState === 'new' || pinState === 'stored';

  return (
    <>
      <Card variant="divided">
        <Row
          icon={LockKeyhole}
          label={t(hasPin ? 'editor.pin.change' : 'editor.pin.set')}
          description={t(`editor.pin.states.${pinState}`)}
          onPress={() => setIsSetupOpen(true)}
        />
        {hasPin && (
          <Row
            icon={LockKeyholeOpen}
            label={t('editor.pin.remove')}
            trailing={null}
            onPress={() => onChange(hasStoredPin ? null : undefined)}
          />
        )}
      </Card>
      <PinSetupOverlay
        isOpen={isSetupOpen}
        onClose={() => setIsSetupOpen(false)}
        memberName={memberName}
        onComplete={credentials => {
          onChange(credentials);
          setIsSetupOpen(false);
        }}
      />
    </>
  );
};
