import type { DawTemplateId } from '@/core/document/dawStateSchema';
import type { ButtonId, PanelButtonId } from '@/core/protocols/dawSurface/buttonIds';
import type { DawProtocolId } from '@/core/protocols/dawSurface/UnitProtocol';
import type { MackieModel } from '@/core/protocols/mackie/protocol';
import type { FaderMark } from './faderScale';

export type ButtonLabels = Readonly<Partial<Record<ButtonId, string>>>;

/** Buttons that share one Cheat Sheet entry. */
export interface ButtonRow {
  labels: ButtonLabels;
  description: string;
  /** The host reads hold time or double presses, so these buttons always send on touch-down. */
  isHeld?: boolean;
}

export type LayerCondition =
  | { heldId: PanelButtonId }
  | { ledId: PanelButtonId; isBlinking?: boolean }
  /** Matched against the assignment display in upper case, with its dots. */
  | { assignment: RegExp };

/** Labels that replace the base labels while `condition` holds. */
export interface ButtonLayer {
  name: string;
  condition: LayerCondition;
  labels: ButtonLabels;
}

export interface DawTemplate {
  id: DawTemplateId;
  name: string;
  /** The color of lit buttons that have no color of their own. */
  color: string;
  /** Absent: `mackie`. */
  protocolId?: DawProtocolId;
  /** Absent: `mackieControl`. */
  model?: MackieModel;
  /** The fader value at 0 dB. Absent: the mark printed on hardware. */
  unityValue?: number;
  /** The marks besides 0 dB, from the top. Absent: the host's curve is unknown. */
  faderScale?: readonly FaderMark[];
  /** The host sends a meter level only when it changes, so the surface must not decay it. */
  holdsMeters?: boolean;
  /** V-pot ticks for a drag from one end to the other. Absent: 64. */
  vpotTickCount?: number;
  /** The button map comes from the host's own manual, script or source code. */
  isVerified: boolean;
  modifierIds: readonly PanelButtonId[];
  setupSteps: readonly string[];
  /** The last set-up step with 16 strips. Absent: a general one. */
  extenderStep?: string;
  tips: readonly string[];
  /** A button without a row keeps the standard legend and is left out of the Cheat Sheet. */
  rows: readonly ButtonRow[];
  /** The first layer that is active and names a button wins. */
  layers: readonly ButtonLayer[];
}
