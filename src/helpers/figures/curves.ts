import type { Point } from '../../types/scene';
import { listIndexes } from './geometry';

const SAMPLE_SPACING = 3;
const MAX_SAMPLES_PER_SEGMENT = 200;

function listSampleFractions(start: Point, end: Point): number[] {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const sampleCount = Math.min(Math.ceil(length / SAMPLE_SPACING), MAX_SAMPLES_PER_SEGMENT);
  return listIndexes(sampleCount).map(index => (index + 1) / sampleCount);
}

/** Returns closely spaced points along the straight segments that join `points`. */
export function samplePolyline(points: Point[]): Point[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    if (!start) {
      return [end];
    }
    return listSampleFractions(start, end).map(fraction => ({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  });
}

function getSlope(start: Point | undefined, end: Point | undefined): number | undefined {
  return start && end && end.x !== start.x ? (end.y - start.y) / (end.x - start.x) : undefined;
}

/** The harmonic mean of the adjacent slopes, and zero at a turning point, prevents overshoot. */
function getInnerTangent(points: Point[], index: number): number | undefined {
  const before = getSlope(points[index - 1], points[index]);
  const after = getSlope(points[index], points[index + 1]);
  if (before === undefined || after === undefined) {
    return undefined;
  }
  return before * after > 0 ? (2 * before * after) / (before + after) : 0;
}

/** Returns closely spaced points along a monotone cubic Hermite spline through `points`. */
export function sampleMonotoneCurve(points: Point[]): Point[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    const slope = getSlope(start, end);
    if (!start || slope === undefined) {
      return start ? samplePolyline([start, end]) : [end];
    }
    const innerStart = getInnerTangent(points, index - 1);
    const innerEnd = getInnerTangent(points, index);
    // An end segment is a parabola, so that a rate curve is steepest at its start.
    const startTangent = innerStart ?? 2 * slope - (innerEnd ?? slope);
    const endTangent = innerEnd ?? 2 * slope - (innerStart ?? slope);
    const run = end.x - start.x;
    return listSampleFractions(start, end).map(fraction => {
      const remainder = 1 - fraction;
      const bend = (startTangent - slope) * remainder - (endTangent - slope) * fraction;
      return {
        x: start.x + run * fraction,
        y: start.y + run * fraction * (slope + remainder * bend),
      };
    });
  });
}
