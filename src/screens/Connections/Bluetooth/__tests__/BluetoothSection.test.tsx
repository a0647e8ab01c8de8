import { act, screen } from '@testing-library/react-native';

import { createDevServices } from '@dev/createDevServices';
import { createManualClock } from '@tests/manualClock';
import { pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';
import type { BluetoothAvailability } from '@/services/bluetooth/BluetoothService';
import { SCAN_DURATION_MS } from '../useBluetoothScan';

const DENIED_TITLE = 'Bluetooth access is not allowed';

async function openConnections(availability: BluetoothAvailability = 'notAsked') {
  const clock = createManualClock();
  const services = createDevServices({}, { clock });
  services.bluetooth.setAvailability(availability);
  await renderApp({}, services);
  await pressElement('tab', 'Connections');
  const advanceClock = (durationMs = 1_000) => act(async () => clock.advance(durationMs));
  async function scanForDevices() {
    await pressElement('button', 'Scan');
    await advanceClock();
  }
  return { ...services, advanceClock, scanForDevices };
}

test('acceptance 11: a scan without permission shows the explanation and a settings link', async () => {
  const { device, scanForDevices } = await openConnections('denied');
  await scanForDevices();
  expect(screen.getByText(/Faderloom needs it to find wireless MIDI devices/)).toBeOnTheScreen();
  await pressElement('button', 'Open Settings');
  expect(device.openSettingsCount).toBe(1);
});

test('asks for permission only when the user scans', async () => {
  const { bluetooth, scanForDevices } = await openConnections();
  expect(bluetooth.promptCount).toBe(0);
  await scanForDevices();
  expect(bluetooth.promptCount).toBe(1);
});

test('explains a refusal of the prompt instead of scanning', async () => {
  const { bluetooth, scanForDevices } = await openConnections();
  bluetooth.promptResult = 'denied';
  await scanForDevices();
  expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
  expect(bluetooth.activeScanCount).toBe(0);
});

test('removes the explanation when the user returns with permission', async () => {
  const { bluetooth, windows } = await openConnections('denied');
  await act(async () => windows.setAppActive(false));
  bluetooth.setAvailability('ready');
  await act(async () => windows.setAppActive(true));
  expect(screen.queryByText(DENIED_TITLE)).toBeNull();
});

test('says when Bluetooth is off', async () => {
  await openConnections('off');
  expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();
});

test('offers no scan on a device without Bluetooth', async () => {
  await openConnections('unsupported');
  expect(await screen.findByText('No Bluetooth MIDI on this device')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();
});

test('turns a nearby device into a port', async () => {
  const { midi, advanceClock, scanForDevices } = await openConnections();
  await scanForDevices();
  await pressElement('button', 'Connect Stage Piano');
  await advanceClock();
  expect(midi.listPorts().at(-1)).toMatchObject({ name: 'Stage Piano', kind: 'bluetooth' });
  expect(screen.queryByRole('button', { name: 'Connect Stage Piano' })).toBeNull();
});

test('names the device that did not connect', async () => {
  const { bluetooth, advanceClock, scanForDevices } = await openConnections();
  await scanForDevices();
  bluetooth.isFailing = true;
  await pressElement('button', 'Connect Stage Piano');
  await advanceClock();
  expect(screen.getByText('Stage Piano did not connect')).toBeOnTheScreen();
});

test('ends a scan that finds nothing with advice', async () => {
  const { bluetooth, advanceClock, scanForDevices } = await openConnections();
  bluetooth.nearbyDevices = [];
  await scanForDevices();
  await advanceClock(SCAN_DURATION_MS);
  expect(screen.getByText('No MIDI devices found')).toBeOnTheScreen();
  expect(bluetooth.activeScanCount).toBe(0);
});

test('stops scanning when the user leaves the screen', async () => {
  const { bluetooth, scanForDevices } = await openConnections();
  await scanForDevices();
  await pressElement('tab', 'Library');
  expect(bluetooth.activeScanCount).toBe(0);
});

test('makes this device visible to a computer', async () => {
  const { advanceClock } = await openConnections();
  await pressElement('switch', 'Connect from a computer');
  await advanceClock();
  expect(screen.getByRole('switch', { name: 'Connect from a computer' })).toBeChecked();
});
