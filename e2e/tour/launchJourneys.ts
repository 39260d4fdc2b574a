import type { Journey } from './journey';
import { pressButton, waitForText } from './steps';

export const LAUNCH_JOURNEYS: Journey[] = [
  {
    parameters: { learner: 'regular', fault: 'slow' },
    scenes: {
      'launch-loading': [
        page => page.getByRole('progressbar', { name: 'Loading Limewater' }).waitFor(),
      ],
    },
  },
  {
    parameters: { fault: 'render' },
    expectedProblem: /Simulated render failure/,
    scenes: {
      'launch-recovery': [
        pressButton('Energy changes Not started'),
        pressButton('Hand warmers and cold packs'),
        waitForText('That didn’t go to plan'),
      ],
    },
  },
  {
    parameters: { learner: 'regular', fault: 'read' },
    scenes: {
      'launch-storage-unreadable': [waitForText('We couldn’t open your')],
    },
  },
  {
    parameters: { fault: 'corrupt' },
    scenes: {
      'launch-storage-corrupt': [waitForText('We couldn’t read your')],
    },
  },
  {
    parameters: { fault: 'write' },
    scenes: {
      'launch-storage-unwritable': [
        pressButton('Dismiss course reminder'),
        waitForText('isn’t saved yet'),
      ],
    },
  },
];
