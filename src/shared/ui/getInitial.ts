/**
 * A flag, or one character with the marks, skin tones, tags and joined characters that extend it.
 * Hermes has no `Intl.Segmenter`.
 */
const FIRST_GRAPHEME =
  /^(?:\p{Regional_Indicator}{2}|.(?:\p{Mark}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;

/** Returns the first user-perceived character of `name`, in upper case. */
export const getInitial = (name: string): string =>
  FIRST_GRAPHEME.exec(name.trim().normalize().toUpperCase())?.[0] ?? '';
