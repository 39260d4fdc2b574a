import {
  createSearchEntry,
  getExcerpt,
  searchEntries,
} from '../../../src/helpers/search/searchIndex';

const entries = [
  ['limewater', 'Limewater', 'Turns milky when CO₂ is bubbled through it.'],
  ['test', 'Testing for CO₂', 'Use limewater.'],
  ['salt', 'Copper sulfate', 'Made by neutralisation. It holds Cu²⁺ ions of small size.'],
  ['principle', 'Le Chatelier’s principle', 'An equilibrium opposes a change.'],
].map(([id, title, body]) => createSearchEntry(id, title, body));

function searchIds(query) {
  return searchEntries(entries, query).map(match => match.entry.item);
}

it('lists title matches before body matches', () => {
  expect(searchIds('CO2')).toEqual(['test', 'limewater']);
});

it.each(['co2', 'CO₂', ' CO2\u00A0', 'ＣＯ２', 'co2?'])('reads "%s" as CO₂', query => {
  expect(searchIds(query)).toEqual(searchIds('CO2'));
});

it.each([
  ['sulphate', 'salt'],
  ['neutralization', 'salt'],
  ['size', 'salt'],
  ['Cu2+', 'salt'],
  ['Cu^2+', 'salt'],
  ['sulfate copper', 'salt'],
  ["chatelier's", 'principle'],
  ['Châtelier', 'principle'],
])('finds "%s"', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it('treats pattern characters as text', () => {
  expect(searchIds('.*(')).toEqual([]);
});

it('starts the excerpt shortly before a match deep in the body', () => {
  const entry = createSearchEntry('id', 'Title', `${'word '.repeat(50)}needle at the end`);

  expect(getExcerpt(searchEntries([entry], 'needle')[0])).toMatch(
    /^…(word ){4,6}needle at the end$/,
  );
});

it('lists an exact title before a title that only starts with the query', () => {
  const titles = ['Electrolysis of solutions', 'Electrolysis'];
  const titleEntries = titles.map(title => createSearchEntry(title, title, ''));

  expect(searchEntries(titleEntries, 'electrolysis')[0].entry.item).toBe('Electrolysis');
});

it('replaces the punctuation at the end of a truncated excerpt with the ellipsis', () => {
  const entry = createSearchEntry('id', 'Title', 'Word. '.repeat(50));

  expect(getExcerpt({ entry })).toMatch(/Word…$/);
});
