import {
  describeNextStep,
  getLevelOfMark,
  listLevels,
  listMarksInLevel,
  listReachableLevels,
} from '../../../src/helpers/written/markLevels';

function listMarks(levels) {
  return levels.map(level => listMarksInLevel(level).map(({ mark }) => mark));
}

it.each(['plan', 'explain', 'evaluate'])('marks style %s in three levels of two marks', style => {
  expect(listMarks(listLevels(style))).toEqual([[6, 5], [4, 3], [2, 1], [0]]);
});

it('marks a comparison in two levels of three marks', () => {
  expect(listMarks(listLevels('compare'))).toEqual([[6, 5, 4], [3, 2, 1], [0]]);
});

it.each([
  ['plan', true, [3, 2, 1, 0]],
  ['plan', false, [2, 1, 0]],
  ['compare', false, [1, 0]],
])('offers style %s with passesTopLevelTest %s the levels %j', (style, passes, expectedRanks) => {
  expect(listReachableLevels(style, passes).map(({ rank }) => rank)).toEqual(expectedRanks);
});

it('puts the same mark in different levels for different styles', () => {
  expect(getLevelOfMark('plan', 3).rank).toBe(2);
  expect(getLevelOfMark('compare', 3).rank).toBe(1);
});

it('throws for a mark above the maximum', () => {
  expect(() => getLevelOfMark('plan', 7)).toThrow('mark must be from 0 to 6, got 7');
});

it.each([
  ['plan', 0, /^Aim for Level 3: “The method would work/],
  ['compare', 3, /^Aim for Level 2:/],
  ['compare', 4, /^That is the top level/],
])('gives advice for style %s at mark %i', (style, mark, expectedAdvice) => {
  expect(describeNextStep(style, getLevelOfMark(style, mark))).toMatch(expectedAdvice);
});
