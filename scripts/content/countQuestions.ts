import type { MultipleChoiceQuestion, Question } from '../../src/types/questions';

type QuestionCounts = Record<
  | 'total'
  | 'mcq'
  | 'numeric'
  | 'ordering'
  | 'withFigure'
  | 'practical'
  | 'combinedFoundation'
  | 'recallPct'
  | 'longestCorrectPct'
  | 'shortestCorrectPct',
  number
>;

function calculatePercentage<Item>(items: Item[], isMatch: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : Math.ceil((items.filter(isMatch).length / items.length) * 100);
}

function listDistractorLengths(question: MultipleChoiceQuestion): number[] {
  return question.options
    .filter(option => option !== question.correct)
    .map(option => option.length);
}

export function countQuestions(questions: Question[]): QuestionCounts {
  const multipleChoice = questions.filter(question => question.type === 'mcq');
  const countMatches = (isMatch: (question: Question) => boolean): number =>
    questions.filter(isMatch).length;
  return {
    total: questions.length,
    mcq: multipleChoice.length,
    numeric: countMatches(({ type }) => type === 'numeric'),
    ordering: countMatches(({ type }) => type === 'ordering'),
    withFigure: countMatches(({ figure }) => figure !== undefined),
    practical: countMatches(({ practicalId }) => practicalId !== undefined),
    combinedFoundation: countMatches(({ tier, course }) => tier === 'both' && course === 'both'),
    recallPct: calculatePercentage(questions, question => question.assessmentObjective === 1),
    longestCorrectPct: calculatePercentage(
      multipleChoice,
      question => question.correct.length > Math.max(...listDistractorLengths(question)),
    ),
    shortestCorrectPct: calculatePercentage(
      multipleChoice,
      question => question.correct.length < Math.min(...listDistractorLengths(question)),
    ),
  };
}
