/** Returns the greatest common divisor of `values`, which are not negative. */
export function findCommonFactor(values: bigint[]): bigint {
  let divisor = 0n;
  for (const value of values) {
    let remainder = value;
    while (remainder !== 0n && divisor !== 1n) {
      const nextRemainder = divisor % remainder;
      divisor = remainder;
      remainder = nextRemainder;
    }
  }
  return divisor;
}
