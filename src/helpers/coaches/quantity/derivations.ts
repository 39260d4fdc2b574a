import type { AnticipatedError, Derivation } from '../../../types/quantityCoach';
import type { Unit } from '../../../types/units';
import { convertUnit } from '../../units/convertUnit';
import { createOperation, createTerm, formatWorkingValue } from './workingLines';

export function createGivenValue(value: number): Derivation {
  return { value, steps: [], anticipatedErrors: [] };
}

/** Applies `calculate` to the value of each anticipated error of `derivation`. */
export function mapAnticipatedErrors(
  derivation: Derivation,
  calculate: (value: number) => number,
): AnticipatedError[] {
  return derivation.anticipatedErrors.map(error => ({ ...error, value: calculate(error.value) }));
}

/** Adds a conversion step, unless `from` and `to` are the same. `name` is in lower case. */
export function convertDerivation(
  source: Derivation,
  name: string,
  from: Unit,
  to: Unit,
): Derivation {
  const scale = convertUnit(1, from, to);
  if (scale === undefined) {
    throw new RangeError(`from and to must measure one quantity, got ${from} and ${to}`);
  }
  if (scale === 1) {
    return source;
  }
  const value = source.value * scale;
  const operator = scale > 1 ? '×' : '÷';
  const factor = String(Math.round(Math.max(scale, 1 / scale)));
  const [largerUnit, smallerUnit] = scale > 1 ? [from, to] : [to, from];
  const explanation = `${formatWorkingValue(1, largerUnit)} is ${factor} ${smallerUnit}, so ${scale > 1 ? 'multiply' : 'divide'} by ${factor}.`;
  const line = [
    createTerm(formatWorkingValue(source.value, from)),
    createOperation(formatWorkingValue(source.value), operator, factor),
    createTerm(formatWorkingValue(value, to)),
  ];
  return {
    value,
    steps: [...source.steps, { title: `Convert the ${name} to ${to}`, explanation, lines: [line] }],
    anticipatedErrors: [
      ...mapAnticipatedErrors(source, wrongValue => wrongValue * scale),
      { value: source.value, feedback: `Convert the ${name} to ${to} first. ${explanation}` },
    ],
  };
}

export function deriveFormulaMass(
  value: number,
  { formulaText, massSum }: { formulaText: string; massSum: string },
): Derivation {
  const isSingleAtom = !massSum.includes('=');
  const step = {
    title: isSingleAtom ? `Look up the Aᵣ of ${formulaText}` : `Add up the Mᵣ of ${formulaText}`,
    explanation: isSingleAtom ? 'For a single atom, Aᵣ takes the place of Mᵣ.' : undefined,
    lines: [[createTerm(`${isSingleAtom ? 'Aᵣ' : 'Mᵣ'} = ${massSum}`)]],
  };
  return { value, steps: [step], anticipatedErrors: [] };
}
