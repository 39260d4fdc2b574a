/* Comparisons, because regular expressions are slow on Hermes and these run for each character. */

export function isUpperCaseLetter(character: string): boolean {
  return character >= 'A' && character <= 'Z';
}

export function isLowerCaseLetter(character: string): boolean {
  return character >= 'a' && character <= 'z';
}

export function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

export function isSubscriptDigit(character: string): boolean {
  return character >= '₀' && character <= '₉';
}
