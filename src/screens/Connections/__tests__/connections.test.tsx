import { flattenDestinations } from '@tests/flattenDestinations';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevServices, type DevOptions } from '@dev/createDevServices';
import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { createManualClock } from '@tests/manualClock';
import { advanceTime } from '@tests/networkTime';
import { renderApp } from '@tests/renderApp';

async function renderConnections(options: DevOptions = {}) {
  const clock = createManualClock();
  const allOptions: DevOptions = { open: 'modular', screen: 'ControllerConnections', ...options };
  const app = await renderApp(allOptions, createDevServices(allOptions, { clock }));
  await screen.findByText('Wired');

  /** Runs `action`, then lets `durationMs` pass on the virtual network. */
  const runAction = (action: () => unknown, durationMs = 500) =>
    act(async () => {
      await action();
      await advanceTime(clock, durationMs);
    });

  async function pressControl(label: string) {
    fireEvent.press(screen.getByLabelText(label));
    await runAction(() => undefined);
  }

  const getController = () =>
    flattenDestinations(
      app.stores.library.getState().documents.get(OPENED_CONTROLLER_ID)!.controller
    );
  return { ...app, network: app.services.network, runAction, pressControl, getController };
}

async function renderPreemptedController() {
  const app = await renderConnections({ open: 'daw' });
  const { library, runtime } = app.stores;
  await app.runAction(async () => {
    await library.getState().duplicateController(OPENED_CONTROLLER_ID);
    await runtime.getState().startRuntime(library.getState().entries[1]!.controller.id);
  });
  return app;
}

describe('ports', () => {
  test('sets the input and the output separately', async () => {
    const { pressControl, getController } = await renderConnections({ port: 'none' });
    await pressControl('Send to Monitor');
    await pressControl('Receive from Loopback');
    expect(getController()).toMatchObject({
      midiOutPortName: 'Monitor',
      midiInPortName: 'Loopback',
    });
  });

  test('makes the first output the input too', async () => {
    const { pressControl, getController } = await renderConnections({ port: 'none' });
    await pressControl('Send to Monitor');
    expect(getController().midiInPortName).toBe('Monitor');
  });

  test('moves the input with the output when both were on one port', async () => {
    const { pressControl, getController } = await renderConnections();
    await pressControl('Send to Loopback');
    expect(getController().midiInPortName).toBe('Loopback');
  });

  test('keeps an input that was set apart when the output changes', async () => {
    const { pressControl, getController } = await renderConnections();
    await pressControl('Receive from Monitor 2');
    await pressControl('Send to Loopback');
    expect(getController().midiInPortName).toBe('Monitor 2');
  });

  test('lists the port of another app apart from the wired ones', async () => {
    const { services, runAction } = await renderConnections();
    expect(screen.queryByText('Apps on this device')).toBeNull();
    await runAction(() => services.midi.addPort('Synth App', 'app'));
    expect(screen.getByText('Apps on this device')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send to Synth App')).toBeOnTheScreen();
  });

  test('says that another app holds a port', async () => {
    const { services, runAction } = await renderConnections();
    await runAction(() => services.midi.restorePort('Loopback', { isBusy: true }));
    expect(screen.getByText('In use by another app')).toBeOnTheScreen();
  });

  test('shows a port as lost until it returns', async () => {
    const { services, runAction } = await renderConnections();
    await runAction(() => services.midi.dropPort());
    expect(screen.getByText('Lost. Reconnects when it returns')).toBeOnTheScreen();
    await runAction(() => services.midi.restorePort());
    expect(screen.queryByText('Lost. Reconnects when it returns')).toBeNull();
  });

  test('asks which port is meant when two names match', async () => {
    const { services, runAction, pressControl, getController } = await renderConnections();
    await runAction(() => {
      for (const name of ['Monitor 3', 'Monitor 4']) services.midi.addPort(name);
      services.midi.dropPort();
    });
    await pressControl('Choose port');
    await pressControl('Monitor 3');
    expect(getController()).toMatchObject({
      midiInPortName: 'Monitor 3',
      midiOutPortName: 'Monitor 3',
    });
  });

  test('shows the port of another DAW controller as in use', async () => {
    await renderPreemptedController();
    expect(screen.getByText('In use')).toBeOnTheScreen();
  });

  test('takes a port back from another DAW controller', async () => {
    const { stores, pressControl } = await renderPreemptedController();
    await pressControl('Use this port here');
    expect(stores.runtime.getState().statuses.get(OPENED_CONTROLLER_ID)).toMatchObject({
      midi: 'connected',
      isPreempted: false,
    });
  });
});

describe('network MIDI', () => {
  test('connects a computer that the user allows', async () => {
    const { network, runAction, pressControl } = await renderConnections();
    await pressControl('Network MIDI');
    await runAction(network.studioMac.inviteDevice);
    expect(network.studioMac.isConnected()).toBe(false);
    await pressControl('Allow');
    expect(screen.getByLabelText('Send to Studio Mac')).toBeOnTheScreen();
  });

  test('makes a joined session the port of a controller that has none', async () => {
    const { pressControl, getController } = await renderConnections({ port: 'none' });
    await pressControl('Network MIDI');
    await pressControl('Join Studio Mac');
    expect(getController()).toMatchObject({
      midiInPortName: 'Studio Mac',
      midiOutPortName: 'Studio Mac',
    });
  });

  test('keeps the ports of a controller when a session is joined', async () => {
    const { pressControl, getController } = await renderConnections();
    await pressControl('Network MIDI');
    await pressControl('Join Studio Mac');
    expect(getController().midiOutPortName).toBe('Monitor');
  });

  test('offers Join after the computer ends a session that it started', async () => {
    const { network, runAction, pressControl } = await renderConnections();
    await pressControl('Network MIDI');
    await runAction(network.studioMac.inviteDevice);
    await pressControl('Allow');
    await pressControl('Send to Studio Mac');
    await runAction(network.studioMac.disconnectDevice);
    await pressControl('Join Studio Mac now');
    expect(network.studioMac.isConnected()).toBe(true);
  });

  test('names the firewall when a nearby computer does not reply', async () => {
    const { runAction, pressControl } = await renderConnections();
    await pressControl('Network MIDI');
    await pressControl('Join Front of House');
    await runAction(() => undefined, 5000);
    expect(screen.getByText(/firewall.*UDP ports 5004 and 5005/)).toBeOnTheScreen();
  });

  test('links to the settings when the local network permission is denied', async () => {
    const { network, services, pressControl } = await renderConnections();
    network.setPermissionDenied(true);
    await pressControl('Network MIDI');
    await pressControl('Open Settings');
    expect(services.device.openSettingsCount).toBe(1);
  });

  async function addComputer(address: string) {
    const app = await renderConnections();
    await app.pressControl('Network MIDI');
    await app.pressControl('Add a computer');
    fireEvent.changeText(screen.getByLabelText('Address'), address);
    await app.pressControl('Add and join');
    return app;
  }

  test('shows one row for a discovered computer that is added by host name', async () => {
    await addComputer('studio.local');
    expect(screen.getAllByText(/^(studio\.local|192\.168\.1\.20) · /)).toHaveLength(1);
  });

  test('asks before it joins another computer that announces a saved name', async () => {
    const { network, runAction, pressControl } = await renderConnections();
    await pressControl('Network MIDI');
    await pressControl('Join Studio Mac');
    await runAction(() => {
      network.studioMac.host.isOnline = false;
      const session = { name: 'Studio Mac', host: network.rehearsalPc.host.address, port: 5004 };
      for (const listener of network.browseListeners) listener.onFound(session);
    }, 20_000);
    expect(network.rehearsalPc.isConnected()).toBe(false);
    expect(screen.getByText('Studio Mac may have moved')).toBeOnTheScreen();
  });

  test('refuses a typed IP address with a number above 255', async () => {
    await addComputer('192.168.1.300');
    expect(screen.getByText(/four numbers from 0 to 255/)).toBeOnTheScreen();
  });

  test('takes the port from a typed address', async () => {
    const { stores } = await addComputer('192.168.1.77:5006');
    expect(stores.network.getState().peers).toMatchObject([{ host: '192.168.1.77', port: 5006 }]);
  });

  test('keeps auto-join off without PRO', async () => {
    const { stores, pressControl } = await renderConnections();
    await pressControl('Join automatically');
    expect(stores.network.getState().joinsAutomatically).toBe(false);
  });
});

describe('guided setup', () => {
  test('keeps a working input when it finds one new output', async () => {
    const { services, runAction, pressControl, getController } = await renderConnections();
    await pressControl('Send to Monitor');
    await runAction(() => services.midi.addPort('Pedal', 'bluetooth'));
    await pressControl('Guided setup');
    await pressControl('Bluetooth');
    await pressControl('Continue');
    expect(getController().midiInPortName).toBe('Monitor');
  });
});

describe('devices', () => {
  async function renderWithAddedDevice() {
    const app = await renderConnections({ plan: 'pro' });
    await app.pressControl('Add device');
    await app.pressControl('MIDI device');
    await screen.findByText('Devices');
    const { library } = app.stores;
    return {
      ...app,
      listDestinations: () => library.getState().entries[0]!.controller.destinations,
    };
  }

  test('cannot be added without PRO', async () => {
    const { stores, pressControl } = await renderConnections();
    await pressControl('Add device');
    await pressControl('MIDI device');
    expect(stores.library.getState().entries[0]!.controller.destinations).toHaveLength(1);
  });

  test('one choice gives an added device its output and its input', async () => {
    const { pressControl, listDestinations } = await renderWithAddedDevice();
    await pressControl('Out: None');
    await pressControl('Monitor 2');
    expect(listDestinations()).toMatchObject([
      { midiOutPortName: 'Monitor' },
      { name: 'Device 2', midiOutPortName: 'Monitor 2', midiInPortName: 'Monitor 2' },
    ]);
  });

  test('guided setup sets the port of the selected device', async () => {
    const { pressControl, listDestinations } = await renderWithAddedDevice();
    for (const label of ['Guided setup', 'USB cable', 'Continue', 'Loopback']) {
      await pressControl(label);
    }
    expect(listDestinations()).toMatchObject([
      { midiOutPortName: 'Monitor' },
      { midiOutPortName: 'Loopback' },
    ]);
  });

  test('unsaved OSC text is kept while another device is selected', async () => {
    const { pressControl } = await renderWithAddedDevice();
    await pressControl('Add device');
    await pressControl('OSC device');
    fireEvent.changeText(screen.getByLabelText('Host'), 'lights.local');
    await pressControl('Device 2: No port');
    await pressControl('Device 3: Off');
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('lights.local');
  });

  test('removing the added device brings the port list back', async () => {
    const { pressControl } = await renderWithAddedDevice();
    await pressControl('Remove Device 2');
    await pressControl('Remove');
    expect(screen.getByLabelText('Send to Monitor')).toBeOnTheScreen();
  });
});

describe('OSC', () => {
  test('cannot be set up without PRO', async () => {
    await renderConnections();
    expect(screen.getByLabelText('See plans')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Turn on OSC')).toBeNull();
  });

  test('can be turned on without PRO when the controller has a destination', async () => {
    const { network, stores, runAction, pressControl } = await renderConnections();
    const destination = { oscHost: 'studio.local', oscPort: 8000, oscReceivePort: 9000 };
    await runAction(() =>
      stores.library.getState().configurePorts(OPENED_CONTROLLER_ID, destination)
    );
    expect(network.device.listOpenPorts()).toEqual([]);
    await pressControl('Use OSC');
    expect(network.device.listOpenPorts()).toEqual([9000]);
  });

  test('stays off while a port is invalid', async () => {
    const { pressControl, getController } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), 'studio.local');
    fireEvent.changeText(screen.getByLabelText('Send port'), '70000');
    await pressControl('Turn on OSC');
    expect(screen.getByText('Choose a port from 1 to 65535.')).toBeOnTheScreen();
    expect(getController().isOscEnabled).toBeUndefined();
  });

  test('refuses an IP address with a number above 255', async () => {
    const { pressControl, getController } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), '192.168.1.300');
    await pressControl('Turn on OSC');
    expect(screen.getByText(/four numbers from 0 to 255/)).toBeOnTheScreen();
    expect(getController().isOscEnabled).toBeUndefined();
  });

  test('asks before leaving with unsaved text', async () => {
    const { pressControl } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), 'studio.local');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('studio.local');
  });

  test('leaves when the unsaved text is discarded', async () => {
    const { pressControl } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), 'studio.local');
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.queryByLabelText('Host')).toBeNull();
  });

  test('leaves without a question once the unsaved text is saved', async () => {
    const { pressControl } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), 'studio.local');
    await pressControl('Turn on OSC');
    await pressControl('Back');
    expect(screen.queryByLabelText('Host')).toBeNull();
  });

  test('takes the send port from the host', async () => {
    const { pressControl, getController } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), '192.168.1.20:7700');
    await pressControl('Turn on OSC');
    expect(getController()).toMatchObject({ oscHost: '192.168.1.20', oscPort: 7700 });
  });

  test('says that an address has not replied', async () => {
    const { pressControl } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), '192.168.1.77');
    await pressControl('Turn on OSC');
    expect(screen.getByText('On. No reply from this address yet')).toBeOnTheScreen();
  });

  test('a ready choice sets the port and the messages', async () => {
    const { pressControl, getController } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), '192.168.1.77');
    await pressControl('Feedback request: None');
    await pressControl('X Air');
    await pressControl('Turn on OSC');
    expect(getController()).toMatchObject({
      oscHost: '192.168.1.77',
      oscPort: 10024,
      repeatMessages: ['/xremote'],
    });
  });

  test('saves a blank receive port as none', async () => {
    const { pressControl, getController } = await renderConnections({ plan: 'pro' });
    fireEvent.changeText(screen.getByLabelText('Host'), ' studio.local ');
    fireEvent.changeText(screen.getByLabelText('Receive port'), '');
    await pressControl('Turn on OSC');
    expect(getController()).toMatchObject({ oscHost: 'studio.local', oscReceivePort: undefined });
  });
});
