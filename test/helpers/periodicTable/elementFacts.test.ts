import { getElement } from '../../../src/helpers/chemistry/elements';
import {
  describeElementKind,
  describeGroup,
  formatPrintedMass,
  listElectronShells,
} from '../../../src/helpers/periodicTable/elementFacts';

it.each([
  [1, [1]],
  [10, [2, 8]],
  [17, [2, 8, 7]],
  [20, [2, 8, 8, 2]],
  [21, undefined],
])('gives atomic number %i the shells %j', (atomicNumber, expected) => {
  expect(listElectronShells(atomicNumber)).toEqual(expected);
});

it.each([
  ['H', 'Non-metal', 'None: it stands alone', '1'],
  ['Na', 'Metal', '1 (alkali metals)', '23'],
  ['Si', 'Non-metal, on the borderline', '4', '28'],
  ['Ar', 'Non-metal', '0 (noble gases)', '40'],
  ['Cu', 'Metal', 'Central block', '63.5'],
  ['Tc', 'Metal', 'Central block', '[97]'],
] as const)('describes %s as %s, group %s, mass %s', (symbol, ...expected) => {
  const element = getElement(symbol);

  expect([
    describeElementKind(element),
    describeGroup(element),
    formatPrintedMass(element),
  ]).toEqual(expected);
});
