import { getBalanceStatus } from '../../../../src/helpers/chemistry/getBalanceStatus';
import { parseEquation } from '../../../../src/helpers/chemistry/parseEquation';
import { listCourseEquations } from '../../../../src/helpers/coaches/balancing/courseEquations';
import { unwrapValue } from '../../../support/unwrapResult';

function listStatuses(isBalanced) {
  return (['starter', 'standard', 'challenge', 'ionic'] as const)
    .flatMap(grade => listCourseEquations(grade, isBalanced))
    .map(({ text }) => getBalanceStatus(unwrapValue(parseEquation(text))));
}

it('offers at least 45 equations', () => {
  expect(listStatuses(false).length).toBeGreaterThanOrEqual(45);
});

it('leaves something to balance in every equation', () => {
  expect(new Set(listStatuses(false))).toEqual(new Set(['unbalanced']));
});

it('gives every equation its coefficients when isBalanced is set', () => {
  expect(new Set(listStatuses(true))).toEqual(new Set(['balanced']));
});
