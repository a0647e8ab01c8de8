import type { Clock } from '@/core/common/clock';
import type { ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import type { DemoSession } from './demoSession';
import type { SimulatedHost } from './SimulatedHost';

/** The host's side of one port of the demo project. Indexes count the unit's own strips. */
export interface DemoUnit extends SimulatedHost {
  sendState: () => void;
  sendStrip: (unitIndex: number) => void;
  sendPosition: () => void;
  sendMeter: (unitIndex: number, level: number) => void;
}

export type CreateDemoUnit = (options: {
  clock: Clock;
  send: (bytes: Uint8Array) => void;
  session: DemoSession;
  /** 0 for the main unit. */
  firstStripIndex: number;
  /** Takes the id that the button has on this unit. */
  setButton: (id: ButtonId, isPressed: boolean) => void;
}) => DemoUnit;
