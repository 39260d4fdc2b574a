import type { ElementSymbol } from './elements';

export type StateSymbol = 's' | 'l' | 'g' | 'aq';
export type OpeningBracket = '(' | '[';

export type FormulaPart =
  | { kind: 'element'; symbol: ElementSymbol; count: number }
  | { kind: 'group'; bracket: OpeningBracket; parts: FormulaPart[]; count: number }
  /** What follows a dot, as in CuSO₄·5H₂O. */
  | { kind: 'hydrate'; parts: FormulaPart[]; count: number };

/** Keyed in order of first appearance. */
export type AtomCounts = Partial<Record<ElementSymbol, number>>;

/** An electron has no parts and a charge of −1. */
export type Formula = {
  parts: FormulaPart[];
  atomCounts: AtomCounts;
  charge: number;
  state?: StateSymbol;
};

/** Coefficients are always in species order: the reactants, then the products. */
export type Equation = {
  reactants: Formula[];
  products: Formula[];
  /** As typed, with 1 where none was typed. */
  coefficients: number[];
  isReversible: boolean;
};

export type EquationSide = 'reactants' | 'products';

/** `text` replaces the whole input. `label` shows, in Unicode, the formulae that it changes. */
export type Correction = { text: string; label: string };

/** `corrections`, where present, are in order of likelihood. */
export type FormulaError = { corrections?: Correction[] } & (
  | { kind: 'emptyFormula' }
  | { kind: 'tooLong'; maxLength: number }
  | { kind: 'tooDeeplyNested'; maxDepth: number }
  | { kind: 'countTooLarge'; maxCount: number }
  | { kind: 'unknownSymbol'; symbol: string }
  | { kind: 'capitalisation' }
  | { kind: 'substanceName' }
  | { kind: 'zeroForLetterO' }
  | { kind: 'capitalIForSmallL' }
  | { kind: 'oneForSmallL' }
  | { kind: 'superscriptCount' }
  | { kind: 'polymer' }
  | { kind: 'zeroCount' }
  | { kind: 'leadingCoefficient' }
  | { kind: 'misplacedNumber' }
  | { kind: 'ambiguousCharge' }
  | { kind: 'invalidCharge' }
  | { kind: 'unknownState'; state: string }
  | { kind: 'misplacedState'; state: string }
  | { kind: 'romanNumeral'; numeral: string }
  | { kind: 'unclosedBracket'; bracket: string }
  | { kind: 'unopenedBracket'; bracket: string }
  | { kind: 'emptyBrackets' }
  | { kind: 'emptyHydrate' }
  | { kind: 'unexpectedCharacter'; character: string }
);

export type EquationTextFault = 'condition' | 'wordForPlus' | 'incompleteArrow' | 'bondInFormula';

export type EquationError = { corrections?: Correction[] } & (
  | { kind: 'emptyEquation' }
  | { kind: 'tooLong'; maxLength: number }
  | { kind: 'tooManySpecies'; maxSpeciesCount: number }
  | { kind: 'polymer' }
  | { kind: EquationTextFault }
  | { kind: 'missingArrow' }
  | { kind: 'severalArrows' }
  | { kind: 'ambiguousArrow' }
  | { kind: 'emptySide'; side: EquationSide }
  | { kind: 'missingSpecies' }
  | { kind: 'ambiguousSpace'; speciesText: string }
  | { kind: 'fractionalCoefficient' }
  | { kind: 'subtractedElectrons' }
  | { kind: 'invalidSpecies'; speciesText: string; cause: FormulaError }
);

export type MissingAtomicMassError =
  | { kind: 'notOnTable'; symbol: ElementSymbol }
  | { kind: 'noStableIsotope'; symbol: ElementSymbol }
  | { kind: 'electron' };

export type BalancingError =
  | { kind: 'elementOnOneSide'; symbol: ElementSymbol; side: EquationSide }
  /** The atoms can be balanced, but not together with the charge. */
  | { kind: 'chargeNotConserved' }
  /** Every solution gives `formula` a coefficient of 0. */
  | { kind: 'unusedSpecies'; formula: Formula }
  | { kind: 'noSolution' }
  /** `examples` are two solutions in lowest terms. */
  | { kind: 'severalSolutions'; examples: number[][] }
  | { kind: 'coefficientsTooLarge' };

/** What an equation conserves: the atoms of one element, or charge. */
export type ConservedQuantity = ElementSymbol | 'charge';

export type TallyRow = { quantity: ConservedQuantity; reactantTotal: number; productTotal: number };

export type BalanceStatus = 'unbalanced' | 'notLowestTerms' | 'balanced';
