import { expect, getSentMessages, openApp, test } from '../support/app';
import { createDawTouches } from '../support/daw';
import { getButton } from '../support/editor';
import { loadAllDocuments } from '../support/files';
import { createTouchscreen, getPoint } from '../support/touch';

// tests/system/planGates.test.tsx tries every feature on every plan. These need real touches or storage.

const F1_PRESS = '90 36 7F';

test('a locked DAW button sends nothing until its plan is bought', async ({ page }) => {
  await openApp(page, { open: 'daw', storage: 'memory' });
  const { tapControl } = await createDawTouches(page);
  await tapControl('F1');
  await expect(page.getByText('Extended button maps: part of the DAW plan')).toBeVisible();
  expect(await getSentMessages(page)).not.toContain(F1_PRESS);

  await getButton(page, /^Unlock DAW/).click();
  await expect(page.getByText('Extended button maps: part of the DAW plan')).toBeHidden();
  await expect(async () => {
    await tapControl('F1');
    expect(await getSentMessages(page)).toContain(F1_PRESS);
  }).toPass();
});

test('a launch after a refund keeps every controller', async ({ page }) => {
  await openApp(page, { plan: 'pro', library: 'sample' });
  const documents = await loadAllDocuments(page);
  await openApp(page, { plan: 'essential' });
  await expect(page.getByText(`${documents.length} / 4`)).toBeVisible();
  expect(await loadAllDocuments(page)).toEqual(documents);
});

test('a controller with PRO items still plays after a refund', async ({ page }) => {
  await openApp(page, { plan: 'pro', library: 1, modules: 1, theme: 'retro' });
  await openApp(page, { plan: 'essential' });
  await expect(page.getByText('1 / 4')).toBeVisible();
  await getButton(page, 'Controller 1').click();
  const start = await getPoint(page.getByRole('slider', { name: 'Fader 1' }), 0.5, 0.9);
  await (await createTouchscreen(page)).drag(start, { x: start.x, y: 0 });
  await expect.poll(() => getSentMessages(page)).toContain('B0 07 7F');
});
