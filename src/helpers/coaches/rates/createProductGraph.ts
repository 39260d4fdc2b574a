import type { FigureOfKind } from '../../../types/figures';
import { listIndexes } from '../../figures/geometry';

const SEGMENT_COUNT = 24;
const AXIS_MARGIN_RATIO = 1.15;

/**
 * With the acid in excess, a piece of solid shrinks at a steady depth per second, so the fraction
 * left is the cube of the fraction of time left. The baseline finishes at time 1.
 */
function sampleProduct(rate: number, endTime: number): [number, number][] {
  const points = listIndexes(SEGMENT_COUNT + 1).map((index): [number, number] => {
    const progress = index / SEGMENT_COUNT;
    return [progress / rate, 1 - (1 - progress) ** 3];
  });
  return [...points, [endTime, 1]];
}

function describeCurve(rate: number): string {
  if (rate === 1) {
    return 'Your curve matches the baseline’s.';
  }
  return rate > 1
    ? 'Your curve is steeper than the baseline’s and levels off sooner.'
    : 'Your curve is less steep than the baseline’s and levels off later.';
}

/** `rate` is a multiple of the baseline rate. */
export function createProductGraph(rate: number): FigureOfKind<'lineGraph'> {
  const endTime = Math.max(1, 1 / rate) * AXIS_MARGIN_RATIO;
  const isBaselineRate = rate === 1;
  return {
    kind: 'lineGraph',
    description: 'Graph of the amount of product against time, for your reaction and the baseline.',
    caption: `${describeCurve(rate)} Both end at the same height, because the acid is in excess and the mass of solid is the same.`,
    xAxis: { label: 'Time', min: 0, max: endTime },
    yAxis: { label: 'Amount of product', min: 0, max: AXIS_MARGIN_RATIO },
    series: [
      { label: 'Yours', style: 'curve', points: sampleProduct(rate, endTime) },
      {
        label: isBaselineRate ? undefined : 'Baseline',
        style: 'guide',
        points: sampleProduct(1, endTime),
      },
    ],
  };
}
