import { getCellWidth, listTableCells } from '../../../src/helpers/periodicTable/tableLayout';

it('gives each of the 90 printed elements its own position', () => {
  const positions = listTableCells().map(cell => `${cell.columnIndex},${cell.rowIndex}`);

  expect([positions.length, new Set(positions).size]).toEqual([90, 90]);
});

it('keeps hydrogen out of Group 1', () => {
  expect(listTableCells()[0]).toMatchObject({ element: { symbol: 'H' }, columnIndex: 7 });
});

it('fits all 18 columns on a tablet in landscape', () => {
  expect(getCellWidth(1008, 1) * 18).toBeLessThanOrEqual(1008);
});

it('keeps cells legible on a phone, and enlarges them with the text size', () => {
  expect([getCellWidth(304, 1), getCellWidth(304, 2)]).toEqual([62, 124]);
});
