import type { Equation } from '../../types/chemistry';
import { assertCoefficients } from './assertCoefficients';
import { formatFormula } from './formatFormula';
import { listSpecies } from './listSpecies';

/** Shows `equation` in Unicode, such as `2H₂ + O₂ → 2H₂O`. */
export function formatEquation(equation: Equation, coefficients = equation.coefficients): string {
  assertCoefficients(equation, coefficients);
  const terms = listSpecies(equation).map(
    (formula, index) =>
      `${coefficients[index] === 1 ? '' : coefficients[index]}${formatFormula(formula)}`,
  );
  const reactantText = terms.slice(0, equation.reactants.length).join(' + ');
  const productText = terms.slice(equation.reactants.length).join(' + ');
  return `${reactantText} ${equation.isReversible ? '⇌' : '→'} ${productText}`;
}
