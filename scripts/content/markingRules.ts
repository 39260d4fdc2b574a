import { describeMistake } from '../../src/helpers/marking/describeMistake';
import { formatAsAsked } from '../../src/helpers/marking/formatAsAsked';
import { markAnswer } from '../../src/helpers/marking/markAnswer';
import { parseNumber } from '../../src/helpers/numbers/parseNumber';
import { countSignificantFigures } from '../../src/helpers/numbers/rounding';
import type { GivenAnswer } from '../../src/types/answers';
import type { NumericQuestion, Question } from '../../src/types/questions';
import type { ContentRule } from './contentRule';

/** An answer with more significant figures is taken to be inexact. */
const MAX_EXACT_FIGURE_COUNT = 5;
const COUNT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five'];
const STATED_PRECISION =
  /(?:to|an) (\w+) (?:number of )?(significant figure|decimal place)s?|(nearest whole)/g;

type ExpectedMistake = { given: GivenAnswer; feedback: string };

/** Returns what a learner enters by copying `value` as the app would display it. */
function copyDisplayedValue(question: NumericQuestion, value: number): GivenAnswer {
  const typed = parseNumber(formatAsAsked(question, value));
  return { value: typed.ok ? typed.value : NaN, unit: question.unit };
}

function listExpectedMistakes(question: Question): ExpectedMistake[] {
  switch (question.type) {
    case 'mcq':
      return Object.entries(question.distractorFeedback).map(([given, feedback]) => ({
        given,
        feedback,
      }));
    case 'numeric':
      return question.anticipatedErrors.flatMap(({ value, feedback }) => [
        { given: { value, unit: question.unit }, feedback },
        { given: copyDisplayedValue(question, value), feedback },
      ]);
    case 'ordering':
      return [];
  }
}

function listMistakeErrors(question: Question, { given, feedback }: ExpectedMistake): string[] {
  const { isCorrect, mistake } = markAnswer(question, given);
  if (isCorrect) {
    return [`wrong answer ${JSON.stringify(given)} is marked correct`];
  }
  return mistake && describeMistake(mistake) === feedback
    ? []
    : [`wrong answer ${JSON.stringify(given)} does not get its own feedback`];
}

function isPrecisionInStem({ stem, significantFigures, decimalPlaces }: NumericQuestion): boolean {
  const statements = stem.replaceAll('**', '').replace(/\s/g, ' ').matchAll(STATED_PRECISION);
  return [...statements].some(([, countText = '', measure, nearestWhole]) => {
    if (nearestWhole !== undefined) {
      return decimalPlaces === 0;
    }
    const count = measure === 'decimal place' ? decimalPlaces : significantFigures;
    return (
      count !== undefined && [String(count), COUNT_WORDS[count], 'appropriate'].includes(countText)
    );
  });
}

function listPrecisionErrors(question: NumericQuestion): string[] {
  if (question.significantFigures !== undefined || question.decimalPlaces !== undefined) {
    return isPrecisionInStem(question)
      ? []
      : ['stem does not state the significantFigures or decimalPlaces of the key'];
  }
  return countSignificantFigures(question.correct) > MAX_EXACT_FIGURE_COUNT
    ? [`inexact answer ${question.correct} has neither significantFigures nor decimalPlaces`]
    : [];
}

/** Checks one question, from the bank or from a template, against the app's own marking. */
export function listMarkingErrors(question: Question): string[] {
  const isNumeric = question.type === 'numeric';
  const displayed = isNumeric ? copyDisplayedValue(question, question.correct) : question.correct;
  const errors = [
    ...(markAnswer(question, displayed).isCorrect ? [] : ['displayed answer is marked incorrect']),
    ...listExpectedMistakes(question).flatMap(mistake => listMistakeErrors(question, mistake)),
    ...(isNumeric ? listPrecisionErrors(question) : []),
  ];
  return [...new Set(errors)].map(error => `${question.id}: ${error}`);
}

export const findMarkingErrors: ContentRule = ({ questions }) =>
  questions.flatMap(listMarkingErrors);
