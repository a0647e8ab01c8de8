import { OPENED_CONTROLLER_ID } from '@dev/seedLibrary';
import { pressButtons, pressElement } from '@tests/pressElement';
import { renderApp } from '@tests/renderApp';

test('a double tap on Remove removes one zone', async () => {
  const { stores } = await renderApp({
    plan: 'pro',
    open: 'modular',
    starter: 'live-rig',
    screen: 'ControllerConnections',
  });
  const listZones = () =>
    stores.library.getState().documents.get(OPENED_CONTROLLER_ID).controller.destinations[0]
      .thruZones;
  await pressElement('switch', 'Thru');
  await pressButtons('Add a split or layer', 'Add a split or layer');
  await pressButtons('Remove Zone 1', 'Remove Zone 1');
  expect(listZones()).toHaveLength(2);
});
