import Yoga, { Align, Display, Edge, FlexDirection, Gutter, Justify } from 'yoga-layout';
import { MeasureMode, Overflow, PositionType, Wrap } from 'yoga-layout';

const DEFAULT_FONT_SIZE = 14;
/** The mean glyph width as a fraction of the font size. Both layouts share the estimate. */
const GLYPH_WIDTH_RATIO = 0.53;

const NUMERIC_PROPERTY = /^((min|max)?(width|height)|flex(Grow|Shrink|Basis)?|aspectRatio)$/i;
const GUTTERS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };
const ENUM_PROPERTIES = {
  alignContent: ['setAlignContent', Align],
  alignItems: ['setAlignItems', Align],
  alignSelf: ['setAlignSelf', Align],
  display: ['setDisplay', Display],
  flexDirection: ['setFlexDirection', FlexDirection],
  flexWrap: ['setFlexWrap', Wrap],
  justifyContent: ['setJustifyContent', Justify],
  overflow: ['setOverflow', Overflow],
  position: ['setPositionType', PositionType],
};

function convertToPascalCase(text) {
  return text.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());
}

function applyStyle(yogaNode, property, value) {
  const name = convertToPascalCase(property);
  const [, boxPart, edge] =
    /^(Margin|Padding|Border(?=\w*Width))(\w*?)(?:Width)?$/.exec(name) ?? [];
  if (NUMERIC_PROPERTY.test(property)) {
    yogaNode[`set${name}`](value);
  } else if (boxPart) {
    yogaNode[`set${boxPart}`](Edge[edge || 'All'], value);
  } else if (name in Edge) {
    yogaNode.setPosition(Edge[name], value);
  } else if (property in GUTTERS) {
    yogaNode.setGap(GUTTERS[property], value);
  } else if (property in ENUM_PROPERTIES) {
    const [setter, values] = ENUM_PROPERTIES[property];
    yogaNode[setter](values[convertToPascalCase(value)]);
  }
}

function measureText({ text, style, fontScale }, maxWidth, widthMode) {
  const fontSize = (style.fontSize ?? DEFAULT_FONT_SIZE) * fontScale;
  const lineHeight = style.lineHeight ? style.lineHeight * fontScale : fontSize;
  const width = Math.max(1, text.length * GLYPH_WIDTH_RATIO) * fontSize;
  return widthMode === MeasureMode.Undefined || width <= maxWidth + 0.01
    ? { width, height: lineHeight }
    : { width: maxWidth, height: lineHeight * Math.ceil(width / Math.max(maxWidth, fontSize)) };
}

function createYogaNode(node, config) {
  const yogaNode = Yoga.Node.create(config);
  Object.entries(node.style)
    .filter(([, value]) => value !== null)
    .forEach(([property, value]) => applyStyle(yogaNode, property, value));
  if (node.isText) {
    yogaNode.setMeasureFunc((maxWidth, widthMode) => measureText(node, maxWidth, widthMode));
  }
  node.children.forEach((child, index) =>
    yogaNode.insertChild(createYogaNode(child, config), index),
  );
  return yogaNode;
}

function listBoxes(node, yogaNode, parent) {
  if (node.style.display === 'none') {
    return [];
  }
  const { left, top, width, height } = yogaNode.getComputedLayout();
  const box = {
    node,
    width,
    height,
    x: parent.x + left,
    y: parent.y + top,
    scrollAxes: parent.scrollAxes + (node.scrollAxis ?? ''),
  };
  const descendants = node.children.flatMap((child, index) =>
    listBoxes(child, yogaNode.getChild(index), box),
  );
  return [box, ...descendants];
}

/**
 * Returns a box for every displayed node of `tree`, in document order. `x` and `y` are relative to
 * the window, and `scrollAxes` has the axes along which the node or an ancestor scrolls.
 */
export function calculateLayout(tree, { width, height }, errata) {
  const config = Yoga.Config.create();
  config.setErrata(errata);
  const root = createYogaNode(tree, config);
  root.calculateLayout(width, height);
  const boxes = listBoxes(tree, root, { x: 0, y: 0, scrollAxes: '' });
  root.freeRecursive();
  config.free();
  return boxes;
}
