import type { AtomCounts } from '../../types/chemistry';
import type { ElementSymbol } from '../../types/elements';
import type { Result } from '../../types/result';
import { calculateRelativeFormulaMass } from '../chemistry/calculateRelativeFormulaMass';
import { listSymbols } from '../chemistry/countAtoms';
import { getElement } from '../chemistry/elements';
import { formatFormula } from '../chemistry/formatFormula';
import { formatRelativeFormulaMassSum } from '../chemistry/formatRelativeFormulaMassSum';
import { listSpecies } from '../chemistry/listSpecies';
import { parseEquation } from '../chemistry/parseEquation';
import { parseFormula } from '../chemistry/parseFormula';
import { SUBSTANCE_NAMES, type SubstanceFormula } from './substanceNames';

export type Substance = {
  formula: SubstanceFormula;
  name: string;
  atomCounts: AtomCounts;
  symbols: ElementSymbol[];
  /** Mᵣ, or Aᵣ for a single atom. */
  relativeMass: number;
  /** The working for `relativeMass`, such as `Mᵣ of O₂ = 2 × 16 = 32`. */
  relativeMassStep: string;
};

/** A substance in a balanced equation. */
export type Species = Substance & { coefficient: number };

/** Template data is fixed, so a failure to read it is a programmer error. */
export function requireValue<Value>(result: Result<Value, unknown>, text: string): Value {
  if (!result.ok) {
    throw new Error(`text "${text}" is invalid: ${JSON.stringify(result.error)}`);
  }
  return result.value;
}

export function getRelativeMass(formulaText: string): number {
  const formula = requireValue(parseFormula(formulaText), formulaText);
  return requireValue(calculateRelativeFormulaMass(formula), formulaText);
}

export function getSubstance(formulaText: SubstanceFormula): Substance {
  const formula = requireValue(parseFormula(formulaText), formulaText);
  const symbols = listSymbols(formula);
  const sum = requireValue(formatRelativeFormulaMassSum(formula), formulaText);
  return {
    formula: formulaText,
    name: SUBSTANCE_NAMES[formulaText],
    atomCounts: formula.atomCounts,
    symbols,
    relativeMass: requireValue(calculateRelativeFormulaMass(formula), formulaText),
    relativeMassStep: `${symbols[0] === formulaText ? 'Aᵣ' : 'Mᵣ'} of ${formulaText} = ${sum}`,
  };
}

export function getSpecies(equationText: string, formulaText: SubstanceFormula): Species {
  const equation = requireValue(parseEquation(equationText), equationText);
  const index = listSpecies(equation).map(formatFormula).indexOf(formulaText);
  const coefficient = equation.coefficients[index];
  if (coefficient === undefined) {
    throw new Error(`equationText "${equationText}" has no species ${formulaText}`);
  }
  return { ...getSubstance(formulaText), coefficient };
}

/** The line of a stem that gives the Aᵣ of every element in `substances`. */
export function describeAtomicMasses(...substances: Substance[]): string {
  const entries = [...new Set(substances.flatMap(({ symbols }) => symbols))]
    .map(getElement)
    .sort((left, right) => left.atomicNumber - right.atomicNumber)
    .map(({ symbol, relativeAtomicMass }) => `${symbol} = ${relativeAtomicMass}`);
  return `Aᵣ: ${entries.join(', ')}`;
}

/** The Mᵣ that a learner gets by ignoring every subscript. */
export function sumAtomicMassesOnce({ symbols }: Substance): number {
  return symbols.reduce((total, symbol) => total + getRelativeMass(symbol), 0);
}
