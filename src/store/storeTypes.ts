import type { Reducer, Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Content } from '../types/content';
import type { LearnerData } from '../types/learnerData';
import type { Services } from '../types/services';
import type { SliceStorage } from './persistence/createSliceStorage';
import type { StorageStatus } from './storageStatusSlice';

export type StoreDependencies = {
  services: Pick<Services, 'storage' | 'clock' | 'idGenerator'>;
  content: Content;
};

type ThunkExtra = StoreDependencies &
  Pick<SliceStorage, 'readHistoryPage'> & { retryStorage(): Promise<void> };

export type RootState = LearnerData & { storageStatus: StorageStatus };
export type RootReducer = Reducer<RootState, UnknownAction, Partial<RootState>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
