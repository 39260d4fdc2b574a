import type { BondSide, BondSolution, EnergySolution } from '../../../types/energy';
import { formatExactNumber } from '../../numbers/formatExactNumber';
import { formatResult } from '../../numbers/formatResult';
import {
  countNetBroken,
  getBondEnergy,
  subtractEnergies,
  sumKnownEnergies,
} from './bondCalculations';
import {
  formatBondTotal,
  formatEnergyChange,
  formatSubtraction,
  formatUnknownTerm,
} from './formatEnergy';

const SIDE_INSTRUCTIONS: Record<BondSide, string> = {
  broken: 'Add up the bonds broken. Breaking bonds takes energy in.',
  made: 'Add up the bonds made. Making bonds releases energy.',
};

function describeSide(solution: BondSolution, side: BondSide): string {
  const terms = solution[side].map(({ bond, count }) => {
    const energy = getBondEnergy(bond, solution.energies);
    const energyText = bond === solution.unknownBond ? 'X' : formatExactNumber(energy);
    return `(${count}\u00A0×\u00A0${energyText})`;
  });
  const total = formatBondTotal(solution[side], solution);
  const unit = total.includes('X') ? '' : ' kJ/mol';
  return `${SIDE_INSTRUCTIONS[side]}\n**${terms.join(' + ')} = ${total}${unit}**`;
}

function listUnknownBondSteps(
  solution: BondSolution,
  bond: string,
  decimalPlaces: number,
): string[] {
  const formatOperand = (side: BondSide): string => {
    const total = formatBondTotal(solution[side], solution);
    return total.includes('+') ? `(${total})` : total;
  };
  const { energyChange, energies } = solution;
  const knownChange = subtractEnergies(
    sumKnownEnergies(solution.broken, solution),
    sumKnownEnergies(solution.made, solution),
  );
  const netCount = countNetBroken(solution, bond);
  const unknownCount = Math.abs(netCount);
  const term = formatUnknownTerm(unknownCount);
  const [minuend, subtrahend] =
    netCount > 0 ? [energyChange, knownChange] : [knownChange, energyChange];
  const unknownTotal = formatExactNumber(subtractEnergies(minuend, subtrahend));

  const change = formatEnergyChange(energyChange);
  const difference = `${formatOperand('broken')} − ${formatOperand('made')}`;
  const simplifiedDifference = `${formatExactNumber(knownChange)} ${netCount > 0 ? '+' : '−'} ${term}`;
  const needsSimplifying = difference.includes('(');
  const answer = formatResult(getBondEnergy(bond, energies), decimalPlaces);
  return [
    `X is the ${bond} bond energy. Use ΔH = bonds broken − bonds made.\n**${change} = ${difference}**`,
    needsSimplifying && `Collect like terms.\n**${change} = ${simplifiedDifference}**`,
    `Rearrange to get ${term} on its own.\n**${term} = ${formatSubtraction(minuend, subtrahend)} = ${unknownTotal} kJ/mol**`,
    unknownCount > 1 &&
      `Divide to find one bond.\n**X = ${unknownTotal} ÷ ${unknownCount} = ${answer} kJ/mol**`,
  ].filter(step => step !== false);
}

/** Each step is rich text: an instruction, then its sum in emphasis. */
export function listEnergySteps(solution: EnergySolution, decimalPlaces: number): string[] {
  const change = `${formatEnergyChange(solution.energyChange, decimalPlaces)} kJ/mol`;
  if (solution.route === 'energyLevels') {
    const subtraction = formatSubtraction(solution.productsEnergy, solution.reactantsEnergy);
    return [
      'Subtract the energy of the reactants from the energy of the products.\n**ΔH = products − reactants**',
      `Put in the values and keep the sign.\n**ΔH = ${subtraction} = ${change}**`,
    ];
  }
  const sideSteps = [describeSide(solution, 'broken'), describeSide(solution, 'made')];
  if (solution.unknownBond) {
    return [...sideSteps, ...listUnknownBondSteps(solution, solution.unknownBond, decimalPlaces)];
  }
  const subtraction = `${formatBondTotal(solution.broken, solution)} − ${formatBondTotal(solution.made, solution)}`;
  return [
    ...sideSteps,
    `Work out bonds broken − bonds made, and keep the sign.\n**ΔH = ${subtraction} = ${change}**`,
  ];
}
