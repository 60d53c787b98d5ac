import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../src/app/App';
import { waitUntilIdle } from '../src/features/persistence/runChange';
import { type PhoneOptions, TestPhone } from './fixtures/TestPhone';

/** Renders the whole app on a `TestPhone`. Call `jest.useFakeTimers()` first. */
export const renderApp = async (options?: PhoneOptions | TestPhone) => {
  const phone = options instanceof TestPhone ? options : new TestPhone(options);
  const user = userEvent.setup();

  /** Runs `action`, then waits for queued changes and for the screen to update. */
  const settle = async (action?: () => unknown) => {
    await act(async () => {
      await action?.();
      await phone.store.dispatch(waitUntilIdle());
    });
    await act(() => jest.advanceTimersByTimeAsync(100));
  };

  const mount = async () => {
    render(<App services={phone.services} store={phone.store} />);
    await settle();
  };

  const press = async (name: string | RegExp, role = 'button') => {
    await user.press(screen.getByRole(role, { name }));
    await settle();
  };

  const restart = async () => {
    screen.unmount();
    phone.terminate();
    await mount();
  };

  await mount();
  return { phone, user, settle, press, restart, openTab: (name: string) => press(name, 'tab') };
};
