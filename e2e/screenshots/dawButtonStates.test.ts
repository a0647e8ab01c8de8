import { openApp } from '../support/app';
import { chooseDawAction, createDawTouches, expectText, getControl } from '../support/daw';
import { defineScreenshots } from '../support/screenshots';

const OSC_EVENT = {
  id: 'event',
  type: 'osc',
  trigger: 'change',
  valueMode: 'direct',
  sends: true,
  receives: false,
  oscAddress: '/lights',
  oscArguments: [{ oscArgType: 'f' }],
};
const OSC_BUTTON = { label: 'Lights', color: '#38C8F2', events: [OSC_EVENT] };

defineScreenshots('DAW button states', async (page, capture) => {
  await openApp(page, { open: 'daw', plan: 'pro', template: 'cubase', port: 'Demo DAW' });
  const { tapControl } = await createDawTouches(page);
  await expectText(page, 'Display 1', /Kick/);
  await page.evaluate(
    (customButtons) =>
      devHarness.stores.library.getState().updateDocument('dev-controller', (document) => ({
        ...document,
        daw: { ...document.daw!, customButtons },
      })),
    { rewind: OSC_BUTTON }
  );
  await getControl(page, 'Lights').waitFor();
  if (await getControl(page, 'More').count()) await tapControl('More');
  await tapControl('Utility tab');
  await tapControl('Shift');
  await tapControl('Auto tab');
  await capture('daw-hidden-modifier');

  await chooseDawAction(page, 'Cheat Sheet');
  await page.getByLabel('Search buttons').fill('play');
  await capture('daw-cheat-sheet-search');
});
