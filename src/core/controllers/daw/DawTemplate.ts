import type { DawTemplateId } from '@/core/document/dawStateSchema';
import type { MackieModel } from '@/core/protocols/mackie/protocol';

/** Buttons with consecutive note numbers that share one Cheat Sheet entry. */
export interface ButtonRow {
  /** The note of the first label. */
  note: number;
  labels: readonly string[];
  description: string;
  /** The host reads hold time or double presses, so these buttons always send on touch-down. */
  isHeld?: boolean;
}

export type LayerCondition =
  | { heldNote: number }
  | { ledNote: number; isBlinking?: boolean }
  /** Matched against the assignment display in upper case, with its dots. */
  | { assignment: RegExp };

/** Labels that replace the base labels while `condition` holds. */
export interface ButtonLayer {
  name: string;
  condition: LayerCondition;
  /** By note. */
  labels: Readonly<Record<number, string>>;
}

export interface DawTemplate {
  id: DawTemplateId;
  name: string;
  /** The color of lit buttons that have no color of their own. */
  color: string;
  /** Absent: `mackieControl`. */
  model?: MackieModel;
  /** The fader value at 0 dB. Absent: the mark printed on hardware. */
  unityValue?: number;
  /** The host sends a meter level only when it changes, so the surface must not decay it. */
  holdsMeters?: boolean;
  /** V-pot ticks for a drag from one end to the other. Absent: 64. */
  vpotTickCount?: number;
  /** The button map comes from the host's own manual, script or source code. */
  isVerified: boolean;
  modifierNotes: readonly number[];
  setupSteps: readonly string[];
  tips: readonly string[];
  /** A note without a row keeps the standard legend and is left out of the Cheat Sheet. */
  rows: readonly ButtonRow[];
  /** The first layer that is active and names a note wins. */
  layers: readonly ButtonLayer[];
}
