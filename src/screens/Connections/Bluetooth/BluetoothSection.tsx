import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ListRow } from '@/components/common/ListRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { useAppContext } from '@/hooks/useAppContext';
import type { NearbyDevice } from '@/services/bluetooth/BluetoothService';
import { spacing } from '@/theme/tokens';
import { ActionRow } from '../ActionRow';
import { RowSpinner } from '../RowSpinner';
import { AdvertisingRow } from './AdvertisingRow';
import { type BluetoothProblem, getAvailabilityNotice, getProblemNotice } from './bluetoothNotices';
import { NearbyDeviceRow } from './NearbyDeviceRow';
import { useBluetoothScan } from './useBluetoothScan';
import { useBluetoothStatus } from './useBluetoothStatus';

/** Scanning, connecting and advertising. The card around it lists the connected ports. */
export function BluetoothSection(): ReactElement {
  const { bluetooth, device: hostDevice } = useAppContext().services;
  const { availability, connectedDevices, isAdvertising, requestAccess } = useBluetoothStatus();
  const [problem, setProblem] = useState<BluetoothProblem>();
  const { isScanning, devices, startScan, stopScan } = useBluetoothScan(setProblem);

  async function scanForDevices(): Promise<void> {
    setProblem(undefined);
    if (await requestAccess()) startScan();
  }

  async function connectDevice(device: NearbyDevice): Promise<void> {
    setProblem(undefined);
    stopScan();
    await bluetooth
      .connect(device)
      .catch(() => setProblem({ kind: 'connectFailed', deviceName: device.name }));
  }

  async function startAdvertising(): Promise<void> {
    setProblem(undefined);
    if (!(await requestAccess())) return;
    await bluetooth.startAdvertising().catch(() => setProblem({ kind: 'advertisingFailed' }));
  }

  const notice =
    getAvailabilityNotice(availability, hostDevice.platform) ??
    (problem && getProblemNotice(problem));
  const settingsAction = { label: 'Open Settings', onPress: () => void hostDevice.openSettings() };
  const banner = notice && (
    <NoticeBanner
      {...notice}
      action={availability === 'denied' ? settingsAction : undefined}
      style={styles.notice}
    />
  );
  if (availability === 'unsupported') return <View>{banner}</View>;

  const connectableDevices = devices.filter(
    ({ id }) => availability === 'ready' && !connectedDevices.some((device) => device.id === id)
  );
  return (
    <View>
      <ActionRow
        title={isScanning ? 'Scanning…' : 'Nearby devices'}
        subtitle="Keyboards, pedals and adapters"
        leading={isScanning ? <RowSpinner /> : undefined}
        trailing={
          isScanning ? (
            <ActionButton
              label="Stop"
              aria-label="Stop scanning"
              variant="text"
              onPress={stopScan}
            />
          ) : (
            <ActionButton
              label="Scan"
              icon="radar"
              variant="text"
              onPress={() => void scanForDevices()}
            />
          )
        }
      />
      {connectableDevices.map((device) => (
        <NearbyDeviceRow key={device.id} device={device} onConnect={() => connectDevice(device)} />
      ))}
      {banner}
      {connectedDevices.map((device) => (
        <ListRow
          key={device.id}
          hasDivider
          title={`Disconnect ${device.name}`}
          icon="bluetooth-off"
          isDestructive
          trailing={null}
          onPress={() => bluetooth.disconnect(device.id)}
        />
      ))}
      <AdvertisingRow isAdvertising={isAdvertising} onStart={() => void startAdvertising()} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
