import type { MissingAtomicMassError } from '../../types/chemistry';
import { getElement } from './elements';

export function describeMissingAtomicMass(error: MissingAtomicMassError): string {
  if (error.kind === 'electron') {
    return 'An electron has no relative formula mass. Enter a formula, such as H2O.';
  }
  const element = `${getElement(error.symbol).name} (${error.symbol})`;
  return error.kind === 'notOnTable'
    ? `The exam’s periodic table leaves out ${element}, so there is no Aᵣ to use.`
    : `The exam’s periodic table has no Aᵣ for ${element}, because it has no stable isotope.`;
}
