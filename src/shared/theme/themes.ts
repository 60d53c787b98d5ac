import { type Hue, HUE_FILLS, HUES } from './memberColours';

/** A member's hue, or the hue that carries a meaning. */
export type ThemeHue = Hue | 'accent' | 'danger' | 'success' | 'warning';

export type GradientColours = readonly [start: string, end: string];

type HueColours = {
  /** Avatars and dots. Text on it is `onFill`. */
  fill: string;
  /** Text and icons, readable on every background and on `tint`. */
  text: string;
  /** An opaque, pale background. */
  tint: string;
  /** The background of an icon tile. */
  tileGradient: GradientColours;
};

const SCHEME_INDEPENDENT_COLOURS = {
  onFill: '#1D1A49',
  onGradient: '#FFFFFF',
  /** A translucent card or control on the primary gradient. */
  gradientShade: '#1D1A4947',
  /** A translucent tile or track on the primary gradient. */
  gradientHighlight: '#FFFFFF38',
  switchThumb: '#FFFFFF',
};

const LIGHT_COLOURS = {
  ...SCHEME_INDEPENDENT_COLOURS,
  background: '#F7F6FB',
  surface: '#FFFFFF',
  inputBackground: '#F1F0F9',
  border: '#E8E7F2',
  textPrimary: '#1D1A49',
  textSecondary: '#625F88',
  /** Too faint for text. */
  iconDecorative: '#A2A0BF',
  accent: '#1268BC',
  onAccent: '#FFFFFF',
  inverseSurface: '#1D1A49',
  onInverseSurface: '#FFFFFF',
  backdrop: '#1D1A4980',
};

export type ThemeColours = typeof LIGHT_COLOURS;

const DARK_COLOURS: ThemeColours = {
  ...SCHEME_INDEPENDENT_COLOURS,
  background: '#12111F',
  surface: '#1E1C33',
  inputBackground: '#2A2845',
  border: '#343155',
  textPrimary: '#F3F2FC',
  textSecondary: '#A9A7C9',
  iconDecorative: '#74719A',
  accent: '#6DB8FF',
  onAccent: '#12111F',
  inverseSurface: '#F3F2FC',
  onInverseSurface: '#1D1A49',
  backdrop: '#05040CB3',
};

const HUE_TEXT_COLOURS: Record<Hue, { light: string; dark: string }> = {
  red: { light: '#BE2234', dark: '#FF8E9B' },
  orange: { light: '#A34F00', dark: '#FFB057' },
  gold: { light: '#856400', dark: '#E6C34D' },
  green: { light: '#3B7300', dark: '#9BD650' },
  teal: { light: '#007561', dark: '#4FD6BB' },
  blue: { light: '#1268BC', dark: '#6DB8FF' },
  indigo: { light: '#5548E0', dark: '#A59DFF' },
  magenta: { light: '#AC1FA2', dark: '#F08AE8' },
};

const PRIMARY_GRADIENT: GradientColours = ['#7A3FD8', '#1F72C8'];

export type Theme = {
  scheme: 'light' | 'dark';
  colours: ThemeColours;
  hues: Record<ThemeHue, HueColours>;
  primaryGradient: GradientColours;
  /** From no doses taken to all taken. A day without a schedule uses `colours.border`. */
  heatmapLevels: readonly [string, string, string, string, string];
  /** Values for the `boxShadow` style. */
  shadows: { floating: string; raised: string };
};

/** Returns the red, green and blue channels of a `#RRGGBB` colour, each from 0 to 255. */
export const parseChannels = (colour: string): number[] =>
  [1, 3, 5].map(index => parseInt(colour.slice(index, index + 2), 16));

const blendColours = (foreground: string, background: string, opacity: number): string => {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity)),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
};

const createHues = (scheme: Theme['scheme'], surface: string): Theme['hues'] => {
  const createHueColours = (hue: Hue): HueColours => {
    const fill = HUE_FILLS[hue];
    return {
      fill,
      text: HUE_TEXT_COLOURS[hue][scheme],
      tint: blendColours(fill, surface, 0.18),
      tileGradient: [blendColours(fill, surface, 0.32), blendColours(fill, surface, 0.1)],
    };
  };
  const entries = HUES.map(hue => [hue, createHueColours(hue)]);
  const hues = Object.fromEntries(entries) as Record<Hue, HueColours>;
  return {
    ...hues,
    accent: hues.blue,
    danger: hues.red,
    success: hues.green,
    warning: hues.orange,
  };
};

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colours: LIGHT_COLOURS,
  hues: createHues('light', LIGHT_COLOURS.surface),
  primaryGradient: PRIMARY_GRADIENT,
  heatmapLevels: ['#FBDDE0', '#CFE6FB', '#96C8F5', '#4DA3EF', '#1268BC'],
  shadows: { floating: '0 6px 16px #5A3FD847', raised: '0 1px 3px #1D1A4924' },
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colours: DARK_COLOURS,
  hues: createHues('dark', DARK_COLOURS.surface),
  primaryGradient: PRIMARY_GRADIENT,
  heatmapLevels: ['#5A2B3A', '#22405F', '#2D6299', '#438BD1', '#6DB8FF'],
  shadows: { floating: '0 6px 16px #00000066', raised: '0 1px 3px #00000052' },
};
