import { splitEquation } from '../../../src/helpers/notes/splitEquation';

it.each([
  ['2H₂ + O₂ → 2H₂O', ['2H₂ + O₂ →', '2H₂O']],
  ['N₂ + 3H₂ ⇌ 2NH₃', ['N₂ + 3H₂ ⇌', '2NH₃']],
  ['n = 4.4 ÷ 44 = 0.1', ['n =', '4.4 ÷ 44 = 0.1']],
  ['CH₂=CH₂ + H₂ → C₂H₆', ['CH₂=CH₂ + H₂ →', 'C₂H₆']],
  ['CₙH₂ₙ', ['CₙH₂ₙ']],
])('splits %s at its first relation', (equation, expectedSides) => {
  expect(splitEquation(equation)).toEqual(expectedSides);
});
