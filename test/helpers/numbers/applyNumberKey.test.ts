import { applyNumberKey } from '../../../src/helpers/numbers/applyNumberKey';

it.each([
  ['92', 'sign', '−92'],
  ['-92', 'sign', '92'],
  ['', 'sign', '−'],
  ['3×10^5', 'sign', '3×10^−5'],
  ['', 'point', '0.'],
  ['−', 'point', '−0.'],
  ['4.4', 'point', '4.4'],
  ['3', 'power', '3×10^'],
  ['', 'power', '1×10^'],
  ['3×10^2', 'power', '3×10^2'],
])('turns "%s" with the %s key into "%s"', (text, key, expectedText) => {
  expect(applyNumberKey(text, key).text).toBe(expectedText);
});

// `|` marks the cursor, and two of them mark a selection.
it.each([
  ['1|25', 'point', '1.|25'],
  ['|25', 'point', '0.|25'],
  ['1|2|5', 'point', '1.|5'],
  ['|4.4|', 'point', '0.|'],
  ['4|4.4', 'point', '4|4.4'],
  ['6|02×10^23', 'point', '6.|02×10^23'],
  ['6×10^2|3', 'point', '6×10^2|3'],
  ['6|23', 'power', '6×10^|23'],
  ['6|2.3', 'power', '6|2.3'],
  ['1|25', 'sign', '−1|25'],
  ['|−125', 'sign', '|125'],
  ['3|×10^5', 'sign', '−3|×10^5'],
  ['3×10^|−5', 'sign', '3×10^|5'],
])('edits "%s" with the %s key into "%s"', (markedText, key, expectedText) => {
  const [prefix, ...segments] = markedText.split('|');
  const selection = {
    start: prefix.length,
    end: prefix.length + segments.slice(0, -1).join('').length,
  };
  const { text, cursorIndex } = applyNumberKey(markedText.replaceAll('|', ''), key, selection);
  expect(`${text.slice(0, cursorIndex)}|${text.slice(cursorIndex)}`).toBe(expectedText);
});
