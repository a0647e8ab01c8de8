// tsconfig.json selects the ES2022 library, because Hermes lacks many later built-ins. This file
// declares the later ones that it has.

declare global {
  interface Array<T> {
    findLast: (predicate: (value: T, index: number) => unknown) => T | undefined;
    findLastIndex: (predicate: (value: T, index: number) => unknown) => number;
  }
}

type RequireNever<T extends never> = T;

/** Fails to compile when the types of a dependency bring a later library into the program. */
export type MissingBuiltIns = [
  RequireNever<Extract<keyof unknown[], 'toSorted'>>,
  RequireNever<Extract<keyof Uint8Array, 'with'>>,
  RequireNever<Extract<keyof ObjectConstructor, 'groupBy'>>,
  RequireNever<Extract<keyof MapIterator<unknown>, 'map'>>,
];
