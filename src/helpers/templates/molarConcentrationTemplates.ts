import { calculateMassFromMoles } from '../calculations/moles';
import { calculateAmountInSolution, calculateConcentration } from '../calculations/solutions';
import { defineTemplate } from './defineTemplate';
import { listCoachInputs } from './listCoachInputs';
import { createMeasurement, formatWorking, pickMeasurement } from './measurements';
import {
  CM3_PER_DM3,
  deriveMassFromMoles,
  deriveMolesFromMass,
  deriveVolumeDm3,
  UNCONVERTED_VOLUME_FEEDBACK,
} from './sharedWorking';
import { pickSolute, pickSolutionVolume } from './solutes';
import { describeAtomicMasses } from './substances';

export const MOLAR_CONCENTRATION_TEMPLATES = [
  defineTemplate({
    id: 'molar-concentration',
    specRef: '4.3.4',
    noteId: 'concentration-in-moles',
    tier: 'higher',
    course: 'separate',
    difficulty: 2,
    createDraft(random) {
      const solute = pickSolute(random);
      const volumeCm3 = pickSolutionVolume(random);
      const volume = deriveVolumeDm3(volumeCm3);
      const roughMoles = (random.pickInteger(20, 90) / 100) * volume.value;
      const grams = createMeasurement(calculateMassFromMoles(roughMoles, solute.relativeMass), 1);
      const moles = deriveMolesFromMass(solute, grams);
      const concentration = calculateConcentration(moles.value, volume.value);
      return {
        context: [
          `${volumeCm3.text} cm³ of a solution contains ${grams.text} g of ${solute.name}, ${solute.formula}.`,
        ],
        task: 'Calculate the concentration in mol/dm³.',
        constants: describeAtomicMasses(solute),
        correct: concentration,
        unit: 'mol/dm³',
        steps: [
          ...moles.steps,
          ...volume.steps,
          `Concentration = ${formatWorking(moles.value)} ÷ ${formatWorking(volume.value)} = ${formatWorking(concentration)} mol/dm³`,
        ],
        errors: [
          [concentration / CM3_PER_DM3, UNCONVERTED_VOLUME_FEEDBACK],
          [grams.value / volume.value, 'That is the concentration in g/dm³. Divide by the Mᵣ too.'],
          [moles.value, 'That is the number of moles. Divide it by the volume in dm³.'],
          [moles.value * volume.value, 'You multiplied. Concentration = moles ÷ volume.'],
        ],
        coachSetup: {
          coach: 'concentration',
          unknown: 'concentration',
          route: 'concentrationFromMass',
          inputs: listCoachInputs({
            mass: `${grams.text} g`,
            relativeFormulaMass: solute.formula,
            volume: `${volumeCm3.text} cm³`,
          }),
        },
      };
    },
  }),
  defineTemplate({
    id: 'mass-for-solution',
    specRef: '4.3.4',
    noteId: 'concentration-in-moles',
    tier: 'higher',
    course: 'separate',
    difficulty: 2,
    createDraft(random) {
      const solute = pickSolute(random);
      const volumeCm3 = pickSolutionVolume(random);
      const volume = deriveVolumeDm3(volumeCm3);
      const concentration = pickMeasurement(random, [0.1, 0.8], 3, 0.05);
      const moles = calculateAmountInSolution(concentration.value, volume.value);
      const grams = deriveMassFromMoles(solute, moles);
      return {
        context: [
          `A class needs ${volumeCm3.text} cm³ of a ${concentration.text} mol/dm³ solution of ${solute.name}, ${solute.formula}.`,
        ],
        task: `Calculate the mass of ${solute.formula} to dissolve.`,
        constants: describeAtomicMasses(solute),
        correct: grams.value,
        unit: 'g',
        steps: [
          ...volume.steps,
          `Moles = ${concentration.text} × ${formatWorking(volume.value)} = ${formatWorking(moles)} mol`,
          ...grams.steps,
        ],
        errors: [
          [grams.value * CM3_PER_DM3, UNCONVERTED_VOLUME_FEEDBACK],
          [
            grams.value / volume.value,
            `That would make 1 dm³. Only ${volumeCm3.text} cm³ is needed.`,
          ],
          [moles, 'That is the number of moles. Multiply it by the Mᵣ.'],
          [
            grams.value / volume.value ** 2,
            'You divided by the volume. Moles = concentration × volume.',
          ],
        ],
        coachSetup: {
          coach: 'concentration',
          unknown: 'mass',
          route: 'massFromSolution',
          inputs: listCoachInputs({
            concentration: `${concentration.text} mol/dm³`,
            relativeFormulaMass: solute.formula,
            volume: `${volumeCm3.text} cm³`,
          }),
        },
      };
    },
  }),
  defineTemplate({
    id: 'convert-concentration',
    specRef: '4.3.4',
    noteId: 'concentration-in-moles',
    tier: 'higher',
    course: 'separate',
    difficulty: 1,
    createDraft(random) {
      const solute = pickSolute(random);
      const { name, formula, relativeMass } = solute;
      const concentration = pickMeasurement(random, [0.105, 0.85], 3, 0.005);
      const gramsPerDm3 = calculateMassFromMoles(concentration.value, relativeMass);
      return {
        context: [
          `A bottle of ${name} solution, ${formula}, is labelled ${concentration.text} mol/dm³.`,
        ],
        task: 'Calculate this concentration in g/dm³.',
        constants: describeAtomicMasses(solute),
        correct: gramsPerDm3,
        unit: 'g/dm³',
        steps: [
          solute.relativeMassStep,
          `Each mole has a mass of ${relativeMass} g: ${concentration.text} × ${relativeMass} = ${formatWorking(gramsPerDm3)} g/dm³`,
        ],
        errors: [
          [
            concentration.value / relativeMass,
            'You divided. To go from moles to grams, multiply by the Mᵣ.',
          ],
          [
            relativeMass / concentration.value,
            'You divided the Mᵣ by the concentration. Multiply them.',
          ],
        ],
        coachSetup: {
          coach: 'concentration',
          unknown: 'massConcentration',
          route: 'massConcentrationFromConcentration',
          inputs: listCoachInputs({
            concentration: `${concentration.text} mol/dm³`,
            relativeFormulaMass: formula,
          }),
        },
      };
    },
  }),
];
