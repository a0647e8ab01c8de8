import { configureDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { createGridState } from '@/core/document/gridStateSchema';
import { LIVE_REPLY_PORT, LIVE_REQUEST_PORT } from '@/core/protocols/abletonOsc/queries';

/** Connects a grid controller to AbletonOSC on the computer `oscHost`. */
export function selectLiveHost(
  document: ControllerDocument,
  oscHost: string,
  oscPort: number = LIVE_REQUEST_PORT
): ControllerDocument {
  const settings = { oscHost, oscPort, oscReceivePort: LIVE_REPLY_PORT, isOscEnabled: true };
  return {
    ...document,
    controller: configureDestination(document.controller, settings),
    grid: { ...(document.grid ?? createGridState()), host: 'live' },
  };
}

/** Closes the OSC port, and keeps its address for a later return. */
export function selectLaunchpadHost(document: ControllerDocument): ControllerDocument {
  return {
    ...document,
    controller: configureDestination(document.controller, { isOscEnabled: false }),
    grid: { ...(document.grid ?? createGridState()), host: 'launchpad' },
  };
}
