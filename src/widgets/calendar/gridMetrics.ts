import { useWindowDimensions } from 'react-native';

import { SPACING } from '../../shared/theme/tokens';
import { MAX_FONT_SCALE } from '../../shared/ui/Text';

/** Seven columns leave no room for larger text. Day view and the agenda scale fully. */
export const MAX_GRID_FONT_SCALE = 1.3;

export const GRID_END_PADDING = SPACING.xs;

export const HOURS_PER_DAY = 24;

const HOUR_LABEL_WIDTH = 46;
const HOUR_HEIGHTS = { week: 48, day: 64 };

export type GridMetrics = {
  hourHeight: number;
  hourLabelWidth: number;
  /** The width of all the days of a page together. */
  daysWidth: number;
  /** The factor by which the text in a block grows. */
  textScale: number;
};

export const useGridMetrics = (view: keyof typeof HOUR_HEIGHTS): GridMetrics => {
  const { fontScale, width } = useWindowDimensions();
  const limitScale = (maximum: number): number => Math.max(1, Math.min(fontScale, maximum));
  const textScale = limitScale(view === 'day' ? MAX_FONT_SCALE : MAX_GRID_FONT_SCALE);
  const hourLabelWidth = HOUR_LABEL_WIDTH * limitScale(MAX_GRID_FONT_SCALE);
  return {
    hourHeight: HOUR_HEIGHTS[view] * textScale,
    hourLabelWidth,
    daysWidth: width - hourLabelWidth - GRID_END_PADDING,
    textScale,
  };
};
