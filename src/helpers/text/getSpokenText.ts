import { convertScriptDigits } from '../numbers/scriptDigits';

const NOTATION_PATTERN = /[₀-₉ₙᵣ²³¹⁰⁴-⁹⁺⁻→⇌Δ≡]|\/mol|\((?:aq|[slg])\)|[A-Z][a-z]?[A-Z][a-z]/;
const FORMULA_PATTERN = /\d*(?:[A-Z][a-z]?|[₀-₉ₙ₊()])+(?![a-z])[²³⁴⁺⁻]*/g;

/** Applied in order, so a compound unit comes before its parts. */
const PHRASES: [RegExp, string][] = [
  [/mol\/dm³/g, 'moles per cubic decimetre'],
  [/\/dm³/g, ' per cubic decimetre'],
  [/kJ\/mol/g, 'kilojoules per mole'],
  [/dm³/g, 'cubic decimetres'],
  [/cm³/g, 'cubic centimetres'],
  [/nm³/g, 'cubic nanometres'],
  [/\bm³/g, 'cubic metres'],
  [/cm²/g, 'square centimetres'],
  [/nm²/g, 'square nanometres'],
  [/\(aq\)/g, ' aqueous'],
  [/(\S)\(s\)/g, '$1 solid'],
  [/(\S)\(l\)/g, '$1 liquid'],
  [/(\S)\(g\)/g, '$1 gas'],
  [/ᵣ/g, ' r'],
  [/→/g, 'gives'],
  [/⇌/g, 'reversibly gives'],
  [/Δ/g, 'delta '],
  [/≡/g, ' triple bond '],
];

/** Spells a formula symbol by symbol. Words and acronyms such as "In" and "XP" are left alone. */
function spellFormula(text: string): string {
  if (!/[₀-₉ₙ⁺⁻]|^\d+[A-Z]|[a-z].*[A-Z]|[A-Z].*[A-Z][a-z]/.test(text)) {
    return text;
  }
  return text
    .replace(/[A-Za-z]/g, letter => ` ${letter.toUpperCase()} `)
    .replace(/[₀-₉]+/g, digits => ` ${convertScriptDigits(digits)} `)
    .replace(/ₙ/g, ' n ')
    .replace(/₊/g, ' plus ')
    .trim();
}

/** Rewrites chemical notation for a screen reader ("H 2 O"). Undefined when `text` has none. */
export function getSpokenText(text: string): string | undefined {
  if (!NOTATION_PATTERN.test(text)) {
    return undefined;
  }
  return PHRASES.reduce(
    (spoken, [pattern, phrase]) => spoken.replace(pattern, phrase),
    text.replace(/\u2060/g, ''),
  )
    .replace(FORMULA_PATTERN, spellFormula)
    .replace(
      /\b10(⁻?)([⁰¹²³⁴-⁹]+)/g,
      (_, sign: string, digits: string) =>
        `10 to the power ${sign ? 'minus ' : ''}${convertScriptDigits(digits)}`,
    )
    .replace(/[⁰¹²³⁴-⁹]+/g, digits => ` ${convertScriptDigits(digits)} `)
    .replace(/⁺/g, ' plus')
    .replace(/⁻/g, ' minus')
    .replace(/ +/g, ' ');
}

/** The spoken form of `text`, for a label that is needed whether or not `text` has notation. */
export function formatForSpeech(text: string): string {
  return getSpokenText(text) ?? text;
}
