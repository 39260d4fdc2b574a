import { content } from '../support/previewActions';
import type { Journey } from './journey';
import { goBack, pressButton, pressCheckbox, typeText } from './steps';

const ANSWER_TEXT =
  'Both are giant covalent structures, but only graphite conducts, because each carbon atom has one delocalised electron.';

export const EXAM_SKILL_JOURNEYS: Journey[] = [
  {
    scenes: {
      'exam-skills-list': [pressButton('Exam Skills')],
      'exam-skills-guide': [pressButton(content.listExamSkills()[0]?.title ?? '')],
      'exam-skills-sample-answers': [goBack(), pressButton('One question, three answers')],
      'exam-skills-checklist': [pressButton('Next guide'), pressCheckbox('I covered every part')],
    },
  },
  {
    scenes: {
      'written-list': [pressButton('Exam Skills'), pressButton('Choose a question')],
      'written-empty': [pressButton('Diamond and graphite')],
      'written-empty-sheet': [pressButton('Check my answer')],
      'written-draft': [pressButton('Keep writing'), typeText('Your answer', ANSWER_TEXT)],
      'written-comparison': [pressButton('Check my answer')],
      'written-marking-sheet': [pressButton('Mark my answer')],
      'written-level-sheet': [pressButton('Not yet')],
      'written-mark-sheet': [pressButton('Level 1')],
      'written-marked': [pressButton(/^2 marks/)],
      'written-restart-sheet': [pressButton('Start again')],
      'written-list-marked': [pressButton('Keep my answer'), pressButton('Done')],
    },
  },
  {
    parameters: { learner: 'teacher' },
    scenes: {
      'exam-skills-presentation': [
        pressButton('Exam Skills'),
        pressButton('One question, three answers'),
      ],
      'written-presentation': [
        goBack(),
        pressButton('Choose a question'),
        pressButton('Diamond and graphite'),
        pressButton('Check my answer'),
      ],
    },
  },
];
