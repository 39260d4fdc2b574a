import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { LicenceIndex } from '../../src/types/licences';
import { listPackageDirectories } from './listPackageDirectories';

export const LICENCE_INDEX_PATH = 'src/screens/settings/licences.json';

type LicenceFile = { name: string; licenceId: string; filePath: string };

const FONT_LICENCE_FILES: LicenceFile[] = [
  {
    name: 'Limewater Sans (from Inter and Noto Sans Math) and Bricolage Grotesque',
    licenceId: 'OFL-1.1',
    filePath: 'assets/OFL.txt',
  },
  {
    name: 'Material Design Icons',
    licenceId: 'Apache-2.0',
    filePath: 'assets/licences/material-design-icons.txt',
  },
];

/** The upstream licence of each package that is published without one, by name pattern. */
const FALLBACK_LICENCE_PATHS: [RegExp, string][] = [
  [/^@react-native-async-storage\/async-storage$/, 'assets/licences/async-storage.txt'],
  [/^@react-native-community\/slider$/, 'assets/licences/slider.txt'],
  [/^@react-native\/|^metro-runtime$/, 'node_modules/react-native/LICENSE'],
];

/** Drops ruled lines and undoes hard wrapping, except before a copyright line. */
function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, 'utf8')
    .replace(/^[ \t*]*[-=]{3,}[ \t\r]*$/gm, '')
    .replace(/^[ \t]*(\/\*|\*\/|\*(?=\s)|#+ )/gm, '')
    .split(/\n\s*\n|\n(?=\s*Copyright [\d(©])/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function findLicenceFile(directory: string): LicenceFile {
  const { name, license }: { name: string; license: string } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(file => /^licen[cs]e/i.test(file));
  const filePath = fileName
    ? path.join(directory, fileName)
    : FALLBACK_LICENCE_PATHS.find(([pattern]) => pattern.test(name))?.[1];
  if (!filePath) {
    throw new Error(`Package ${name} has no licence file and no entry in FALLBACK_LICENCE_PATHS`);
  }
  return { name, licenceId: license, filePath };
}

/** Indexes the fonts' licences, then those of the packages in a bundle of `modulePaths`, by name. */
export function createLicenceIndex(modulePaths: string[]): LicenceIndex {
  const packageFiles = listPackageDirectories(modulePaths)
    .map(findLicenceFile)
    .sort((left, right) => left.name.localeCompare(right.name, 'en'));
  // A package that is bundled in two versions is credited once.
  const filesByName = new Map(packageFiles.map(file => [file.name, file]));
  const texts = [...FONT_LICENCE_FILES, ...filesByName.values()].map(({ filePath, ...file }) => ({
    ...file,
    paragraphs: readParagraphs(filePath),
  }));
  const distinctParagraphs = [...new Set(texts.flatMap(text => text.paragraphs))];
  return {
    paragraphs: distinctParagraphs,
    licences: texts.map(({ paragraphs, ...licence }) => ({
      ...licence,
      paragraphIndices: paragraphs.map(paragraph => distinctParagraphs.indexOf(paragraph)),
    })),
  };
}
