import { sumValues } from '../figures/geometry';
import { removeResidue, roundToDecimalPlaces } from '../numbers/rounding';

/** Concordant titres are all within this volume of each other. */
export const CONCORDANT_RANGE_CM3 = 0.1;

/** Subtracting close values leaves residue that 12 significant figures do not remove. */
const DIFFERENCE_DECIMAL_PLACES = 9;

function subtractVolumes(minuendCm3: number, subtrahendCm3: number): number {
  return roundToDecimalPlaces(minuendCm3 - subtrahendCm3, DIFFERENCE_DECIMAL_PLACES);
}

export function calculateTitre(initialReadingCm3: number, finalReadingCm3: number): number {
  return subtractVolumes(finalReadingCm3, initialReadingCm3);
}

/**
 * Returns the indices of the largest concordant set, or none when no two titres are concordant.
 * Between sets of one size it prefers the narrower, then the later, since a rough run comes first.
 */
export function findConcordantIndices(titresCm3: number[]): number[] {
  const [best] = titresCm3
    .map(lowest => {
      const members = titresCm3
        .map((titre, index) => ({ index, excess: subtractVolumes(titre, lowest) }))
        .filter(({ excess }) => excess >= 0 && excess <= CONCORDANT_RANGE_CM3);
      return {
        indices: members.map(member => member.index),
        range: Math.max(...members.map(member => member.excess)),
        indexSum: sumValues(members.map(member => member.index)),
      };
    })
    .sort(
      (left, right) =>
        right.indices.length - left.indices.length ||
        left.range - right.range ||
        right.indexSum - left.indexSum,
    );
  return best && best.indices.length > 1 ? best.indices : [];
}

export function calculateMean(values: number[]): number {
  return removeResidue(sumValues(values) / values.length);
}
