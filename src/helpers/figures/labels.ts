import type { Label, LabelStyle, Point } from '../../types/scene';
import { measureText, wrapText } from './measureText';

export const LINE_HEIGHT_RATIO = 1.25;

export const MUTED_STYLE: LabelStyle = { fontSize: 12, isBold: false, colour: 'textMuted' };
export const PLAIN_STYLE: LabelStyle = { fontSize: 13, isBold: false, colour: 'text' };
export const BOLD_STYLE: LabelStyle = { fontSize: 12, isBold: true, colour: 'text' };

/** Positions within a box, as fractions of its width and height. */
const ANCHORS = {
  centre: { x: 0.5, y: 0.5 },
  top: { x: 0.5, y: 0 },
  bottom: { x: 0.5, y: 1 },
  left: { x: 0, y: 0.5 },
  right: { x: 1, y: 0.5 },
  topLeft: { x: 0, y: 0 },
};

/** Creates a label at the origin, with its lines centred. */
export function createLabel(text: string, style: LabelStyle, maxWidth = Infinity): Label {
  const lines = wrapText(text, style, maxWidth);
  return {
    ...style,
    lines,
    align: 'middle',
    x: 0,
    y: 0,
    width: Math.max(0, ...lines.map(line => measureText(line, style))),
    height: lines.length * style.fontSize * LINE_HEIGHT_RATIO,
  };
}

/** Moves `label` so that its `anchor` lies on `point`, and aligns its lines to that side. */
export function anchorLabel(label: Label, anchor: keyof typeof ANCHORS, point: Point): Label {
  const { x, y } = ANCHORS[anchor];
  const sideAlignment = x === 0 ? 'start' : 'end';
  return {
    ...label,
    align: x === 0.5 ? 'middle' : sideAlignment,
    x: point.x - label.width * x,
    y: point.y - label.height * y,
  };
}

export function rotateLabel(label: Label): Label {
  return { ...label, isRotated: true, width: label.height, height: label.width };
}
