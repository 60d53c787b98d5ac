import { fireEvent, screen } from '@testing-library/react-native';

import { destinationRequested } from '../src/features/navigation/destinationSlice';
import { WEEKLY_EVENT } from './fixtures/eventPhone';
import { buildEvent, buildMedicine } from './fixtures/records';
import type { PhoneOptions } from './fixtures/TestPhone';
import { renderApp } from './renderApp';

/** A Tuesday. A new event starts at 08:00. */
const LOCAL_TIME = '2027-03-02T07:20';

export const PICKUP_DATA = {
  events: [buildEvent({ category: 'pharmacy', medicineId: 'cetirizine', pickupQty: 30 })],
  medicines: [buildMedicine({ stock: 10 })],
};

export const renderEventApp = async (options: PhoneOptions) => {
  const app = await renderApp({ localTime: LOCAL_TIME, ...options });
  const enterText = (label: string, text: string) =>
    app.settle(() => fireEvent.changeText(screen.getByLabelText(label), text));
  const pickTime = async (rowName: RegExp, value: string) => {
    await app.press(rowName);
    fireEvent.changeText(screen.getByTestId('dateTimePicker'), value);
    await app.press('Done');
    await app.settle(() => jest.advanceTimersByTime(200));
  };
  return { ...app, enterText, pickTime };
};

export const openEditor = async (options: PhoneOptions = {}) => {
  const app = await renderEventApp(options);
  await app.press('Add an event');
  return app;
};

export const openDetail = async (options: PhoneOptions, occurrenceDate = '2027-03-09') => {
  const app = await renderEventApp(options);
  const destination = { type: 'event', eventId: WEEKLY_EVENT.id, occurrenceDate } as const;
  await app.settle(() => app.phone.store.dispatch(destinationRequested(destination)));
  return app;
};

export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });
