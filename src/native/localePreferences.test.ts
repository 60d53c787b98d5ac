import { NativeModules } from 'react-native';

const nativeModule = { getCountry: jest.fn(), uses24HourClock: jest.fn() };
NativeModules.RNLocalize = nativeModule;
const { localePreferences } = require('./localePreferences');

test.each([
  ['US', 0],
  ['IN', 0],
  ['GB', 1],
  ['AU', 1],
  ['MV', 5],
  ['EG', 6],
  ['', 1],
])('the week in region "%s" starts on weekday %i', (region, expected) => {
  nativeModule.getCountry.mockReturnValue(region);
  expect(localePreferences.getWeekStart()).toBe(expected);
});

test('the 24-hour setting is read from the phone on each call', () => {
  nativeModule.uses24HourClock.mockReturnValueOnce(true).mockReturnValueOnce(false);
  expect(localePreferences.uses24HourClock()).toBe(true);
  expect(localePreferences.uses24HourClock()).toBe(false);
});
