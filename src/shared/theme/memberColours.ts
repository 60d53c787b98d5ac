/** A member stores one of these fills as their `colour`. */
export const HUE_FILLS = {
  red: '#FF7A7A',
  orange: '#FF9F40',
  gold: '#FFCC00',
  green: '#8FCB2B',
  teal: '#1FC9AB',
  blue: '#4DACFF',
  indigo: '#9A92FF',
  magenta: '#EC7BE4',
} as const;

export type Hue = keyof typeof HUE_FILLS;

export const HUES = Object.keys(HUE_FILLS) as Hue[];

/** Returns blue for a `colour` outside the palette, which only an edited backup can hold. */
export const getHue = (colour: string): Hue =>
  HUES.find(hue => HUE_FILLS[hue] === colour.toUpperCase()) ?? 'blue';
