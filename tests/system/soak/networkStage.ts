import { createDemoComputer } from '@dev/network/demoComputer';
import { createFaderPage, getStarterLayout } from '@dev/sampleDocuments';
import { createPortAssignment } from '@/core/runtime/destinationPorts';
import { createPeerPort } from '@/core/runtime/network/peers';
import { advanceTime } from '../../networkTime';
import { startStores } from '../../testStores';
import { createLatchingPage } from './latchingPage';
import { createReceiverModel } from './receiverModel';

export const SYNTHESIZER_ADDRESS = { name: 'Synthesizer', host: '192.168.1.80', port: 5004 };
/** More than the recovery journal holds. */
const RECALLED_FADER_COUNT = 400;
/** RPN and NRPN controllers hold no state of their own. */
const PARAMETER_CONTROLLERS = [6, 38, 96, 97, 98, 99, 100, 101];

/** Keeps the last controller, program, channel pressure and pitch bend of each address. */
function recordValue(values: Map<string, string>, [status = 0, data1 = 0, data2]: Uint8Array) {
  const type = status >> 4;
  if (type === 0xb && data1 < 120 && !PARAMETER_CONTROLLERS.includes(data1)) {
    values.set(`${status} ${data1}`, `${data2}`);
  } else if (type >= 0xc && type <= 0xe) {
    values.set(`${status}`, `${data1} ${data2}`);
  }
}

/** Without the faders on CC 64, which the receiver would take for a held pedal. */
function createRecallPage(createId: () => string) {
  const page = createFaderPage(RECALLED_FADER_COUNT, createId);
  return { ...page, modules: page.modules.filter(({ events }) => events[0]?.number !== 64) };
}

/** Four modular controllers that play one synthesizer over RTP-MIDI. */
export async function createNetworkStage() {
  const app = await startStores();
  const { clock, stores, services } = app;
  const receiver = createReceiverModel('synthesizer');
  const sentValues = new Map<string, string>();
  const receivedValues = new Map<string, string>();
  const computer = createDemoComputer({
    clock,
    name: SYNTHESIZER_ADDRESS.name,
    host: services.network.lan.addHost(SYNTHESIZER_ADDRESS.host),
    getDeviceAddress: () => ({ host: services.network.device.address, port: 5004 }),
    createHost: () => ({
      receive(message) {
        receiver.receive([...message]);
        recordValue(receivedValues, message);
      },
      stop: () => undefined,
    }),
  });
  const peer = stores.network.getState().joinSession(SYNTHESIZER_ADDRESS);
  await advanceTime(clock, 500);

  stores.trafficLog.onMessage(({ bytes }) => recordValue(sentValues, bytes));
  // Only releases are repeated in the next session, so earlier values are no longer expected.
  stores.hub.onPortsChanged(() => sentValues.clear());

  const controllerIds: string[] = [];
  for (const pages of [
    getStarterLayout('poly-synth').createPages(services.createId),
    getStarterLayout('strings').createPages(services.createId),
    [createLatchingPage()],
    [createRecallPage(services.createId)],
  ]) {
    const id = await app.addController({ pages });
    const assignment = createPortAssignment('midiOut', createPeerPort(peer));
    await stores.library.getState().configurePorts(id, assignment);
    controllerIds.push(id);
  }
  return { ...app, computer, peer, controllerIds, receiver, sentValues, receivedValues };
}
