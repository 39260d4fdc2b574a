import type { Box, Label, LabelStyle, Point } from '../../types/scene';
import { isPositionFree, listWrappings, type Placement } from './labelPlacement';

/** Positions along a series at which a label is tried, in order of preference. */
const ANCHOR_FRACTIONS = [0.6, 0.5, 0.7, 0.4, 0.8, 0.3, 0.9, 0.2, 0.99, 0.1];
const DIRECTIONS = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: -1, y: -1 },
  { x: 1, y: 1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
] as const;
const LABEL_GAP = 4.5;
/** Distances from other series: the first is clearly unambiguous, the last is the least accepted. */
const SEPARATIONS = [22, 14, 9];

function isNearBox({ x, y }: Point, box: Box, distance: number): boolean {
  const gapX = Math.max(box.x - x, x - box.x - box.width, 0);
  const gapY = Math.max(box.y - y, y - box.y - box.height, 0);
  return gapX * gapX + gapY * gapY < distance * distance;
}

/** Finds a free position beside `samples` where the label cannot be read as another series' label. */
export function findSeriesLabelPosition(
  text: string,
  style: LabelStyle,
  samples: Point[],
  otherSamples: Point[],
  placement: Placement,
): Label | undefined {
  const anchors = ANCHOR_FRACTIONS.flatMap(
    fraction => samples[Math.floor(fraction * samples.length)] ?? [],
  );
  const candidates = listWrappings(text, style).flatMap(label =>
    anchors.flatMap(anchor =>
      DIRECTIONS.map(({ x, y }) => ({
        ...label,
        x: anchor.x + x * LABEL_GAP + ((x - 1) * label.width) / 2,
        y: anchor.y + y * LABEL_GAP + ((y - 1) * label.height) / 2,
      })),
    ),
  );
  for (const separation of SEPARATIONS) {
    const label = candidates.find(
      candidate =>
        isPositionFree(candidate, placement) &&
        !otherSamples.some(sample => isNearBox(sample, candidate, separation)),
    );
    if (label) {
      return label;
    }
  }
  return undefined;
}
