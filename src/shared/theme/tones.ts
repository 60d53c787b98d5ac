import type { Theme, ThemeColours, ThemeHue } from './themes';

const NEUTRAL_TONES = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  onAccent: 'onAccent',
  onFill: 'onFill',
  onGradient: 'onGradient',
  onInverseSurface: 'onInverseSurface',
} as const satisfies Record<string, keyof ThemeColours>;

type NeutralTone = keyof typeof NEUTRAL_TONES;

/** The colour of text or an icon. */
export type Tone = NeutralTone | ThemeHue;

const isNeutralTone = (tone: Tone): tone is NeutralTone => tone in NEUTRAL_TONES;

export const getToneColour = (theme: Theme, tone: Tone): string =>
  isNeutralTone(tone) ? theme.colours[NEUTRAL_TONES[tone]] : theme.hues[tone].text;
