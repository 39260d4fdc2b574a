import { openSync } from 'fontkit';

/** Maps each character of a bundled font to its advance width in ems. */
export function readGlyphWidths(fontFamily) {
  const font = openSync(`assets/fonts/${fontFamily}.ttf`);
  return Object.fromEntries(
    font.characterSet.map(codePoint => [
      String.fromCodePoint(codePoint),
      font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm,
    ]),
  );
}
