import type { Unit } from '../../types/units';

const NO_BREAK_SPACE = '\u00A0';

export function formatQuantity(valueText: string, unit?: Unit): string {
  if (unit === undefined) {
    return valueText;
  }
  if (unit === '%') {
    return `${valueText}%`;
  }
  const unitText = unit === 'tonnes' && valueText === '1' ? 'tonne' : unit;
  return `${valueText}${NO_BREAK_SPACE}${unitText}`;
}
