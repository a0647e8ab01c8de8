import { createControllerDocument } from '../src/core/controller/createDocument';
import type { Controller } from '../src/core/controller/documentSchema';
import { createLaunchpadDevice } from '../src/core/launchpad/launchpadDevice';
import { getVisibleLed } from '../src/core/launchpad/lighting';
import { parseHex } from '../src/core/midi/hex';
import { createStreamParser } from '../src/core/midi/streamParser';
import { createTestContext } from './deviceContext';

export const LAUNCHPAD_HEADER = 'F0 00 20 29 02 0C';

/** A connected Launchpad X model. `command` wraps its argument in the SysEx frame. */
export function createTestLaunchpad(controllerChanges: Partial<Controller> = {}) {
  const testContext = createTestContext();
  const created = createControllerDocument({
    name: 'Grid',
    type: 'grid',
    themeId: 'default',
    createId: () => 'grid',
    timestamp: testContext.clock.getTimestamp(),
  });
  const document = { ...created, controller: { ...created.controller, ...controllerChanges } };
  const device = createLaunchpadDevice(document, testContext.context);
  const parser = createStreamParser(device.receiveMidi);
  const receive = (hex: string) => parser.parse(parseHex(hex));
  return {
    ...testContext,
    document,
    device,
    parser,
    receive,
    command: (hex: string) => receive(`${LAUNCHPAD_HEADER} ${hex} F7`),
    getLed: (ledId: number) => getVisibleLed(device.state, ledId),
  };
}
