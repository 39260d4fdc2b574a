const NON_ASCII_CHARACTER = /[^ -~]/;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0E|\uFE0F/g;
const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const DASHES = /[\u2010-\u2015\u2212\uFE63]/g;

/**
 * Trims `text` and maps keyboard and clipboard variants of spaces, dashes and ASCII to ASCII.
 * NFKC normalisation is unsuitable because it also flattens superscripts and subscripts.
 */
export function normaliseTypedText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.trim();
  }
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULL_WIDTH_CHARACTERS, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(DASHES, '-')
    .replace(/\s/g, ' ')
    .trim();
}
