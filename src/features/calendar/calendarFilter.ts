import type { EventCategory } from '../events/eventSchema';
import type { CalendarPreferences } from '../settings/settingsSchema';

export type CalendarFilter = Omit<CalendarPreferences, 'calendarView'>;

export const EMPTY_FILTER: CalendarFilter = { filterMemberIds: [], filterCategories: [] };

export const isFilterActive = ({ filterMemberIds, filterCategories }: CalendarFilter): boolean =>
  filterMemberIds.length > 0 || filterCategories.length > 0;

/** An event matches when it has any of the chosen members and one of the chosen categories. */
export const isEventShown = (
  { memberIds, category }: { memberIds: string[]; category: EventCategory },
  { filterMemberIds, filterCategories }: CalendarFilter,
): boolean =>
  (filterMemberIds.length === 0 || memberIds.some(id => filterMemberIds.includes(id))) &&
  (filterCategories.length === 0 || filterCategories.includes(category));

/** The doses of a medicine count as health events of the member who takes it. */
export const isMedicineShown = (medicine: { memberId: string }, filter: CalendarFilter): boolean =>
  isEventShown({ memberIds: [medicine.memberId], category: 'health' }, filter);
