import { sumValues } from '../../src/helpers/figures/geometry';
import {
  CHAIN_CELL,
  findAtom,
  isSamePosition,
  parseStructure,
} from '../../src/helpers/figures/parseStructure';
import type { FigureOfKind } from '../../src/types/figures';

const VALENCIES: Record<string, number> = {
  H: 1,
  F: 1,
  Cl: 1,
  Br: 1,
  I: 1,
  O: 2,
  S: 2,
  N: 3,
  P: 3,
  C: 4,
  Si: 4,
};
/** Groups that do not have exactly one bond. */
const GROUP_BOND_COUNTS: Record<string, number> = {
  'CH₂': 2,
  CH: 3,
  NH: 2,
  CO: 2,
  COO: 2,
  'C₆H₄': 2,
};
const OUTER_ELECTRON_COUNTS: Record<string, number> = {
  H: 1,
  C: 4,
  Si: 4,
  N: 5,
  P: 5,
  O: 6,
  S: 6,
  F: 7,
  Cl: 7,
  Br: 7,
  I: 7,
};

/** Returns undefined for a placeholder such as `[]`, `R` or `?`, which may have any number. */
function getExpectedBondCount(text: string): number | undefined {
  const isGroup = text !== CHAIN_CELL && /[A-Z].*[A-Z]/.test(text);
  return VALENCIES[text] ?? GROUP_BOND_COUNTS[text] ?? (isGroup ? 1 : undefined);
}

export function findStructureErrors({
  rows,
  isRepeatUnit,
}: FigureOfKind<'displayedFormula'>['structures'][number]): string[] {
  const { atoms, bonds, misplacedCells } = parseStructure(rows);
  const openBondCount = bonds.filter(
    ({ start, end }) => !findAtom(atoms, start) || !findAtom(atoms, end),
  ).length;
  return [
    ...misplacedCells.map(cell => `cell "${cell}" is not valid at its row and column`),
    ...(isRepeatUnit && openBondCount !== 2
      ? [`a repeat unit has ${openBondCount} open bonds, expected 2`]
      : []),
    ...atoms.flatMap(atom => {
      const bondCount = sumValues(
        bonds
          .filter(({ start, end }) => isSamePosition(start, atom) || isSamePosition(end, atom))
          .map(bond => bond.order),
      );
      const expected = getExpectedBondCount(atom.text) ?? bondCount;
      return bondCount === expected
        ? []
        : [
            `${atom.text} at row ${atom.row * 2}, column ${atom.column * 2} has ${bondCount} bonds, expected ${expected}`,
          ];
    }),
  ];
}

export function findMoleculeErrors({
  centre,
  neighbours,
}: FigureOfKind<'dotAndCross'>['molecules'][number]): string[] {
  const sharedPairCount = sumValues(neighbours.map(neighbour => neighbour.sharedPairCount));
  return [{ ...centre, sharedPairCount }, ...neighbours].flatMap(atom => {
    const electronCount = atom.sharedPairCount + atom.lonePairCount * 2;
    const expected = OUTER_ELECTRON_COUNTS[atom.symbol] ?? electronCount;
    return electronCount === expected
      ? []
      : [`${atom.symbol} has ${electronCount} outer electrons of its own, expected ${expected}`];
  });
}
