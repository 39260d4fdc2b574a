import type { Point, Shape } from '../../types/scene';
import { listIndexes, offsetPoint } from './geometry';
import { traceCircle, traceCross } from './paths';

const TOP_ANGLE = -90;
const SIDE_COUNT = 4;

export type Electron = Point & { mark: 'dot' | 'cross' };

/** Returns the two positions of a pair of electrons on a shell of `radius`. */
export function positionPair(
  centre: Point,
  radius: number,
  angle: number,
  spacing: number,
): Point[] {
  const halfAngle = ((spacing / 2 / radius) * 180) / Math.PI;
  return [-halfAngle, halfAngle].map(offset => offsetPoint(centre, angle + offset, radius));
}

/**
 * Lists positions in filling order: one electron on each of four sides, then a partner for each.
 * The first shell, and a shell of more than eight, are spaced evenly.
 */
export function positionShellElectrons(
  electronCount: number,
  shell: { radius: number; isFirst: boolean; pairSpacing: number },
): Point[] {
  const centre = { x: 0, y: 0 };
  const isEvenlySpaced = shell.isFirst || electronCount === 2 || electronCount > SIDE_COUNT * 2;
  return listIndexes(electronCount).flatMap(index => {
    if (isEvenlySpaced) {
      return offsetPoint(centre, TOP_ANGLE + (360 * index) / electronCount, shell.radius);
    }
    const side = index % SIDE_COUNT;
    const angle = TOP_ANGLE + side * 90;
    if (side + SIDE_COUNT >= electronCount) {
      return offsetPoint(centre, angle, shell.radius);
    }
    const pair = positionPair(centre, shell.radius, angle, shell.pairSpacing);
    return pair[index < SIDE_COUNT ? 0 : 1] ?? [];
  });
}

/** Draws all dots as one shape and all crosses as another, over a gap in the shell lines. */
export function drawElectrons(electrons: Electron[], radius: number): Shape[] {
  const dots = electrons.filter(({ mark }) => mark === 'dot');
  const crosses = electrons.filter(({ mark }) => mark === 'cross');
  return [
    { path: crosses.map(cross => traceCircle(cross, radius)).join(''), fill: 'surface' },
    { path: dots.map(dot => traceCircle(dot, radius)).join(''), fill: 'blue' },
    {
      path: crosses.map(cross => traceCross(cross, radius * 1.1)).join(''),
      stroke: 'pink',
      strokeWidth: radius * 0.55,
    },
  ];
}
