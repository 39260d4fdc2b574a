import type { BondCount, BondReaction } from '../../types/energy';
import type { FigureOfKind } from '../../types/figures';
import { formatFormula } from '../chemistry/formatFormula';
import { listSpecies } from '../chemistry/listSpecies';
import { parseEquation } from '../chemistry/parseEquation';
import { requireValue } from './substances';

const STRUCTURE_ROWS: Record<string, string[]> = {
  'H₂': ['H - H'],
  'Cl₂': ['Cl - Cl'],
  'Br₂': ['Br - Br'],
  'O₂': ['O = O'],
  'N₂': ['N # N'],
  HCl: ['H - Cl'],
  HBr: ['H - Br'],
  'H₂O': ['H - O - H'],
  'H₂O₂': ['H - O - O - H'],
  'CO₂': ['O = C = O'],
  'NH₃': ['H - N - H', '. . | . .', '. . H . .'],
  'CH₄': drawCarbonChain(1, 'H', 'H'),
  'CH₃Cl': drawCarbonChain(1, 'H', 'Cl'),
  'C₂H₄': ['H . H', '| . |', 'C = C', '| . |', 'H . H'],
  'C₂H₆': drawCarbonChain(2, 'H', 'H'),
  'C₂H₄Br₂': drawCarbonChain(2, 'Br', 'Br'),
  'C₂H₅OH': drawCarbonChain(2, 'H', 'O - H'),
  'C₃H₈': drawCarbonChain(3, 'H', 'H'),
};

/** A chain with a hydrogen atom above and below each carbon atom. */
function drawCarbonChain(carbonCount: number, leftEnd: string, rightEnd: string): string[] {
  const hydrogens = `.${' . H'.repeat(carbonCount)}`;
  const bonds = `.${' . |'.repeat(carbonCount)}`;
  return [
    hydrogens,
    bonds,
    `${leftEnd}${' - C'.repeat(carbonCount)} - ${rightEnd}`,
    bonds,
    hydrogens,
  ];
}

function describeBonds(counts: BondCount[]): string {
  return counts.map(({ bond, count }) => `${count} ${bond}`).join(', ');
}

/** Draws the reaction's equation with every bond shown. */
export function createDisplayedEquation({
  equationText,
  broken,
  made,
}: BondReaction): FigureOfKind<'displayedFormula'> {
  const equation = requireValue(parseEquation(equationText), equationText);
  const structures = listSpecies(equation).map((formula, index) => {
    const rows = STRUCTURE_ROWS[formatFormula(formula)];
    if (!rows) {
      throw new Error(`STRUCTURE_ROWS has no entry for formula ${formatFormula(formula)}`);
    }
    const coefficient = equation.coefficients[index];
    const operator = index === equation.reactants.length ? '→' : '+';
    const prefix = [index > 0 && operator, coefficient !== 1 && coefficient]
      .filter(Boolean)
      .join(' ');
    return prefix === '' ? { rows } : { rows, prefix };
  });
  return {
    kind: 'displayedFormula',
    description: `The equation with every bond drawn. Bonds in the reactants: ${describeBonds(broken)}. Bonds in the products: ${describeBonds(made)}.`,
    structures,
  };
}
