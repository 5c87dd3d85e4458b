/** Defers `createValue` to the first call and reuses its result. */
export function memoize<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
