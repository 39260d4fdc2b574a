export type NumberError =
  | { kind: 'empty' }
  | { kind: 'tooLong'; maxLength: number }
  | { kind: 'noDigits' }
  | { kind: 'letters'; letters: string }
  | { kind: 'unexpectedCharacter'; character: string }
  | { kind: 'fraction' }
  | { kind: 'misplacedSign' }
  | { kind: 'severalDecimalPoints' }
  | { kind: 'misplacedComma' }
  | { kind: 'misplacedSpace' }
  | { kind: 'missingExponent' }
  | { kind: 'invalidExponent' }
  | { kind: 'malformedStandardForm' }
  | { kind: 'tooLarge' }
  | { kind: 'tooSmall' };
