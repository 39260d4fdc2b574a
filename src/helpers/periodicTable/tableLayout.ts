import type { ChemicalElement } from '../../types/elements';
import { listElements } from '../chemistry/elements';
import { computeOnce } from '../collections/computeOnce';

export const COLUMN_COUNT = 18;
export const PERIOD_COUNT = 7;
/** The cell width that all sizes in a cell are specified for. Six columns fill a phone. */
export const BASE_CELL_WIDTH = 62;
const MIN_FITTED_CELL_WIDTH = 54;
const MAX_FITTED_CELL_WIDTH = 100;
/** The exam prints hydrogen alone, above iron. */
const HYDROGEN_COLUMN = 8;

type TableCell = { element: ChemicalElement; columnIndex: number; rowIndex: number };

/** Lists the 90 elements that the exam prints, in order of atomic number. */
export const listTableCells = computeOnce((): TableCell[] =>
  listElements().flatMap(element => {
    const column = element.symbol === 'H' ? HYDROGEN_COLUMN : element.column;
    return column === undefined
      ? []
      : { element, columnIndex: column - 1, rowIndex: element.period - 1 };
  }),
);

/** Fits all columns into `width` where they stay legible. Otherwise the table has to scroll. */
export function getCellWidth(width: number, fontScale: number): number {
  const textScale = Math.max(1, fontScale);
  const fittedWidth = Math.floor(width / COLUMN_COUNT);
  return fittedWidth >= MIN_FITTED_CELL_WIDTH * textScale
    ? Math.min(fittedWidth, MAX_FITTED_CELL_WIDTH * textScale)
    : Math.round(BASE_CELL_WIDTH * textScale);
}
