import { sumValues } from './geometry';
import { measureLongestWord, measureText } from './measureText';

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
    const shortfalls = widths.map((current, index) => Math.max(0, (targets[index] ?? 0) - current));
    const spareWidth = Math.max(0, width - sumValues(widths));
    const share = Math.min(1, spareWidth / (sumValues(shortfalls) || 1));
    widths = widths.map((current, index) => current + (shortfalls[index] ?? 0) * share);
  }
  return widths;
}
