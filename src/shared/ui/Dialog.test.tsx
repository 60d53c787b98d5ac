import { fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '../../../test/renderUi';
import { Dialog } from './Dialog';

test('a button closes the dialog before it runs its callback', () => {
  const calls = [];
  const buttons = [{ label: 'Delete', onPress: () => calls.push('onPress') }];
  renderUi(<Dialog isOpen onClose={() => calls.push('onClose')} title="Sure?" buttons={buttons} />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(calls).toEqual(['onClose', 'onPress']);
});

test('a closing dialog ignores a second press', () => {
  const onPress = jest.fn();
  const props = { onClose: jest.fn(), title: 'Sure?', buttons: [{ label: 'Delete', onPress }] };
  renderUi(<Dialog isOpen {...props} />);
  screen.rerender(<Dialog isOpen={false} {...props} />);
  fireEvent.press(screen.getByText('Delete', { hidden: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a closing dialog keeps the title that it had while open', () => {
  const props = { onClose: jest.fn(), buttons: [] };
  renderUi(<Dialog isOpen title="Delete Maya?" {...props} />);
  screen.rerender(<Dialog isOpen={false} title="" {...props} />);
  expect(screen.getByText('Delete Maya?', { hidden: true })).toBeOnTheScreen();
});
