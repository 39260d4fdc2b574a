import { removeResidue } from '../numbers/rounding';

type ReactantAmount = { moles: number; coefficient: number };

/** Returns the moles of the target species that react with, or form from, `knownMoles`. */
export function applyMoleRatio(
  knownMoles: number,
  knownCoefficient: number,
  targetCoefficient: number,
): number {
  return (knownMoles * targetCoefficient) / knownCoefficient;
}

/** Returns the reactant that runs out first, or `undefined` when both run out together. */
export function findLimitingReactant<Reactant extends ReactantAmount>(
  first: Reactant,
  second: Reactant,
): Reactant | undefined {
  const firstExtent = removeResidue(first.moles / first.coefficient);
  const secondExtent = removeResidue(second.moles / second.coefficient);
  if (firstExtent === secondExtent) {
    return undefined;
  }
  return firstExtent < secondExtent ? first : second;
}
