import type { GlossaryTerm } from '../../types/notes';
import type { LetterGroup } from './groupTermsByLetter';

type RowFrame = { letter: string; offset: number; height: number };
export type HeadingRowLayout = RowFrame & { kind: 'heading' };
export type TermRowLayout = RowFrame & {
  kind: 'term';
  term: GlossaryTerm;
  lineCount: number;
  isFirst: boolean;
  isLast: boolean;
};
export type GlossaryRowLayout = HeadingRowLayout | TermRowLayout;

export type GlossaryMetrics = {
  headingHeight: number;
  /** The height of a term's row without the lines of its name. */
  baseRowHeight: number;
  lineHeight: number;
  charactersPerLine: number;
};

/** Wraps at spaces and hyphens, and inside any word that is longer than a line. */
function countLines(text: string, charactersPerLine: number): number {
  let lineCount = 0;
  let freeLength = 0;
  for (const { length } of text.split(/[ -]/)) {
    if (length < freeLength) {
      freeLength -= length + 1;
    } else {
      const wordLineCount = Math.ceil(length / charactersPerLine);
      lineCount += wordLineCount;
      freeLength = wordLineCount * charactersPerLine - length;
    }
  }
  return lineCount;
}

/** Fixes every row's frame in advance, so that a virtualised list can jump to an unrendered row. */
export function layOutGlossary(
  groups: LetterGroup[],
  metrics: GlossaryMetrics,
): GlossaryRowLayout[] {
  const rows: GlossaryRowLayout[] = [];
  let offset = 0;
  for (const { letter, terms } of groups) {
    rows.push({ kind: 'heading', letter, offset, height: metrics.headingHeight });
    offset += metrics.headingHeight;
    for (const [index, term] of terms.entries()) {
      const lineCount = countLines(term.term, metrics.charactersPerLine);
      const height = metrics.baseRowHeight + lineCount * metrics.lineHeight;
      const isFirst = index === 0;
      const isLast = index === terms.length - 1;
      rows.push({ kind: 'term', letter, offset, height, term, lineCount, isFirst, isLast });
      offset += height;
    }
  }
  return rows;
}

/** The letter of the row at `offset`. A tolerance of 1 absorbs the rounding of scroll offsets. */
export function findLetterAtOffset(rows: GlossaryRowLayout[], offset: number): string | undefined {
  return rows.find(row => row.offset + row.height > offset + 1)?.letter;
}
