import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { StatusDot } from '@/components/common/StatusDot';
import type { NearbyDevice } from '@/services/bluetooth/BluetoothService';
import { ActionRow } from '../ActionRow';

const MIN_STRONG_RSSI = -70;

interface NearbyDeviceRowProps {
  device: NearbyDevice;
  /** Resolves when the attempt has ended, also after a failure. */
  onConnect: () => Promise<void>;
}

function describeSignal(rssi: number | undefined): string {
  if (rssi === undefined) return 'Nearby';
  return `Nearby · ${rssi >= MIN_STRONG_RSSI ? 'strong' : 'weak'} signal`;
}

export function NearbyDeviceRow({ device, onConnect }: NearbyDeviceRowProps): ReactElement {
  const [isConnecting, setIsConnecting] = useState(false);

  async function connectDevice(): Promise<void> {
    setIsConnecting(true);
    await onConnect();
    setIsConnecting(false);
  }

  return (
    <ActionRow
      title={device.name}
      subtitle={isConnecting ? 'Connecting…' : describeSignal(device.rssi)}
      leading={<StatusDot status={isConnecting ? 'connecting' : 'closed'} />}
      trailing={
        <ActionButton
          label="Connect"
          aria-label={`Connect ${device.name}`}
          isBusy={isConnecting}
          onPress={() => void connectDevice()}
        />
      }
    />
  );
}
