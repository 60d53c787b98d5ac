import { createContext, type Dispatch, type SetStateAction, useContext } from 'react';

type OverlayStack = {
  /** The open sheets and dialogs, from bottom to top. */
  openIds: string[];
  setOpenIds: Dispatch<SetStateAction<string[]>>;
};

export const OverlayStackContext = createContext<OverlayStack | null>(null);

export const useOverlayStack = (): OverlayStack => {
  const stack = useContext(OverlayStackContext);
  if (!stack) {
    throw new Error('useOverlayStack requires a UiProviders ancestor');
  }
  return stack;
};
