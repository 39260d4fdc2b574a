import type { FigureOfKind } from '../../types/figures';
import type { Scene } from '../../types/scene';
import { arrangeTiles } from './arrangeTiles';
import { createStructureTile } from './createStructureTile';
import type { StructureSize } from './structureMetrics';

const LARGEST_SIZE: StructureSize = { fontSize: 15, bondLength: 12 };
const SMALLER_SIZES: StructureSize[] = [
  { fontSize: 14, bondLength: 9 },
  { fontSize: 13, bondLength: 8 },
  { fontSize: 12, bondLength: 6 },
];
/** The height ratio below which a smaller size has saved whole rows, not only its own reduction. */
const ROW_SAVING_RATIO = 0.6;

/** Uses the largest size that fits `width`, or the next one if that needs far fewer rows. */
export function layOutDisplayedFormula(
  { structures }: FigureOfKind<'displayedFormula'>,
  width: number,
): Scene {
  const layOutAt = (size: StructureSize): Scene =>
    arrangeTiles(
      structures.map(structure => createStructureTile(structure, size)),
      width,
    );
  let scene = layOutAt(LARGEST_SIZE);
  for (const size of SMALLER_SIZES) {
    const smallerScene = layOutAt(size);
    if (Math.round(scene.width) <= width && smallerScene.height > scene.height * ROW_SAVING_RATIO) {
      break;
    }
    scene = smallerScene;
  }
  return scene;
}
