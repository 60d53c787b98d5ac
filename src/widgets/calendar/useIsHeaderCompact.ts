import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { useIsShortWindow } from '../../shared/ui/useIsShortWindow';

/** True when a second row in the calendar's header would leave too little room for the days. */
export const useIsHeaderCompact = (): boolean => {
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  return isLargeText || isShortWindow;
};
