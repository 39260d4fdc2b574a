import type { Axis, FigureOfKind } from '../../types/figures';
import type { Point, Scene, Shape } from '../../types/scene';
import { addArrowLabel } from './addArrowLabel';
import { getPlotHeight, layOutHorizontalAxis, layOutVerticalAxis } from './axes';
import { samplePolyline } from './curves';
import { PROFILE_X, positionArrows, type LevelHeights } from './energyArrows';
import { clampValue, listIndexes, type Scale } from './geometry';
import { addFootnote, findNearestPosition, listWrappings, type Placement } from './labelPlacement';
import { BOLD_STYLE } from './labels';
import { mergeLayers, stackScenes } from './layers';
import { layOutLegend } from './layOutLegend';
import { traceBox, tracePolyline, traceVerticalArrow } from './paths';

const PROGRESS_AXIS: Axis = { label: 'Progress of reaction', min: 0, max: 1 };
const EXTRA_PLOT_HEIGHT = 16;
const HUMP_SAMPLE_COUNT = 30;
/** Above 1, this rounds the top of the hump enough to hold an arrowhead. */
const HUMP_ROUNDNESS = 1.15;

type Profile = FigureOfKind<'reactionProfile'>;

/** Leaves room below the lowest level for its label. */
function createSketchAxis(figure: Profile): Axis {
  const energies = [
    figure.reactantsEnergy,
    figure.productsEnergy,
    figure.peakEnergy,
    figure.catalysedPeakEnergy ?? figure.peakEnergy,
  ];
  const lowest = Math.min(...energies);
  const highest = Math.max(...energies);
  const range = highest - lowest || 1;
  return { label: 'Energy', min: lowest - range * 0.3, max: highest + range * 0.06 };
}

function sampleProfile(scaleX: Scale, heights: LevelHeights, peakY: number): Point[] {
  const sampleSide = (levelY: number, footProgress: number, endProgress: number): Point[] => [
    ...listIndexes(HUMP_SAMPLE_COUNT + 1).map(index => {
      const fraction = index / HUMP_SAMPLE_COUNT;
      const drop = (1 - Math.cos(Math.PI * fraction ** HUMP_ROUNDNESS)) / 2;
      return {
        x: scaleX(PROFILE_X.peak + (footProgress - PROFILE_X.peak) * fraction),
        y: peakY + (levelY - peakY) * drop,
      };
    }),
    { x: scaleX(endProgress), y: levelY },
  ];
  return [
    ...sampleSide(heights.reactants, PROFILE_X.reactantsEnd, 0).reverse(),
    ...sampleSide(heights.products, PROFILE_X.productsStart, 1),
  ];
}

/** Puts the label directly below its level, or above it if that is taken. */
function addLevelLabel(text: string, level: Point, placement: Placement): void {
  const { bounds } = placement;
  for (const maxDistance of [0, 16]) {
    for (const side of [1, -1]) {
      for (const wrapping of listWrappings(text, BOLD_STYLE)) {
        const inset = wrapping.width / 2 + 1;
        const centre = {
          x: clampValue(level.x, bounds.x + inset, bounds.x + bounds.width - inset),
          y: level.y + side * (wrapping.height / 2 + 4),
        };
        const label = findNearestPosition([wrapping], centre, maxDistance, placement);
        if (label) {
          placement.labels.push(label);
          return;
        }
      }
    }
  }
  addFootnote(text, BOLD_STYLE, level, placement);
}

/** The catalysed pathway is dashed and unnamed, because a question may ask what it shows. */
export function layOutReactionProfile(figure: Profile, width: number): Scene {
  const axis = figure.energyAxis ?? createSketchAxis(figure);
  const yAxis = layOutVerticalAxis(
    axis,
    { right: width - 2 },
    getPlotHeight(width) + EXTRA_PLOT_HEIGHT,
  );
  const { plot, scaleY } = yAxis;
  const xAxis = layOutHorizontalAxis(PROGRESS_AXIS, plot);
  const heights: LevelHeights = {
    zero: scaleY(figure.energyAxis ? clampValue(0, axis.min, axis.max) : axis.min),
    reactants: scaleY(figure.reactantsEnergy),
    products: scaleY(figure.productsEnergy),
    peak: scaleY(figure.peakEnergy),
    catalysedPeak: scaleY(figure.catalysedPeakEnergy ?? figure.peakEnergy),
  };
  const curve = sampleProfile(xAxis.scaleX, heights, heights.peak);
  const catalysedCurve =
    figure.catalysedPeakEnergy === undefined
      ? []
      : sampleProfile(xAxis.scaleX, heights, heights.catalysedPeak);
  const { arrows, guides } = positionArrows(figure.arrows, heights, xAxis.scaleX);

  const placement: Placement = {
    bounds: { x: plot.x + 3, y: 0, width: width - plot.x - 3, height: plot.y + plot.height - 2 },
    obstacles: [
      ...[curve, catalysedCurve, ...guides].flatMap(samplePolyline),
      ...arrows.flatMap(({ start, end }) => [
        ...samplePolyline([start, end]),
        ...[-4, 4].map(x => ({ x: end.x + x, y: end.y + Math.sign(start.y - end.y) * 6 })),
      ]),
    ],
    labels: [],
    legendEntries: [],
  };
  const reactantsX = xAxis.scaleX(PROFILE_X.reactantsEnd / 2);
  const productsX = xAxis.scaleX((PROFILE_X.productsStart + 1) / 2);
  addLevelLabel(figure.reactantsLabel, { x: reactantsX, y: heights.reactants }, placement);
  addLevelLabel(figure.productsLabel, { x: productsX, y: heights.products }, placement);
  const leaders = arrows.flatMap(arrow => addArrowLabel(arrow, arrows, placement));

  const shapes: Shape[] = [
    { path: placement.labels.map(label => traceBox(label)).join(''), fill: 'surface' },
    { path: guides.map(tracePolyline).join(''), stroke: 'inputBorder', dash: [3, 4] },
    { path: tracePolyline(catalysedCurve), stroke: 'primary', strokeWidth: 2, dash: [5, 5] },
    { path: tracePolyline(curve), stroke: 'primary', strokeWidth: 3 },
    ...leaders,
    ...arrows.map(({ start, end, colour }) => ({
      path: start.y === end.y ? '' : traceVerticalArrow(start.x, start.y, end.y),
      stroke: colour,
      strokeWidth: 1.75,
    })),
  ];
  const graph = mergeLayers([yAxis, xAxis, { shapes, labels: placement.labels }]);
  return stackScenes(
    [{ ...graph, width, height: xAxis.bottom }, layOutLegend(placement.legendEntries, width)],
    8,
  );
}
