import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReminderTemplate } from './settingsSchema';

export const reminderTemplatesSlice = createSlice({
  name: 'reminderTemplates',
  initialState: [] as ReminderTemplate[],
  reducers: {
    reminderTemplateSaved: (templates, { payload }: PayloadAction<ReminderTemplate>) => [
      ...templates.filter(({ category }) => category !== payload.category),
      payload,
    ],
  },
});

export const { reminderTemplateSaved } = reminderTemplatesSlice.actions;
