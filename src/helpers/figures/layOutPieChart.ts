import type { FigureOfKind } from '../../types/figures';
import type { Layer, Scene } from '../../types/scene';
import { offsetPoint, sumValues } from './geometry';
import { anchorLabel, BOLD_STYLE, createLabel } from './labels';
import { mergeLayers, stackScenes } from './layers';
import { getSeriesColour, layOutLegend } from './layOutLegend';
import { formatPoint, traceBox, traceCircle } from './paths';

const RADIUS = 76;
const LABEL_RADIUS = 53;
const CENTRE = { x: RADIUS, y: RADIUS };
const SWATCH_SIZE = 12;
const TOP_ANGLE = -90;

function traceSector(startAngle: number, sweepAngle: number): string {
  if (sweepAngle > 359.9) {
    return traceCircle(CENTRE, RADIUS);
  }
  const start = formatPoint(offsetPoint(CENTRE, startAngle, RADIUS));
  const end = formatPoint(offsetPoint(CENTRE, startAngle + sweepAngle, RADIUS));
  const largeArcFlag = sweepAngle > 180 ? 1 : 0;
  return `M${formatPoint(CENTRE)}L${start}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end}Z`;
}

/** Slices run clockwise from the top in legend order, and repeat their percentage if it fits. */
export function layOutPieChart({ slices }: FigureOfKind<'pieChart'>, width: number): Scene {
  const values = slices.map(({ value }) => Math.max(value, 0));
  const degreesPerUnit = 360 / (sumValues(values) || 1);
  const sectors = values.map((value, index): Layer => {
    const startAngle = TOP_ANGLE + sumValues(values.slice(0, index)) * degreesPerUnit;
    const sweepAngle = value * degreesPerUnit;
    const label = anchorLabel(
      createLabel(`${value}%`, { ...BOLD_STYLE, colour: 'surface' }),
      'centre',
      offsetPoint(CENTRE, startAngle + sweepAngle / 2, LABEL_RADIUS),
    );
    const arcLength = (sweepAngle * Math.PI * LABEL_RADIUS) / 180;
    const isLabelFitting = label.width + 3 <= Math.min(arcLength, LABEL_RADIUS);
    return {
      shapes: [
        {
          path: traceSector(startAngle, sweepAngle),
          fill: getSeriesColour(index),
          // A separator would hide a sliver completely.
          stroke: sweepAngle > 6 ? 'surface' : undefined,
          strokeWidth: 1.5,
        },
      ],
      labels: isLabelFitting ? [label] : [],
    };
  });
  const swatch = traceBox(
    { x: 0, y: -SWATCH_SIZE / 2, width: SWATCH_SIZE, height: SWATCH_SIZE },
    3,
  );
  const entries = slices.map(({ label, value }, index) => ({
    text: `${label}: ${value}%`,
    sample: { path: swatch, fill: getSeriesColour(index), width: SWATCH_SIZE },
  }));
  const pie = { ...mergeLayers(sectors), width: RADIUS * 2, height: RADIUS * 2 };
  return stackScenes([pie, layOutLegend(entries, width)], 12);
}
