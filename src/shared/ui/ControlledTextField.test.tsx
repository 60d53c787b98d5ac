import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderUi } from '../../../test/renderUi';
import { Button } from './Button';
import { ControlledTextField } from './ControlledTextField';

const resolveName = values =>
  values.name
    ? { values, errors: {} }
    : { values: {}, errors: { name: { message: 'Enter a name' } } };

const NameForm = () => {
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' }, resolver: resolveName });
  return (
    <>
      <ControlledTextField control={control} name="name" label="Name" />
      <Button label="Save" onPress={handleSubmit(jest.fn())} />
    </>
  );
};

test('shows the typed text', async () => {
  renderUi(<NameForm />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maya');
  expect(await screen.findByDisplayValue('Maya')).toBeOnTheScreen();
});

test('shows the validation error as an alert', async () => {
  renderUi(<NameForm />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
});
