import { calculateGasVolume, calculateMolesOfGas } from '../calculations/gasVolumes';
import { applyMoleRatio } from '../calculations/moleRatios';
import { defineTemplate } from './defineTemplate';
import { listCoachInputs } from './listCoachInputs';
import { formatWorking, pickMeasurement, pickMultiple } from './measurements';
import {
  describeCompleteReaction,
  getSpeciesInputs,
  pickReaction,
  type Reaction,
} from './reactions';
import {
  createAtomicMassError,
  createUndividedCoefficientError,
  deriveMolesFromMass,
  deriveTargetMoles,
  describeRatio,
  formatRatioScaling,
  listRatioErrors,
} from './sharedWorking';
import type { SubstanceFormula } from './substanceNames';
import { describeAtomicMasses, getSubstance } from './substances';

const MOLAR_VOLUME_TEXT = 'One mole of gas fills 24 dm³ at room temperature and pressure.';
const GASES: SubstanceFormula[] = ['O₂', 'N₂', 'Cl₂', 'CO₂', 'CH₄', 'NH₃', 'SO₂', 'C₃H₈', 'Ar'];

/** Magnesium is excluded: its Aᵣ is 24, so the volume in dm³ would equal the mass in grams. */
const GAS_PREPARATIONS: Reaction[] = [
  ['Zn + 2HCl → ZnCl₂ + H₂', 'Zn', 'H₂'],
  ['2Al + 6HCl → 2AlCl₃ + 3H₂', 'Al', 'H₂'],
  ['2Li + 2H₂O → 2LiOH + H₂', 'Li', 'H₂'],
  ['CaCO₃ + 2HCl → CaCl₂ + H₂O + CO₂', 'CaCO₃', 'CO₂'],
  ['2NaHCO₃ → Na₂CO₃ + H₂O + CO₂', 'NaHCO₃', 'CO₂'],
  ['2H₂O₂ → 2H₂O + O₂', 'H₂O₂', 'O₂'],
];

/** Both substances are gases at room temperature, with different coefficients. */
const GAS_REACTIONS: Reaction[] = [
  ['CH₄ + 2O₂ → CO₂ + 2H₂O', 'CH₄', 'O₂'],
  ['C₃H₈ + 5O₂ → 3CO₂ + 4H₂O', 'C₃H₈', 'O₂'],
  ['2C₂H₆ + 7O₂ → 4CO₂ + 6H₂O', 'C₂H₆', 'O₂'],
  ['2C₄H₁₀ + 13O₂ → 8CO₂ + 10H₂O', 'C₄H₁₀', 'O₂'],
  ['C₂H₄ + 3O₂ → 2CO₂ + 2H₂O', 'C₂H₄', 'O₂'],
  ['2CO + O₂ → 2CO₂', 'CO', 'O₂'],
  ['4NH₃ + 3O₂ → 2N₂ + 6H₂O', 'NH₃', 'O₂'],
];

function describeGasVolume(moles: number): string {
  return `Volume = ${formatWorking(moles)} × 24 = ${formatWorking(calculateGasVolume(moles))} dm³`;
}

export const GAS_VOLUME_TEMPLATES = [
  defineTemplate({
    id: 'gas-volume-from-mass',
    specRef: '4.3.5',
    noteId: 'molar-gas-volume',
    tier: 'higher',
    course: 'separate',
    difficulty: 2,
    createDraft(random) {
      const gas = getSubstance(random.pickItem(GASES));
      const grams = pickMeasurement(random, [10, 90], 1, 0.5);
      const moles = deriveMolesFromMass(gas, grams);
      return {
        context: [
          `A cylinder releases ${grams.text} g of ${gas.name}, ${gas.formula}. ${MOLAR_VOLUME_TEXT}`,
        ],
        task: 'Calculate the volume of this gas, in dm³, under these conditions.',
        constants: describeAtomicMasses(gas),
        correct: calculateGasVolume(moles.value),
        unit: 'dm³',
        steps: [...moles.steps, describeGasVolume(moles.value)],
        errors: [
          createAtomicMassError(gas, mass => calculateGasVolume(grams.value / mass)),
          [calculateGasVolume(grams.value), 'Change the mass to moles before you multiply by 24.'],
          [calculateMolesOfGas(moles.value), 'You divided by 24. Volume = moles × 24.'],
          [moles.value, 'That is the number of moles. Multiply it by 24.'],
        ],
        coachSetup: {
          coach: 'gasVolume',
          unknown: 'gasVolume',
          route: 'gasVolumeFromMass',
          inputs: listCoachInputs({ mass: `${grams.text} g`, relativeFormulaMass: gas.formula }),
        },
      };
    },
  }),
  defineTemplate({
    id: 'gas-volume-from-reaction',
    specRef: '4.3.5',
    noteId: 'molar-gas-volume',
    tier: 'higher',
    course: 'separate',
    difficulty: 3,
    createDraft(random) {
      const reaction = pickReaction(random, GAS_PREPARATIONS);
      const { equationText, known, target } = reaction;
      const grams = pickMeasurement(random, [1, 4.8], 2, 0.05);
      const knownMoles = deriveMolesFromMass(known, grams);
      const gasMoles = deriveTargetMoles(knownMoles.value, known, target);
      const volumeDm3 = calculateGasVolume(gasMoles.value);
      return {
        context: [...describeCompleteReaction(reaction, `${grams.text} g`), MOLAR_VOLUME_TEXT],
        task: `Calculate the volume of ${target.name} made, in dm³, under these conditions.`,
        constants: describeAtomicMasses(known),
        correct: volumeDm3,
        unit: 'dm³',
        steps: [...knownMoles.steps, ...gasMoles.steps, describeGasVolume(gasMoles.value)],
        errors: [
          ...listRatioErrors(volumeDm3, known, target),
          [volumeDm3 * known.relativeMass, 'Change the mass to moles before you multiply by 24.'],
          [gasMoles.value, 'That is the number of moles of gas. Multiply it by 24.'],
        ],
        coachSetup: {
          coach: 'gasVolume',
          unknown: 'gasVolume',
          route: 'gasVolumeFromReactingMass',
          equationText,
          inputs: listCoachInputs({ ...getSpeciesInputs(reaction), mass: `${grams.text} g` }),
        },
      };
    },
  }),
  defineTemplate({
    id: 'reacting-gas-volume',
    specRef: '4.3.5',
    noteId: 'reacting-gas-volumes',
    tier: 'higher',
    course: 'separate',
    difficulty: 2,
    createDraft(random) {
      const reaction = pickReaction(random, GAS_REACTIONS);
      const { equationText, known, target } = reaction;
      const knownCm3 = pickMultiple(random, [20, 140], 4);
      const targetCm3 = applyMoleRatio(knownCm3, known.coefficient, target.coefficient);
      return {
        context: describeCompleteReaction(reaction, `${knownCm3} cm³`),
        task: `Calculate the volume of ${target.name} that reacts, at the same temperature and pressure.`,
        correct: targetCm3,
        unit: 'cm³',
        steps: [
          `At the same temperature and pressure, equal volumes of gases hold equal numbers of moles, and ${describeRatio(known, target)}.`,
          `Volume of ${target.formula} = ${formatRatioScaling(knownCm3, known, target)} = ${targetCm3} cm³`,
        ],
        errors: [
          ...listRatioErrors(targetCm3, known, target),
          createUndividedCoefficientError(targetCm3, known),
        ],
        coachSetup: {
          coach: 'gasVolume',
          unknown: 'gasVolume',
          route: 'reactingGasVolume',
          equationText,
          inputs: listCoachInputs({ ...getSpeciesInputs(reaction), gasVolume: `${knownCm3} cm³` }),
        },
      };
    },
  }),
];
