import { preventAwkwardBreaks } from '../text/preventAwkwardBreaks';

/** Upper bounds of the semi-bold glyph advances, in em, with the characters that have them. */
const ADVANCE_GROUPS: [number, string][] = [
  [0.3, ' \u00a0ijl‘’'],
  [0.4, "!',.:;·()/[]frt¹₁ᵣ"],
  [0.5, '1I-–°⁰²³⁴⁵⁶⁷⁸⁹⁺⁻₀₂₃₄₅₆₇₈₉ₙ'],
  [0.6, '7FJLaceksvxyz?“”'],
  [0.65, '235689EPbdghnopqu'],
  [0.7, '04BRSTZ+<=>×÷−'],
  [0.8, 'ACDGHKNOQUVXYΔ'],
  [0.95, 'Mmw'],
];
const DEFAULT_ADVANCE_EM = 1.05;
const REGULAR_WIDTH_RATIO = 0.96;

const ADVANCES_EM = new Map(
  ADVANCE_GROUPS.flatMap(([advanceEm, characters]) =>
    [...characters].map(character => [character, advanceEm] as const),
  ),
);

/** The offset from a line's centre to its baseline. The platforms disagree on `alignmentBaseline`. */
export const HALF_CAP_HEIGHT_EM = 0.364;

type Font = { fontSize: number; isBold: boolean };

/** Estimates the width of one line in Limewater Sans. SVG text cannot be measured before it is drawn. */
export function measureText(text: string, { fontSize, isBold }: Font): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += ADVANCES_EM.get(character) ?? DEFAULT_ADVANCE_EM;
  }
  return widthEm * fontSize * (isBold ? 1 : REGULAR_WIDTH_RATIO);
}

/** A number and its unit count as one word. Word joiners are dropped, since only spaces break. */
function splitIntoWords(text: string): string[] {
  return preventAwkwardBreaks(text)
    .replace(/\u2060/g, '')
    .split(/[ \n]+/);
}

/** The narrowest width at which `text` wraps without splitting a word. */
export function measureLongestWord(text: string, font: Font): number {
  return Math.max(...splitIntoWords(text).map(word => measureText(word, font)));
}

/** Breaks `text` at spaces, and inside a word only if that word alone exceeds `maxWidth`. */
export function wrapText(text: string, font: Font, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of splitIntoWords(text)) {
    if (line !== '' && measureText(`${line} ${word}`, font) <= maxWidth) {
      line += ` ${word}`;
      continue;
    }
    if (line !== '') {
      lines.push(line);
    }
    const pieces = splitWord(word, font, maxWidth);
    line = pieces.pop() ?? '';
    lines.push(...pieces);
  }
  return line === '' ? lines : [...lines, line];
}

function splitWord(word: string, font: Font, maxWidth: number): string[] {
  if (measureText(word, font) <= maxWidth) {
    return [word];
  }
  const pieces: string[] = [];
  let piece = '';
  for (const character of word) {
    if (piece !== '' && measureText(piece + character, font) > maxWidth) {
      pieces.push(piece);
      piece = '';
    }
    piece += character;
  }
  return [...pieces, piece];
}
