import { findBundleErrors } from '../../scripts/release/findBundleErrors';

it('accepts app and library modules up to 7 MB', () => {
  const modulePaths = ['index.js', 'src/App.tsx', 'node_modules/library/dev/index.js'];

  expect(findBundleErrors(7_000_000, modulePaths)).toEqual([]);
});

it('rejects bytecode above 7 MB', () => {
  expect(findBundleErrors(7_000_001, ['index.js'])).toEqual([expect.stringContaining('7000001')]);
});

it.each([
  'dev/fakes/createFakeClock.ts',
  'test/support/unwrapResult.ts',
  'e2e/journey.spec.ts',
  'scripts/findChromium.ts',
  'node_modules/react-native-web/dist/index.js',
])('rejects a bundle that contains %s', modulePath => {
  expect(findBundleErrors(1, ['index.js', modulePath])).toEqual([
    expect.stringContaining(modulePath),
  ]);
});

it('rejects module paths that are not relative to the project root', () => {
  expect(findBundleErrors(1, ['/project/index.js'])).toEqual([expect.stringContaining('index.js')]);
});
