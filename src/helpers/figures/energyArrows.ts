import type { FigureOfKind } from '../../types/figures';
import type { Label, Point, SceneColour, Shape } from '../../types/scene';
import { samplePolyline } from './curves';
import { areBoxesOverlapping, clampValue, type Scale } from './geometry';
import { addFootnote, isPositionFree, listWrappings, type Placement } from './labelPlacement';
import { anchorLabel, BOLD_STYLE } from './labels';
import { getSeriesColour } from './layOutLegend';
import { tracePolyline } from './paths';

/** Positions along the progress axis, from 0 to 1. */
export const PROFILE_X = { reactantsEnd: 0.22, peak: 0.43, productsStart: 0.66 };

/** The span of the progress axis over which each zone's arrows are spread. */
const ZONE_SPANS = { left: [0, 0.3], centre: [0.43, 0.43], right: [0.6, 1] } as const;
const LABEL_GAPS = [5, 9, 16, 24, 32, 42, 54, 68];
const MAX_GAP_WITHOUT_LEADER = 9;
const LABEL_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8, 0.1, 0.9];
const SHORT_ARROW_LENGTH = 24;

type Arrow = FigureOfKind<'reactionProfile'>['arrows'][number];
type Level = Arrow['from'];
type Zone = keyof typeof ZONE_SPANS;
type PositionedArrow = { start: Point; end: Point; label: string; colour: SceneColour };

export type LevelHeights = Record<Level, number>;

function hasLevel({ from, to }: Arrow, level: Level): boolean {
  return from === level || to === level;
}

/** One arrow stands under the peak, the catalysed one if any; the rest stand beside the hump. */
function getZone(arrow: Arrow, arrows: Arrow[]): Zone {
  const peakArrows = [
    ...arrows.filter(other => hasLevel(other, 'catalysedPeak')),
    ...arrows.filter(other => hasLevel(other, 'peak')),
  ];
  if (arrow === (peakArrows.find(other => hasLevel(other, 'reactants')) ?? peakArrows[0])) {
    return 'centre';
  }
  return hasLevel(arrow, 'reactants') && !hasLevel(arrow, 'products') ? 'left' : 'right';
}

/** Returns the arrows, and the dashed guides that extend each level to the arrows that use it. */
export function positionArrows(
  arrows: Arrow[],
  heights: LevelHeights,
  toX: Scale,
): { arrows: PositionedArrow[]; guides: Point[][] } {
  const fractions = arrows.map(arrow => {
    const zone = getZone(arrow, arrows);
    const zoneArrows = arrows.filter(other => getZone(other, arrows) === zone);
    const [start, end] = ZONE_SPANS[zone];
    return start + ((end - start) * (zoneArrows.indexOf(arrow) + 0.5)) / zoneArrows.length;
  });
  const levelOrigins: [Level, number][] = [
    ['reactants', PROFILE_X.reactantsEnd],
    ['products', PROFILE_X.productsStart],
    ['peak', PROFILE_X.peak],
    ['catalysedPeak', PROFILE_X.peak],
  ];
  return {
    arrows: arrows.map(({ from, to, label }, index) => {
      const x = toX(fractions[index] ?? 0);
      // The head stops short of the curve, whose stroke would hide its tip.
      const length = heights[to] - heights[from];
      const endY = heights[to] - (Math.abs(length) > 10 ? Math.sign(length) * 2 : 0);
      const colour = getSeriesColour(index);
      return { start: { x, y: heights[from] }, end: { x, y: endY }, label, colour };
    }),
    guides: levelOrigins.flatMap(([level, origin]) => {
      const ends = fractions.filter((_, index) => arrows[index] && hasLevel(arrows[index], level));
      if (ends.every(end => end === origin)) {
        return [];
      }
      const span = [Math.min(origin, ...ends) - 0.02, Math.max(origin, ...ends) + 0.02];
      return [span.map(fraction => ({ x: toX(fraction), y: heights[level] }))];
    }),
  };
}

/** Whether a leader from `start` to `end` would cross another arrow or a label. */
function isLeaderBlocked(
  start: Point,
  end: Point,
  others: PositionedArrow[],
  labels: Label[],
): boolean {
  const leader = {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
  const arrowBoxes = others.map(arrow => ({
    x: arrow.start.x,
    y: Math.min(arrow.start.y, arrow.end.y),
    width: 0,
    height: Math.abs(arrow.end.y - arrow.start.y),
  }));
  return [...arrowBoxes, ...labels].some(box => areBoxesOverlapping(leader, box, 3));
}

/** Adds the label as near beside its arrow as it fits, and returns its leader line if it needs one. */
export function addArrowLabel(
  arrow: PositionedArrow,
  arrows: PositionedArrow[],
  placement: Placement,
): Shape[] {
  const { x } = arrow.start;
  const top = Math.min(arrow.start.y, arrow.end.y);
  const bottom = Math.max(arrow.start.y, arrow.end.y);
  const style = { ...BOLD_STYLE, colour: arrow.colour };
  const wrappings = listWrappings(arrow.label, style);
  const otherArrows = arrows.filter(other => other !== arrow);
  const candidates = LABEL_GAPS.flatMap(gap =>
    wrappings.flatMap(wrapping => {
      const beside = LABEL_FRACTIONS.flatMap(fraction => {
        const y = top + (bottom - top) * fraction;
        return [
          anchorLabel(wrapping, 'left', { x: x + gap, y }),
          anchorLabel(wrapping, 'right', { x: x - gap, y }),
        ];
      });
      const { bounds } = placement;
      const centreX = Math.min(x, bounds.x + bounds.width - wrapping.width / 2 - 1);
      const beyond = [
        anchorLabel(wrapping, 'bottom', { x: centreX, y: top - gap }),
        anchorLabel(wrapping, 'top', { x: centreX, y: bottom + gap }),
      ];
      const isBeyondAllowed = bottom - top < SHORT_ARROW_LENGTH || gap > MAX_GAP_WITHOUT_LEADER;
      return [...beside, ...(isBeyondAllowed ? beyond : [])].map(label => ({ label, gap }));
    }),
  );
  for (const { label, gap } of candidates) {
    const start = { x, y: clampValue(label.y + label.height / 2, top, bottom) };
    const end = {
      x: clampValue(x, label.x - 2, label.x + label.width + 2),
      y: clampValue(start.y, label.y, label.y + label.height),
    };
    if (
      isPositionFree(label, placement) &&
      !isLeaderBlocked(start, end, otherArrows, placement.labels)
    ) {
      placement.labels.push(label);
      placement.obstacles.push(...samplePolyline([start, end]));
      return gap > MAX_GAP_WITHOUT_LEADER
        ? [{ path: tracePolyline([start, end]), stroke: arrow.colour, dash: [0.5, 3] }]
        : [];
    }
  }
  addFootnote(arrow.label, style, { x, y: (top + bottom) / 2 }, placement);
  return [];
}
