import { AccessibilityInfo } from 'react-native';
import { answerQuestion } from '../support/playQuestions';
import { pressControl, renderApp, typeText } from '../support/renderApp';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

function listAnnouncements(pattern) {
  return announce.mock.calls.map(([message]) => message).filter(message => pattern.test(message));
}

beforeEach(() => announce.mockClear());

test('a coefficient is announced after each step, but not on mount', async () => {
  await renderApp();
  await pressControl(/^Balancing/);
  await typeText('Type an equation', 'H2 + O2 -> H2O');
  await pressControl('Start balancing');
  await pressControl('Increase O 2');
  await pressControl('Decrease O 2');
  expect(listAnnouncements(/in front of/)).toEqual(['2 in front of O 2', '1 in front of O 2']);
});

test('the section count is announced after a change of course, but not on mount', async () => {
  await renderApp();
  await pressControl(/^Settings/);
  await pressControl(/^My course/);
  await pressControl(/^Combined Science/, 'radio');
  expect(listAnnouncements(/sections/)).toEqual([expect.stringMatching(/^\d+ of \d+ sections$/)]);
});

test('the verdict takes the focus and is not announced as well', async () => {
  await renderApp();
  await pressControl(/^Start/);
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  await answerQuestion(true);
  expect(listAnnouncements(/^Correct/)).toEqual([]);
  const [[element, eventType]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
  expect([element.props.children, eventType]).toEqual(['Correct', 'focus']);
});
