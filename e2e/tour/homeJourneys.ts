import { reloadPreview } from '../support/previewActions';
import type { Journey, Step } from './journey';
import { answerQuestions, goBack, openTab, pressButton, pressSwitch, waitForText } from './steps';

/** Relaunches the app with its stored data and with `parameters` added to the URL. */
function relaunchApp(parameters: Record<string, string>): Step {
  return async page => {
    const url = new URL(page.url());
    Object.entries(parameters).forEach(([name, value]) => url.searchParams.set(name, value));
    await page.evaluate(href => history.replaceState(null, '', href), url.href);
    await reloadPreview(page);
  };
}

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
    parameters: { learner: 'regular' },
    scenes: {
      'challenge-unfinished-quiz': [
        pressButton(/questions to review/),
        answerQuestions([true]),
        relaunchApp({ reminders: 'pressed' }),
        waitForText('Finish your quiz'),
      ],
      'home-unfinished-quiz': [openTab('Home')],
      'challenge-reminder-on': [
        openTab('Challenge'),
        pressButton('Daily reminder'),
        pressSwitch('Daily reminder'),
        goBack(),
        waitForText('On, at 18:00'),
      ],
      'home-reminder-withdrawn': [
        relaunchApp({ reminders: 'denied', date: '2027-01-14T19:00' }),
        waitForText('Your reminder has been turned off'),
      ],
      'challenge-streak-lost': [openTab('Challenge')],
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
      'challenge-done-presentation': [
        goBack(),
        openTab('Challenge'),
        pressButton(/^Start/),
        answerQuestions([true, true, true, false, true]),
        pressButton(/^Done/),
      ],
    },
  },
];
