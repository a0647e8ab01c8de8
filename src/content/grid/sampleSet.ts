export interface SampleTrack {
  paletteIndex: number;
  /** One character per scene: `#` a clip, `>` the playing clip, `.` an empty slot. */
  slots: string;
}

/** The set that illustrates a Grid Launcher in thumbnails. */
export const SAMPLE_TRACKS: readonly SampleTrack[] = [
  { paletteIndex: 60, slots: '##>###.#.##.' },
  { paletteIndex: 96, slots: '##>#.##.##.#' },
  { paletteIndex: 33, slots: '.####.#..#.#' },
  { paletteIndex: 78, slots: '##>###.##..#' },
  { paletteIndex: 79, slots: '.##.>#...##.' },
  { paletteIndex: 49, slots: '#.>##.#.#..#' },
  { paletteIndex: 53, slots: '.###.#...#..' },
  { paletteIndex: 5, slots: '............' },
];
