import { fillField, pressControl, reloadPreview } from '../support/previewActions';
import type { Journey, Step } from './journey';
import {
  answerQuestions,
  checkAnswer,
  closeSheet,
  goBack,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
  typeText,
} from './steps';

const enterShownCode: Step = async page => {
  const label = await page.getByRole('img', { name: /^Class code/ }).getAttribute('aria-label');
  await reloadPreview(page);
  await pressControl(page, 'Practice', 'tab');
  await pressControl(page, 'Enter a code');
  await fillField(page, 'Class code', label?.replace('Class code', '').replaceAll(' ', '') ?? '');
};

export const PRACTICE_JOURNEYS: Journey[] = [
  {
    parameters: { learner: 'regular' },
    scenes: {
      'practice-typical': [openTab('Practice')],
      'practice-quiz-setup': [pressButton('Quantitative chemistry')],
      'practice-subtopics-empty': [pressRadio('Choose subtopics')],
      'practice-subtopics-short': [pressRadio(/^20 questions/), pressCheckbox('Moles of gas')],
      'practice-quiz-setup-practicals': [goBack(), pressButton('Chemical changes')],
      'practice-checklist': [
        goBack(),
        openTab('Study'),
        pressButton('Quantitative chemistry'),
        pressButton(/sections secure/),
      ],
      'practice-section-setup': [pressButton(/^Quiz on/)],
    },
  },
  {
    scenes: {
      'class-code-entry': [openTab('Practice'), pressButton('Enter a code')],
      'class-code-invalid': [typeText('Class code', 'ABC'), pressButton('Start quiz')],
      'class-code-setup': [goBack(), pressButton('Set a class quiz')],
      'class-code-topic-sheet': [pressButton('Change topic')],
      'class-code-board': [closeSheet(), pressButton('Create code')],
      'class-code-setup-last-code': [goBack()],
      'class-code-valid': [pressButton('Show last code'), enterShownCode],
    },
  },
  {
    parameters: { learner: 'teacher' },
    scenes: {
      'class-code-presentation': [
        openTab('Practice'),
        pressButton('Set a class quiz'),
        pressRadio(/^5 questions/),
        pressButton('Create code'),
      ],
      'quiz-presentation': [pressButton('Run this quiz')],
      'quiz-presentation-marked': [checkAnswer(false)],
      'quiz-result-presentation': [
        pressButton(/^Next$/),
        answerQuestions([true, true, true, true]),
      ],
    },
  },
];
