import { calculateMean } from '../calculations/titres';
import { removeResidue } from '../numbers/rounding';
import { formatCount } from '../text/formatCount';
import { createTable } from './createTable';
import { defineTemplate } from './defineTemplate';
import {
  createMeasurement,
  formatWorking,
  pickMeasurement,
  pickMultiple,
  type Measurement,
} from './measurements';

const READING_STEP_CM3 = 0.05;
/** Accepts a titre of 17 to 30 cm³ that is out by one reading step, but not by two. */
const READING_TOLERANCE_PCT = 0.3;
const CONCORDANT_OFFSETS_CM3 = [
  [0, 0.05, 0.1],
  [0, 0, 0.1],
  [0, 0.1, 0.1],
  [0, 0.05, 0.05],
];

/** The value that a learner gets by counting up the tube from the number below the meniscus. */
function readScaleUpwards({ value }: Measurement): number {
  return 2 * Math.ceil(value) - value;
}

function describeMeniscus({ value }: Measurement): string {
  const wholeCm3 = Math.floor(value);
  const divisionCount = removeResidue((value - wholeCm3) * 10);
  return divisionCount === 0
    ? `on the ${wholeCm3} mark`
    : `${formatCount(divisionCount, 'division')} of 0.1 cm³ below the ${wholeCm3} mark`;
}

function calculateMeanTitre(titres: Measurement[]): number {
  return calculateMean(titres.map(({ value }) => value));
}

export const TITRE_TEMPLATES = [
  defineTemplate({
    id: 'titre-from-burette',
    specRef: '4.4.2.5',
    noteId: 'practical-titration',
    practicalId: 'rp2',
    course: 'separate',
    difficulty: 1,
    createDraft(random) {
      const start = pickMeasurement(random, [0.5, 9], 2, 0.1);
      const titre = pickMeasurement(random, [17, 30], 2, READING_STEP_CM3);
      const end = createMeasurement(start.value + titre.value, 2);
      return {
        context: ['The diagram shows a burette of acid at the start and end of a titration.'],
        task: 'Determine the volume of acid added.',
        figure: {
          kind: 'buretteReadings',
          description: `Two burette scales in cm³. The bottom of the meniscus is ${describeMeniscus(start)} at the start, and ${describeMeniscus(end)} at the end.`,
          readings: [
            { label: 'Start', volumeCm3: start.value },
            { label: 'End', volumeCm3: end.value },
          ],
        },
        correct: titre.value,
        unit: 'cm³',
        decimalPlaces: 2,
        tolerancePct: READING_TOLERANCE_PCT,
        steps: [
          `Read down the scale to the bottom of each meniscus: ${start.text} cm³ and ${end.text} cm³.`,
          `Volume added = ${end.text} − ${start.text} = ${titre.text} cm³`,
        ],
        errors: [
          [end.value, 'That is the end reading. Subtract the start reading.'],
          [
            readScaleUpwards(end) - readScaleUpwards(start),
            'It looks like you read the scale upwards. A burette’s numbers increase downwards.',
          ],
          [end.value + start.value, 'You added the readings. Subtract the start from the end.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'mean-titre',
    specRef: '4.4.2.5',
    noteId: 'titration-and-titres',
    practicalId: 'rp2',
    course: 'separate',
    difficulty: 2,
    assessmentObjective: 3,
    createDraft(random) {
      const lowestCm3 = pickMultiple(random, [15, 30], READING_STEP_CM3);
      const createTitre = (offsetCm3: number): Measurement =>
        createMeasurement(lowestCm3 + offsetCm3, 2);
      const rough = createTitre(pickMultiple(random, [0.8, 1.3], READING_STEP_CM3));
      const outlier = createTitre(random.pickItem([-0.5, -0.4, -0.35, 0.4, 0.45, 0.55]));
      const titres = random.shuffleItems([
        outlier,
        ...random.pickItem(CONCORDANT_OFFSETS_CM3).map(createTitre),
      ]);
      const concordant = titres.filter(titre => titre !== outlier);
      const meanCm3 = calculateMeanTitre(concordant);
      return {
        context: [
          'The table shows a student’s titres. Concordant titres are within 0.10 cm³ of each other.',
        ],
        task: 'Calculate the mean of the concordant titres.',
        figure: createTable(
          'A rough titre and four further titres.',
          ['Titration', 'Titre (cm³)'],
          [['Rough', rough.text], ...titres.map(({ text }, index) => [String(index + 1), text])],
        ),
        correct: meanCm3,
        unit: 'cm³',
        decimalPlaces: 2,
        tolerancePct: 0,
        steps: [
          `Leave out the rough titre and ${outlier.text} cm³, which are not concordant.`,
          `Mean = (${concordant.map(({ text }) => text).join(' + ')}) ÷ 3 = ${formatWorking(meanCm3)} cm³`,
        ],
        errors: [
          [
            calculateMeanTitre([rough, ...titres]),
            'You used all five. Use only the concordant titres.',
          ],
          [
            calculateMeanTitre(titres),
            `${outlier.text} cm³ is not concordant, so leave it out too.`,
          ],
          [calculateMeanTitre([rough, ...concordant]), 'Leave out the rough titre too.'],
        ],
      };
    },
  }),
];
