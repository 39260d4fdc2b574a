import type { ChemicalElement, ElementSymbol } from '../../types/elements';
import { ELEMENT_DATA } from './elementData';

const NOBLE_GAS_ATOMIC_NUMBERS = [2, 10, 18, 36, 54, 86, 118];
const COLUMN_COUNT = 18;
const GROUP_HEADINGS_BY_COLUMN: Record<number, number> = {
  1: 1,
  2: 2,
  13: 3,
  14: 4,
  15: 5,
  16: 6,
  17: 7,
  18: 0,
};

const SYMBOLS = Object.keys(ELEMENT_DATA) as ElementSymbol[];
const SYMBOL_SET = new Set<string>(SYMBOLS);

/** A period starts with its s-block elements and is otherwise aligned on its noble gas. */
function getColumn(atomicNumber: number, period: number): number | undefined {
  const columnFromLeft = atomicNumber - (NOBLE_GAS_ATOMIC_NUMBERS[period - 2] ?? 0);
  const columnFromRight = COLUMN_COUNT - (NOBLE_GAS_ATOMIC_NUMBERS[period - 1] ?? 0) + atomicNumber;
  if (columnFromRight === COLUMN_COUNT) {
    return COLUMN_COUNT;
  }
  const lastLeftColumn = period <= 3 ? 2 : 3;
  if (columnFromLeft <= lastLeftColumn) {
    return columnFromLeft;
  }
  return columnFromRight > lastLeftColumn ? columnFromRight : undefined;
}

export function isElementSymbol(text: string): text is ElementSymbol {
  return SYMBOL_SET.has(text);
}

export function getElement(symbol: ElementSymbol): ChemicalElement {
  const atomicNumber = SYMBOLS.indexOf(symbol) + 1;
  const period = NOBLE_GAS_ATOMIC_NUMBERS.findIndex(last => atomicNumber <= last) + 1;
  const column = getColumn(atomicNumber, period);
  const group =
    column === undefined || symbol === 'H' ? undefined : GROUP_HEADINGS_BY_COLUMN[column];
  return { symbol, ...ELEMENT_DATA[symbol], atomicNumber, period, column, group };
}

/** Lists all 118 elements in order of atomic number. */
export function listElements(): ChemicalElement[] {
  return SYMBOLS.map(getElement);
}
