import type { Formula } from '../../types/chemistry';
import { formatFormula } from './formatFormula';

/** The course's gases at room temperature, for formulae that have no state symbol. */
const COMMON_GASES =
  'He Ne Ar Kr Xe H₂ N₂ O₂ O₃ F₂ Cl₂ CO CO₂ NO NO₂ N₂O NH₃ SO₂ H₂S HCl HBr HI CH₄ C₂H₂ C₂H₄ C₂H₆ C₃H₆ C₃H₈ C₄H₈ C₄H₁₀';

export function isKnownGas(formula: Formula): boolean {
  return formula.state
    ? formula.state === 'g'
    : COMMON_GASES.split(' ').includes(formatFormula(formula));
}
