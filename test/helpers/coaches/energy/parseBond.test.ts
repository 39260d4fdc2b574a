import { parseBond } from '../../../../src/helpers/coaches/energy/parseBond';

it.each([
  ['S=O', 'S=O'],
  [' H — S ', 'H–S'],
  ['Ｃ＃Ｎ', 'C≡N'],
  ['H-O', 'O–H'],
  ['N-C', 'C–N'],
  ['c-h', 'C–H'],
  ['H-CL', 'H–Cl'],
  ['H-C1', 'H–Cl'],
])('reads "%s" as %s', (text, expected) => {
  expect(parseBond(text, ['C–N'])).toEqual({ ok: true, value: expected });
});

it.each([
  ['SO', /two symbols/],
  ['H-O-H', /two symbols/],
  ['CO-H', /“CO” is not/],
  ['C=H', /H makes only single bonds/],
  ['Cl#C', /Cl makes only single bonds/],
])('explains "%s"', (text, message) => {
  expect(parseBond(text, []).error).toMatch(message);
});
