import type { Bounce } from '../../../types/rates';
import type { Box, Point } from '../../../types/scene';
import { BOX_HEIGHT, BOX_WIDTH, PARTICLE_RADIUS } from './particleBox';

/** The least distance that a particle covers before it turns back. */
const OUTWARD_DISTANCE = 480;
/** Stops a particle from hitting the surface that it has just left. */
const MIN_FLIGHT_DISTANCE = 1e-6;

/** `axis` is the component of the direction that the bounce reverses. */
type Hit = { distance: number; axis: keyof Point; outcome: Bounce['outcome'] };

/** Returns the distances along a ray at which one coordinate enters and leaves `min` to `max`. */
function findCrossings(
  start: number,
  direction: number,
  min: number,
  max: number,
): [number, number] {
  const distances = [(min - start) / direction, (max - start) / direction];
  return [Math.min(...distances), Math.max(...distances)];
}

/** Intersects a ray with `box`, grown on every side by `margin` (the slab method). */
function intersectBox(
  start: Point,
  direction: Point,
  { x, y, width, height }: Box,
  margin: number,
): Record<keyof Point, [number, number]> {
  return {
    x: findCrossings(start.x, direction.x, x - margin, x + width + margin),
    y: findCrossings(start.y, direction.y, y - margin, y + height + margin),
  };
}

function findNextHit(start: Point, direction: Point, pieces: readonly Box[]): Hit {
  const container = { x: 0, y: 0, width: BOX_WIDTH, height: BOX_HEIGHT };
  const walls = intersectBox(start, direction, container, -PARTICLE_RADIUS);
  const wallAxis = walls.x[1] < walls.y[1] ? 'x' : 'y';
  let hit: Hit = { distance: walls[wallAxis][1], axis: wallAxis, outcome: 'wall' };
  for (const piece of pieces) {
    const crossings = intersectBox(start, direction, piece, PARTICLE_RADIUS);
    const axis = crossings.x[0] > crossings.y[0] ? 'x' : 'y';
    const [distance] = crossings[axis];
    const exitDistance = Math.min(crossings.x[1], crossings.y[1]);
    if (distance > MIN_FLIGHT_DISTANCE && distance < Math.min(exitDistance, hit.distance)) {
      hit = { distance, axis, outcome: 'failed' };
    }
  }
  return hit;
}

/**
 * Follows a particle from the top wall at a steady speed. At a wall it turns back along its own
 * path, which closes the path so that the animation repeats without a jump.
 */
export function traceParticle(
  startX: number,
  angleDegrees: number,
  pieces: readonly Box[],
): Bounce[] {
  const angle = (angleDegrees * Math.PI) / 180;
  const direction = { x: Math.cos(angle), y: Math.sin(angle) };
  let last: Bounce = { x: startX, y: PARTICLE_RADIUS, time: 0, outcome: 'wall' };
  const outward = [last];
  // At unit speed, time equals distance until the final scaling.
  while (last.time < OUTWARD_DISTANCE || last.outcome !== 'wall') {
    const { distance, axis, outcome } = findNextHit(last, direction, pieces);
    last = {
      x: last.x + direction.x * distance,
      y: last.y + direction.y * distance,
      time: last.time + distance,
      outcome,
    };
    outward.push(last);
    direction[axis] *= -1;
  }
  const cycleTime = 2 * last.time;
  const inward = outward
    .slice(0, -1)
    .reverse()
    .map(bounce => ({ ...bounce, time: cycleTime - bounce.time }));
  return [...outward, ...inward].map(bounce => ({ ...bounce, time: bounce.time / cycleTime }));
}
