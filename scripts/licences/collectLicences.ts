import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Licence } from '../../src/types/licences';

const FONT_LICENCES = [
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

/** Copies of the upstream licences of packages that are published without one. */
const FALLBACK_LICENCE_PATHS: Record<string, string> = {
  '@react-native-async-storage/async-storage': 'assets/licences/async-storage.txt',
  '@react-native-community/slider': 'assets/licences/slider.txt',
};

function readManifest(directory: string): { license: string; dependencies: object } {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Drops ruled lines and undoes hard wrapping, except before a copyright line. */
function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, 'utf8')
    .replace(/^[ \t]*[-=]{3,}[ \t\r]*$/gm, '')
    .split(/\n\s*\n|\n(?=\s*Copyright [\d(©])/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function readPackageLicence(name: string): Licence {
  const directory = path.join('node_modules', name);
  const fileName = readdirSync(directory).find(file => /^licen[cs]e/i.test(file));
  const filePath = fileName ? path.join(directory, fileName) : FALLBACK_LICENCE_PATHS[name];
  if (!filePath) {
    throw new Error(`Package ${name} has no licence file and no entry in FALLBACK_LICENCE_PATHS`);
  }
  return { name, licenceId: readManifest(directory).license, paragraphs: readParagraphs(filePath) };
}

/** The licences of the bundled fonts, then of each of package.json's dependencies. */
export function collectLicences(): Licence[] {
  return [
    ...FONT_LICENCES.map(({ filePath, ...font }) => ({
      ...font,
      paragraphs: readParagraphs(filePath),
    })),
    ...Object.keys(readManifest('.').dependencies).map(readPackageLicence),
  ];
}
