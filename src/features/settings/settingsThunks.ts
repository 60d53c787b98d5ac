import { parseInput } from '../persistence/ChangeError';
import { commitChange } from '../persistence/commitChange';
import { type ChangeThunk, runChange, runParentChange } from '../persistence/runChange';
import { reminderTemplateSaved } from './reminderTemplatesSlice';
import {
  type CalendarPreferences,
  calendarPreferencesSchema,
  type FamilyPreferences,
  familyPreferencesSchema,
  type ReminderTemplate,
  reminderTemplateSchema,
} from './settingsSchema';
import { settingsUpdated } from './settingsSlice';

export const updateCalendarPreferences = (changes: Partial<CalendarPreferences>): ChangeThunk =>
  runChange(async (dispatch, getState) => {
    const preferences = { ...getState().settings, ...changes };
    await dispatch(
      commitChange(settingsUpdated(parseInput(calendarPreferencesSchema, preferences))),
    );
  });

export const updateFamilyPreferences = (changes: Partial<FamilyPreferences>): ChangeThunk =>
  runParentChange(async (dispatch, getState) => {
    const preferences = { ...getState().settings, ...changes };
    await dispatch(commitChange(settingsUpdated(parseInput(familyPreferencesSchema, preferences))));
  });

export const saveReminderTemplate = (template: ReminderTemplate): ChangeThunk =>
  runParentChange(async dispatch => {
    await dispatch(
      commitChange(reminderTemplateSaved(parseInput(reminderTemplateSchema, template))),
    );
  });
