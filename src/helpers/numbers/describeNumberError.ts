import type { NumberError } from '../../types/numbers';

export function describeNumberError(error: NumberError): string {
  switch (error.kind) {
    case 'empty':
      return 'Enter a number.';
    case 'tooLong':
      return `That is too long. Use up to ${error.maxLength} characters.`;
    case 'noDigits':
      return 'The digits are missing. Enter a number, such as 4.4.';
    case 'letters':
      return `Enter just the number, without letters such as “${error.letters}”.`;
    case 'unexpectedCharacter':
      return `“${error.character}” is not part of a number. Take it out.`;
    case 'fraction':
      return 'Enter a decimal, such as 0.5, instead of a fraction.';
    case 'misplacedSign':
      return 'A number has one sign, and it goes at the start.';
    case 'severalDecimalPoints':
      return 'A number can have only one decimal point.';
    case 'misplacedComma':
      return 'Check the commas. Use a point for decimals, as in 1250.5.';
    case 'misplacedSpace':
      return 'There is a space between the digits. Enter one number.';
    case 'missingExponent':
      return 'The power of ten is missing. Write it like 3×10^23.';
    case 'invalidExponent':
      return 'The power of ten must be one whole number, as in 3×10^23.';
    case 'malformedStandardForm':
      return 'Enter one number. Write standard form like 3×10^23.';
    case 'tooLarge':
      return 'That number is too large. Check the power of ten.';
    case 'tooSmall':
      return 'That number is too small. Check the power of ten.';
  }
}
