import { getPresentationScale } from '../../src/theme/getPresentationScale';

it.each([
  ['a small phone', 320, 568, 1.2],
  ['a large phone in landscape', 956, 440, 1.2],
  ['a tablet in portrait', 820, 1180, 1.2],
  ['a small tablet in landscape', 1024, 768, 1.4],
  ['a tablet in landscape', 1180, 820, 1.6],
  ['an external display', 2560, 1440, 2],
])('scales the text for %s', (_, width, height, expectedScale) => {
  expect(getPresentationScale({ width, height })).toBe(expectedScale);
});
