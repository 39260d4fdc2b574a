import type { NumericAnswer } from '../../types/answers';
import type { Marking, Mistake, NumericAnswerKey } from '../../types/marking';
import { countSignificantFigures } from '../numbers/rounding';
import { convertUnit } from '../units/convertUnit';
import { listUnitChoices } from '../units/listUnitChoices';
import { diagnoseValue } from './diagnoseValue';
import { isMatchingValue } from './isMatchingValue';
import { isRoundedFrom } from './isRoundedFrom';

function convertToKeyUnit(
  key: NumericAnswerKey,
  { value, unit }: NumericAnswer,
): number | undefined {
  if (unit === key.unit) {
    return value;
  }
  return unit && key.unit ? convertUnit(value, unit, key.unit) : undefined;
}

function findAnticipatedError(key: NumericAnswerKey, value: number): Mistake | undefined {
  // A wrong method can give an inexact value where the key is exact, and the learner then rounds it.
  const isRecognisable = countSignificantFigures(value) >= 2 && !isRoundedFrom(value, key.correct);
  const [closestError] = (key.anticipatedErrors ?? [])
    .filter(
      error =>
        isMatchingValue(key, value, error.value) ||
        (isRecognisable && isRoundedFrom(value, error.value)),
    )
    .sort((left, right) => Math.abs(left.value - value) - Math.abs(right.value - value));
  return closestError && { kind: 'anticipatedError', feedback: closestError.feedback };
}

function findWrongUnit(key: NumericAnswerKey, answer: NumericAnswer): Mistake | undefined {
  if (!key.unit || !answer.unit) {
    return undefined;
  }
  const matchingUnit = listUnitChoices(key.unit).find(unit => {
    const value = convertToKeyUnit(key, { value: answer.value, unit });
    return value !== undefined && isMatchingValue(key, value, key.correct);
  });
  return matchingUnit && { kind: 'wrongUnit', givenUnit: answer.unit, matchingUnit };
}

export function markNumericAnswer(key: NumericAnswerKey, answer: NumericAnswer): Marking {
  if (!Number.isFinite(answer.value)) {
    return { isCorrect: false };
  }
  const value = convertToKeyUnit(key, answer);
  if (value === undefined) {
    const mistake: Mistake = answer.unit
      ? { kind: 'wrongQuantity', givenUnit: answer.unit, expectedUnit: key.unit }
      : { kind: 'missingUnit' };
    return { isCorrect: false, mistake };
  }
  if (isMatchingValue(key, value, key.correct)) {
    return { isCorrect: true };
  }
  // The key's own digits under another unit are a unit selection error, whatever they convert to.
  const hasKeyDigits = isMatchingValue(key, answer.value, key.correct);
  const anticipatedError = hasKeyDigits ? undefined : findAnticipatedError(key, value);
  const mistake = anticipatedError ?? findWrongUnit(key, answer) ?? diagnoseValue(key, value);
  return { isCorrect: false, mistake };
}
