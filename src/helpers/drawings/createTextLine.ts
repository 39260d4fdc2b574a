import type { DrawingColour, Pair, TextShape } from '../../types/drawings';

export const MIN_FONT_SIZE = 12;

/** Half the font's cap height in ems. The platforms disagree on `alignmentBaseline`. */
const BASELINE_OFFSET_EM = 0.36;

/** A semi-bold line of text centred on the given point. */
export function createTextLine(
  text: string,
  [x, y]: Pair,
  fontSize: number,
  colour: DrawingColour,
): TextShape {
  const baseline = y + fontSize * BASELINE_OFFSET_EM;
  return {
    kind: 'text',
    text,
    x,
    y: baseline,
    anchor: 'middle',
    font: 'semiBold',
    fontSize,
    colour,
  };
}
