import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SliceName } from '../types/learnerData';
import { resetLearnerData } from './events';

export type StorageStatus = {
  corruptSlices: SliceName[];
  unreadableSlices: SliceName[];
  hasFailedWrite: boolean;
};

const initialState: StorageStatus = {
  corruptSlices: [],
  unreadableSlices: [],
  hasFailedWrite: false,
};

/** Describes this launch only, so it is not stored. */
export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    reportRead(
      status,
      {
        payload: { name, outcome },
      }: PayloadAction<{ name: SliceName; outcome: 'loaded' | 'corrupt' | 'unreadable' }>,
    ) {
      status.unreadableSlices = status.unreadableSlices.filter(
        unreadableName => unreadableName !== name,
      );
      if (outcome !== 'loaded') {
        status[`${outcome}Slices`].push(name);
      }
    },
    reportWrite(status, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      status.hasFailedWrite = payload.hasFailed;
    },
    dismissCorruptionNotice(status) {
      status.corruptSlices = [];
    },
  },
  extraReducers: builder => builder.addCase(resetLearnerData, () => initialState),
});

export const { reportRead, reportWrite, dismissCorruptionNotice } = storageStatusSlice.actions;
