import type { CalendarEvent } from '../../src/features/events/eventSchema';
import { DEFAULT_REMINDER_OFFSETS } from '../../src/features/settings/settingsSchema';
import {
  addDaysToDate,
  getStartOfWeek,
  getWeekday,
  type LocalDate,
  MONDAY,
} from '../../src/shared/time/localDate';
import { buildEvent, buildRecurrence } from '../../test/fixtures/records';

type DemoEvent = Partial<CalendarEvent> &
  Pick<CalendarEvent, 'id' | 'title' | 'category' | 'memberIds' | 'start' | 'end'>;

const spanTimes = (date: LocalDate, startTime: string, endTime: string) => ({
  start: `${date}T${startTime}`,
  end: `${date}T${endTime}`,
});

const spanDays = (date: LocalDate, dayCount: number) => ({
  start: `${date}T00:00`,
  end: `${addDaysToDate(date, dayCount)}T00:00`,
  allDay: true,
  reminderOffsets: [],
});

const spanWeekly = (date: LocalDate, startTime: string, endTime: string, interval = 1) => ({
  ...spanTimes(date, startTime, endTime),
  recurrence: buildRecurrence({ weekdays: [getWeekday(date)], interval }),
});

const listSingleEvents = (today: LocalDate): DemoEvent[] => {
  const getDate = (dayCount: number) => addDaysToDate(today, dayCount);
  return [
    {
      id: 'dentist',
      title: 'Dentist check-up',
      category: 'health',
      memberIds: ['maya'],
      ...spanTimes(today, '10:30', '11:30'),
      location: 'Elm Street Dental',
      notes: 'Ask about the loose tooth. Bring the mouthguard.',
    },
    {
      id: 'pickup',
      title: 'Pick up Ramipril',
      category: 'pharmacy',
      memberIds: ['sam'],
      ...spanTimes(today, '12:00', '13:00'),
      location: 'High Street Pharmacy',
      medicineId: 'ramipril',
      pickupQty: 28,
    },
    {
      id: 'physio',
      title: 'Physio',
      category: 'health',
      memberIds: ['priya'],
      ...spanTimes(today, '12:30', '13:45'),
      location: 'Riverside Clinic',
    },
    {
      id: 'conference',
      title: 'Conference trip',
      category: 'other',
      memberIds: ['priya'],
      ...spanDays(getDate(2), 4),
      location: 'Edinburgh',
    },
    {
      id: 'eye-test',
      title: 'Eye test',
      category: 'health',
      memberIds: ['sam'],
      ...spanTimes(getDate(3), '11:00', '12:00'),
      location: 'Market Square Opticians',
    },
    {
      id: 'asthma-review',
      title: 'Asthma review',
      category: 'health',
      memberIds: ['maya', 'priya'],
      ...spanTimes(getDate(15), '15:30', '16:00'),
      location: 'Riverside Clinic',
      notes: 'Bring both inhalers and the spacer.',
    },
    {
      id: 'ear-check',
      title: 'Ear check',
      category: 'health',
      memberIds: ['leo', 'sam'],
      ...spanTimes(getDate(-4), '09:10', '09:40'),
      location: 'Riverside Clinic',
      status: 'done',
    },
    {
      id: 'flu-jabs',
      title: 'Flu jabs',
      category: 'health',
      memberIds: ['sam', 'priya', 'maya', 'leo'],
      ...spanTimes(getDate(-22), '16:00', '16:30'),
      location: 'High Street Pharmacy',
      status: 'done',
    },
  ];
};

const listSeries = (today: LocalDate): DemoEvent[] => {
  const firstMonday = addDaysToDate(getStartOfWeek(today, MONDAY), -28);
  const getDate = (dayCount: number) => addDaysToDate(firstMonday, dayCount);
  return [
    {
      id: 'football',
      title: 'Football practice',
      category: 'sports',
      memberIds: ['leo'],
      ...spanWeekly(addDaysToDate(today, -28), '17:00', '18:30'),
      location: 'Mill Lane pitches',
      notes: 'Shin pads and a water bottle.',
    },
    {
      id: 'swim-club',
      title: 'Swim club',
      category: 'sports',
      memberIds: ['maya'],
      ...spanWeekly(getDate(3), '15:00', '16:30'),
      location: 'Central Baths',
    },
    {
      id: 'park-run',
      title: 'Park run',
      category: 'sports',
      memberIds: ['sam'],
      ...spanWeekly(getDate(5), '09:30', '11:00', 2),
      location: 'Victoria Park',
    },
    {
      id: 'match-day',
      title: 'Match day',
      category: 'sports',
      memberIds: ['leo', 'sam'],
      ...spanWeekly(getDate(6), '13:00', '15:30', 2),
      location: 'Mill Lane pitches',
    },
    {
      id: 'book-club',
      title: 'Book club',
      category: 'other',
      memberIds: ['priya'],
      ...spanTimes(addDaysToDate(today, -39), '19:30', '21:00'),
      recurrence: buildRecurrence({ freq: 'monthly', weekdays: [] }),
    },
    {
      id: 'birthday',
      title: 'Grandma’s birthday',
      category: 'other',
      memberIds: ['sam', 'priya', 'maya', 'leo'],
      ...spanDays(addDaysToDate(today, 10), 1),
      recurrence: buildRecurrence({ freq: 'yearly', weekdays: [] }),
    },
  ];
};

export const buildDemoEvents = (today: LocalDate): CalendarEvent[] =>
  [...listSingleEvents(today), ...listSeries(today)].map(fields =>
    buildEvent({ reminderOffsets: DEFAULT_REMINDER_OFFSETS[fields.category], ...fields }),
  );
