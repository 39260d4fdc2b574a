import type { Relationship } from '../../../types/quantityCoach';
import {
  calculateGasVolume,
  calculateMolesOfGas,
  MOLAR_GAS_VOLUME_DM3,
} from '../../calculations/gasVolumes';
import {
  calculateMassFromMoles,
  calculateMolesFromMass,
  calculateRelativeMassFromMoles,
} from '../../calculations/moles';
import {
  calculateAmountInSolution,
  calculateConcentration,
  calculateSolutionVolume,
} from '../../calculations/solutions';
import { QUANTITIES } from './quantities';

const molesFromMass: Relationship = {
  quantity: QUANTITIES.moles,
  subject: 'n',
  left: 'm',
  operator: '÷',
  right: 'Mᵣ',
  calculate: calculateMolesFromMass,
  explanation: 'One mole has a mass of Mᵣ grams, so see how many times Mᵣ goes into the mass.',
};

const molesFromSolution: Relationship = {
  quantity: QUANTITIES.moles,
  subject: 'n',
  left: 'c',
  operator: '×',
  right: 'V',
  calculate: calculateAmountInSolution,
  explanation: 'Concentration is the moles in each dm³, so multiply it by the number of dm³.',
};

const massConcentrationFromMass: Relationship = {
  quantity: QUANTITIES.massConcentration,
  subject: 'c',
  left: 'm',
  operator: '÷',
  right: 'V',
  calculate: calculateConcentration,
  explanation: 'The unit g/dm³ means grams in each dm³, so divide the grams by the dm³.',
};

const massConcentrationFromConcentration: Relationship = {
  quantity: QUANTITIES.massConcentration,
  subject: 'g/dm³',
  left: 'mol/dm³',
  operator: '×',
  right: 'Mᵣ',
  calculate: calculateMassFromMoles,
  explanation: 'Each mole in the solution has a mass of Mᵣ grams, so multiply by Mᵣ.',
};

const gasVolumeFromMoles: Relationship = {
  quantity: QUANTITIES.gasVolume,
  subject: 'V',
  left: 'n',
  operator: '×',
  right: String(MOLAR_GAS_VOLUME_DM3),
  calculate: calculateGasVolume,
  explanation: `One mole of any gas fills ${MOLAR_GAS_VOLUME_DM3} dm³ at room temperature and pressure.`,
};

export const RELATIONSHIPS = {
  molesFromMass,
  molesFromSolution,
  massConcentrationFromMass,
  massConcentrationFromConcentration,
  gasVolumeFromMoles,
  massFromMoles: {
    quantity: QUANTITIES.mass,
    subject: 'm',
    left: 'n',
    operator: '×',
    right: 'Mᵣ',
    calculate: calculateMassFromMoles,
    source: molesFromMass,
    explanation: 'Multiply both sides by Mᵣ, to leave m on its own.',
  },
  relativeFormulaMassFromMoles: {
    quantity: QUANTITIES.relativeFormulaMass,
    subject: 'Mᵣ',
    left: 'm',
    operator: '÷',
    right: 'n',
    calculate: calculateRelativeMassFromMoles,
    source: molesFromMass,
    explanation: 'Multiply both sides by Mᵣ, then divide both sides by n.',
  },
  concentrationFromMoles: {
    quantity: QUANTITIES.concentration,
    subject: 'c',
    left: 'n',
    operator: '÷',
    right: 'V',
    calculate: calculateConcentration,
    source: molesFromSolution,
    explanation: 'Divide both sides by V, to leave c on its own.',
  },
  volumeFromMoles: {
    quantity: QUANTITIES.volume,
    subject: 'V',
    left: 'n',
    operator: '÷',
    right: 'c',
    calculate: calculateSolutionVolume,
    source: molesFromSolution,
    explanation: 'Divide both sides by c, to leave V on its own.',
  },
  massFromSolution: {
    quantity: QUANTITIES.mass,
    subject: 'm',
    left: 'c',
    operator: '×',
    right: 'V',
    calculate: calculateAmountInSolution,
    source: massConcentrationFromMass,
    explanation: 'Multiply both sides by V, to leave m on its own.',
  },
  volumeFromMass: {
    quantity: QUANTITIES.volume,
    subject: 'V',
    left: 'm',
    operator: '÷',
    right: 'c',
    calculate: calculateSolutionVolume,
    source: massConcentrationFromMass,
    explanation: 'Multiply both sides by V, then divide both sides by c.',
  },
  concentrationFromMassConcentration: {
    quantity: QUANTITIES.concentration,
    subject: 'mol/dm³',
    left: 'g/dm³',
    operator: '÷',
    right: 'Mᵣ',
    calculate: calculateMolesFromMass,
    source: massConcentrationFromConcentration,
    explanation: 'Divide both sides by Mᵣ, to turn the grams in each dm³ into moles.',
  },
  molesFromGasVolume: {
    quantity: QUANTITIES.gasMoles,
    subject: 'n',
    left: 'V',
    operator: '÷',
    right: String(MOLAR_GAS_VOLUME_DM3),
    calculate: calculateMolesOfGas,
    source: gasVolumeFromMoles,
    explanation: `Divide both sides by ${MOLAR_GAS_VOLUME_DM3}, to leave n on its own.`,
  },
  gasVolumeFromRatio: {
    quantity: QUANTITIES.gasVolume,
    subject: 'V',
    left: 'known V',
    operator: '×',
    right: 'ratio',
    calculate: (volumeDm3, ratio) => volumeDm3 * ratio,
    explanation:
      'At the same temperature and pressure, equal volumes of gases hold equal moles, so volumes follow the mole ratio.',
  },
} satisfies Record<string, Relationship>;
