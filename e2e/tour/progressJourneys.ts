import type { Journey } from './journey';
import { closeSheet, openTab, pressButton, pressFirst, pressRadio } from './steps';

export const PROGRESS_JOURNEYS: Journey[] = [
  {
    scenes: {
      'progress-empty': [pressButton(/^Progress/)],
      'progress-history-empty': [pressRadio(/history/i)],
      'progress-workings-empty': [pressRadio(/workings/i)],
    },
  },
  {
    parameters: { learner: 'regular' },
    scenes: {
      'progress-typical': [pressButton(/^Progress/)],
      'progress-history': [pressRadio(/history/i)],
      'progress-delete-sheet': [pressFirst('button', /^Delete /)],
      'progress-workings': [closeSheet(), pressRadio(/workings/i)],
    },
  },
  {
    parameters: { learner: 'attempts3000' },
    scenes: {
      'home-full': [openTab('Home')],
      'progress-full': [pressButton(/^Progress/), pressRadio(/history/i)],
    },
  },
];
