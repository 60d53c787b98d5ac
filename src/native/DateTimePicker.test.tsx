import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, useColorScheme } from 'react-native';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { ServicesContext } from '../shared/services/ServicesContext';

NativeModules.RNDatePicker = { addListener: jest.fn(), removeListeners: jest.fn() };
const { DateTimePicker } = require('./DateTimePicker');

const MINUTE_MS = 60_000;

/** The phone's zone differs from the test process's, as it does from Hermes' after travel. */
const renderPicker = (mode, value, timeZone = 'America/New_York') => {
  const onChange = jest.fn();
  render(
    <ServicesContext value={createFakeServices('2027-03-01T07:00', timeZone)}>
      <DateTimePicker mode={mode} value={value} onChange={onChange} accessibilityLabel="Starts" />
    </ServicesContext>,
  );
  const nativeView = screen.getByLabelText('Starts');
  const offsetMs = Number(nativeView.props.timeZoneOffsetInMinutes) * MINUTE_MS;
  return {
    onChange,
    nativeProps: nativeView.props,
    shownValue: new Date(Date.parse(nativeView.props.date) + offsetMs).toISOString().slice(0, 16),
    selectValue: selected =>
      fireEvent(nativeView, 'change', {
        nativeEvent: { timestamp: Date.parse(`${selected}:00Z`) - offsetMs },
      }),
  };
};

test.each(['America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'the wheels show the wall-clock value in %s',
  timeZone => {
    const { shownValue } = renderPicker('datetime', '2027-07-01T23:30', timeZone);
    expect(shownValue).toBe('2027-07-01T23:30');
  },
);

test('the wheels use the phone’s current offset, so Today labels the right day', () => {
  const { nativeProps } = renderPicker('datetime', '2027-07-01T01:00');
  expect(nativeProps.timeZoneOffsetInMinutes).toBe('-300');
});

test('a time that daylight saving skips is returned as selected', () => {
  const { onChange, selectValue } = renderPicker('datetime', '2027-03-13T02:30');
  selectValue('2027-03-14T02:30');
  expect(onChange).toHaveBeenCalledWith('2027-03-14T02:30');
});

test('the date wheels keep the time', () => {
  const { onChange, selectValue } = renderPicker('date', '2027-03-01T17:45');
  selectValue('2027-11-07T00:00');
  expect(onChange).toHaveBeenCalledWith('2027-11-07T17:45');
});

test('the time wheels keep the date', () => {
  const { onChange, selectValue } = renderPicker('time', '2027-03-01T23:55');
  selectValue('2027-03-02T00:05');
  expect(onChange).toHaveBeenCalledWith('2027-03-01T00:05');
});

test('the wheels follow the dark theme', () => {
  useColorScheme.mockReturnValueOnce('dark');
  expect(renderPicker('time', '2027-03-01T08:00').nativeProps.theme).toBe('dark');
});
