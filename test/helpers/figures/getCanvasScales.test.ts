import { getCanvasScales } from '../../../src/helpers/figures/getCanvasScales';

it.each([
  ['the default text size', { maxFittedScale: 2.5, fontScale: 1 }, 1.4],
  ['a canvas wider than its card', { maxFittedScale: 0.7, fontScale: 1 }, 0.7],
  ['slightly larger text', { maxFittedScale: 1, fontScale: 1.2 }, 1],
  ['large text in a wide card', { maxFittedScale: 2.5, fontScale: 2 }, 2],
])('fits without enlargement for %s', (_, conditions, expectedScale) => {
  expect(getCanvasScales({ preferredScale: 1.4, ...conditions })).toEqual({
    fittedScale: expectedScale,
  });
});

it('enlarges to fontScale for large text in a narrow card', () => {
  expect(getCanvasScales({ preferredScale: 1.4, maxFittedScale: 1.25, fontScale: 2 })).toEqual({
    fittedScale: 1.25,
    enlargedScale: 2,
  });
});
