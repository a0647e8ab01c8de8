import { MODULE_DEVICE_ID } from '@/content/starters/liveRigPages';
import { configureDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { DevServices } from './createDevServices';
import { getFakePortId } from './midi.fake';

const MODULE_PORT_NAME = 'Monitor 2';
const LIGHTS_PORT = 8000;

/** Gives the second and third device of the Live Rig starter their fakes, as a user would. */
export function connectLiveRig(
  document: ControllerDocument,
  { network }: DevServices
): ControllerDocument {
  const portId = getFakePortId(MODULE_PORT_NAME);
  const withModule = configureDestination(
    document.controller,
    {
      midiInPort: portId,
      midiInPortName: MODULE_PORT_NAME,
      midiOutPort: portId,
      midiOutPortName: MODULE_PORT_NAME,
    },
    MODULE_DEVICE_ID
  );
  const controller = configureDestination(withModule, {
    isOscEnabled: true,
    oscHost: network.studioMac.host.address,
    oscPort: LIGHTS_PORT,
  });
  return { ...document, controller };
}
