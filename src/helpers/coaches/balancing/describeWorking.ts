import type { Equation } from '../../../types/chemistry';
import { formatEquation } from '../../chemistry/formatEquation';
import { formatFormula } from '../../chemistry/formatFormula';
import type { Working } from '../../notes/parseWorking';
import { formatFraction } from './fractions';
import { planBalancing } from './planBalancing';
import { getQuantityName } from './quantityWording';
import { getSpecies } from './rowTerms';

/** Derives `solution` from an anchor of 1, with fractions that the last step clears. */
export function describeWorking(equation: Equation, solution: number[]): Working {
  const { anchorIndex, steps } = planBalancing(equation);
  const scale = solution[anchorIndex] ?? 1;
  const stepTexts = steps.map(({ speciesIndex, quantity }) => {
    const value = formatFraction(solution[speciesIndex] ?? 1, scale);
    const change = `put **${value}** in front of ${formatFormula(getSpecies(equation, speciesIndex))}.`;
    return quantity
      ? `To match ${getQuantityName(quantity)}, ${change}`
      : `By trial and error, ${change}`;
  });
  return {
    introduction: [],
    steps: [
      `Start with **1** in front of ${formatFormula(getSpecies(equation, anchorIndex))}.`,
      ...stepTexts,
      ...(scale > 1 ? [`Multiply every number by **${scale}** to make them all whole.`] : []),
    ],
    conclusion: [],
    answer: formatEquation(equation, solution),
  };
}
