import type { Correction } from './chemistry';
import type { CoachId, CoachSetup } from './coachSetup';
import type { NumericAnswerKey } from './marking';
import type { Unit } from './units';

export type QuantityCoachId = Extract<CoachId, 'moles' | 'concentration' | 'gasVolume'>;
/** `trying` is "Try it first". It ends in `solved` after a right answer, or else in `revealed`. */
export type QuantityPhase = 'editing' | 'trying' | 'solved' | 'revealed';
export type CoachInput = CoachSetup['inputs'][number];

/** `position` links a symbol to the number that replaces it. */
export type Operand = { text: string; position?: 'left' | 'right' };
/** A product, which is the numerator of a fraction where there is a `divisor`. */
export type Expression = { factors: Operand[]; divisor?: Operand };
/** Expressions that are equal to each other. */
export type WorkingLine = Expression[];
export type WorkingStep = { title: string; explanation?: string; lines: WorkingLine[] };

export type AnticipatedError = { value: number; feedback: string };

/** A value, the steps that led to it, and what it would be after each common mistake. */
export type Derivation = {
  value: number;
  steps: WorkingStep[];
  anticipatedErrors: AnticipatedError[];
  /** A finding on the way that belongs in the answer, such as the limiting reactant. */
  conclusion?: string;
};

export type QuantityDefinition = {
  name: string;
  /** The unit that calculations use. */
  unit?: Unit;
  /** The largest realistic value, in `unit`. */
  maxValue: number;
};

/** An equation arranged as `subject = left operator right`. */
export type Relationship = {
  quantity: QuantityDefinition;
  subject: string;
  left: string;
  operator: '×' | '÷';
  right: string;
  calculate(left: number, right: number): number;
  /** The form to learn, where this one is a rearrangement of it. */
  source?: Relationship;
  explanation: string;
};

export type SpeciesRole =
  'knownSpecies' | 'targetSpecies' | 'firstSpecies' | 'secondSpecies' | 'buretteSpecies';

export type SpeciesQuestion = {
  role: SpeciesRole;
  prompt: string;
  /** Shown while this is the only thing that blocks Calculate. */
  missingMessage?: string;
  side?: 'reactants' | 'products';
  isGas?: boolean;
};

export type Species = {
  /** In Unicode, without a state symbol. */
  formulaText: string;
  side: 'reactants' | 'products';
  coefficient: number;
  relativeFormulaMass: number;
  massSum: string;
  isKnownGas: boolean;
};

export type SpeciesSelection = SpeciesQuestion & {
  candidates: Species[];
  species?: Species;
  /** The equation leaves the learner nothing to choose. */
  isImplied: boolean;
};

export type Reaction =
  | { status: 'unreadable' }
  | { status: 'unusable'; message: string }
  /** `balancedText` is absent where there is no single way to balance the equation. */
  | { status: 'unbalanced'; message: string; balancedText?: string }
  /** `selections` ends at the first question that has no answer. */
  | { status: 'balanced'; selections: SpeciesSelection[] };

export type FieldDefinition = {
  name: string;
  label: string;
  quantity: QuantityDefinition;
  /** The first is the default. Empty for Mᵣ. */
  units: Unit[];
  /** The species whose formula completes the label. */
  speciesRole?: SpeciesRole;
};

export type FieldState = {
  field: FieldDefinition;
  text: string;
  unit?: Unit;
  /** In `unit`. Absent when the text is empty or invalid. */
  value?: number;
  /** Absent for a field that has not been edited. */
  error?: string;
  corrections?: Correction[];
  /** The parsed formula and its sum, where Mᵣ was typed as a formula. */
  formula?: { formulaText: string; massSum: string };
  /** Present where Mᵣ was typed as a formula. */
  isKnownGas?: boolean;
  /** A doubt that does not block the calculation. */
  warning?: string;
  isUnlikely?: boolean;
  mayMeanCm3?: boolean;
};

export type TitrationRun = {
  initial: FieldState;
  final: FieldState;
  titreCm3?: number;
  isConcordant: boolean;
};

export type BuretteTable = { runs: TitrationRun[]; meanTitreCm3?: number; hint?: string };

/** A setup, read and validated for its route. */
export type QuantityForm = {
  unknown: UnknownDefinition;
  route: RouteDefinition;
  reaction?: Reaction;
  fields: FieldState[];
  buretteTable?: BuretteTable;
};

/** The values of a valid form. Quantities are converted to the unit of their definition. */
export type RouteValues = {
  getQuantity(field: FieldDefinition): Derivation;
  getSpecies(role: SpeciesRole): Species;
  getTitre(): Derivation;
};

/** One way to reach an unknown from what is known. */
export type RouteDefinition = {
  id: string;
  label: string;
  fields: FieldDefinition[];
  /** Present where the route goes through the mole ratio of an equation. */
  speciesQuestions?: SpeciesQuestion[];
  /** Balanced equations that are offered as one tap. */
  commonEquations?: string[];
  hasTitre?: boolean;
  /** The Mᵣ field must describe a gas. */
  needsGas?: boolean;
  /** The stages of a route that has several, for the learner to follow unaided. */
  plan?: string[];
  /** The last relationship, which gives the result from the two operands. */
  relationship: Relationship;
  getOperands(values: RouteValues): [Derivation, Derivation];
  tip: string;
};

export type UnknownDefinition = {
  id: string;
  label: string;
  routes: [RouteDefinition, ...RouteDefinition[]];
};

export type QuantitySolution = {
  title: string;
  result: { value: number; unit?: Unit };
  steps: WorkingStep[];
  conclusion?: string;
  isUnlikely: boolean;
  answerKey: NumericAnswerKey;
};
