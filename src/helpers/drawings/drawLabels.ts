import type { DrawingLabel, Shape, TextShape } from '../../types/drawings';
import { createTextLine, MIN_FONT_SIZE } from './createTextLine';
import { createPath, formatPoint, parsePoints, traceCircles } from './pathData';

const LINE_HEIGHT = 14;
const KEY_LETTER_FONT_SIZE = 15;

/** `heightFraction` is how much of the text block lies above the label's point. */
const SIDE_LAYOUTS = {
  left: { anchor: 'end', offsetX: -3, offsetY: 0, heightFraction: 0.5 },
  right: { anchor: 'start', offsetX: 3, offsetY: 0, heightFraction: 0.5 },
  above: { anchor: 'middle', offsetX: 0, offsetY: -2, heightFraction: 1 },
  below: { anchor: 'middle', offsetX: 0, offsetY: 2, heightFraction: 0 },
} as const;

function drawLabelText({ text, detail, at, side, colour = 'text' }: DrawingLabel): TextShape[] {
  const { anchor, offsetX, offsetY, heightFraction } = SIDE_LAYOUTS[side];
  const titleLines = text.split('\n');
  const lines = [...titleLines, ...(detail?.split('\n') ?? [])];
  const top = at[1] + offsetY - lines.length * LINE_HEIGHT * heightFraction;
  const fontSize = text.length === 1 && !detail ? KEY_LETTER_FONT_SIZE : MIN_FONT_SIZE;
  return lines.map((line, index) => {
    const y = top + (index + 0.5) * LINE_HEIGHT;
    const shape = { ...createTextLine(line, [at[0] + offsetX, y], fontSize, colour), anchor };
    return index < titleLines.length ? shape : { ...shape, font: 'regular', colour: 'textMuted' };
  });
}

function drawLeaders(labels: DrawingLabel[]): Shape[] {
  const leaders = labels.flatMap(({ at, targets }) =>
    targets === undefined ? [] : parsePoints(targets).map(target => ({ at, target })),
  );
  if (leaders.length === 0) {
    return [];
  }
  const lines = leaders.map(({ at, target }) => `M${formatPoint(at)}L${formatPoint(target)}`);
  const ends = leaders.map(({ target }) => target);
  return [
    // The wider line underneath keeps a leader visible where it crosses a fill of its own colour.
    createPath(lines.join(''), { stroke: 'surface', strokeWidth: 1.9 }),
    createPath(traceCircles(ends, 2), { fill: 'text', stroke: 'surface', strokeWidth: 0.8 }),
    createPath(lines.join(''), { stroke: 'text', strokeWidth: 0.9 }),
  ];
}

/**
 * With `replacements`, draws only the labels whose ids it holds, each with its text from there and
 * without its detail or colour, since either could reveal the answer to a question.
 */
export function drawLabels(labels: DrawingLabel[], replacements?: Record<string, string>): Shape[] {
  const visibleLabels = labels.flatMap((label): DrawingLabel[] => {
    if (!replacements) {
      return [label];
    }
    const text = replacements[label.id];
    return text === undefined ? [] : [{ ...label, text, detail: undefined, colour: undefined }];
  });
  return [...drawLeaders(visibleLabels), ...visibleLabels.flatMap(drawLabelText)];
}
