import type { ClassCodeError } from '../../types/classCode';
import type { Result } from '../../types/result';
import { normaliseTypedText } from '../numbers/normaliseTypedText';

/** Has no vowel, so a code spells no word, and no confusable pair. Its size, 23, must stay prime. */
const ALPHABET = '23456789CDFHJKLMNPRTWXY';
const BASE = ALPHABET.length;

/** Maps a character that no code has to the one that it is mistaken for. */
const CONFUSABLES: Record<string, string> = {
  '0': 'D',
  O: 'D',
  Q: 'D',
  '1': 'L',
  I: 'L',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};

export const CODE_LENGTH = 8;
const GROUP_LENGTH = CODE_LENGTH / 2;
const PAYLOAD_LENGTH = CODE_LENGTH - 1;
const MAX_INPUT_LENGTH = 100;
/** A pasted code may bring the punctuation of its sentence. */
const IGNORED_CHARACTERS = /[\s-]|^["'“‘(]+|[.,;!"'”’)]+$/g;

/**
 * Each position has a different non-zero weight modulo a prime (the check digit's own is −1), so
 * every single substitution and every transposition changes the result.
 */
function calculateCheckDigit(digits: number[]): number {
  return digits.reduce((sum, digit, index) => sum + digit * (index + 1), 0) % BASE;
}

/** Writes `payload` as seven characters and a check character, in two groups. */
export function formatCode(payload: number): string {
  if (!Number.isInteger(payload) || payload < 0 || payload >= BASE ** PAYLOAD_LENGTH) {
    throw new Error(`payload ${payload} does not fit in ${PAYLOAD_LENGTH} base-${BASE} digits`);
  }
  const digits = [...payload.toString(BASE).padStart(PAYLOAD_LENGTH, '0')].map(digit =>
    parseInt(digit, BASE),
  );
  const text = [...digits, calculateCheckDigit(digits)].map(digit => ALPHABET[digit]).join('');
  return `${text.slice(0, GROUP_LENGTH)}-${text.slice(GROUP_LENGTH)}`;
}

/** Returns the payload of a typed code. Ignores case, spaces and hyphens, and maps confusables. */
export function parseCode(text: string): Result<number, ClassCodeError> {
  if (text.length > MAX_INPUT_LENGTH) {
    return { ok: false, error: { kind: 'tooLong' } };
  }
  const characters = [
    ...normaliseTypedText(text).toUpperCase().replace(IGNORED_CHARACTERS, ''),
  ].map(character => CONFUSABLES[character] ?? character);
  const character = characters.find(candidate => !ALPHABET.includes(candidate));
  if (character !== undefined) {
    return { ok: false, error: { kind: 'invalidCharacter', character } };
  }
  if (characters.length === 0) {
    return { ok: false, error: { kind: 'empty' } };
  }
  if (characters.length !== CODE_LENGTH) {
    return { ok: false, error: { kind: characters.length < CODE_LENGTH ? 'tooShort' : 'tooLong' } };
  }
  const digits = characters.map(validCharacter => ALPHABET.indexOf(validCharacter));
  const payloadDigits = digits.slice(0, PAYLOAD_LENGTH);
  return calculateCheckDigit(payloadDigits) === digits[PAYLOAD_LENGTH]
    ? { ok: true, value: payloadDigits.reduce((payload, digit) => payload * BASE + digit, 0) }
    : { ok: false, error: { kind: 'mistyped' } };
}
