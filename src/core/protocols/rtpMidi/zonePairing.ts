import type { JournalRepair } from './decodeJournal';
import { getStateKey } from './journalFormat';
import { getHuiPortKey } from './parameterKeys';

/** Groups messages into packets: a HUI zone with its port, and every other message alone. */
export interface ZonePairing {
  addMessage: (message: Uint8Array) => void;
  /** Sends a zone that is waiting for its port. */
  flush: () => void;
}

/**
 * A port whose zone was lost would press a switch of the previous zone. The two are sent in one
 * task, so a zone waits only for a microtask; without a port it is an ordinary controller.
 */
export function createZonePairing(sendPacket: (commands: Uint8Array[]) => void): ZonePairing {
  let zone: { message: Uint8Array; portKey: number } | undefined;

  function flush(): void {
    if (!zone) return;
    const { message } = zone;
    zone = undefined;
    sendPacket([message]);
  }

  return {
    flush,
    addMessage(message) {
      const key = getStateKey(message);
      if (zone && key === zone.portKey) {
        const pair = [zone.message, message];
        zone = undefined;
        return sendPacket(pair);
      }
      flush();
      const portKey = key === undefined ? undefined : getHuiPortKey(key);
      if (portKey === undefined) return sendPacket([message]);
      zone = { message, portKey };
      void Promise.resolve().then(flush);
    },
  };
}

/**
 * A peer may send a zone and its port in separate packets. When `firstCommand` is such a port, an
 * earlier port in `repairs` belongs to a zone that the journal no longer holds. An ordinary
 * controller loses nothing by the omission, because `firstCommand` sets it.
 */
export function omitOrphanedPort(
  repairs: JournalRepair[],
  firstCommand: Uint8Array | undefined
): JournalRepair[] {
  const portKey = firstCommand && getStateKey(firstCommand);
  if (portKey === undefined) return repairs;
  const keys = repairs.map(({ message }) => getStateKey(message) ?? 0);
  const zoneIndex = keys.findIndex((key) => getHuiPortKey(key) === portKey);
  return repairs.filter((_, index) => index > zoneIndex || keys[index] !== portKey);
}
