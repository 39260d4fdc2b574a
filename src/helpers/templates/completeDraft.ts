import type { NumericQuestion } from '../../types/questions';
import { isMatchingValue } from '../marking/isMatchingValue';
import { roundAsAsked } from '../marking/roundAsAsked';
import { countSignificantFigures, removeResidue } from '../numbers/rounding';
import { formatCount } from '../text/formatCount';

const DEFAULT_FIGURE_COUNT = 3;

type Precision = Pick<NumericQuestion, 'significantFigures' | 'decimalPlaces'>;
type AnswerKey = Precision & Pick<NumericQuestion, 'correct' | 'unit' | 'tolerancePct'>;
type Attachments = Pick<NumericQuestion, 'figure' | 'coachSetup' | 'unbalancedEquations'>;
type QuestionBody = AnswerKey &
  Attachments &
  Pick<NumericQuestion, 'stem' | 'explanation' | 'anticipatedErrors'>;

/** A wrong method's result and its feedback, or `false` where the drawn values rule it out. */
export type DraftError = [value: number, feedback: string] | false;

export type QuestionDraft = AnswerKey &
  Attachments & {
    /** The paragraphs before the sentence that asks. */
    context: string[];
    task: string;
    /** A last line of constants, such as relative atomic masses. */
    constants?: string;
    steps: string[];
    /** In order of likelihood: of two that give the same value, the first is kept. */
    errors: DraftError[];
  };

/**
 * An answer with 3 or more significant figures is asked for to 3. Without that instruction, 15 is a
 * fair rounding of 14.6, but it is outside the tolerance.
 */
function getDefaultPrecision(key: AnswerKey): Precision {
  const isStated = key.significantFigures !== undefined || key.decimalPlaces !== undefined;
  const isExact =
    key.tolerancePct === 0 || countSignificantFigures(key.correct) < DEFAULT_FIGURE_COUNT;
  return isStated || isExact ? {} : { significantFigures: DEFAULT_FIGURE_COUNT };
}

function describePrecision({ significantFigures, decimalPlaces }: Precision): string {
  if (significantFigures !== undefined) {
    return ` Give your answer to ${formatCount(significantFigures, 'significant figure')}.`;
  }
  return decimalPlaces === undefined
    ? ''
    : ` Give your answer to ${formatCount(decimalPlaces, 'decimal place')}.`;
}

/** Whether the marking could match either value, rounded as asked or not, to the other. */
function areValuesColliding(key: AnswerKey, left: number, right: number): boolean {
  const isMarkedAs = (value: number, target: number): boolean =>
    isMatchingValue(key, value, target) || isMatchingValue(key, roundAsAsked(key, value), target);
  return isMarkedAs(left, right) || isMarkedAs(right, left);
}

/** Returns `undefined` if a wrong method would be marked correct. */
export function completeDraft(draft: QuestionDraft): QuestionBody | undefined {
  const { context, task, constants, steps, errors, ...fields } = draft;
  const key = { ...fields, correct: removeResidue(fields.correct), ...getDefaultPrecision(fields) };
  const wrongAnswers = errors
    .filter(error => error !== false)
    .map(([value, feedback]) => ({ value: removeResidue(value), feedback }));
  if (wrongAnswers.some(({ value }) => areValuesColliding(key, value, key.correct))) {
    return undefined;
  }
  return {
    ...key,
    stem: [...context, `**${task}**${describePrecision(key)}`, constants]
      .filter(Boolean)
      .join('\n'),
    explanation: steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    anticipatedErrors: wrongAnswers.filter(
      ({ value }, index) =>
        !wrongAnswers.slice(0, index).some(other => areValuesColliding(key, value, other.value)),
    ),
  };
}
