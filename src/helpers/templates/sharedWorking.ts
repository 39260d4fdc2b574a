import { calculateMassFromMoles, calculateMolesFromMass } from '../calculations/moles';
import { applyMoleRatio } from '../calculations/moleRatios';
import type { DraftError } from './completeDraft';
import { formatWorking, type Measurement } from './measurements';
import { getRelativeMass, type Species, type Substance } from './substances';

export const CM3_PER_DM3 = 1000;
export const UNCONVERTED_VOLUME_FEEDBACK =
  'It looks like you left the volume in cm³. Divide it by 1000 to get dm³.';

/** An unrounded value, and the steps of working that reach it. */
export type WorkedValue = { value: number; steps: string[] };

export function deriveVolumeDm3(volumeCm3: Measurement): WorkedValue {
  const value = volumeCm3.value / CM3_PER_DM3;
  return { value, steps: [`Volume = ${volumeCm3.text} ÷ 1000 = ${formatWorking(value)} dm³`] };
}

export function deriveMolesFromMass(substance: Substance, grams: Measurement): WorkedValue {
  const { formula, relativeMass, relativeMassStep } = substance;
  const value = calculateMolesFromMass(grams.value, relativeMass);
  const step = `Moles of ${formula} = ${grams.text} ÷ ${relativeMass} = ${formatWorking(value)} mol`;
  return { value, steps: [relativeMassStep, step] };
}

export function deriveMassFromMoles(substance: Substance, moles: number): WorkedValue {
  const { formula, relativeMass, relativeMassStep } = substance;
  const value = calculateMassFromMoles(moles, relativeMass);
  const step = `Mass of ${formula} = ${formatWorking(moles)} × ${relativeMass} = ${formatWorking(value)} g`;
  return { value, steps: [relativeMassStep, step] };
}

export function describeRatio(known: Species, target: Species): string {
  return `${known.formula} : ${target.formula} is ${known.coefficient} : ${target.coefficient}`;
}

/** Shows `value` scaled by the ratio of the coefficients, such as `0.2 ÷ 2 × 3`. */
export function formatRatioScaling(value: number, known: Species, target: Species): string {
  const division = known.coefficient === 1 ? '' : ` ÷ ${known.coefficient}`;
  const multiplication = target.coefficient === 1 ? '' : ` × ${target.coefficient}`;
  return formatWorking(value) + division + multiplication;
}

export function deriveTargetMoles(moles: number, known: Species, target: Species): WorkedValue {
  const value = applyMoleRatio(moles, known.coefficient, target.coefficient);
  const scaling = value === moles ? '' : `${formatRatioScaling(moles, known, target)} = `;
  const step = `${describeRatio(known, target)}, so moles of ${target.formula} = ${scaling}${formatWorking(value)} mol`;
  return { value, steps: [step] };
}

export function deriveReactingMass(
  grams: Measurement,
  known: Species,
  target: Species,
): WorkedValue {
  const knownMoles = deriveMolesFromMass(known, grams);
  const targetMoles = deriveTargetMoles(knownMoles.value, known, target);
  const mass = deriveMassFromMoles(target, targetMoles.value);
  return { value: mass.value, steps: [...knownMoles.steps, ...targetMoles.steps, ...mass.steps] };
}

/** The errors in a `correct` answer that is proportional to the moles of `target`. */
export function listRatioErrors(correct: number, known: Species, target: Species): DraftError[] {
  const ratio = target.coefficient / known.coefficient;
  const ratioText = describeRatio(known, target);
  return ratio === 1
    ? []
    : [
        [correct / ratio, `You used a 1 : 1 ratio. In the equation, ${ratioText}.`],
        [correct / ratio ** 2, `You used the ratio the wrong way round: ${ratioText}.`],
      ];
}

/** The error of scaling by the target's coefficient without dividing by that of `known`. */
export function createUndividedCoefficientError(
  correct: number,
  { coefficient, formula }: Species,
): DraftError {
  return (
    coefficient > 1 && [
      correct * coefficient,
      `Divide by the ${coefficient} in front of ${formula} as well.`,
    ]
  );
}

/** For an element such as O₂: the result of `calculate` with Aᵣ in place of Mᵣ. */
export function createAtomicMassError(
  { formula, symbols, relativeMass }: Substance,
  calculate: (relativeMass: number) => number,
): DraftError {
  const [symbol] = symbols;
  return (
    symbol !== undefined &&
    formula === `${symbol}₂` && [
      calculate(getRelativeMass(symbol)),
      `You used the Aᵣ of ${symbol}. Each molecule is ${formula}, so its Mᵣ is ${relativeMass}.`,
    ]
  );
}
