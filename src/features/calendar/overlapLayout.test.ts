import fc from 'fast-check';

import { doIntervalsOverlap } from './lanes';
import { layOutOverlaps } from './overlapLayout';

const layOutHours = (...spans) =>
  layOutOverlaps(
    spans.map(([start, end]) => ({ start: start * 60, end: end * 60 })),
    30,
  ).map(({ left, width }) => [left, width]);

test('back-to-back intervals each have the full width', () => {
  expect(layOutHours([9, 10], [10, 11])).toEqual([
    [0, 1],
    [0, 1],
  ]);
});

test('overlapping intervals share the width', () => {
  expect(layOutHours([9, 11], [10, 12])).toEqual([
    [0, 0.5],
    [0.5, 0.5],
  ]);
});

test('an overlap does not narrow a later interval', () => {
  expect(layOutHours([9, 11], [10, 12], [14, 15]).at(-1)).toEqual([0, 1]);
});

test('an interval widens over the free lanes beside it', () => {
  expect(layOutHours([9, 14], [9, 11], [10, 11], [12, 13]).at(-1)).toEqual([1 / 3, 2 / 3]);
});

test('an interval without a duration gets the minimum length', () => {
  expect(layOutOverlaps([{ start: 600, end: 600 }], 30)).toMatchObject([{ start: 600, end: 630 }]);
});

test('a short interval just before midnight stays within the day', () => {
  expect(layOutOverlaps([{ start: 1435, end: 1440 }], 30)).toMatchObject([
    { start: 1410, end: 1440 },
  ]);
});

test('no block covers another', () => {
  const intervalArbitrary = fc
    .tuple(fc.nat(1439), fc.nat(300))
    .map(([start, duration]) => ({ start, end: Math.min(start + duration, 1440) }));
  const getColumns = ({ left, width }) => ({ start: left, end: left + width - 1e-9 });

  fc.assert(
    fc.property(fc.array(intervalArbitrary, { maxLength: 15 }), intervals => {
      const blocks = layOutOverlaps(intervals, 30);
      const coveredBlocks = blocks.filter(block =>
        blocks.some(
          other =>
            other !== block &&
            doIntervalsOverlap(block, other) &&
            doIntervalsOverlap(getColumns(block), getColumns(other)),
        ),
      );
      expect(coveredBlocks).toEqual([]);
    }),
    { seed: 1 },
  );
});
