function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/**
 * True when both have the same fields with the same primitive values. An array or any other nested
 * object counts as different, because the model may have mutated it since `first` was created.
 */
export function hasSameFlatFields(first: unknown, second: unknown): boolean {
  if (!isRecord(first) || !isRecord(second)) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => !isRecord(first[key]) && first[key] === second[key])
  );
}
