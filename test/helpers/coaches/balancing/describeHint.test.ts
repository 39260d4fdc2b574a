import { parseEquation } from '../../../../src/helpers/chemistry/parseEquation';
import { analyseEquation } from '../../../../src/helpers/coaches/balancing/analyseEquation';
import { describeHint } from '../../../../src/helpers/coaches/balancing/describeHint';
import { findHint } from '../../../../src/helpers/coaches/balancing/findHint';
import { unwrapValue } from '../../../support/unwrapResult';

it('names the formula whose fraction is cleared', () => {
  const equation = unwrapValue(parseEquation('Fe2O3 + C -> Fe + CO2'));
  const coefficients = [1, 1, 2, 1];
  const hint = findHint(equation, analyseEquation(equation), coefficients);

  expect(describeHint(equation, coefficients, hint)[2]).toContain('CO₂ can be 3 instead of 1½');
});
