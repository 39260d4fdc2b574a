import { createSavedSetup } from '../../../../src/helpers/coaches/quantity/createSavedSetup';
import { readQuantityForm } from '../../../../src/helpers/coaches/quantity/readQuantityForm';
import { createQuantitySetup, createReadings } from '../../../support/createQuantitySetup';

function readForm(route, values, equationText?) {
  return readQuantityForm(createQuantitySetup(route, values, equationText));
}

/** Returns the state of the first field in `values`. */
function readFirstField(route, values) {
  return readForm(route, values).fields.find(({ field }) => field.name === Object.keys(values)[0]);
}

describe('fields', () => {
  it.each([
    [{ mass: '0 g' }, 'Mass must be more than 0.'],
    [{ mass: '−3 g' }, 'Mass must be more than 0.'],
    [{ mass: ' g' }, 'Enter a number.'],
    [{ mass: '1e40 g' }, 'too large'],
    [{ relativeFormulaMass: '0.5' }, 'Mᵣ must be at least 1.'],
    [{ relativeFormulaMass: '44g' }, 'without letters'],
    [{ relativeFormulaMass: '02' }, 'the letter O'],
    [{ relativeFormulaMass: '2H2O' }, 'Leave out the number in front'],
    [{ relativeFormulaMass: 'Xy2' }, 'not an element symbol'],
    [{ relativeFormulaMass: 'UO2' }, 'periodic table'],
  ])('rejects %j', (values, expected) => {
    const state = readFirstField('molesFromMass', values);

    expect(state.error).toContain(expected);
    expect(state.value).toBeUndefined();
  });

  it('shows the sum of a formula typed as Mᵣ', () => {
    expect(readFirstField('molesFromMass', { relativeFormulaMass: 'CO2' })).toMatchObject({
      value: 44,
      formula: { formulaText: 'CO₂', massSum: '12 + (2 × 16) = 44' },
    });
  });

  it.each([
    ['molesFromMass', { mass: '10 kg' }, false],
    ['molesFromMass', { mass: '10.1 kg' }, true],
    ['molesFromMass', { relativeFormulaMass: '1001' }, true],
    ['molesFromSolution', { volume: '100000 cm³' }, false],
    ['molesFromSolution', { volume: '101 dm³' }, true],
    ['molesFromSolution', { concentration: '20 mol/dm³' }, false],
    ['molesFromSolution', { concentration: '21 mol/dm³' }, true],
    ['molesFromSolution', { concentration: '800 g/dm³', relativeFormulaMass: '40' }, false],
    ['molesFromSolution', { concentration: '801 g/dm³', relativeFormulaMass: '40' }, true],
    ['massFromSolution', { concentration: '2001 g/dm³' }, true],
    ['molesFromGasVolume', { gasVolume: '2400 dm³' }, false],
    ['molesFromGasVolume', { gasVolume: '9000 dm³' }, true],
    ['gasVolumeFromMoles', { moles: '101 mol' }, true],
  ])('applies the limit of %s to %j after conversion', (route, values, expected) => {
    expect(readFirstField(route, values).isUnlikely).toBe(expected);
  });

  it.each([
    ['molesFromSolution', { volume: '5 dm³' }, true],
    ['molesFromSolution', { volume: '4.9 dm³' }, false],
    ['molesFromSolution', { volume: '5000 cm³' }, false],
    ['molesFromGasVolume', { gasVolume: '25 dm³' }, false],
  ])('suggests cm³ only for a solution of 5 dm³ or more: %s %j', (route, values, expected) => {
    expect(readFirstField(route, values).mayMeanCm3).toBe(expected);
  });

  it('does not carry a value in mol/dm³ into a field that takes only g/dm³', () => {
    expect(
      readFirstField('concentrationFromMassConcentration', { concentration: '2 mol/dm³' }),
    ).toMatchObject({ text: '', unit: 'g/dm³' });
  });

  it('saves only the inputs of the chosen route', () => {
    const setup = createQuantitySetup(
      'gasVolumeFromMoles',
      { moles: '1 mol', mass: '2 g' },
      'H2 ->',
    );

    expect(createSavedSetup(setup)).toEqual({
      ...setup,
      inputs: [setup.inputs[0]],
      equationText: undefined,
    });
  });
});

describe('equation', () => {
  it('offers the balanced form of an unbalanced equation', () => {
    expect(readForm('reactingMass', {}, 'Mg + O2 -> MgO').reaction).toMatchObject({
      status: 'unbalanced',
      balancedText: '2Mg + O₂ → 2MgO',
    });
  });

  it('explains an equation that cannot balance', () => {
    expect(readForm('reactingMass', {}, 'Mg + H2O -> MgCl2 + H2O').reaction).toEqual({
      status: 'unbalanced',
      message: expect.stringContaining('Cl is on one side only'),
    });
  });

  it('refuses a limiting reactant where there is one reactant', () => {
    expect(readForm('limitingReactant', {}, 'CaCO3 -> CaO + CO2').reaction.status).toBe('unusable');
  });
});

describe('burette readings', () => {
  const readTable = runs => readForm('titration', createReadings(runs)).buretteTable;

  it('ignores a blank run', () => {
    expect(
      readTable([
        [0, 20],
        ['', ''],
        [20, 40.1],
      ]).meanTitreCm3,
    ).toBe(20.05);
  });

  it('has no mean while a run is half filled', () => {
    expect(
      readTable([
        [0, 20],
        [0, 20],
        [1, ''],
      ]).meanTitreCm3,
    ).toBeUndefined();
  });

  it('asks for more runs when none are concordant', () => {
    expect(
      readTable([
        [0, 20],
        [0, 21],
      ]).hint,
    ).toContain('within 0.10 cm³');
  });

  it('rejects readings in the wrong order', () => {
    expect(readTable([[20, 0]]).runs[0].final.error).toContain('must be larger');
  });
});

it('reads an Mᵣ typed in g/mol', () => {
  expect(readFirstField('gasVolumeFromMass', { relativeFormulaMass: '44g/mol' }).value).toBe(44);
});

describe.each(['gasVolumeFromMass', 'massFromGasVolume'])('the formula of %s', route => {
  it.each(['NaCl', 'H2O', 'CO2(s)'])('warns about %s without blocking it', relativeFormulaMass => {
    expect(readFirstField(route, { relativeFormulaMass })).toMatchObject({
      value: expect.any(Number),
      warning: expect.stringContaining('only works for gases'),
    });
  });

  it.each(['CO2', 'He', 'H2O(g)', '58.5'])('has no warning for %s', relativeFormulaMass => {
    expect(readFirstField(route, { relativeFormulaMass }).warning).toBeUndefined();
  });
});
