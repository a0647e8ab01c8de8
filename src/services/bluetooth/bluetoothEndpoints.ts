import type { Clock } from '@/core/common/clock';
import { rejectAfterTimeout } from '@/core/common/rejectAfterTimeout';
import type {
  MidiTransportModule,
  NativeEndpoint,
} from '@modules/midi-transport/MidiTransportModule';
import { isBluetoothDriver } from '../midi/systemPortList';

export const ENDPOINT_TIMEOUT_MS = 5_000;

export function listBluetoothEndpoints(native: MidiTransportModule): NativeEndpoint[] {
  return native.listEndpoints().filter(({ driver }) => isBluetoothDriver(driver));
}

/** Resolves to the first Bluetooth endpoint that `isMatch` accepts, or rejects after a timeout. */
export async function waitForEndpoint(
  native: MidiTransportModule,
  clock: Clock,
  isMatch: (endpoint: NativeEndpoint) => boolean
): Promise<NativeEndpoint> {
  let subscription: { remove: () => void } | undefined;
  const arrival = new Promise<NativeEndpoint>((resolve) => {
    function checkEndpoints(): void {
      const endpoint = listBluetoothEndpoints(native).find(isMatch);
      if (endpoint) resolve(endpoint);
    }
    subscription = native.addListener('onMidiEndpointsChanged', checkEndpoints);
    checkEndpoints();
  });
  return rejectAfterTimeout(clock, ENDPOINT_TIMEOUT_MS, arrival).finally(() =>
    subscription?.remove()
  );
}
