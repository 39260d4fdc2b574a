import type { ElementSymbol } from '../../types/elements';
import { getElement } from '../chemistry/elements';
import { sumValues } from '../figures/geometry';
import { defineTemplate } from './defineTemplate';
import { formatWorking, pickMultiple } from './measurements';
import type { SubstanceFormula } from './substanceNames';
import {
  describeAtomicMasses,
  getRelativeMass,
  getSubstance,
  sumAtomicMassesOnce,
  type Substance,
} from './substances';

const COMPOUNDS: SubstanceFormula[] = [
  'Al₂O₃',
  'Al(OH)₃',
  'Al₂(SO₄)₃',
  'C₂H₅OH',
  'C₆H₁₂O₆',
  'CaCl₂',
  'Ca(NO₃)₂',
  'Ca(OH)₂',
  'Ca₃(PO₄)₂',
  'CuSO₄',
  'Fe₂O₃',
  'K₂SO₄',
  'Mg(NO₃)₂',
  'Mg(OH)₂',
  'Na₂CO₃',
  'NaHCO₃',
  'NH₄NO₃',
  '(NH₄)₂SO₄',
];

const FERTILISERS: [SubstanceFormula, ElementSymbol][] = [
  ['NH₄NO₃', 'N'],
  ['(NH₄)₂SO₄', 'N'],
  ['CO(NH₂)₂', 'N'],
  ['Ca(NO₃)₂', 'N'],
  ['K₂SO₄', 'K'],
  ['(NH₄)₃PO₄', 'N'],
];

type ElementShare = { name: string; atomCount: number; mass: number; steps: string[] };

/** The part of a compound's Mᵣ that comes from one element, with the working for both. */
function calculateElementShare(compound: Substance, symbol: ElementSymbol): ElementShare {
  const { name } = getElement(symbol);
  const atomCount = compound.atomCounts[symbol] ?? 0;
  const atomicMass = getRelativeMass(symbol);
  const mass = atomCount * atomicMass;
  const step = `The ${name} in the formula = ${atomCount} × ${atomicMass} = ${mass}`;
  return { name, atomCount, mass, steps: [compound.relativeMassStep, step] };
}

export const FORMULA_MASS_TEMPLATES = [
  defineTemplate({
    id: 'relative-formula-mass',
    specRef: '4.3.1.2',
    noteId: 'relative-formula-mass',
    difficulty: 1,
    createDraft(random) {
      const compound = getSubstance(random.pickItem(COMPOUNDS));
      const { name, formula, symbols, atomCounts } = compound;
      const countAtomsOf = (symbol: ElementSymbol): number => atomCounts[symbol] ?? 0;
      return {
        context: [`The formula of ${name} is ${formula}.`],
        task: 'Calculate its relative formula mass, Mᵣ.',
        constants: describeAtomicMasses(compound),
        correct: compound.relativeMass,
        tolerancePct: 0,
        steps: [
          `Count the atoms: ${symbols.map(symbol => `${countAtomsOf(symbol)} ${symbol}`).join(', ')}`,
          compound.relativeMassStep,
        ],
        errors: [
          [
            sumAtomicMassesOnce(compound),
            'You counted each element once. Multiply each Aᵣ by its number of atoms.',
          ],
          formula.includes('(') && [
            getRelativeMass(formula.replace(/\)[₂₃]/, ')')),
            'The number after the bracket multiplies everything inside it.',
          ],
          formula.includes('(') && [
            getRelativeMass(formula.replace(/\((.*)([A-Z][₂-₄]?)\)/, '$1($2)')),
            'The number after the bracket multiplies every element inside it, not just the last.',
          ],
          [sumValues(symbols.map(countAtomsOf)), 'That is the number of atoms. Add up their Aᵣ.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'percentage-by-mass',
    specRef: '4.3.1.2',
    noteId: 'percentage-by-mass',
    difficulty: 2,
    createDraft(random) {
      const compound = getSubstance(random.pickItem(COMPOUNDS));
      const element = calculateElementShare(compound, random.pickItem(compound.symbols));
      const pct = (element.mass / compound.relativeMass) * 100;
      return {
        context: [`The formula of ${compound.name} is ${compound.formula}.`],
        task: `Calculate the percentage by mass of ${element.name} in this compound.`,
        constants: describeAtomicMasses(compound),
        correct: pct,
        unit: '%',
        steps: [
          ...element.steps,
          `Percentage = ${element.mass} ÷ ${compound.relativeMass} × 100 = ${formatWorking(pct)}%`,
        ],
        errors: [
          element.atomCount > 1 && [
            pct / element.atomCount,
            `You counted one ${element.name} atom. The formula has ${element.atomCount}.`,
          ],
          [
            (element.atomCount / sumValues(Object.values(compound.atomCounts))) * 100,
            'That is the percentage of the atoms. Use their masses instead.',
          ],
          [pct / 100, 'That is the fraction. Multiply it by 100 for a percentage.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'mass-of-element',
    specRef: '4.3.1.2',
    noteId: 'percentage-by-mass',
    difficulty: 3,
    createDraft(random) {
      const [formula, symbol] = random.pickItem(FERTILISERS);
      const compound = getSubstance(formula);
      const element = calculateElementShare(compound, symbol);
      const compoundKg = pickMultiple(random, [15, 95], 5);
      const elementKg = (element.mass / compound.relativeMass) * compoundKg;
      return {
        context: [`A farmer spreads ${compoundKg} kg of ${compound.name}, ${formula}, on a field.`],
        task: `Calculate the mass of ${element.name} in this fertiliser.`,
        constants: describeAtomicMasses(compound),
        correct: elementKg,
        unit: 'kg',
        steps: [
          ...element.steps,
          `Mass of ${element.name} = ${element.mass} ÷ ${compound.relativeMass} × ${compoundKg} = ${formatWorking(elementKg)} kg`,
        ],
        errors: [
          [
            elementKg / element.atomCount,
            `You counted one ${element.name} atom. The formula has ${element.atomCount}.`,
          ],
          [
            (elementKg / compoundKg) * 100,
            `That is the percentage by mass. Now find that percentage of ${compoundKg} kg.`,
          ],
        ],
      };
    },
  }),
];
