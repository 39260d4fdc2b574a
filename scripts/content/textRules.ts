import { openSync, type Font } from 'fontkit';
import {
  parseDefinitions,
  parseSampleAnswer,
  parseWordingPair,
} from '../../src/helpers/notes/examSkillBlocks';
import { listFencedBlocks } from '../../src/helpers/notes/fencedBlocks';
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
  'definitions',
  'wording',
  'sample',
  'checklist',
];
/** Each throws on malformed text. */
const BLOCK_PARSERS: Record<string, (text: string) => unknown> = {
  definitions: parseDefinitions,
  wording: parseWordingPair,
  sample: parseSampleAnswer,
};

function listMissingGlyphs(text: string): string[] {
  return [...new Set(text)].filter(
    character =>
      character !== '\n' && !BODY_FONT.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

export function listGlyphErrors(entity: { id: string }): string[] {
  return listMissingGlyphs(listStrings(entity).join('')).map(
    character => `${entity.id}: the font lacks "${character}"`,
  );
}

export function listUrlErrors(entity: { id: string }): string[] {
  return listStrings(entity).some(text => /https?:|www\.|\]\(/.test(text))
    ? [`${entity.id}: contains a URL or a link`]
    : [];
}

export function listEmphasisErrors(entity: { id: string }): string[] {
  return listStrings(entity).some(text => text.split('**').length % 2 === 0)
    ? [`${entity.id}: has an unclosed **`]
    : [];
}

export function listBodyErrors({ id, body }: { id: string; body: string }): string[] {
  const blocks = listFencedBlocks(body);
  const isWellFormed =
    body.split('```').length - 1 === blocks.length * 2 &&
    !/\[\[[^\]|]*\]\]/.test(body) &&
    blocks.every(({ name }) => BLOCK_NAMES.includes(name)) &&
    blocks.every(({ name, text }) => name !== 'example' || /\n1\. .*\nAnswer: .+$/s.test(text));
  if (!isWellFormed) {
    return [`${id}: has a malformed fenced block or key term`];
  }
  return blocks.flatMap(({ name, text }) => {
    try {
      BLOCK_PARSERS[name]?.(text);
      return [];
    } catch (error) {
      return [`${id}: has a malformed ${name} block: ${String(error)}`];
    }
  });
}

export const findMissingGlyphs: ContentRule = files => listEntities(files).flatMap(listGlyphErrors);

export const findUrls: ContentRule = files => listEntities(files).flatMap(listUrlErrors);

export const findMarkupErrors: ContentRule = files => [
  ...listEntities(files).flatMap(listEmphasisErrors),
  ...files.notes.flatMap(listBodyErrors),
];
