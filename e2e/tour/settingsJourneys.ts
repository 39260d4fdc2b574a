import { content } from '../support/previewActions';
import type { Journey } from './journey';
import {
  closeSheet,
  goBack,
  pressButton,
  pressCheckbox,
  pressFirst,
  pressRadio,
  pressSwitch,
  waitForText,
} from './steps';

export const SETTINGS_JOURNEYS: Journey[] = [
  {
    scenes: {
      'settings-default': [pressButton(/^Settings/)],
      'settings-reminder-time': [pressSwitch('Daily reminder'), pressButton(/^Time/)],
      'settings-reset-sheet': [pressButton('Reset all progress')],
      'settings-course': [closeSheet(), pressButton('My course')],
      'settings-course-foundation': [pressRadio('Combined'), pressRadio('Foundation')],
      'settings-course-too-few-topics': [
        ...content.topics.slice(2).map(topic => pressCheckbox(topic.title)),
        waitForText('Keep at least'),
      ],
      'settings-about': [goBack(), pressButton('About Limewater')],
      'settings-licence-sheet': [pressFirst('button', /MIT$/)],
    },
  },
  {
    parameters: { reminders: 'denied' },
    scenes: {
      'settings-reminder-denied': [
        pressButton(/^Settings/),
        pressSwitch('Daily reminder'),
        waitForText('Not now'),
      ],
    },
  },
];
