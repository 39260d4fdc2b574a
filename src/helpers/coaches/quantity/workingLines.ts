import Big from 'big.js';
import type { Expression, Operand, Relationship, WorkingLine } from '../../../types/quantityCoach';
import type { Unit } from '../../../types/units';
import { formatExactNumber } from '../../numbers/formatExactNumber';
import { formatSignificantFigures } from '../../numbers/formatSignificantFigures';
import { countSignificantFigures, createDecimal } from '../../numbers/rounding';
import { formatQuantity } from '../../units/formatQuantity';

const MAX_EXACT_FIGURE_COUNT = 6;
const TRUNCATED_FIGURE_COUNT = 5;

/** Truncates a long value with an ellipsis, which shows that the working has not rounded it. */
export function formatWorkingValue(value: number, unit?: Unit): string {
  if (countSignificantFigures(value) <= MAX_EXACT_FIGURE_COUNT) {
    return formatQuantity(formatExactNumber(value), unit);
  }
  const truncated = createDecimal(value).prec(TRUNCATED_FIGURE_COUNT, Big.roundDown).toNumber();
  const text = formatSignificantFigures(truncated, TRUNCATED_FIGURE_COUNT);
  return formatQuantity(text.replace(/^[\d.]+/, '$&…'), unit);
}

export function createTerm(text: string): Expression {
  return { factors: [{ text }] };
}

export function createOperation(
  leftText: string,
  operator: Relationship['operator'],
  rightText: string,
): Expression {
  const left: Operand = { text: leftText, position: 'left' };
  const right: Operand = { text: rightText, position: 'right' };
  return operator === '×' ? { factors: [left, right] } : { factors: [left], divisor: right };
}

export function createRelationshipLine(relationship: Relationship): WorkingLine {
  const { subject, left, operator, right } = relationship;
  return [createTerm(subject), createOperation(left, operator, right)];
}

/** Unlinks the symbols of a line into which nothing is substituted. */
export function removePositions(line: WorkingLine): WorkingLine {
  return line.map(({ factors, divisor }) => ({
    factors: factors.map(({ text }) => ({ text })),
    divisor: divisor && { text: divisor.text },
  }));
}

/** Writes `line` without stacked fractions, such as `n = m ÷ Mᵣ`. */
export function formatWorkingLine(line: WorkingLine): string {
  return line
    .map(({ factors, divisor }) => {
      const product = factors.map(factor => factor.text).join(' × ');
      const numerator = product.includes(' + ') ? `(${product})` : product;
      return divisor ? `${numerator} ÷ ${divisor.text}` : product;
    })
    .join(' = ');
}
