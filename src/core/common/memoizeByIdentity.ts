/** Runs `compute` once per `input` object. Callers share the result, and no mutation is noticed. */
export function memoizeByIdentity<TInput extends object, TResult extends object>(
  compute: (input: TInput) => TResult
): (input: TInput) => TResult {
  const results = new WeakMap<TInput, TResult>();
  return (input) => {
    const cached = results.get(input);
    if (cached) return cached;
    const result = compute(input);
    results.set(input, result);
    return result;
  };
}
