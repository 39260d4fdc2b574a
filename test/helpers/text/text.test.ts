import { getSpokenText } from '../../../src/helpers/text/getSpokenText';
import { preventAwkwardBreaks } from '../../../src/helpers/text/preventAwkwardBreaks';

describe('getSpokenText', () => {
  it.each([
    ['H₂O', 'H 2 O'],
    ['Add NaCl to water', 'Add N A C L to water'],
    ['dilute HCl', 'dilute H C L'],
    ['Al³⁺ ions', 'A L 3 plus ions'],
    ['SO₄²⁻', 'S O 4 2 minus'],
    ['Ca(OH)₂(aq)', 'C A ( O H ) 2 aqueous'],
    ['2Mg + O₂ → 2MgO', '2 M G + O 2 gives 2 M G O'],
    ['0.2 mol/dm³', '0.2 moles per cubic decimetre'],
    ['2.5 × 10⁻³ g', '2.5 × 10 to the power minus 3 g'],
    ['the Mᵣ of CO₂', 'the M r of C O 2'],
  ])('speaks %s as "%s"', (text, expectedText) => {
    expect(getSpokenText(text)).toBe(expectedText);
  });

  it.each(['In Group 7', '40 XP', 'The pH is 7'])('leaves "%s" to the screen reader', text => {
    expect(getSpokenText(text)).toBeUndefined();
  });
});

describe('preventAwkwardBreaks', () => {
  it('binds a number to its whole unit', () => {
    expect(preventAwkwardBreaks('of 0.40 mol/dm³ acid')).toBe('of 0.40\u00A0mol/\u2060dm³ acid');
  });

  it('binds a whole bond to its energy', () => {
    expect(preventAwkwardBreaks('and C–Cl 346')).toBe('and C–\u2060Cl\u00A0346');
  });

  it('binds a suffix to its hyphen', () => {
    expect(preventAwkwardBreaks('a non-metal in **-ide**')).toBe('a non-metal in **-\u2060ide**');
  });

  it('does not mistake the start of a word for a unit', () => {
    expect(preventAwkwardBreaks('2 gases')).toBe('2 gases');
  });
});
