import { MAYA } from '../../../test/fixtures/records';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { TEMPLATE_CATEGORIES } from './settingsSchema';
import { selectReminderOffsets } from './settingsSelectors';
import {
  saveReminderTemplate,
  updateCalendarPreferences,
  updateFamilyPreferences,
} from './settingsThunks';

const openAsChild = () => openTestPhone({ settings: { activeMemberId: MAYA.id } });

test('each category has its default template', async () => {
  const { state } = await openTestPhone();

  const entries = TEMPLATE_CATEGORIES.map(name => [name, selectReminderOffsets(state, name)]);

  expect(Object.fromEntries(entries)).toEqual({
    health: [1440, 60],
    sports: [60],
    pharmacy: [60],
    other: [30],
    dose: [0],
  });
});

test('an emptied event template stays empty after a restart', async () => {
  const phone = await openTestPhone();

  await phone.run(saveReminderTemplate({ category: 'sports', offsets: [] }));
  await phone.restart();

  expect(selectReminderOffsets(phone.state, 'sports')).toEqual([]);
});

test.each([[[]], [[61]]])('the dose template refuses the offsets %j', async offsets => {
  const phone = await openTestPhone();

  const result = await phone.run(saveReminderTemplate({ category: 'dose', offsets }));

  expect(result).toEqual({ isOk: false, failure: 'invalidInput' });
});

test('changing one preference leaves the others', async () => {
  const phone = await openTestPhone({ settings: { weekStart: 0 } });

  await phone.run(updateFamilyPreferences({ snoozeMinutes: 30 }));

  expect(phone.state.settings).toMatchObject({ snoozeMinutes: 30, weekStart: 0 });
});

test.each([
  ['a template', saveReminderTemplate({ category: 'sports', offsets: [5] })],
  ['the snooze length', updateFamilyPreferences({ snoozeMinutes: 5 })],
])('a child cannot change %s', async (_name, thunk) => {
  const phone = await openAsChild();

  expect(await phone.run(thunk)).toEqual({ isOk: false, failure: 'notPermitted' });
});

test('a child can change the calendar view', async () => {
  const phone = await openAsChild();

  await phone.run(updateCalendarPreferences({ calendarView: 'week' }));

  expect(phone.state.settings.calendarView).toBe('week');
});
