/** The index of a change is a strip or fader index, a note for `button`, and otherwise 0. */
export type DawPart =
  'fader' | 'ring' | 'meter' | 'display' | 'color' | 'button' | 'digits' | 'layers';

export type ReportChange = (part: DawPart, index: number) => void;
