import type { NumericQuestion } from './questions';
import type { Unit } from './units';

/** The part of a numeric question that marking needs, so that a coach can mark its own result. */
export type NumericAnswerKey = Pick<
  NumericQuestion,
  'correct' | 'unit' | 'tolerancePct' | 'significantFigures' | 'decimalPlaces'
> &
  Partial<Pick<NumericQuestion, 'anticipatedErrors'>>;

export type Mistake =
  | { kind: 'distractor'; feedback: string }
  | { kind: 'anticipatedError'; feedback: string }
  | { kind: 'missingUnit' }
  /** `expectedUnit` is absent when the answer is unitless. */
  | { kind: 'wrongQuantity'; givenUnit: Unit; expectedUnit?: Unit }
  /** The given value is the answer in `matchingUnit`, another unit of the same quantity. */
  | { kind: 'wrongUnit'; givenUnit: Unit; matchingUnit: Unit }
  | { kind: 'sign'; isExpectedNegative: boolean }
  /** The given value is the answer multiplied by 10 to the power of `exponent`. */
  | { kind: 'powerOfTen'; exponent: number }
  | { kind: 'tooFewFigures' }
  | { kind: 'earlyRounding' }
  | { kind: 'reversedOrder'; firstLabel: string }
  | { kind: 'wrongOrder'; correctItemCount: number; itemCount: number };

/** An incorrect answer has a `mistake` only when its cause can be diagnosed. */
export type Marking = { isCorrect: boolean; mistake?: Mistake };
