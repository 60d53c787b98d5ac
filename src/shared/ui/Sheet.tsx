import { type ReactElement, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export type SheetProps = SheetPanelProps & { isOpen: boolean };

/** A bottom sheet as tall as its content. `onClose` must set `isOpen` to false. */
export const Sheet = ({ isOpen, ...panelProps }: SheetProps): ReactElement => {
  const { title, hasChanges, onClose } = panelProps;
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return (
    <>
      <Overlay
        isOpen={isOpen}
        onClose={hasChanges ? () => setIsPromptOpen(true) : onClose}
        label={title}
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
