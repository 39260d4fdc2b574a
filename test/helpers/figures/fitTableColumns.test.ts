import { fitTableColumns } from '../../../src/helpers/figures/fitTableColumns';
import { measureText } from '../../../src/helpers/figures/measureText';

const ROWS = [
  ['Metal', 'What you see'],
  ['Potassium', 'Floats, fizzes violently and burns with a lilac flame'],
];

it('gives spare width to the column that wraps', () => {
  const [first, second] = fitTableColumns(ROWS, { width: 254, fontSize: 14, cellPadding: 0 });

  expect(first).toBeCloseTo(measureText('Potassium', { fontSize: 14, isBold: true }));
  expect(first + second).toBeCloseTo(254);
});

it('exceeds the width rather than split a word', () => {
  const [first, second] = fitTableColumns(ROWS, { width: 254, fontSize: 28, cellPadding: 6 });

  expect(first + second).toBeGreaterThan(254);
});
