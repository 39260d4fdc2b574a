import type { QuestionDraft } from './completeDraft';
import { defineTemplate } from './defineTemplate';
import { formatWorking, pickMultiple } from './measurements';

const FACE_COUNT = 6;
const NANOPARTICLE_MATERIALS = ['silver', 'gold', 'platinum', 'palladium', 'magnesium oxide'];
const REACTING_SOLIDS = ['marble', 'limestone', 'zinc', 'magnesium'];

function createRatioDraft(context: string, side: number, unit: 'nm' | 'cm'): QuestionDraft {
  const area = FACE_COUNT * side ** 2;
  const volume = side ** 3;
  const [areaText, volumeText] = [area, volume].map(formatWorking);
  return {
    context: [context],
    task: `Calculate its surface area to volume ratio, as the area in ${unit}² for each 1 ${unit}³.`,
    correct: area / volume,
    steps: [
      `Surface area of six faces = 6 × ${side} × ${side} = ${areaText} ${unit}²`,
      `Volume = ${side} × ${side} × ${side} = ${volumeText} ${unit}³`,
      `Ratio = ${areaText} ÷ ${volumeText} = ${formatWorking(area / volume)}`,
    ],
    errors: [
      [1 / side, 'You used the area of one face. A cube has six.'],
      [volume / area, 'You divided the wrong way round. Divide the surface area by the volume.'],
      [area, 'That is the surface area. Now divide it by the volume.'],
    ],
  };
}

export const CUBE_TEMPLATES = [
  defineTemplate({
    id: 'nanoparticle-area-ratio',
    specRef: '4.2.4.1',
    noteId: 'nanoparticle-surface-area',
    course: 'separate',
    difficulty: 2,
    createDraft(random) {
      const material = random.pickItem(NANOPARTICLE_MATERIALS);
      const sideNm = pickMultiple(random, [10, 80], 5);
      const context = `A nanoparticle of ${material} is a cube with sides of ${sideNm} nm.`;
      return createRatioDraft(context, sideNm, 'nm');
    },
  }),
  defineTemplate({
    id: 'cube-area-ratio',
    specRef: '4.6.1.3',
    noteId: 'surface-area-and-rate',
    difficulty: 2,
    createDraft(random) {
      const solid = random.pickItem(REACTING_SOLIDS);
      const sideCm = random.pickItem([0.2, 0.4, 0.5, 0.8, 1.2, 1.5, 2, 2.5, 3, 4]);
      const context = `A cube of ${solid} with sides of ${sideCm} cm is added to dilute acid.`;
      return createRatioDraft(context, sideCm, 'cm');
    },
  }),
];
