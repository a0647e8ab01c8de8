export interface SwitchMessage {
  /** Absent for a kind of message that a keyswitch cannot send. */
  type?: 'note' | 'cc' | 'programChange';
  number: number;
  /** The velocity, controller value or program. */
  value: number;
  /** In 1..16. Absent: the controller's channel. */
  channel?: number;
}

export interface Articulation {
  name: string;
  /** Articulations with equal keys share a color. */
  colorKey: string;
  messages: SwitchMessage[];
  /** The note that selects it in Cubase. */
  remoteKey?: SwitchMessage;
  /** For the user: how sending `messages` differs from what the original does. */
  adjustments: string[];
}

export const DEFAULT_SWITCH_VELOCITY = 100;

/** Names such as "Long Flautando" and "Long Harmonics" form a family by their first word. */
export function getFamilyKey(name: string): string {
  return name.toLowerCase().split(/[\s.]/)[0] ?? '';
}
