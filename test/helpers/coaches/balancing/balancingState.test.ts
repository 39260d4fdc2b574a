import fc from 'fast-check';
import { getBalanceStatus } from '../../../../src/helpers/chemistry/getBalanceStatus';
import { parseEquation } from '../../../../src/helpers/chemistry/parseEquation';
import { tallyEquation } from '../../../../src/helpers/chemistry/tallyEquation';
import {
  applyHint,
  createBalancingState,
  showNextHint,
  stepCoefficient,
} from '../../../../src/helpers/coaches/balancing/balancingState';
import { listCourseEquations } from '../../../../src/helpers/coaches/balancing/courseEquations';
import { unwrapValue } from '../../../support/unwrapResult';

const MAX_HINT_COUNT = 30;
const COURSE_TEXTS = (['starter', 'standard', 'challenge', 'ionic'] as const)
  .flatMap(grade => listCourseEquations(grade, false))
  .map(({ text }) => text);
const REDOX_TEXTS = [
  'Cu + HNO3 -> Cu(NO3)2 + NO + H2O',
  'KMnO4 + HCl -> KCl + MnCl2 + H2O + Cl2',
  'MnO4- + Fe^2+ + H+ -> Mn^2+ + Fe^3+ + H2O',
  'Cl2 + NaOH -> NaCl + NaClO3 + H2O',
];

function createState(text) {
  return createBalancingState(unwrapValue(parseEquation(text)));
}

function listMessages(text) {
  return showNextHint(createState(text)).shownHint?.messages;
}

/** Returns each hint with the state that it leads to, until no hint remains. */
function followHints(initialState) {
  const steps = [];
  let state = showNextHint(initialState);
  while (state.shownHint && steps.length < MAX_HINT_COUNT) {
    const nextState = applyHint(state);
    steps.push({ ...state.shownHint, ...nextState });
    state = showNextHint(nextState);
  }
  return { steps, coefficients: state.coefficients };
}

const stateArbitrary = fc
  .tuple(
    fc.constantFrom(...COURSE_TEXTS, ...REDOX_TEXTS),
    fc.constantFrom(3, 20).chain(max => fc.array(fc.integer({ min: 1, max }), { minLength: 6 })),
  )
  .map(([text, values]) => {
    const state = createState(text);
    return { ...state, coefficients: values.slice(0, state.coefficients.length) };
  });

describe('following hints from any state', () => {
  it('reaches the solution without leaving 1 to 20', () => {
    fc.assert(
      fc.property(stateArbitrary, state => {
        const { steps, coefficients } = followHints(state);

        expect(state.analysis).toEqual({ kind: 'solvable', solution: coefficients });
        const values = steps.flatMap(step => step.coefficients);
        expect(values.filter(value => !Number.isInteger(value) || value < 1 || value > 20)).toEqual(
          [],
        );
      }),
      { numRuns: 1000 },
    );
  });

  it('makes a row match whenever the hint says that it will', () => {
    fc.assert(
      fc.property(stateArbitrary, state => {
        const steps = followHints(state).steps.filter(({ hint }) => hint.kind === 'matchRow');
        for (const { hint, equation, coefficients } of steps) {
          const row = tallyEquation(equation, coefficients).find(
            ({ quantity }) => quantity === hint.quantity,
          );
          expect(row?.reactantTotal).toBe(row?.productTotal);
        }
      }),
    );
  });
});

describe('hints', () => {
  it('escalate from the element to the coefficient to its value', () => {
    expect(listMessages('CH4 + O2 -> CO2 + 2H2O')).toEqual([
      'Look at **oxygen** next. O₂ contains only oxygen, so changing its number won’t upset any other row.',
      'Change the number in front of **O₂**. The products have 4 oxygen atoms, and each O₂ has 2.',
      'Put **2** in front of O₂. Then both sides have 4 oxygen atoms.',
    ]);
  });

  it('balance a fuel in the order carbon, hydrogen, oxygen', () => {
    const { steps } = followHints(createState('C3H8 + O2 -> CO2 + H2O'));

    expect(steps.map(({ hint }) => hint.quantity)).toEqual(['C', 'H', 'O']);
  });

  it('clear a half by doubling the fuel', () => {
    const messages = listMessages('C2H6 + O2 -> 2CO2 + 3H2O');

    expect(messages?.[0]).toContain('3½ in front of O₂');
    expect(messages?.[2]).toContain('Put **2** in front of C₂H₆');
  });

  it('keep a coefficient that is already right', () => {
    expect(listMessages('2H2 + O2 -> H2O')?.[2]).toContain('Put **2** in front of H₂O');
  });

  it('balance charge with electrons', () => {
    expect(listMessages('Al^3+ + e- -> Al')?.[2]).toBe(
      'Put **3** in front of e⁻. Then both sides have a total charge of 0.',
    );
  });

  it('divide by a common factor', () => {
    expect(listMessages('4Fe2O3 + 6C -> 8Fe + 6CO2')?.[1]).toBe(
      'Divide every number by **2** to get 2Fe₂O₃ + 3C → 4Fe + 3CO₂.',
    );
  });

  it('explain that an equation has several answers', () => {
    expect(listMessages('C + O2 -> CO + CO2')?.[0]).toContain('several answers');
  });

  it('stay while the learner steps towards the value, and clear on reaching it', () => {
    const state = showNextHint(createState('C3H8 + O2 -> CO2 + H2O'));

    const partialState = stepCoefficient(state, 2, 1);

    expect(partialState.shownHint).toBe(state.shownHint);
    expect(stepCoefficient(partialState, 2, 1).shownHint).toBeUndefined();
  });

  it('clear when another coefficient changes', () => {
    const state = showNextHint(createState('C3H8 + O2 -> CO2 + H2O'));

    expect(stepCoefficient(state, 0, 1).shownHint).toBeUndefined();
  });
});

describe('coefficients', () => {
  it('stay within 1 to 20', () => {
    const state = createState('20H2 + O2 -> H2O');

    expect(stepCoefficient(stepCoefficient(state, 0, 1), 1, -1).coefficients).toEqual([20, 1, 1]);
  });

  it('are reported as clamped when a typed one is above 20', () => {
    expect(createState('40H2 + O2 -> H2O')).toMatchObject({
      coefficients: [20, 1, 1],
      isClamped: true,
    });
  });

  it('start at the solution when it needs more than 20', () => {
    const { analysis, equation, coefficients } = createState('C8H18 + O2 -> CO2 + H2O');

    expect(analysis.kind).toBe('overLimit');
    expect(getBalanceStatus(equation, coefficients)).toBe('balanced');
  });
});
