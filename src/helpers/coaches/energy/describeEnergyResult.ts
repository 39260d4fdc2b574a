import type { EnergyClassification, EnergyRoute, EnergySolution } from '../../../types/energy';
import { formatResult } from '../../numbers/formatResult';
import { formatSignificantFigures } from '../../numbers/formatSignificantFigures';
import { classifyEnergyChange, getBondEnergy } from './bondCalculations';
import { formatEnergyChange } from './formatEnergy';
import { isLikelyBondEnergy } from './readEnergyField';

const CLASSIFICATION_NAMES: Record<EnergyClassification, string> = {
  exothermic: 'Exothermic',
  endothermic: 'Endothermic',
  noChange: 'No overall change',
};

const REASONS: Record<EnergyRoute, Record<EnergyClassification, string>> = {
  bondEnergies: {
    exothermic: 'Making the new bonds releases more energy than breaking the old ones takes in.',
    endothermic: 'Breaking the old bonds takes in more energy than making the new ones releases.',
    noChange:
      'Making the new bonds releases exactly the energy that breaking the old ones takes in.',
  },
  energyLevels: {
    exothermic:
      'The products have less energy than the reactants, so energy is transferred to the surroundings.',
    endothermic:
      'The products have more energy than the reactants, so energy is taken in from the surroundings.',
    noChange: 'The products have the same energy as the reactants.',
  },
};

export type EnergyResult = {
  title: string;
  /** In kJ/mol: ΔH, or the energy of the unknown bond. */
  value: number;
  valueText: string;
  reason: string;
  roundingNote: string;
  isUnlikely: boolean;
};

function describeRounding(value: number, sign = ''): string {
  return `${sign}${formatSignificantFigures(value, 3)} kJ/mol to 3 significant figures`;
}

export function describeEnergyResult(
  solution: EnergySolution,
  decimalPlaces: number,
): EnergyResult {
  const { energyChange } = solution;
  const classification = classifyEnergyChange(energyChange);
  const name = CLASSIFICATION_NAMES[classification];
  const reason = REASONS[solution.route][classification];
  if (solution.route === 'bondEnergies' && solution.unknownBond) {
    const value = getBondEnergy(solution.unknownBond, solution.energies);
    const valueText = formatResult(value, decimalPlaces);
    return {
      title: `${solution.unknownBond} bond energy`,
      value,
      valueText,
      reason: `${name}: ΔH = ${formatEnergyChange(energyChange)} kJ/mol. ${reason}`,
      roundingNote: describeRounding(value),
      isUnlikely: !isLikelyBondEnergy(value),
    };
  }
  const valueText = formatEnergyChange(energyChange, decimalPlaces);
  const sign = energyChange > 0 ? '+' : '';
  return {
    title: name,
    value: energyChange,
    valueText,
    reason: energyChange === 0 ? reason : `ΔH is ${sign ? 'positive' : 'negative'}. ${reason}`,
    roundingNote: describeRounding(energyChange, sign),
    isUnlikely: false,
  };
}
