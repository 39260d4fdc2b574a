// Reads captured scenes from stdin and prints their layout errors, both as JSON. It is a separate
// process because yoga-layout uses top-level await, which Jest cannot load.
import { stdin, stdout } from 'node:process';
import { json } from 'node:stream/consumers';
import { Errata } from 'yoga-layout';
import { calculateLayout } from './calculateLayout.mjs';

const TOLERANCE = 2;
const MAX_CONTROL_HEIGHT = 400;
/** Pinned headers and footers must leave at least this much of a longer page in view. */
const MIN_VIEWPORT_HEIGHT = 120;
/** One fault resizes all of a node's ancestors, so only the innermost errors are reported. */
const MAX_ERROR_COUNT = 3;

function isReachable({ x, y, width, height, scrollAxes }, window) {
  const isWithin = (start, length, limit) =>
    start >= -TOLERANCE && start + length <= limit + TOLERANCE;
  return (
    (scrollAxes.includes('x') || isWithin(x, width, window.width)) &&
    (scrollAxes.includes('y') || isWithin(y, height, window.height))
  );
}

function describeError(box, { expected, nextBox, window }) {
  const { node, width, height } = box;
  if (Math.max(Math.abs(width - expected.width), Math.abs(height - expected.height)) > TOLERANCE) {
    return `expected ${expected.width} × ${expected.height}`;
  }
  if (node.style.aspectRatio && Math.abs(width / node.style.aspectRatio - height) > TOLERANCE) {
    return `expected aspectRatio ${node.style.aspectRatio}`;
  }
  const maxHeight = MAX_CONTROL_HEIGHT * window.fontScale;
  if (node.isControl && (width < 1 || height < 1 || height > maxHeight)) {
    return `expected a non-empty control of height at most ${maxHeight}`;
  }
  if (node.isControl && !isReachable(box, window)) {
    return `expected a control inside the window, not at ${box.x}, ${box.y}`;
  }
  // The box after a scroll view's is that of its content.
  if (node.scrollAxis === 'y' && height < Math.min(nextBox.height, MIN_VIEWPORT_HEIGHT)) {
    return `expected a viewport of height at least ${MIN_VIEWPORT_HEIGHT}`;
  }
  return undefined;
}

function listErrors({ name, window, tree }) {
  const prefix = `${name} at ${window.width} × ${window.height}`;
  const boxes = calculateLayout(tree, window, Errata.All);
  const expectedBoxes = calculateLayout(tree, window, Errata.None);
  if (!boxes.some(({ node }) => node.isControl)) {
    return [`${prefix}: expected at least one control`];
  }
  return boxes
    .flatMap((box, index) => {
      const error = describeError(box, {
        expected: expectedBoxes[index],
        nextBox: boxes[index + 1],
        window,
      });
      const { node, width, height } = box;
      return error
        ? [`${prefix}: ${node.type} "${node.text}" is ${width} × ${height}, ${error}`]
        : [];
    })
    .slice(-MAX_ERROR_COUNT);
}

stdout.write(JSON.stringify((await json(stdin)).flatMap(listErrors)));
