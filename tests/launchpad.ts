import { createControllerDocument } from '@/core/document/createDocument';
import { createGridModel } from '@/core/controllers/grid/gridModel';
import { getVisibleLed } from '@/core/controllers/grid/lighting';
import { parseHex } from '@/core/protocols/midi/hex';
import { createStreamParser } from '@/core/protocols/midi/streamParser';
import { changeController, type ControllerChanges } from './changeController';
import { createTestContext } from './modelContext';

export const LAUNCHPAD_HEADER = 'F0 00 20 29 02 0C';

/** A connected Launchpad X model. `command` wraps its argument in the SysEx frame. */
export function createTestLaunchpad(controllerChanges: ControllerChanges = {}) {
  const testContext = createTestContext();
  const created = createControllerDocument({
    name: 'Grid',
    type: 'grid',
    themeId: 'default',
    createId: () => 'grid',
    timestamp: testContext.clock.getTimestamp(),
  });
  const document = {
    ...created,
    controller: changeController(created.controller, controllerChanges),
  };
  const model = createGridModel(document, testContext.context);
  const parser = createStreamParser(model.receiveMidi);
  const receive = (hex: string) => parser.parse(parseHex(hex));
  return {
    ...testContext,
    document,
    model,
    parser,
    receive,
    command: (hex: string) => receive(`${LAUNCHPAD_HEADER} ${hex} F7`),
    getLed: (ledId: number) => getVisibleLed(model.state, ledId),
  };
}
