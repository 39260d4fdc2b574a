import type { Mistake } from '../../types/marking';
import type { Unit } from '../../types/units';
import { formatSuperscript } from '../numbers/scriptDigits';
import { UNIT_DEFINITIONS } from '../units/unitDefinitions';

/** Most unit conversions in the course are a factor of 10³. */
const CONVERSION_EXPONENT = 3;
/** The end of "concentration by mass" or "energy per mole", which its unit makes redundant. */
const QUANTITY_QUALIFIER = / (?:by|in|per) \w+$/;

function describeWrongQuantity(givenUnit: Unit, expectedUnit?: Unit): string {
  if (expectedUnit === undefined) {
    return 'Always check units: this answer has no unit.';
  }
  const givenQuantity = UNIT_DEFINITIONS[givenUnit].quantity;
  const expectedQuantity = UNIT_DEFINITIONS[expectedUnit].quantity.replace(QUANTITY_QUALIFIER, '');
  return `Always check units: ${givenUnit} measures ${givenQuantity}, but the question asks for ${expectedQuantity} in ${expectedUnit}.`;
}

function describePowerOfTen(exponent: number): string {
  const magnitude = Math.abs(exponent);
  const factor =
    magnitude <= CONVERSION_EXPONENT
      ? String(10 ** magnitude)
      : `10${formatSuperscript(magnitude)}`;
  const advice =
    magnitude === CONVERSION_EXPONENT
      ? 'Look for a missed conversion, such as cm³ to dm³ or g to kg.'
      : 'Check the decimal point and any powers of ten.';
  return `The digits are right, but your answer is ${factor} times too ${exponent > 0 ? 'large' : 'small'}. ${advice}`;
}

function describeWrongOrder(correctItemCount: number, itemCount: number): string {
  if (correctItemCount === 0) {
    return 'None of the items is in the right position yet.';
  }
  const verb = correctItemCount === 1 ? 'is' : 'are';
  return `${correctItemCount} of the ${itemCount} items ${verb} in the right position.`;
}

export function describeMistake(mistake: Mistake): string {
  switch (mistake.kind) {
    case 'distractor':
    case 'anticipatedError':
      return mistake.feedback;
    case 'missingUnit':
      return 'Always check units: this answer needs one.';
    case 'wrongQuantity':
      return describeWrongQuantity(mistake.givenUnit, mistake.expectedUnit);
    case 'wrongUnit':
      return `Nearly, but check units: your number is the answer in ${mistake.matchingUnit}, not in ${mistake.givenUnit}.`;
    case 'sign':
      return `The size is right, but check the sign: the answer is ${mistake.isExpectedNegative ? 'negative' : 'positive'}.`;
    case 'powerOfTen':
      return describePowerOfTen(mistake.exponent);
    case 'tooFewFigures':
      return 'You have rounded too far. Give more significant figures.';
    case 'earlyRounding':
      return 'Close, but not close enough. If you rounded along the way, keep every digit and round once, at the end.';
    case 'reversedOrder':
      return `You have the order back to front. Start from “${mistake.firstLabel}”.`;
    case 'wrongOrder':
      return describeWrongOrder(mistake.correctItemCount, mistake.itemCount);
  }
}
