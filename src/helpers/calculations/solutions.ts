/*
 * An amount is in mol where the concentration is in mol/dm³, and in g where it is in g/dm³.
 */

export function calculateAmountInSolution(concentration: number, volumeDm3: number): number {
  return concentration * volumeDm3;
}

export function calculateConcentration(amount: number, volumeDm3: number): number {
  return amount / volumeDm3;
}

export function calculateSolutionVolume(amount: number, concentration: number): number {
  return amount / concentration;
}
