import type { Journey } from './journey';
import {
  closeSheet,
  goBack,
  pressButton,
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
      'settings-course-foundation': [pressRadio('Combined Science'), pressRadio('Foundation')],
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
