import type { EnergyClassification, EnergySolution } from '../../../types/energy';
import type { FigureOfKind } from '../../../types/figures';
import { formatExactNumber } from '../../numbers/formatExactNumber';
import { classifyEnergyChange } from './bondCalculations';

/** The height of a sketched peak above the higher level, as a multiple of the size of ΔH. */
const SKETCHED_BARRIER_RATIO = 1.2;
/** The part of the barrier above the higher level that remains with a catalyst. */
const CATALYSED_BARRIER_RATIO = 0.45;

const PRODUCT_POSITIONS: Record<EnergyClassification, string> = {
  exothermic: 'below',
  endothermic: 'above',
  noChange: 'level with',
};

function getLevelLabels(solution: EnergySolution): [string, string] {
  const equationText = solution.route === 'bondEnergies' ? solution.equationText : undefined;
  const [reactants, products] = equationText?.split(/[→⇌]/) ?? [];
  return reactants && products ? [reactants.trim(), products.trim()] : ['Reactants', 'Products'];
}

/** Energies are relative to the reactants. The total for bonds broken is not the peak. */
export function createProfileFigure(
  solution: EnergySolution,
  hasCatalyst: boolean,
): FigureOfKind<'reactionProfile'> {
  const { energyChange, activationEnergy } = solution;
  const [reactantsLabel, productsLabel] = getLevelLabels(solution);
  const higherLevel = Math.max(0, energyChange);
  const peakEnergy =
    activationEnergy ?? higherLevel + (Math.abs(energyChange) || 1) * SKETCHED_BARRIER_RATIO;
  const activationLabel =
    activationEnergy === undefined
      ? 'Activation energy'
      : `Activation energy ${formatExactNumber(activationEnergy)}\u00A0kJ/mol`;
  const catalystNote = hasCatalyst ? ' A dashed curve with a lower peak shows the catalyst.' : '';
  return {
    kind: 'reactionProfile',
    description: `Reaction profile. The products are ${PRODUCT_POSITIONS[classifyEnergyChange(energyChange)]} the reactants. ${activationLabel} is the rise from the reactants to the peak.${catalystNote}`,
    caption: activationEnergy === undefined ? 'The height of the peak is not to scale.' : undefined,
    reactantsLabel,
    productsLabel,
    reactantsEnergy: 0,
    productsEnergy: energyChange,
    peakEnergy,
    catalysedPeakEnergy: hasCatalyst
      ? higherLevel + (peakEnergy - higherLevel) * CATALYSED_BARRIER_RATIO
      : undefined,
    arrows: [
      { from: 'reactants', to: 'peak', label: activationLabel },
      ...(energyChange === 0 ? [] : [{ from: 'reactants', to: 'products', label: 'ΔH' } as const]),
    ],
  };
}
