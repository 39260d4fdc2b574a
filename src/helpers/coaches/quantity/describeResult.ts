import type { QuantitySolution } from '../../../types/quantityCoach';
import type { Unit } from '../../../types/units';
import { formatSignificantFigures } from '../../numbers/formatSignificantFigures';
import { convertUnit } from '../../units/convertUnit';
import { formatQuantity } from '../../units/formatQuantity';
import { RESULT_FIGURE_COUNT } from './solveQuantitySetup';

type QuantityResult = QuantitySolution['result'];

/** The unit in which a question is likely to ask for a value of this size. */
function findAlternativeUnit({ value, unit }: QuantityResult): Unit | undefined {
  if (unit === 'dm³') {
    return value < 1 ? 'cm³' : undefined;
  }
  if (unit !== 'g') {
    return undefined;
  }
  if (value >= 1000) {
    return value >= 1_000_000 ? 'tonnes' : 'kg';
  }
  return value < 0.1 ? 'mg' : undefined;
}

function formatRounded(value: number, unit?: Unit): string {
  return formatQuantity(formatSignificantFigures(value, RESULT_FIGURE_COUNT), unit);
}

/** Writes the significant-figure note. */
export function describeResult(result: QuantityResult): string {
  const { value, unit } = result;
  const note = `${formatRounded(value, unit)} to ${RESULT_FIGURE_COUNT} significant figures`;
  if (!unit) {
    return `${note}. Mᵣ has no unit.`;
  }
  const alternativeUnit = findAlternativeUnit(result);
  const alternativeValue = alternativeUnit && convertUnit(value, unit, alternativeUnit);
  return alternativeValue
    ? `${note}, which is ${formatRounded(alternativeValue, alternativeUnit)}`
    : note;
}
