import type { FigureOfKind } from '../../types/figures';
import type { Label, Point, Scene, SceneColour, Shape } from '../../types/scene';
import { getPlotHeight, getEndMargin, layOutHorizontalAxis, layOutVerticalAxis } from './axes';
import { sampleMonotoneCurve, samplePolyline } from './curves';
import { findSeriesLabelPosition } from './findSeriesLabelPosition';
import { offsetPoint } from './geometry';
import { addLabelNear, type Placement } from './labelPlacement';
import { BOLD_STYLE } from './labels';
import { mergeLayers, stackScenes } from './layers';
import { getSeriesColour, layOutLegend, type LegendEntry } from './layOutLegend';
import { traceBox, traceCross, traceHorizontal, tracePolyline } from './paths';

const LINE_DASHES = [undefined, [7, 6], [0.5, 5.5], [10, 5, 0.5, 5], [3, 5]];
const CROSS_RADIUS = 4.5;
const SAMPLE_WIDTH = 28;

type Series = FigureOfKind<'lineGraph'>['series'][number];
type StrokeStyle = Omit<Shape, 'path'> & { stroke: SceneColour };
type PlottedSeries = Series & { strokeStyle: StrokeStyle; path: string; samples: Point[] };

function isLine({ style }: Series): boolean {
  return style === 'curve' || style === 'line';
}

/** Lines and crosses are counted separately, so that a line of best fit has its points' colour. */
function getStrokeStyle(series: Series, allSeries: Series[]): StrokeStyle {
  if (series.style === 'guide') {
    return { stroke: 'text', strokeWidth: 1.25, dash: [4, 4] };
  }
  const isPoints = series.style === 'points';
  if (isPoints && series.label === undefined && allSeries.some(isLine)) {
    return { stroke: 'text', strokeWidth: 1.75 };
  }
  const index = allSeries
    .filter(isPoints ? ({ style }) => style === 'points' : isLine)
    .indexOf(series);
  const isDashed = !isPoints && series.label !== undefined;
  return {
    stroke: getSeriesColour(index),
    strokeWidth: isPoints ? 2 : 2.5,
    dash: isDashed ? LINE_DASHES[index % LINE_DASHES.length] : undefined,
  };
}

function traceSeries(style: Series['style'], points: Point[]): { path: string; samples: Point[] } {
  if (style === 'points') {
    return {
      path: points.map(point => traceCross(point, CROSS_RADIUS)).join(''),
      samples: points.flatMap(point =>
        [45, 135, 225, 315].map(angle => offsetPoint(point, angle, CROSS_RADIUS)),
      ),
    };
  }
  const samples = style === 'curve' ? sampleMonotoneCurve(points) : samplePolyline(points);
  return { path: tracePolyline(style === 'curve' ? samples : points), samples };
}

function createLegendEntry({ style, strokeStyle }: PlottedSeries, text: string): LegendEntry {
  const path =
    style === 'points'
      ? traceCross({ x: SAMPLE_WIDTH / 2, y: 0 }, CROSS_RADIUS)
      : traceHorizontal(0, 2, SAMPLE_WIDTH);
  return { text, sample: { ...strokeStyle, path, width: SAMPLE_WIDTH } };
}

/** Labels every series directly and returns true, or lists them all in the legend instead. */
function addSeriesLabels(allSeries: PlottedSeries[], placement: Placement): boolean {
  const labels: Label[] = [];
  const entries: LegendEntry[] = [];
  for (const series of allSeries) {
    if (series.label === undefined) {
      continue;
    }
    const label = findSeriesLabelPosition(
      series.label,
      {
        fontSize: series.label.length <= 2 ? 14 : 12,
        isBold: true,
        colour: series.strokeStyle.stroke,
      },
      series.samples,
      allSeries
        .filter(
          other => other !== series && (other.style !== 'points' || other.label !== undefined),
        )
        .flatMap(other => other.samples),
      { ...placement, labels: [...placement.labels, ...labels] },
    );
    labels.push(...(label ? [label] : []));
    entries.push(createLegendEntry(series, series.label));
  }
  if (labels.length === entries.length) {
    placement.labels.push(...labels);
  } else {
    placement.legendEntries.unshift(...entries);
  }
  return labels.length === entries.length;
}

export function layOutLineGraph(figure: FigureOfKind<'lineGraph'>, width: number): Scene {
  const margin = getEndMargin(figure.xAxis);
  const span = { minLeft: margin, right: width - margin };
  const yAxis = layOutVerticalAxis(figure.yAxis, span, getPlotHeight(width));
  const { plot } = yAxis;
  const xAxis = layOutHorizontalAxis(figure.xAxis, plot);
  const getPoint = (x: number, y: number): Point => ({ x: xAxis.scaleX(x), y: yAxis.scaleY(y) });
  const allSeries = figure.series.map(series => ({
    ...series,
    ...traceSeries(
      series.style,
      series.points.map(([x, y]) => getPoint(x, y)),
    ),
    strokeStyle: getStrokeStyle(series, figure.series),
  }));

  const placement: Placement = {
    bounds: { x: plot.x + 3, y: 0, width: width - plot.x - 3, height: plot.y + plot.height - 2 },
    obstacles: allSeries.flatMap(series => series.samples),
    labels: [],
    legendEntries: [],
  };
  for (const { x, y, text } of figure.annotations ?? []) {
    addLabelNear(text, BOLD_STYLE, getPoint(x, y), placement);
  }
  const isDirectlyLabelled = addSeriesLabels(allSeries, placement);
  // Text calls a guide "the dashed line", so other lines are solid unless a legend needs dashes.
  const areLinesSolid = isDirectlyLabelled && allSeries.some(({ style }) => style === 'guide');

  const gridMask: Shape = {
    path: placement.labels.map(label => traceBox(label)).join(''),
    fill: 'surface',
  };
  const shapes = [
    gridMask,
    ...allSeries.filter(isLine).map(({ strokeStyle, path }) => ({
      ...strokeStyle,
      path,
      dash: areLinesSolid ? undefined : strokeStyle.dash,
    })),
    ...allSeries
      .filter(series => !isLine(series))
      .map(({ strokeStyle, path }) => ({ ...strokeStyle, path })),
  ];
  const graph = mergeLayers([yAxis, xAxis, { shapes, labels: placement.labels }]);
  return stackScenes(
    [{ ...graph, width, height: xAxis.bottom }, layOutLegend(placement.legendEntries, width)],
    8,
  );
}
