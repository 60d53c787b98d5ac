import { areAllBlocksHidden, getInitialHour } from './scrollPosition';

const AFTERNOON = { start: 15 * 60 + 30, end: 17 * 60 };
const OVERNIGHT = { start: 0, end: 7 * 60 };

test('today opens on the hour before the current one', () => {
  expect(getInitialHour([AFTERNOON], 9 * 60 + 41)).toBe(8);
});

test('today opens on midnight during its first hour', () => {
  expect(getInitialHour([], 20)).toBe(0);
});

test('another day opens on its first block', () => {
  expect(getInitialHour([AFTERNOON], null)).toBe(15);
});

test('the rest of an overnight event does not count as the first block', () => {
  expect(getInitialHour([OVERNIGHT, AFTERNOON], null)).toBe(15);
});

test('a free day opens on the morning', () => {
  expect(getInitialHour([], null)).toBe(8);
});

test.each([
  ['a block below the viewport', [AFTERNOON], true],
  ['one block in the viewport', [OVERNIGHT, AFTERNOON], false],
  ['no blocks', [], false],
])('areAllBlocksHidden with %s', (_title, blocks, expected) => {
  expect(areAllBlocksHidden(blocks, { start: 6 * 60, end: 14 * 60 })).toBe(expected);
});
