export function calculateMolesFromMass(massGrams: number, relativeFormulaMass: number): number {
  return massGrams / relativeFormulaMass;
}

export function calculateMassFromMoles(moles: number, relativeFormulaMass: number): number {
  return moles * relativeFormulaMass;
}

export function calculateRelativeMassFromMoles(massGrams: number, moles: number): number {
  return massGrams / moles;
}
