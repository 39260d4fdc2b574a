const MIN_DECIMAL_MAGNITUDE = 0.0001;
const MAX_DECIMAL_MAGNITUDE = 1_000_000;

export function needsStandardForm(value: number): boolean {
  const magnitude = Math.abs(value);
  return (
    magnitude !== 0 && (magnitude < MIN_DECIMAL_MAGNITUDE || magnitude >= MAX_DECIMAL_MAGNITUDE)
  );
}
