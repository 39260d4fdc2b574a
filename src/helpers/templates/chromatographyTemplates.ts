import type { SubstanceColour } from '../../types/figures';
import { defineTemplate } from './defineTemplate';
import { createMeasurement, formatWorking, pickMeasurement } from './measurements';

const DYE_LABELS = ['A', 'B', 'C'];
const DYE_COLOURS: SubstanceColour[] = ['red', 'orange', 'green', 'blue', 'purple'];
const READING_TOLERANCE_PCT = 3;

export const CHROMATOGRAPHY_TEMPLATES = [
  defineTemplate({
    id: 'rf-from-chromatogram',
    specRef: '4.8.1.3',
    noteId: 'rf-values',
    practicalId: 'rp6',
    difficulty: 2,
    createDraft(random) {
      const front = pickMeasurement(random, [6, 9], 1, 1);
      // Spots are on half-centimetre marks, which can be read on a small phone.
      const dyes = DYE_LABELS.map(label => ({
        label,
        colour: random.pickItem(DYE_COLOURS),
        distance: pickMeasurement(random, [1.5, front.value - 1], 1, 0.5),
      }));
      if (new Set(dyes.map(({ distance }) => distance.value)).size < dyes.length) {
        return undefined;
      }
      const { label, distance } = random.pickItem(dyes);
      const rf = distance.value / front.value;
      const spotTexts = dyes.map(dye => `dye ${dye.label} at ${dye.distance.text} cm`);
      return {
        context: ['The diagram shows a paper chromatogram of three food dyes.'],
        task: `Determine the Rf value of dye ${label}.`,
        figure: {
          kind: 'chromatogram',
          description: `A ruler with its zero on the start line shows ${spotTexts.join(', ')} and the solvent front at ${front.text} cm.`,
          solventFrontCm: front.value,
          hasRuler: true,
          lanes: dyes.map(dye => ({
            label: dye.label,
            spots: [{ distanceCm: dye.distance.value, colour: dye.colour }],
          })),
        },
        correct: rf,
        significantFigures: 2,
        tolerancePct: READING_TOLERANCE_PCT,
        steps: [
          `From the start line, the centre of spot ${label} moved ${distance.text} cm and the solvent moved ${front.text} cm.`,
          `Rf = ${distance.text} ÷ ${front.text} = ${formatWorking(rf)}`,
        ],
        errors: [
          [1 / rf, 'Rf cannot be more than 1. Divide the spot’s distance by the solvent’s.'],
          [1 - rf, 'You measured down from the solvent front. Measure up from the start line.'],
          [distance.value, 'That is how far the spot moved. Divide it by the solvent’s distance.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'solvent-distance-from-rf',
    specRef: '4.8.1.3',
    noteId: 'rf-values',
    difficulty: 3,
    createDraft(random) {
      const colour = random.pickItem(DYE_COLOURS);
      const rf = pickMeasurement(random, [0.25, 0.85], 2);
      const spot = createMeasurement(rf.value * random.pickInteger(60, 95), 0);
      const frontMm = spot.value / rf.value;
      return {
        context: [
          `On a chromatogram, the ${colour} dye in an ink has an Rf value of ${rf.text}. Its spot is ${spot.text} mm from the start line.`,
        ],
        task: 'Calculate the distance from the start line to the solvent front.',
        correct: frontMm,
        unit: 'mm',
        significantFigures: 2,
        steps: [
          'Rf = spot distance ÷ solvent distance, so solvent distance = spot distance ÷ Rf.',
          `Solvent distance = ${spot.text} ÷ ${rf.text} = ${formatWorking(frontMm)} mm`,
        ],
        errors: [
          [spot.value * rf.value, 'The solvent moves further than the spot, so divide by the Rf.'],
          [
            rf.value / spot.value,
            'You divided the wrong way round. Divide the distance by the Rf.',
          ],
        ],
      };
    },
  }),
];
