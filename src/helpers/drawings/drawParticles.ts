import type { DrawingPartOfKind, Pair, PathShape, Shape } from '../../types/drawings';
import { createTextLine, MIN_FONT_SIZE } from './createTextLine';
import { createPath, formatPoint, parsePoints, traceCircles } from './pathData';

/** Charge signs are strokes, not text, so that a whole lattice of them is one SVG element. */
function drawSigns(centres: Pair[], radius: number, isPositive: boolean): PathShape {
  const arm = Math.min(radius * 0.5, 4.5);
  const strokes = centres.map(([x, y]) => {
    const horizontal = `M${formatPoint([x - arm, y])}h${2 * arm}`;
    return isPositive ? `${horizontal}M${formatPoint([x, y - arm])}v${2 * arm}` : horizontal;
  });
  return createPath(strokes.join(''), { stroke: 'ink', strokeWidth: radius < 7 ? 1.2 : 1.6 });
}

export function drawParticles(part: DrawingPartOfKind<'particles'>): Shape[] {
  const { radius, colour, symbol } = part;
  const centres = parsePoints(part.centres);
  const discs = createPath(traceCircles(centres, radius), {
    fill: colour,
    stroke: colour === 'carbon' ? 'textMuted' : 'ink',
    strokeWidth: 0.8,
  });
  if (symbol === undefined) {
    const highlights = centres.map(([x, y]): Pair => [x - radius * 0.3, y - radius * 0.32]);
    const highlightPaint = { fill: 'white', fillOpacity: 0.45 } as const;
    return [discs, createPath(traceCircles(highlights, radius * 0.32), highlightPaint)];
  }
  if (symbol === '+' || symbol === '−') {
    return [discs, drawSigns(centres, radius, symbol === '+')];
  }
  return [discs, ...centres.map(centre => createTextLine(symbol, centre, MIN_FONT_SIZE, 'ink'))];
}

export function drawBubbles(centres: Pair[]): PathShape[] {
  const circles = centres.map((centre, index) =>
    traceCircles([centre], index % 2 === 0 ? 2.3 : 1.6),
  );
  return [
    createPath(circles.join(''), {
      fill: 'white',
      fillOpacity: 0.6,
      stroke: 'blue',
      strokeWidth: 0.8,
    }),
  ];
}
