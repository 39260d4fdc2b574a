import { execFileSync } from 'node:child_process';

const PRINT_GLYPH_WIDTHS = `
  import { openSync } from 'fontkit';
  const font = openSync(process.argv[1]);
  const entries = font.characterSet.map(codePoint => [
    String.fromCodePoint(codePoint),
    font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm,
  ]);
  console.log(JSON.stringify(Object.fromEntries(entries)));
`;

/**
 * Maps each character of a bundled font to its advance width in ems. fontkit runs in a child
 * process because it depends on `import.meta`, which Jest's module loader does not support.
 */
export function readGlyphWidths(fontFamily) {
  const fontPath = `assets/fonts/${fontFamily}.ttf`;
  const nodeArguments = ['--input-type=module', '--eval', PRINT_GLYPH_WIDTHS, fontPath];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}
