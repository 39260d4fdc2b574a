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

function describeCurves(rate: number): string {
  if (rate === 1) {
    return 'This is the baseline’s curve. It levels off when the solid is used up. Change a factor to compare.';
  }
  const comparison = rate > 1 ? 'steeper and levels off sooner' : 'less steep and levels off later';
  return `Your curve is ${comparison}. Both end at the same height, because the acid is in excess and the mass of solid is the same.`;
}

/** `rate` is a multiple of the baseline rate. */
export function createProductGraph(rate: number): FigureOfKind<'lineGraph'> {
  const endTime = Math.max(1, 1 / rate) * AXIS_MARGIN_RATIO;
  const baseline = { label: 'Baseline', points: sampleProduct(1, endTime) };
  return {
    kind: 'lineGraph',
    description: 'Graph of the amount of product against time, for your reaction and the baseline.',
    caption: describeCurves(rate),
    xAxis: { label: 'Time', min: 0, max: endTime },
    yAxis: { label: 'Amount of product', min: 0, max: AXIS_MARGIN_RATIO },
    series:
      rate === 1
        ? [{ ...baseline, style: 'curve' }]
        : [
            { label: 'Yours', style: 'curve', points: sampleProduct(rate, endTime) },
            { ...baseline, style: 'guide' },
          ],
  };
}
