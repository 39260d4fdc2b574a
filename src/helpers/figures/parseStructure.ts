const EMPTY_CELL = '.';
const HORIZONTAL_BOND_ORDERS = new Map([
  ['-', 1],
  ['=', 2],
  ['#', 3],
]);
const VERTICAL_BOND_ORDERS = new Map([
  ['|', 1],
  ['||', 2],
]);

export const CHAIN_CELL = '[]';

/** Indexes count atom positions, so they are half of the indexes in the source grid. */
export type GridPosition = { row: number; column: number };
export type StructureAtom = GridPosition & { text: string };
/** `end` is to the right of `start` or below it. Either may be an empty position. */
export type StructureBond = { start: GridPosition; end: GridPosition; order: number };

export type Structure = {
  atoms: StructureAtom[];
  bonds: StructureBond[];
  /** Cells that are not valid at their position in the grid. */
  misplacedCells: string[];
};

/** Reads the `rows` grid of a displayed formula. */
export function parseStructure(rows: string[]): Structure {
  const structure: Structure = { atoms: [], bonds: [], misplacedCells: [] };
  rows.forEach((rowText, rowIndex) => {
    rowText
      .trim()
      .split(/ +/)
      .forEach((text, columnIndex) => {
        const start = { row: Math.floor(rowIndex / 2), column: Math.floor(columnIndex / 2) };
        const isAtomRow = rowIndex % 2 === 0;
        const isAtomColumn = columnIndex % 2 === 0;
        const horizontalOrder = HORIZONTAL_BOND_ORDERS.get(text);
        const verticalOrder = VERTICAL_BOND_ORDERS.get(text);
        if (horizontalOrder && isAtomRow && !isAtomColumn) {
          const end = { ...start, column: start.column + 1 };
          structure.bonds.push({ start, end, order: horizontalOrder });
        } else if (verticalOrder && !isAtomRow && isAtomColumn) {
          structure.bonds.push({
            start,
            end: { ...start, row: start.row + 1 },
            order: verticalOrder,
          });
        } else if (text === EMPTY_CELL) {
          return;
        } else if (isAtomRow && isAtomColumn && !horizontalOrder && !verticalOrder) {
          structure.atoms.push({ ...start, text });
        } else {
          structure.misplacedCells.push(text);
        }
      });
  });
  return structure;
}

export function isSamePosition(first: GridPosition, second: GridPosition): boolean {
  return first.row === second.row && first.column === second.column;
}

export function findAtom(
  atoms: StructureAtom[],
  position: GridPosition,
): StructureAtom | undefined {
  return atoms.find(atom => isSamePosition(atom, position));
}
