import { dependencies } from '../../../package.json';
import { collectLicences } from '../../../scripts/licences/collectLicences';
import licences from '../../../src/screens/settings/licences.json';

it('keeps licences.json current: run `npm run licences:index` when this fails', () => {
  expect(licences).toEqual(collectLicences());
});

it.each(Object.keys(dependencies))('has the copyright line and terms of %s', name => {
  const text = licences.find(licence => licence.name === name).paragraphs.join('\n');

  expect(text).toMatch(/Copyright (\(c\)|©|`<\d{4}|\d{4})/i);
  expect(text).toMatch(/Permission is hereby granted|Apache License/);
});

it('keeps each font’s copyright on its own line', () => {
  expect(licences[0].paragraphs.slice(0, 3)).toEqual(
    ['Inter', 'Noto', 'Bricolage'].map(name => expect.stringMatching(`^Copyright .*${name}`)),
  );
});
