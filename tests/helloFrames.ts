/** "Hello" as the pads show it, top row first. */
const HELLO_ROWS = [
  '..................',
  '#..#......#.#.....',
  '#..#..##..#.#..##.',
  '####.#..#.#.#.#..#',
  '#..#.###..#.#.#..#',
  '#..#.#....#.#.#..#',
  '#..#..###.#.#..##.',
  '..................',
];

/** The 8 columns of pads after "Hello" has scrolled by `stepCount`, entering from a ninth column. */
export function getHelloFrame(stepCount: number) {
  return HELLO_ROWS.map((row) =>
    ('.'.repeat(9) + row).slice(stepCount, stepCount + 8).padEnd(8, '.')
  );
}
