import type { Page } from '@playwright/test';

import { expect, openApp } from '../support/app';
import { openConnections, pressButton } from '../support/connections';
import { getButton } from '../support/editor';
import { defineScreenshots } from '../support/screenshots';
import { createTouchscreen, getPoint } from '../support/touch';

const OPTIONS = { plan: 'pro', open: 'modular', modules: 4, storage: 'memory' } as const;

/** As a collaborator receives it: "Module" is on a port that is absent here, and OSC is off. */
function addSharedDevices(page: Page) {
  return page.evaluate(() =>
    devHarness.stores.library.getState().updateDocument('dev-controller', (document) => {
      const edited = structuredClone(document);
      const [keys] = edited.controller.destinations;
      const rack = { midiInPort: 'rack', midiInPortName: 'FM Rack' };
      edited.controller.destinations = [
        { ...keys, name: 'Keys' },
        {
          id: 'module',
          name: 'Module',
          protocol: 'midi',
          baseChannel: 3,
          ...rack,
          midiOutPort: 'rack',
          midiOutPortName: 'FM Rack',
        },
        { id: 'lights', name: 'Lights', protocol: 'osc', oscHost: '192.168.1.40', oscPort: 8000 },
      ];
      edited.pages[0].modules[0].events[0].destinationId = 'module';
      return edited;
    })
  );
}

const scrollToLabel = (page: Page, label: string) =>
  page
    .getByLabel(label)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

defineScreenshots('devices', async (page, capture) => {
  await openApp(page, { ...OPTIONS, screen: 'ControllerConnections' });
  await capture('devices-one-port');
  await pressButton(page, 'Add device');
  await capture('devices-add');
  await pressButton(page, 'MIDI device');
  await expect(page.getByText('1 of 2 ready')).toBeVisible();
  await capture('devices-added');

  await addSharedDevices(page);
  await pressButton(page, 'Module: Missing');
  await capture('devices-missing');
  await pressButton(page, 'Remove Module');
  await capture('devices-remove');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Lights: Off');
  await pressButton(page, 'Feedback request: None');
  await capture('devices-osc-choices');
  await page.getByText('Eos', { exact: true }).click();
  await pressButton(page, 'Keys: Connected');
  await pressButton(page, 'Lights: Off');
  await expect(getButton(page, 'Feedback request: Eos')).toBeVisible();
  await pressButton(page, 'Turn on OSC');
  await capture('devices-osc');
  await pressButton(page, 'Feedback request: Eos');
  await page.getByText('My own messages').click();
  await page.getByLabel('Repeat', { exact: true }).fill('ping');
  await pressButton(page, 'Save changes');
  await scrollToLabel(page, 'Send on connection');
  await capture('devices-osc-messages');

  await pressButton(page, 'Network');
  await scrollToLabel(page, 'Network MIDI');
  await capture('devices-network');
  await pressButton(page, 'Keys: Connected');
  await page.evaluate(() => devHarness.midi.injectMessage([0xb0, 8, 100]));
  await pressButton(page, 'Open monitor');
  await capture('devices-monitor');
});

defineScreenshots('devices of a shared controller', async (page, capture) => {
  await openApp(page, { ...OPTIONS, port: 'Stage Interface' });
  await addSharedDevices(page);
  await capture('devices-play-missing');
  await pressButton(page, 'Choose ports');
  await capture('devices-choose-ports');
  await pressButton(page, 'Port for Keys: Stage Interface');
  await capture('devices-port-list');
  await page.getByText('Loopback', { exact: true }).click();
  await pressButton(page, 'Done');
  await openConnections(page);
  await expect(page.getByText('1 of 3 ready')).toBeVisible();
});

defineScreenshots('devices with one lost during play', async (page, capture) => {
  await openApp(page, OPTIONS);
  await page.evaluate(() =>
    devHarness.stores.library.getState().configurePorts('dev-controller', { name: 'Keys' })
  );
  await expect(getButton(page, 'Connection: Monitor')).toBeVisible();
  await page.evaluate(() => devHarness.midi.dropPort('Monitor'));
  await expect(page.getByText('Keys lost').filter({ visible: true }).first()).toBeVisible();
  await capture('devices-lost');
});

defineScreenshots('devices in the Editor', async (page, capture, viewportName) => {
  await openApp(page, { ...OPTIONS, screen: 'Editor' });
  await addSharedDevices(page);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.tap(await getPoint(getButton(page, 'Fader 1')));
  const isTablet = viewportName.toLowerCase().includes('tablet');
  if (!isTablet) await page.getByRole('tab', { name: 'Events' }).tap();
  await scrollToLabel(page, 'To: Module');
  await capture('devices-event');
  if (!isTablet) await getButton(page, 'Close the inspector').tap();

  await page.getByRole('switch', { name: 'Select several' }).tap();
  await getButton(page, 'Select all').tap();
  await scrollToLabel(page, 'To: Several devices');
  await capture('devices-selection');
  await getButton(page, 'To: Several devices').tap();
  await capture('devices-selection-choices');
  await page.getByRole('radio', { name: 'Module' }).tap();
  await expect(getButton(page, 'To: Module')).toBeVisible();
});
