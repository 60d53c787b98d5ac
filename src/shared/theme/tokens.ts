import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** The distance between a card and the edge of the screen. */
export const SCREEN_GUTTER = SPACING.md;

export const RADIUS = { card: 28, control: 24, tile: 20, cell: 16, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 48,
  floatingButton: 56,
  tabBar: 60,
  icon: 22,
  smallIcon: 16,
} as const;

export const ANIMATION_DURATION_MS = 200;

export const TYPOGRAPHY = {
  display: { fontSize: 36, lineHeight: 44, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  subheading: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  small: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
