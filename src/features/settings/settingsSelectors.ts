import type { RootState } from '../../app/store';
import { DEFAULT_REMINDER_OFFSETS, type Settings, type TemplateCategory } from './settingsSchema';

export const selectSettings = (state: RootState): Settings => state.settings;

export const selectReminderOffsets = (state: RootState, category: TemplateCategory): number[] =>
  state.reminderTemplates.find(template => template.category === category)?.offsets ??
  DEFAULT_REMINDER_OFFSETS[category];
