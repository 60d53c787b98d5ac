import { createAction } from '@reduxjs/toolkit';

import type { CalendarEvent, EventException } from './eventSchema';

/** `exceptions` replaces every exception of the saved events. */
export const eventsSaved = createAction<{ events: CalendarEvent[]; exceptions: EventException[] }>(
  'events/eventsSaved',
);

export const eventDeleted = createAction<string>('events/eventDeleted');

export const exceptionSaved = createAction<EventException>('events/exceptionSaved');
