import type { FigureOfKind } from '../../types/figures';
import type { Point, SceneColour } from '../../types/scene';
import type { Scale } from './geometry';
import { getSeriesColour } from './layOutLegend';

/** Positions along the progress axis, from 0 to 1. */
export const PROFILE_X = { reactantsEnd: 0.2, peak: 0.44, productsStart: 0.68 };

/** The progress at a zone's first arrow, and the span over which further arrows are spread. */
const ZONES = {
  left: { start: 0.045, span: 0.11 },
  centre: { start: PROFILE_X.peak, span: 0 },
  right: { start: 0.72, span: 0.2 },
};
/** The arrow that stands under the peak is the first that joins one of these pairs of levels. */
const CENTRE_PRIORITY: [Level, Level][] = [
  ['reactants', 'catalysedPeak'],
  ['zero', 'peak'],
  ['reactants', 'peak'],
  ['products', 'peak'],
];

type Arrow = FigureOfKind<'reactionProfile'>['arrows'][number];
type Level = Arrow['from'];
type Zone = keyof typeof ZONES;
export type PositionedArrow = { start: Point; end: Point; label: string; colour: SceneColour };

export type LevelHeights = Record<Level, number>;

function hasLevel({ from, to }: Arrow, level: Level): boolean {
  return from === level || to === level;
}

function getZone(arrow: Arrow, arrows: Arrow[]): Zone {
  const [centreArrow] = CENTRE_PRIORITY.flatMap(levels =>
    arrows.filter(other => levels.every(level => hasLevel(other, level))),
  );
  if (arrow === centreArrow) {
    return 'centre';
  }
  return hasLevel(arrow, 'reactants') && !hasLevel(arrow, 'products') ? 'left' : 'right';
}

/** Returns the arrows, and the dashed guides that extend each level to the arrows that use it. */
export function positionArrows(
  arrows: Arrow[],
  heights: LevelHeights,
  scaleX: Scale,
): { arrows: PositionedArrow[]; guides: Point[][] } {
  const fractions = arrows.map(arrow => {
    const zone = getZone(arrow, arrows);
    // Arrows to the peak stand nearest to it, which leaves the rest of the level for its label.
    const zoneArrows = arrows
      .filter(other => getZone(other, arrows) === zone)
      .sort((first, second) => Number(hasLevel(second, 'peak')) - Number(hasLevel(first, 'peak')));
    const { start, span } = ZONES[zone];
    return start + (span * zoneArrows.indexOf(arrow)) / Math.max(1, zoneArrows.length - 1);
  });
  const levelOrigins: [Level, number][] = [
    ['reactants', PROFILE_X.reactantsEnd],
    ['products', PROFILE_X.productsStart],
    ['peak', PROFILE_X.peak],
    ['catalysedPeak', PROFILE_X.peak],
  ];
  return {
    arrows: arrows.map(({ from, to, label }, index) => {
      const x = scaleX(fractions[index] ?? 0);
      // The head stops short of the curve, whose stroke would hide its tip.
      const length = heights[to] - heights[from];
      const endY = heights[to] - (Math.abs(length) > 10 ? Math.sign(length) * 2.5 : 0);
      const colour = getSeriesColour(index);
      return { start: { x, y: heights[from] }, end: { x, y: endY }, label, colour };
    }),
    guides: levelOrigins.flatMap(([level, origin]) => {
      const ends = fractions.filter((_, index) => arrows[index] && hasLevel(arrows[index], level));
      if (ends.every(end => end === origin)) {
        return [];
      }
      const span = [Math.min(origin, ...ends) - 0.02, Math.max(origin, ...ends) + 0.02];
      return [span.map(fraction => ({ x: scaleX(fraction), y: heights[level] }))];
    }),
  };
}
