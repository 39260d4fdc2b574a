import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import type { Clock, Services } from '../types/services';
import { AndroidTimePicker } from './AndroidTimePicker';
import { createReminders } from './createReminders';
import { IosTimePicker } from './IosTimePicker';

/** Names the database file, so changing it orphans every learner's data. */
const DATABASE_NAME = 'limewater';

const HAPTIC_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const;

export function createDeviceServices(): Services {
  const clock: Clock = { getCurrentTime: () => new Date() };
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    clock,
    idGenerator: { createId: () => nanoid() },
    haptics: { playFeedback: kind => HapticFeedback.trigger(HAPTIC_TYPES[kind]) },
    reminders: createReminders(clock),
    TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
    openSystemSettings: () => void Linking.openSettings(),
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  };
}
