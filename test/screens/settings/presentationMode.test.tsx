import { screen } from '@testing-library/react-native';
import { playQuestions } from '../../support/playQuestions';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';

const REWARD_PATTERN = /\bXP\b|\bLevel\b|to level|streak/i;

function listRewardTexts() {
  return [
    ...screen.queryAllByText(REWARD_PATTERN),
    ...screen.queryAllByLabelText(REWARD_PATTERN),
  ].map(element => element.props.children);
}

async function startQuiz() {
  await pressControl('Practice', 'tab');
  await pressControl('Energy changes');
  await pressControl('5 questions', 'radio');
  await pressControl('Start quiz');
}

async function answerFiveQuestions() {
  await playQuestions([true, true, true, true, true]);
  await advanceTime(1000);
}

// Each journey calls `inspectScreen` on every screen that shows a reward outside presentation mode.
const JOURNEYS = {
  async 'Home, Progress and its confirmations'(inspectScreen) {
    inspectScreen();
    await pressControl('Progress');
    inspectScreen();
    await pressControl(/history/i, 'radio');
    await pressControl(/^Delete Daily Challenge, Yesterday/);
    inspectScreen();
    await pressControl('Cancel');
    await pressControl('Reset all progress');
    inspectScreen();
  },
  async 'the Challenge tab and the challenge’s result'(inspectScreen) {
    await pressControl('Challenge', 'tab');
    inspectScreen();
    await pressControl('Start');
    await answerFiveQuestions();
    inspectScreen();
    await pressControl('Done');
    inspectScreen();
  },
  async 'the quit confirmation and a quiz’s result'(inspectScreen) {
    await startQuiz();
    await pressControl(/^(Quit|Leave)/);
    inspectScreen();
    await pressControl('Keep going');
    await answerFiveQuestions();
    inspectScreen();
  },
};

describe.each(Object.entries(JOURNEYS))('%s', (_name, runJourney) => {
  it('show XP, level or streak normally', async () => {
    await renderApp({ learner: 'regular' });

    await runJourney(() => expect(listRewardTexts()).not.toHaveLength(0));
  });

  it('show no XP, level or streak in presentation mode', async () => {
    await renderApp({ learner: 'teacher' });

    await runJourney(() => expect(listRewardTexts()).toEqual([]));
  });
});

it('records what is earned in presentation mode, and shows it once the mode is off', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Presentation mode', 'switch');
  await pressControl('Back');
  await pressControl('Start');
  await answerFiveQuestions();
  await pressControl('Done');
  await pressControl('Home', 'tab');
  expect(screen.queryByText('95 XP')).not.toBeOnTheScreen();

  await pressControl('Settings');
  await pressControl('Presentation mode', 'switch');
  await pressControl('Back');

  expect(screen.getByText('95 XP')).toBeOnTheScreen();
});
