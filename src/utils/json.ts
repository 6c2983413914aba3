/** A deep copy. Hermes has no structuredClone. */
export const copyJson = <Value>(value: Value): Value =>
  JSON.parse(JSON.stringify(value));

export const isJsonEqual = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);
