import type { FigureOfKind } from '../../types/figures';
import type { Layer, Scene, Shape } from '../../types/scene';
import { decimateLabels } from './axes';
import { createScale, listIndexes, type Scale } from './geometry';
import { anchorLabel, BOLD_STYLE, createLabel, MUTED_STYLE } from './labels';
import { mergeLayers, stackScenes } from './layers';
import { layOutLegend } from './layOutLegend';
import { measureLongestWord } from './measureText';
import {
  traceBox,
  traceCircle,
  traceCross,
  traceEllipse,
  traceHorizontal,
  traceVertical,
} from './paths';

const TOP_Y = 26;
const START_LINE_Y = 226;
const PAPER_HEIGHT = START_LINE_Y + 26;
const MAX_WIDTH = 300;
const RULER_WIDTH = 42;
const MIN_GRADUATION_SPACING = 2;
const MAX_RULER_LENGTH_CM = 100;

type Chromatogram = FigureOfKind<'chromatogram'>;

/** The ruler's zero is on the start line. It shows millimetres only if they can be told apart. */
function drawRuler(lengthCm: number, scaleY: Scale): Layer {
  const x = RULER_WIDTH - 6;
  const stepMm = [1, 5].find(mm => scaleY(0) - scaleY(mm / 10) >= MIN_GRADUATION_SPACING) ?? 10;
  const graduations = listIndexes((lengthCm * 10) / stepMm + 1).map(index => {
    const distanceMm = index * stepMm;
    const length = 5 + (distanceMm % 5 === 0 ? 4 : 0) + (distanceMm % 10 === 0 ? 4 : 0);
    return traceHorizontal(scaleY(distanceMm / 10), x - length, x);
  });
  const numbers = listIndexes(lengthCm + 1).map(distanceCm =>
    anchorLabel(createLabel(String(distanceCm), MUTED_STYLE), 'right', {
      x: RULER_WIDTH / 2 - 1,
      y: scaleY(distanceCm),
    }),
  );
  return {
    shapes: [
      {
        path: graduations.join('') + traceVertical(x, scaleY(0), scaleY(lengthCm)),
        stroke: 'textMuted',
        strokeWidth: 0.75,
      },
    ],
    labels: [
      ...decimateLabels(numbers),
      anchorLabel(createLabel('cm', MUTED_STYLE), 'right', { x, y: TOP_Y - 17 }),
    ],
  };
}

/** With a ruler, a dotted line joins it to the centre of each spot. */
function drawSpots({ lanes, hasRuler }: Chromatogram, scaleX: Scale, scaleY: Scale): Shape[] {
  const spots = lanes.flatMap((lane, index) =>
    lane.spots.map(({ distanceCm, colour }) => ({
      x: scaleX(index),
      y: scaleY(distanceCm),
      colour,
    })),
  );
  const colours = [...new Set(spots.map(spot => spot.colour))];
  const measuredSpots = hasRuler ? spots : [];
  const origins = lanes.map((_, index) => traceCross({ x: scaleX(index), y: START_LINE_Y }, 4));
  return [
    { path: origins.join(''), stroke: 'textMuted', strokeWidth: 1.25 },
    {
      path: measuredSpots.map(({ x, y }) => traceHorizontal(y, RULER_WIDTH - 6, x)).join(''),
      stroke: 'inputBorder',
      dash: [1, 3],
    },
    ...colours.map((substance): Shape => ({
      path: spots
        .filter(spot => spot.colour === substance)
        .map(spot => traceEllipse(spot, 9, 6.5))
        .join(''),
      fill: { substance },
      // Black is almost the colour of the dark card, so only its outline can mark the spot.
      ...(substance === 'black'
        ? { stroke: 'text', strokeWidth: 1.5 }
        : { stroke: 'inputBorder', strokeWidth: 0.75 }),
    })),
    { path: measuredSpots.map(spot => traceCircle(spot, 1.25)).join(''), fill: 'surface' },
  ];
}

/** Lanes are numbered, with a legend, if a word of a label is wider than its lane. */
export function layOutChromatogram(figure: Chromatogram, maxWidth: number): Scene {
  const { lanes, hasRuler, solventFrontCm } = figure;
  const width = Math.min(maxWidth, MAX_WIDTH);
  const left = hasRuler ? RULER_WIDTH : 1;
  const paper = { x: left, y: 1, width: width - left - 1, height: PAPER_HEIGHT };
  const right = left + paper.width;
  const lengthCm = hasRuler ? Math.ceil(solventFrontCm) : solventFrontCm;
  const scaleY = createScale([0, lengthCm], [START_LINE_Y, TOP_Y]);
  const frontY = scaleY(solventFrontCm);
  const laneWidth = paper.width / lanes.length;
  const scaleX: Scale = laneIndex => left + laneWidth * (laneIndex + 0.5);
  const isNumbered = lanes.some(
    ({ label }) => measureLongestWord(label, BOLD_STYLE) > laneWidth - 2,
  );
  const laneLabelY = PAPER_HEIGHT + 6;
  const laneLabels = lanes.map(({ label }, index) =>
    anchorLabel(
      createLabel(isNumbered ? `(${index + 1})` : label, BOLD_STYLE, laneWidth - 2),
      'top',
      { x: scaleX(index), y: laneLabelY },
    ),
  );
  const sheet: Layer = {
    shapes: [
      { path: traceBox(paper, 1), stroke: 'inputBorder' },
      {
        path: traceBox({ ...paper, y: frontY, height: PAPER_HEIGHT + 1 - frontY }),
        fill: 'blue',
        opacity: 0.08,
      },
      {
        path: traceHorizontal(frontY, left, right),
        stroke: 'blue',
        strokeWidth: 1.5,
        dash: [5, 4],
      },
      { path: traceHorizontal(START_LINE_Y, left, right), stroke: 'textMuted', strokeWidth: 1.25 },
      ...drawSpots(figure, scaleX, scaleY),
    ],
    labels: [
      anchorLabel(createLabel('Solvent front', { ...MUTED_STYLE, colour: 'blue' }), 'right', {
        x: right - 6,
        y: frontY - 13,
      }),
      anchorLabel(createLabel('Start line', MUTED_STYLE), 'right', {
        x: right - 6,
        y: START_LINE_Y + 15,
      }),
      ...laneLabels,
    ],
  };
  const picture = {
    ...mergeLayers(
      hasRuler ? [sheet, drawRuler(Math.min(lengthCm, MAX_RULER_LENGTH_CM), scaleY)] : [sheet],
    ),
    width,
    height: laneLabelY + Math.max(0, ...laneLabels.map(label => label.height)),
  };
  const entries = isNumbered
    ? lanes.map(({ label }, index) => ({ text: `(${index + 1}) ${label}` }))
    : [];
  return stackScenes([picture, layOutLegend(entries, width)], 8);
}
