import { getBalanceStatus } from '../../../../src/helpers/chemistry/getBalanceStatus';
import { parseEquation } from '../../../../src/helpers/chemistry/parseEquation';
import { tallyEquation } from '../../../../src/helpers/chemistry/tallyEquation';
import {
  calculateEnergyChange,
  sumBondEnergies,
} from '../../../../src/helpers/coaches/energy/bondCalculations';
import { DEFAULT_BOND_ENERGIES } from '../../../../src/helpers/coaches/energy/defaultBondEnergies';
import { PRESET_REACTIONS } from '../../../../src/helpers/coaches/energy/presetReactions';
import { unwrapValue } from '../../../support/unwrapResult';

const VALENCIES = { H: 1, Cl: 1, Br: 1, O: 2, N: 3, C: 4 };
const BOND_ORDERS = { '–': 1, '=': 2, '≡': 3 };

function countBondsByElement(counts) {
  const totals = {};
  for (const { bond, count } of counts) {
    const [first, line, second] = bond.split(/([–=≡])/);
    for (const symbol of [first, second]) {
      totals[symbol] = (totals[symbol] ?? 0) + count * BOND_ORDERS[line];
    }
  }
  return totals;
}

describe.each(PRESET_REACTIONS)('$name', reaction => {
  const equation = unwrapValue(parseEquation(reaction.equationText));

  it('has a balanced equation', () => {
    expect(getBalanceStatus(equation, equation.coefficients)).toBe('balanced');
  });

  it('gives every atom its usual number of bonds on both sides', () => {
    const expected = Object.fromEntries(
      tallyEquation(equation, equation.coefficients).map(({ quantity, reactantTotal }) => [
        quantity,
        reactantTotal * VALENCIES[quantity],
      ]),
    );

    expect(countBondsByElement(reaction.broken)).toEqual(expected);
    expect(countBondsByElement(reaction.made)).toEqual(expected);
  });
});

it.each([
  ['H₂ + Cl₂ → 2HCl', 679, 864, -185],
  ['2H₂ + O₂ → 2H₂O', 1370, 1856, -486],
  ['CH₄ + 2O₂ → CO₂ + 2H₂O', 2648, 3466, -818],
  ['N₂ + 3H₂ → 2NH₃', 2253, 2346, -93],
  ['2HBr → H₂ + Br₂', 732, 629, 103],
])('%s takes in %d and releases %d, a change of %d', (equationText, broken, made, change) => {
  const reaction = PRESET_REACTIONS.find(preset => preset.equationText === equationText);

  expect(sumBondEnergies(reaction.broken, DEFAULT_BOND_ENERGIES)).toBe(broken);
  expect(sumBondEnergies(reaction.made, DEFAULT_BOND_ENERGIES)).toBe(made);
  expect(calculateEnergyChange(reaction, DEFAULT_BOND_ENERGIES)).toBe(change);
});
