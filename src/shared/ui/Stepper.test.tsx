import { fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '../../../test/renderUi';
import { Stepper } from './Stepper';

test('a step stops at the maximum', () => {
  const onChange = jest.fn();
  renderUi(<Stepper label="Snooze" value={58} min={5} max={60} step={5} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Increase Snooze' }));
  expect(onChange).toHaveBeenCalledWith(60);
});

test('the decrease button is disabled at the minimum', () => {
  renderUi(<Stepper label="Snooze" value={5} min={5} max={60} onChange={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Decrease Snooze' })).toBeDisabled();
});
