import fc from 'fast-check';

/** `original` with up to three runs of its bytes replaced, removed or inserted. */
export function createDamageArbitrary(original: fc.Arbitrary<Uint8Array>) {
  const splice = fc.tuple(
    fc.noBias(fc.nat()),
    fc.nat(2),
    fc.uint8Array({ maxLength: 2, size: 'max' })
  );
  return fc
    .tuple(original, fc.array(splice, { minLength: 1, maxLength: 3 }))
    .map(([bytes, splices]) => {
      const damaged = [...bytes];
      for (const [offset, length, insertion] of splices) {
        damaged.splice(offset % bytes.length, length, ...insertion);
      }
      return Uint8Array.from(damaged);
    });
}
