import { act } from '@testing-library/react-native';
import { answerQuestions } from '../../dev/samples/playAttempt';
import { startQuiz } from '../../src/store/startThunks';
import { getShownQuestion } from '../support/playQuestions';
import { advanceTime, getTab, pressControl, renderApp } from '../support/renderApp';

function startUnfinishedQuiz(store) {
  store.dispatch(startQuiz({ kind: 'topic', topicId: 'energy' }, { topicId: 'energy' }, 5));
  store.dispatch(answerQuestions('quiz', [true, true]));
}

async function pressWhileRunning({ services }) {
  act(() => services.reminders.pressReminder());
  await advanceTime(300);
}

/** The device service reports the press that launched the app as soon as a listener is added. */
async function pressWhileClosed({ services: { reminders }, restartApp }) {
  const { addPressListener } = reminders;
  jest.spyOn(reminders, 'addPressListener').mockImplementationOnce(listener => {
    listener();
    return addPressListener(listener);
  });
  await restartApp();
}

describe.each([
  ['running', pressWhileRunning],
  ['closed', pressWhileClosed],
])('a reminder pressed while the app is %s', (_name, pressReminder) => {
  it('opens the Challenge tab', async () => {
    const app = await renderApp();
    await pressControl('Settings');

    await pressReminder(app);

    expect(getTab('Challenge')).toBeSelected();
  });

  it('leaves a quiz in progress to be resumed at the same question', async () => {
    const app = await renderApp({ prepare: startUnfinishedQuiz });
    const question = getShownQuestion();

    await pressReminder(app);
    expect(getTab('Challenge')).toBeSelected();
    await pressControl('Finish your quiz');

    expect(getShownQuestion()).toEqual(question);
  });
});

it('leaves the player open when it is showing a challenge', async () => {
  const app = await renderApp();
  await pressControl('Start');
  const question = getShownQuestion();

  await pressWhileRunning(app);

  expect(getShownQuestion()).toEqual(question);
});
