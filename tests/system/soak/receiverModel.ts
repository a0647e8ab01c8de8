/** Which messages a receiver treats as a control that is held away from its resting value. */
export type ReceiverKind = 'synthesizer' | 'mackieHost' | 'huiHost' | 'launchpadHost';

export interface ReceiverModel {
  receive: (message: readonly number[]) => void;
  /** Sounding notes, held buttons, fader touches, deflected pitch wheels and a started clock. */
  listHeld: () => string[];
  getPressCount: () => number;
}

/**
 * What a receiver believes, given only the bytes that reached it. It shares no code with the app,
 * and ignores All Notes Off, so that Panic cannot hide a missing release.
 */
export function createReceiverModel(kind: ReceiverKind): ReceiverModel {
  const held = new Set<string>();
  let pressCount = 0;
  let huiZone: number | undefined;

  function setHeld(name: string, isHeld: boolean): void {
    if (isHeld) {
      held.add(name);
      pressCount++;
    } else {
      held.delete(name);
    }
  }

  return {
    receive([status = 0, data1 = 0, data2 = 0]) {
      const type = status >> 4;
      const channel = (status & 0x0f) + 1;
      const isSustainPedal = kind === 'synthesizer' && data1 === 64;
      const isLaunchpadButton = kind === 'launchpadHost' && channel === 1;
      if (status === 0xfa || status === 0xfc) {
        setHeld('clock', status === 0xfa);
      } else if (kind === 'huiHost' && channel === 1) {
        // A port without its own zone select directly before it counts as stuck.
        if (type === 0xb && data1 === 0x2f)
          setHeld(`zone ${huiZone} port ${data2 & 7}`, data2 >= 0x40 || huiZone === undefined);
        huiZone = type === 0xb && data1 === 0x0f ? data2 : undefined;
      } else if (type === 0x8 || type === 0x9) {
        setHeld(`note ${data1} on channel ${channel}`, type === 0x9 && data2 > 0);
      } else if (type === 0xb && (isSustainPedal || isLaunchpadButton)) {
        setHeld(`CC ${data1} on channel ${channel}`, data2 > 0);
      } else if (type === 0xe && kind === 'synthesizer') {
        setHeld(`pitch bend on channel ${channel}`, data1 !== 0 || data2 !== 0x40);
      }
    },
    listHeld: () => [...held],
    getPressCount: () => pressCount,
  };
}
