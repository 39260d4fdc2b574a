import { fireEvent, screen } from '@testing-library/react-native';
import { content } from '../../support/content';
import { answerQuestion, playQuestions } from '../../support/playQuestions';
import { advanceTime, pressControl, typeText } from '../../support/renderApp';

function createFirstPress(role, name) {
  return async () => {
    fireEvent.press(screen.getAllByRole(role, { name })[0]);
    await advanceTime(300);
  };
}

const createTabPress = name => () => pressControl(name, 'tab');
const createRadioPress = name => () => pressControl(name, 'radio');
const createEdit = (label, text) => () => typeText(label, text);

/**
 * Each journey starts on Home. A step is a function or the name of a button to press, and the
 * layout is checked after every step.
 */
export const JOURNEYS = [
  {
    title: 'empty states',
    steps: [
      /^Progress/,
      createRadioPress('Quiz history'),
      createRadioPress(/workings/i),
      'Back',
      createTabPress('Challenge'),
      createTabPress('Practice'),
      createTabPress('Study'),
      'Bookmarks',
      'Back',
      createEdit('Search notes', 'xyzzy'),
    ],
  },
  {
    title: 'progress and the challenge',
    learner: 'regular',
    steps: [
      /^Progress/,
      createRadioPress('Quiz history'),
      createFirstPress('button', /^Delete /),
      'Close',
      createRadioPress(/workings/i),
      'Back',
      createTabPress('Challenge'),
      /^Start/,
      'Leave',
      'Keep going',
      () => playQuestions([true, true, true, true, false]),
      /^Done/,
    ],
  },
  {
    title: 'settings',
    steps: [
      /^Settings/,
      () => pressControl(/^Daily reminder/, 'switch'),
      /^Time/,
      'Reset all progress',
      'Close',
      /^My course/,
      'Back',
      /^About Limewater/,
      createFirstPress('button', /MIT$/),
    ],
  },
  {
    title: 'study',
    steps: [
      /^Glossary/,
      createEdit('Search terms', 'limewater'),
      createFirstPress('button', /^Limewater/),
      'Close',
      'Back',
      createTabPress('Study'),
      /^Energy changes/,
      /sections secure/,
      'Back',
      createRadioPress('Key equations'),
      createRadioPress('Notes'),
      /^Hand warmers/,
      'Try a question',
      () => answerQuestion(false),
    ],
  },
  {
    title: 'a quiz',
    steps: [
      createTabPress('Practice'),
      /^Quantitative chemistry/,
      createRadioPress(/^5 questions/),
      'Start quiz',
      'Leave',
      'Keep going',
      ...[false, true, false, true, false].flatMap(isCorrect => [
        () => answerQuestion(isCorrect),
        /^(Next|See results)$/,
      ]),
      createFirstPress('button', /Review$/),
    ],
  },
  {
    title: 'exam skills and written answers',
    steps: [
      /^Exam Skills/,
      new RegExp(content.listExamSkills()[0].title),
      'Back',
      /Choose a question/,
      /Diamond and graphite/,
      'Check my answer',
      'Keep writing',
      createEdit('Your answer', 'Graphite conducts.'),
      'Check my answer',
      'Mark my answer',
      /Not yet/,
      /Level 1/,
      /^2 marks/,
      'Start again',
    ],
  },
  {
    title: 'class codes',
    steps: [
      createTabPress('Practice'),
      /Enter a code/,
      createEdit('Class code', 'ABC'),
      'Start quiz',
      'Back',
      /Set a class quiz/,
      /Change topic/,
      'Close',
      'Create code',
    ],
  },
  {
    title: 'the quantity coaches',
    steps: [
      createTabPress('Tools'),
      /^Moles coach/,
      createEdit(/^Mass, m$/, '4.4'),
      createEdit(/or formula/, 'CO2'),
      'Try it first',
      createFirstPress('button', /^Unit/),
      'Close',
      'Show me',
      'Save working',
      'Close',
      'Back',
      /^Concentration coach/,
      createRadioPress('Titration'),
      'Pick a course equation',
      'Close',
      'Back',
      /^Gas volume coach/,
    ],
  },
  {
    title: 'the balancing and energy coaches',
    steps: [
      /^Balancing/,
      'Formula picker',
      'Close',
      createEdit('Type an equation', 'H2 + O2 -> H2O'),
      'Start balancing',
      'Hint',
      'Back',
      /^Energy changes coach/,
      'Add a bond broken',
      'Close',
      'Choose a reaction',
      createFirstPress('button', /methane/i),
      'Calculate',
    ],
  },
  {
    title: 'the rates coach and the periodic table',
    steps: [
      createTabPress('Tools'),
      /^Rates coach/,
      'Back',
      /^Periodic table/,
      /^sodium/i,
      'Close',
      /calculator/,
      createEdit('Formula', 'Ca(OH)2'),
    ],
  },
  {
    title: 'a presented lesson',
    learner: 'teacher',
    steps: [
      /^Progress/,
      'Back',
      createTabPress('Study'),
      /^Energy changes/,
      /^Hand warmers/,
      'Back',
      'Back',
      createTabPress('Practice'),
      /Set a class quiz/,
      'Create code',
      'Run this quiz',
      () => answerQuestion(false),
    ],
  },
  {
    title: 'the presented coaches',
    learner: 'teacher',
    steps: [
      /^Rates coach/,
      'Back',
      /^Energy changes coach/,
      'Choose a reaction',
      createFirstPress('button', /methane/i),
      'Calculate',
      'Show next step',
      'Back',
      /^Concentration coach/,
      createRadioPress('Titration'),
      createEdit('Balanced equation', 'H2SO4 + 2NaOH -> Na2SO4 + 2H2O'),
      createEdit('Run 1 initial reading', '0'),
      createEdit('Run 1 final reading', '20.60'),
      'Back',
    ],
  },
];
