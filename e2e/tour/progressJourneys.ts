import type { Journey } from './journey';
import { closeSheet, openTab, pressButton, pressFirst, pressRadio } from './steps';

export const PROGRESS_JOURNEYS: Journey[] = [
  {
    scenes: {
      'progress-empty': [pressButton(/^Progress/)],
      'progress-workings-empty': [pressRadio(/workings/i)],
    },
  },
  {
    parameters: { learner: 'regular' },
    scenes: {
      'progress-typical': [pressButton(/^Progress/)],
      'progress-delete-sheet': [pressFirst('button', /^Delete /)],
      'progress-workings': [closeSheet(), pressRadio(/workings/i)],
      'progress-topics': [pressRadio('Topics')],
    },
  },
  {
    parameters: { learner: 'attempts3000' },
    scenes: {
      'home-full': [openTab('Home')],
      'progress-full': [pressButton(/^Progress/)],
    },
  },
];
