/** Puts off building a value until it is first needed, which keeps start-up quick. */
export function lazy<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
