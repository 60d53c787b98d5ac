import fc from 'fast-check';

import { formatQuantity, parseQuantity, readQuantity, roundQuantity } from './quantity';

describe('parseQuantity', () => {
  test.each([
    ['12', 12],
    ['0', 0],
    ['0.5', 0.5],
    ['0,5', 0.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['2.', 2],
    ['12,5', 12.5],
    ['0.125', 0.125],
    ['1000.125', 1000.125],
    ['1/2', 0.5],
    ['3/2', 1.5],
    ['1/3', 0.333],
    ['½', 0.5],
    ['2½', 2.5],
    ['2 ½', 2.5],
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['  5\u00a0', 5],
    ['１２', 12],
  ])('reads %j as %d', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  test('returns null for text that has no single value', () => {
    expect(parseQuantity('1,000')).toBeNull();
  });
});

describe('readQuantity', () => {
  test.each(['1,000', '1.000', '12.500', '11/2'])('reports %j as ambiguous', text => {
    expect(readQuantity(text)).toBe('ambiguous');
  });

  test.each(['two', '-1', '1e3', '0x10', '.', '1.2.3', '1 000', '5 ml', '1/0', '1 3/2', '1.5½'])(
    'reports %j as unreadable',
    text => {
      expect(readQuantity(text)).toBe('unreadable');
    },
  );

  test('reports blank text as empty', () => {
    expect(readQuantity('  ')).toBe('empty');
  });

  test('reports a fourth decimal instead of rounding it', () => {
    expect(readQuantity('0.0625')).toBe('tooPrecise');
  });
});

test('roundQuantity removes floating-point error', () => {
  expect(roundQuantity(0.1 + 0.2)).toBe(0.3);
});

describe('formatQuantity', () => {
  test('writes no trailing zeros', () => {
    expect([12, 12.5, 0.125].map(formatQuantity)).toEqual(['12', '12.5', '0.125']);
  });

  test('writes only text that parseQuantity reads back as the same value', () => {
    const property = fc.property(fc.integer({ min: 0, max: 2_000_000 }), thousandths => {
      expect(parseQuantity(formatQuantity(thousandths / 1000))).toBe(thousandths / 1000);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
