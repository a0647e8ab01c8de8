/** Returns the value of `key`, calling `create` when the cache does not hold it. */
export type BoundedCache<TValue> = (key: string, create: () => TValue) => TValue;

/**
 * Drops the oldest entry above `maxCount`. Disposing a Skia object is safe after drawing with it,
 * because a picture holds its own reference.
 */
export function createBoundedCache<TValue>(
  maxCount: number,
  dispose?: (value: TValue) => void
): BoundedCache<TValue> {
  const values = new Map<string, TValue>();
  return (key, create) => {
    const cached = values.get(key);
    if (cached !== undefined) return cached;
    const value = create();
    for (const [oldestKey, oldestValue] of values) {
      if (values.size < maxCount) break;
      values.delete(oldestKey);
      dispose?.(oldestValue);
    }
    values.set(key, value);
    return value;
  };
}

export function createSkiaCache<TValue extends { dispose: () => void }>(
  maxCount: number
): BoundedCache<TValue> {
  return createBoundedCache(maxCount, (value) => value.dispose());
}
