import {
  countSignificantFigures,
  removeResidue,
  roundToSignificantFigures,
} from '../numbers/rounding';

/** Whether `value` is `source` correctly rounded to some number of significant figures. */
export function isRoundedFrom(value: number, source: number): boolean {
  return roundToSignificantFigures(source, countSignificantFigures(value)) === removeResidue(value);
}
