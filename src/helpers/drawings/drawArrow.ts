import type { DrawingPartOfKind, Pair, PathShape } from '../../types/drawings';
import {
  createPath,
  formatPoint,
  measureDistance,
  getPointTowards,
  parsePoints,
  traceRoundedLine,
} from './pathData';

const HALF_WAVELENGTH = 8;
const WAVE_CONTROL_OFFSET = 7;

function traceWave(start: Pair, end: Pair): string {
  const curves = Array.from(
    { length: Math.floor(measureDistance(start, end) / HALF_WAVELENGTH) },
    (_, index) => {
      const offset = index % 2 === 0 ? WAVE_CONTROL_OFFSET : -WAVE_CONTROL_OFFSET;
      const control = getPointTowards(start, end, (index + 0.5) * HALF_WAVELENGTH, offset);
      const node = getPointTowards(start, end, (index + 1) * HALF_WAVELENGTH);
      return `Q${formatPoint(control)} ${formatPoint(node)}`;
    },
  );
  return `M${formatPoint(start)}${curves.join('')}L${formatPoint(end)}`;
}

/** The head is at the last point. A `wavy` arrow has only the last segment. */
export function drawArrow({ points, colour, style }: DrawingPartOfKind<'arrow'>): PathShape[] {
  const route = parsePoints(points);
  const [previous, tip] = route.slice(-2);
  if (!previous || !tip) {
    throw new Error(`points must hold at least two points, but is "${points}"`);
  }
  const strokeWidth = style === 'bold' ? 3.4 : 1.8;
  const headLength = 3 + strokeWidth * 2;
  const neck = getPointTowards(tip, previous, headLength - 1);
  const shaft =
    style === 'wavy'
      ? traceWave(previous, neck)
      : traceRoundedLine([...route.slice(0, -1), neck], style === 'curved' ? Infinity : 6);
  const barbs = [0.55, -0.55].map(ratio =>
    getPointTowards(tip, previous, headLength, headLength * ratio),
  );
  return [
    createPath(shaft, { stroke: colour, strokeWidth }),
    createPath(`M${[tip, ...barbs].map(formatPoint).join(' ')}Z`, { fill: colour }),
  ];
}
