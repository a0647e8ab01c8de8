import type { ReportEntry } from '../importReport';

export interface SwitchMessage {
  /** Absent for a kind of message that a keyswitch cannot send. */
  type?: 'note' | 'cc' | 'programChange';
  number: number;
  /** The velocity, controller value or program. */
  value: number;
  /** In 1..16. Absent: the controller's channel. */
  channel?: number;
  /** A note that sounds until another articulation is selected. */
  isHeld?: boolean;
  /** For the user: why it cannot be converted. */
  problem?: string;
}

export interface Articulation {
  name: string;
  /** Articulations with equal keys share a color. */
  colorKey: string;
  /** As #RRGGBB, when the file gives one. */
  color?: string;
  /** Each group has its own selection. Absent: 1. */
  groupNumber?: number;
  messages: SwitchMessage[];
  /** The message that selects it in the bank's host. */
  remoteKey?: SwitchMessage;
  /** For the user: how sending `messages` differs from what the original does. */
  adjustments: string[];
  /** For the user: why it is left out. */
  problem?: string;
}

/** What translates a remote key into an articulation's messages. */
export type ArticulationHost = 'Cubase' | 'Reaticulate';

/** The articulations of one instrument. It becomes one page. */
export interface ArticulationBank {
  name: string;
  /** Used when another bank has the same `name`. */
  fallbackName?: string;
  /** Absent when the format has no remote keys. */
  host?: ArticulationHost;
  articulations: Articulation[];
  unusedSettings: ReportEntry[];
}

export const DEFAULT_SWITCH_VELOCITY = 100;

/** Names such as "Long Flautando" and "Long Harmonics" form a family by their first word. */
export function getFamilyKey(name: string): string {
  return name.toLowerCase().split(/[\s.]/)[0] ?? '';
}
