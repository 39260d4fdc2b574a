import { joinDetails } from '../../../src/helpers/text/joinDetails';

it('continues in lower case on one line', () => {
  expect(joinDetails(['4 notes', false, 'Not started'], false)).toBe('4 notes · not started');
});

it('keeps the capitals on stacked lines', () => {
  expect(joinDetails(['4 notes', false, 'Not started'], true)).toBe('4 notes\nNot started');
});
