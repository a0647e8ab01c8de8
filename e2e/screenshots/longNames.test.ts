import { getStarterLayout } from '@dev/sampleDocuments';
import { createFixtureId, createFixturePage } from '@tests/modularFixtures';
import { openApp } from '../support/app';
import { getButton } from '../support/editor';
import { changeOpenedController, chooseMenuAction } from '../support/play';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const extendName = (name: string) => `${name} of the second verse, filter wide open`.slice(0, 40);

function createLongNamedPages() {
  const [synthPage] = getStarterLayout('poly-synth').createPages(createFixtureId);
  const modules = synthPage.modules.map((module) => ({
    ...module,
    label: extendName(module.label),
    helpText: 'Turn it slowly during the bridge.',
  }));
  const emptyPages = ['Motion', 'Effects', 'Drums'].map((name) => createFixturePage(name, []));
  return [{ ...synthPage, modules }, ...emptyPages].map((page) => ({
    ...page,
    name: extendName(page.name),
  }));
}

defineScreenshots('a modular controller with 40-character names', async (page, capture) => {
  await openApp(page, { plan: 'pro', open: 'modular', storage: 'memory' });
  await changeOpenedController(page, {
    controller: { name: extendName('Synthesizer') },
    pages: createLongNamedPages(),
    presets: [{ id: createFixtureId(), slot: 1, name: extendName('Choir'), values: {} }],
  });
  await getButton(page, 'Next preset').click();
  await capture('play-long-names');
  for (const screenName of ['Presets', 'Notes']) {
    await chooseMenuAction(page, screenName);
    await capture(`${screenName.toLowerCase()}-long-names`);
    await getButton(page, 'Back').click();
  }
  await chooseMenuAction(page, 'Edit');
  const cutoffPoint = await getPoint(getButton(page, extendName('Cutoff')));
  await capture('editor-long-names');
  await (await createTouchscreen(page)).tap(cutoffPoint);
  await capture('editor-module-long-names');
});
