import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** True when a row has no room for its decoration, or for controls beside its text. */
export const useIsNarrowWindow = (): boolean => useWindowDimensions().width < NARROW_WINDOW_WIDTH;
