import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../features/members/memberSchema';
import { selectMembers } from '../../features/members/memberSelectors';
import type { PinCredentials } from '../../features/pins/pinCredentials';
import { selectShouldOfferPins } from '../../features/pins/pinSelectors';
import { dismissPinOffer, setPin } from '../../features/pins/pinThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { Button } from '../../shared/ui/Button';
import { Icon } from '../../shared/ui/Icon';
import { Sheet } from '../../shared/ui/Sheet';
import { PinSetupOverlay } from '../pins/PinSetup';
import { MemberRow } from './MemberRow';

/** Offers each parent a PIN, after an import and after a child is added. */
export const PinOfferPrompt = (): ReactElement => {
  const { t } = useTranslation(['pins', 'common']);
  const dispatch = useAppDispatch();
  const shouldOffer = useAppSelector(selectShouldOfferPins);
  const parents = useAppSelector(selectMembers).filter(({ role }) => role === 'parent');
  const [selectedParent, setSelectedParent] = useState<Member | null>(null);
  // Keeps the sheet closed when the dismissal cannot be stored.
  const [isDismissalUnsaved, setIsDismissalUnsaved] = useState(false);

  const dismissOffer = async (): Promise<void> => {
    setIsDismissalUnsaved(true);
    setIsDismissalUnsaved(!(await dispatch(dismissPinOffer())).isOk);
  };

  const savePin = async (credentials: PinCredentials): Promise<void> => {
    if (selectedParent && (await dispatch(setPin(selectedParent.id, credentials))).isOk) {
      setSelectedParent(null);
    }
  };

  const renderParent = (parent: Member): ReactElement => (
    <MemberRow
      key={parent.id}
      member={parent}
      description={t(parent.pinHash ? 'offer.present' : 'offer.missing')}
      trailing={
        parent.pinHash ? (
          <Icon icon={ShieldCheck} tone="success" />
        ) : (
          <Button
            isCompact
            label={t('offer.set')}
            aria-label={t('offer.setLabel', { name: parent.name })}
            onPress={() => setSelectedParent(parent)}
          />
        )
      }
    />
  );

  const closeLabel = t(parents.every(({ pinHash }) => pinHash) ? 'common:done' : 'offer.later');
  return (
    <>
      <Sheet
        isOpen={shouldOffer && !isDismissalUnsaved}
        onClose={dismissOffer}
        title={t('offer.title')}
        subtitle={t('offer.subtitle')}
        footer={<Button variant="secondary" label={closeLabel} onPress={dismissOffer} />}
      >
        <View>{parents.map(renderParent)}</View>
      </Sheet>
      <PinSetupOverlay
        isOpen={selectedParent !== null}
        onClose={() => setSelectedParent(null)}
        memberName={selectedParent?.name ?? ''}
        onComplete={savePin}
      />
    </>
  );
};
