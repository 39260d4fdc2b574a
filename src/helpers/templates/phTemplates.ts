import { defineTemplate } from './defineTemplate';

const ACIDIC_SAMPLES: [name: string, pH: number][] = [
  ['stomach acid', 1],
  ['lemon juice', 2],
  ['vinegar', 3],
  ['orange juice', 4],
  ['tomato juice', 4],
  ['black coffee', 5],
  ['rainwater', 5],
  ['river water', 6],
  ['pure water', 7],
];

export const PH_TEMPLATES = [
  defineTemplate({
    id: 'hydrogen-ion-factor',
    specRef: '4.4.2.6',
    noteId: 'ph-and-hydrogen-ion-concentration',
    tier: 'higher',
    difficulty: 2,
    createDraft(random) {
      const [lowName, lowPh] = random.pickItem(ACIDIC_SAMPLES);
      const [highName, highPh] = random.pickItem(ACIDIC_SAMPLES);
      const difference = highPh - lowPh;
      if (difference < 2 || difference > 5) {
        return undefined;
      }
      return {
        context: [
          `A sample of ${lowName} has a pH of ${lowPh}. A sample of ${highName} has a pH of ${highPh}.`,
        ],
        task: `How many times greater is the hydrogen ion concentration in the ${lowName}?`,
        correct: 10 ** difference,
        tolerancePct: 0,
        steps: [
          `Difference in pH = ${highPh} − ${lowPh} = ${difference}`,
          'Each fall of 1 in pH multiplies the hydrogen ion concentration by 10.',
          `Factor = ${Array(difference).fill(10).join(' × ')} = ${10 ** difference}`,
        ],
        errors: [
          [difference, 'That is the difference in pH. Each pH unit is a factor of 10.'],
          [difference * 10, 'Multiply by 10 for each pH unit, rather than adding 10.'],
          [highPh / lowPh, 'Do not divide the pH values. Each pH unit is a factor of 10.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'ph-after-dilution',
    specRef: '4.4.2.6',
    noteId: 'ph-and-hydrogen-ion-concentration',
    tier: 'higher',
    difficulty: 3,
    createDraft(random) {
      const acid = random.pickItem(['hydrochloric acid', 'nitric acid']);
      const startPh = random.pickInteger(1, 3);
      const rise = random.pickInteger(1, 2);
      const startCm3 = random.pickItem([1, 2, 5, 10, 20]);
      const factor = 10 ** rise;
      return {
        context: [
          `A technician dilutes ${startCm3} cm³ of ${acid} of pH ${startPh} with water to make ${startCm3 * factor} cm³ of solution. The acid is fully ionised.`,
        ],
        task: 'Determine the pH of the diluted acid.',
        correct: startPh + rise,
        tolerancePct: 0,
        steps: [
          `Dilution factor = ${startCm3 * factor} ÷ ${startCm3} = ${factor}`,
          `The pH rises by 1 each time the hydrogen ion concentration is divided by 10, so it rises by ${rise}.`,
          `New pH = ${startPh} + ${rise} = ${startPh + rise}`,
        ],
        errors: [
          [startPh - rise, 'Diluting lowers the hydrogen ion concentration, so the pH goes up.'],
          [startPh, 'The hydrogen ions are spread through more solution, so the pH changes.'],
          [startPh * factor, 'Do not multiply the pH. Add 1 for each tenfold dilution.'],
        ],
      };
    },
  }),
];
