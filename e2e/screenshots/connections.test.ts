import type { Page } from '@playwright/test';

import { expect, openApp } from '../support/app';
import { pressButton } from '../support/connections';
import { defineScreenshots } from '../support/screenshots';

const scrollToText = (page: Page, text: string) =>
  page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

/** Keeps a varied stream arriving on the port "Monitor". */
function startTraffic(page: Page) {
  return page.evaluate(() => {
    const messages = [
      [0xb0, 74, 100],
      [0xb0, 71, 53],
      [0x90, 57, 96],
      [0x80, 57, 0],
      [0xb0, 7, 127],
      [0xc0, 11],
      [0xe0, 0, 64],
      [0xfa],
      [0xf0, 0x7f, 0x7f, 0x06, 0x02, 0xf7],
    ];
    let tickCount = 0;
    setInterval(() => {
      const burstLength = 1 + Math.round(12 * Math.sin(performance.now() / 500) ** 2);
      for (let index = 0; index < burstLength; index++) {
        devHarness.midi.injectMessage(messages[tickCount++ % messages.length]!);
      }
    }, 60);
  });
}

defineScreenshots('connections', async (page, capture) => {
  await openApp(page, { library: 'sample', storage: 'memory' });
  // The Library draws its previews only while it is in front, and a capture waits for them.
  await expect(page.getByText('Poly Synth')).toBeVisible();
  await expect(page.getByLabel('Loading preview')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Connections' }).click();
  await expect(page.getByRole('checkbox', { name: 'Send to Monitor', exact: true })).toBeChecked();
  await capture('connections');

  await startTraffic(page);
  await page.getByRole('switch', { name: 'Network MIDI' }).click();
  await pressButton(page, 'Join Studio Mac');
  await pressButton(page, 'Join Front of House');
  await capture('connections-network');
  await scrollToText(page, 'No reply from Front of House');
  await capture('connections-no-reply');
  await pressButton(page, 'Cancel joining Front of House');
  await pressButton(page, 'Options for Studio Mac');
  await capture('connections-session-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Ports for Poly Synth');
  await capture('connections-picker');
  await pressButton(page, 'Close');

  await page.evaluate(() => devHarness.network.rehearsalPc.inviteDevice());
  await expect(page.getByText('Rehearsal PC wants to connect')).toBeVisible();
  await capture('connections-invitation');
  await pressButton(page, 'Decline');

  await pressButton(page, 'Add a computer');
  await pressButton(page, 'Add and join');
  await capture('connections-add-computer');
  await pressButton(page, 'Cancel');

  await scrollToText(page, 'Out 0 / s');
  await capture('connections-activity');
  await pressButton(page, 'Open monitor');
  await expect(page.getByRole('listitem').first()).toBeVisible();
  await capture('monitor');
  await pressButton(page, 'Pause');
  await capture('monitor-paused');
  await page.getByRole('button', { name: /MMC/ }).first().click();
  await capture('monitor-message');
});

defineScreenshots('connection failures', async (page, capture) => {
  await openApp(page, {
    plan: 'pro',
    open: 'modular',
    screen: 'ControllerConnections',
    storage: 'memory',
  });
  await page.evaluate(() => {
    devHarness.midi.dropPort();
    for (const name of ['Monitor 3', 'Monitor 4']) devHarness.midi.addPort(name);
  });
  await capture('connections-port-lost');

  await page.evaluate(() => devHarness.network.setPermissionDenied(true));
  await page.getByRole('switch', { name: 'Network MIDI' }).click();
  await page.getByLabel('Host', { exact: true }).fill('studio.locl');
  await pressButton(page, 'Turn on OSC');
  await scrollToText(page, 'Can’t find studio.locl');
  await capture('connections-osc');

  await pressButton(page, 'Open monitor');
  await capture('monitor-empty');
  const filterButton = page.getByRole('button', { name: 'Filter', exact: true });
  const hasFilterSheet = await filterButton.isVisible();
  if (hasFilterSheet) await filterButton.click();
  await page.getByRole('searchbox').fill('B0 07');
  await capture('monitor-filter');
  if (hasFilterSheet) await pressButton(page, 'Done');
  await capture('monitor-no-match');
});

defineScreenshots('connections with unsaved OSC settings', async (page, capture) => {
  await openApp(page, {
    plan: 'pro',
    open: 'modular',
    screen: 'ControllerConnections',
    storage: 'memory',
  });
  await page.getByLabel('Host', { exact: true }).fill('studio.local');
  await pressButton(page, 'Back');
  await expect(page.getByText('Discard your OSC changes?')).toBeVisible();
  await capture('connections-osc-unsaved');
});

defineScreenshots('connections with nothing attached', async (page, capture) => {
  await openApp(page, {
    open: 'daw',
    port: 'none',
    screen: 'ControllerConnections',
    storage: 'memory',
  });
  await page.evaluate(() => {
    for (const { name } of devHarness.midi.listPorts()) devHarness.midi.dropPort(name);
    devHarness.network.isDiscoveryWorking = false;
    devHarness.stores.network.getState().setEnabled(true);
  });
  await capture('connections-no-port');
  for (const name of ['Show me how', 'USB cable']) await pressButton(page, name);
  await capture('setup-scan-cable');
  for (const name of ['Back', 'Bluetooth']) await pressButton(page, name);
  await capture('setup-scan-bluetooth');
  for (const name of ['Back', 'USB cable']) await pressButton(page, name);
  await page.evaluate(() => devHarness.midi.addPort('Thunderbolt Interface MIDI Port 1 (Stage)'));
  await pressButton(page, 'Continue');
  await capture('setup-listening');
  for (const name of ['Continue', 'Close']) await pressButton(page, name);

  await page.evaluate(async () => {
    const { library, runtime } = devHarness.stores;
    await library.getState().duplicateController(library.getState().entries[0]!.controller.id);
    await runtime.getState().startRuntime(library.getState().entries[1]!.controller.id);
  });
  await scrollToText(page, 'Another controller has this port');
  await capture('connections-port-taken');
});

defineScreenshots('connections without a controller', async (page, capture) => {
  await openApp(page, { storage: 'memory' });
  await expect(page.getByText('Create your first controller')).toBeVisible();
  await expect(page.getByLabel('Loading preview')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Connections' }).click();
  await capture('connections-no-controller');
});

defineScreenshots('unanswered computers', async (page, capture) => {
  await openApp(page, {
    open: 'modular',
    port: 'none',
    screen: 'ControllerConnections',
    storage: 'memory',
  });
  for (const name of ['Guided setup', 'Wi-Fi', 'Join Studio Mac', 'Join Front of House']) {
    await pressButton(page, name);
  }
  await pressButton(page, 'Continue');
  await capture('setup-unanswered');
  await page.evaluate(() =>
    devHarness.network.moveComputer(devHarness.network.studioMac, '192.168.1.99')
  );
  await expect(page.getByText('Studio Mac may have moved')).toBeVisible({ timeout: 15_000 });
  await capture('connections-moved-computer');
});

defineScreenshots('connection setup', async (page, capture) => {
  await openApp(page, {
    open: 'modular',
    port: 'none',
    screen: 'ControllerConnections',
    storage: 'memory',
  });
  await pressButton(page, 'Guided setup');
  await capture('setup-choose');
  await pressButton(page, 'Wi-Fi');
  await pressButton(page, 'Join Studio Mac');
  await capture('setup-scan');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Back');
  await capture('setup-select');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send a note');
  await page.evaluate(() => devHarness.network.studioMac.sendMidi([0xb0, 7, 90]));
  await capture('setup-test');
  await pressButton(page, 'Continue');
  await capture('setup-done');

  await pressButton(page, 'Open controller');
  await page.evaluate(() => devHarness.network.rehearsalPc.inviteDevice());
  await capture('surface-invitation');
});
