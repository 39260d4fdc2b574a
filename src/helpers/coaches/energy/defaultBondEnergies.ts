import type { BondEnergies } from '../../../types/energy';

/** AQA publishes no table, so these are common textbook values. C=O is the bond in CO₂. */
export const DEFAULT_BOND_ENERGIES: BondEnergies = {
  'C–H': 413,
  'C–C': 347,
  'C=C': 614,
  'C≡C': 839,
  'C–O': 358,
  'C=O': 805,
  'C≡O': 1077,
  'C–Cl': 346,
  'C–Br': 285,
  'H–H': 436,
  'H–F': 568,
  'H–Cl': 432,
  'H–Br': 366,
  'H–I': 298,
  'O–H': 464,
  'O–O': 146,
  'O=O': 498,
  'N–H': 391,
  'N–N': 158,
  'N≡N': 945,
  'F–F': 158,
  'Cl–Cl': 243,
  'Br–Br': 193,
  'I–I': 151,
};
