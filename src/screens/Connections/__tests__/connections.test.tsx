import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevServices, type DevOptions } from '../../../../dev/createDevServices';
import { OPENED_CONTROLLER_ID } from '../../../../dev/seedLibrary';
import { createManualClock } from '../../../../tests/manualClock';
import { advanceTime } from '../../../../tests/networkTime';
import { renderApp } from '../../../../tests/renderApp';

async function renderConnections(options: DevOptions = {}) {
  const clock = createManualClock();
  const allOptions: DevOptions = { open: 'modular', screen: 'ControllerConnections', ...options };
  const app = await renderApp(allOptions, createDevServices(allOptions, { clock }));
  await screen.findByText('Wired');

  /** Runs `action`, then lets `durationMs` pass on the virtual network. */
  const run = (action: () => unknown, durationMs = 500) =>
    act(async () => {
      await action();
      await advanceTime(clock, durationMs);
    });

  async function press(label: string) {
    fireEvent.press(screen.getByLabelText(label));
    await run(() => undefined);
  }

  const getController = () =>
    app.stores.library.getState().documents.get(OPENED_CONTROLLER_ID)!.controller;
  return { ...app, network: app.services.network, run, press, getController };
}

describe('ports', () => {
  test('sets the input and the output separately', async () => {
    const { press, getController } = await renderConnections({ port: 'none' });
    await press('Send to Monitor');
    await press('Receive from Loopback');
    expect(getController()).toMatchObject({
      midiOutPortName: 'Monitor',
      midiInPortName: 'Loopback',
    });
  });

  test('shows a port as lost until it returns', async () => {
    const { services, run } = await renderConnections();
    await run(() => services.midi.dropPort());
    expect(screen.getByText('Lost. Reconnects when it returns')).toBeOnTheScreen();
    await run(() => services.midi.restorePort());
    expect(screen.queryByText('Lost. Reconnects when it returns')).toBeNull();
  });

  test('asks which port is meant when two names match', async () => {
    const { services, run, press, getController } = await renderConnections();
    await run(() => {
      for (const name of ['Monitor 2', 'Monitor 3']) services.midi.addPort(name);
      services.midi.dropPort();
    });
    await press('Choose port');
    await press('Monitor 3');
    expect(getController()).toMatchObject({
      midiInPortName: 'Monitor 3',
      midiOutPortName: 'Monitor 3',
    });
  });

  test('takes a port back from another DAW controller', async () => {
    const { stores, run, press } = await renderConnections({ open: 'daw' });
    await run(async () => {
      await stores.library.getState().duplicateController(OPENED_CONTROLLER_ID);
      await stores.runtime
        .getState()
        .startRuntime(stores.library.getState().entries[1]!.controller.id);
    });
    await press('Use this port here');
    expect(stores.runtime.getState().statuses.get(OPENED_CONTROLLER_ID)).toMatchObject({
      midi: 'connected',
      isPreempted: false,
    });
  });
});

describe('network MIDI', () => {
  test('connects a computer that the user allows', async () => {
    const { network, run, press } = await renderConnections();
    await press('Network MIDI');
    await run(network.studioMac.inviteDevice);
    expect(network.studioMac.isConnected()).toBe(false);
    await press('Allow');
    expect(screen.getByLabelText('Send to Studio Mac')).toBeOnTheScreen();
  });

  test('makes a joined session the port of a controller that has none', async () => {
    const { press, getController } = await renderConnections({ port: 'none' });
    await press('Network MIDI');
    await press('Join Studio Mac');
    expect(getController()).toMatchObject({
      midiInPortName: 'Studio Mac',
      midiOutPortName: 'Studio Mac',
    });
  });

  test('keeps the ports of a controller when a session is joined', async () => {
    const { press, getController } = await renderConnections();
    await press('Network MIDI');
    await press('Join Studio Mac');
    expect(getController().midiOutPortName).toBe('Monitor');
  });

  test('offers Join after the computer ends a session that it started', async () => {
    const { network, run, press } = await renderConnections();
    await press('Network MIDI');
    await run(network.studioMac.inviteDevice);
    await press('Allow');
    await press('Send to Studio Mac');
    await run(network.studioMac.disconnectDevice);
    await press('Join Studio Mac now');
    expect(network.studioMac.isConnected()).toBe(true);
  });

  test('names the firewall when a nearby computer does not reply', async () => {
    const { run, press } = await renderConnections();
    await press('Network MIDI');
    await press('Join Front of House');
    await run(() => undefined, 5000);
    expect(screen.getByText(/firewall.*UDP ports 5004 and 5005/)).toBeOnTheScreen();
  });

  test('links to the settings when the local network permission is denied', async () => {
    const { network, services, press } = await renderConnections();
    network.setPermissionDenied(true);
    await press('Network MIDI');
    await press('Open Settings');
    expect(services.device.openSettingsCount).toBe(1);
  });

  test('keeps auto-join off without PRO', async () => {
    const { stores, press } = await renderConnections();
    await press('Join automatically');
    expect(stores.network.getState().joinsAutomatically).toBe(false);
  });
});

describe('OSC', () => {
  test('cannot be set up without PRO', async () => {
    await renderConnections();
    expect(screen.getByLabelText('See plans')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Turn on OSC')).toBeNull();
  });

  test('can be turned on without PRO when the controller has a destination', async () => {
    const { network, stores, run, press } = await renderConnections();
    const destination = { oscHost: 'studio.local', oscPort: 8000, oscReceivePort: 9000 };
    await run(() => stores.library.getState().configurePorts(OPENED_CONTROLLER_ID, destination));
    expect(network.device.listOpenPorts()).toEqual([]);
    await press('Use OSC');
    expect(network.device.listOpenPorts()).toEqual([9000]);
  });

  test('stays off while a port is invalid', async () => {
    const { press, getController } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), 'studio.local');
    fireEvent.changeText(screen.getByLabelText('Send port'), '70000');
    await press('Turn on OSC');
    expect(screen.getByText('Choose a port from 1 to 65535.')).toBeOnTheScreen();
    expect(getController().isOscEnabled).toBeUndefined();
  });

  test('saves a blank receive port as none', async () => {
    const { press, getController } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), ' studio.local ');
    fireEvent.changeText(screen.getByLabelText('Receive port'), '');
    await press('Turn on OSC');
    expect(getController()).toMatchObject({ oscHost: 'studio.local', oscReceivePort: undefined });
  });
});
