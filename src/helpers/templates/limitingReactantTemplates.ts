import { calculateMassFromMoles } from '../calculations/moles';
import { applyMoleRatio, findLimitingReactant } from '../calculations/moleRatios';
import { defineTemplate } from './defineTemplate';
import { listCoachInputs } from './listCoachInputs';
import { createMeasurement, formatWorking, pickMultiple, type Measurement } from './measurements';
import {
  createAtomicMassError,
  deriveMassFromMoles,
  deriveMolesFromMass,
  deriveTargetMoles,
  listRatioErrors,
} from './sharedWorking';
import type { SubstanceFormula } from './substanceNames';
import { describeAtomicMasses, getSpecies, type Species } from './substances';

type Reactant = Species & { grams: Measurement; moles: number; steps: string[] };

const MIXTURES: [
  equationText: string,
  first: SubstanceFormula,
  second: SubstanceFormula,
  product: SubstanceFormula,
][] = [
  ['2Mg + O₂ → 2MgO', 'Mg', 'O₂', 'MgO'],
  ['2Al + 3Cl₂ → 2AlCl₃', 'Al', 'Cl₂', 'AlCl₃'],
  ['Fe₂O₃ + 2Al → 2Fe + Al₂O₃', 'Fe₂O₃', 'Al', 'Fe'],
  ['2H₂ + O₂ → 2H₂O', 'H₂', 'O₂', 'H₂O'],
  ['2Na + Cl₂ → 2NaCl', 'Na', 'Cl₂', 'NaCl'],
  ['TiCl₄ + 2Mg → Ti + 2MgCl₂', 'TiCl₄', 'Mg', 'Ti'],
];

function createReactant(species: Species, reactionMoles: number): Reactant {
  const grams = createMeasurement(
    calculateMassFromMoles(reactionMoles * species.coefficient, species.relativeMass),
    2,
  );
  const { value, steps } = deriveMolesFromMass(species, grams);
  return { ...species, grams, moles: value, steps };
}

function describeExtent({ formula, moles, coefficient }: Reactant): string {
  return `${formula} gives ${formatWorking(moles)} ÷ ${coefficient} = ${formatWorking(moles / coefficient)}`;
}

export const LIMITING_REACTANT_TEMPLATES = [
  defineTemplate({
    id: 'limiting-reactant',
    specRef: '4.3.2.4',
    noteId: 'limiting-reactants',
    tier: 'higher',
    difficulty: 3,
    createDraft(random) {
      const [equationText, firstFormula, secondFormula, productFormula] = random.pickItem(MIXTURES);
      const pickReactant = (formula: SubstanceFormula): Reactant =>
        createReactant(getSpecies(equationText, formula), pickMultiple(random, [0.05, 0.16], 0.01));
      const [first, second] = [pickReactant(firstFormula), pickReactant(secondFormula)];
      const limiting = findLimitingReactant(first, second);
      if (!limiting) {
        return undefined;
      }
      const excess = limiting === first ? second : first;
      const product = getSpecies(equationText, productFormula);
      const productMoles = deriveTargetMoles(limiting.moles, limiting, product);
      const mass = deriveMassFromMoles(product, productMoles.value);
      const molesFromExcess = applyMoleRatio(excess.moles, excess.coefficient, product.coefficient);
      return {
        context: [
          `${first.grams.text} g of ${first.name} is heated with ${second.grams.text} g of ${second.name}.`,
          equationText,
        ],
        task: `Find the limiting reactant, and calculate the maximum mass of ${product.name} made.`,
        constants: describeAtomicMasses(first, second),
        correct: mass.value,
        unit: 'g',
        steps: [
          first.steps.join('. '),
          second.steps.join('. '),
          `Divide by the numbers in the equation: ${describeExtent(first)} and ${describeExtent(second)}. The smaller answer shows that ${limiting.formula} is limiting.`,
          ...productMoles.steps,
          ...mass.steps,
        ],
        errors: [
          [
            calculateMassFromMoles(molesFromExcess, product.relativeMass),
            `The ${excess.name} is in excess. Compare moles ÷ the number in the equation to find which runs out.`,
          ],
          ...listRatioErrors(mass.value, limiting, product),
          [
            first.grams.value + second.grams.value,
            `You added the masses, but some ${excess.name} is left over.`,
          ],
          createAtomicMassError(
            limiting,
            atomicMass => (mass.value * limiting.relativeMass) / atomicMass,
          ),
          [
            limiting.grams.value,
            `That is the mass of ${limiting.name}. Change it to moles, then use the ratio.`,
          ],
        ],
        coachSetup: {
          coach: 'moles',
          unknown: 'limitingReactant',
          route: 'limitingReactant',
          equationText,
          inputs: listCoachInputs({
            firstSpecies: first.formula,
            secondSpecies: second.formula,
            targetSpecies: product.formula,
            firstMass: `${first.grams.text} g`,
            secondMass: `${second.grams.text} g`,
          }),
        },
      };
    },
  }),
];
