import type { EquationError, FormulaError } from '../../types/chemistry';

/** Whether `error` is one that correct input also has when it is only partly typed. */
export function isIncompleteInput(error: FormulaError | EquationError): boolean {
  switch (error.kind) {
    case 'invalidSpecies':
      return isIncompleteInput(error.cause);
    case 'emptySide':
      return error.side === 'products';
    case 'emptyFormula':
    case 'missingArrow':
    case 'missingSpecies':
    case 'unclosedBracket':
    case 'emptyHydrate':
      return true;
    default:
      return false;
  }
}
