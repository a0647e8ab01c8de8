import type { Page } from '@playwright/test';

import { openApp } from '../support/app';
import { pressButton } from '../support/connections';
import { defineScreenshots } from '../support/screenshots';

const waitForThumbnails = (page: Page) => page.getByTestId('preview-image').nth(1).waitFor();

defineScreenshots('first launch', async (page, capture) => {
  await openApp(page);
  await capture('library-empty');
  await pressButton(page, 'New');
  await capture('new-type');
  await pressButton(page, 'Modular');
  await capture('new-layout');
  await pressButton(page, 'Back');
  await pressButton(page, 'DAW');
  await capture('new-template');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.evaluate(() => devHarness.stores.startup.setState({ status: 'loading' }));
  await capture('library-loading');
  await page.evaluate(() =>
    devHarness.stores.startup.setState({ status: 'failed', failure: 'disk I/O error' })
  );
  await capture('library-failed');
  // The Library throws when it formats this failure.
  await page.evaluate(() => devHarness.stores.startup.setState({ failure: Object.create(null) }));
  await page.getByText('Something went wrong').waitFor();
  await capture('render-error');
});

defineScreenshots('library', async (page, capture) => {
  await openApp(page, { plan: 'pro', library: 'sample' });
  await waitForThumbnails(page);
  await capture('library-pro');
  await page.evaluate(async () => {
    devHarness.billing.ownedProductIds = [devHarness.billing.productIds.daw];
    await devHarness.stores.plan.getState().refreshEntitlements();
  });
  await capture('library');
  await pressButton(page, 'Actions for Studio Mix');
  await capture('library-menu');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await pressButton(page, 'Rename');
  await capture('library-rename');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Actions for Studio Mix');
  await pressButton(page, 'Delete');
  await capture('library-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Sort: My order');
  await capture('library-sort');
  await pressButton(page, 'Reorder controllers');
  await capture('library-reorder');
  await pressButton(page, 'Close');
  await page.getByRole('searchbox').fill('theremin');
  await capture('library-no-match');
  await pressButton(page, 'Show all');
  await page.evaluate(() => {
    const { library } = devHarness.stores;
    library.setState({ entries: library.getState().entries.slice(0, 1), damagedIds: ['damaged'] });
  });
  await page.getByRole('button', { name: 'Delete unreadable controller' }).scrollIntoViewIfNeeded();
  await capture('library-damaged');
  await page.evaluate(() => devHarness.windows.deliverLink('faderloom://controller/deleted'));
  await capture('library-unknown-link');
});

defineScreenshots('long names', async (page, capture) => {
  const longName = 'Wednesday Rehearsal Orchestra Winds 2027';
  await openApp(page, { plan: 'pro', library: 'sample', storage: 'memory' });
  await page.evaluate(async (name) => {
    const { library, editor } = devHarness.stores;
    const { entries, renameController, loadDocument } = library.getState();
    const [firstId = '', secondId = ''] = entries.map(({ controller }) => controller.id);
    await renameController(firstId, name);
    await renameController(secondId, 'W'.repeat(name.length));
    await loadDocument(firstId);
    editor.getState().applyEdit(firstId, (layout) => ({
      status: 'applied',
      layout: { ...layout, baseChannel: 2 },
    }));
  }, longName);
  await waitForThumbnails(page);
  await capture('long-names-library');
  await pressButton(page, `Actions for ${longName}`);
  await pressButton(page, 'Delete');
  await capture('long-names-delete');
  await pressButton(page, 'Cancel');
  await page.getByRole('tab', { name: 'Connections' }).click();
  await capture('long-names-connections');
  await page.getByRole('tab', { name: 'Library' }).click();
  await pressButton(page, longName);
  await page.evaluate(async () => {
    const { library, network } = devHarness.stores;
    const { joinSession, leaveSession } = network.getState();
    const peer = joinSession({ name: 'Front of House MacBook Pro', host: '192.0.2.1', port: 5004 });
    leaveSession(peer.id);
    await library.getState().configurePorts(library.getState().entries[0]!.controller.id, {
      midiOutPort: `network:${peer.id}`,
      midiOutPortName: peer.name,
      midiOutPortKind: 'network',
    });
  });
  await capture('long-names-surface-join');
  await pressButton(page, `${longName} menu`);
  await capture('long-names-surface-menu');
});
