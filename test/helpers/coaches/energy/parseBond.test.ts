import { parseBond } from '../../../../src/helpers/coaches/energy/parseBond';

it.each([
  ['S=O', 'S=O'],
  [' H — S ', 'H–S'],
  ['Ｃ＃Ｎ', 'C≡N'],
  ['H-O', 'O–H'],
  ['N-C', 'C–N'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseBond(text, ['C–N'])).toEqual({ ok: true, value: expected });
});

it.each([
  ['SO', /two symbols/],
  ['H-O-H', /two symbols/],
  ['C-cl', /“cl” is not/],
])('explains "%s"', (text, message) => {
  expect(parseBond(text, []).error).toMatch(message);
});
