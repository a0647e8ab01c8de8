import { expect, openApp } from '../support/app';
import { createTrackPages } from '../support/linkedPages';
import { changeOpenedController } from '../support/play';
import { connectPageToArdour, test } from './support/ardourFixture';
import { TRACK_NAMES } from './support/ardourPeer';

const LONG_NAME = 'French Horn 2';

test.use({ ardourOptions: { setupChunk: `get_route (2):set_name ("${LONG_NAME}")` } });

test('selecting a track in Ardour shows its page', async ({ page, ardour }) => {
  const getPad = (trackName: string) => page.getByLabel(`${trackName} legato`);
  /** Headless Ardour has no editor, so a track is selected by a Select button that bypasses the app. */
  async function selectTrack(index: number) {
    for (const velocity of [127, 0]) ardour.sendMidi([0x90, 0x18 + index, velocity]);
    await expect.poll(async () => (await ardour.getState()).routes[index]?.isSelected).toBe(true);
  }
  await openApp(page, { open: 'modular', plan: 'pro' });
  // The surface is only in the library: the page rules must start it.
  await page.evaluate(async () => {
    const { documents, addDocument } = devHarness.stores.library.getState();
    const { controller } = documents.get('dev-controller')!;
    await addDocument({
      controller: {
        ...controller,
        id: 'surface',
        name: 'Ardour',
        type: 'daw',
        templateId: 'ardour',
      },
      pages: [],
      presets: [],
    });
  });
  const trackNames = ['Start', TRACK_NAMES[1]!, 'French Horn 1', LONG_NAME];
  await changeOpenedController(page, { pages: createTrackPages(trackNames) });
  await connectPageToArdour(page, ardour);
  await expect
    .poll(() =>
      page.evaluate(() => {
        const model = devHarness.stores.runtime.getState().runtimes.get('surface')?.model;
        return model?.type === 'daw' && model.isHostOnline();
      })
    )
    .toBe(true);

  await test.step('a name that fits the display', async () => {
    await selectTrack(1);
    await expect(getPad(TRACK_NAMES[1]!)).toBeAttached();
  });

  await test.step('a name that Ardour shortens', async () => {
    await selectTrack(2);
    await expect(getPad(LONG_NAME)).toBeAttached();
  });
});
