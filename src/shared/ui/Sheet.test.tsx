import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, TextInput } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderUi } from '../../../test/renderUi';
import { Button } from './Button';
import { DateTimeSheet } from './DateTimeSheet';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

jest.useFakeTimers();

const INITIAL_DATE = '2027-03-01T09:00';

const PickupSheet = ({ hasChanges = false }) => {
  const [isOpen, setIsOpen] = useState(true);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [date, setDate] = useState(INITIAL_DATE);
  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Pickup"
        hasChanges={hasChanges}
      >
        <TextField label="Pharmacy" />
        <Button label={date} onPress={() => setIsPickerOpen(true)} />
      </Sheet>
      <DateTimeSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Date"
        mode="date"
        value={date}
        onConfirm={setDate}
      />
    </>
  );
};

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

const turnWheels = () => {
  pressButton(INITIAL_DATE);
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), '2027-03-05T09:00');
};

afterEach(() => jest.restoreAllMocks());

test('a press on the backdrop removes the sheet', async () => {
  renderUi(<PickupSheet />);
  pressButton('Close');
  await waitFor(() => expect(screen.queryByText('Pickup', { hidden: true })).not.toBeOnTheScreen());
});

test('a sheet with changes stays open when the user keeps editing', () => {
  renderUi(<PickupSheet hasChanges />);
  pressButton('Close');
  pressButton('Keep editing');
  expect(screen.getByText('Pickup')).toBeOnTheScreen();
});

test('a sheet with changes closes when the user discards them', () => {
  renderUi(<PickupSheet hasChanges />);
  pressButton('Close');
  pressButton('Discard');
  expect(screen.queryByText('Pickup')).toBeNull();
});

test('a text field in a sheet uses the sheet text input', () => {
  const SheetTextInput = props => <TextInput {...props} testID="sheetTextInput" />;
  renderUi(<PickupSheet />, { ...createFakeServices(), SheetTextInput });
  expect(screen.getByTestId('sheetTextInput')).toHaveAccessibleName('Pharmacy');
});

test('Done passes the picked date to the sheet below', () => {
  renderUi(<PickupSheet />);
  turnWheels();
  pressButton('Done');
  expect(screen.getByText('2027-03-05T09:00')).toBeOnTheScreen();
});

test('a dismissed date sheet reopens at the confirmed date', () => {
  renderUi(<PickupSheet />);
  turnWheels();
  pressButton('Close');
  pressButton(INITIAL_DATE);
  expect(screen.getByTestId('dateTimePicker')).toHaveDisplayValue(INITIAL_DATE);
});

test('the Android back button closes only the top sheet', () => {
  const backHandlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  renderUi(<PickupSheet />);
  pressButton(INITIAL_DATE);

  act(() => backHandlers.forEach(handler => handler()));

  expect(screen.queryByText('Date')).toBeNull();
  expect(screen.getByText('Pickup')).toBeOnTheScreen();
});
