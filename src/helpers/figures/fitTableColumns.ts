import { sumValues } from './geometry';
import { measureLongestWord, measureText } from './measureText';

/** Shares spare width equally. A column stops at its target, which leaves more for the others. */
function expandColumns(widths: number[], targets: number[], totalWidth: number): number[] {
  const shortfalls = widths.map((width, index) => Math.max(0, (targets[index] ?? 0) - width));
  let spareWidth = Math.max(0, totalWidth - sumValues(widths));
  let maxGrowth = 0;
  [...shortfalls]
    .sort((first, second) => first - second)
    .forEach((shortfall, index) => {
      maxGrowth = Math.min(shortfall, spareWidth / (widths.length - index));
      spareWidth -= maxGrowth;
    });
  return widths.map((width, index) => width + Math.min(shortfalls[index] ?? 0, maxGrowth));
}

/**
 * Returns column widths that split no word of `rows`, whose first row is the header. They total
 * `width`, or more if the words need it. Spare width goes first to columns whose cells would wrap.
 */
export function fitTableColumns(
  rows: string[][],
  { width, fontSize, cellPadding }: { width: number; fontSize: number; cellPadding: number },
): number[] {
  const columns = (rows[0] ?? []).map((_, columnIndex) => {
    const cells = rows.map((row, rowIndex) => ({
      text: row[columnIndex] ?? '',
      font: { fontSize, isBold: rowIndex === 0 || columnIndex === 0 },
    }));
    const wordWidth = Math.max(...cells.map(({ text, font }) => measureLongestWord(text, font)));
    const bodyWidth = Math.max(...cells.slice(1).map(({ text, font }) => measureText(text, font)));
    const fullWidth = Math.max(...cells.map(({ text, font }) => measureText(text, font)));
    return { wordWidth, bodyWidth, fullWidth };
  });
  let widths = columns.map(({ wordWidth }) => wordWidth + cellPadding * 2);
  const targetLists = [
    columns.map(({ bodyWidth }) => bodyWidth + cellPadding * 2),
    columns.map(({ fullWidth }) => fullWidth + cellPadding * 2),
    columns.map(() => width),
  ];
  for (const targets of targetLists) {
    widths = expandColumns(widths, targets, width);
  }
  return widths;
}
