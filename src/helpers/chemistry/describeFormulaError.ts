import type { FormulaError } from '../../types/chemistry';

export function describeFormulaError(error: FormulaError): string {
  switch (error.kind) {
    case 'emptyFormula':
      return 'Enter a formula, such as H2O.';
    case 'tooLong':
      return `That is too long. Use up to ${error.maxLength} characters.`;
    case 'tooDeeplyNested':
      return `That has too many brackets inside brackets. Use up to ${error.maxDepth} levels.`;
    case 'countTooLarge':
      return `That is too many atoms. The most that can be counted is ${error.maxCount}.`;
    case 'unknownSymbol':
      return `“${error.symbol}” is not an element symbol. Check it in the periodic table.`;
    case 'capitalisation':
      return 'Check the capitals. A symbol starts with a capital letter, and any second letter is small.';
    case 'substanceName':
      return 'Use a formula instead of a name.';
    case 'zeroForLetterO':
      return 'Did you mean the letter O, for oxygen, instead of a zero?';
    case 'capitalIForSmallL':
      return 'Did you mean a small L instead of a capital i? The two look alike.';
    case 'oneForSmallL':
      return 'Did you mean a small L instead of the number 1? The two look alike.';
    case 'superscriptCount':
      return 'A count is written low, as in CO₂. A raised number is a charge and needs a sign, as in Fe³⁺.';
    case 'polymer':
      return 'Polymers written with n cannot be counted here. Put a number in place of each n.';
    case 'zeroCount':
      return 'A count in a formula must be a whole number, 1 or more.';
    case 'leadingCoefficient':
      return 'Leave out the number in front. It is not part of the formula.';
    case 'misplacedNumber':
      return 'A number goes straight after the symbol or bracket that it counts.';
    case 'ambiguousCharge':
      return `Did you mean ${error.corrections?.[0]?.label}? Put ^ before a charge to keep it apart from the count.`;
    case 'invalidCharge':
      return 'Check the charge. It goes at the end of the formula, as in Na+ or SO4^2-.';
    case 'unknownState':
      return `“(${error.state})” is not a state symbol. Use (s), (l), (g) or (aq).`;
    case 'misplacedState':
      return `The state symbol “(${error.state})” goes last, after the formula and any charge.`;
    case 'romanNumeral':
      return `“(${error.numeral})” is a Roman numeral. It belongs in a name, not in a formula.`;
    case 'unclosedBracket':
      return `The bracket “${error.bracket}” is not closed.`;
    case 'unopenedBracket':
      return `The bracket “${error.bracket}” has no opening bracket.`;
    case 'emptyBrackets':
      return 'There is nothing inside the brackets.';
    case 'emptyHydrate':
      return 'A dot needs a formula on each side, as in CuSO4.5H2O.';
    case 'unexpectedCharacter':
      return `“${error.character}” is not part of a formula. Take it out.`;
  }
}
