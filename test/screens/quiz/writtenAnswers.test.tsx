import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { MAX_ANSWER_LENGTH } from '../../../src/helpers/written/answerText';
import { changeSettings } from '../../../src/store/settingsSlice';
import { changeWrittenAnswer } from '../../../src/store/writtenAnswersSlice';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

const PLAN_TITLE = 'Separating a three-part mixture';
const ANSWER_TEXT = 'Add water, then **filter**.\nHeat the filtrate.';

async function openQuestionList() {
  await pressControl('Exam Skills');
  await pressControl('Choose a question');
}

async function openQuestion(title = PLAN_TITLE, options = {}) {
  const app = await renderApp(options);
  await openQuestionList();
  await pressControl(title);
  return app;
}

function openMarkedQuestion() {
  const answer = { questionId: '4.1.1.2-w1', text: ANSWER_TEXT, isRevealed: true, mark: 4 };
  return openQuestion(PLAN_TITLE, {
    prepare: store => store.dispatch(changeWrittenAnswer(answer)),
  });
}

async function startMarking() {
  await typeText('Your answer', ANSWER_TEXT);
  await pressControl('Check my answer');
  await pressControl('Mark my answer');
}

it('lists only the questions of the course', async () => {
  const courseLevel = { tier: 'foundation', course: 'combined' };
  await renderApp({ prepare: store => store.dispatch(changeSettings({ courseLevel })) });

  await openQuestionList();

  expect(screen.getByRole('button', { name: PLAN_TITLE })).not.toHaveTextContent(
    /Draft|Ready to mark|Marked/,
  );
  expect(screen.queryByText('Iron compared with sodium')).toBeNull();
});

it('starts each marking step in a new scroll view, without the previous step’s overflow', async () => {
  await openQuestion();
  await startMarking();
  const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent(scrollView, 'contentSizeChange', 390, 600);
  expect(screen.getByTestId('scroll-hint', { includeHiddenElements: true })).toBeOnTheScreen();

  await pressControl('Yes');

  expect(screen.queryByTestId('scroll-hint', { includeHiddenElements: true })).toBeNull();
});

it('keeps a draft after a kill', async () => {
  const app = await openQuestion();
  await typeText('Your answer', ANSWER_TEXT);

  await app.restartApp();
  await openQuestionList();

  expect(screen.getByRole('button', { name: PLAN_TITLE })).toHaveTextContent(/Draft/);
  await pressControl(PLAN_TITLE);
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(ANSWER_TEXT);
});

it('refuses a paste over the limit and keeps the earlier text', async () => {
  await openQuestion();
  await typeText('Your answer', 'Filter.');

  await typeText('Your answer', `Filter.${'a'.repeat(MAX_ANSWER_LENGTH)}`);

  expect(screen.getByText(/7 characters over the limit of 3,000/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Filter.');
});

it('swaps the footer for a Done button while the keyboard is open', async () => {
  await openQuestion();

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } }),
  );

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByText('Check my answer')).toBeNull();
});

it('asks before showing the model answer for a blank answer', async () => {
  await openQuestion();

  await pressControl('Check my answer');
  expect(screen.queryByText('Model answer')).toBeNull();
  await pressControl('Show the model answer');

  expect(screen.getByText('Model answer')).toBeOnTheScreen();
});

it('stores a mark chosen by level, and changes neither XP nor mastery', async () => {
  const app = await openQuestion();
  const initialState = (await app.launchStore()).getState();
  await startMarking();

  await pressControl('Yes');
  await pressControl(/^Level 3/);
  await pressControl('5 marks');

  expect(screen.getByText('5 out of 6')).toBeOnTheScreen();
  expect(screen.getByText(ANSWER_TEXT)).toBeOnTheScreen();
  await pressControl('Done');
  expect(screen.getByRole('button', { name: PLAN_TITLE })).toHaveTextContent(/Marked 5 of 6/);
  const { writtenAnswers, progress, mastery } = (await app.launchStore()).getState();
  expect(writtenAnswers['4.1.1.2-w1'].mark).toBe(5);
  expect([progress, mastery]).toEqual([initialState.progress, initialState.mastery]);
});

it('limits a comparison that fails the top-level test to Level 1', async () => {
  await openQuestion('Diamond and graphite');
  await startMarking();

  await pressControl('Not yet');

  expect(screen.getByText('Level 1: 1 to 3 marks')).toBeOnTheScreen();
  expect(screen.queryByText(/^Level 2/)).toBeNull();
});

it('clears the mark when an improved answer changes the text', async () => {
  await openMarkedQuestion();

  await pressControl('Improve');
  await typeText('Your answer', `${ANSWER_TEXT} Dry the sand.`);
  await pressControl('Check my answer');

  expect(screen.queryByText('4 out of 6')).toBeNull();
  expect(screen.getByRole('button', { name: 'Mark my answer' })).toBeOnTheScreen();
});

it('deletes an answer only after confirmation', async () => {
  await openMarkedQuestion();

  await pressControl('Start again');
  await pressControl('Keep my answer');
  expect(screen.getByText('4 out of 6')).toBeOnTheScreen();
  await pressControl('Start again');
  await pressControl('Delete and start again');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
});
