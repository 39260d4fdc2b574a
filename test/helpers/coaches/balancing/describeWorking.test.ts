import { parseEquation } from '../../../../src/helpers/chemistry/parseEquation';
import { describeWorking } from '../../../../src/helpers/coaches/balancing/describeWorking';
import { unwrapValue } from '../../../support/unwrapResult';

it('balances burning octane with a half, then doubles', () => {
  const equation = unwrapValue(parseEquation('C8H18 + O2 -> CO2 + H2O'));

  expect(describeWorking(equation, [2, 25, 16, 18])).toMatchObject({
    steps: [
      'Start with **1** in front of C₈H₁₈.',
      'To match carbon, put **8** in front of CO₂.',
      'To match hydrogen, put **9** in front of H₂O.',
      'To match oxygen, put **12½** in front of O₂.',
      'Multiply every number by **2** to make them all whole.',
    ],
    answer: '2C₈H₁₈ + 25O₂ → 16CO₂ + 18H₂O',
  });
});
