import type { DrawingColour, Pair, PathShape } from '../../types/drawings';
import { createSolidPaint } from './paints';
import { createPath, traceCircles, traceRectangle } from './pathData';

function traceFlame(width: number, height: number, baseY: number): string {
  const radius = width / 2;
  const widestY = baseY - radius;
  const controlY = baseY - height * 0.62;
  return (
    `M0,${baseY - height}Q${-radius},${controlY} ${-radius},${widestY}` +
    `A${radius},${radius} 0 0 0 ${radius},${widestY}Q${radius},${controlY} 0,${baseY - height}Z`
  );
}

/** The origin is the flame's tip. */
export function drawFlame([width, height]: Pair, colour: DrawingColour): PathShape[] {
  return [
    createPath(traceFlame(width, height, height), { fill: colour, fillOpacity: 0.55 }),
    createPath(traceFlame(width * 0.55, height * 0.56, height), { fill: colour }),
  ];
}

/** A lit Bunsen burner. The origin is the flame's tip. */
export function drawBurner([width, height]: Pair): PathShape[] {
  const barrelWidth = width * 0.28;
  const barrelTop = height * 0.4;
  const baseTop = height - width * 0.2;
  const collarTop = baseTop - barrelWidth * 1.2;
  const barrel = traceRectangle([-barrelWidth / 2, barrelTop], [barrelWidth, baseTop - barrelTop]);
  const collar = traceRectangle(
    [-barrelWidth * 0.65, collarTop],
    [barrelWidth * 1.3, barrelWidth],
    1,
  );
  const base = `M${-width / 2},${height}Q${-width * 0.4},${baseTop} 0,${baseTop}Q${width * 0.4},${baseTop} ${width / 2},${height}Z`;
  return [
    ...drawFlame([barrelWidth * 1.5, barrelTop + 2], 'azure'),
    createPath(barrel, createSolidPaint('steel')),
    createPath(collar, createSolidPaint('amber')),
    createPath(traceCircles([[0, collarTop + barrelWidth / 2]], barrelWidth / 5), {
      fill: 'carbon',
    }),
    createPath(base, createSolidPaint('carbon')),
  ];
}

/** The origin is the centre of the tripod's top surface. */
export function drawTripod([width, height]: Pair): PathShape[] {
  const legTop = width / 2 - 8;
  const legs = `M${-legTop},3L${-width / 2},${height - 1}M${legTop},3L${width / 2},${height - 1}`;
  return [
    createPath(legs, { stroke: 'textMuted', strokeWidth: 2.6 }),
    createPath(traceRectangle([-width / 2, 1], [width, 3.5], 1.5), createSolidPaint('steel')),
  ];
}
