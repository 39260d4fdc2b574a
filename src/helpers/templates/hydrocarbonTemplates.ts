import { formatEquation } from '../chemistry/formatEquation';
import { parseEquation } from '../chemistry/parseEquation';
import { solveCoefficients } from '../chemistry/solveCoefficients';
import { formatSubscript } from '../numbers/scriptDigits';
import { defineTemplate } from './defineTemplate';
import { requireValue } from './substances';

const FUELS: [name: string, carbonCount: number, hydrogenCount: number][] = [
  ['Ethane', 2, 6],
  ['Propane', 3, 8],
  ['Butane', 4, 10],
  ['Pentane', 5, 12],
  ['Hexane', 6, 14],
  ['Heptane', 7, 16],
  ['Nonane', 9, 20],
  ['Undecane', 11, 24],
  ['Ethene', 2, 4],
  ['Propene', 3, 6],
  ['Butene', 4, 8],
  ['Pentene', 5, 10],
  ['Cyclohexane', 6, 12],
];

function formatHydrocarbon(carbonCount: number, hydrogenCount: number): string {
  return `C${formatSubscript(carbonCount)}H${formatSubscript(hydrogenCount)}`;
}

function formatAlkane(carbonCount: number): string {
  return formatHydrocarbon(carbonCount, 2 * carbonCount + 2);
}

export const HYDROCARBON_TEMPLATES = [
  defineTemplate({
    id: 'alkane-hydrogen-count',
    specRef: '4.7.1.1',
    noteId: 'alkanes',
    difficulty: 1,
    createDraft(random) {
      const carbonCount = random.pickInteger(5, 30);
      return {
        context: [`One molecule of an alkane from crude oil has ${carbonCount} carbon atoms.`],
        task: 'Use the general formula of the alkanes to find its number of hydrogen atoms.',
        correct: 2 * carbonCount + 2,
        tolerancePct: 0,
        steps: [
          `The general formula is CₙH₂ₙ₊₂, and here n is ${carbonCount}.`,
          `Hydrogen atoms = (2 × ${carbonCount}) + 2 = ${2 * carbonCount + 2}`,
        ],
        errors: [
          [2 * carbonCount, 'Add 2 more, for the extra hydrogen atom at each end of the chain.'],
          [2 * (carbonCount + 2), 'Double the number of carbon atoms first, then add 2.'],
          [4 * carbonCount, 'Some of each carbon’s four bonds go to other carbons. Use 2n + 2.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'alkene-carbon-count',
    specRef: '4.7.2.1',
    noteId: 'alkene-family',
    course: 'separate',
    difficulty: 2,
    createDraft(random) {
      const carbonCount = random.pickInteger(4, 20);
      const atomCount = 3 * carbonCount;
      return {
        context: [
          `One molecule of an alkene with one double bond has ${atomCount} atoms in total.`,
        ],
        task: 'Determine the number of carbon atoms in the molecule.',
        correct: carbonCount,
        tolerancePct: 0,
        steps: [
          'The general formula is CₙH₂ₙ, so one atom in every three is carbon.',
          `Carbon atoms = ${atomCount} ÷ 3 = ${carbonCount}`,
        ],
        errors: [
          [
            2 * carbonCount,
            'That is the number of hydrogen atoms. There are half as many carbons.',
          ],
          [atomCount / 2, 'The total includes the carbon atoms: n + 2n = 3n, so divide by 3.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'combustion-oxygen-coefficient',
    specRef: '4.7.1.3',
    noteId: 'burning-hydrocarbons',
    difficulty: 3,
    createDraft(random) {
      const [name, carbonCount, hydrogenCount] = random.pickItem(FUELS);
      const fuel = formatHydrocarbon(carbonCount, hydrogenCount);
      const equationText = `${fuel} + O₂ → CO₂ + H₂O`;
      const equation = requireValue(parseEquation(equationText), equationText);
      const coefficients = requireValue(solveCoefficients(equation), equationText);
      const [fuelCount = 1, oxygenCount = 1] = coefficients;
      const waterCount = hydrogenCount / 2;
      const atomCount = 2 * carbonCount + waterCount;
      return {
        context: [`${name} burns completely. This equation is not yet balanced.`, equationText],
        task: 'Balance it with the smallest whole numbers. What number goes in front of O₂?',
        unbalancedEquations: [equationText],
        coachSetup: { coach: 'balancing', unknown: 'coefficients', inputs: [], equationText },
        correct: oxygenCount,
        tolerancePct: 0,
        steps: [
          `One ${fuel} makes ${carbonCount}CO₂ and ${waterCount}H₂O.`,
          `Oxygen atoms needed = (${carbonCount} × 2) + ${waterCount} = ${atomCount}`,
          `O₂ molecules = ${atomCount} ÷ 2 = ${atomCount / 2}`,
          ...(fuelCount > 1
            ? [`Double every number to clear the half: ${atomCount / 2} × 2 = ${oxygenCount}`]
            : []),
          formatEquation(equation, coefficients),
        ],
        errors: [
          fuelCount > 1 && [
            atomCount / 2,
            'That balances, but it is not whole. Double every number.',
          ],
          [2 * oxygenCount, 'That is the number of oxygen atoms. Each O₂ molecule has two.'],
          [fuelCount * carbonCount, 'That covers only the CO₂. The H₂O needs oxygen too.'],
        ],
      };
    },
  }),
  defineTemplate({
    id: 'cracking-alkene-count',
    specRef: '4.7.1.4',
    noteId: 'cracking-hydrocarbons',
    difficulty: 2,
    createDraft(random) {
      const [name, alkeneCarbonCount] = random.pickItem([
        ['ethene', 2],
        ['propene', 3],
      ] as const);
      const alkene = formatHydrocarbon(alkeneCarbonCount, 2 * alkeneCarbonCount);
      const alkeneCount = random.pickInteger(2, 5);
      const productCarbonCount = random.pickInteger(5, 10);
      const removedCount = alkeneCount * alkeneCarbonCount;
      const carbonCount = productCarbonCount + removedCount;
      return {
        context: [
          `A molecule of ${formatAlkane(carbonCount)} is cracked. The only products are ${name}, ${alkene}, and one molecule of ${formatAlkane(productCarbonCount)}.`,
        ],
        task: `Calculate the number of ${name} molecules made.`,
        correct: alkeneCount,
        tolerancePct: 0,
        steps: [
          `Carbon atoms left for ${name} = ${carbonCount} − ${productCarbonCount} = ${removedCount}`,
          `Molecules of ${name} = ${removedCount} ÷ ${alkeneCarbonCount} = ${alkeneCount}`,
        ],
        errors: [
          [
            removedCount,
            `That is the number of carbon atoms. Each ${alkene} has ${alkeneCarbonCount}.`,
          ],
          [
            carbonCount / alkeneCarbonCount,
            'First subtract the carbon atoms in the smaller alkane.',
          ],
        ],
      };
    },
  }),
];
