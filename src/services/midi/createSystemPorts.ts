import { deepEqual } from 'fast-equals';

import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import type { CancelTimer } from '@/core/common/clock';
import { createListeners } from '@/core/common/listeners';
import { SYSEX_START } from '@/core/protocols/midi/messages';
import type { OpenInput, PortProvider } from '@/core/runtime/ports';
import type { NativeTimers } from '../createNativeTimers';
import type { PacketReceiver } from '../createPacketReceiver';
import type { WindowService } from '../windows/WindowService';
import { createSystemOutput, type SystemOutput } from './createSystemOutput';
import { listSystemPorts, type SystemPort } from './systemPortList';

/**
 * The releases and the rest of a recall are sent on entering the background, and closing a port
 * may discard what the system has not delivered. A 5-pin cable takes 960 ms for 1,000 values.
 */
const DRAIN_DELAY_MS = 1_000;

export interface SystemPortOptions {
  native: MidiTransportModule;
  packets: PacketReceiver;
  timers: NativeTimers;
  windows: Pick<WindowService, 'isAppActive' | 'onActiveChange'>;
  /** Only one app can send to a port, as on Android. */
  hasExclusiveOutputs: boolean;
}

function isBusyError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_ENDPOINT_BUSY';
}

function isSamePort(first: SystemPort, second: SystemPort): boolean {
  return (
    first.info.id === second.info.id &&
    first.inputHandle === second.inputHandle &&
    first.outputHandle === second.outputHandle
  );
}

/** The ports of Core MIDI or android.media.midi. */
export function createSystemPorts({
  native,
  packets,
  timers,
  windows,
  hasExclusiveOutputs,
}: SystemPortOptions): PortProvider {
  const changes = createListeners();
  const inputs = new Map<string, OpenInput>();
  const outputs = new Map<string, SystemOutput>();
  const busyPortIds = new Set<string>();
  let ports: SystemPort[] = [];
  let cancelSuspend: CancelTimer | undefined;
  let status: 'stopped' | 'starting' | 'started' = 'stopped';

  function setPorts(nextPorts: SystemPort[]): void {
    if (deepEqual(nextPorts, ports)) return;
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

  function getHandle(portId: string, direction: 'inputHandle' | 'outputHandle'): string {
    const handle = ports.find((port) => port.info.id === portId)?.[direction];
    if (handle === undefined) throw new Error(`portId "${portId}" has no ${direction}`);
    return handle;
  }

  function setBusy(portId: string, isBusy: boolean): void {
    if (busyPortIds.has(portId) === isBusy) return;
    if (isBusy) busyPortIds.add(portId);
    else busyPortIds.delete(portId);
    changes.emit();
  }

  function suspendOutputs(): void {
    for (const output of outputs.values()) output.suspend();
  }

  /** Uses the precise timer, because Android stops JavaScript's timers in the background. */
  function updateSuspendTimer(): void {
    cancelSuspend?.();
    cancelSuspend =
      hasExclusiveOutputs && !windows.isAppActive()
        ? timers.clock.startPreciseTimer(suspendOutputs, DRAIN_DELAY_MS)
        : undefined;
  }

  function resumeOutputs(): void {
    for (const [portId, output] of outputs) {
      output.resume().catch(() => {
        // Listing the port as absent makes its users open it again, and learn why that fails.
        setPorts(ports.filter(({ info }) => info.id !== portId));
        refreshPorts();
      });
    }
  }

  native.addListener('onMidiEndpointsChanged', refreshPorts);
  windows.onActiveChange(() => {
    updateSuspendTimer();
    if (!windows.isAppActive()) return;
    // A suspended app can miss notifications.
    if (status === 'stopped') void startMidi();
    else refreshPorts();
    resumeOutputs();
  });
  void startMidi();

  return {
    listPorts: () =>
      ports.map(({ info }) => (busyPortIds.has(info.id) ? { ...info, isBusy: true } : info)),
    onPortsChanged: changes.subscribe,

    async openInput(portId, onBytes) {
      const handle = getHandle(portId, 'inputHandle');
      await native.openEndpoint(handle);
      const stopReceiving = packets.receivePackets(handle, ({ bytes }) => onBytes(bytes));
      const input = {
        close() {
          // iOS reuses the handle of a replugged port, which may have been opened again by now.
          if (inputs.get(handle) !== input) return;
          inputs.delete(handle);
          stopReceiving();
          void native.closeEndpoint(handle);
        },
      };
      inputs.set(handle, input);
      return input;
    },

    async openOutput(portId) {
      const handle = getHandle(portId, 'outputHandle');
      await native.openEndpoint(handle).catch((error: unknown) => {
        setBusy(portId, isBusyError(error));
        throw error;
      });
      setBusy(portId, false);
      const output = createSystemOutput(native, timers, handle);
      outputs.set(portId, output);
      updateSuspendTimer();
      return {
        send(bytes) {
          output.send(bytes);
          // A device's SysEx interval can stretch a recall beyond DRAIN_DELAY_MS.
          if (bytes[0] === SYSEX_START) updateSuspendTimer();
        },
        enqueue: output.enqueue,
        close() {
          if (outputs.get(portId) === output) outputs.delete(portId);
          output.close();
        },
      };
    },
  };
}
