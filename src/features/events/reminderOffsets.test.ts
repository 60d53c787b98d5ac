import { addOffset, createOffsetTextSchema } from './reminderOffsets';

test('addOffset orders the offsets by the time at which they fire', () => {
  expect(addOffset([1440, 10], 60)).toEqual([1440, 60, 10]);
});

test('addOffset adds no duplicate', () => {
  expect(addOffset([60], 60)).toEqual([60]);
});

test.each([
  ['45', 'minutes', 45],
  ['1,1', 'hours', 66],
  ['½', 'days', 720],
] as const)('reads %s %s as %d minutes', (text, unit, expectedMinutes) => {
  expect(createOffsetTextSchema(unit, 10_080).parse(text)).toBe(expectedMinutes);
});

test.each([
  ['61', 'The earliest reminder is 1 hour before.'],
  ['2.5', 'Use a whole number of minutes.'],
])('refuses %s minutes with the reason', (text, message) => {
  const { error } = createOffsetTextSchema('minutes', 60).safeParse(text);

  expect(error?.issues[0]?.message).toBe(message);
});
