import { measureText, wrapText } from '../../../src/helpers/figures/measureText';
import { readGlyphWidths } from '../../support/readGlyphWidths';

const FONT = { fontSize: 12, isBold: false };

it.each([
  ['Regular', false],
  ['SemiBold', true],
])(
  'estimates widths in the %s font at most 12%% too wide, and never too narrow',
  (name, isBold) => {
    const glyphWidths = readGlyphWidths(`LimewaterSans-${name}`);
    for (const text of [
      'Activation energy',
      'CO₂ + 2H₂O',
      '−273 °C',
      'Volume in cm³',
      'Mg²⁺',
      'colourless',
      '1000',
    ]) {
      const actual = [...text].reduce((total, character) => total + glyphWidths[character] * 12, 0);

      const ratio = measureText(text, { fontSize: 12, isBold }) / actual;

      expect(ratio).toBeGreaterThanOrEqual(1);
      expect(ratio).toBeLessThan(1.12);
    }
  },
);

it('keeps a number with its unit when it wraps', () => {
  expect(wrapText('Boils at 59 °C', FONT, 66)).toEqual(['Boils at', '59\u00a0°C']);
});

it('splits a word that is wider than the line without losing characters', () => {
  const lines = wrapText('tetrafluoroethene', FONT, 50);

  expect(lines.join('')).toBe('tetrafluoroethene');
  expect(Math.max(...lines.map(line => measureText(line, FONT)))).toBeLessThanOrEqual(50);
});
