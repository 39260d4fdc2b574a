import { createTable } from './createTable';
import { defineTemplate } from './defineTemplate';
import { formatWorking, pickMeasurement, pickMultiple, type Range } from './measurements';

const MG_PER_GRAM = 1000;
const PURE_GOLD_CARATS = 24;

const TABLETS: { ingredient: string; dosesMg: number[]; rangeGrams: Range }[] = [
  { ingredient: 'aspirin', dosesMg: [75], rangeGrams: [0.12, 0.25] },
  { ingredient: 'ibuprofen', dosesMg: [200], rangeGrams: [0.32, 0.48] },
  { ingredient: 'paracetamol', dosesMg: [500], rangeGrams: [0.56, 0.68] },
  { ingredient: 'vitamin C', dosesMg: [60, 80, 250], rangeGrams: [0.6, 1.4] },
];

export const MIXTURE_TEMPLATES = [
  defineTemplate({
    id: 'formulation-percentage',
    specRef: '4.8.1.2',
    noteId: 'formulations',
    difficulty: 2,
    createDraft(random) {
      const { ingredient, dosesMg, rangeGrams } = random.pickItem(TABLETS);
      const doseMg = random.pickItem(dosesMg);
      const tablet = pickMeasurement(random, rangeGrams, 2);
      const tabletMg = Math.round(tablet.value * MG_PER_GRAM);
      const pct = (doseMg / tabletMg) * 100;
      return {
        context: [
          `A tablet has a mass of ${tablet.text} g. It contains ${doseMg} mg of ${ingredient}.`,
        ],
        task: `Calculate the percentage by mass of ${ingredient} in this formulation.`,
        correct: pct,
        unit: '%',
        steps: [
          `Mass of tablet = ${tablet.text} × 1000 = ${tabletMg} mg`,
          `Percentage = ${doseMg} ÷ ${tabletMg} × 100 = ${formatWorking(pct)}%`,
        ],
        errors: [
          [pct * MG_PER_GRAM, 'Put both masses in the same unit first: 1 g is 1000 mg.'],
          [100 - pct, 'That is the percentage of the other ingredients.'],
          [(tabletMg / doseMg) * 100, 'Divide the ingredient’s mass by the whole tablet’s mass.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'oxygen-in-air',
    specRef: '4.9.1.1',
    noteId: 'measuring-oxygen-in-air',
    difficulty: 2,
    assessmentObjective: 3,
    createDraft(random) {
      const startCm3 = random.pickInteger(55, 96);
      const oxygenCm3 = Math.round(startCm3 * pickMultiple(random, [0.19, 0.21], 0.005));
      const endCm3 = startCm3 - oxygenCm3;
      const pct = (oxygenCm3 / startCm3) * 100;
      return {
        context: [
          'A student passes dry air over excess hot copper until the volume stops changing, then lets the gas cool.',
        ],
        task: 'Use the results to calculate the percentage of oxygen in the air.',
        figure: createTable(
          'The volume of gas before and after the reaction.',
          ['Reading', 'Volume of gas (cm³)'],
          [
            ['Start', String(startCm3)],
            ['End', String(endCm3)],
          ],
        ),
        correct: pct,
        unit: '%',
        decimalPlaces: 1,
        tolerancePct: 0,
        steps: [
          `The copper removes only the oxygen: ${startCm3} − ${endCm3} = ${oxygenCm3} cm³`,
          `Percentage = ${oxygenCm3} ÷ ${startCm3} × 100 = ${formatWorking(pct)}%`,
        ],
        errors: [
          [100 - pct, 'That is the gas left over. The oxygen is the part that was used up.'],
          [(oxygenCm3 / endCm3) * 100, 'Divide by the starting volume of air, not the end volume.'],
          [oxygenCm3, 'That is the volume of oxygen. Find it as a percentage of the air.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'gold-from-carats',
    specRef: '4.10.3.2',
    noteId: 'gold-alloys-and-carats',
    course: 'separate',
    difficulty: 2,
    createDraft(random) {
      const item = random.pickItem(['ring', 'chain', 'pendant', 'bracelet']);
      const carats = random.pickItem([9, 14, 18, 22]);
      const alloy = pickMeasurement(random, [4.8, 14.4], 1, 0.4);
      const goldPct = (carats / PURE_GOLD_CARATS) * 100;
      const goldGrams = (goldPct / 100) * alloy.value;
      return {
        context: [
          `A ${item} made of ${carats} carat gold has a mass of ${alloy.text} g. Pure gold is 24 carat.`,
        ],
        task: `Calculate the mass of pure gold in the ${item}.`,
        correct: goldGrams,
        unit: 'g',
        steps: [
          `Percentage of gold = ${carats} ÷ 24 × 100 = ${formatWorking(goldPct)}%`,
          `Mass of gold = ${formatWorking(goldPct)} ÷ 100 × ${alloy.text} = ${formatWorking(goldGrams)} g`,
        ],
        errors: [
          [(carats / 100) * alloy.value, 'Carats are parts out of 24, not out of 100.'],
          [alloy.value - goldGrams, 'That is the mass of the other metals in the alloy.'],
          [goldPct, `That is the percentage of gold. Now find that percentage of ${alloy.text} g.`],
        ],
      };
    },
  }),
];
