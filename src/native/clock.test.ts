import { NativeModules } from 'react-native';

const getTimeZone = jest.fn();
NativeModules.RNLocalize = { getTimeZone };
const { createClock } = require('./clock');

const WINTER_MS = Date.parse('2027-01-15T12:00:00Z');

const createClockInZone = timeZone => {
  getTimeZone.mockReturnValue(timeZone);
  return createClock();
};

const mockEngineTimeZone = timeZone =>
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone });

afterEach(() => jest.restoreAllMocks());

test('the offset changes at the instant of a daylight-saving transition', () => {
  const clock = createClockInZone('America/New_York');
  expect(clock.getUtcOffsetMinutes(Date.parse('2027-03-14T06:59:59Z'))).toBe(-300);
  expect(clock.getUtcOffsetMinutes(Date.parse('2027-03-14T07:00:00Z'))).toBe(-240);
});

test('the offset follows the phone to another zone without a restart', () => {
  const clock = createClockInZone('America/New_York');
  clock.getUtcOffsetMinutes(WINTER_MS);
  getTimeZone.mockReturnValue('Asia/Kathmandu');
  expect(clock.getUtcOffsetMinutes(WINTER_MS)).toBe(345);
});

test('a zone name that Intl rejects falls back to the engine’s name for the system zone', () => {
  mockEngineTimeZone('Asia/Calcutta');
  expect(createClockInZone('Asia/Rejected').getUtcOffsetMinutes(WINTER_MS)).toBe(330);
});

test('the offset comes from Date when Intl rejects both names', () => {
  mockEngineTimeZone('Asia/Rejected');
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);
  expect(createClockInZone('Asia/Rejected').getUtcOffsetMinutes(WINTER_MS)).toBe(330);
});
