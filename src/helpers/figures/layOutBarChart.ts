import type { FigureOfKind } from '../../types/figures';
import type { Label, Scene } from '../../types/scene';
import { getPlotHeight, getEndMargin, layOutHorizontalAxis, layOutVerticalAxis } from './axes';
import { clampValue } from './geometry';
import { anchorLabel, BOLD_STYLE, createLabel } from './labels';
import { mergeLayers } from './layers';
import { measureLongestWord } from './measureText';
import { traceBox, traceHorizontal, traceVertical } from './paths';

const MAX_COLUMN_WIDTH = 44;
const ROW_BAR_HEIGHT = 18;
const CORNER_RADIUS = 2;
const LABEL_GAP = 6;

type BarChart = FigureOfKind<'barChart'>;

function clampToAxis(value: number, { valueAxis }: BarChart): number {
  return clampValue(value, valueAxis.min, valueAxis.max);
}

/** Returns undefined if a word of a label is wider than its column. */
function layOutColumns(figure: BarChart, width: number): Scene | undefined {
  const axis = layOutVerticalAxis(figure.valueAxis, { right: width - 1 }, getPlotHeight(width));
  const { plot, scaleY } = axis;
  const slotWidth = plot.width / figure.bars.length;
  const labelWidth = slotWidth - 3;
  if (figure.bars.some(({ label }) => measureLongestWord(label, BOLD_STYLE) > labelWidth)) {
    return undefined;
  }
  const barWidth = Math.min(slotWidth * 0.62, MAX_COLUMN_WIDTH);
  const baselineY = scaleY(clampToAxis(0, figure));
  const labelY = plot.y + plot.height + 8;
  const getCentreX = (index: number): number => plot.x + slotWidth * (index + 0.5);
  const barPaths = figure.bars.map(({ value }, index) => {
    const y = scaleY(clampToAxis(value, figure));
    const x = getCentreX(index) - barWidth / 2;
    const height = Math.abs(y - baselineY);
    return traceBox({ x, y: Math.min(y, baselineY), width: barWidth, height }, CORNER_RADIUS);
  });
  const labels = figure.bars.map(({ label }, index) =>
    anchorLabel(createLabel(label, BOLD_STYLE, labelWidth), 'top', {
      x: getCentreX(index),
      y: labelY,
    }),
  );
  const baseline = traceHorizontal(baselineY, plot.x, plot.x + plot.width);
  return {
    shapes: [
      ...axis.shapes,
      { path: barPaths.join(''), fill: 'blue' },
      { path: baseline, stroke: 'textMuted', strokeWidth: 1.5 },
    ],
    labels: [...axis.labels, ...labels],
    width,
    height: labelY + Math.max(0, ...labels.map(label => label.height)),
  };
}

function layOutRows(figure: BarChart, width: number): Scene {
  const longestWord = Math.max(
    ...figure.bars.map(({ label }) => measureLongestWord(label, BOLD_STYLE)),
  );
  const maxLabelWidth = clampValue(longestWord, width * 0.3, width * 0.45);
  const names = figure.bars.map(({ label }) => createLabel(label, BOLD_STYLE, maxLabelWidth));
  const rowHeight = Math.max(ROW_BAR_HEIGHT, ...names.map(name => name.height)) + 10;
  const margin = getEndMargin(figure.valueAxis);
  const x = Math.max(margin, ...names.map(name => name.width + LABEL_GAP));
  const plot = { x, y: 1, width: width - x - margin, height: rowHeight * names.length };
  const axis = layOutHorizontalAxis(figure.valueAxis, plot);
  const baselineX = axis.scaleX(clampToAxis(0, figure));
  const getCentreY = (index: number): number => plot.y + rowHeight * (index + 0.5);
  const barPaths = figure.bars.map(({ value }, index) => {
    const endX = axis.scaleX(clampToAxis(value, figure));
    const bar = {
      x: Math.min(endX, baselineX),
      y: getCentreY(index) - ROW_BAR_HEIGHT / 2,
      width: Math.abs(endX - baselineX),
      height: ROW_BAR_HEIGHT,
    };
    return traceBox(bar, CORNER_RADIUS);
  });
  const labels: Label[] = names.map((name, index) =>
    anchorLabel(name, 'right', { x: x - LABEL_GAP, y: getCentreY(index) }),
  );
  const baseline = traceVertical(baselineX, plot.y, plot.y + plot.height);
  const chart = mergeLayers([
    axis,
    {
      shapes: [
        { path: barPaths.join(''), fill: 'blue' },
        { path: baseline, stroke: 'textMuted', strokeWidth: 1.5 },
      ],
      labels,
    },
  ]);
  return { ...chart, width, height: axis.bottom };
}

/** Values are not printed, because questions ask the learner to read them from the axis. */
export function layOutBarChart(figure: BarChart, width: number): Scene {
  return layOutColumns(figure, width) ?? layOutRows(figure, width);
}
