export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
export const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

const SCRIPT_DIGIT = /[₀-₉⁰¹²³⁴-⁹]/g;
const SUPERSCRIPT_RUN = /\^? ?([⁺⁻⁰¹²³⁴-⁹]+)/g;

export function formatSuperscript(integer: number): string {
  return String(integer)
    .replace('-', '⁻')
    .replace(/\d/g, digit => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

export function formatSubscript(count: number): string {
  return String(count).replace(/\d/g, digit => SUBSCRIPT_DIGITS.charAt(Number(digit)));
}

/** Replaces each subscript or superscript digit of `text` with its ASCII digit. */
export function convertScriptDigits(text: string): string {
  return text.replace(SCRIPT_DIGIT, digit =>
    String(Math.max(SUBSCRIPT_DIGITS.indexOf(digit), SUPERSCRIPT_DIGITS.indexOf(digit))),
  );
}

/** Rewrites superscripts in caret notation: `10⁻³` becomes `10^-3`, and `Fe³⁺` becomes `Fe^3+`. */
export function replaceSuperscripts(text: string): string {
  return text.replace(SUPERSCRIPT_RUN, (_match, run: string) => {
    const plainRun = convertScriptDigits(run).replace(/⁺/g, '+').replace(/⁻/g, '-');
    return `^${plainRun}`;
  });
}
