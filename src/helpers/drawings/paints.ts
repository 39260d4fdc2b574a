import type { DrawingColour, Paint } from '../../types/drawings';

export const OUTLINE: Paint = { stroke: 'textMuted', strokeWidth: 1.6 };
export const FINE_LINE: Paint = { stroke: 'textMuted', strokeWidth: 0.9 };
export const GLASS: Paint = { ...OUTLINE, fill: 'glass' };

export function createSolidPaint(fill: DrawingColour): Paint {
  return { fill, stroke: 'textMuted', strokeWidth: 1.2 };
}
