import { type ReactElement, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export type SheetProps = SheetPanelProps & { isOpen: boolean; testID?: string };

/**
 * A bottom sheet as tall as its content. `onClose` must set `isOpen` to false. The content renders
 * outside the navigator, so call `useNavigation` in the component that renders the sheet.
 */
export const Sheet = ({ isOpen, testID, ...panelProps }: SheetProps): ReactElement => {
  const { title, hasChanges, onClose } = panelProps;
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return (
    <>
      <Overlay
        isOpen={isOpen}
        onClose={hasChanges ? () => setIsPromptOpen(true) : onClose}
        label={title}
        testID={testID}
      >
        <SheetPanel {...panelProps} />
      </Overlay>
      <DiscardDialog
        isOpen={isOpen && isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
        onDiscard={onClose}
      />
    </>
  );
};
