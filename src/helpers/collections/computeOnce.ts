/** Defers `computeValue` to the first call and returns the same value from then on. */
export function computeOnce<Value>(computeValue: () => Value): () => Value {
  let cache: { value: Value } | undefined;
  return () => (cache ??= { value: computeValue() }).value;
}
