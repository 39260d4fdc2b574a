import {
  calculateAmountInSolution,
  calculateConcentration,
  calculateSolutionVolume,
} from '../calculations/solutions';
import { defineTemplate } from './defineTemplate';
import { listCoachInputs } from './listCoachInputs';
import {
  createMeasurement,
  formatWorking,
  pickMeasurement,
  type Measurement,
} from './measurements';
import { getSpeciesInputs, pickReaction, type Reaction, type ReactionSpecies } from './reactions';
import { CM3_PER_DM3, deriveTargetMoles, listRatioErrors, type WorkedValue } from './sharedWorking';

const PIPETTE_VOLUMES_CM3 = [20, 25];
const MIN_TITRE_CM3 = 12;
const MAX_TITRE_CM3 = 45;

const NEUTRALISATIONS: Reaction[] = [
  ['HCl + NaOH → NaCl + H₂O', 'HCl', 'NaOH'],
  ['HNO₃ + KOH → KNO₃ + H₂O', 'KOH', 'HNO₃'],
  ['H₂SO₄ + 2NaOH → Na₂SO₄ + 2H₂O', 'H₂SO₄', 'NaOH'],
  ['H₂SO₄ + 2NaOH → Na₂SO₄ + 2H₂O', 'NaOH', 'H₂SO₄'],
  ['H₂SO₄ + 2KOH → K₂SO₄ + 2H₂O', 'H₂SO₄', 'KOH'],
  ['H₂SO₄ + 2KOH → K₂SO₄ + 2H₂O', 'KOH', 'H₂SO₄'],
];

function deriveNeutralisedMoles(
  { known, target }: ReactionSpecies,
  concentration: Measurement,
  volumeCm3: Measurement,
): WorkedValue {
  const knownMoles = calculateAmountInSolution(concentration.value, volumeCm3.value / CM3_PER_DM3);
  const { value, steps } = deriveTargetMoles(knownMoles, known, target);
  const step = `Moles of ${known.formula} = ${concentration.text} × (${volumeCm3.text} ÷ 1000) = ${formatWorking(knownMoles)} mol`;
  return { value, steps: [step, ...steps] };
}

export const TITRATION_TEMPLATES = [
  defineTemplate({
    id: 'titration-concentration',
    specRef: '4.4.2.5',
    noteId: 'titration-calculations',
    practicalId: 'rp2',
    tier: 'higher',
    course: 'separate',
    difficulty: 3,
    createDraft(random) {
      const reaction = pickReaction(random, NEUTRALISATIONS);
      const { equationText, known, target } = reaction;
      const knownConcentration = pickMeasurement(random, [0.1, 0.25], 3, 0.01);
      const flask = createMeasurement(random.pickItem(PIPETTE_VOLUMES_CM3), 1);
      const titre = pickMeasurement(random, [14, 34], 2, 0.05);
      const moles = deriveNeutralisedMoles(reaction, knownConcentration, titre);
      const concentration = calculateConcentration(moles.value, flask.value / CM3_PER_DM3);
      return {
        context: [
          `In a titration, ${flask.text} cm³ of ${target.name} solution is neutralised by ${titre.text} cm³ of ${knownConcentration.text} mol/dm³ ${known.name}.`,
          equationText,
        ],
        task: `Calculate the concentration of the ${target.name} in mol/dm³.`,
        correct: concentration,
        unit: 'mol/dm³',
        significantFigures: 3,
        steps: [
          ...moles.steps,
          `Concentration = ${formatWorking(moles.value)} ÷ (${flask.text} ÷ 1000) = ${formatWorking(concentration)} mol/dm³`,
        ],
        errors: [
          ...listRatioErrors(concentration, known, target),
          [
            concentration * (flask.value / titre.value) ** 2,
            `You swapped the volumes. The ${knownConcentration.text} mol/dm³ goes with the ${titre.text} cm³.`,
          ],
          [
            concentration / CM3_PER_DM3,
            `Change the ${flask.text} cm³ to dm³ before you divide by it.`,
          ],
          [moles.value, 'That is the number of moles. Divide it by the volume in dm³.'],
          [
            knownConcentration.value,
            `That is the concentration of the ${known.name}. Use it to find the moles first.`,
          ],
        ],
        coachSetup: {
          coach: 'concentration',
          unknown: 'concentration',
          route: 'titration',
          equationText,
          inputs: listCoachInputs({
            ...getSpeciesInputs(reaction),
            buretteSpecies: known.formula,
            concentration: `${knownConcentration.text} mol/dm³`,
            volume: `${flask.text} cm³`,
            titre: `${titre.text} cm³`,
          }),
        },
      };
    },
  }),
  defineTemplate({
    id: 'neutralising-volume',
    specRef: '4.3.4',
    noteId: 'reacting-solutions',
    tier: 'higher',
    course: 'separate',
    difficulty: 3,
    createDraft(random) {
      const reaction = pickReaction(random, NEUTRALISATIONS);
      const { equationText, known, target } = reaction;
      const knownConcentration = pickMeasurement(random, [0.1, 0.4], 3, 0.01);
      const targetConcentration = pickMeasurement(random, [0.1, 0.5], 3, 0.05);
      const flask = createMeasurement(random.pickItem(PIPETTE_VOLUMES_CM3), 1);
      const moles = deriveNeutralisedMoles(reaction, knownConcentration, flask);
      const volumeDm3 = calculateSolutionVolume(moles.value, targetConcentration.value);
      const titreCm3 = volumeDm3 * CM3_PER_DM3;
      if (titreCm3 < MIN_TITRE_CM3 || titreCm3 > MAX_TITRE_CM3) {
        return undefined;
      }
      return {
        context: [
          `A flask holds ${flask.text} cm³ of ${knownConcentration.text} mol/dm³ ${known.name}.`,
          equationText,
        ],
        task: `Calculate the volume, in cm³, of ${targetConcentration.text} mol/dm³ ${target.name} that exactly neutralises it.`,
        correct: titreCm3,
        unit: 'cm³',
        steps: [
          ...moles.steps,
          `Volume = ${formatWorking(moles.value)} ÷ ${targetConcentration.text} = ${formatWorking(volumeDm3)} dm³`,
          `In cm³: ${formatWorking(volumeDm3)} × 1000 = ${formatWorking(titreCm3)} cm³`,
        ],
        errors: [
          ...listRatioErrors(titreCm3, known, target),
          [
            titreCm3 * (targetConcentration.value / knownConcentration.value) ** 2,
            `You swapped the concentrations. The ${flask.text} cm³ goes with ${knownConcentration.text} mol/dm³.`,
          ],
          [
            titreCm3 * targetConcentration.value ** 2,
            'You multiplied by the concentration. Volume = moles ÷ concentration.',
          ],
          [flask.value, 'That is the volume in the flask. Match the moles, not the volumes.'],
        ],
      };
    },
  }),
];
