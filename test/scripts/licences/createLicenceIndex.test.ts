import { dependencies } from '../../../package.json';
import { createLicenceIndex } from '../../../scripts/licences/createLicenceIndex';
import { findLicenceErrors } from '../../../scripts/licences/findLicenceErrors';
import { listPackageDirectories } from '../../../scripts/licences/listPackageDirectories';
import storedIndex from '../../../src/screens/settings/licences.json';

function listParagraphs({ licences, paragraphs }, namePattern) {
  const licence = licences.find(({ name }) => namePattern.test(name));
  return licence.paragraphIndices.map(index => paragraphs[index]);
}

it('attributes a module to its innermost package, and an app module to none', () => {
  const directories = listPackageDirectories([
    'src/App.tsx',
    'node_modules/outer/node_modules/@scope/inner/lib/index.js',
  ]);

  expect(directories.filter(directory => !(directory.split(/\/(.*)/)[1] in dependencies))).toEqual([
    'node_modules/outer/node_modules/@scope/inner',
  ]);
});

it('credits a transitive package once, however many of its modules are bundled', () => {
  const index = createLicenceIndex(['node_modules/immer/a.js', 'node_modules/immer/b.js']);

  expect(index.licences.filter(({ name }) => name === 'immer')).toHaveLength(1);
  expect(listParagraphs(index, /^immer$/)).toContain('Copyright (c) 2017 Michel Weststrate');
});

it('stores a paragraph that several licences share once', () => {
  const { paragraphs } = createLicenceIndex([]);

  expect(paragraphs).toEqual([...new Set(paragraphs)]);
});

it('reports a stored index that differs from the bundled packages', () => {
  expect(findLicenceErrors(['node_modules/jest/build/index.js'])).toEqual([
    expect.stringContaining('npm run licences:index'),
  ]);
});

it('has an entry for every direct dependency: run `npm run licences:index` when this fails', () => {
  expect(storedIndex.licences.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

it('has the terms of every entry', () => {
  const termsPattern = /Permission (is hereby granted|to use)|Apache License|Redistribution|BEER/;
  const entriesWithoutTerms = storedIndex.licences.filter(
    ({ paragraphIndices }) =>
      !paragraphIndices.some(index => termsPattern.test(storedIndex.paragraphs[index])),
  );

  expect(entriesWithoutTerms).toEqual([]);
});

it('keeps each font’s copyright on its own line', () => {
  expect(listParagraphs(storedIndex, /^Limewater Sans/).slice(0, 3)).toEqual(
    ['Inter', 'Noto', 'Bricolage'].map(name => expect.stringMatching(`^Copyright .*${name}`)),
  );
});
