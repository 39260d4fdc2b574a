import type { Derivation, Species } from '../../../types/quantityCoach';
import { applyMoleRatio, findLimitingReactant } from '../../calculations/moleRatios';
import { findIntegerFactor } from '../balancing/fractions';
import { applyRelationship } from './applyRelationship';
import { deriveFormulaMass, mapAnticipatedErrors } from './derivations';
import { RELATIONSHIPS } from './relationships';
import { createOperation, createTerm, formatWorkingValue } from './workingLines';

type ReactantMoles = { species: Species; derivation: Derivation };

function describeRatio(known: Species, target: Species): string {
  const coefficients = [known.coefficient, target.coefficient];
  const formatRatio = (divisor: number): string =>
    coefficients.map(value => value / divisor).join('\u00A0:\u00A0');
  const factor = findIntegerFactor(coefficients);
  const ratio = factor > 1 ? `${formatRatio(1)}, or ${formatRatio(factor)}` : formatRatio(1);
  return `The equation has ${known.coefficient} mol of ${known.formulaText} for every ${target.coefficient} mol of ${target.formulaText}, a ratio of ${ratio}.`;
}

export function deriveSpeciesMass(species: Species): Derivation {
  const { relativeFormulaMass, coefficient, formulaText } = species;
  const feedback = `Leave the ${coefficient} in front of ${formulaText} out of its Mᵣ. It belongs in the mole ratio.`;
  return {
    ...deriveFormulaMass(relativeFormulaMass, species),
    anticipatedErrors:
      coefficient > 1 ? [{ value: relativeFormulaMass * coefficient, feedback }] : [],
  };
}

export function deriveSpeciesMoles(mass: Derivation, species: Species): Derivation {
  return applyRelationship(
    `Find the moles of ${species.formulaText}`,
    RELATIONSHIPS.molesFromMass,
    [mass, deriveSpeciesMass(species)],
  );
}

/** Derives the number of moles of `target` for each mole of `known`. */
export function deriveRatio(known: Species, target: Species): Derivation {
  const value = applyMoleRatio(1, known.coefficient, target.coefficient);
  const explanation = describeRatio(known, target);
  const line = [
    createTerm('ratio'),
    createOperation(String(target.coefficient), '÷', String(known.coefficient)),
    createTerm(formatWorkingValue(value)),
  ];
  const anticipatedErrors = [
    { value: 1, feedback: `You left out the mole ratio. ${explanation}` },
    { value: 1 / value, feedback: `You used the mole ratio upside down. ${explanation}` },
  ];
  return {
    value,
    steps: [{ title: 'Read the mole ratio', explanation, lines: [line] }],
    anticipatedErrors: value === 1 ? [] : anticipatedErrors,
  };
}

export function deriveTargetMoles(
  knownMoles: Derivation,
  known: Species,
  target: Species,
): Derivation {
  const scaleMoles = (moles: number): number =>
    applyMoleRatio(moles, known.coefficient, target.coefficient);
  const value = scaleMoles(knownMoles.value);
  const scaling = {
    ...createOperation(formatWorkingValue(knownMoles.value), '×', String(target.coefficient)),
    divisor: known.coefficient > 1 ? { text: String(known.coefficient) } : undefined,
  };
  const working = known.coefficient === target.coefficient ? [] : [scaling];
  const step = {
    title: `Use the ratio to find the moles of ${target.formulaText}`,
    explanation: describeRatio(known, target),
    lines: [[createTerm('n'), ...working, createTerm(formatWorkingValue(value, 'mol'))]],
  };
  return {
    value,
    steps: [...knownMoles.steps, step],
    anticipatedErrors: [
      ...mapAnticipatedErrors(deriveRatio(known, target), ratio => knownMoles.value * ratio),
      ...mapAnticipatedErrors(knownMoles, scaleMoles),
    ],
    conclusion: knownMoles.conclusion,
  };
}

function createAmount({ species, derivation }: ReactantMoles): Species & { moles: number } {
  return { ...species, moles: derivation.value };
}

/** Derives the moles of `product` from whichever reactant runs out first. */
export function deriveLimitedMoles(
  first: ReactantMoles,
  second: ReactantMoles,
  product: Species,
): Derivation {
  const [firstAmount, secondAmount] = [createAmount(first), createAmount(second)];
  const found = findLimitingReactant(firstAmount, secondAmount);
  const [limiting, excess] = found === secondAmount ? [second, first] : [first, second];
  const conclusion = found
    ? `${limiting.species.formulaText} is the limiting reactant, and ${excess.species.formulaText} is in excess.`
    : 'Both reactants are used up exactly, so neither is in excess.';
  const comparison = {
    title: 'Find the limiting reactant',
    explanation: `Divide each amount by its number in the equation. The reactant with the smaller answer runs out first. ${conclusion}`,
    lines: [firstAmount, secondAmount].map(({ formulaText, moles, coefficient }) => [
      createOperation(`n(${formulaText})`, '÷', String(coefficient)),
      createOperation(formatWorkingValue(moles), '÷', String(coefficient)),
      createTerm(formatWorkingValue(moles / coefficient)),
    ]),
  };
  const steps = [...first.derivation.steps, ...second.derivation.steps, comparison];
  const productMoles = deriveTargetMoles(
    { ...limiting.derivation, steps, conclusion },
    limiting.species,
    product,
  );
  const excessError = {
    value: deriveTargetMoles(excess.derivation, excess.species, product).value,
    feedback: `You worked from ${excess.species.formulaText}, which is in excess. The reactant that runs out decides how much product forms.`,
  };
  return { ...productMoles, anticipatedErrors: [excessError, ...productMoles.anticipatedErrors] };
}
