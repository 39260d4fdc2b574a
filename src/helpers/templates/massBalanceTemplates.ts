import { createTable } from './createTable';
import { defineTemplate } from './defineTemplate';
import { createMeasurement, pickMeasurement, pickMultiple, type Measurement } from './measurements';
import type { SubstanceFormula } from './substanceNames';
import { getRelativeMass, getSpecies, getSubstance } from './substances';

type Pair = [SubstanceFormula, SubstanceFormula];
type NamedMass = Measurement & { name: string };

const REACTIONS: { equation: string; reactants: Pair; products: Pair }[] = [
  { equation: 'CH₄ + 2O₂ → CO₂ + 2H₂O', reactants: ['CH₄', 'O₂'], products: ['CO₂', 'H₂O'] },
  { equation: 'C₃H₈ + 5O₂ → 3CO₂ + 4H₂O', reactants: ['C₃H₈', 'O₂'], products: ['H₂O', 'CO₂'] },
  { equation: '2CuO + C → 2Cu + CO₂', reactants: ['CuO', 'C'], products: ['Cu', 'CO₂'] },
  { equation: 'Fe₂O₃ + 3CO → 2Fe + 3CO₂', reactants: ['Fe₂O₃', 'CO'], products: ['CO₂', 'Fe'] },
  { equation: 'Zn + CuSO₄ → ZnSO₄ + Cu', reactants: ['Zn', 'CuSO₄'], products: ['Cu', 'ZnSO₄'] },
  { equation: 'Mg + CuO → MgO + Cu', reactants: ['Mg', 'CuO'], products: ['MgO', 'Cu'] },
];

const CARBONATES: SubstanceFormula[] = ['CuCO₃', 'ZnCO₃', 'MgCO₃'];

export const MASS_BALANCE_TEMPLATES = [
  defineTemplate({
    id: 'conservation-of-mass',
    specRef: '4.3.1.1',
    noteId: 'conservation-of-mass',
    difficulty: 1,
    createDraft(random) {
      const { equation, reactants, products } = random.pickItem(REACTIONS);
      // A multiple of 0.02 mol makes every mass exact to 2 decimal places.
      const reactionMoles = pickMultiple(random, [0.04, 0.3], 0.02);
      const calculateSpeciesMass = (formula: SubstanceFormula): NamedMass => {
        const { name, coefficient, relativeMass } = getSpecies(equation, formula);
        return { name, ...createMeasurement(reactionMoles * coefficient * relativeMass, 2) };
      };
      const [first, second] = [
        calculateSpeciesMass(reactants[0]),
        calculateSpeciesMass(reactants[1]),
      ];
      const [known, unknown] = [
        calculateSpeciesMass(products[0]),
        calculateSpeciesMass(products[1]),
      ];
      const total = createMeasurement(first.value + second.value, 2);
      return {
        context: [
          `${first.text} g of ${first.name} reacts exactly with ${second.text} g of ${second.name}. The only products are ${known.text} g of ${known.name} and some ${unknown.name}.`,
        ],
        task: `Calculate the mass of ${unknown.name} made.`,
        correct: unknown.value,
        unit: 'g',
        tolerancePct: 0,
        steps: [
          `Mass of reactants = ${first.text} + ${second.text} = ${total.text} g`,
          'No atoms are made or lost, so the products have the same total mass.',
          `Mass of ${unknown.name} = ${total.text} − ${known.text} = ${unknown.text} g`,
        ],
        errors: [
          [total.value, `That is the mass of both products. Subtract the ${known.name}.`],
          [total.value + known.value, `The ${known.name} is a product, so subtract its mass.`],
          [Math.abs(first.value - known.value), `Include the mass of the ${second.name} too.`],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'mass-of-gas-lost',
    specRef: '4.3.1.3',
    noteId: 'heating-to-constant-mass',
    difficulty: 2,
    assessmentObjective: 3,
    createDraft(random) {
      const { name, relativeMass } = getSubstance(random.pickItem(CARBONATES));
      const empty = pickMeasurement(random, [18, 28], 2);
      const sampleGrams = pickMultiple(random, [2, 6], 0.01);
      const gas = createMeasurement((sampleGrams * getRelativeMass('CO₂')) / relativeMass, 2);
      const before = createMeasurement(empty.value + sampleGrams, 2);
      const after = createMeasurement(before.value - gas.value, 2);
      return {
        context: [
          `A student heats ${name} in an open crucible until the mass stops changing. It breaks down into a solid oxide and carbon dioxide.`,
        ],
        task: 'Determine the mass of carbon dioxide given off.',
        figure: createTable(
          'Three balance readings.',
          ['Crucible', 'Mass (g)'],
          [
            ['Empty', empty.text],
            ['With solid, before heating', before.text],
            ['With solid, after heating', after.text],
          ],
        ),
        correct: gas.value,
        unit: 'g',
        tolerancePct: 0,
        steps: [
          'Only the carbon dioxide leaves the crucible, so its mass equals the loss in mass.',
          `Mass of carbon dioxide = ${before.text} − ${after.text} = ${gas.text} g`,
        ],
        errors: [
          [after.value - empty.value, 'That is the oxide left behind. The gas is the mass lost.'],
          [sampleGrams, 'That is the carbonate at the start. Only part of it leaves as gas.'],
        ],
      };
    },
  }),
];
