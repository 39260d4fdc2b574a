import type { BondCount, BondReaction } from '../../../types/energy';

function listBondCounts(countsByBond: Record<string, number>): BondCount[] {
  return Object.entries(countsByBond).map(([bond, count]) => ({ bond, count }));
}

/** Every bond in the reactants counts as broken, and every bond in the products as made. */
export const PRESET_REACTIONS: readonly BondReaction[] = [
  {
    name: 'Hydrogen and chlorine',
    equationText: 'H₂ + Cl₂ → 2HCl',
    broken: listBondCounts({ 'H–H': 1, 'Cl–Cl': 1 }),
    made: listBondCounts({ 'H–Cl': 2 }),
  },
  {
    name: 'Hydrogen and bromine',
    equationText: 'H₂ + Br₂ → 2HBr',
    broken: listBondCounts({ 'H–H': 1, 'Br–Br': 1 }),
    made: listBondCounts({ 'H–Br': 2 }),
  },
  {
    name: 'Burning hydrogen',
    equationText: '2H₂ + O₂ → 2H₂O',
    broken: listBondCounts({ 'H–H': 2, 'O=O': 1 }),
    made: listBondCounts({ 'O–H': 4 }),
  },
  {
    name: 'Burning methane',
    equationText: 'CH₄ + 2O₂ → CO₂ + 2H₂O',
    broken: listBondCounts({ 'C–H': 4, 'O=O': 2 }),
    made: listBondCounts({ 'C=O': 2, 'O–H': 4 }),
  },
  {
    name: 'Burning propane',
    equationText: 'C₃H₈ + 5O₂ → 3CO₂ + 4H₂O',
    broken: listBondCounts({ 'C–C': 2, 'C–H': 8, 'O=O': 5 }),
    made: listBondCounts({ 'C=O': 6, 'O–H': 8 }),
  },
  {
    name: 'Burning ethanol',
    equationText: 'C₂H₅OH + 3O₂ → 2CO₂ + 3H₂O',
    broken: listBondCounts({ 'C–C': 1, 'C–H': 5, 'C–O': 1, 'O–H': 1, 'O=O': 3 }),
    made: listBondCounts({ 'C=O': 4, 'O–H': 6 }),
  },
  {
    name: 'Making ammonia',
    equationText: 'N₂ + 3H₂ → 2NH₃',
    broken: listBondCounts({ 'N≡N': 1, 'H–H': 3 }),
    made: listBondCounts({ 'N–H': 6 }),
  },
  {
    name: 'Methane and chlorine',
    equationText: 'CH₄ + Cl₂ → CH₃Cl + HCl',
    broken: listBondCounts({ 'C–H': 4, 'Cl–Cl': 1 }),
    made: listBondCounts({ 'C–H': 3, 'C–Cl': 1, 'H–Cl': 1 }),
  },
  {
    name: 'Ethene and hydrogen',
    equationText: 'C₂H₄ + H₂ → C₂H₆',
    broken: listBondCounts({ 'C=C': 1, 'C–H': 4, 'H–H': 1 }),
    made: listBondCounts({ 'C–C': 1, 'C–H': 6 }),
  },
  {
    name: 'Ethene and bromine',
    equationText: 'C₂H₄ + Br₂ → C₂H₄Br₂',
    broken: listBondCounts({ 'C=C': 1, 'C–H': 4, 'Br–Br': 1 }),
    made: listBondCounts({ 'C–C': 1, 'C–H': 4, 'C–Br': 2 }),
  },
  {
    name: 'Decomposing hydrogen peroxide',
    equationText: '2H₂O₂ → 2H₂O + O₂',
    broken: listBondCounts({ 'O–H': 4, 'O–O': 2 }),
    made: listBondCounts({ 'O–H': 4, 'O=O': 1 }),
  },
  {
    name: 'Decomposing hydrogen bromide',
    equationText: '2HBr → H₂ + Br₂',
    broken: listBondCounts({ 'H–Br': 2 }),
    made: listBondCounts({ 'H–H': 1, 'Br–Br': 1 }),
  },
  {
    name: 'Splitting water',
    equationText: '2H₂O → 2H₂ + O₂',
    broken: listBondCounts({ 'O–H': 4 }),
    made: listBondCounts({ 'H–H': 2, 'O=O': 1 }),
  },
];
