import type { MidiPort, PortReference } from './ports';

/** Opens `port` on `reference`, sends `messages` when that output returns, and closes it again. */
export function sendOnReconnect(
  port: MidiPort,
  reference: PortReference,
  messages: readonly Uint8Array[]
): void {
  port.onStatus(() => {
    if (!port.isOutputOpen()) return;
    for (const message of messages) port.send(message);
    port.close();
  });
  port.open(undefined, reference);
}
