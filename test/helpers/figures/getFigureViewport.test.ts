import { getFigureViewport } from '../../../src/helpers/figures/getFigureViewport';

it.each([
  ['a small phone', { width: 254, windowHeight: 568 }, 1],
  ['a small phone with large text', { width: 254, windowHeight: 568, fontScale: 2 }, 1],
  ['a phone in landscape', { width: 600, windowHeight: 360 }, 1],
  ['a tablet', { width: 694, windowHeight: 1024 }, 1.4],
  ['a tablet with large text', { width: 694, windowHeight: 1024, fontScale: 2 }, 2],
  ['a projector', { width: 1800, windowHeight: 1080, textScale: 1.5 }, 1.4 * 1.5],
])('fits the width on %s', (_, conditions, expectedZoom) => {
  const { layoutWidth, zoom } = getFigureViewport({
    fontScale: 1,
    textScale: 1,
    ...conditions,
  });

  expect(zoom).toBe(expectedZoom);
  expect(layoutWidth * zoom).toBeLessThanOrEqual(conditions.width);
});
