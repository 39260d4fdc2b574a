import type { Box, Label, LabelStyle, Point } from '../../types/scene';
import { areBoxesOverlapping, isBoxInside, listIndexes, offsetPoint } from './geometry';
import { anchorLabel, createLabel } from './labels';
import type { LegendEntry } from './layOutLegend';
import { measureLongestWord } from './measureText';

const CLEARANCE = 3;
const SEARCH_STEP = 4;
const SEARCH_ANGLES = [270, 90, 0, 180, 315, 225, 45, 135];
const WRAP_WIDTHS = [130, 90, 60];
const MAX_FOOTNOTE_DISTANCE = 48;

/** The state of a plot while its labels are placed one by one. */
export type Placement = {
  bounds: Box;
  /** Samples of every line and mark that a label must not cover. */
  obstacles: Point[];
  labels: Label[];
  legendEntries: LegendEntry[];
};

export function isPositionFree(box: Box, { bounds, obstacles, labels }: Placement): boolean {
  const left = box.x - CLEARANCE;
  const right = box.x + box.width + CLEARANCE;
  const top = box.y - CLEARANCE;
  const bottom = box.y + box.height + CLEARANCE;
  return (
    isBoxInside(box, bounds) &&
    !labels.some(label => areBoxesOverlapping(box, label, CLEARANCE)) &&
    !obstacles.some(({ x, y }) => x > left && x < right && y > top && y < bottom)
  );
}

/** Lists the distinct ways to wrap `text` without splitting a word, widest first. */
export function listWrappings(text: string, style: LabelStyle): Label[] {
  const minWidth = measureLongestWord(text, style);
  return WRAP_WIDTHS.map(width => createLabel(text, style, Math.max(width, minWidth))).filter(
    (label, index, labels) => label.width !== labels[index - 1]?.width,
  );
}

/** Returns one of `wrappings` at the free position nearest to `centre`, within `maxDistance`. */
export function findNearestPosition(
  wrappings: Label[],
  centre: Point,
  maxDistance: number,
  placement: Placement,
): Label | undefined {
  for (const stepIndex of listIndexes(Math.floor(maxDistance / SEARCH_STEP) + 1)) {
    for (const wrapping of wrappings) {
      for (const angle of stepIndex === 0 ? [0] : SEARCH_ANGLES) {
        const point = offsetPoint(centre, angle, stepIndex * SEARCH_STEP);
        const label = anchorLabel(wrapping, 'centre', point);
        if (isPositionFree(label, placement)) {
          return label;
        }
      }
    }
  }
  return undefined;
}

/** For text that does not fit: puts a number near `centre` and the text in the legend. */
export function addFootnote(
  text: string,
  style: LabelStyle,
  centre: Point,
  placement: Placement,
): void {
  const key = `(${placement.legendEntries.filter(entry => !entry.sample).length + 1})`;
  const marker = findNearestPosition(
    [createLabel(key, style)],
    centre,
    MAX_FOOTNOTE_DISTANCE,
    placement,
  );
  placement.labels.push(...(marker ? [marker] : []));
  placement.legendEntries.push({ text: marker ? `${key} ${text}` : text });
}

/** Adds `text` at the free position nearest to `centre`, or as a footnote if there is none. */
export function addLabelNear(
  text: string,
  style: LabelStyle,
  centre: Point,
  placement: Placement,
): void {
  const label = findNearestPosition(listWrappings(text, style), centre, 32, placement);
  if (label) {
    placement.labels.push(label);
  } else {
    addFootnote(text, style, centre, placement);
  }
}
