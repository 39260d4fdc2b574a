import { NativeModules } from 'react-native';

/** Stand-ins for native code, so that each library's own JavaScript runs. Import this first. */
export const nativeModules = {
  RNCTimePicker: { open: jest.fn(), dismiss: jest.fn() },
  RNCDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCMaterialDatePicker: {},
  RNBootSplash: { hide: jest.fn(async () => {}), getConstants: () => ({}) },
  RNHapticFeedback: { trigger: jest.fn() },
};

Object.assign(NativeModules, nativeModules);
