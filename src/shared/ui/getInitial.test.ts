import { getInitial } from './getInitial';

test.each([
  ['a lower-case name', 'maya', 'M'],
  ['a name after spaces', '  Leo', 'L'],
  ['a combining accent', 'e\u0301mile', 'É'],
  ['a vowel sign', 'किरण', 'कि'],
  ['an emoji with a skin tone', '👶🏽 Baby', '👶🏽'],
  ['a joined emoji', '👩🏽‍⚕️ Mum', '👩🏽‍⚕️'],
  ['the first of two flags', '🇬🇧🇫🇷', '🇬🇧'],
  ['an empty name', '', ''],
])('returns the initial of %s', (_description, name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
