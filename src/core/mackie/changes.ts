/**
 * What changed on the device. The index is a strip or fader index, a note for `button`, and 0 for
 * `digits`, `layers` and `host`.
 */
export type MackiePart =
  'fader' | 'ring' | 'meter' | 'display' | 'color' | 'button' | 'digits' | 'layers' | 'host';

export type ReportChange = (part: MackiePart, index: number) => void;
