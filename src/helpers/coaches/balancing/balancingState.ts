import type { BalancingHint, EquationAnalysis } from '../../../types/balancing';
import type { Equation } from '../../../types/chemistry';
import { getBalanceStatus } from '../../chemistry/getBalanceStatus';
import { clampValue } from '../../figures/geometry';
import { analyseEquation, MAX_COEFFICIENT } from './analyseEquation';
import { describeHint } from './describeHint';
import { findHint } from './findHint';

export type ShownHint = { hint: BalancingHint; messages: string[]; messageIndex: number };

export type BalancingState = {
  equation: Equation;
  analysis: EquationAnalysis;
  coefficients: number[];
  /** A typed coefficient was above the maximum, and no coefficient has been changed since. */
  isClamped: boolean;
  shownHint?: ShownHint;
};

function clampCoefficient(value: number): number {
  return clampValue(value, 1, MAX_COEFFICIENT);
}

export function createBalancingState(equation: Equation): BalancingState {
  const analysis = analyseEquation(equation);
  if (analysis.kind === 'overLimit') {
    return { equation, analysis, coefficients: analysis.solution, isClamped: false };
  }
  return {
    equation,
    analysis,
    coefficients: equation.coefficients.map(clampCoefficient),
    isClamped: Math.max(...equation.coefficients) > MAX_COEFFICIENT,
  };
}

/** A hint stays while the learner steps towards it, so that its text does not change on each tap. */
function isHintCurrent(hint: BalancingHint, state: BalancingState, changedIndex: number): boolean {
  const status = getBalanceStatus(state.equation, state.coefficients);
  if (status !== 'unbalanced') {
    return false;
  }
  return 'speciesIndex' in hint
    ? hint.speciesIndex === changedIndex && hint.value !== state.coefficients[changedIndex]
    : true;
}

export function stepCoefficient(
  state: BalancingState,
  speciesIndex: number,
  increment: number,
): BalancingState {
  const coefficients = state.coefficients.map((value, index) =>
    index === speciesIndex ? clampCoefficient(value + increment) : value,
  );
  const nextState = { ...state, coefficients, isClamped: false };
  return state.shownHint && isHintCurrent(state.shownHint.hint, nextState, speciesIndex)
    ? nextState
    : { ...nextState, shownHint: undefined };
}

export function hasNextMessage({ messages, messageIndex }: ShownHint): boolean {
  return messageIndex < messages.length - 1;
}

/** Shows the next message of the current hint, or else the first message of a new one. */
export function showNextHint(state: BalancingState): BalancingState {
  const { equation, analysis, coefficients, shownHint } = state;
  if (shownHint && hasNextMessage(shownHint)) {
    return { ...state, shownHint: { ...shownHint, messageIndex: shownHint.messageIndex + 1 } };
  }
  const hint = findHint(equation, analysis, coefficients);
  return {
    ...state,
    shownHint: hint && {
      hint,
      messages: describeHint(equation, coefficients, hint),
      messageIndex: 0,
    },
  };
}

/** Makes the change that the shown hint names. */
export function applyHint(state: BalancingState): BalancingState {
  const hint = state.shownHint?.hint;
  if (!hint || hint.kind === 'severalSolutions') {
    return state;
  }
  const coefficients =
    hint.kind === 'divide'
      ? hint.lowestTerms
      : state.coefficients.map((value, index) =>
          index === hint.speciesIndex ? hint.value : value,
        );
  return { ...state, coefficients, isClamped: false, shownHint: undefined };
}
