import type { Pair, PathShape } from '../../types/drawings';
import { createSolidPaint, FINE_LINE, GLASS, OUTLINE } from './paints';
import { createPath, traceCircles, traceRectangle, traceScale } from './pathData';

/** A clamp stand. The origin is the top of the rod, and the base extends to the right. */
export function drawStand([width, height]: Pair): PathShape[] {
  return [
    createPath(traceRectangle([-2, 0], [4, height - 4], 2), createSolidPaint('steel')),
    createPath(traceRectangle([-10, height - 6], [width, 6], 2), createSolidPaint('carbon')),
  ];
}

/** The origin is the top of the stem. */
export function drawThermometer([width, height]: Pair): PathShape[] {
  const bulbRadius = width * 0.62;
  const bulbY = height - bulbRadius;
  return [
    createPath(
      traceRectangle([-width / 2, 0], [width, bulbY], width / 2),
      createSolidPaint('glass'),
    ),
    createPath(traceScale(-width / 2, 6, bulbY - 10, width / 2), {
      ...FINE_LINE,
      strokeWidth: 0.6,
    }),
    createPath(`M0,${height * 0.3}V${bulbY}`, { stroke: 'red', strokeWidth: 1.8 }),
    createPath(traceCircles([[0, bulbY]], bulbRadius), createSolidPaint('red')),
  ];
}

/**
 * The water jacket of a Liebig condenser, along the x axis from the origin. The outlet is on top
 * at the near end and the inlet is underneath at the far end. Its inner tube is a `tubing` part.
 */
export function drawCondenser([length, diameter]: Pair): PathShape[] {
  const radius = diameter / 2;
  const upperWall = `M17,${-radius - 9}v9H${length - 6}q6,0 6,6V${radius - 6}q0,6 -6,6h-5v9`;
  const lowerWall = `${length - 17},${radius + 9}v-9H6q-6,0 -6,-6V${6 - radius}q0,-6 6,-6h5v-9`;
  return [
    createPath(`${upperWall}L${lowerWall}Z`, { fill: 'water' }),
    createPath(`${upperWall}M${lowerWall}`, OUTLINE),
  ];
}

/** A funnel lined with filter paper. The origin is the centre of its rim. */
export function drawFilterFunnel([width, height]: Pair): PathShape[] {
  const radius = width / 2;
  const coneDepth = width * 0.62;
  const leftWall = `M${-radius},0L-3,${coneDepth}V${height}`;
  const rightWall = `3,${height - 4}V${coneDepth}L${radius},0`;
  return [
    createPath(`${leftWall}L${rightWall}`, GLASS),
    createPath(`M${2 - radius},-6H${radius - 2}L0,${coneDepth - 3}Z`, createSolidPaint('white')),
  ];
}

/** A d.c. supply, positive on the left. The origin is its centre. */
export function drawPowerSupply([width, height]: Pair): PathShape[] {
  const x = width / 4;
  const body = traceRectangle([-width / 2, -height / 2], [width, height], 5);
  return [
    createPath(body, { ...OUTLINE, fill: 'surfaceMuted' }),
    createPath(`M${-x - 4},0h8M${-x},-4v8`, { stroke: 'pink', strokeWidth: 2 }),
    createPath(`M${x - 4},0h8`, { stroke: 'blue', strokeWidth: 2 }),
  ];
}

export function drawTubing(d: string): PathShape[] {
  return [
    createPath(d, { stroke: 'textMuted', strokeWidth: 6.4, hasFlatEnds: true }),
    createPath(d, { stroke: 'glass', strokeWidth: 3.8 }),
  ];
}
