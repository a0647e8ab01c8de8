import { getFakePortId } from '@dev/midi.fake';
import { changeController } from '@tests/changeController';
import { flushPromises } from '@tests/manualClock';
import { createFixturePage } from '@tests/modularFixtures';
import { startStores } from '@tests/testStores';

const WRITE_DISPLAY = [0xf0, 0x00, 0x00, 0x66, 0x14, 0x12, 0x00];

async function startFollower() {
  const app = await startStores();
  const surface = app.createDocument({ type: 'daw', templateId: 'reaper', pages: [] });
  const port = getFakePortId('Monitor');
  const controller = changeController(surface.controller, { midiInPort: port, midiOutPort: port });
  await app.stores.library.getState().addDocument({ ...surface, controller });
  const pages = ['Start', 'Flute', 'Oboe'].map((name) => ({
    ...createFixturePage(name, []),
    id: name,
    rules: [{ kind: 'track' } as const],
  }));
  const { model } = await app.stores.runtime
    .getState()
    .startRuntime(await app.addController({ pages }));
  if (model.type !== 'modular') throw new Error('the follower must be modular');
  await flushPromises();
  function receive(...messages: number[][]) {
    for (const message of messages) app.services.midi.injectMessage(message);
    app.clock.advance(100);
  }
  const writeNames = (text: string) => receive([...WRITE_DISPLAY, ...Buffer.from(text), 0xf7]);
  writeNames('Flute  Oboe   ');
  return { model, receive, writeNames };
}

test('starts the DAW surface and shows the page of its selected track', async () => {
  const { model, receive } = await startFollower();
  receive([0x90, 0x19, 0x7f]);
  expect(model.getLastPageId()).toBe('Oboe');
});

test('keeps the page that the user chose when the host repeats the names', async () => {
  const { model, receive, writeNames } = await startFollower();
  receive([0x90, 0x19, 0x7f]);
  model.openPage('Flute');
  writeNames('Flute  Oboe   Horn   ');
  expect(model.getLastPageId()).toBe('Flute');
});
