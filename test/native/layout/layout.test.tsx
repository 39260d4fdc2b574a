// React Native runs Yoga with all its errata, so a style that is right in the browser preview can
// be wrong on a phone. These tests compare that layout with Yoga's standards-conformant one, and
// check that every control can be reached, also at 200% text on a small phone.
import { act } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Dimensions } from 'react-native';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';
import { captureLayoutTrees } from './captureLayoutTrees';
import { JOURNEYS } from './journeys';

const PHONE = { width: 390, height: 844, scale: 2, fontScale: 1 };
const TABLET = { ...PHONE, width: 1180, height: 820 };
const LARGE_TEXT_PHONE = { ...PHONE, width: 320, height: 568, fontScale: 2 };

function findLayoutErrors(scenes) {
  const script = require.resolve('./printLayoutErrors.mjs');
  const input = JSON.stringify(scenes);
  return JSON.parse(execFileSync(process.execPath, [script], { input, encoding: 'utf8' }));
}

async function captureScenes(name) {
  const scenes = [];
  for (const window of [TABLET, LARGE_TEXT_PHONE, PHONE]) {
    act(() => Dimensions.set({ window }));
    // A resize can remount the double-tap guard, which would swallow the next press.
    await advanceTime(300);
    scenes.push(...captureLayoutTrees().map(tree => ({ name, window, tree })));
  }
  return scenes;
}

test.each(JOURNEYS)('the native layout is sound in $title', async ({ learner, steps }) => {
  Dimensions.set({ window: PHONE });
  await renderApp({ learner });
  const scenes = await captureScenes('Home');
  for (const [index, step] of steps.entries()) {
    await (typeof step === 'function' ? step() : pressControl(step));
    scenes.push(...(await captureScenes(`steps[${index}]`)));
  }
  expect(findLayoutErrors(scenes)).toEqual([]);
});

test('a growing child in a content-width column is reported', () => {
  const face = {
    type: 'View',
    text: 'Start',
    style: { flexGrow: 1, width: 90, minHeight: 50 },
    children: [],
  };
  const button = { ...face, isControl: true, style: { alignSelf: 'flex-start' }, children: [face] };
  const tree = { ...face, style: {}, children: [button] };
  expect(findLayoutErrors([{ name: 'Sample', window: PHONE, tree }])).toContain(
    'Sample at 390 × 844: View "Start" is 90 × 844, expected 90 × 50',
  );
});

test.each([
  [{ width: 400, height: 50 }, 'not at 0, 0'],
  [{ width: 90, height: 50, marginTop: 820 }, 'not at 0, 820'],
])('a control of style %j outside the window is reported', (style, expectedText) => {
  const button = { type: 'View', text: 'Start', isControl: true, style, children: [] };
  const tree = { type: 'View', text: '', style: {}, children: [button] };
  expect(findLayoutErrors([{ name: 'Sample', window: PHONE, tree }])).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
