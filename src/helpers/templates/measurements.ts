import Big from 'big.js';
import { formatDecimalPlaces } from '../numbers/formatDecimalPlaces';
import { formatExactNumber } from '../numbers/formatExactNumber';
import { formatSignificantFigures } from '../numbers/formatSignificantFigures';
import {
  countSignificantFigures,
  createDecimal,
  removeResidue,
  roundToDecimalPlaces,
} from '../numbers/rounding';
import type { SeededRandom } from '../random/seededRandom';

const WORKING_FIGURE_COUNT = 5;

/** Both bounds are inclusive. */
export type Range = [min: number, max: number];

/** A value that a stem gives. `text` keeps the trailing zeros of an instrument's reading. */
export type Measurement = { value: number; text: string };

export function createMeasurement(value: number, decimalPlaces: number): Measurement {
  return {
    value: roundToDecimalPlaces(value, decimalPlaces),
    text: formatDecimalPlaces(value, decimalPlaces),
  };
}

export function pickMultiple(random: SeededRandom, [min, max]: Range, step: number): number {
  const stepCount = random.pickInteger(
    Math.ceil(removeResidue(min / step)),
    Math.floor(removeResidue(max / step)),
  );
  return removeResidue(stepCount * step);
}

export function pickMeasurement(
  random: SeededRandom,
  range: Range,
  decimalPlaces: number,
  step = 10 ** -decimalPlaces,
): Measurement {
  return createMeasurement(pickMultiple(random, range, step), decimalPlaces);
}

/** Shows a value in working as a calculator does: in full, or cut off with an ellipsis. */
export function formatWorking(value: number): string {
  if (countSignificantFigures(value) <= WORKING_FIGURE_COUNT) {
    return formatExactNumber(value);
  }
  const truncated = createDecimal(value).prec(WORKING_FIGURE_COUNT, Big.roundDown).toNumber();
  return formatSignificantFigures(truncated, WORKING_FIGURE_COUNT).replace(/[\d.]+/, '$&…');
}
