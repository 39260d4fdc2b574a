import { openSync, type Font } from 'fontkit';
import { listFencedBlocks } from '../../src/helpers/notes/noteMarkup';
import { listEntities, listStrings, type ContentRule } from './contentRule';

const BODY_FONT = openSync('assets/fonts/LimewaterSans-Regular.ttf') as Font;
const BLOCK_NAMES = [
  'figure',
  'equation',
  'example',
  'mistake',
  'tip',
  'safety',
  'higher',
  'separate',
];

export function listMissingGlyphs(text: string): string[] {
  return [...new Set(text)].filter(
    character =>
      character !== '\n' && !BODY_FONT.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

export const findMissingGlyphs: ContentRule = files =>
  listEntities(files).flatMap(entity =>
    listMissingGlyphs(listStrings(entity).join('')).map(
      character => `${entity.id}: the font lacks "${character}"`,
    ),
  );

export const findUrls: ContentRule = files =>
  listEntities(files)
    .filter(entity => listStrings(entity).some(text => /https?:|www\.|\]\(/.test(text)))
    .map(entity => `${entity.id}: contains a URL or a link`);

export const findMarkupErrors: ContentRule = files => [
  ...listEntities(files)
    .filter(entity => listStrings(entity).some(text => text.split('**').length % 2 === 0))
    .map(entity => `${entity.id}: has an unclosed **`),
  ...files.notes.flatMap(note => {
    const blocks = listFencedBlocks(note.body);
    const isWellFormed =
      note.body.split('```').length - 1 === blocks.length * 2 &&
      !/\[\[[^\]|]*\]\]/.test(note.body) &&
      blocks.every(({ name }) => BLOCK_NAMES.includes(name)) &&
      blocks.every(({ name, text }) => name !== 'example' || /\n1\. .*\nAnswer: .+$/s.test(text));
    return isWellFormed ? [] : [`${note.id}: has a malformed fenced block or key term`];
  }),
];
