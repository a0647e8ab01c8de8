import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import type { StackRoutes, TabRoutes } from '@/routes/routes';
import { expect, openApp, test } from '../support/app';
import { getButton } from '../support/editor';
import { importFile } from '../support/files';

type RouteName = keyof StackRoutes | keyof TabRoutes;

const BACKUP_TEXT = readFileSync(
  'src/core/document/file/__tests__/fixtures/version-1.faderloom.json',
  'utf8'
);

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const getTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).click();
}

async function visitTab(page: Page, name: string) {
  await getTab(page, name).click();
  await getHeading(page, name).waitFor();
}

async function chooseCardAction(page: Page, controllerName: string, action: string) {
  await clickButtons(page, `Actions for ${controllerName}`, action);
}

async function visitSurface(page: Page, controllerName: string) {
  await clickButtons(page, controllerName);
  await page.getByTestId('accessibility-layer').getByLabel(/./).first().waitFor();
  await clickButtons(page, 'Back');
}

/** In order. Each visit starts on the Library and ends on a tab. */
const VISITS: Record<RouteName, (page: Page) => Promise<void>> = {
  Tabs: (page) => getTab(page, 'Library').waitFor(),
  Library: (page) => getButton(page, 'Poly Synth').waitFor(),
  Connections: (page) => visitTab(page, 'Connections'),
  Guides: (page) => visitTab(page, 'Guides'),
  Plans: (page) => visitTab(page, 'Plans'),
  Settings: (page) => visitTab(page, 'Settings'),
  async Guide(page) {
    await visitTab(page, 'Guides');
    await clickButtons(page, 'USB cable to a Mac');
    await page
      .getByText(/IDAM MIDI Host/)
      .first()
      .waitFor();
    await clickButtons(page, 'Back');
  },
  async Licenses(page) {
    await visitTab(page, 'Settings');
    await clickButtons(page, 'Open-source licenses');
    await getButton(page, '@babel/runtime').waitFor();
    await clickButtons(page, 'Back');
  },
  async NewController(page) {
    await clickButtons(page, 'New');
    await getButton(page, 'Modular').waitFor();
    await clickButtons(page, 'Back');
  },
  async Surface(page) {
    for (const name of ['Poly Synth', 'Studio Mix', 'Friday Set']) await visitSurface(page, name);
  },
  async Editor(page) {
    await chooseCardAction(page, 'Poly Synth', 'Edit');
    await page.getByTestId('editor-canvas').waitFor();
    await clickButtons(page, 'Back');
  },
  async Presets(page) {
    await clickButtons(page, 'Poly Synth', 'Poly Synth menu');
    await page.getByRole('dialog').getByRole('button', { name: 'Presets' }).click();
    await getHeading(page, 'Presets').waitFor();
    await clickButtons(page, 'Back');
    await getHeading(page, 'Presets').waitFor({ state: 'detached' });
    await clickButtons(page, 'Back');
  },
  async SetLists(page) {
    await clickButtons(page, 'Poly Synth', 'Poly Synth menu', 'Set lists');
    await getHeading(page, 'Set lists').waitFor();
    await clickButtons(page, 'Back');
    await getHeading(page, 'Set lists').waitFor({ state: 'detached' });
    await clickButtons(page, 'Back');
  },
  async Remote(page) {
    await chooseCardAction(page, 'Poly Synth', 'Connections');
    await getButton(page, /^Remote/).click();
    await getHeading(page, 'Remote').waitFor();
    await clickButtons(page, 'Back');
    await getHeading(page, 'Remote').waitFor({ state: 'detached' });
    await clickButtons(page, 'Back');
  },
  async Notes(page) {
    await chooseCardAction(page, 'Poly Synth', 'Notes');
    await getHeading(page, 'Notes').waitFor();
    await clickButtons(page, 'Back');
  },
  async TemplateSettings(page) {
    await chooseCardAction(page, 'Studio Mix', 'Template Settings');
    await getButton(page, /^Template: /).waitFor();
    await clickButtons(page, 'Back');
  },
  async ControllerConnections(page) {
    await chooseCardAction(page, 'Poly Synth', 'Connections');
    await getButton(page, 'Open monitor').waitFor();
    await clickButtons(page, 'Back');
  },
  async ConnectionSetup(page) {
    await visitTab(page, 'Connections');
    await clickButtons(page, 'Guided setup');
    await getButton(page, 'Wi-Fi').waitFor();
    await clickButtons(page, 'Back');
  },
  async Monitor(page) {
    await visitTab(page, 'Connections');
    await clickButtons(page, 'Open monitor');
    await page.getByRole('searchbox').waitFor();
    await clickButtons(page, 'Back');
  },
  async Import(page) {
    await importFile(page, 'backup.json', BACKUP_TEXT);
    await getButton(page, 'Add to library').waitFor();
    await clickButtons(page, 'Back');
  },
  async Upgrade(page) {
    await page.evaluate(() => {
      devHarness.billing.ownedProductIds = [];
      return devHarness.stores.plan.getState().refreshEntitlements();
    });
    await clickButtons(page, 'New');
    await getButton(page, 'Restore purchases').waitFor();
    await clickButtons(page, 'Back');
  },
};

test('every route has a visit', () => {
  const routesSource = readFileSync('src/routes/routes.ts', 'utf8');
  const routeNames = [...routesSource.matchAll(/^ {2}(\w+): /gm)].map(([, name]) => name);
  expect(Object.keys(VISITS).sort()).toEqual(routeNames.sort());
});

test('no screen makes a request that leaves the origin of the page', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const isForeign = ({ host, protocol }: URL) =>
    !['data:', 'blob:'].includes(protocol) && host !== new URL(baseURL!).host;
  const foreignUrls: string[] = [];
  await context.route(isForeign, (route) => {
    foreignUrls.push(route.request().url());
    return route.abort();
  });
  await context.routeWebSocket(isForeign, (socket) => void foreignUrls.push(socket.url()));
  // Pulsing pads keep software rendering too busy for anything else.
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await openApp(page, { plan: 'pro', library: 'sample', storage: 'memory' });
  for (const [routeName, visitRoute] of Object.entries(VISITS)) {
    await test.step(routeName, async () => {
      await visitRoute(page);
      await visitTab(page, 'Library');
    });
  }
  expect(foreignUrls).toEqual([]);
});
