import type { EquationAnalysis } from '../../../types/balancing';
import type { Equation } from '../../../types/chemistry';
import { solveCoefficients } from '../../chemistry/solveCoefficients';

export const MAX_COEFFICIENT = 20;

export function analyseEquation(equation: Equation): EquationAnalysis {
  const result = solveCoefficients(equation);
  if (result.ok) {
    const isOverLimit = Math.max(...result.value) > MAX_COEFFICIENT;
    return { kind: isOverLimit ? 'overLimit' : 'solvable', solution: result.value };
  }
  const { error } = result;
  return error.kind === 'severalSolutions' ? error : { kind: 'unsolvable', error };
}
