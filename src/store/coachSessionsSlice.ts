import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CoachSession, LearnerData } from '../types/learnerData';

const initialState: LearnerData['coachSessions'] = { items: [] };

export const coachSessionsSlice = createSlice({
  name: 'coachSessions',
  initialState,
  reducers: {
    addCoachSession(sessions, { payload }: PayloadAction<CoachSession>) {
      sessions.items.unshift(payload);
    },
    deleteCoachSession(sessions, { payload: sessionId }: PayloadAction<string>) {
      sessions.items = sessions.items.filter(session => session.id !== sessionId);
    },
  },
});

export const { addCoachSession, deleteCoachSession } = coachSessionsSlice.actions;
