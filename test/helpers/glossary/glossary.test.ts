import { groupTermsByLetter } from '../../../src/helpers/glossary/groupTermsByLetter';
import { findLetterAtOffset, layOutGlossary } from '../../../src/helpers/glossary/layOutGlossary';
import { content } from '../../support/content';

const FULL_COURSE = { tier: 'higher', course: 'separate' };
const METRICS = { headingHeight: 40, baseRowHeight: 30, lineHeight: 20, charactersPerLine: 12 };

function groupNames(...names) {
  return groupTermsByLetter(
    names.map(term => ({ term, tier: 'both', course: 'both' })),
    FULL_COURSE,
  );
}

it('sorts terms word by word, ignoring case and hyphens', () => {
  const groups = groupNames('Pipette', 'pH', 'Byte', 'Period', 'By-product', 'By volume');

  expect(groups.map(({ letter, terms }) => [letter, terms.map(({ term }) => term)])).toEqual([
    ['B', ['By-product', 'By volume', 'Byte']],
    ['P', ['Period', 'pH', 'Pipette']],
  ]);
});

it('lists every bundled term under a letter from A to Z', () => {
  const groups = groupTermsByLetter(content.listTerms(), FULL_COURSE);

  expect(groups.flatMap(({ terms }) => terms)).toHaveLength(content.listTerms().length);
  expect(groups.map(({ letter }) => letter).join('')).toMatch(/^[A-Z]+$/);
});

it('omits Higher and separate terms for a Combined Foundation learner', () => {
  const groups = groupTermsByLetter(content.listTerms(), {
    tier: 'foundation',
    course: 'combined',
  });

  const tags = groups.flatMap(({ terms }) => terms).map(({ tier, course }) => `${tier}/${course}`);
  expect(new Set(tags)).toEqual(new Set(['both/both']));
});

it('starts each row where the previous row ends', () => {
  const rows = layOutGlossary(groupNames('Acid', 'Activation energy', 'Base'), METRICS);

  expect(rows.map(({ offset, height }) => [offset, height])).toEqual([
    [0, 40],
    [40, 50],
    [90, 70],
    [160, 40],
    [200, 50],
  ]);
});

it.each([
  ['Noble metals', 1],
  ['Noble element', 2],
  ['Buckminsterfullerene', 2],
  ['Non-rechargeable cell', 3],
  ['Room temperature and pressure', 3],
])('gives "%s" %i lines of 12 characters', (name, expectedLineCount) => {
  const [, termRow] = layOutGlossary(groupNames(name), METRICS);

  expect(termRow.lineCount).toBe(expectedLineCount);
});

it.each([
  [-30, 'A'],
  [80, 'A'],
  [89.6, 'B'],
  [90, 'B'],
])('finds the letter at scroll offset %d', (offset, expectedLetter) => {
  const rows = layOutGlossary(groupNames('Acid', 'Base'), METRICS);

  expect(findLetterAtOffset(rows, offset)).toBe(expectedLetter);
});
