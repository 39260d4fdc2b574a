jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers();
  // A warning from React or React Native is a defect, so it fails the test that caused it.
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
