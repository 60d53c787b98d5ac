import { createContext } from 'react';
import type { View } from 'react-native';

export type SheetFieldTracker = {
  /** Receives the frame of the text field that gains the focus, and null when it loses it. */
  setFocusedField: (field: View | null) => void;
};

/** Null outside a `Sheet`. */
export const SheetContext = createContext<SheetFieldTracker | null>(null);
