import { listIndexes } from './geometry';
import { measureText } from './measureText';
import { CHAIN_CELL, findAtom, type Structure, type StructureAtom } from './parseStructure';

/** The space between an atom's text and the end of a bond. */
export const BOND_GAP = 2;

const CHAIN_BOX_WIDTH = 22;

export type StructureSize = { fontSize: number; bondLength: number };
/** The distances from an atom's grid position to the edges of its text. */
type Extent = { left: number; right: number };

/** A group is centred on its bonding atom: the first, or the last if it is written backwards (HO). */
export function measureAtom(atom: StructureAtom | undefined, fontSize: number): Extent {
  if (!atom || atom.text === CHAIN_CELL) {
    const halfWidth = atom ? CHAIN_BOX_WIDTH / 2 : 0;
    return { left: halfWidth, right: halfWidth };
  }
  const font = { fontSize, isBold: true };
  const symbols = atom.text.match(/[A-Z][a-z]?/g) ?? [atom.text];
  const isReversed = symbols[0] === 'H';
  const near = measureText(symbols[isReversed ? symbols.length - 1 : 0] ?? '', font) / 2;
  const far = measureText(atom.text, font) - near;
  return isReversed ? { left: far, right: near } : { left: near, right: far };
}

export function listColumnPositions(
  { atoms, bonds }: Structure,
  { fontSize, bondLength }: StructureSize,
): number[] {
  const lastColumn = Math.max(
    0,
    ...[...atoms, ...bonds.map(({ end }) => end)].map(({ column }) => column),
  );
  const positions = [0];
  for (const column of listIndexes(lastColumn)) {
    const distances = atoms
      .filter(atom => atom.column === column)
      .map(atom => {
        const next = findAtom(atoms, { row: atom.row, column: column + 1 });
        const isBonded = bonds.some(
          ({ start, end }) =>
            start.row === atom.row && end.row === atom.row && start.column === column,
        );
        const gap = BOND_GAP * 2 + (isBonded ? bondLength : 4);
        return measureAtom(atom, fontSize).right + gap + measureAtom(next, fontSize).left;
      });
    const minDistance = fontSize * 0.8 + BOND_GAP * 2 + bondLength;
    positions.push((positions[column] ?? 0) + Math.max(minDistance, ...distances));
  }
  return positions;
}
