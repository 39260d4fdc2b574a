import type { CoachSetup } from '../../../types/coachSetup';
import type { FieldDefinition, FieldState } from '../../../types/quantityCoach';
import type { Unit } from '../../../types/units';
import { calculateRelativeFormulaMass } from '../../chemistry/calculateRelativeFormulaMass';
import { describeFormulaError } from '../../chemistry/describeFormulaError';
import { describeMissingAtomicMass } from '../../chemistry/describeMissingAtomicMass';
import { formatFormula } from '../../chemistry/formatFormula';
import { formatRelativeFormulaMassSum } from '../../chemistry/formatRelativeFormulaMassSum';
import { isKnownGas } from '../../chemistry/isKnownGas';
import { parseFormula } from '../../chemistry/parseFormula';
import { describeNumberError } from '../../numbers/describeNumberError';
import { normaliseTypedText } from '../../numbers/normaliseTypedText';
import { parseNumber } from '../../numbers/parseNumber';
import { parseQuantity } from '../../numbers/parseQuantity';
import { convertUnit } from '../../units/convertUnit';
import { MIN_RELATIVE_FORMULA_MASS, QUANTITIES } from './quantities';
import { findInput } from './setupInputs';

type Reading = Pick<FieldState, 'value' | 'error' | 'corrections' | 'formula' | 'isKnownGas'>;

/** Within these magnitudes, the longest route cannot overflow or underflow. */
const MAX_MAGNITUDE = 1e30;
const MIN_MAGNITUDE = 1e-30;
const MIN_SUSPICIOUS_VOLUME_DM3 = 5;
/** Mᵣ has no unit, but it equals the molar mass in this one. */
const MOLAR_MASS_UNIT = 'g/mol';
/** `02` is a mistyped O₂, not the number 2. */
const FORMULA_START = /^(?:[a-z([]|0\d)/i;

function findRangeError({ quantity }: FieldDefinition, value: number): string | undefined {
  if (quantity === QUANTITIES.relativeFormulaMass && value < MIN_RELATIVE_FORMULA_MASS) {
    return `Mᵣ must be at least ${MIN_RELATIVE_FORMULA_MASS}.`;
  }
  if (quantity === QUANTITIES.buretteReading && value <= 0) {
    return value < 0 ? 'A burette reading cannot be negative.' : undefined;
  }
  if (value <= 0) {
    return `${quantity.name} must be more than 0.`;
  }
  if (value > MAX_MAGNITUDE || value < MIN_MAGNITUDE) {
    return describeNumberError({ kind: value > 1 ? 'tooLarge' : 'tooSmall' });
  }
  return undefined;
}

function readNumber(field: FieldDefinition, text: string, unit?: Unit): Reading {
  const number = parseQuantity(text, {
    unit: field.quantity === QUANTITIES.relativeFormulaMass ? MOLAR_MASS_UNIT : unit,
    hasUnitPicker: field.units.length > 1,
  });
  if (!number.ok) {
    return { error: number.error };
  }
  const error = findRangeError(field, number.value);
  return error ? { error } : { value: number.value };
}

function readFormulaMass(text: string): Reading {
  const formula = parseFormula(text);
  if (!formula.ok) {
    return { error: describeFormulaError(formula.error), corrections: formula.error.corrections };
  }
  const mass = calculateRelativeFormulaMass(formula.value);
  const massSum = formatRelativeFormulaMassSum(formula.value);
  if (!mass.ok) {
    return { error: describeMissingAtomicMass(mass.error) };
  }
  const formulaText = formatFormula(formula.value);
  return {
    value: mass.value,
    isKnownGas: isKnownGas(formula.value),
    formula: massSum.ok ? { formulaText, massSum: massSum.value } : undefined,
  };
}

function isFormulaText(text: string): boolean {
  const normalised = normaliseTypedText(text);
  return FORMULA_START.test(normalised) || (/[A-Z]/.test(normalised) && !parseNumber(text).ok);
}

/** Reads and validates one field. Text typed for a unit that `field` lacks is not its text. */
export function readField(setup: CoachSetup, field: FieldDefinition): FieldState {
  const input = findInput(setup, field.name);
  const unit = field.units.find(candidate => candidate === input?.unit);
  if (!input || (field.units.length > 0 && !unit)) {
    return { field, text: '', unit: field.units[0] };
  }
  const { quantity } = field;
  const text = input.value;
  const isFormula = quantity === QUANTITIES.relativeFormulaMass && isFormulaText(text);
  const reading = isFormula ? readFormulaMass(text) : readNumber(field, text, unit);
  const { value = 0 } = reading;
  const converted = unit && quantity.unit ? convertUnit(value, unit, quantity.unit) : value;
  return {
    field,
    text,
    unit,
    ...reading,
    isUnlikely: converted !== undefined && converted > quantity.maxValue,
    mayMeanCm3:
      quantity === QUANTITIES.volume && unit === 'dm³' && value >= MIN_SUSPICIOUS_VOLUME_DM3,
  };
}
