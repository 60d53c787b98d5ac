import type { RootState } from '../../app/store';
import type { LocalDateTime } from '../../shared/time/localDateTime';
import { selectNowDateTime } from '../clock/clockSlice';
import { selectActiveMember, selectMember } from '../members/memberSelectors';
import { selectReminderOffsets } from '../settings/settingsSelectors';
import type { CalendarEvent, EventCategory, EventInput } from './eventSchema';
import { selectEvent, selectOccurrence } from './eventSelectors';
import { createDefaultSpan, getNextFullHour } from './eventTimes';
import type { OccurrenceKey } from './occurrences';
import { type EditScope, getSeriesFrom } from './seriesEdits';

export type EditTarget = OccurrenceKey & { scope: EditScope };

const DEFAULT_CATEGORY: EventCategory = 'health';

export const getNewEventValues = (
  state: RootState,
  { start, memberId }: { start?: LocalDateTime; memberId?: string },
): EventInput => {
  const member = selectMember(state, memberId ?? null) ?? selectActiveMember(state);
  return {
    title: '',
    category: DEFAULT_CATEGORY,
    memberIds: member ? [member.id] : [],
    ...createDefaultSpan(start ?? getNextFullHour(selectNowDateTime(state))),
    allDay: false,
    location: '',
    notes: '',
    reminderOffsets: selectReminderOffsets(state, DEFAULT_CATEGORY),
    recurrence: null,
  };
};

const findEditedPart = (state: RootState, target: EditTarget): CalendarEvent | undefined => {
  const event = selectEvent(state, target.eventId);
  const occurrence = selectOccurrence(state, target);
  if (!event || !occurrence) {
    return undefined;
  }
  const parts = {
    this: { ...occurrence, recurrence: null },
    following: getSeriesFrom(event, occurrence.occurrenceDate),
    all: event,
  };
  return parts[target.scope];
};

/** Returns the values that `updateEvent` expects for the scope, unless the occurrence is gone. */
export const findEditedValues = (state: RootState, target: EditTarget): EventInput | undefined => {
  const part = findEditedPart(state, target);
  return (
    part && {
      title: part.title,
      category: part.category,
      memberIds: part.memberIds,
      start: part.start,
      end: part.end,
      allDay: part.allDay,
      location: part.location ?? '',
      notes: part.notes ?? '',
      reminderOffsets: part.reminderOffsets,
      recurrence: part.recurrence,
    }
  );
};
