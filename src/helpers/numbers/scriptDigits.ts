export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
export const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

export function formatSuperscript(integer: number): string {
  return String(integer)
    .replace('-', '⁻')
    .replace(/\d/g, digit => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

export function formatSubscript(count: number): string {
  return String(count).replace(/\d/g, digit => SUBSCRIPT_DIGITS.charAt(Number(digit)));
}
