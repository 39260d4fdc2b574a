import { getRevealOffset } from '../../../src/helpers/layout/getRevealOffset';

test.each([
  ['does not scroll for a visible field', { offset: 100, height: 400 }, 200, 100],
  [
    'scrolls down just enough for a covered field and its keys',
    { offset: 0, height: 400 },
    500,
    310,
  ],
  ['scrolls up to the label of a field above the viewport', { offset: 600, height: 400 }, 500, 444],
  ['centres the field when its margins do not fit', { offset: 0, height: 70 }, 500, 490],
  ['never scrolls above the content', { offset: 0, height: 400 }, 10, 0],
])('%s', (_title, viewport, top, expectedOffset) => {
  expect(getRevealOffset(viewport, { top, height: 50 })).toBe(expectedOffset);
});
