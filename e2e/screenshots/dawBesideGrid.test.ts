import { expect, openApp, test } from '../support/app';
import { pressButton } from '../support/connections';
import { createDawTouches, expectText, getControl } from '../support/daw';
import { defineScreenshots } from '../support/screenshots';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

defineScreenshots('DAW beside grid', async (page, capture, viewportName) => {
  // This window is too small for two panes.
  if (viewportName === 'narrow') return;
  await openApp(page, { library: 'sample', plan: 'pro' });
  await pressButton(page, 'Studio Mix');
  await pressButton(page, 'Studio Mix menu');
  await pressButton(page, 'Open Friday Set side by side');
  await expectText(page, 'Display 1', /Kick/);
  await expect(getControl(page, 'Pad row 8 column 1')).toBeChecked();
  await capture('daw-beside-grid');

  const { tapControl } = await createDawTouches(page);
  await tapControl('More');
  await tapControl('Note button');
  await capture('daw-beside-grid-more');
  await tapControl('More');
  await tapControl('Session button');
  await page.evaluate(() => {
    devHarness.midi.dropPort('Demo DAW');
    devHarness.midi.dropPort('Demo Clip Host');
  });
  await capture('daw-beside-grid-lost');
  await page.evaluate(() => {
    const { entries, configurePorts } = devHarness.stores.library.getState();
    const [daw, grid] = ['daw', 'grid'].map(
      (type) => entries.find(({ controller }) => controller.type === type).controller
    );
    const { midiInPort, midiInPortName, midiOutPort, midiOutPortName } = daw.destinations[0];
    devHarness.midi.restorePort('Demo DAW');
    return configurePorts(grid.id, { midiInPort, midiInPortName, midiOutPort, midiOutPortName });
  });
  await expect(page.getByRole('button', { name: 'Use here' })).toBeVisible();
  await capture('daw-beside-grid-port-in-use');
});
