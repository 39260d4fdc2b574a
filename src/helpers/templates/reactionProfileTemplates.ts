import type { FigureOfKind } from '../../types/figures';
import { subtractEnergies } from '../coaches/energy/bondCalculations';
import { formatEnergyChange } from '../coaches/energy/formatEnergy';
import type { SeededRandom } from '../random/seededRandom';
import { defineTemplate } from './defineTemplate';
import { listCoachInputs } from './listCoachInputs';

const GRID_STEP_COUNT = 8;
const READING_TOLERANCE_PCT = 5;

/** Every level is on a numbered grid line, and the products differ from the reactants. */
function pickProfile(random: SeededRandom): FigureOfKind<'reactionProfile'> {
  const step = random.pickItem([20, 50, 100]);
  const reactantsIndex = random.pickInteger(1, 5);
  const productsIndex = random.pickItem([1, 2, 3, 4, 5].filter(index => index !== reactantsIndex));
  const peakIndex = random.pickInteger(
    Math.max(reactantsIndex, productsIndex) + 2,
    GRID_STEP_COUNT,
  );
  const reactantsEnergy = reactantsIndex * step;
  const productsEnergy = productsIndex * step;
  const peakEnergy = peakIndex * step;
  return {
    kind: 'reactionProfile',
    description: `A profile with the reactants at ${reactantsEnergy}, the peak at ${peakEnergy} and the products at ${productsEnergy} kJ/mol.`,
    reactantsLabel: 'Reactants',
    productsLabel: 'Products',
    reactantsEnergy,
    productsEnergy,
    peakEnergy,
    energyAxis: { label: 'Energy (kJ/mol)', min: 0, max: GRID_STEP_COUNT * step, step },
    arrows: [],
  };
}

export const REACTION_PROFILE_TEMPLATES = [
  defineTemplate({
    id: 'activation-energy-from-profile',
    specRef: '4.5.1.2',
    noteId: 'reading-reaction-profiles',
    difficulty: 1,
    createDraft(random) {
      const figure = pickProfile(random);
      const { reactantsEnergy, productsEnergy, peakEnergy } = figure;
      const activationEnergy = subtractEnergies(peakEnergy, reactantsEnergy);
      return {
        context: ['The diagram shows the energy of the chemicals during a reaction.'],
        task: 'Determine the activation energy of the reaction.',
        figure,
        correct: activationEnergy,
        unit: 'kJ/mol',
        tolerancePct: READING_TOLERANCE_PCT,
        steps: [
          'The activation energy is the rise from the reactants to the peak.',
          `${peakEnergy} − ${reactantsEnergy} = ${activationEnergy} kJ/mol`,
        ],
        errors: [
          [peakEnergy, 'You measured from zero. Measure up from the level of the reactants.'],
          [peakEnergy - productsEnergy, 'You measured from the products. Start at the reactants.'],
          [
            Math.abs(productsEnergy - reactantsEnergy),
            'That is the size of the overall change. Measure from the reactants to the peak.',
          ],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'energy-change-from-profile',
    specRef: '4.5.1.2',
    noteId: 'reading-reaction-profiles',
    difficulty: 2,
    createDraft(random) {
      const figure = pickProfile(random);
      const { reactantsEnergy, productsEnergy, peakEnergy } = figure;
      const change = subtractEnergies(productsEnergy, reactantsEnergy);
      const [position, effect] =
        change < 0 ? ['below', 'given out: exothermic'] : ['above', 'taken in: endothermic'];
      return {
        context: ['The diagram is a reaction profile. A fall in energy counts as negative.'],
        task: 'Determine the overall energy change, including its sign.',
        figure,
        correct: change,
        unit: 'kJ/mol',
        tolerancePct: READING_TOLERANCE_PCT,
        steps: [
          `The products are ${position} the reactants, so energy is ${effect}.`,
          `Products − reactants = ${productsEnergy} − ${reactantsEnergy} = ${formatEnergyChange(change)} kJ/mol`,
        ],
        errors: [
          [-change, `Check the sign. The products are ${position} the reactants.`],
          [
            peakEnergy - reactantsEnergy,
            'That is the activation energy. Compare the products with the reactants.',
          ],
          [
            productsEnergy,
            'That is the level of the products. Subtract the level of the reactants.',
          ],
          [productsEnergy - peakEnergy, 'You measured from the peak. Start at the reactants.'],
        ],
        coachSetup: {
          coach: 'energy',
          unknown: 'energyChange',
          route: 'energyLevels',
          inputs: listCoachInputs({
            reactantsEnergy: `${reactantsEnergy} kJ/mol`,
            productsEnergy: `${productsEnergy} kJ/mol`,
            activationEnergy: `${peakEnergy - reactantsEnergy} kJ/mol`,
          }),
        },
      };
    },
  }),
];
