import {
  calculateMassFromMoles,
  calculateMolesFromMass,
  calculateRelativeMassFromMoles,
} from '../calculations/moles';
import { defineTemplate } from './defineTemplate';
import { listCoachInputs } from './listCoachInputs';
import { formatWorking, pickMeasurement } from './measurements';
import { createAtomicMassError, deriveMassFromMoles, deriveMolesFromMass } from './sharedWorking';
import type { SubstanceFormula } from './substanceNames';
import { describeAtomicMasses, getSubstance } from './substances';

const AVOGADRO_CONSTANT = 6.02e23;
const MOLECULES: SubstanceFormula[] = [
  'H₂O',
  'CO₂',
  'NH₃',
  'CH₄',
  'O₂',
  'N₂',
  'Cl₂',
  'SO₂',
  'C₂H₅OH',
  'C₃H₈',
];
const SUBSTANCES: SubstanceFormula[] = [
  ...MOLECULES,
  'CaCO₃',
  'NaOH',
  'Mg(OH)₂',
  'Fe₂O₃',
  'CuSO₄',
  'KNO₃',
  'Na₂CO₃',
];

export const MOLE_TEMPLATES = [
  defineTemplate({
    id: 'moles-from-mass',
    specRef: '4.3.2.1',
    noteId: 'moles-and-mass',
    tier: 'higher',
    difficulty: 1,
    createDraft(random) {
      const substance = getSubstance(random.pickItem(SUBSTANCES));
      const { name, formula, relativeMass } = substance;
      const grams = pickMeasurement(random, [10, 60], 1);
      const moles = deriveMolesFromMass(substance, grams);
      return {
        context: [`A sample of ${name}, ${formula}, has a mass of ${grams.text} g.`],
        task: `Calculate the amount of ${formula} in moles.`,
        constants: describeAtomicMasses(substance),
        correct: moles.value,
        unit: 'mol',
        steps: moles.steps,
        errors: [
          createAtomicMassError(substance, mass => calculateMolesFromMass(grams.value, mass)),
          [1 / moles.value, 'You divided the wrong way round. Moles = mass ÷ Mᵣ.'],
          [grams.value * relativeMass, 'You multiplied by the Mᵣ. Moles = mass ÷ Mᵣ.'],
        ],
        coachSetup: {
          coach: 'moles',
          unknown: 'moles',
          route: 'molesFromMass',
          inputs: listCoachInputs({ mass: `${grams.text} g`, relativeFormulaMass: formula }),
        },
      };
    },
  }),
  defineTemplate({
    id: 'mass-from-moles',
    specRef: '4.3.2.1',
    noteId: 'moles-and-mass',
    tier: 'higher',
    difficulty: 1,
    createDraft(random) {
      const substance = getSubstance(random.pickItem(SUBSTANCES));
      const { name, formula, relativeMass } = substance;
      const moles = pickMeasurement(random, [0.12, 0.95], 3, 0.005);
      const grams = deriveMassFromMoles(substance, moles.value);
      return {
        context: [`A reaction needs ${moles.text} mol of ${name}, ${formula}.`],
        task: `Calculate the mass of ${name} needed.`,
        constants: describeAtomicMasses(substance),
        correct: grams.value,
        unit: 'g',
        steps: grams.steps,
        errors: [
          createAtomicMassError(substance, mass => calculateMassFromMoles(moles.value, mass)),
          [relativeMass / moles.value, 'You divided the Mᵣ by the moles. Mass = moles × Mᵣ.'],
          [moles.value / relativeMass, 'You divided by the Mᵣ. Mass = moles × Mᵣ.'],
          [relativeMass, 'That is the mass of one mole. Multiply it by the number of moles.'],
        ],
        coachSetup: {
          coach: 'moles',
          unknown: 'mass',
          route: 'massFromMoles',
          inputs: listCoachInputs({ moles: `${moles.text} mol`, relativeFormulaMass: formula }),
        },
      };
    },
  }),
  defineTemplate({
    id: 'formula-mass-from-moles',
    specRef: '4.3.2.1',
    noteId: 'moles-and-mass',
    tier: 'higher',
    difficulty: 2,
    createDraft(random) {
      const { name, formula, relativeMass } = getSubstance(random.pickItem(SUBSTANCES));
      const moles = pickMeasurement(random, [0.12, 0.48], 2, 0.02);
      const grams = calculateMassFromMoles(moles.value, relativeMass);
      const gramsText = formatWorking(grams);
      return {
        context: [`A ${moles.text} mol sample of a pure substance has a mass of ${gramsText} g.`],
        task: 'Calculate the relative formula mass of the substance.',
        correct: calculateRelativeMassFromMoles(grams, moles.value),
        tolerancePct: 0,
        steps: [
          'Moles = mass ÷ Mᵣ, so Mᵣ = mass ÷ moles.',
          `Mᵣ = ${gramsText} ÷ ${moles.text} = ${relativeMass}, so it could be ${name}, ${formula}.`,
        ],
        errors: [
          [grams * moles.value, 'You multiplied. Mᵣ is the mass of one mole: mass ÷ moles.'],
        ],
        coachSetup: {
          coach: 'moles',
          unknown: 'relativeFormulaMass',
          route: 'relativeFormulaMassFromMoles',
          inputs: listCoachInputs({ mass: `${gramsText} g`, moles: `${moles.text} mol` }),
        },
      };
    },
  }),
  defineTemplate({
    id: 'molecule-count',
    specRef: '4.3.2.1',
    noteId: 'the-mole',
    tier: 'higher',
    difficulty: 2,
    createDraft(random) {
      const substance = getSubstance(random.pickItem(MOLECULES));
      const grams = pickMeasurement(random, [1.2, 9.8], 2, 0.05);
      const moles = deriveMolesFromMass(substance, grams);
      const moleculeCount = moles.value * AVOGADRO_CONSTANT;
      return {
        context: [
          `A sealed container holds ${grams.text} g of ${substance.name}, ${substance.formula}. The Avogadro constant is 6.02 × 10²³ per mole.`,
        ],
        task: 'Calculate the number of molecules in the container.',
        constants: describeAtomicMasses(substance),
        correct: moleculeCount,
        significantFigures: 3,
        steps: [
          ...moles.steps,
          `Molecules = ${formatWorking(moles.value)} × 6.02 × 10²³ = ${formatWorking(moleculeCount)}`,
        ],
        errors: [
          createAtomicMassError(substance, mass => (grams.value / mass) * AVOGADRO_CONSTANT),
          [
            grams.value * AVOGADRO_CONSTANT,
            'Change the mass to moles first, by dividing by the Mᵣ.',
          ],
          [AVOGADRO_CONSTANT / moles.value, 'Moles = mass ÷ Mᵣ. Multiply that by the constant.'],
          [moles.value, 'That is the number of moles. Multiply it by the Avogadro constant.'],
        ],
      };
    },
  }),
];
