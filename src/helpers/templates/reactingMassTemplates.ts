import type { CoachSetup } from '../../types/coachSetup';
import { defineTemplate } from './defineTemplate';
import { listCoachInputs } from './listCoachInputs';
import { createMeasurement, formatWorking, pickMeasurement } from './measurements';
import {
  describeCompleteReaction,
  EXTRACTIONS,
  getSpeciesInputs,
  LABORATORY_REACTIONS,
  pickReaction,
  type Reaction,
  type ReactionSpecies,
} from './reactions';
import {
  createAtomicMassError,
  createUndividedCoefficientError,
  deriveMolesFromMass,
  deriveReactingMass,
  deriveTargetMoles,
  listRatioErrors,
} from './sharedWorking';
import { describeAtomicMasses } from './substances';

const GRAMS_PER_KG = 1000;

/** Both substances are reactants, with different coefficients. */
const REACTANT_PAIRS: Reaction[] = [
  ['4Al + 3O₂ → 2Al₂O₃', 'Al', 'O₂'],
  ['2Fe + 3Cl₂ → 2FeCl₃', 'Fe', 'Cl₂'],
  ['2Al + 3Cl₂ → 2AlCl₃', 'Al', 'Cl₂'],
  ['4Na + O₂ → 2Na₂O', 'O₂', 'Na'],
  ['C₃H₈ + 5O₂ → 3CO₂ + 4H₂O', 'C₃H₈', 'O₂'],
  ['2C₂H₆ + 7O₂ → 4CO₂ + 6H₂O', 'C₂H₆', 'O₂'],
  ['4NH₃ + 5O₂ → 4NO + 6H₂O', 'NH₃', 'O₂'],
  ['2Fe₂O₃ + 3C → 4Fe + 3CO₂', 'Fe₂O₃', 'C'],
];

function createCoachSetup(reaction: ReactionSpecies, mass: string): CoachSetup {
  return {
    coach: 'moles',
    unknown: 'mass',
    route: 'reactingMass',
    equationText: reaction.equationText,
    inputs: listCoachInputs({ ...getSpeciesInputs(reaction), mass }),
  };
}

export const REACTING_MASS_TEMPLATES = [
  defineTemplate({
    id: 'reacting-moles',
    specRef: '4.3.2.2',
    noteId: 'reacting-masses',
    tier: 'higher',
    difficulty: 1,
    createDraft(random) {
      const reaction = pickReaction(random, REACTANT_PAIRS);
      const { known, target } = reaction;
      const knownMoles = pickMeasurement(random, [0.12, 0.96], 2, 0.04);
      const moles = deriveTargetMoles(knownMoles.value, known, target);
      return {
        context: describeCompleteReaction(reaction, `${knownMoles.text} mol`),
        task: `Calculate the amount of ${target.formula}, in moles, that reacts with it.`,
        correct: moles.value,
        unit: 'mol',
        steps: ['The numbers in front of the formulae give the ratio of moles.', ...moles.steps],
        errors: [
          ...listRatioErrors(moles.value, known, target),
          createUndividedCoefficientError(moles.value, known),
        ],
      };
    },
  }),
  defineTemplate({
    id: 'product-mass',
    specRef: '4.3.2.2',
    noteId: 'reacting-masses',
    tier: 'higher',
    difficulty: 2,
    createDraft(random) {
      const reaction = pickReaction(random, LABORATORY_REACTIONS);
      const { known, target } = reaction;
      const grams = pickMeasurement(random, [1.2, 9.6], 2, 0.05);
      const product = deriveReactingMass(grams, known, target);
      return {
        context: describeCompleteReaction(reaction, `${grams.text} g`),
        task: `Calculate the mass of ${target.name} made.`,
        constants: describeAtomicMasses(known, target),
        correct: product.value,
        unit: 'g',
        steps: product.steps,
        errors: [
          ...listRatioErrors(product.value, known, target),
          [
            (grams.value * target.coefficient) / known.coefficient,
            'The equation gives a ratio of moles, not of masses. Change the mass to moles first.',
          ],
          [
            product.value / target.relativeMass,
            'That is the number of moles. Change it to a mass.',
          ],
          target.coefficient > 1 && [
            product.value * target.coefficient,
            `You used the ${target.coefficient} in front of ${target.formula} twice. It belongs in the ratio only.`,
          ],
        ],
        coachSetup: createCoachSetup(reaction, `${grams.text} g`),
      };
    },
  }),
  defineTemplate({
    id: 'reactant-mass-in-industry',
    specRef: '4.3.2.2',
    noteId: 'reacting-masses',
    tier: 'higher',
    difficulty: 3,
    createDraft(random) {
      const reaction = pickReaction(random, EXTRACTIONS);
      const { equationText, known, target } = reaction;
      const metalKg = pickMeasurement(random, [12, 96], 0);
      const grams = createMeasurement(metalKg.value * GRAMS_PER_KG, 0);
      const reactant = deriveReactingMass(grams, known, target);
      const reactantKg = reactant.value / GRAMS_PER_KG;
      return {
        context: [
          `A factory extracts ${metalKg.text} kg of ${known.name} by this reaction.`,
          equationText,
        ],
        task: `Calculate the minimum mass of ${target.name} needed, in kg.`,
        constants: describeAtomicMasses(known, target),
        correct: reactantKg,
        unit: 'kg',
        steps: [
          `Mass of ${known.formula} = ${metalKg.text} × 1000 = ${grams.text} g`,
          ...reactant.steps,
          `In kilograms: ${formatWorking(reactant.value)} ÷ 1000 = ${formatWorking(reactantKg)} kg`,
        ],
        errors: [
          ...listRatioErrors(reactantKg, known, target),
          createAtomicMassError(target, mass => (reactantKg / target.relativeMass) * mass),
          [
            (metalKg.value * target.coefficient) / known.coefficient,
            'The equation gives a ratio of moles, not of masses. Change the mass to moles first.',
          ],
        ],
        coachSetup: createCoachSetup(reaction, `${metalKg.text} kg`),
      };
    },
  }),
  defineTemplate({
    id: 'coefficient-from-masses',
    specRef: '4.3.2.3',
    noteId: 'coefficients-from-masses',
    tier: 'higher',
    difficulty: 2,
    createDraft(random) {
      const { known, target } = pickReaction(random, REACTANT_PAIRS);
      const reactionMoles = random.pickInteger(2, 9) / 100;
      const knownGrams = createMeasurement(
        reactionMoles * known.coefficient * known.relativeMass,
        2,
      );
      const targetGrams = createMeasurement(
        reactionMoles * target.coefficient * target.relativeMass,
        2,
      );
      const knownMoles = deriveMolesFromMass(known, knownGrams);
      const targetMoles = deriveMolesFromMass(target, targetGrams);
      const ratio = target.coefficient / known.coefficient;
      return {
        context: [
          `${knownGrams.text} g of ${known.name}, ${known.formula}, reacts exactly with ${targetGrams.text} g of ${target.name}, ${target.formula}.`,
        ],
        task: `Use the masses to find how many moles of ${target.formula} react with each mole of ${known.formula}.`,
        constants: describeAtomicMasses(known, target),
        correct: ratio,
        steps: [
          ...knownMoles.steps,
          ...targetMoles.steps,
          `Ratio = ${formatWorking(targetMoles.value)} ÷ ${formatWorking(knownMoles.value)} = ${ratio}`,
        ],
        errors: [
          [
            targetGrams.value / knownGrams.value,
            'That is the ratio of the masses. Change each to moles first.',
          ],
          createAtomicMassError(target, mass => targetGrams.value / mass / knownMoles.value),
          createAtomicMassError(known, mass => targetMoles.value / (knownGrams.value / mass)),
          [1 / ratio, `Divide the moles of ${target.formula} by the moles of ${known.formula}.`],
        ],
      };
    },
  }),
];
