import { formatFormula } from '../chemistry/formatFormula';
import { parseEquation } from '../chemistry/parseEquation';
import { sumValues } from '../figures/geometry';
import type { SeededRandom } from '../random/seededRandom';
import { defineTemplate } from './defineTemplate';
import {
  createMeasurement,
  formatWorking,
  pickMeasurement,
  type Measurement,
} from './measurements';
import { EXTRACTIONS, LABORATORY_REACTIONS, pickReaction, type Reaction } from './reactions';
import { deriveReactingMass, describeRatio } from './sharedWorking';
import { describeAtomicMasses, getRelativeMass, requireValue } from './substances';

const SALTS = ['copper sulfate', 'zinc sulfate', 'magnesium sulfate', 'copper chloride'];
const FACTORY_PRODUCTS = ['aspirin', 'paracetamol', 'ethyl ethanoate', 'soap'];

const OTHER_PROCESSES: Reaction[] = [
  ['C₆H₁₂O₆ → 2C₂H₅OH + 2CO₂', 'C₂H₅OH', 'C₆H₁₂O₆'],
  ['CH₄ + 2H₂O → CO₂ + 4H₂', 'H₂', 'CH₄'],
  ['CaCO₃ → CaO + CO₂', 'CaO', 'CaCO₃'],
  ['2NH₃ + CO₂ → CO(NH₂)₂ + H₂O', 'CO(NH₂)₂', 'NH₃'],
  ['2KOH + H₂SO₄ → K₂SO₄ + 2H₂O', 'K₂SO₄', 'KOH'],
];

function pickActualMass(random: SeededRandom, theoreticalGrams: number): Measurement {
  return createMeasurement((theoreticalGrams * random.pickInteger(58, 92)) / 100, 2);
}

function formatMultiple(coefficient: number, relativeMass: number): string {
  return coefficient === 1 ? String(relativeMass) : `(${coefficient} × ${relativeMass})`;
}

export const YIELD_TEMPLATES = [
  defineTemplate({
    id: 'percentage-yield',
    specRef: '4.3.3.1',
    noteId: 'percentage-yield',
    course: 'separate',
    difficulty: 1,
    createDraft(random) {
      const salt = random.pickItem(SALTS);
      const theoretical = pickMeasurement(random, [3, 9.8], 2, 0.05);
      const actual = pickActualMass(random, theoretical.value);
      const pct = (actual.value / theoretical.value) * 100;
      return {
        context: [
          `A student makes ${actual.text} g of dry ${salt} crystals. The maximum theoretical mass is ${theoretical.text} g.`,
        ],
        task: 'Calculate the percentage yield.',
        correct: pct,
        unit: '%',
        steps: [
          'Percentage yield = actual mass ÷ theoretical mass × 100',
          `${actual.text} ÷ ${theoretical.text} × 100 = ${formatWorking(pct)}%`,
        ],
        errors: [
          [
            (theoretical.value / actual.value) * 100,
            'A yield cannot be over 100%. Divide the actual mass by the theoretical mass.',
          ],
          [100 - pct, 'That is the percentage lost. The yield is the percentage obtained.'],
          [pct / 100, 'That is the fraction. Multiply it by 100 for a percentage.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'mass-from-yield',
    specRef: '4.3.3.1',
    noteId: 'percentage-yield',
    course: 'separate',
    difficulty: 2,
    createDraft(random) {
      const product = random.pickItem(FACTORY_PRODUCTS);
      const theoreticalKg = random.pickInteger(12, 95) * 10;
      const pct = random.pickInteger(62, 93);
      const actualKg = (pct / 100) * theoreticalKg;
      return {
        context: [
          `The maximum theoretical mass of a batch of ${product} is ${theoreticalKg} kg. The percentage yield is ${pct}%.`,
        ],
        task: `Calculate the mass of ${product} actually made.`,
        correct: actualKg,
        unit: 'kg',
        steps: [
          'Actual mass = percentage yield ÷ 100 × theoretical mass',
          `${pct} ÷ 100 × ${theoreticalKg} = ${formatWorking(actualKg)} kg`,
        ],
        errors: [
          [
            (theoreticalKg / pct) * 100,
            'The actual mass cannot be more than the maximum. Multiply by the yield.',
          ],
          [theoreticalKg - actualKg, 'That is the shortfall. The yield is the part that is made.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'yield-from-reactant-mass',
    specRef: '4.3.3.1',
    noteId: 'calculating-theoretical-yield',
    tier: 'higher',
    course: 'separate',
    difficulty: 3,
    createDraft(random) {
      const { equationText, known, target } = pickReaction(random, LABORATORY_REACTIONS);
      const grams = pickMeasurement(random, [3, 9.6], 2, 0.05);
      const theoretical = deriveReactingMass(grams, known, target);
      const actual = pickActualMass(random, theoretical.value);
      const pct = (actual.value / theoretical.value) * 100;
      return {
        context: [
          `A chemist starts with ${grams.text} g of ${known.name} and collects ${actual.text} g of ${target.name}. Any other reactant is in excess.`,
          equationText,
        ],
        task: `Calculate the percentage yield of ${target.name}.`,
        constants: describeAtomicMasses(known, target),
        correct: pct,
        unit: '%',
        steps: [
          ...theoretical.steps,
          `Percentage yield = ${actual.text} ÷ ${formatWorking(theoretical.value)} × 100 = ${formatWorking(pct)}%`,
        ],
        errors: [
          [
            (actual.value / grams.value) * 100,
            'You divided by the reactant’s mass. Find the theoretical mass of product first.',
          ],
          known.coefficient !== target.coefficient && [
            (pct * target.coefficient) / known.coefficient,
            `You used a 1 : 1 ratio. In the equation, ${describeRatio(known, target)}.`,
          ],
          [
            (theoretical.value / actual.value) * 100,
            'A yield cannot be over 100%. Divide the actual mass by the theoretical mass.',
          ],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'atom-economy',
    specRef: '4.3.3.2',
    noteId: 'atom-economy',
    course: 'separate',
    difficulty: 2,
    createDraft(random) {
      const { equationText, known: product } = pickReaction(random, [
        ...EXTRACTIONS,
        ...OTHER_PROCESSES,
      ]);
      const equation = requireValue(parseEquation(equationText), equationText);
      const reactants = equation.reactants.map(formatFormula).map((formula, index) => ({
        formula,
        coefficient: equation.coefficients[index] ?? 1,
        relativeMass: getRelativeMass(formula),
      }));
      const total = sumValues(
        reactants.map(({ coefficient, relativeMass }) => coefficient * relativeMass),
      );
      const terms = reactants.map(({ coefficient, relativeMass }) =>
        formatMultiple(coefficient, relativeMass),
      );
      const pct = ((product.coefficient * product.relativeMass) / total) * 100;
      const masses = [...reactants, product].map(
        ({ formula, relativeMass }) => `${formula} = ${relativeMass}`,
      );
      return {
        context: [`This reaction is used to make ${product.name}.`, equationText],
        task: `Calculate the percentage atom economy for making ${product.name}.`,
        constants: `Relative masses: ${masses.join(', ')}`,
        correct: pct,
        unit: '%',
        steps: [
          `Total for the reactants = ${[...new Set([terms.join(' + '), String(total)])].join(' = ')}`,
          `Atom economy = ${formatMultiple(product.coefficient, product.relativeMass)} ÷ ${total} × 100 = ${formatWorking(pct)}%`,
        ],
        errors: [
          product.coefficient > 1 && [
            pct / product.coefficient,
            `Include the ${product.coefficient} in front of ${product.formula}.`,
          ],
          reactants.some(({ coefficient }) => coefficient !== product.coefficient) && [
            (product.relativeMass / sumValues(reactants.map(({ relativeMass }) => relativeMass))) *
              100,
            'Multiply each relative mass by its number in the equation.',
          ],
          [100 - pct, 'That is the percentage that becomes waste. Use the desired product.'],
        ],
      };
    },
  }),
];
