/** Splits `equation` after its first arrow or equals sign. Without one, it is the only side. */
export function splitEquation(equation: string): string[] {
  return /^(.+? [→⇌=]) (.+)$/.exec(equation)?.slice(1) ?? [equation];
}
