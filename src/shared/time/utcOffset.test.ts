import { cacheUtcOffsets, lookUpUtcOffsetMinutes } from './utcOffset';

const NOON_MS = Date.parse('2027-01-15T12:00Z');

test('keeps the offsets of different zones apart', () => {
  const getOffset = cacheUtcOffsets(lookUpUtcOffsetMinutes);

  const offsets = ['America/New_York', 'UTC', 'Asia/Tokyo'].map(zone => getOffset(NOON_MS, zone));

  expect(offsets).toEqual([-300, 0, 540]);
});

test('looks up a day without a transition only once', () => {
  const lookUp = jest.fn(lookUpUtcOffsetMinutes);
  const getOffset = cacheUtcOffsets(lookUp);
  getOffset(NOON_MS, 'America/New_York');
  lookUp.mockClear();

  getOffset(NOON_MS + 3_600_000, 'America/New_York');

  expect(lookUp).not.toHaveBeenCalled();
});
