import { HUES } from './memberColours';
import { DARK_THEME, LIGHT_THEME, parseChannels } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

const getLuminance = colour => {
  const [red, green, blue] = parseChannels(colour)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (first, second) => {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const listUnreadablePairs = (textColours, backgrounds) =>
  textColours
    .flatMap(text => backgrounds.map(background => [text, background]))
    .filter(([text, background]) => getContrast(text, background) < MIN_TEXT_CONTRAST);

describe.each([LIGHT_THEME, DARK_THEME])('$scheme theme', ({ colours, hues, primaryGradient }) => {
  const neutralTexts = [colours.textPrimary, colours.textSecondary];

  test('every text colour is readable on every neutral background', () => {
    const texts = [...neutralTexts, ...HUES.map(hue => hues[hue].text)];
    const backgrounds = [colours.background, colours.surface, colours.inputBackground];
    expect(listUnreadablePairs(texts, backgrounds)).toEqual([]);
  });

  test('neutral text is readable on the track of a control', () => {
    expect(listUnreadablePairs(neutralTexts, [colours.border])).toEqual([]);
  });

  test.each(HUES)('text is readable on the %s tint', hue => {
    const texts = [...neutralTexts, colours.accent, hues[hue].text];
    expect(listUnreadablePairs(texts, [hues[hue].tint])).toEqual([]);
  });

  test('an initial is readable on every member colour', () => {
    const fills = HUES.map(hue => hues[hue].fill);
    expect(listUnreadablePairs([colours.onFill], fills)).toEqual([]);
  });

  test.each([
    ['onGradient', primaryGradient],
    ['onAccent', [colours.accent]],
    ['onInverseSurface', [colours.inverseSurface]],
  ])('%s is readable on its background', (name, backgrounds) => {
    expect(listUnreadablePairs([colours[name]], backgrounds)).toEqual([]);
  });
});
