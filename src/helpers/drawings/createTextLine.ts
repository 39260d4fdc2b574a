import type { DrawingColour, Pair, TextShape } from '../../types/drawings';
import { HALF_CAP_HEIGHT_EM } from '../figures/measureText';

export const MIN_FONT_SIZE = 12;

/** A semi-bold line of text centred on the given point. */
export function createTextLine(
  text: string,
  [x, y]: Pair,
  fontSize: number,
  colour: DrawingColour,
): TextShape {
  const baseline = y + fontSize * HALF_CAP_HEIGHT_EM;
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
