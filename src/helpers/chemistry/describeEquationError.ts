import type { EquationError } from '../../types/chemistry';
import { describeFormulaError } from './describeFormulaError';

export function describeEquationError(error: EquationError): string {
  switch (error.kind) {
    case 'emptyEquation':
      return 'Enter an equation, such as H2 + O2 → H2O.';
    case 'tooLong':
    case 'polymer':
      return describeFormulaError(error);
    case 'tooManySpecies':
      return `That is too many substances. Use up to ${error.maxSpeciesCount}.`;
    case 'condition':
      return 'Leave out heat, energy and conditions. Only the substances are counted.';
    case 'wordForPlus':
      return 'Put a + sign between the substances.';
    case 'bondInFormula':
      return 'Leave the bonds out of each formula. An = sign counts as an arrow.';
    case 'incompleteArrow':
    case 'missingArrow':
      return 'Put an arrow (→ or ->) between the reactants and the products.';
    case 'severalArrows':
      return 'Use just one arrow. An = sign counts as an arrow too.';
    case 'ambiguousArrow':
      return 'Is the first dash a charge or part of the arrow? Put a space before the arrow.';
    case 'emptySide':
      return error.side === 'reactants'
        ? 'Add the reactants before the arrow.'
        : 'Add the products after the arrow.';
    case 'missingSpecies':
      return 'A + sign needs a formula on each side.';
    case 'ambiguousSpace':
      return `Is “${error.speciesText}” one substance or two? Add a + sign or take out the space.`;
    case 'fractionalCoefficient':
      return 'Use whole numbers in front of the formulae. To clear a half, double every number.';
    case 'subtractedElectrons':
      return 'Instead of taking electrons away, add them to the other side.';
    case 'invalidSpecies':
      return `In “${error.speciesText}”: ${describeFormulaError(error.cause)}`;
  }
}
