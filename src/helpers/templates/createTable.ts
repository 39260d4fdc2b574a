import type { FigureOfKind } from '../../types/figures';

export function createTable(
  description: string,
  columns: string[],
  rows: string[][],
): FigureOfKind<'table'> {
  return { kind: 'table', description, columns, rows };
}
