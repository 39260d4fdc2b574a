import fc from 'fast-check';
import { SAMPLE_COACH_SESSIONS } from '../../../../dev/samples/sampleCoachSessions';
import { COACH_UNKNOWNS } from '../../../../src/helpers/coaches/quantity/coachUnknowns';
import { createSavedSetup } from '../../../../src/helpers/coaches/quantity/createSavedSetup';
import { describeResult } from '../../../../src/helpers/coaches/quantity/describeResult';
import { solveQuantitySetup } from '../../../../src/helpers/coaches/quantity/solveQuantitySetup';
import { formatWorkingLine } from '../../../../src/helpers/coaches/quantity/workingLines';
import { describeMistake } from '../../../../src/helpers/marking/describeMistake';
import { markNumericAnswer } from '../../../../src/helpers/marking/markNumericAnswer';
import { createQuantitySetup, createReadings } from '../../../support/createQuantitySetup';

const MAGNESIUM = '2Mg + O2 -> 2MgO';
const NEUTRALISATION = 'H2SO4 + 2NaOH -> Na2SO4 + 2H2O';
const TITRATION = {
  knownSpecies: 'H2SO4',
  concentration: '0.100 mol/dm³',
  volume: '25.0 cm³',
  ...createReadings([
    [0, 21.6],
    [21.6, 41.55],
    [1.2, 21.25],
  ]),
};
const LIMITING = { firstMass: '6 g', secondMass: '5 g' };

const CASES: [string, object, number, string | undefined, string?][] = [
  ['molesFromMass', { mass: '4.4 g', relativeFormulaMass: 'CO2' }, 0.1, 'mol'],
  ['molesFromMass', { mass: '440 mg', relativeFormulaMass: '44' }, 0.01, 'mol'],
  ['molesFromSolution', { concentration: '0.2 mol/dm³', volume: '250 cm³' }, 0.05, 'mol'],
  [
    'molesFromSolution',
    { concentration: '8 g/dm³', volume: '0.25 dm³', relativeFormulaMass: 'NaOH' },
    0.05,
    'mol',
  ],
  ['molesFromGasVolume', { gasVolume: '480 cm³' }, 0.02, 'mol'],
  ['massFromMoles', { moles: '0.25 mol', relativeFormulaMass: 'Ca(OH)2' }, 18.5, 'g'],
  ['relativeFormulaMassFromMoles', { mass: '5.85 g', moles: '0.1 mol' }, 58.5, undefined],
  ['concentrationFromMoles', { moles: '0.05 mol', volume: '100 cm³' }, 0.5, 'mol/dm³'],
  [
    'concentrationFromMass',
    { mass: '2 g', relativeFormulaMass: '40', volume: '250 cm³' },
    0.2,
    'mol/dm³',
  ],
  [
    'concentrationFromMassConcentration',
    { concentration: '7.3 g/dm³', relativeFormulaMass: 'HCl' },
    0.2,
    'mol/dm³',
  ],
  [
    'massConcentrationFromConcentration',
    { concentration: '0.5 mol/dm³', relativeFormulaMass: 'H2SO4' },
    49,
    'g/dm³',
  ],
  ['massConcentrationFromMass', { mass: '5 g', volume: '200 cm³' }, 25, 'g/dm³'],
  ['massFromSolution', { concentration: '80 g/dm³', volume: '25 cm³' }, 2, 'g'],
  [
    'massFromSolution',
    { concentration: '2 mol/dm³', volume: '25 cm³', relativeFormulaMass: '40' },
    2,
    'g',
  ],
  ['volumeFromMoles', { moles: '0.01 mol', concentration: '0.4 mol/dm³' }, 0.025, 'dm³'],
  ['volumeFromMass', { mass: '3 g', concentration: '12 g/dm³' }, 0.25, 'dm³'],
  ['gasVolumeFromMoles', { moles: '0.5 mol' }, 12, 'dm³'],
  ['gasVolumeFromMass', { mass: '8 g', relativeFormulaMass: 'O2' }, 6, 'dm³'],
  ['massFromGasVolume', { gasVolume: '6 dm³', relativeFormulaMass: 'CH4' }, 4, 'g'],
  [
    'reactingMass',
    { knownSpecies: 'Fe2O3', targetSpecies: 'Fe', mass: '40 kg' },
    28_000,
    'g',
    'Fe2O3 + 3CO -> 2Fe + 3CO2',
  ],
  [
    'reactingMass',
    { knownSpecies: 'MgO', targetSpecies: 'O2', mass: '2 tonnes' },
    800_000,
    'g',
    '4Mg(s) + 2O2(g) -> 4MgO(s)',
  ],
  ['reactingMass', { knownSpecies: 'Cl-', mass: '71 g' }, 71, 'g', '2Cl- -> Cl2 + 2e-'],
  ['limitingReactant', LIMITING, 10, 'g', MAGNESIUM],
  ['limitingReactant', { firstMass: '6 g', secondMass: '1.6 g' }, 4, 'g', MAGNESIUM],
  [
    'gasVolumeFromReactingMass',
    { knownSpecies: 'Na', targetSpecies: 'H2', mass: '2.3 g' },
    1.2,
    'dm³',
    '2Na + 2H2O -> 2NaOH + H2',
  ],
  [
    'reactingGasVolume',
    { knownSpecies: 'H2', targetSpecies: 'NH3', gasVolume: '150 cm³' },
    0.1,
    'dm³',
    'N2 + 3H2 <=> 2NH3',
  ],
  ['titration', TITRATION, 0.16, 'mol/dm³', NEUTRALISATION],
  ['titration', { ...TITRATION, buretteSpecies: 'NaOH' }, 0.25, 'mol/dm³', NEUTRALISATION],
  ['titration', { ...TITRATION, concentration: '9.8 g/dm³' }, 0.16, 'mol/dm³', NEUTRALISATION],
  [
    'titration',
    { ...TITRATION, knownSpecies: 'NaOH', titre: '10 cm³' },
    0.02,
    'mol/dm³',
    NEUTRALISATION,
  ],
  ['titrationMassConcentration', TITRATION, 6.4, 'g/dm³', NEUTRALISATION],
];

function solveRoute(route, values, equationText?) {
  return solveQuantitySetup(createQuantitySetup(route, values, equationText));
}

function listLines(solution) {
  return solution.steps.flatMap(step =>
    step.lines.map(line => formatWorkingLine(line).replace(/\s/g, ' ')),
  );
}

describe('results', () => {
  it.each(CASES)('solves %s from %j as %d', (...[route, values, value, unit, equationText]) => {
    expect(solveRoute(route, values, equationText).result).toEqual({ value, unit });
  });

  it('has a worked case for every route', () => {
    const routes = Object.values(COACH_UNKNOWNS)
      .flat()
      .flatMap(unknown => unknown.routes);

    expect(new Set(CASES.map(([route]) => route))).toEqual(new Set(routes.map(({ id }) => id)));
  });

  it('gives the same solution from a saved setup', () => {
    for (const [route, values, , , equationText] of CASES) {
      const setup = createQuantitySetup(route, values, equationText);

      expect(solveQuantitySetup(createSavedSetup(setup))).toEqual(solveQuantitySetup(setup));
    }
  });

  it('reproduces the result of each sample working', () => {
    const sessions = SAMPLE_COACH_SESSIONS.filter(({ coach }) => coach in COACH_UNKNOWNS);

    expect(sessions.map(session => solveQuantitySetup(session).result)).toEqual(
      sessions.map(session => session.result),
    );
  });

  it('never throws or overflows, whatever the magnitudes', () => {
    const exponents = fc.array(fc.integer({ min: -35, max: 35 }), { minLength: 12, maxLength: 12 });
    fc.assert(
      fc.property(
        fc.constantFrom(...CASES),
        exponents,
        ([route, values, , , equationText], powers) => {
          const scaled = Object.entries(values).map(([name, text], index) => [
            name,
            text.replace(/^[\d.]+/, `$&e${powers[index]}`),
          ]);

          const value = solveRoute(route, Object.fromEntries(scaled), equationText)?.result.value;

          expect(value === undefined || (value > 0 && Number.isFinite(value))).toBe(true);
        },
      ),
    );
  });

  it.each([
    ['the equation is unbalanced', { knownSpecies: 'Mg', targetSpecies: 'O2' }, 'Mg + O2 -> MgO'],
    [
      'a substance is written twice',
      { knownSpecies: 'Mg', targetSpecies: 'O2' },
      'Mg + Mg + O2 -> 2MgO',
    ],
    ['the target is not chosen', { knownSpecies: 'Mg' }, MAGNESIUM],
    ['the target is not in the equation', { knownSpecies: 'Mg', targetSpecies: 'CO2' }, MAGNESIUM],
  ])('gives no result when %s', (_title, species, equationText) => {
    expect(solveRoute('reactingMass', { ...species, mass: '6 g' }, equationText)).toBeUndefined();
  });

  it.each([
    ['concentrationFromMoles', { moles: '5 mol', volume: '10 cm³' }],
    ['relativeFormulaMassFromMoles', { mass: '1 g', moles: '2 mol' }],
  ])('flags an unlikely result of %s', (route, values) => {
    expect(solveRoute(route, values).isUnlikely).toBe(true);
  });

  it.each([
    [LIMITING, 'Mg is the limiting reactant, and O₂ is in excess.'],
    [{ ...LIMITING, secondMass: '3 g' }, 'O₂ is the limiting reactant, and Mg is in excess.'],
    [
      { ...LIMITING, secondMass: '4 g' },
      'Both reactants are used up exactly, so neither is in excess.',
    ],
  ])('names the limiting reactant of %j', (values, expected) => {
    expect(solveRoute('limitingReactant', values, MAGNESIUM).conclusion).toBe(expected);
  });

  it.each([
    [{ value: 12, unit: 'dm³' }, '12.0 dm³ to 3 significant figures'],
    [{ value: 0.025, unit: 'dm³' }, '0.0250 dm³ to 3 significant figures, which is 25.0 cm³'],
    [{ value: 28_000, unit: 'g' }, '28000 g to 3 significant figures, which is 28.0 kg'],
    [{ value: 58.5 }, '58.5 to 3 significant figures. Mᵣ has no unit.'],
  ] as const)('writes the significant-figure note of %j', (result, expected) => {
    expect(describeResult(result).replace(/\s/g, ' ')).toBe(expected);
  });
});

describe('working', () => {
  it('converts, rearranges and substitutes in separate steps', () => {
    const { steps } = solveRoute('concentrationFromMoles', {
      moles: '0.05 mol',
      volume: '100 cm³',
    });

    expect(steps.map(step => step.title)).toEqual([
      'Convert the volume to dm³',
      'Rearrange for c',
      'Substitute',
    ]);
  });

  it('takes a 1:2 titration from its readings to mol/dm³', () => {
    expect(listLines(solveRoute('titration', TITRATION, NEUTRALISATION))).toEqual([
      '21.60 − 0.00 = 21.60 cm³',
      '41.55 − 21.60 = 19.95 cm³',
      '21.25 − 1.20 = 20.05 cm³',
      '(19.95 + 20.05) ÷ 2 = 20.00 cm³',
      '20 cm³ = 20 ÷ 1000 = 0.02 dm³',
      'n = c × V = 0.1 × 0.02 = 0.002 mol',
      'n = 0.002 × 2 = 0.004 mol',
      '25 cm³ = 25 ÷ 1000 = 0.025 dm³',
      'n = c × V',
      'c = n ÷ V',
      'c = n ÷ V = 0.004 ÷ 0.025 = 0.16 mol/dm³',
    ]);
  });

  it('truncates a recurring value with an ellipsis and carries it unrounded', () => {
    const solution = solveRoute('gasVolumeFromMass', { mass: '2 g', relativeFormulaMass: '3' });

    expect(listLines(solution)).toContain('V = n × 24 = 0.66666… × 24 = 16 dm³');
  });
});

describe('marking', () => {
  const titration = createQuantitySetup('titration', TITRATION, NEUTRALISATION);
  const reactingMass = createQuantitySetup(
    'reactingMass',
    { knownSpecies: 'O2', targetSpecies: 'Mg', mass: '8 g' },
    MAGNESIUM,
  );
  const moles = createQuantitySetup('molesFromMass', { mass: '4.4 g', relativeFormulaMass: '44' });
  const fromMagnesium = createQuantitySetup(
    'reactingMass',
    { knownSpecies: 'Mg', targetSpecies: 'MgO', mass: '6 g' },
    MAGNESIUM,
  );

  it.each([
    ['You left out the mole ratio', titration, 0.08],
    ['upside down', titration, 0.04],
    ['You swapped the two volumes', titration, 0.25],
    ['not concordant', titration, 0.164],
    ['Convert the mean titre to dm³', titration, 160],
    ['You left out the mole ratio', reactingMass, 6],
    ['Leave the 2 in front of MgO', fromMagnesium, 20],
    ['which is in excess', createQuantitySetup('limitingReactant', LIMITING, MAGNESIUM), 12.5],
    ['wrong way round', moles, 10],
    ['You multiplied', moles, 194],
  ])('anticipates the mistake “%s”', (expected, setup, value) => {
    const { answerKey } = solveQuantitySetup(setup);

    const { mistake } = markNumericAnswer(answerKey, { value, unit: answerKey.unit });

    expect(describeMistake(mistake)).toContain(expected);
  });
});

it('also gives a mole ratio in its lowest terms', () => {
  const { steps } = solveRoute('limitingReactant', LIMITING, MAGNESIUM);

  expect(steps.map(step => step.explanation)).toContainEqual(
    expect.stringMatching(/a ratio of 2\s:\s2, or 1\s:\s1\./),
  );
});
