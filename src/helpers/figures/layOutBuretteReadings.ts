import type { FigureOfKind } from '../../types/figures';
import type { Scene } from '../../types/scene';
import { arrangeTiles } from './arrangeTiles';
import { clampValue, createScale, listIndexes } from './geometry';
import { anchorLabel, BOLD_STYLE, createLabel } from './labels';
import { cropLayer } from './layers';
import { traceBox, traceHorizontal, traceVertical } from './paths';

export const BURETTE_CAPACITY_CM3 = 50;

const VISIBLE_RANGE_CM3 = 2;
const DIVISIONS_PER_CM3 = 10;
const TUBE_WIDTH = 48;
const TUBE_HEIGHT = 192;
const END_MARGIN = 16;
const NUMBER_WIDTH = 28;
const MENISCUS_DEPTH = 9;

function getGraduationLength(index: number): number {
  if (index % DIVISIONS_PER_CM3 === 0) {
    return TUBE_WIDTH;
  }
  return TUBE_WIDTH * (index % (DIVISIONS_PER_CM3 / 2) === 0 ? 0.7 : 0.48);
}

/** The scale increases downwards, and the bottom of the meniscus is at `volumeCm3`. */
function drawBurette(volumeCm3: number): Scene {
  const firstCm3 = clampValue(
    Math.round(volumeCm3) - 1,
    0,
    BURETTE_CAPACITY_CM3 - VISIBLE_RANGE_CM3,
  );
  const scaleY = createScale(
    [firstCm3, firstCm3 + VISIBLE_RANGE_CM3],
    [END_MARGIN, TUBE_HEIGHT - END_MARGIN],
  );
  const edgeY = scaleY(volumeCm3) - MENISCUS_DEPTH;
  // A quadratic curve reaches half of the way to its control point.
  const meniscus = `M0 ${edgeY}Q${TUBE_WIDTH / 2} ${edgeY + MENISCUS_DEPTH * 2} ${TUBE_WIDTH} ${edgeY}`;
  const graduations = listIndexes(VISIBLE_RANGE_CM3 * DIVISIONS_PER_CM3 + 1).map(index =>
    traceHorizontal(scaleY(firstCm3 + index / DIVISIONS_PER_CM3), 0, getGraduationLength(index)),
  );
  const walls = [0, TUBE_WIDTH].map(x => traceVertical(x, 1, TUBE_HEIGHT));
  const labels = listIndexes(VISIBLE_RANGE_CM3 + 1).map(index =>
    anchorLabel(createLabel(String(firstCm3 + index), { ...BOLD_STYLE, fontSize: 14 }), 'right', {
      x: -6,
      y: scaleY(firstCm3 + index),
    }),
  );
  return cropLayer(
    {
      shapes: [
        {
          path: traceBox({ x: 0, y: 0, width: TUBE_WIDTH, height: TUBE_HEIGHT }),
          fill: { substance: 'colourless' },
        },
        { path: `${meniscus}V${TUBE_HEIGHT}H0Z`, fill: 'blue', opacity: 0.22 },
        { path: graduations.join(''), stroke: 'text' },
        { path: meniscus, stroke: 'blue', strokeWidth: 1.75 },
        { path: walls.join(''), stroke: 'textMuted', strokeWidth: 2 },
      ],
      labels,
    },
    { x: -NUMBER_WIDTH, y: 0, width: TUBE_WIDTH + NUMBER_WIDTH * 2, height: TUBE_HEIGHT + 1 },
  );
}

export function layOutBuretteReadings(
  { readings }: FigureOfKind<'buretteReadings'>,
  width: number,
): Scene {
  return arrangeTiles(
    readings.map(({ label, volumeCm3 }) => ({ picture: drawBurette(volumeCm3), label })),
    width,
  );
}
