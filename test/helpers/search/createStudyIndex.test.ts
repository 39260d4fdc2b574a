import { createStudyIndex } from '../../../src/helpers/search/createStudyIndex';
import { searchEntries } from '../../../src/helpers/search/searchIndex';
import { content } from '../../support/content';

const level = { tier: 'higher', course: 'separate' } as const;
const terms = content.listTerms();
const studyIndex = createStudyIndex(
  { notes: content.listNotes(), terms, topics: content.topics },
  level,
);
const glossaryIndex = createStudyIndex({ terms }, level);

function searchItems(index: typeof studyIndex, query) {
  return searchEntries(index, query).map(match => match.entry.item);
}

it.each([
  ['titrations', 'titration'],
  ['dot-and-cross', 'dot and cross'],
  ['half-equation', 'half equation'],
  ['le chateliers', 'Le Chatelier'],
  ["Avogadro's", 'Avogadro'],
  ['C02', 'CO2'],
  ['h20', 'H2O'],
])('gives "%s" the first result of "%s"', (query, plainQuery) => {
  expect(searchItems(studyIndex, query)[0].id).toBe(searchItems(studyIndex, plainQuery)[0].id);
});

it.each([
  ['alkalis', 'alkali'],
  ['electrolytes', 'electrolyte'],
  ['NaCl', 'brine'],
  ['CaC03', 'limestone'],
  ['Ca(OH)2', 'limewater'],
  ['H2SO4', 'strong-acid'],
])('finds "%s" in the term %s', (query, expectedId) => {
  expect(searchItems(glossaryIndex, query).map(term => term.id)).toContain(expectedId);
});

it('lists the eight required practicals first', () => {
  const kinds = searchItems(studyIndex, 'required practicals').map(item => item.kind);

  expect(kinds.slice(0, 8)).toEqual(Array(8).fill('practical'));
});

it('finds notes by the title of their topic', () => {
  expect(searchItems(studyIndex, 'using resources')[0].topicId).toBe('resources');
});
