import type { Box, Label, Shape } from '../../types/scene';
import { samplePolyline } from './curves';
import type { PositionedArrow } from './energyArrows';
import { areBoxesOverlapping, clampValue, createSquare, getBoundingBox } from './geometry';
import { addFootnote, isPositionFree, listWrappings, type Placement } from './labelPlacement';
import { anchorLabel, BOLD_STYLE } from './labels';
import { tracePolyline } from './paths';

const LABEL_GAPS = [5, 9, 16, 24, 32, 42, 54, 68];
const MAX_GAP_WITHOUT_LEADER = 9;
/** Positions along an arrow from its top, in order of preference. */
const LABEL_FRACTIONS = [0.5, 0.35, 0.65, 0.25, 0.8, 0.15];
const SHORT_ARROW_LENGTH = 16;

type Candidate = { label: Label; gap: number };

function getLineBox({ start, end }: Pick<PositionedArrow, 'start' | 'end'>): Box {
  return getBoundingBox([createSquare(start, 0), createSquare(end, 0)]);
}

/** Positions beside the arrow come first, unless it is too short to have a side. */
function listCandidates(wrappings: Label[], { x, y, height }: Box, bounds: Box): Candidate[] {
  const listAtEachGap = (listLabels: (wrapping: Label, gap: number) => Label[]): Candidate[] =>
    LABEL_GAPS.flatMap(gap =>
      wrappings.flatMap(wrapping => listLabels(wrapping, gap)).map(label => ({ label, gap })),
    );
  const beside = listAtEachGap((wrapping, gap) =>
    LABEL_FRACTIONS.flatMap(fraction => [
      anchorLabel(wrapping, 'left', { x: x + gap, y: y + height * fraction }),
      anchorLabel(wrapping, 'right', { x: x - gap, y: y + height * fraction }),
    ]),
  );
  const beyond = listAtEachGap((wrapping, gap) => {
    const inset = wrapping.width / 2 + 1;
    const centreX = clampValue(x, bounds.x + inset, bounds.x + bounds.width - inset);
    return [
      anchorLabel(wrapping, 'bottom', { x: centreX, y: y - gap }),
      anchorLabel(wrapping, 'top', { x: centreX, y: y + height + gap }),
    ];
  });
  return height < SHORT_ARROW_LENGTH
    ? [...beside, ...beyond].sort((first, second) => first.gap - second.gap)
    : [...beside, ...beyond];
}

/** Adds the label as near to its arrow as it fits, and returns its leader line if it needs one. */
export function addArrowLabel(
  arrow: PositionedArrow,
  arrows: PositionedArrow[],
  placement: Placement,
): Shape[] {
  const box = getLineBox(arrow);
  const style = { ...BOLD_STYLE, colour: arrow.colour };
  const leaderObstacles = [
    ...arrows.filter(other => other !== arrow).map(getLineBox),
    ...placement.labels,
  ];
  for (const { label, gap } of listCandidates(
    listWrappings(arrow.label, style),
    box,
    placement.bounds,
  )) {
    const start = {
      x: box.x,
      y: clampValue(label.y + label.height / 2, box.y, box.y + box.height),
    };
    const end = {
      x: clampValue(box.x, label.x - 2, label.x + label.width + 2),
      y: clampValue(start.y, label.y, label.y + label.height),
    };
    if (
      isPositionFree(label, placement) &&
      !leaderObstacles.some(other => areBoxesOverlapping(getLineBox({ start, end }), other, 3))
    ) {
      placement.labels.push(label);
      placement.obstacles.push(...samplePolyline([start, end]));
      return gap > MAX_GAP_WITHOUT_LEADER
        ? [{ path: tracePolyline([start, end]), stroke: arrow.colour, dash: [0.5, 3] }]
        : [];
    }
  }
  addFootnote(arrow.label, style, { x: box.x, y: box.y + box.height / 2 }, placement);
  return [];
}
