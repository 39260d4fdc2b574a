import type { Axis } from '../../types/figures';
import type { Box, Label, Layer, Shape } from '../../types/scene';
import { areBoxesOverlapping, createScale, listIndexes, type Scale } from './geometry';
import { anchorLabel, createLabel, MUTED_STYLE, rotateLabel } from './labels';
import { traceHorizontal, traceVertical } from './paths';

const MAX_TICK_COUNT = 50;
const MAX_DECIMAL_PLACES = 10;
const MIN_MINOR_GRID_SPACING = 9;
const TICK_LABEL_GAP = 6;
const TOP_MARGIN = 8;

type Tick = { value: number; label: Label };

function countDecimalPlaces(value: number): number {
  const isExactAt = (decimalPlaces: number): boolean =>
    Math.abs(Number(value.toFixed(decimalPlaces)) - value) <= Math.abs(value) * 1e-9;
  return listIndexes(MAX_DECIMAL_PLACES).find(isExactAt) ?? MAX_DECIMAL_PLACES;
}

/** Lists the numbered values of `axis`, all with the same number of decimal places. */
export function listTicks({ min, max, step }: Axis): Tick[] {
  if (step === undefined || step <= 0 || max <= min) {
    return [];
  }
  const interval = step * Math.ceil((max - min) / step / MAX_TICK_COUNT);
  const decimalPlaces = Math.max(countDecimalPlaces(step), countDecimalPlaces(min));
  return listIndexes(Math.floor((max - min) / interval + 1e-9) + 1).map(index => {
    const value = Number((min + index * interval).toFixed(decimalPlaces));
    const text = value === 0 ? '0' : value.toFixed(decimalPlaces).replace('-', '−');
    return { value, label: createLabel(text, MUTED_STYLE) };
  });
}

/** Keeps every nth label, for the smallest n at which none overlap. */
export function decimateLabels(labels: Label[]): Label[] {
  for (let stride = 1; stride < labels.length; stride += 1) {
    const keptLabels = labels.filter((_, index) => index % stride === 0);
    const hasOverlap = keptLabels.some((label, index) => {
      const next = keptLabels[index + 1];
      return next !== undefined && areBoxesOverlapping(label, next, 3);
    });
    if (!hasOverlap) {
      return keptLabels;
    }
  }
  return labels.slice(0, 1);
}

/** Draws a line at each position, and a fainter one halfway between where there is room. */
function createGrid(positions: number[], traceLine: (position: number) => string): Shape[] {
  const midpoints = positions.flatMap((position, index) => {
    const next = positions[index + 1] ?? position;
    return Math.abs(next - position) / 2 >= MIN_MINOR_GRID_SPACING ? [(position + next) / 2] : [];
  });
  return [
    { path: midpoints.map(traceLine).join(''), stroke: 'inputBorder', opacity: 0.18 },
    { path: positions.map(traceLine).join(''), stroke: 'inputBorder', opacity: 0.42 },
  ];
}

/** The space that the numbers of a horizontal axis need beyond each end of the plot. */
export function getEndMargin(axis: Axis): number {
  return Math.max(4, ...listTicks(axis).map(({ label }) => label.width / 2));
}

/** The height of a plot in a scene of `width`. */
export function getPlotHeight(width: number): number {
  return Math.round(Math.min(110 + width * 0.25, 200));
}

/** Lays out the title, numbers and grid, and returns the plot area that is left beside them. */
export function layOutVerticalAxis(
  axis: Axis,
  { minLeft = 0, right }: { minLeft?: number; right: number },
  height: number,
): Layer & { plot: Box; scaleY: Scale } {
  const ticks = listTicks(axis);
  const title = rotateLabel(createLabel(axis.label, MUTED_STYLE, height));
  const tickWidth = Math.max(0, ...ticks.map(({ label }) => label.width + TICK_LABEL_GAP));
  const x = Math.max(title.width + 5 + tickWidth, minLeft);
  const bottom = TOP_MARGIN + height;
  const scaleY = createScale([axis.min, axis.max], [bottom, TOP_MARGIN]);
  const tickLabels = ticks.map(({ value, label }) =>
    anchorLabel(label, 'right', { x: x - TICK_LABEL_GAP, y: scaleY(value) }),
  );
  return {
    plot: { x, y: TOP_MARGIN, width: right - x, height },
    scaleY,
    shapes: [
      ...createGrid(
        ticks.map(({ value }) => scaleY(value)),
        y => traceHorizontal(y, x, right),
      ),
      { path: traceVertical(x, TOP_MARGIN, bottom), stroke: 'textMuted', strokeWidth: 1.5 },
    ],
    labels: [
      anchorLabel(title, 'centre', { x: title.width / 2, y: TOP_MARGIN + height / 2 }),
      ...decimateLabels(tickLabels),
    ],
  };
}

/** Lays out the grid, numbers and title below `plot`. `bottom` is the lower edge of the title. */
export function layOutHorizontalAxis(
  axis: Axis,
  plot: Box,
): Layer & { bottom: number; scaleX: Scale } {
  const ticks = listTicks(axis);
  const y = plot.y + plot.height;
  const scaleX = createScale([axis.min, axis.max], [plot.x, plot.x + plot.width]);
  const tickLabels = ticks.map(({ value, label }) =>
    anchorLabel(label, 'top', { x: scaleX(value), y: y + 8 }),
  );
  const title = anchorLabel(createLabel(axis.label, MUTED_STYLE, plot.width), 'top', {
    x: plot.x + plot.width / 2,
    y: y + (ticks.length > 0 ? 25 : 8),
  });
  return {
    scaleX,
    bottom: title.y + title.height,
    shapes: [
      ...createGrid(
        ticks.map(({ value }) => scaleX(value)),
        x => traceVertical(x, plot.y, y + 4),
      ),
      {
        path: traceHorizontal(y, plot.x, plot.x + plot.width),
        stroke: 'textMuted',
        strokeWidth: 1.5,
      },
    ],
    labels: [...decimateLabels(tickLabels), title],
  };
}
