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
  // Half of a phone has no tabs, and keeps the mode buttons.
  async function selectGridMode(name: string) {
    const tab = page.getByRole('tablist', { name: 'Grid mode' }).getByRole('tab', { name });
    await ((await tab.isVisible()) ? tab.click() : tapControl(`${name} button`));
  }
  await tapControl('More');
  await selectGridMode('Note');
  await capture('daw-beside-grid-more');
  await tapControl('More');
  await selectGridMode('Session');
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
