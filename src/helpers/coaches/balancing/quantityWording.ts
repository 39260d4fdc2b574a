import type { ConservedQuantity } from '../../../types/chemistry';
import { getElement } from '../../chemistry/elements';

export function getQuantityName(quantity: ConservedQuantity): string {
  return quantity === 'charge' ? 'charge' : getElement(quantity).name;
}

/** A charge shows its sign. */
export function formatTotal(quantity: ConservedQuantity, total: number): string {
  if (quantity !== 'charge' || total === 0) {
    return String(total);
  }
  return total > 0 ? `+${total}` : `−${-total}`;
}
