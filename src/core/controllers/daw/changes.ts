import type { LedId } from '@/core/protocols/dawSurface/buttonIds';

export type DawPart =
  | 'fader'
  | 'ring'
  | 'meter'
  | 'display'
  | 'mainDisplay'
  | 'color'
  | 'button'
  | 'digits'
  | 'layers'
  | 'trackNumbers';

/** A strip, fader or V-pot index, an id for `button`, and otherwise 0. */
export type PartKey = number | LedId;

export type ReportChange = (part: DawPart, key: PartKey) => void;
