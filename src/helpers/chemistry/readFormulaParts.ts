import type { FormulaError, FormulaPart, OpeningBracket } from '../../types/chemistry';
import type { ElementSymbol } from '../../types/elements';
import type { Result } from '../../types/result';
import { SUBSCRIPT_DIGITS } from '../numbers/scriptDigits';
import {
  isDigit,
  isLowerCaseLetter,
  isSubscriptDigit,
  isUpperCaseLetter,
} from './characterClasses';
import { createCorrection } from './createCorrection';
import { isElementSymbol } from './elements';
import { CLOSING_BRACKETS } from './formatFormula';
import { MAX_BRACKET_DEPTH, MAX_COUNT } from './inputLimits';
import { isMistypedLetterO } from './isMistypedLetterO';

/** Reading stops at `end`. The rest of `text`, the charge and state, is kept for corrections. */
type Cursor = { text: string; end: number; index: number; carbonCount: number };

const HYDRATE_DOTS = '.·•⋅∙*';
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

function peekCharacter(cursor: Cursor): string {
  return cursor.index < cursor.end ? cursor.text.charAt(cursor.index) : '';
}

function isCountDigit(character: string): boolean {
  return isDigit(character) || isSubscriptDigit(character);
}

function readWhile(cursor: Cursor, isMatch: (character: string) => boolean): string {
  const start = cursor.index;
  while (isMatch(peekCharacter(cursor))) {
    cursor.index += 1;
  }
  return cursor.text.slice(start, cursor.index);
}

function parseCount(digits: string): number {
  let count = 0;
  for (const digit of digits) {
    count = count * 10 + (isDigit(digit) ? Number(digit) : SUBSCRIPT_DIGITS.indexOf(digit));
  }
  return count;
}

/** Reads an optional count. `symbol` is the element that it follows, if it follows one. */
function readCount(cursor: Cursor, symbol?: ElementSymbol): number | FormulaError {
  const start = cursor.index;
  const digits = readWhile(cursor, isCountDigit);
  if (digits === '') {
    return 1;
  }
  const count = parseCount(digits);
  if (count > MAX_COUNT) {
    return { kind: 'countTooLarge', maxCount: MAX_COUNT };
  }
  if (isMistypedLetterO(digits, symbol, cursor.carbonCount)) {
    const corrected = cursor.text.slice(0, start) + cursor.text.slice(start).replace('0', 'O');
    return { kind: 'zeroForLetterO', corrections: [createCorrection(corrected)] };
  }
  return count === 0 ? { kind: 'zeroCount' } : count;
}

function readElement(cursor: Cursor, parts: FormulaPart[]): FormulaError | undefined {
  const initial = peekCharacter(cursor);
  cursor.index += 1;
  const symbol = initial + readWhile(cursor, isLowerCaseLetter);
  if (!isElementSymbol(symbol)) {
    return { kind: 'unknownSymbol', symbol };
  }
  const count = readCount(cursor, symbol);
  if (typeof count !== 'number') {
    return count;
  }
  cursor.carbonCount += symbol === 'C' ? count : 0;
  parts.push({ kind: 'element', symbol, count });
  return undefined;
}

function readGroup(
  cursor: Cursor,
  parts: FormulaPart[],
  bracket: OpeningBracket,
  depth: number,
): FormulaError | undefined {
  if (depth > MAX_BRACKET_DEPTH) {
    return { kind: 'tooDeeplyNested', maxDepth: MAX_BRACKET_DEPTH };
  }
  cursor.index += 1;
  const start = cursor.index;
  const innerParts: FormulaPart[] = [];
  const error = readSequence(cursor, innerParts, depth);
  if (error) {
    return error;
  }
  if (peekCharacter(cursor) !== CLOSING_BRACKETS[bracket]) {
    return { kind: 'unclosedBracket', bracket };
  }
  const innerText = cursor.text.slice(start, cursor.index);
  if (innerText === '') {
    return { kind: 'emptyBrackets' };
  }
  if (ROMAN_NUMERALS.includes(innerText)) {
    return { kind: 'romanNumeral', numeral: innerText };
  }
  cursor.index += 1;
  const count = readCount(cursor);
  if (typeof count !== 'number') {
    return count;
  }
  parts.push({ kind: 'group', bracket, parts: innerParts, count });
  return undefined;
}

/** Diagnoses a number that follows neither an element nor a closing bracket. */
function diagnoseStrayNumber(cursor: Cursor): FormulaError {
  const isLeading = cursor.index === 0;
  const count = readCount(cursor);
  if (typeof count !== 'number') {
    return count;
  }
  return isLeading && cursor.index < cursor.end
    ? {
        kind: 'leadingCoefficient',
        corrections: [createCorrection(cursor.text.slice(cursor.index))],
      }
    : { kind: 'misplacedNumber' };
}

/** Appends elements and groups to `parts`, up to a closing bracket, a dot or the end. */
function readSequence(
  cursor: Cursor,
  parts: FormulaPart[],
  depth: number,
): FormulaError | undefined {
  let error: FormulaError | undefined;
  while (!error && cursor.index < cursor.end) {
    const character = peekCharacter(cursor);
    if (isUpperCaseLetter(character) || isLowerCaseLetter(character)) {
      error = readElement(cursor, parts);
    } else if (character === '(' || character === '[') {
      error = readGroup(cursor, parts, character, depth + 1);
    } else if (character === ')' || character === ']' || HYDRATE_DOTS.includes(character)) {
      return undefined;
    } else if (isCountDigit(character)) {
      return diagnoseStrayNumber(cursor);
    } else {
      const [wholeCharacter = character] = cursor.text.slice(cursor.index);
      return { kind: 'unexpectedCharacter', character: wholeCharacter };
    }
  }
  return error;
}

function readHydrate(cursor: Cursor, parts: FormulaPart[]): FormulaError | undefined {
  cursor.index += 1;
  const count = peekCharacter(cursor) === '0' ? { kind: 'zeroCount' as const } : readCount(cursor);
  if (typeof count !== 'number') {
    return count;
  }
  const innerParts: FormulaPart[] = [];
  const error = readSequence(cursor, innerParts, 0);
  if (!error && (parts.length === 0 || innerParts.length === 0)) {
    return { kind: 'emptyHydrate' };
  }
  parts.push({ kind: 'hydrate', parts: innerParts, count });
  return error;
}

/** Reads the elements, groups and hydrates in the first `end` characters of `text`. */
export function readFormulaParts(text: string, end: number): Result<FormulaPart[], FormulaError> {
  const cursor: Cursor = { text, end, index: 0, carbonCount: 0 };
  const parts: FormulaPart[] = [];
  let error = readSequence(cursor, parts, 0);
  while (!error && cursor.index < end) {
    const character = peekCharacter(cursor);
    error = HYDRATE_DOTS.includes(character)
      ? readHydrate(cursor, parts)
      : { kind: 'unopenedBracket', bracket: character };
  }
  return error ? { ok: false, error } : { ok: true, value: parts };
}
