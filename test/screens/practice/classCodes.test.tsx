import { screen } from '@testing-library/react-native';
import { createClassCode, readClassCode } from '../../../src/helpers/classCode/classCodes';
import { changeCourseLevel } from '../../../src/store/courseThunks';
import { changeSettings } from '../../../src/store/settingsSlice';
import { content } from '../../support/content';
import { COMBINED_FOUNDATION, SEPARATE_HIGHER } from '../../support/courseArbitraries';
import { getShownQuestion } from '../../support/playQuestions';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

const SETUP = { topicId: 'energy', subtopicIds: ['4.5.2'], level: SEPARATE_HIGHER, length: 5 };
const CODE = createClassCode(SETUP, content, 'seed');
const OTHER_SUMMARIES = content
  .listQuestionSummaries()
  .filter(({ specRef }) => specRef !== '4.5.1.1');
const OTHER_EDITION = { ...content, listQuestionSummaries: () => OTHER_SUMMARIES };

async function openClassQuizSetup() {
  await pressControl('Practice', 'tab');
  await pressControl('Set a class quiz');
}

async function enterCode(text, options) {
  await renderApp(options);
  await pressControl('Practice', 'tab');
  await pressControl('Enter a code');
  await typeText('Class code', text);
}

it('shows a code for the teacher’s choices, and runs the quiz of that code', async () => {
  await renderApp();
  await openClassQuizSetup();
  await pressControl('Change topic');
  await pressControl('Energy changes', 'radio');
  await pressControl('Exothermic and endothermic reactions', 'checkbox');
  await pressControl('5 questions', 'radio');

  await pressControl('Create code');

  const label = screen.getByRole('img', { name: /^Class code/ }).props['aria-label'];
  const quiz = readClassCode(label.replace('Class code', ''), content).value;
  expect(quiz).toMatchObject(SETUP);
  expect(screen.getByText('Cells and fuel cells')).toBeOnTheScreen();
  await pressControl('Run this quiz');
  expect(getShownQuestion().id).toBe(quiz.questionIds[0]);
});

it('starts the teacher’s quiz for a learner on another course', async () => {
  await enterCode(CODE.toLowerCase().replace('-', ' '), {
    prepare: store => store.dispatch(changeCourseLevel(COMBINED_FOUNDATION)),
  });
  expect(screen.getByText('Cells and fuel cells')).toBeOnTheScreen();

  await pressControl('Start quiz');

  expect(getShownQuestion().id).toBe(readClassCode(CODE, content).value.questionIds[0]);
});

it('reports a short code on submit and a mistyped one at once, and keeps the text', async () => {
  await enterCode(CODE.slice(0, -1));
  expect(screen.queryByText(/too short/)).toBeNull();
  await pressControl('Start quiz');
  expect(screen.getByText(/too short/)).toBeOnTheScreen();

  const mistypedCode = `${CODE.slice(0, -1)}${CODE.endsWith('X') ? 'Y' : 'X'}`;
  await typeText('Class code', mistypedCode);

  expect(screen.getByText(/isn’t quite right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Class code')).toHaveDisplayValue(mistypedCode);
});

it('says when a code is from another edition', async () => {
  await enterCode(CODE, { appContent: OTHER_EDITION });

  expect(screen.getByText(/different edition/)).toBeOnTheScreen();
});

it('shows the last created code again after a restart', async () => {
  const app = await renderApp();
  await openClassQuizSetup();
  await pressControl('Create code');
  const expectedLabel = screen.getByRole('img', { name: /^Class code/ }).props['aria-label'];
  await app.restartApp();
  await openClassQuizSetup();

  await pressControl('Show last code');

  expect(screen.getByRole('img', { name: expectedLabel })).toBeOnTheScreen();
});

it('does not offer a last code from another edition', async () => {
  await renderApp({
    appContent: OTHER_EDITION,
    prepare: store => store.dispatch(changeSettings({ lastClassCode: CODE })),
  });

  await openClassQuizSetup();

  expect(screen.queryByText('Show last code')).not.toBeOnTheScreen();
});

it('starts a new setup from the choices of the last code', async () => {
  await renderApp({
    prepare(store) {
      store.dispatch(changeCourseLevel(COMBINED_FOUNDATION));
      store.dispatch(changeSettings({ lastClassCode: CODE }));
    },
  });
  await openClassQuizSetup();

  await pressControl('Create code');

  const label = screen.getByRole('img', { name: /^Class code/ }).props['aria-label'];
  expect(readClassCode(label.replace('Class code', ''), content).value).toMatchObject(SETUP);
});
