import fc from 'fast-check';
import { formatCode, parseCode } from '../../../src/helpers/classCode/codeText';

const payloadArbitrary = fc.integer({ min: 0, max: 23 ** 7 - 1 });
const KEYBOARD_CHARACTERS = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const LOOK_ALIKES = { D: '0OQ', L: '1I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };

function listCharacters(payload) {
  return [...formatCode(payload).replace('-', '')];
}

it('formats two groups of four without vowels or look-alikes, which parse back', () => {
  fc.assert(
    fc.property(payloadArbitrary, payload => {
      const code = formatCode(payload);

      expect(code).toMatch(/^\w{4}-\w{4}$/);
      expect(code).not.toMatch(/[AEIOU01QZSGB]/);
      expect(parseCode(code)).toEqual({ ok: true, value: payload });
    }),
  );
});

it('rejects every single substitution, except a look-alike, which gives the same payload', () => {
  fc.assert(
    fc.property(payloadArbitrary, payload => {
      const characters = listCharacters(payload);
      return characters.every((original, index) =>
        KEYBOARD_CHARACTERS.every(substitute => {
          const result = parseCode(characters.with(index, substitute).join(''));
          const isEquivalent = `${original}${LOOK_ALIKES[original] ?? ''}`.includes(substitute);
          return isEquivalent ? result.value === payload : !result.ok;
        }),
      );
    }),
  );
});

it('rejects every transposition of two different characters', () => {
  fc.assert(
    fc.property(payloadArbitrary, payload => {
      const characters = listCharacters(payload);
      return characters.every((left, leftIndex) =>
        characters.every((right, rightIndex) => {
          const text = characters.with(leftIndex, right).with(rightIndex, left).join('');
          return left === right || parseCode(text).error?.kind === 'mistyped';
        }),
      );
    }),
  );
});

it.each([
  ['lower case', code => code.toLowerCase()],
  ['no hyphen', code => code.replace('-', '')],
  ['spaces', code => ` ${[...code].join(' ')}\n`],
  ['an en dash and a non-breaking space', code => code.replace('-', '\u00A0–')],
  ['a zero-width space', code => `\u200B${code}`],
  [
    'full-width characters',
    code => code.replace(/./g, character => String.fromCharCode(character.charCodeAt(0) + 0xfee0)),
  ],
])('accepts %s', (_description, alterCode) => {
  expect(parseCode(alterCode(formatCode(123_456_789)))).toEqual({ ok: true, value: 123_456_789 });
});

it.each([
  [' - ', { kind: 'empty' }],
  ['2345-678', { kind: 'tooShort' }],
  ['2345-67892', { kind: 'tooLong' }],
  ['!'.repeat(100_000), { kind: 'tooLong' }],
  ['2345-67a9', { kind: 'invalidCharacter', character: 'A' }],
  ['2345-67😀9', { kind: 'invalidCharacter', character: '😀' }],
])('names the cause of invalid input %#', (text, error) => {
  expect(parseCode(text)).toEqual({ ok: false, error });
});

it('throws for a payload that does not fit', () => {
  expect(() => formatCode(23 ** 7)).toThrow(/payload 3404825447/);
});

it.each(['DX92CXFD.', '“DX92-CXFD”,', '(dx92 cxfd)'])('ignores the punctuation around %s', text => {
  expect(parseCode(text)).toEqual({ ...parseCode('DX92CXFD'), ok: true });
});
