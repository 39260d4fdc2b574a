import { calculateAmountInSolution, calculateConcentration } from '../calculations/solutions';
import type { QuestionDraft } from './completeDraft';
import { createTable } from './createTable';
import { defineTemplate } from './defineTemplate';
import { listCoachInputs } from './listCoachInputs';
import {
  createMeasurement,
  formatWorking,
  pickMeasurement,
  pickMultiple,
  type Measurement,
  type Range,
} from './measurements';
import { CM3_PER_DM3, deriveVolumeDm3, UNCONVERTED_VOLUME_FEEDBACK } from './sharedWorking';
import { pickSolute, pickSolutionVolume } from './solutes';

/** Dissolved solids, in g/dm³. */
const WATER_SOURCES: [source: string, range: Range][] = [
  ['sea water', [32, 38]],
  ['water from an estuary', [8, 25]],
  ['water from a salt marsh', [18, 30]],
];

function solveConcentration(
  grams: Measurement,
  volumeCm3: Measurement,
): Omit<QuestionDraft, 'context' | 'task'> {
  const volume = deriveVolumeDm3(volumeCm3);
  const concentration = calculateConcentration(grams.value, volume.value);
  return {
    correct: concentration,
    unit: 'g/dm³',
    steps: [
      ...volume.steps,
      `Concentration = ${grams.text} ÷ ${formatWorking(volume.value)} = ${formatWorking(concentration)} g/dm³`,
    ],
    errors: [
      [concentration / CM3_PER_DM3, UNCONVERTED_VOLUME_FEEDBACK],
      [grams.value * volume.value, 'You multiplied. Concentration = mass ÷ volume.'],
      [1 / concentration, 'You divided the wrong way round. Concentration = mass ÷ volume.'],
    ],
    coachSetup: {
      coach: 'concentration',
      unknown: 'massConcentration',
      route: 'massConcentrationFromMass',
      inputs: listCoachInputs({ mass: `${grams.text} g`, volume: `${volumeCm3.text} cm³` }),
    },
  };
}

export const MASS_CONCENTRATION_TEMPLATES = [
  defineTemplate({
    id: 'mass-concentration',
    specRef: '4.3.2.5',
    noteId: 'concentration-by-mass',
    difficulty: 1,
    createDraft(random) {
      const { name } = pickSolute(random);
      const volumeCm3 = pickSolutionVolume(random);
      const grams = createMeasurement(
        (random.pickInteger(20, 120) * volumeCm3.value) / CM3_PER_DM3,
        1,
      );
      return {
        context: [
          `A technician dissolves ${grams.text} g of ${name} in water to make ${volumeCm3.text} cm³ of solution.`,
        ],
        task: 'Calculate the concentration of the solution in g/dm³.',
        ...solveConcentration(grams, volumeCm3),
      };
    },
  }),
  defineTemplate({
    id: 'solute-mass',
    specRef: '4.3.2.5',
    noteId: 'concentration-by-mass',
    difficulty: 2,
    createDraft(random) {
      const { name } = pickSolute(random);
      const concentration = pickMultiple(random, [12, 96], 2);
      const volumeCm3 = pickMeasurement(random, [20, 350], 0, 5);
      const volume = deriveVolumeDm3(volumeCm3);
      const grams = calculateAmountInSolution(concentration, volume.value);
      return {
        context: [`A solution of ${name} has a concentration of ${concentration} g/dm³.`],
        task: `Calculate the mass of ${name} in ${volumeCm3.text} cm³ of the solution.`,
        correct: grams,
        unit: 'g',
        steps: [
          ...volume.steps,
          `Mass = concentration × volume = ${concentration} × ${formatWorking(volume.value)} = ${formatWorking(grams)} g`,
        ],
        errors: [
          [grams * CM3_PER_DM3, UNCONVERTED_VOLUME_FEEDBACK],
          [concentration / volume.value, 'You divided. Mass = concentration × volume.'],
          [concentration / volumeCm3.value, 'Change the volume to dm³, then multiply by it.'],
        ],
        coachSetup: {
          coach: 'concentration',
          unknown: 'mass',
          route: 'massFromSolution',
          inputs: listCoachInputs({
            concentration: `${concentration} g/dm³`,
            volume: `${volumeCm3.text} cm³`,
          }),
        },
      };
    },
  }),
  defineTemplate({
    id: 'dissolved-solids',
    specRef: '4.10.1.2',
    noteId: 'practical-analysing-water',
    practicalId: 'rp8',
    difficulty: 3,
    assessmentObjective: 3,
    createDraft(random) {
      const [source, range] = random.pickItem(WATER_SOURCES);
      const volumeCm3 = createMeasurement(random.pickItem([20, 25, 40, 50]), 1);
      const volumeDm3 = volumeCm3.value / CM3_PER_DM3;
      const solids = createMeasurement(pickMultiple(random, range, 0.1) * volumeDm3, 2);
      const empty = pickMeasurement(random, [38, 55], 2);
      const full = createMeasurement(empty.value + solids.value, 2);
      const solution = solveConcentration(solids, volumeCm3);
      return {
        context: [
          `A student evaporates ${volumeCm3.text} cm³ of filtered ${source} to dryness in a basin.`,
        ],
        task: 'Calculate the concentration of dissolved solids in g/dm³.',
        figure: createTable(
          'Two balance readings.',
          ['Basin', 'Mass (g)'],
          [
            ['Empty', empty.text],
            ['With dry solids', full.text],
          ],
        ),
        ...solution,
        steps: [
          `Mass of solids = ${full.text} − ${empty.text} = ${solids.text} g`,
          ...solution.steps,
        ],
        errors: [
          [full.value / volumeDm3, 'You included the basin. Subtract its mass first.'],
          [solids.value, 'That is the mass in the sample. Divide it by the volume in dm³.'],
          ...solution.errors,
        ],
      };
    },
  }),
];
