import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { topicIdSchema } from '../types/course';
import type { Settings } from '../types/learnerData';

const initialState: Settings = {
  presentationMode: false,
  displayDp: 2,
  reminderOn: false,
  reminderTime: '18:00',
  courseLevel: { tier: 'higher', course: 'separate' },
  taughtTopicIds: [...topicIdSchema.options],
  isCoursePromptDismissed: false,
  lastClassCode: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changeSettings(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
});

export const { changeSettings } = settingsSlice.actions;
