import type { Question } from '../../src/types/questions';
import { enterAnswer } from '../support/previewActions';
import type { Journey } from './journey';
import {
  answerQuestions,
  checkAnswer,
  goBack,
  openQuestion,
  openTab,
  pressButton,
  pressRadio,
  typeText,
  waitForText,
} from './steps';

const QUESTION_KINDS = {
  choice: (question: Question) => question.type === 'mcq',
  numeric: (question: Question) => question.type === 'numeric' && question.unit !== undefined,
  ordering: (question: Question) => question.type === 'ordering',
};

const START_QUIZ_STEPS = [
  openTab('Practice'),
  pressButton('Energy changes'),
  pressRadio(/^5 questions/),
  pressButton('Start quiz'),
];

export const QUIZ_JOURNEYS: Journey[] = [
  {
    scenes: {
      'quiz-question': START_QUIZ_STEPS,
      'quiz-periodic-table': [pressButton('Periodic table')],
      'quiz-quit-sheet': [goBack(), pressButton('Leave')],
      'quiz-result': [pressButton('Keep going'), answerQuestions([true, false, true, false, true])],
      'quiz-answer-review': [pressButton(/Review$/)],
      'quiz-result-retry': [
        goBack(),
        pressButton('Retry wrong ones'),
        answerQuestions([true, true]),
      ],
    },
  },
  {
    scenes: {
      'quiz-answer-review-empty': [
        ...START_QUIZ_STEPS,
        pressButton('Leave'),
        pressButton('Quit quiz'),
        openTab('Home'),
        pressButton(/^Progress/),
        pressRadio(/history/i),
        pressButton(/^Energy changes.*left early/i),
        waitForText('No answers to show'),
      ],
    },
  },
  {
    parameters: { fault: 'missing' },
    scenes: { 'quiz-ended': [...START_QUIZ_STEPS, waitForText('This quiz has ended')] },
  },
  ...Object.entries(QUESTION_KINDS).map(([kind, isMatch]): Journey => ({
    scenes: {
      [`question-${kind}`]: [openQuestion(isMatch)],
      [`question-${kind}-answered`]: [page => enterAnswer(page, false)],
      [`question-${kind}-wrong`]: [pressButton(/^Check$/)],
      [`question-${kind}-correct`]: [goBack(), goBack(), openQuestion(isMatch), checkAnswer(true)],
    },
  })),
  {
    scenes: {
      'question-figure': [openQuestion(question => question.figure !== undefined)],
      'question-numeric-invalid': [
        goBack(),
        goBack(),
        openQuestion(QUESTION_KINDS.numeric),
        typeText('Your answer', '1.2.3'),
        pressButton(/^Check$/),
      ],
      'question-unit-sheet': [pressButton(/^Unit:/)],
    },
  },
  {
    parameters: { learner: 'teacher' },
    scenes: {
      'question-numeric-presentation': [openQuestion(QUESTION_KINDS.numeric), checkAnswer(false)],
      'question-choice-presentation': [
        goBack(),
        goBack(),
        openQuestion(QUESTION_KINDS.choice),
        checkAnswer(false),
      ],
    },
  },
];
