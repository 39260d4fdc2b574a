import type { Journey } from './journey';
import { answerQuestions, goBack, openTab, pressButton, waitForText } from './steps';

export const HOME_JOURNEYS: Journey[] = [
  {
    scenes: {
      'home-empty': [openTab('Home')],
      'challenge-empty': [openTab('Challenge')],
      'practice-empty': [openTab('Practice')],
      'tools-list': [openTab('Tools')],
    },
  },
  {
    parameters: { learner: 'regular' },
    scenes: {
      'home-typical': [openTab('Home')],
      'challenge-pending': [openTab('Challenge')],
      'challenge-question': [pressButton(/^Start/)],
      'challenge-pause-sheet': [answerQuestions([true, false]), pressButton('Leave')],
      'challenge-paused': [pressButton(/^Pause$/), waitForText('2 of 5 answered')],
      'challenge-result': [pressButton(/^Continue/), answerQuestions([true, true, true])],
      'challenge-done': [pressButton(/^Done/)],
      'challenge-answers': [pressButton('Review today’s answers')],
      'home-challenge-done': [goBack(), openTab('Home')],
    },
  },
  {
    parameters: { learner: 'teacher' },
    scenes: {
      'home-presentation': [openTab('Home')],
      'study-presentation': [openTab('Study')],
      'practice-presentation': [openTab('Practice')],
      'challenge-presentation': [openTab('Challenge')],
      'tools-presentation': [openTab('Tools')],
      'progress-presentation': [openTab('Home'), pressButton(/^Progress/)],
      'settings-presentation': [goBack(), pressButton(/^Settings/)],
    },
  },
];
