import type { QuantityDefinition } from '../../../types/quantityCoach';
import { calculateGasVolume } from '../../calculations/gasVolumes';

export const UNLIKELY_VALUE_MESSAGE = 'This value is unlikely in a school lab – check it';
export const MIN_RELATIVE_FORMULA_MASS = 1;

const MAX_GAS_MOLES = 100;

export const QUANTITIES = {
  mass: { name: 'Mass', unit: 'g', maxValue: 10_000 },
  moles: { name: 'Amount of substance', unit: 'mol', maxValue: Infinity },
  gasMoles: { name: 'Amount of gas', unit: 'mol', maxValue: MAX_GAS_MOLES },
  relativeFormulaMass: { name: 'Relative formula mass', unit: undefined, maxValue: 1000 },
  concentration: { name: 'Concentration', unit: 'mol/dm³', maxValue: 20 },
  // Applies where there is no Mᵣ to convert with. Concentrated sulfuric acid is about 1,800 g/dm³.
  massConcentration: { name: 'Concentration', unit: 'g/dm³', maxValue: 2000 },
  volume: { name: 'Volume', unit: 'dm³', maxValue: 100 },
  gasVolume: { name: 'Gas volume', unit: 'dm³', maxValue: calculateGasVolume(MAX_GAS_MOLES) },
  buretteReading: { name: 'Reading', unit: 'cm³', maxValue: 50 },
} satisfies Record<string, QuantityDefinition>;
