import type { ClassCodeError } from '../../types/classCode';
import { CODE_LENGTH } from './codeText';

export function describeClassCodeError(error: ClassCodeError): string {
  switch (error.kind) {
    case 'empty':
      return 'Type the code from your teacher.';
    case 'tooShort':
      return `That’s too short. A code has ${CODE_LENGTH} letters and numbers.`;
    case 'tooLong':
      return `That’s too long. A code has ${CODE_LENGTH} letters and numbers.`;
    case 'invalidCharacter':
      return `Codes never have “${error.character}” in them. Check that character.`;
    case 'mistyped':
      return 'That code isn’t quite right. Check each character, and their order.';
    case 'otherEdition':
      return 'This code is from a different edition of the questions. You and your teacher need the same version of Limewater: update it, or ask for a new code.';
  }
}
