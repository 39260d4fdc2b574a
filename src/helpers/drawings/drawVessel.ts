import type { Pair, PathShape, Vessel } from '../../types/drawings';
import { createSolidPaint, FINE_LINE, OUTLINE } from './paints';
import { createPath, traceRoundedLine, traceScale } from './pathData';

const NECK_RADIUS = 9;
const CONICAL_NECK_FRACTION = 0.3;

/** Traces a vessel's wall from `depth` below its mouth, round the base and up to the same depth. */
type WallTracer = (size: Pair, depth: number) => string;

function traceSymmetricWall(leftPoints: Pair[], cornerRadius: number): string {
  const rightPoints = leftPoints.map(([x, y]): Pair => [-x, y]).reverse();
  return traceRoundedLine([...leftPoints, ...rightPoints], cornerRadius);
}

function traceStraightWall([width, height]: Pair, depth: number): string {
  const x = -width / 2;
  return traceSymmetricWall(
    [
      [x, depth],
      [x, height],
    ],
    7,
  );
}

function traceConicalWall([width, height]: Pair, depth: number): string {
  const neckLength = height * CONICAL_NECK_FRACTION;
  const slope = (width / 2 - NECK_RADIUS) / (height - neckLength);
  const start: Pair = [-NECK_RADIUS - slope * Math.max(0, depth - neckLength), depth];
  const shoulder: Pair[] = depth < neckLength ? [[-NECK_RADIUS, neckLength]] : [];
  return traceSymmetricWall([start, ...shoulder, [-width / 2, height]], 9);
}

/** A parallel neck of `neckRadius` that opens into a circular base as wide as the vessel. */
function traceBulbWall([width, height]: Pair, depth: number, neckRadius: number): string {
  const radius = width / 2;
  const centreY = height - radius;
  const arcY = Math.max(depth, centreY - Math.sqrt(radius ** 2 - neckRadius ** 2));
  const arcX = Math.sqrt(radius ** 2 - (arcY - centreY) ** 2);
  const largeArcFlag = arcY < centreY ? 1 : 0;
  return `M${-arcX},${depth}V${arcY}A${radius},${radius} 0 ${largeArcFlag} 0 ${arcX},${arcY}V${depth}`;
}

function traceBasinWall([width, height]: Pair, depth: number): string {
  const x = (width / 2) * Math.sqrt(1 - (depth / height) ** 2);
  return `M${-x},${depth}A${width / 2},${height} 0 0 0 ${x},${depth}`;
}

const WALL_TRACERS: Record<Vessel['kind'], WallTracer> = {
  beaker: traceStraightWall,
  cylinder: traceStraightWall,
  conicalFlask: traceConicalWall,
  roundFlask: (size, depth) => traceBulbWall(size, depth, NECK_RADIUS),
  testTube: (size, depth) => traceBulbWall(size, depth, size[0] / 2),
  basin: traceBasinWall,
};

/** The origin is the centre of the vessel's mouth. */
export function drawVessel({ kind, size, contents = [], hasBung }: Vessel): PathShape[] {
  const [width, height] = size;
  const traceWall = WALL_TRACERS[kind];
  const wall = traceWall(size, 0);
  const mouthRadius = kind === 'conicalFlask' || kind === 'roundFlask' ? NECK_RADIUS : width / 2;
  const lip = `M${-mouthRadius},0l-2.5,-2M${mouthRadius},0l2.5,-2`;
  const shapes = [
    createPath(wall, { fill: 'glass' }),
    ...contents.map(({ colour, level }) =>
      createPath(traceWall(size, height * (1 - level)), { fill: colour }),
    ),
    createPath(hasBung ? wall : wall + lip, OUTLINE),
  ];
  if (kind === 'cylinder') {
    shapes.push(createPath(traceScale(-width / 2, 14, height - 8, width / 3), FINE_LINE));
  }
  if (hasBung) {
    const top = mouthRadius + 2;
    const bung = `M${-top},-6H${top}L${mouthRadius},1V9H${-mouthRadius}V1Z`;
    shapes.push(createPath(bung, createSolidPaint('copper')));
  }
  return shapes;
}
