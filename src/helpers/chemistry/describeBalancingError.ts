import type { BalancingError } from '../../types/chemistry';
import { formatFormula } from './formatFormula';

export function describeBalancingError(error: BalancingError): string {
  switch (error.kind) {
    case 'elementOnOneSide':
      return `${error.symbol} is on one side only, in the ${error.side}. Atoms cannot appear or disappear, so check the formulae.`;
    case 'chargeNotConserved':
      return 'The atoms can balance, but the charges cannot. Check each charge, and whether electrons (e⁻) are missing.';
    case 'unusedSpecies':
      return `This cannot balance with ${formatFormula(error.formula)} in it. Check its formula, and which side it is on.`;
    case 'noSolution':
      return 'No numbers can balance this. Check each formula, and whether a substance is missing.';
    case 'severalSolutions':
      return 'This has several answers, because it mixes more than one reaction. Any numbers that make every row match are right.';
    case 'coefficientsTooLarge':
      return 'The numbers needed to balance this are too large to show. Check each formula.';
  }
}
