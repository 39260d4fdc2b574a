import type { BalancingHint, CoefficientHint } from '../../../types/balancing';
import type { ConservedQuantity, Equation } from '../../../types/chemistry';
import { describeBalancingError } from '../../chemistry/describeBalancingError';
import { formatEquation } from '../../chemistry/formatEquation';
import { formatFormula } from '../../chemistry/formatFormula';
import { formatCount } from '../../text/formatCount';
import { formatFraction } from './fractions';
import { formatTotal, getQuantityName } from './quantityWording';
import { getSpecies, isSingleRowSpecies, listContributors, splitRow } from './rowTerms';

function describeTotal(quantity: ConservedQuantity, total: number): string {
  return quantity === 'charge'
    ? `a total charge of ${formatTotal(quantity, total)}`
    : formatCount(total, `${getQuantityName(quantity)} atom`);
}

function describeReason(equation: Equation, { quantity, speciesIndex }: CoefficientHint): string {
  const formula = getSpecies(equation, speciesIndex);
  if (quantity === 'charge') {
    return 'The total charge must be the same on both sides, just like the atoms.';
  }
  if (isSingleRowSpecies(formula)) {
    return `${formatFormula(formula)} contains only ${getQuantityName(quantity)}, so changing its number won’t upset any other row.`;
  }
  return listContributors(equation, quantity).length === 2
    ? 'It is in just one formula on each side, so it is easy to match.'
    : 'It is in several formulae, so add up its atoms across each side. One change makes it match.';
}

function describeRow(
  equation: Equation,
  coefficients: number[],
  target: Pick<CoefficientHint, 'quantity' | 'speciesIndex'>,
): string {
  const { quantity, speciesIndex } = target;
  const { amountPerUnit, oppositeTotal, sameSideRemainder } = splitRow(
    equation,
    coefficients,
    target,
  );
  const [ownSide, oppositeSide] =
    speciesIndex < equation.reactants.length
      ? ['reactants', 'products']
      : ['products', 'reactants'];
  const remainder =
    sameSideRemainder === 0
      ? ''
      : ` the other ${ownSide} already have ${formatTotal(quantity, sameSideRemainder)},`;
  const formula = formatFormula(getSpecies(equation, speciesIndex));
  return `The ${oppositeSide} have ${describeTotal(quantity, oppositeTotal)},${remainder} and each ${formula} has ${formatTotal(quantity, amountPerUnit)}.`;
}

function describeCoefficientHint(
  equation: Equation,
  coefficients: number[],
  hint: CoefficientHint,
): string[] {
  const { quantity, speciesIndex, value } = hint;
  const formula = formatFormula(getSpecies(equation, speciesIndex));
  const rowText = `Look at **${getQuantityName(quantity)}** next.`;
  const speciesText = `Change the number in front of **${formula}**.`;
  const valueText = `Put **${value}** in front of ${formula}.`;
  switch (hint.kind) {
    case 'matchRow': {
      const { oppositeTotal } = splitRow(equation, coefficients, hint);
      return [
        `${rowText} ${describeReason(equation, hint)}`,
        `${speciesText} ${describeRow(equation, coefficients, hint)}`,
        `${valueText} Then both sides have ${describeTotal(quantity, oppositeTotal)}.`,
      ];
    }
    case 'clearFraction': {
      const target = { quantity, speciesIndex: hint.fractionalIndex };
      const row = splitRow(equation, coefficients, target);
      const numerator = Math.abs(row.oppositeTotal - row.sameSideRemainder);
      const denominator = Math.abs(row.amountPerUnit);
      const fraction = formatFraction(numerator, denominator);
      const scaledValue = formatFraction(numerator * hint.factor, denominator);
      const fractionalFormula = formatFormula(getSpecies(equation, hint.fractionalIndex));
      return [
        `${rowText} To match it you would need ${fraction} in front of ${fractionalFormula}, but the numbers must be whole.`,
        `${speciesText} Scale this one up first, then the rest, to clear the fraction.`,
        `${valueText} With ${hint.factor} times as much of everything, ${fractionalFormula} can be ${scaledValue} instead of ${fraction}. Then match each row again.`,
      ];
    }
    case 'resetAnchor':
      return [
        `${rowText} Matching it from here won’t lead to the smallest whole numbers, so go back a step.`,
        `${speciesText} Start it as small as you can, and fit the others to it.`,
        `${valueText} Then match the rows one at a time.`,
      ];
    case 'trial':
      return [
        `${rowText} It is tied to another row, so this step takes some trial and error.`,
        `${speciesText} Try each number in turn, and see whether the other rows can follow.`,
        `${valueText} Then match the rows one at a time.`,
      ];
  }
}

/** Formats `hint` as messages that escalate: the row and why, the coefficient, and its value. */
export function describeHint(
  equation: Equation,
  coefficients: number[],
  hint: BalancingHint,
): string[] {
  switch (hint.kind) {
    case 'divide':
      return [
        'Every row matches, but the numbers share a factor. Which number divides them all?',
        `Divide every number by **${hint.factor}** to get ${formatEquation(equation, hint.lowestTerms)}.`,
      ];
    case 'severalSolutions':
      return [
        describeBalancingError(hint),
        [
          'Here are two of the answers:',
          ...hint.examples.map(example => formatEquation(equation, example)),
        ].join('\n'),
      ];
    default:
      return describeCoefficientHint(equation, coefficients, hint);
  }
}
