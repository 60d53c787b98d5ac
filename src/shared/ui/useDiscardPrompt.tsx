import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

type DiscardPrompt = {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call it after a successful save, before navigating away. */
  allowLeaving: () => void;
};

/** Asks for confirmation before the screen is removed while `hasChanges` is true. */
export const useDiscardPrompt = (hasChanges: boolean): DiscardPrompt => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because a save navigates before the next render.
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    discardDialog: (
      <DiscardDialog
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    ),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
};
