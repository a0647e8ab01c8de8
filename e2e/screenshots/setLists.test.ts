import type { Page } from '@playwright/test';

import { openApp } from '../support/app';
import { getButton, getField } from '../support/editor';
import { chooseMenuAction } from '../support/play';
import { defineScreenshots } from '../support/screenshots';

const LIVE_RIG = { plan: 'pro', open: 'modular', starter: 'live-rig' } as const;

function stepSong(page: Page) {
  return page.evaluate(() =>
    devHarness.stores.runtime.getState().runtimes.get('dev-controller').model.songs.stepSong(1)
  );
}

/** Gives the fourth song the longest texts, and clears its preset. */
function damageFourthSong(page: Page) {
  return page.evaluate(() =>
    devHarness.stores.library.getState().updateDocument('dev-controller', (document) => {
      const setLists = structuredClone(document.setLists);
      Object.assign(setLists[0].songs[3], {
        name: 'The Unreasonably Long Goodbye (Reprise)',
        cue: 'Wait for the singer’s nod, then four bars of organ, drop out for the bridge and come back on the second half of the last chorus',
      });
      return { ...document, setLists, presets: document.presets.filter(({ slot }) => slot !== 4) };
    })
  );
}

defineScreenshots('live rig and stage view', async (page, capture) => {
  await openApp(page, LIVE_RIG);
  await capture('live-rig-ready');
  await stepSong(page);
  await stepSong(page);
  await capture('live-rig');
  await chooseMenuAction(page, 'Stage view');
  await page.evaluate(() =>
    devHarness.stores.runtime.getState().runtimes.get('dev-controller').midiClock.start()
  );
  await capture('stage-view');
  await damageFourthSong(page);
  await stepSong(page);
  await getButton(page, 'Close stage view').click();
  await capture('live-rig-pads');
  await page.getByRole('tab', { name: 'Mix' }).click();
  await capture('live-rig-mix');
  await stepSong(page);
  await capture('live-rig-problem');
  await chooseMenuAction(page, 'Stage view');
  await capture('stage-view-problem');
});

defineScreenshots('set lists', async (page, capture) => {
  await openApp(page, { ...LIVE_RIG, screen: 'SetLists' });
  await getButton(page, 'Add song').waitFor();
  await stepSong(page);
  await damageFourthSong(page);
  await capture('set-lists');
  await getButton(page, /^Edit song 2/).click();
  await capture('set-lists-song');
  await page.keyboard.press('Escape');
  await getButton(page, 'Set list options').click();
  await getButton(page, 'New set list').click();
  await getButton(page, 'Create').click();
  await capture('set-lists-no-songs');
  await getButton(page, 'Paste titles').click();
  await getField(page, 'Titles, one per line').fill(
    '1. Ninth Ferry\n2. First Light\n3. Paper Moon'
  );
  await capture('set-lists-paste');

  await openApp(page, { plan: 'pro', open: 'modular', screen: 'SetLists' });
  await capture('set-lists-empty');

  await openApp(page, { ...LIVE_RIG, screen: 'Presets' });
  await capture('presets-stored-first');
  await page.getByLabel('Search presets').fill('la');
  await getButton(page, 'Options for slot 2').click();
  await getButton(page, 'Move').click();
  await capture('presets-move');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Options for slot 2').click();
  await getButton(page, 'Clear').click();
  await capture('presets-clear-used');
});
