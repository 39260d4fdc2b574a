export function describeGasWarning(formulaText: string): string {
  return `Check that ${formulaText} is a gas here. This method only works for gases.`;
}
