import type { Box, Point } from '../../../types/scene';
import { listIndexes } from '../../figures/geometry';

/** Lengths in the particle box are in scene units, which the screen scales to its width. */
export const BOX_WIDTH = 320;
export const BOX_HEIGHT = 136;
export const PARTICLE_RADIUS = 4;
export const GRAIN_SIZE = 12;

const LUMP_GRAINS_PER_SIDE = 4;
const FLOOR_GAP = 3;
/** Every second grain of powder is suspended this far above the floor. */
const SUSPENSION_HEIGHT = 30;

/** Splits the same 16 grains into square pieces. Each level doubles their total perimeter. */
export function layOutPieces(surfaceAreaIndex: number): Box[] {
  const grainsPerSide = LUMP_GRAINS_PER_SIDE / 2 ** surfaceAreaIndex;
  const pieceCount = 4 ** surfaceAreaIndex;
  const size = grainsPerSide * GRAIN_SIZE;
  return listIndexes(pieceCount).map(index => {
    const isSuspended = grainsPerSide === 1 && index % 2 === 1;
    return {
      x: (BOX_WIDTH * (index + 1)) / (pieceCount + 1) - size / 2,
      y: BOX_HEIGHT - FLOOR_GAP - size - (isSuspended ? SUSPENSION_HEIGHT : 0),
      width: size,
      height: size,
    };
  });
}

export function listGrainCentres(surfaceAreaIndex: number): Point[] {
  return layOutPieces(surfaceAreaIndex).flatMap(({ x, y, width }) => {
    const offsets = listIndexes(width / GRAIN_SIZE).map(index => (index + 0.5) * GRAIN_SIZE);
    return offsets.flatMap(left => offsets.map(top => ({ x: x + left, y: y + top })));
  });
}
