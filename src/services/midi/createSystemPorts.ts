import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import { createListeners } from '@/core/common/listeners';
import type { PortProvider } from '@/core/runtime/ports';
import type { WindowService } from '../windows/WindowService';
import { listSystemPorts, type SystemPort } from './systemPortList';

/** The size of one Core MIDI packet. Longer SysEx is sent as consecutive chunks. */
const MAX_CHUNK_BYTES = 256;

function isSamePort(first: SystemPort, second: SystemPort): boolean {
  return (
    first.info.id === second.info.id &&
    first.inputHandle === second.inputHandle &&
    first.outputHandle === second.outputHandle
  );
}

/** The ports of Core MIDI or android.media.midi. */
export function createSystemPorts(
  native: MidiTransportModule,
  windows: Pick<WindowService, 'isAppActive' | 'onActiveChange'>
): PortProvider {
  const changes = createListeners();
  const receivers = new Map<string, (bytes: Uint8Array) => void>();
  let ports: SystemPort[] = [];
  let status: 'stopped' | 'starting' | 'started' = 'stopped';

  function setPorts(nextPorts: SystemPort[]): void {
    if (JSON.stringify(nextPorts) === JSON.stringify(ports)) return;
    ports = nextPorts;
    changes.emit();
  }

  function refreshPorts(): void {
    if (status !== 'started') return;
    const nextPorts = listSystemPorts(native.listEndpoints(), ports);
    // A port that was replugged between two refreshes has new handles. Listing it as absent first
    // makes its users open it again.
    setPorts(ports.filter((port) => nextPorts.some((next) => isSamePort(port, next))));
    setPorts(nextPorts);
  }

  async function startMidi(): Promise<void> {
    status = 'starting';
    try {
      await native.startMidi();
      status = 'started';
      refreshPorts();
    } catch {
      // The next return to the foreground tries again.
      status = 'stopped';
    }
  }

  async function openHandle(
    portId: string,
    direction: 'inputHandle' | 'outputHandle'
  ): Promise<string> {
    const handle = ports.find((port) => port.info.id === portId)?.[direction];
    if (handle === undefined) throw new Error(`portId "${portId}" has no ${direction}`);
    await native.openEndpoint(handle);
    return handle;
  }

  native.addListener('onMidiBytes', ({ handle, bytes }) => receivers.get(handle)?.(bytes));
  native.addListener('onMidiEndpointsChanged', refreshPorts);
  // A suspended app can miss notifications.
  windows.onActiveChange(() => {
    if (!windows.isAppActive()) return;
    if (status === 'stopped') void startMidi();
    else refreshPorts();
  });
  void startMidi();

  return {
    listPorts: () => ports.map((port) => port.info),
    onPortsChanged: changes.subscribe,

    async openInput(portId, onBytes) {
      const handle = await openHandle(portId, 'inputHandle');
      receivers.set(handle, onBytes);
      return {
        close() {
          // iOS reuses the handle of a replugged port, which may have been opened again by now.
          if (receivers.get(handle) !== onBytes) return;
          receivers.delete(handle);
          void native.closeEndpoint(handle);
        },
      };
    },

    async openOutput(portId) {
      const handle = await openHandle(portId, 'outputHandle');
      return {
        send(bytes) {
          if (bytes.length <= MAX_CHUNK_BYTES) return native.sendMidi(handle, bytes);
          for (let offset = 0; offset < bytes.length; offset += MAX_CHUNK_BYTES) {
            native.sendMidi(handle, bytes.slice(offset, offset + MAX_CHUNK_BYTES));
          }
        },
        close: () => void native.closeEndpoint(handle),
      };
    },
  };
}
