import type { GivenAnswer } from '../../types/answers';
import { formatExactNumber } from '../numbers/formatExactNumber';
import { formatQuantity } from '../units/formatQuantity';

/** An order is shown as numbered lines, because its items can contain commas and arrows. */
export function formatGivenAnswer(given: GivenAnswer): string {
  if (typeof given === 'string') {
    return given;
  }
  return Array.isArray(given)
    ? given.map((item, index) => `${index + 1}. ${item}`).join('\n')
    : formatQuantity(formatExactNumber(given.value), given.unit);
}
