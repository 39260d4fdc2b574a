import type { FigureOfKind } from '../../types/figures';
import type { Label, Layer, Scene } from '../../types/scene';
import { clampValue, getBoundingBox, listIndexes } from './geometry';
import { anchorLabel, BOLD_STYLE, createLabel } from './labels';
import { cropLayer, mergeLayers } from './layers';
import { traceBox, traceCircle, tracePolyline } from './paths';

export const MAX_PH = 14;

const STRIP_HEIGHT = 36;
const LEADER_LENGTH = 20;
const LABEL_GAP = 8;
/** The indicator colours in this range are light enough for dark numbers. */
const LIGHT_PH_RANGE = { min: 2, max: 9 };

type Marker = { x: number; text: string };

/** Moves labels, which are in order of x, sideways until none overlap and all lie within `width`. */
function spreadLabels(labels: Label[], width: number): Label[] {
  let left = 0;
  const pushedRight = labels.map(label => {
    const x = Math.max(label.x, left);
    left = x + label.width + LABEL_GAP;
    return { ...label, x };
  });
  let right = width;
  return pushedRight
    .reverse()
    .map(label => {
      const x = Math.min(label.x, right - label.width);
      right = x - LABEL_GAP;
      return { ...label, x };
    })
    .reverse();
}

function drawMarkers(markers: Marker[], side: 'above' | 'below', width: number): Layer {
  const direction = side === 'above' ? -1 : 1;
  const edgeY = side === 'above' ? 0 : STRIP_HEIGHT;
  const labelY = edgeY + direction * (LEADER_LENGTH + 2);
  const maxLabelWidth = (width + LABEL_GAP) / markers.length - LABEL_GAP;
  const labels = spreadLabels(
    markers.map(({ x, text }) =>
      anchorLabel(
        createLabel(text, BOLD_STYLE, maxLabelWidth),
        side === 'above' ? 'bottom' : 'top',
        { x, y: labelY },
      ),
    ),
    width,
  );
  const tips = markers.map(({ x }) => ({ x, y: edgeY + direction * 5 }));
  const leaders = labels.flatMap((label, index) => {
    const tip = tips[index];
    if (!tip) {
      return [];
    }
    const x = clampValue(tip.x, label.x + 4, label.x + label.width - 4);
    return tracePolyline([tip, { x, y: edgeY + direction * LEADER_LENGTH }]);
  });
  return {
    shapes: [
      { path: leaders.join(''), stroke: 'textMuted', strokeWidth: 1.25 },
      { path: tips.map(tip => traceCircle(tip, 2.75)).join(''), fill: 'text' },
    ],
    labels,
  };
}

/** More than two markers alternate above and below the strip. */
export function layOutPhScale(figure: FigureOfKind<'phScale'>, width: number): Scene {
  const cellWidth = width / (MAX_PH + 1);
  const scaleX = (pH: number): number => (clampValue(pH, 0, MAX_PH) + 0.5) * cellWidth;
  const strip: Layer = {
    shapes: listIndexes(MAX_PH + 1).map(pH => ({
      path: traceBox(
        { x: pH * cellWidth + 0.25, y: 0, width: cellWidth - 0.5, height: STRIP_HEIGHT },
        3,
      ),
      fill: { pH },
    })),
    labels: listIndexes(MAX_PH + 1).map(pH => {
      const colour = pH >= LIGHT_PH_RANGE.min && pH <= LIGHT_PH_RANGE.max ? 'onAccent' : 'onHero';
      const label = createLabel(String(pH), { ...BOLD_STYLE, isBold: false, colour });
      return anchorLabel(label, 'centre', { x: scaleX(pH), y: STRIP_HEIGHT / 2 });
    }),
  };
  const markers = figure.markers
    .map(({ pH, label }) => ({ x: scaleX(pH), text: label }))
    .sort((first, second) => first.x - second.x);
  const isBelow = (index: number): boolean => markers.length > 2 && index % 2 === 1;
  const layer = mergeLayers([
    strip,
    drawMarkers(
      markers.filter((_, index) => !isBelow(index)),
      'above',
      width,
    ),
    drawMarkers(
      markers.filter((_, index) => isBelow(index)),
      'below',
      width,
    ),
  ]);
  return cropLayer(
    layer,
    getBoundingBox([{ x: 0, y: 0, width, height: STRIP_HEIGHT }, ...layer.labels]),
  );
}
